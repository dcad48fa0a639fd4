import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItem, setItemAsync } from 'expo-secure-store';

const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

/** The few values that must be known before a database is chosen. */
export const deviceNotes = {
  get: (name: string): string | null => getItem(name, OPTIONS),
  set: (name: string, value: string | null): Promise<void> =>
    value === null ? deleteItemAsync(name, OPTIONS) : setItemAsync(name, value, OPTIONS),
};
