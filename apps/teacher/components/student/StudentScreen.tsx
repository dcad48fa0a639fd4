import type { Circle } from '@tasmee/contract';
import { managesStudents } from '@tasmee/rules';
import { router } from 'expo-router';
import { useState } from 'react';
import { useHistory } from '@/hooks/data/useHistory';
import { useToday } from '@/hooks/data/useToday';
import { useAfterOpening } from '@/hooks/useAfterOpening';
import { useRecordText } from '@/hooks/useRecordText';
import { useText } from '@/hooks/useText';
import type { StudentFile } from '@/services/records/students';
import { LinkCard } from '../chat/LinkCard';
import {
  Button,
  Column,
  FailureNotice,
  Inline,
  List,
  Page,
  RoundButton,
  Row,
  RowGroup,
  Section,
  Vacancy,
} from '../kit';
import { WithStudent } from '../shell/Subjects';
import { useShare } from '../shell/useShare';
import { AttendanceCalendar } from './AttendanceCalendar';
import { HistoryRow } from './HistoryRow';
import { LevelCard } from './LevelCard';
import { ProgressChart } from './ProgressChart';
import { CorrectionSheet, ExcuseSheet, NextPortionSheet } from './StudentSheets';
import { useDayReport } from './useDayReport';
import { useOutlook } from './useOutlook';

const SHEETS = { portion: NextPortionSheet, correction: CorrectionSheet, excuse: ExcuseSheet };

interface Props {
  student: StudentFile;
  circle: Circle;
}

function Overview({ student, circle }: Props) {
  const { t, format } = useText();
  const words = useRecordText();
  const today = useToday();
  const report = useDayReport(student, today);
  const { share } = useShare();
  const { onPlan } = useOutlook(student, circle);
  const { id, gender: about, standing, parentName, parentContact } = student;
  const portion = standing.nextPortion ? words.portion(standing.nextPortion) : t('recitation.endOfMushaf', { about });

  return (
    <>
      <LevelCard student={student} circle={circle} />
      <Inline wraps>
        <Button
          compact
          fills
          kind="soft"
          icon="mic"
          label={t('student.recite')}
          onPress={() => router.push(`/student/${id}/recite`)}
        />
        <Button
          compact
          fills
          kind="soft"
          icon="share-2"
          label={t('student.shareDay')}
          onPress={() => share(report())}
        />
      </Inline>
      <RowGroup>
        <Row icon="book-open" title={t('student.nextPortion')} detail={portion} />
        {!!(parentName || parentContact) && (
          <Row icon="phone" title={t('student.parent')} detail={format.line(parentName, parentContact)} />
        )}
      </RowGroup>
      <Section title={t('student.last30')}>
        <AttendanceCalendar student={student} today={today} finish={onPlan} />
      </Section>
    </>
  );
}

/** What lies below the screen's edge when it opens. */
function Further({ student, circle, onOpen }: Props & { onOpen: (sheet: keyof typeof SHEETS) => void }) {
  const { t } = useText();
  const { id } = student;
  const manages = managesStudents(circle.access);
  return (
    <>
      <ProgressChart student={student} today={useToday()} />
      <RowGroup>
        {manages && (
          <Row icon="sliders" title={t('student.editPlan')} onPress={() => router.push(`/student/${id}/edit`)} />
        )}
        {manages && <Row icon="bookmark" title={t('student.setNextPortion')} onPress={() => onOpen('portion')} />}
        {manages && <Row icon="edit-2" title={t('student.correct')} onPress={() => onOpen('correction')} />}
        <Row icon="calendar" title={t('student.excuse')} onPress={() => onOpen('excuse')} />
      </RowGroup>
      {circle.access === 'teacher' && <LinkCard student={student} />}
      <Section title={t('student.history')} />
    </>
  );
}

function Details({ student, circle }: Props) {
  const { t } = useText();
  const history = useHistory(student);
  const [open, setOpen] = useState<keyof typeof SHEETS | null>(null);
  const whole = useAfterOpening();
  const OpenSheet = open && SHEETS[open];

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
    <Page isList title={student.name} subtitle={circle.name} action={edit}>
      <List
        data={whole ? history.lines : []}
        keyExtractor={({ key }) => key}
        ListHeaderComponent={
          <Column gap={20}>
            <Overview student={student} circle={circle} />
            {whole && <Further student={student} circle={circle} onOpen={setOpen} />}
          </Column>
        }
        ListEmptyComponent={history.hasOlder || !whole ? null : <Vacancy icon="clock" text={t('student.noHistory')} />}
        ListFooterComponent={whole ? older : null}
        renderItem={({ item }) => <HistoryRow line={item} student={student} />}
      />
      {OpenSheet && <OpenSheet student={student} circle={circle} onClose={() => setOpen(null)} />}
    </Page>
  );
}

export const StudentScreen = () => <WithStudent screen={Details} />;
