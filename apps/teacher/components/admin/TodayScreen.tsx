import type { CircleDay } from '@tasmee/contract';
import { meetsOn, scheduleOf, type Day } from '@tasmee/rules';
import { router } from 'expo-router';
import { useState } from 'react';
import { useDirectory } from '@/contexts/SessionContext';
import { useFacilityDay } from '@/hooks/data/useFacility';
import { useToday } from '@/hooks/data/useToday';
import { useLabels } from '@/hooks/useLabels';
import { useText } from '@/hooks/useText';
import { DayBar } from '../attendance/DayBar';
import { ByBranch } from '../home/ByBranch';
import {
  Card,
  Column,
  FailureNotice,
  Inline,
  ScreenFrame,
  Press,
  Rail,
  RoundButton,
  Text,
  NothingToShow,
  Waiting,
} from '../kit';
import { HeadsOnly } from './HeadsOnly';

type DayCounts = Pick<CircleDay, 'students' | 'marked' | 'attending' | 'heard'>;

function Completion({ counts: { students, marked, attending, heard } }: { counts: DayCounts }) {
  const { t } = useText();
  const part = (label: string, done: number, of: number) => (
    <Column fills gap={4}>
      <Text variant="control">{label}</Text>
      <Rail value={of && (100 * done) / of} />
    </Column>
  );
  return (
    <Inline gap={16}>
      {part(t('home.attendanceCount', { marked, students }), marked, students)}
      {part(t('home.heardCount', { heard, attending }), heard, attending)}
    </Inline>
  );
}

function FacilityDay() {
  const { t, format } = useText();
  const labels = useLabels();
  const { facility, branches, circles } = useDirectory();
  const [date, setDate] = useState<Day>(useToday());
  const { data, error, refetch } = useFacilityDay(date);

  const resting = new Set(
    circles.filter((circle) => !meetsOn(scheduleOf(circle, facility, []), date)).map(({ id }) => id),
  );
  const isIdle = ({ circleId, marked, cancelled }: CircleDay) => cancelled || (resting.has(circleId) && marked === 0);
  const sum = (figure: keyof DayCounts) =>
    (data ?? []).reduce((total, row) => total + (isIdle(row) ? 0 : row[figure]), 0);

  const header = (
    <>
      <DayBar value={date} onChange={setDate} />
      <FailureNotice error={error} onRetry={() => void refetch()} />
      {!data && !error && <Waiting />}
      {data?.length === 0 && <NothingToShow icon="book-open" text={t('admin.noCircles')} />}
      {!!data?.length && (
        <Card kind="lead">
          <Text variant="section">{facility.name}</Text>
          <Completion
            counts={{
              students: sum('students'),
              marked: sum('marked'),
              attending: sum('attending'),
              heard: sum('heard'),
            }}
          />
        </Card>
      )}
    </>
  );
  return (
    <ScreenFrame
      isList
      title={t('admin.today')}
      action={<RoundButton icon="refresh-cw" label={t('admin.refresh')} onPress={() => void refetch()} />}
    >
      <ByBranch
        items={data ?? []}
        keyOf={({ circleId }) => circleId}
        title={t('home.circles')}
        grouped={branches.length > 0}
        header={header}
        renderRow={(row) => (
          <Press
            role="button"
            label={null}
            onPress={() => router.push(`/circle/${row.circleId}`)}
            style={{ gap: 2, paddingVertical: 12 }}
          >
            <Text variant="strong">{row.name}</Text>
            <Text variant="detail" colour="quiet">
              {format.line(
                labels.teacher(row.teacherId) ?? t('home.noTeacher'),
                isIdle(row) && t(row.cancelled ? 'home.cancelled' : 'home.notToday'),
              )}
            </Text>
            {!isIdle(row) && <Completion counts={row} />}
          </Press>
        )}
      />
    </ScreenFrame>
  );
}

export const TodayScreen = () => <HeadsOnly screen={FacilityDay} />;
