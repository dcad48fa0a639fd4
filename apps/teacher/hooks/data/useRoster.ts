import { useMutation } from '@tanstack/react-query';
import type { Circle } from '@tasmee/contract';
import { fetchRegister, previewClassList, type RegisterQuery } from '@/services/api/files';
import { useServerWrite, type Api } from './useServer';

/** What a file or pasted text holds. Nothing is stored. */
export const useListPreview = (circleId: string) =>
  useMutation({ mutationFn: (list: ArrayBuffer | string) => previewClassList(circleId, list) });

export const useEnrolMany = (circleId: string) =>
  useServerWrite((api, body: Parameters<Api['enrolMany']>[1]) => api.enrolMany(circleId, body));

/** The register must hold what was recorded on this phone a moment ago. */
export const useRegisterFile = (circle: Circle) =>
  useServerWrite((_, query: RegisterQuery) => fetchRegister(circle, query), { afterPending: true });
