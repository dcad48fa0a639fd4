import type { Teacher } from '@tasmee/contract';
import { teachers, type Session } from '@tasmee/db';
import { eq } from 'drizzle-orm';

export type Account = typeof teachers.$inferSelect;

/** Without a push token, which belongs to one sign-in. */
export const teacherOf = ({ id, facilityId, email, name, gender, isAdmin, locale }: Account): Teacher => ({
  id,
  facilityId,
  email,
  name,
  gender,
  isAdmin,
  pushToken: null,
  locale,
});

export const findAccount = async ({ orm }: Session, email: string): Promise<Account | undefined> =>
  (await orm.select().from(teachers).where(eq(teachers.email, email)))[0];
