import type { Day, Holiday } from '@tasmee/rules';
import type {
  CreateBranchBody,
  CreateFacilityBody,
  JoinFacilityBody,
  UpdateBranchBody,
  UpdateFacilityBody,
  UpdateTeacherBody,
} from '@/services/api/client.generated';
import { useServerRead, useServerWrite } from './useServer';

export const useJoinFacility = () => useServerWrite((api, body: JoinFacilityBody) => api.joinFacility(body));
export const useCreateFacility = () => useServerWrite((api, body: CreateFacilityBody) => api.createFacility(body));
export const useUpdateFacility = () => useServerWrite((api, body: UpdateFacilityBody) => api.updateFacility(body));
export const useRenewInviteCode = () => useServerWrite((api) => api.renewInviteCode());

const isSame = (one: Holiday, other: Holiday) =>
  one.name === other.name && one.from === other.from && one.to === other.to;

/** Works on the server's latest list, as another admin may have changed it since the last pull. */
export const useChangeHolidays = () =>
  useServerWrite(async (api, { remove, add = [] }: { remove: Holiday[]; add?: Holiday[] }) => {
    const kept = (await api.getFacility()).holidays.filter((each) => !remove.some((gone) => isSame(gone, each)));
    return api.updateFacility({ holidays: [...kept, ...add].sort((a, b) => a.from.localeCompare(b.from)) });
  });

export const useCreateBranch = () => useServerWrite((api, body: CreateBranchBody) => api.createBranch(body));
export const useUpdateBranch = () =>
  useServerWrite((api, { id, ...changes }: UpdateBranchBody & { id: string }) => api.updateBranch(id, changes));
export const useDeleteBranch = () => useServerWrite((api, id: string) => api.deleteBranch(id));

export const useUpdateTeacher = () =>
  useServerWrite((api, { id, ...changes }: UpdateTeacherBody & { id: string }) => api.updateTeacher(id, changes));
export const useRemoveTeacher = () => useServerWrite((api, id: string) => api.removeTeacher(id));

export const useFacilityDay = (date: Day) =>
  useServerRead(['facilityDay', date], (api) => api.getFacilityDay({ date }));
