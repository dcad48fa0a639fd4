import { useMutation } from '@tanstack/react-query';
import type { Day, Period } from '@tasmee/rules';
import { fetchOverview, type FileFormat } from '@/services/api/files';
import { handOverFile } from '@/services/device/files';
import { useServerRead } from './useServer';

type Query = Period & { today: Day };

export const useOverview = (query: Query) => useServerRead(['overview', query], (api) => api.getOverview(query));

export const useOverviewExport = (name: string, query: Query) =>
  useMutation({ mutationFn: (format: FileFormat) => fetchOverview(name, { ...query, format }).then(handOverFile) });
