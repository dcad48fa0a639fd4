import { useInfiniteQuery } from '@tanstack/react-query';
import type { Student } from '@tasmee/contract';
import { managesStudents, mayEnrol } from '@tasmee/rules';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useDirectory } from '@/contexts/SessionContext';
import { SERVER } from '@/hooks/data/useServer';
import { useToday } from '@/hooks/data/useToday';
import { useServerForm } from '@/hooks/useServerForm';
import { useText } from '@/hooks/useText';
import { api } from '@/services/api';
import { percent } from '@/services/i18n/format';
import { FailureNotice, FormSheet, List, Page, Row, Select, toast, Vacancy, Waiting } from '../kit';
import { DeleteButton } from './DeleteButton';

const PAGE_SIZE = 100;

function ArchivedSheet({ student, onClose }: { student: Student; onClose: () => void }) {
  const { t } = useText();
  const { circles, levels, teacher } = useDirectory();
  const date = useToday();
  const { id, name, gender: about } = student;
  const homes = circles.filter(({ access, audience }) => managesStudents(access) && mayEnrol(audience, about));
  const levelIsGone = !levels.some((level) => level.id === student.levelId);
  const optionsOf = (things: { id: string; name: string }[]) =>
    things.map((thing) => ({ value: thing.id, label: thing.name }));

  const form = useServerForm({
    initial: {
      circleId: (homes.find((home) => home.id === student.circleId) ?? homes[0])?.id,
      levelId: levelIsGone ? levels[0]?.id : undefined,
    },
    schema: ({ restoreBody }) => restoreBody,
    write: (client, body) => client.restoreStudent(id, { ...body, date }),
    onDone() {
      toast(t('admin.restored', { name, about }));
      onClose();
    },
  });
  return (
    <FormSheet title={name} form={form} submitLabel={t('admin.restore')} onClose={onClose}>
      <Select label={t('student.circle')} options={optionsOf(homes)} {...form.bind('circleId')} />
      {(levelIsGone || form.errors.levelId) && (
        <Select label={t('student.level')} options={optionsOf(levels)} {...form.bind('levelId')} />
      )}
      {teacher.isAdmin && (
        <DeleteButton
          label={t('admin.erase')}
          question={t('admin.deleteNamed', { name })}
          consequence={t('admin.eraseText', { about })}
          write={(client) => client.eraseStudent(id)}
          onDone={onClose}
        />
      )}
    </FormSheet>
  );
}

export function ArchiveScreen() {
  const { t, format } = useText();
  const { circles } = useDirectory();
  const { circle: circleId } = useLocalSearchParams<{ circle?: string }>();
  const [open, setOpen] = useState<Student | null>(null);
  const archive = useInfiniteQuery({
    queryKey: [SERVER, 'archive', circleId],
    queryFn: ({ pageParam }) => api.listArchivedStudents({ circleId, limit: PAGE_SIZE, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (page, pages) => (page.length === PAGE_SIZE ? pages.length * PAGE_SIZE : undefined),
  });
  const circleName = (id?: string) => circles.find((circle) => circle.id === id)?.name;
  return (
    <Page isList title={t('admin.archive')} subtitle={circleName(circleId)}>
      <List
        data={archive.data?.pages.flat() ?? []}
        keyExtractor={({ id }) => id}
        onEndReached={() => archive.hasNextPage && !archive.isFetching && void archive.fetchNextPage()}
        ListEmptyComponent={archive.isSuccess ? <Vacancy icon="archive" text={t('admin.emptyArchive')} /> : null}
        ListFooterComponent={
          archive.isFetching ? (
            <Waiting />
          ) : (
            <FailureNotice error={archive.error} onRetry={() => void archive.refetch()} />
          )
        }
        renderItem={({ item }) => (
          <Row
            title={item.name}
            detail={format.line(circleName(item.circleId), item.levelName, percent(item.progressPct))}
            onPress={() => setOpen(item)}
          />
        )}
      />
      {open && <ArchivedSheet student={open} onClose={() => setOpen(null)} />}
    </Page>
  );
}
