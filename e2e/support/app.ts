import { expect, type BrowserContext, type Page } from '@playwright/test';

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

const STORE_APP = 'test:store-app';

/** Storing the whole app is a fifth of a short test's work, so a first visit does it only when `appIsStored` asks. */
export const holdStoring = (context: BrowserContext) =>
  context.addInitScript((event) => {
    const { serviceWorker } = navigator;
    if (!serviceWorker || serviceWorker.controller) return;
    const register = serviceWorker.register.bind(serviceWorker);
    const asked = new Promise((resolve) => addEventListener(event, resolve));
    serviceWorker.register = (...call) => asked.then(() => register(...call));
  }, STORE_APP);

export const appIsStored = (page: Page) =>
  page.waitForFunction(
    (event) => {
      dispatchEvent(new Event(event));
      return navigator.serviceWorker.controller?.state === 'activated';
    },
    STORE_APP,
    { polling: 100 },
  );

export async function goOffline(page: Page): Promise<void> {
  await appIsStored(page);
  await page.context().setOffline(true);
}

export const goOnline = (page: Page) => page.context().setOffline(false);
