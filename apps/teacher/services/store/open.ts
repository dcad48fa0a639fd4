import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { StorageFailure } from '../failures';
import { openLocalDatabase, type LocalDatabase } from './database';

export async function openPhoneDatabase(): Promise<LocalDatabase> {
  if (Platform.OS === 'web' && !window.isSecureContext) throw new StorageFailure('insecure_page');
  try {
    return await openLocalDatabase(await openDatabaseAsync('tasmee.db'));
  } catch (error) {
    throw error instanceof StorageFailure ? error : new StorageFailure('cannot_open', error);
  }
}

/** A browser may otherwise clear the database when the disk runs low. */
export async function askToKeepStorage(): Promise<void> {
  if (Platform.OS === 'web') await navigator.storage.persist();
}
