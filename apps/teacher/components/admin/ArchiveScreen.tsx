import { managesStudents } from '@tasmee/rules';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useDirectory } from '@/contexts/SessionContext';
import { useWholeArchive } from '@/hooks/data/useArchive';
import { useRecentlyArchived } from '@/hooks/data/useStudents';
import { useLabels } from '@/hooks/useLabels';
import { useText } from '@/hooks/useText';
import { Unreachable } from '@/services/failures';
import { percent } from '@/services/i18n/format';
import { Button, FailureNotice, List, Notice, ScreenFrame, Row, NothingToShow, Waiting } from '../kit';
import { RestoreSheet, type Archived } from '../student/RestoreSheet';

/** Those whom the phone holds come first, and need no signal. */
export function ArchiveScreen() {
  const { t, format } = useText();
  const labels = useLabels();
  const { circles } = useDirectory();
  const { circle: circleId } = useLocalSearchParams<{ circle?: string }>();
  const [open, setOpen] = useState<Archived | null>(null);
  // The server lists them until it hears that they are back.
  const [restored, setRestored] = useState<string[]>([]);
  const archive = useWholeArchive(circleId);
  const retry = () => void archive.refetch();

  const shown = circles.filter(({ id, access }) => managesStudents(access) && id === (circleId ?? id));
  const held = (useRecentlyArchived() ?? [])
    .filter((file) => shown.some(({ id }) => id === file.circleId))
    .map((file): Archived => ({ ...file, levelName: file.level.name, progressPct: file.standing.progressPct, file }));
  const listed = new Set([...restored, ...held.map(({ id }) => id)]);
  const older = archive.data?.pages.flat().filter(({ id }) => !listed.has(id)) ?? [];

  const failure =
    archive.error instanceof Unreachable ? (
      <Notice icon="wifi-off" text={t('student.olderArchive')}>
        <Button compact kind="outline" label={t('common.retry')} onPress={retry} />
      </Notice>
    ) : (
      <FailureNotice error={archive.error} onRetry={retry} />
    );
  return (
    <ScreenFrame isList title={t('admin.archive')} subtitle={circleId && labels.circle(circleId)}>
      <List<Archived>
        data={[...held, ...older]}
        keyExtractor={({ id }) => id}
        onEndReached={() => archive.hasNextPage && !archive.isFetching && void archive.fetchNextPage()}
        ListEmptyComponent={archive.isSuccess ? <NothingToShow icon="archive" text={t('admin.emptyArchive')} /> : null}
        ListFooterComponent={archive.isFetching ? <Waiting /> : failure}
        renderItem={({ item }) => (
          <Row
            title={item.name}
            detail={format.line(
              labels.circle(item.circleId),
              item.levelName,
              !!item.levelName && percent(item.progressPct),
            )}
            onPress={() => setOpen(item)}
          />
        )}
      />
      {open && (
        <RestoreSheet
          student={open}
          onRestored={() => setRestored([...restored, open.id])}
          onClose={() => setOpen(null)}
        />
      )}
    </ScreenFrame>
  );
}
