import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { api } from '@/services/api';
import { SERVER } from './useServer';

const REFRESH_MS = 20_000;

/** A circle's conversations, with their latest messages and links. Kept fresh while the screen is in front. */
export function useConversations(circleId: string) {
  return useQuery({
    queryKey: [SERVER, 'conversations', circleId],
    queryFn: () => api.listConversations(circleId),
    enabled: useIsFocused(),
    refetchInterval: REFRESH_MS,
  });
}

/** Undefined until the server has told. */
export function useLinks({ id, circleId }: { id: string; circleId: string }) {
  return useConversations(circleId).data?.find(({ studentId }) => studentId === id)?.links;
}
