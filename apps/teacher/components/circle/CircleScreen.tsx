import type { Circle } from '@tasmee/contract';
import { managesStudents, type Day, type Gender } from '@tasmee/rules';
import { router } from 'expo-router';
import { useState } from 'react';
import { useAccount, useDirectory } from '@/contexts/SessionContext';
import { useSyncOnFocus, useSyncStatus } from '@/hooks/data/useSync';
import { useToday } from '@/hooks/data/useToday';
import { useRecordText } from '@/hooks/useRecordText';
import { useText } from '@/hooks/useText';
import { lessonOf, nextToRecite } from '@/services/records/lesson';
import { circleGender } from '@/services/records/people';
import type { StudentFile } from '@/services/records/students';
import { DayBar } from '../attendance/DayBar';
import { LevelsNeeded } from '../home/FirstSteps';
import {
  Button,
  Card,
  Column,
  Icon,
  Inline,
  List,
  Notice,
  Page,
  Press,
  RoundButton,
  Text,
  Vacancy,
  Waiting,
} from '../kit';
import { WithCircle } from '../shell/Subjects';
import { CircleMenu } from './CircleMenu';
import { FollowUp } from './FollowUp';
import { MeetingButton } from './MeetingButton';
import { StudentRow } from './StudentRow';

function NextCard({ student, date }: { student: StudentFile; date: Day }) {
  const { t } = useText();
  const words = useRecordText();
  const { proposed, plannedPages } = lessonOf(student, date, useDirectory().facility);
  return (
    <Press role="button" label={null} onPress={() => router.push(`/student/${student.id}/recite?date=${date}`)}>
      <Card kind="lead">
        <Inline>
          <Column fills gap={0}>
            <Text variant="small" colour="leadQuiet">
              {t('circle.nextToRecite')}
            </Text>
            <Text variant="lead">{student.name}</Text>
            <Text variant="detail" colour="leadQuiet">
              {plannedPages > 0 && proposed.range ? words.portion(proposed.range) : t('recitation.review')}
            </Text>
          </Column>
          <Icon name="chevron-right" size={22} />
        </Inline>
      </Card>
    </Press>
  );
}

function NoStudents({ circle, about }: { circle: Circle; about: Gender }) {
  const { t } = useText();
  const { levels } = useDirectory();
  const { syncer } = useAccount();
  const { failure } = useSyncStatus();
  if (circle.access === 'totals')
    return (
      <Vacancy icon="eye-off" text={t('circle.totalsOnly')}>
        <FollowUp circle={circle} />
      </Vacancy>
    );
  if (circle.studentCount > 0) {
    if (!failure) return <Waiting />;
    return (
      <Vacancy icon="cloud-off" text={t('circle.notHeld')}>
        <Button kind="soft" label={t('common.retry')} onPress={() => void syncer.sync()} />
      </Vacancy>
    );
  }
  if (!managesStudents(circle.access)) return <Vacancy icon="users" text={t('circle.emptyCover', { about })} />;
  if (levels.length === 0) return <LevelsNeeded />;
  return (
    <Vacancy icon="users" text={t('circle.empty', { about })}>
      <Button
        icon="user-plus"
        label={t('circle.addStudent', { about })}
        onPress={() => router.push(`/circle/${circle.id}/add-student`)}
      />
      <Button
        kind="soft"
        icon="users"
        label={t('roster.addMany', { about })}
        onPress={() => router.push(`/circle/${circle.id}/add-many`)}
      />
    </Vacancy>
  );
}

function Roster({ circle, students }: { circle: Circle; students: StudentFile[] }) {
  const { t } = useText();
  const { facility, teacher } = useDirectory();
  const today = useToday();
  const [chosenDay, setChosenDay] = useState<Day | null>(null);
  const [menuOpen, setMenuOpen] = useState(false);
  useSyncOnFocus();

  const date = chosenDay ?? today;
  const about = circleGender(circle, facility, students);
  const next = nextToRecite(students, date);
  const manages = managesStudents(circle.access);

  const header = students.length > 0 && (
    <Column>
      <DayBar value={date} onChange={(day) => setChosenDay(day === today ? null : day)} />
      <Button
        icon="check-square"
        label={t('circle.takeAttendance')}
        onPress={() => router.push(`/circle/${circle.id}/attendance?date=${date}`)}
      />
      {next ? (
        <NextCard student={next} date={date} />
      ) : (
        <Notice tone="good" text={t('circle.everyoneHeard', { about })} />
      )}
      <Inline wraps>
        {manages && (
          <Button
            compact
            fills
            kind="soft"
            icon="user-plus"
            label={t('circle.addStudent', { about })}
            onPress={() => router.push(`/circle/${circle.id}/add-student`)}
          />
        )}
        <FollowUp circle={circle} />
        <MeetingButton circle={circle} />
      </Inline>
    </Column>
  );
  const openMenu = () => (manages ? setMenuOpen(true) : router.push(`/circle/${circle.id}/edit`));
  return (
    <Page
      isList
      title={circle.name}
      subtitle={t('units.students', { count: circle.studentCount, about })}
      action={
        (manages || teacher.isAdmin) && (
          <RoundButton icon="more-horizontal" label={t('circle.more')} onPress={openMenu} />
        )
      }
    >
      <List
        data={students}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header || null}
        ListEmptyComponent={<NoStudents circle={circle} about={about} />}
        renderItem={({ item }) => <StudentRow student={item} date={date} />}
      />
      {menuOpen && <CircleMenu circle={circle} students={students} about={about} onClose={() => setMenuOpen(false)} />}
    </Page>
  );
}

export const CircleScreen = () => <WithCircle screen={Roster} />;
