import type { Page } from '@playwright/test';
import { choose, tap } from './screens';
import { seedTeacher } from './seed';

/** Opens a field's list and picks from it. */
export async function pick(page: Page, field: string, option: string | RegExp): Promise<void> {
  await tap(page, new RegExp(`^${field}:`));
  await choose(page, option);
}

export async function colleagueIn(
  server: { url: string },
  facility: Record<string, unknown>,
  fields: Record<string, unknown>,
) {
  const colleague = await seedTeacher(server, fields);
  await colleague.api('POST', '/facilities/join', { inviteCode: facility.inviteCode });
  return colleague;
}
