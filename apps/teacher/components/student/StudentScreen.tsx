import { FlashList } from '@shopify/flash-list';
import type { Circle } from '@tasmee/contract';
import { managesStudents } from '@tasmee/rules';
import { router } from 'expo-router';
import { useState } from 'react';
import { useHistory } from '@/hooks/data/useHistory';
import { useToday } from '@/hooks/data/useToday';
import { useRecordText } from '@/hooks/useRecordText';
import { useText } from '@/hooks/useText';
import type { StudentFile } from '@/services/records/students';
import { LinkCard } from '../chat/LinkCard';
import {
  Button,
  Column,
  FailureNotice,
  Hairline,
  Inline,
  Page,
  RoundButton,
  Row,
  RowGroup,
  Section,
  useListPadding,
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

function Overview({ student, circle, onOpen }: Props & { onOpen: (sheet: keyof typeof SHEETS) => void }) {
  const { t, format } = useText();
  const words = useRecordText();
  const today = useToday();
  const report = useDayReport(student, today);
  const { share } = useShare();
  const { onPlan } = useOutlook(student, circle);
  const { id, gender: about, standing, parentName, parentContact } = student;
  const manages = managesStudents(circle.access);
  const portion = standing.nextPortion ? words.portion(standing.nextPortion) : t('recitation.endOfMushaf', { about });

  return (
    <Column gap={20}>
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
      <ProgressChart student={student} today={today} />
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
    </Column>
  );
}

function Details({ student, circle }: Props) {
  const { t } = useText();
  const padding = useListPadding();
  const history = useHistory(student);
  const [open, setOpen] = useState<keyof typeof SHEETS | null>(null);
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
      <FlashList
        data={history.lines}
        keyExtractor={({ key }) => key}
        contentContainerStyle={padding}
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={Hairline}
        ListHeaderComponent={<Overview student={student} circle={circle} onOpen={setOpen} />}
        ListEmptyComponent={history.hasOlder ? null : <Vacancy icon="clock" text={t('student.noHistory')} />}
        ListFooterComponent={older}
        renderItem={({ item }) => <HistoryRow line={item} student={student} />}
      />
      {OpenSheet && <OpenSheet student={student} circle={circle} onClose={() => setOpen(null)} />}
    </Page>
  );
}

export const StudentScreen = () => <WithStudent screen={Details} />;
