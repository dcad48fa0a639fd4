export * from './schema';
export type { Database, Session } from './database';
export { isDatabaseUnavailable, StorageError } from './errors';
export { isDatabaseFolder, openDatabase, type DatabaseLocation } from './open';
