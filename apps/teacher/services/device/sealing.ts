import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { Sealer } from './Sealer';

const SEALED = 'sealed:';
const KEY_NAME = 'sealingKey';
const STAYS_HERE = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

async function readOrMakeKey(): Promise<AESEncryptionKey> {
  const kept = await getItemAsync(KEY_NAME, STAYS_HERE);
  if (kept) return AESEncryptionKey.import(kept, 'base64');
  const made = await AESEncryptionKey.generate();
  await setItemAsync(KEY_NAME, await made.encoded('base64'), STAYS_HERE);
  return made;
}

let reading: Promise<AESEncryptionKey> | undefined;

/** Two secrets sealed at once share one key. */
const deviceKey = () =>
  (reading ??= readOrMakeKey().catch((error: unknown) => {
    reading = undefined;
    throw error;
  }));

/** iOS backs the database up, so tokens go in under a key that no backup can take to another device. */
export const sealer: Sealer = {
  async seal(secret) {
    const sealed = await aesEncryptAsync(new TextEncoder().encode(secret), await deviceKey());
    return SEALED + (await sealed.combined('base64'));
  },
  async unseal(stored) {
    if (!stored.startsWith(SEALED)) return stored;
    try {
      const sealed = AESSealedData.fromCombined(stored.slice(SEALED.length));
      return new TextDecoder().decode(await aesDecryptAsync(sealed, await deviceKey()));
    } catch {
      return null;
    }
  },
};
