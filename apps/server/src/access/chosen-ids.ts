import type { Session } from '@tasmee/db';

/**
 * In chat a circle's id names its group, a student's the parent's thread, and a student's or teacher's the sender.
 * So a new circle or student must not take an id that any of the three already holds.
 */
export async function isIdTaken(session: Session, ids: string[]): Promise<boolean> {
  const holders = await session.query(
    `select from circles where id = any($1::uuid[])
     union all select from students where id = any($1::uuid[])
     union all select from teachers where id = any($1::uuid[])`,
    [ids],
  );
  return holders.length > 0;
}
