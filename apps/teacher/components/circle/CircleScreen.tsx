import type { Circle } from '@tasmee/contract';
import { managesStudents, seesStudents, type Day } from '@tasmee/rules';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SIDE } from '@/constants/metrics';
import { useAccount, useDirectory } from '@/contexts/SessionContext';
import { useCircleState } from '@/hooks/data/useStudents';
import { useSyncOnFocus } from '@/hooks/data/useSync';
import { useToday } from '@/hooks/data/useToday';
import { useWatched } from '@/hooks/data/useWatched';
import { useText } from '@/hooks/useText';
import { circleGender } from '@/services/records/people';
import type { StudentFile } from '@/services/records/students';
import { CancelledNotice, useCancellation } from '../attendance/CancelledNotice';
import { DayBar } from '../attendance/DayBar';
import { useRoll } from '../attendance/useRoll';
import { Absentees } from '../family/Absentees';
import { Box, Button, Column, Inline, List, ScreenFrame, RoundButton, useIsWide } from '../kit';
import { WithCircle } from '../shell/Subjects';
import { CircleMenu } from './CircleMenu';
import { FollowUp } from './FollowUp';
import { MeetingButton } from './MeetingButton';
import { NextSteps } from './NextSteps';
import { NoStudents } from './NoStudents';
import { StudentRow } from './StudentRow';

function Roster({ circle, students }: { circle: Circle; students: StudentFile[] }) {
  const { t, format } = useText();
  const today = useToday();
  const [chosenDay, setChosenDay] = useState<Day | null>(null);
  const [menuOpen, setMenuOpen] = useState(false);
  useSyncOnFocus();

  const date = chosenDay ?? today;
  const about = circleGender(circle, useDirectory().facility, students);
  const { roll, showLater } = useRoll(students, date, about);
  const cancellation = useCancellation(circle.id, date);
  const isCancelled = !!cancellation;
  const inReviewWeek = useCircleState(circle.id).reviewWeek?.on;
  // The server's count knows nothing of who was archived or moved with no signal.
  const isHeld = circle.id in useWatched(useAccount().store.circleStates) && circle.access !== 'totals';
  const size = students.length || (isHeld ? 0 : circle.studentCount);
  const isWide = useIsWide() && students.length > 0;

  const actions = students.length > 0 && (
    <Column gap={isWide ? 12 : 8}>
      <DayBar value={date} onChange={(day) => setChosenDay(day === today ? null : day)} />
      {cancellation && <CancelledNotice circleId={circle.id} cancellation={cancellation} />}
      {!cancellation && roll.length > 0 && <NextSteps circleId={circle.id} {...{ roll, date, about }} />}
      {!cancellation && <Absentees roll={roll} date={date} />}
      <Inline wraps gap={6}>
        {managesStudents(circle.access) && (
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
  const openMenu = () => (seesStudents(circle.access) ? setMenuOpen(true) : router.push(`/circle/${circle.id}/edit`));
  return (
    <ScreenFrame
      isList
      wide={isWide}
      title={circle.name}
      subtitle={format.line(t('units.students', { count: size, about }), inReviewWeek && t('circle.reviewWeek'))}
      action={<RoundButton icon="more-horizontal" label={t('circle.more')} onPress={openMenu} />}
    >
      <Box style={styles.sides}>
        {isWide && <Box style={styles.aside}>{actions}</Box>}
        <Column fills>
          <List
            undivided
            heights={{ row: 66, rest: isWide ? 60 : 250 }}
            data={roll}
            keyExtractor={({ id }) => id}
            ListHeaderComponent={(!isWide && actions) || null}
            ListEmptyComponent={
              students.length > 0 ? null : <NoStudents circle={circle} about={about} areComing={size > 0} />
            }
            ListFooterComponent={showLater}
            renderItem={({ item }) => <StudentRow student={item} {...{ date, isCancelled, isWide }} />}
          />
        </Column>
      </Box>
      {menuOpen && <CircleMenu {...{ circle, students, date, about }} onClose={() => setMenuOpen(false)} />}
    </ScreenFrame>
  );
}

export const CircleScreen = () => <WithCircle screen={Roster} />;

const styles = StyleSheet.create({
  sides: { flex: 1, flexDirection: 'row' },
  aside: { width: 390, paddingTop: 8, paddingHorizontal: SIDE },
});
