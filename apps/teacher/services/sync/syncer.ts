import type { Locale } from '@tasmee/rules';
import { api } from '../api';
import { Refused, Unreachable } from '../failures';
import { endCovers } from '../store';
import { watched } from '../watched';
import type { SyncParts } from './parts';
import { pull } from './pull';
import { push } from './push';
import { hasSendable } from './queue';

export interface SyncStatus {
  running: boolean;
  /** Why the last run failed, if it did. */
  failure: Error | null;
}

const TOO_MANY_REQUESTS = 429;

/** Pushes, then pulls, one run at a time. */
export class Syncer {
  readonly status = watched<SyncStatus>({ running: false, failure: null });
  private current: Promise<Error | null> = Promise.resolve(null);
  private next: Promise<Error | null> | null = null;
  private stopped = false;

  constructor(private readonly parts: SyncParts) {}

  /** Resolves after a run that starts from now on, to its failure or null. Callers who wait together share one. */
  sync(): Promise<Error | null> {
    return (this.next ??= this.current.then(() => {
      this.next = null;
      return (this.current = this.run());
    }));
  }

  /** Resolves once the run under way has ended. No other starts. */
  async stop(): Promise<void> {
    this.stopped = true;
    await this.current;
  }

  private async run(): Promise<Error | null> {
    this.status.set({ ...this.status.get(), running: true });
    const failure = await this.exchange().then(
      () => null,
      (error: Error) => error,
    );
    this.status.set({ running: false, failure });
    return failure;
  }

  private async exchange() {
    const { store, clock } = this.parts;
    if (this.stopped) throw new Unreachable();
    endCovers(store, clock.now());
    // A pull can queue changes: after a restore, when it lifts an absence, or when the server has been updated.
    do {
      // A server that turns a whole batch away for now may still have news.
      const refusal = await push(this.parts).catch((error: unknown) => {
        if (error instanceof Refused && error.status === TOO_MANY_REQUESTS) return error;
        throw error;
      });
      await pull(this.parts);
      if (refusal) throw refusal;
    } while (hasSendable(store));
    // It is tried again at the next sync, and is no failure of this one.
    await Promise.allSettled([this.tellLanguage()]);
  }

  private async tellLanguage() {
    const { store, send } = this.parts;
    const locale = store.values.get<Locale>('localeToTell');
    if (!locale) return;
    await api.updateProfile({ locale }, send);
    if (store.values.get('localeToTell') === locale) await store.values.set('localeToTell', undefined);
  }
}
