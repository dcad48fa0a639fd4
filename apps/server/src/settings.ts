import { settings, type Session } from '@tasmee/db';

/** The stored value of a setting. The first process to ask stores `fresh`. */
export async function settleSetting(session: Session, key: 'signingKey' | 'epoch', fresh: string): Promise<string> {
  const [row] = await session.orm
    .insert(settings)
    .values({ key, value: fresh })
    .onConflictDoUpdate({ target: settings.key, set: { key } })
    .returning();
  return row!.value;
}
