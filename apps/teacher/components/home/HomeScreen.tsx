import type { Circle } from '@tasmee/contract';
import { isHead, meetingWeekdays, meetsOn, scheduleOf } from '@tasmee/rules';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useDirectory } from '@/contexts/SessionContext';
import { useDayCounts } from '@/hooks/data/useStudents';
import { useSyncOnFocus } from '@/hooks/data/useSync';
import { useToday } from '@/hooks/data/useToday';
import { useLabels } from '@/hooks/useLabels';
import { useText } from '@/hooks/useText';
import { circleGender } from '@/services/records/people';
import type { DayCounts } from '@/services/records/students';
import { MeetingButton } from '../circle/MeetingButton';
import { Button, Column, Inline, ScreenFrame, RoundButton, Row, RowGroup, Text, NothingToShow } from '../kit';
import { InstallNotice } from '../shell/InstallNotice';
import { ByBranch } from './ByBranch';
import { FirstSteps } from './FirstSteps';
import { LeadCircle } from './LeadCircle';

function CircleRow({ circle, counts, teacherName }: { circle: Circle; counts?: DayCounts; teacherName?: string }) {
  const { t, format } = useText();
  const { facility, branches, teacher } = useDirectory();
  const forWomen =
    circle.audience !== 'male' && branches.some(({ id, womenOnly }) => womenOnly && id === circle.branchId);
  const weekdays = meetingWeekdays(circle.weekdays, facility.studyDays);
  const detail = format.line(
    t('units.students', { count: circle.studentCount, about: forWomen ? 'female' : circleGender(circle, facility) }),
    weekdays.length === 7 ? t('calendar.everyDay') : format.list(weekdays.map(format.shortWeekday)),
    circle.teacherId !== teacher.id && (teacherName ?? t('home.noTeacher')),
  );
  return (
    <>
      <Row
        title={circle.name}
        detail={detail}
        value={counts && (counts.cancelled ? t('home.cancelled') : `${counts.marked}/${counts.students}`)}
        onPress={() => router.push(`/circle/${circle.id}`)}
      />
      {circle.teacherId === teacher.id && <MeetingButton circle={circle} />}
    </>
  );
}

export function HomeScreen() {
  const { t, format } = useText();
  const { facility, branches, circles, teacher } = useDirectory();
  const labels = useLabels();
  const today = useToday();
  const counts = useDayCounts(today);
  useSyncOnFocus();

  const own = circles.filter(
    ({ access, assistantIds }) => access === 'teacher' || access === 'cover' || assistantIds.includes(teacher.id),
  );
  const meeting = own.filter((circle) =>
    meetsOn(scheduleOf(circle, facility, counts?.[circle.id]?.cancelled ? [today] : []), today),
  );
  const isUnfinished = ({ id }: Circle) => {
    const count = counts?.[id];
    return count && (count.marked < count.students || count.heard < count.attending);
  };
  const lead = meeting.find(isUnfinished) ?? meeting[0] ?? own[0];
  const others = [...new Set([...own, ...circles])].filter((circle) => circle !== lead);

  const header = (
    <>
      <Column gap={0} style={styles.date}>
        <Inline>
          <Text variant="control" colour="quiet" fills>
            {facility.name}
          </Text>
          {others.length > 0 && (
            <RoundButton icon="search" label={t('home.findStudent')} onPress={() => router.push('/search')} />
          )}
        </Inline>
        <Text role="heading" aria-level={1} variant="title">
          {format.dayName(today)}
        </Text>
        <Text colour="quiet">{format.hijri(today, facility.hijriOffset)}</Text>
      </Column>
      <FirstSteps />
      {lead && counts && <LeadCircle circle={lead} counts={counts[lead.id]} today={today} />}
      {isHead(teacher, branches) && others.length > 0 && (
        <RowGroup>
          <Row icon="activity" title={t('admin.today')} onPress={() => router.push('/today')} />
          <Row icon="grid" title={t('statistics.overview')} onPress={() => router.push('/overview')} />
        </RowGroup>
      )}
      {circles.length === 0 && <NothingToShow icon="book-open" text={t('home.noCircles')} />}
    </>
  );
  const footer = (
    <Column>
      <Button
        kind={circles.length > 0 ? 'soft' : 'main'}
        icon="plus"
        label={t('home.newCircle')}
        onPress={() => router.push('/circle/new')}
      />
      <InstallNotice />
    </Column>
  );
  return (
    <ScreenFrame kind="tab" isList>
      <ByBranch
        items={others}
        keyOf={({ id }) => id}
        renderRow={(circle) => (
          <CircleRow circle={circle} counts={counts?.[circle.id]} teacherName={labels.teacher(circle.teacherId)} />
        )}
        title={t('home.circles')}
        grouped={facility.type === 'society'}
        header={header}
        footer={footer}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ date: { paddingTop: 12 } });
