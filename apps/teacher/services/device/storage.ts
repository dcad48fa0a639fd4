import type { StorageReason } from '../failures';
import { watched } from '../watched';

// A phone gives an app storage of its own and keeps it. Only a browser needs what this module is for.

/** Whether the records may be cleared unless the app is installed. */
export const storageIsAtRisk = watched(false);

/** Shows the browser's own question, where it has one. */
export const installOffer = watched<{ accept: () => void } | null>(null);

export const listenForInstallOffer = (): void => undefined;

export const askToKeepStorage = (): Promise<void> => Promise.resolve();

/** Lets another tab find out why it cannot open the database. */
export const claimStorage = (): void => undefined;

export const whyStorageFailed = (): Promise<StorageReason> => Promise.resolve('cannot_open');
