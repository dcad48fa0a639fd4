import type { Level } from '@tasmee/contract';
import type { CreateJuzLevelsBody, CreateLevelBody, UpdateLevelBody } from '@/services/api/client.generated';
import { useServerWrite } from './useServer';

export const useCreateLevel = () => useServerWrite((api, body: CreateLevelBody) => api.createLevel(body));
export const useCreateJuzLevels = () => useServerWrite((api, body: CreateJuzLevelsBody) => api.createJuzLevels(body));
export const useUpdateLevel = () =>
  useServerWrite((api, { id, ...changes }: UpdateLevelBody & { id: string }) => api.updateLevel(id, changes));
export const useDeleteLevel = () => useServerWrite((api, id: string) => api.deleteLevel(id));
export const useOrderLevels = () =>
  useServerWrite((api, order: Level[]) => api.orderLevels({ ids: order.map(({ id }) => id) }));
