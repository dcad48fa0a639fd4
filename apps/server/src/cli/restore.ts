import { facilities, passwordResets, signIns, type Database, type Session } from '@tasmee/db';
import { restore } from '@tasmee/db/backup';
import { END_LINKS } from '../chat/links';
import { replaceInviteCode } from '../facility/invite-codes';

/** Any of these may have been revoked since the backup. */
async function endAccess(tx: Session): Promise<void> {
  for (const table of [signIns, passwordResets]) await tx.orm.delete(table);
  await tx.query(END_LINKS);
  for (const { id } of await tx.orm.select({ id: facilities.id }).from(facilities)) await replaceInviteCode(tx, id);
}

async function listAccounts(database: Database): Promise<string[]> {
  const accounts = await database.query<{ line: string }>(
    `select concat_ws('  ', '', t.email, t.name, coalesce(f.name, '(no facility)'), case when t.is_admin then '(admin)' end) as line
     from teachers t left join facilities f on f.id = t.facility_id order by f.name, f.id, t.is_admin desc, t.email`,
  );
  return accounts.map(({ line }) => line);
}

interface Restoring {
  /** Where the restored server will keep its journal. */
  journalFolder: string;
  /** The operator's word that nothing has changed since the backup. */
  move?: boolean;
  now?: number;
}

/** Gives what to tell the operator. */
export async function restoreServer(database: Database, file: string, { move, ...options }: Restoring) {
  const { takenAt, journal } = await restore(database, file, { ...options, whenUnsure: move ? undefined : endAccess });
  const lines = [`Restored the backup of ${takenAt}. Phones will resend the records that it lacks.`];
  if (journal) {
    const until = new Date(journal.position).toISOString();
    lines.push(`Accounts, circles, students and links are as of ${until}, from ${journal.path}.`);
  }
  if (move || journal?.isComplete) return lines.join('\n');
  return [
    ...lines,
    journal
      ? 'That journal is a copy or is damaged, so it may lack later changes.'
      : 'No journal as recent as the backup was found, so later changes are unknown.',
    "Every sign-in and parent's link has therefore been ended, and every invite code replaced.",
    'These can sign in, with the password that they had then. Have an admin remove whoever has left, and erase again any student erased since:',
    ...(await listAccounts(database)),
  ].join('\n');
}
