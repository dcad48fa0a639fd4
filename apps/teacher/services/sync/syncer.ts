import type { Locale } from '@tasmee/rules';
import { api } from '../api';
import { Unreachable } from '../failures';
import { isPending } from '../store/unsent';
import { watched } from '../watched';
import type { SyncParts } from './parts';
import { pull } from './pull';
import { push } from './push';
import { resendNowAttended } from './resend';

export interface SyncStatus {
  running: boolean;
  /** Why the last run failed, if it did. */
  failure: Error | null;
}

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
    const { store, send } = this.parts;
    if (this.stopped) throw new Unreachable();
    const locale = store.values.get<Locale>('localeToTell');
    if (locale) {
      await api.updateProfile({ locale }, send);
      if (store.values.get('localeToTell') === locale) await store.values.set('localeToTell', undefined);
    }
    // A pull can queue records: after a restore, or when it lifts an absence.
    do {
      await push(this.parts);
      await pull(this.parts);
      await resendNowAttended(store);
    } while (store.outbox.entries.get().some(isPending));
  }
}
