import { useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';
import { useAfterOpening } from '../useAfterOpening';

/** What this server offers: mail, and whether it is the demo. */
export const useServerInfo = () =>
  useQuery({ queryKey: ['serverInfo'], queryFn: () => api.health(), staleTime: Infinity, enabled: useAfterOpening() });
