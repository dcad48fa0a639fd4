import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';
import type { CreateCircleBody, UpdateCircleBody } from '@/services/api/client.generated';
import { SERVER, useServerWrite } from './useServer';

export const useCreateCircle = () => useServerWrite((client, body: CreateCircleBody) => client.createCircle(body));
export const useUpdateCircle = () =>
  useServerWrite((client, { id, ...changes }: UpdateCircleBody & { id: string }) => client.updateCircle(id, changes));
export const useCloseCircle = () => useServerWrite((client, id: string) => client.closeCircle(id));

/** The last matches stay until the next arrive, so that the list does not blink at each letter. */
export const useStudentSearch = (search: string) =>
  useQuery({
    queryKey: [SERVER, 'search', search],
    queryFn: () => (search ? api.searchStudents({ search }) : []),
    placeholderData: keepPreviousData,
  });
