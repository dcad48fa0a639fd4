import type { Overview, OverviewFigures } from '@tasmee/contract';
import { periodEnding, showsQuality, showsQuantity, type Period } from '@tasmee/rules';
import { router } from 'expo-router';
import { useState } from 'react';
import { useDirectory } from '@/contexts/SessionContext';
import { useOverview, useOverviewExport } from '@/hooks/data/useOverview';
import { useToday } from '@/hooks/data/useToday';
import { useLabels } from '@/hooks/useLabels';
import { useText } from '@/hooks/useText';
import { percent, plainNumber } from '@/services/i18n/format';
import { HeadsOnly } from '../admin/HeadsOnly';
import {
  Button,
  Card,
  Column,
  DateField,
  FailureNotice,
  Inline,
  ScreenFrame,
  Section,
  Segments,
  Table,
  Text,
  useIsWide,
  NothingToShow,
  Waiting,
  type TableColumn,
} from '../kit';
import { useAction } from '../shell/useAction';
import { Figure, shown } from './Figure';

type CircleRow = Overview['circles'][number];

/** A society's month runs to six figures, where parts of a page say nothing. */
const brief = (value: number) => plainNumber(value >= 1000 ? Math.round(value) : value);

function useFigures() {
  const { t } = useText();
  const { gradingMode } = useDirectory().facility;
  const names: (keyof OverviewFigures | false)[] = [
    'students',
    'attendanceRate',
    showsQuantity(gradingMode) && 'plannedPages',
    'achievedPages',
    'reviewedPages',
    showsQuality(gradingMode) && 'averageGrade',
    'studentsBehind',
    'lessonsNotRecorded',
  ];
  return names
    .filter((name) => name !== false)
    .map((name) => ({
      name,
      title: t(`statistics.${name}`),
      of: (figures: OverviewFigures) => shown(figures[name], name === 'attendanceRate' ? percent : brief),
    }));
}

function Tables({ overview: { from, to, circles, branches: sums, total } }: { overview: Overview }) {
  const { t, format } = useText();
  const { branches } = useDirectory();
  const labels = useLabels();
  const figures = useFigures();
  const wide = useIsWide();
  if (circles.length === 0) return <NothingToShow icon="book-open" text={t('admin.noCircles')} />;

  const nameOf = ({ name, teacherId }: CircleRow) => (
    <Column gap={0}>
      <Text variant="control">{name}</Text>
      <Text variant="small" colour="quiet">
        {labels.teacher(teacherId) ?? t('home.noTeacher')}
      </Text>
    </Column>
  );
  const columnsOf = (sum: OverviewFigures): TableColumn<CircleRow>[] => [
    { title: t('statistics.circle'), cell: nameOf, total: t('statistics.total'), width: wide ? 180 : undefined },
    ...figures.map(({ title, of }) => ({ title, cell: of, total: of(sum), width: 84 })),
  ];
  return (
    <>
      <Card kind="lead">
        <Text variant="small" colour="leadQuiet">
          {t('calendar.span', { from: format.dayAndMonth(from), to: format.date(to) })}
        </Text>
        <Inline wraps gap={12} style={{ alignItems: 'flex-start' }}>
          {figures.map(({ name, title, of }) => (
            <Figure key={name} label={title} value={of(total)} />
          ))}
        </Inline>
      </Card>
      {sums.map((sum) => {
        const title =
          branches.find(({ id }) => id === sum.branchId)?.name ?? t(sums.length > 1 ? 'home.noBranch' : 'home.circles');
        return (
          <Section key={String(sum.branchId)} title={title}>
            <Table
              label={title}
              columns={columnsOf(sum)}
              items={circles.filter(({ branchId }) => branchId === sum.branchId)}
              keyOf={({ circleId }) => circleId}
              onOpen={({ circleId }) => router.push(`/circle/${circleId}/statistics`)}
            />
          </Section>
        );
      })}
    </>
  );
}

const WINDOWS = ['7', '30', 'Chosen'] as const;

function AllCircles() {
  const { t } = useText();
  const { facility } = useDirectory();
  const today = useToday();
  const Side = useIsWide() ? Inline : Column;
  const [window, setWindow] = useState<(typeof WINDOWS)[number]>('30');
  const [dates, setDates] = useState<Period>(periodEnding(today, 30));
  const query = { ...(window === 'Chosen' ? dates : periodEnding(today, Number(window))), today };
  const { data, error, refetch } = useOverview(query);
  const file = useAction(useOverviewExport(facility.name, query));

  const footer = !!data?.circles.length && (
    <Inline>
      {(['xlsx', 'csv'] as const).map((kind) => (
        <Button
          key={kind}
          fills
          compact
          kind="soft"
          icon="download"
          label={t(`statistics.${kind}`)}
          busy={file.pending?.input === kind}
          onPress={() => file.mutate(kind)}
        />
      ))}
    </Inline>
  );
  const { from, to } = dates;
  return (
    <ScreenFrame wide title={t('statistics.overview')} subtitle={facility.name} footer={footer}>
      <Segments
        label={t('statistics.window')}
        options={WINDOWS.map((value) => ({ value, label: t(`statistics.days${value}`) }))}
        value={window}
        onChange={setWindow}
      />
      {window === 'Chosen' && (
        <Side gap={12}>
          <DateField
            label={t('calendar.from')}
            value={from}
            max={today}
            onChange={(day) => setDates({ from: day, to: to < day ? day : to })}
          />
          <DateField
            label={t('calendar.to')}
            value={to}
            min={from}
            max={today}
            onChange={(day) => setDates({ from, to: day })}
          />
        </Side>
      )}
      <FailureNotice error={error} onRetry={() => void refetch()} />
      {data ? <Tables overview={data} /> : !error && <Waiting />}
    </ScreenFrame>
  );
}

export const OverviewScreen = () => <HeadsOnly screen={AllCircles} />;
