import { ChatThread } from '@tasmee/contract/chat/thread';
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { useAccount } from '@/contexts/SessionContext';
import { transportOf } from '@/services/chat/transport';
import { useDraft } from '../useDraft';

/** Joins a conversation while its screen is open. What is typed there and not sent is kept on the phone. */
export function useThread(conversationId: string, onDraftFailure: (error: unknown) => void) {
  const account = useAccount();
  const kept = useDraft<string>(`message ${conversationId}`, onDraftFailure);
  const [thread] = useState(() => new ChatThread(conversationId, kept.draft));
  const state = useSyncExternalStore(thread.subscribe, thread.get);
  const keepDraft = useEffectEvent(() => {
    if (thread.get().draft !== (kept.draft ?? '')) kept.change(thread.get().draft);
  });
  useEffect(() => thread.subscribe(() => keepDraft()), [thread]);
  useEffect(() => thread.connect(transportOf(account)), [thread, account]);
  return { thread, state };
}
