import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import type { Account } from '../session/account';
import { hasSendable } from './queue';

/** Lets the screen answer a save, or first appear, before the sync takes the processor. */
const AFTER_SAVE_MS = 400;
const FIRST_RETRY_MS = 2000;
const QUIET_MS = 60_000;

/** Only as the network comes or goes: Android also reports every change of its strength or type. */
export function onSignalChange(listener: () => void): { remove: () => void } {
  let wasOnline: boolean | undefined;
  return addNetworkStateListener(({ isConnected, isInternetReachable }) => {
    const isOnline = !!isConnected && isInternetReachable !== false;
    if (isOnline !== wasOnline) listener();
    wasOnline = isOnline;
  });
}

/** Syncs now, after each save, on reconnect, on return to the app, and again after a failure, ever more slowly. */
export function keepInSync({ syncer, store }: Account): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryMs = FIRST_RETRY_MS;

  function syncIn(delay: number) {
    clearTimeout(timer);
    timer = setTimeout(() => void syncer.sync(), delay);
  }

  function resume() {
    retryMs = FIRST_RETRY_MS;
    syncIn(0);
  }

  const stopWatchingRuns = syncer.status.subscribe(() => {
    const { running, failure } = syncer.status.get();
    if (running) return clearTimeout(timer);
    if (failure) syncIn(retryMs);
    else if (hasSendable(store)) syncIn(AFTER_SAVE_MS);
    else if (AppState.currentState !== 'background') syncIn(QUIET_MS);
    retryMs = failure ? Math.min(2 * retryMs, QUIET_MS) : FIRST_RETRY_MS;
  });
  const stopWatchingSaves = store.outbox.entries.subscribe(() => {
    // A run under way sends whatever is pending before it ends.
    if (!syncer.status.get().running && hasSendable(store)) syncIn(AFTER_SAVE_MS);
  });
  // Also when the network goes: the banner then says so before the next save, and not because of it.
  const network = onSignalChange(resume);
  const focus = AppState.addEventListener('change', (state) => state === 'active' && resume());
  // A phone that has nothing to show yet has nothing to wait for.
  syncIn(store.directory.get() ? AFTER_SAVE_MS : 0);

  return () => {
    clearTimeout(timer);
    stopWatchingRuns();
    stopWatchingSaves();
    network.remove();
    focus.remove();
  };
}
