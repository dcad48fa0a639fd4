import type { Circle } from '@tasmee/contract';
import { attendanceOn, dayIn, type AttendanceStatus } from '@tasmee/rules';
import { useState } from 'react';
import { useDirectory } from '@/contexts/SessionContext';
import { useToday } from '@/hooks/data/useToday';
import { useDraft } from '@/hooks/useDraft';
import { useFormDay } from '@/hooks/useFormDay';
import { useSteady } from '@/hooks/useSteady';
import { useText } from '@/hooks/useText';
import { circleGender } from '@/services/records/people';
import type { StudentFile } from '@/services/records/students';
import { sheetDraftKey, type SheetDraft } from '@/services/turn/drafts';
import {
  ask,
  Button,
  Column,
  Inline,
  LeaveGuard,
  List,
  mayDiscard,
  Notice,
  ScreenFrame,
  Text,
  toast,
  useLeaving,
  NothingToShow,
} from '../kit';
import { WithCircle } from '../shell/Subjects';
import { CancelledNotice, useCancellation } from './CancelledNotice';
import { DayBar } from './DayBar';
import { MarkRow, SheetContext } from './MarkRow';
import { SaveMarks } from './SaveMarks';
import { useRoll } from './useRoll';

const renderRow = ({ item }: { item: StudentFile }) => <MarkRow student={item} />;
const NOBODY: StudentFile[] = [];

function Sheet({ circle, students }: { circle: Circle; students: StudentFile[] }) {
  const { t, format, failure } = useText();
  const about = circleGender(circle, useDirectory().facility, students);
  const [date, setDate] = useState(useFormDay());
  const kept = useDraft<SheetDraft>(sheetDraftKey(circle.id, date), (error) => toast(failure(error), { failed: true }));
  const [resumed] = useState(kept.draft);
  const { roll, showLater } = useRoll(students, date, about);
  const cancellation = useCancellation(circle.id, date);
  const leaving = useLeaving();
  const isFuture = date > useToday();

  const picked = kept.draft ?? {};
  const rows = roll.map((student) => {
    const day = dayIn(student.history.days, date);
    const pick = picked[student.id];
    const mark = pick === undefined ? (day.mark?.status ?? null) : pick;
    // A student who was heard stays present without a mark.
    return { student, day, mark, status: mark ?? attendanceOn({ ...day, mark: null })?.status };
  });
  const statuses = new Map(rows.map(({ student, status }) => [student.id, status]));
  const changes = rows.filter(({ day, mark }) => mark !== (day.mark?.status ?? null));

  /** Only what differs from the saved marks is kept, or an old draft could undo a mark made since. */
  function pick(marks: SheetDraft) {
    const saved = new Map(rows.map(({ student, day }) => [student.id, day.mark?.status ?? null]));
    const differing = Object.entries({ ...picked, ...marks }).filter(([id, mark]) => mark !== saved.get(id));
    kept.change(differing.length > 0 ? Object.fromEntries(differing) : undefined);
  }

  const toggle = useSteady(([id, status]: [string, AttendanceStatus]) =>
    pick({ [id]: statuses.get(id) === status ? null : status }),
  );

  async function markAllPresent() {
    const others = rows.filter(({ status }) => status && status !== 'present');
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
    pick(Object.fromEntries(chosen.map(({ student }) => [student.id, 'present' as const])));
  }

  const discard = useSteady(() => kept.draft && kept.change(undefined));

  async function changeDay(next: string) {
    if (changes.length > 0 && !(await mayDiscard(t))) return;
    discard();
    setDate(next);
  }

  const marking = isFuture ? (
    <Notice text={t('attendance.futureDay')} />
  ) : (
    <Inline wraps>
      <Column fills gap={0}>
        <Text variant="control">
          {t('attendance.marked', { marked: rows.filter(({ status }) => status).length, students: rows.length })}
        </Text>
        <Text variant="detail" colour="quiet">
          {t('attendance.howToClear')}
        </Text>
      </Column>
      <Button
        compact
        icon="check-circle"
        label={t('attendance.allPresent', { about })}
        onPress={() => void markAllPresent()}
      />
    </Inline>
  );
  const header = (
    <Column>
      <DayBar ahead value={date} onChange={(next) => void changeDay(next)} />
      {cancellation ? <CancelledNotice circleId={circle.id} cancellation={cancellation} /> : roll.length > 0 && marking}
    </Column>
  );
  const footer = (
    <>
      {changes.length > 0 && kept.draft === resumed && <Notice tone="warn" text={t('attendance.resumed')} />}
      <SaveMarks changes={changes} date={date} kept={kept} onSaved={() => leaving.leave()} />
    </>
  );
  return (
    <ScreenFrame isList title={t('attendance.title')} subtitle={circle.name} footer={!cancellation && footer}>
      <LeaveGuard dirty={changes.length > 0} leaving={leaving} onDiscard={discard} />
      <SheetContext value={{ statuses, onlyExcuse: isFuture, onToggle: toggle }}>
        <List
          heights={{ row: 92, rest: 240 }}
          data={cancellation ? NOBODY : roll}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={header}
          ListEmptyComponent={
            students.length > 0 ? null : <NothingToShow icon="users" text={t('circle.empty', { about })} />
          }
          ListFooterComponent={cancellation ? null : showLater}
          renderItem={renderRow}
        />
      </SheetContext>
    </ScreenFrame>
  );
}

export const AttendanceScreen = () => <WithCircle screen={Sheet} />;
