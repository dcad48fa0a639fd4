import { expect, type Page } from '@playwright/test';

/** Opens the app and signs in through its form, in whichever language it shows. */
export async function signIn(
  page: Page,
  { email, password }: { email: string; password: string },
  origin = '',
): Promise<void> {
  await page.goto(`${origin}/app/`);
  const field = (label: RegExp) => page.getByLabel(label).and(page.locator('input'));
  await field(/^(Email|البريد الإلكتروني)$/).fill(email);
  await field(/^(Password|كلمة المرور)$/).fill(password);
  await page.getByRole('button', { name: /^(Sign in|تسجيل الدخول)$/ }).click();
  await expect(field(/^(Password|كلمة المرور)$/)).toBeHidden();
}

/** The app stores itself within seconds of a first visit. */
export const appIsStored = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

export async function goOffline(page: Page): Promise<void> {
  await appIsStored(page);
  await page.context().setOffline(true);
}

export const goOnline = (page: Page) => page.context().setOffline(false);
