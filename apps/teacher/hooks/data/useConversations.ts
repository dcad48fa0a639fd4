import { useQuery } from '@tanstack/react-query';
import type { Conversation, FamilyMember, LinkState } from '@tasmee/contract';
import { useIsFocused } from 'expo-router';
import { api } from '@/services/api';
import { SERVER, useServerWrite } from './useServer';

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

/** The teacher's circles that have unread messages. */
export function useUnread() {
  const { data } = useQuery({
    queryKey: [SERVER, 'unread'],
    queryFn: () => api.countUnread(),
    enabled: useIsFocused(),
    refetchInterval: REFRESH_MS,
  });
  return data ?? [];
}

export const linkStateOf = (
  { links, endedLinks }: Conversation,
  member: FamilyMember,
): LinkState | 'ended' | undefined => (endedLinks?.includes(member) ? 'ended' : links?.[member]);

/** Undefined until the server has told. */
export function useLinkState({ id, circleId }: { id: string; circleId: string }, member: FamilyMember) {
  const conversation = useConversations(circleId).data?.find(({ studentId }) => studentId === id);
  return conversation && linkStateOf(conversation, member);
}

/** The server must first know a student who was enrolled, or given a new contact, on this phone. */
export const useCreateLink = (studentId: string, member: FamilyMember) =>
  useServerWrite((client) => client.createMemberLink(studentId, { member }), { afterPending: true });

export const useRevokeLink = (studentId: string, member: FamilyMember) =>
  useServerWrite((client) => client.revokeMemberLink(studentId, { member }));
