import { eq } from 'drizzle-orm';
import type { Session } from './database';
import { settings } from './schema';

export const readSetting = async ({ orm }: Session, key: string): Promise<string | null> =>
  (await orm.select().from(settings).where(eq(settings.key, key)))[0]?.value ?? null;

export const storeSetting = ({ orm }: Session, key: string, value: string): Promise<unknown> =>
  orm.insert(settings).values({ key, value }).onConflictDoUpdate({ target: settings.key, set: { value } });
