import { useInfiniteQuery } from '@tanstack/react-query';
import { api } from '@/services/api';
import { SERVER, useServerWrite } from './useServer';

const PAGE_SIZE = 100;

/** Everyone who was ever archived, which only the server holds. */
export const useWholeArchive = (circleId: string | undefined) =>
  useInfiniteQuery({
    queryKey: [SERVER, 'archive', circleId],
    queryFn: ({ pageParam }) => api.listArchivedStudents({ circleId, limit: PAGE_SIZE, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (page, pages) => (page.length === PAGE_SIZE ? pages.length * PAGE_SIZE : undefined),
  });

type Restoring = Parameters<typeof api.restoreStudent>[1] & { id: string };

/** For a student whom this phone no longer holds. */
export const useRestoreStudent = () =>
  useServerWrite((client, { id, ...body }: Restoring) => client.restoreStudent(id, body));

/** The archiving may still be in the outbox. */
export const useEraseStudent = () =>
  useServerWrite((client, id: string) => client.eraseStudent(id), { afterPending: true });
