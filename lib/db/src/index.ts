export * from './schema';
export type { Database, Session } from './database';
export { isDatabaseUnavailable, isDiskFull, StorageError } from './errors';
export { isDatabaseFolder, openDatabase, type DatabaseLocation } from './open';
export { openJournal, type Journal } from './journal';
