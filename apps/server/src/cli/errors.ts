import { isDatabaseUnavailable, StorageError } from '@tasmee/db';

/** Something for the operator to put right. */
export class CommandError extends Error {}

// Wrong password, unknown database, no right to create tables.
const DATABASE_REFUSAL = /^(28...|3D000|42501)$/;

/** One plain message for what an operator can mend, and the whole trace for what is our fault. */
export function explain(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (error instanceof CommandError || error instanceof StorageError) return error.message;
  const { code = '', syscall } = error as NodeJS.ErrnoException;
  if (syscall === 'listen') return `Cannot listen there (${error.message}). Set another PORT or HOST.`;
  if (isDatabaseUnavailable(error) || DATABASE_REFUSAL.test(code)) {
    return `Cannot use the database (${error.message || code}). Check DATABASE_URL, and that PostgreSQL is running.`;
  }
  return syscall ? error.message : (error.stack ?? error.message);
}
