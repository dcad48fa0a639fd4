import type { Circle } from '@tasmee/contract';
import { managesStudents, type Day } from '@tasmee/rules';
import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { useHistory } from '@/hooks/data/useHistory';
import { useToday } from '@/hooks/data/useToday';
import { useText } from '@/hooks/useText';
import type { StudentFile } from '@/services/records/students';
import { LinkCard } from '../chat/LinkCard';
import { FamilyCard } from '../family/FamilyCard';
import {
  Button,
  Column,
  FailureNotice,
  List,
  ScreenFrame,
  RoundButton,
  Row,
  RowGroup,
  Section,
  NothingToShow,
} from '../kit';
import { WithStudent } from '../shell/Subjects';
import { AttendanceCalendar } from './AttendanceCalendar';
import { HistoryRow } from './HistoryRow';
import { Homework } from './Homework';
import { LeaveSheet } from './LeaveSheet';
import { LevelCard } from './LevelCard';
import { CorrectionSheet, NextPortionSheet } from './PositionSheets';
import { ProgressChart } from './ProgressChart';
import { reviewPlanText } from './reviewAmounts';
import { ReviewPlanSheet } from './ReviewPlanSheet';
import { useOutlook, type Outlook } from './useOutlook';
import { LatestWeakPlaces } from './WeakPlaces';

type OpenSheet = { sheet: 'portion' | 'correction' | 'review' | 'leave'; leave?: readonly Day[] };

interface Props {
  student: StudentFile;
  circle: Circle;
}

interface PartProps extends Props {
  outlook: Outlook;
  onOpen: (open: OpenSheet) => void;
}

function Overview({ student, circle, outlook, onOpen }: PartProps) {
  const { t, format } = useText();
  const { id, tally } = student;
  const weak = tally.weakPlaces.length;
  const spanOf = (leave: Day[]) => [...new Set([leave[0]!, leave.at(-1)!])].map(format.dayAndMonth).join(' – ');

  return (
    <>
      <LevelCard student={student} outlook={outlook} mayPromote={managesStudents(circle.access)} />
      <Button
        compact
        kind="soft"
        icon="mic"
        label={t('student.recite')}
        onPress={() => router.push(`/student/${id}/recite`)}
      />
      <Homework student={student} />
      <RowGroup>
        {outlook.leaves.map((leave) => (
          <Row
            key={leave[0]}
            icon="calendar"
            title={t('student.onLeave')}
            detail={spanOf(leave)}
            onPress={() => onOpen({ sheet: 'leave', leave })}
          />
        ))}
        <Row
          icon="grid"
          title={t('student.map')}
          detail={weak > 0 && t('recitation.weakPlaces', { count: weak })}
          onPress={() => router.push(`/student/${id}/map`)}
        />
      </RowGroup>
    </>
  );
}

/** What lies below the screen's edge when it opens. */
function Further({ student, circle, outlook, onOpen }: PartProps) {
  const text = useText();
  const { t } = text;
  const today = useToday();
  const { id, level, standing } = student;
  const manages = managesStudents(circle.access);
  return (
    <>
      <LatestWeakPlaces student={student} />
      <Section title={t('student.last30')}>
        <AttendanceCalendar student={student} today={today} finish={outlook.onPlan} />
      </Section>
      <ProgressChart student={student} today={today} />
      <RowGroup>
        {manages && (
          <Row icon="sliders" title={t('student.editPlan')} onPress={() => router.push(`/student/${id}/edit`)} />
        )}
        {manages && (
          <Row
            icon="refresh-cw"
            title={t('student.reviewPlan')}
            detail={reviewPlanText(text, student.reviewPlan)}
            onPress={() => onOpen({ sheet: 'review' })}
          />
        )}
        {manages && !level.primer && !standing.hafiz && (
          <Row icon="bookmark" title={t('student.setNextPortion')} onPress={() => onOpen({ sheet: 'portion' })} />
        )}
        {manages && <Row icon="edit-2" title={t('student.correct')} onPress={() => onOpen({ sheet: 'correction' })} />}
        <Row icon="calendar" title={t('student.excuse')} onPress={() => onOpen({ sheet: 'leave' })} />
      </RowGroup>
      <FamilyCard student={student} />
      {circle.access === 'teacher' && <LinkCard student={student} />}
      <Section title={t('student.history')} />
    </>
  );
}

function Details({ student, circle }: Props) {
  const { t } = useText();
  const history = useHistory(student);
  const [open, setOpen] = useState<OpenSheet | null>(null);
  const whole = useDeferredValue(true, false);
  const parts = { student, circle, outlook: useOutlook(student, circle), onOpen: setOpen };
  const close = () => setOpen(null);

  const edit = managesStudents(circle.access) && (
    <RoundButton
      icon="edit-2"
      label={t('student.editTitle', { about: student.gender })}
      onPress={() => router.push(`/student/${student.id}/edit`)}
    />
  );
  const older = (
    <Column>
      <FailureNotice error={history.error} />
      {history.hasOlder && (
        <Button kind="soft" label={t('student.older')} busy={history.loading} onPress={history.loadOlder} />
      )}
    </Column>
  );
  return (
    <ScreenFrame isList title={student.name} subtitle={circle.name} action={edit}>
      <List
        heights={{ row: 60, rest: 600 }}
        data={whole ? history.lines : []}
        keyExtractor={({ key }) => key}
        ListHeaderComponent={
          <Column gap={20}>
            <Overview {...parts} />
            {whole && <Further {...parts} />}
          </Column>
        }
        ListEmptyComponent={
          history.hasOlder || !whole ? null : <NothingToShow icon="clock" text={t('student.noHistory')} />
        }
        ListFooterComponent={whole ? older : null}
        renderItem={({ item }) => <HistoryRow line={item} student={student} />}
      />
      {open?.sheet === 'portion' && <NextPortionSheet student={student} onClose={close} />}
      {open?.sheet === 'correction' && <CorrectionSheet student={student} onClose={close} />}
      {open?.sheet === 'review' && <ReviewPlanSheet students={[student]} onClose={close} />}
      {open?.sheet === 'leave' && <LeaveSheet student={student} circle={circle} leave={open.leave} onClose={close} />}
    </ScreenFrame>
  );
}

export const StudentScreen = () => <WithStudent screen={Details} />;
