export { startRestorableServer } from './restorable';
export * from './server';
