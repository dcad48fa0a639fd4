import { useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';

/** What this server offers: mail, and whether it is the demo. */
export const useServerInfo = () =>
  useQuery({ queryKey: ['serverInfo'], queryFn: () => api.health(), staleTime: Infinity });
