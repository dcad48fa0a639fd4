import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useAccount } from '@/contexts/SessionContext';
import { threadsOf } from '@/services/chat/threads';
import { useWatched } from './useWatched';

/** Shows a conversation while its screen is open, and marks it read while the teacher can see it. */
export function useThread(conversationId: string) {
  const threads = threadsOf(useAccount());
  const thread = threads.of(conversationId);
  const state = useSyncExternalStore(thread.subscribe, thread.get);
  useEffect(() => thread.show(), [thread]);
  // Coming back to the app joins afresh, which brings the messages anew.
  useEffect(() => {
    if (AppState.currentState !== 'background') thread.markRead();
  }, [thread, state.messages]);
  return { thread, state, keepingFailure: useWatched(threads.failure) };
}
