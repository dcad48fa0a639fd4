import type { Circle } from '@tasmee/contract';
import { attendanceOn, type AttendanceStatus } from '@tasmee/rules';
import { useState } from 'react';
import { useDirectory } from '@/contexts/SessionContext';
import { useToday } from '@/hooks/data/useToday';
import { useFormDay } from '@/hooks/useFormDay';
import { useText } from '@/hooks/useText';
import { circleGender } from '@/services/records/people';
import type { StudentFile } from '@/services/records/students';
import { dayIn } from '@/services/store/unsent';
import {
  ask,
  Button,
  Column,
  Inline,
  LeaveGuard,
  List,
  mayDiscard,
  Notice,
  Page,
  Text,
  useLeaving,
  Vacancy,
} from '../kit';
import { WithCircle } from '../shell/Subjects';
import { DayBar } from './DayBar';
import { MarkRow, SheetContext } from './MarkRow';
import { SaveMarks } from './SaveMarks';

const renderRow = ({ item }: { item: StudentFile }) => <MarkRow student={item} />;

function Sheet({ circle, students }: { circle: Circle; students: StudentFile[] }) {
  const { t, format } = useText();
  const about = circleGender(circle, useDirectory().facility, students);
  const [date, setDate] = useState(useFormDay());
  const [picked, setPicked] = useState<Record<string, AttendanceStatus>>({});
  const leaving = useLeaving();
  const isFuture = date > useToday();

  const rows = students.map((student) => {
    const day = dayIn(student.history.days, date);
    return { student, day, status: picked[student.id] ?? attendanceOn(day)?.status };
  });
  const statuses = new Map(rows.map(({ student, status }) => [student.id, status]));
  const changes = rows.flatMap(({ student, day }) => {
    const status = picked[student.id];
    return status && status !== day.mark?.status ? [{ student, day, status }] : [];
  });

  const pick = (id: string, status: AttendanceStatus) => setPicked((current) => ({ ...current, [id]: status }));

  async function markAllPresent() {
    const others = rows.filter(({ day }) => day.mark && day.mark.status !== 'present');
    const answer =
      others.length > 0 &&
      (await ask({
        title: t('attendance.replaceTitle', { about }),
        text: t('attendance.replaceText', { names: format.list(others.map(({ student }) => student.name)) }),
        answers: [
          { label: t('attendance.onlyUnmarked', { about }) },
          { label: t('attendance.everyone'), kind: 'outline' },
        ],
      }));
    if (answer === null) return;
    const chosen = answer === 0 ? rows.filter(({ status }) => !status) : rows;
    setPicked({ ...picked, ...Object.fromEntries(chosen.map(({ student }) => [student.id, 'present' as const])) });
  }

  async function changeDay(next: string) {
    if (changes.length > 0 && !(await mayDiscard(t))) return;
    setPicked({});
    setDate(next);
  }

  const header = (
    <Column>
      <DayBar ahead value={date} onChange={(next) => void changeDay(next)} />
      {isFuture ? (
        <Notice text={t('attendance.futureDay')} />
      ) : (
        <Inline wraps>
          <Text variant="control" colour="quiet" fills>
            {t('attendance.marked', { marked: rows.filter(({ status }) => status).length, students: rows.length })}
          </Text>
          <Button
            compact
            icon="check-circle"
            label={t('attendance.allPresent', { about })}
            onPress={() => void markAllPresent()}
          />
        </Inline>
      )}
    </Column>
  );
  return (
    <Page
      isList
      title={t('attendance.title')}
      subtitle={circle.name}
      footer={<SaveMarks changes={changes} date={date} onSaved={() => leaving.leave()} />}
    >
      <LeaveGuard dirty={changes.length > 0} leaving={leaving} />
      <SheetContext value={{ statuses, onlyExcuse: isFuture, onPick: pick }}>
        <List
          data={students}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={header}
          ListEmptyComponent={<Vacancy icon="users" text={t('circle.empty', { about })} />}
          renderItem={renderRow}
        />
      </SheetContext>
    </Page>
  );
}

export const AttendanceScreen = () => <WithCircle screen={Sheet} />;
