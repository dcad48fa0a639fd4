import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { databaseName } from '../api/address';
import { claimStorage, whyStorageFailed } from '../device/storage';
import { StorageFailure } from '../failures';
import { openLocalDatabase, type LocalDatabase } from './database';

export async function openPhoneDatabase(): Promise<LocalDatabase> {
  if (Platform.OS === 'web' && !window.isSecureContext) throw new StorageFailure('insecure_page');
  try {
    const database = await openLocalDatabase(await openDatabaseAsync(databaseName()));
    claimStorage();
    return database;
  } catch (error) {
    throw error instanceof StorageFailure ? error : new StorageFailure(await whyStorageFailed(), error);
  }
}
