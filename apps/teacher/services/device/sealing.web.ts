import type { Sealer } from './Sealer';

const unchanged = (secret: string) => Promise.resolve(secret);

/** A browser has nowhere to keep a key but beside the database itself. */
export const sealer: Sealer = { seal: unchanged, unseal: unchanged };
