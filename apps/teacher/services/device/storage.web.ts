import type { StorageReason } from '../failures';
import { watched } from '../watched';

const CLAIM = 'tasmee-database';

export const storageIsAtRisk = watched(false);

export const installOffer = watched<{ accept: () => void } | null>(null);

export function listenForInstallOffer(): void {
  addEventListener('beforeinstallprompt', (event) =>
    installOffer.set({
      accept() {
        // An offer can be shown once.
        installOffer.set(null);
        void (event as Event & { prompt(): Promise<unknown> }).prompt();
      },
    }),
  );
  addEventListener('appinstalled', () => void askToKeepStorage());
}

/** Otherwise a browser clears the database when the disk runs low, and Safari after seven days unused. */
export async function askToKeepStorage(): Promise<void> {
  const kept = await navigator.storage.persist();
  storageIsAtRisk.set(!kept && !matchMedia('(display-mode: standalone)').matches);
}

export const claimStorage = (): void => void navigator.locks.request(CLAIM, () => new Promise(() => undefined));

export async function whyStorageFailed(): Promise<StorageReason> {
  try {
    await navigator.storage.getDirectory();
    const { held = [] } = await navigator.locks.query();
    return held.some(({ name }) => name === CLAIM) ? 'other_tab' : 'cannot_open';
  } catch {
    return 'storage_blocked';
  }
}
