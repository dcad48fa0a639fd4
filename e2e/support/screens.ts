import { expect, type Locator, type Page } from '@playwright/test';

type Name = string | RegExp;

export const button = (page: Page | Locator, name: Name) => page.getByRole('button', { name, exact: true });
export const tap = (page: Page, name: Name) => button(page, name).last().click();
export const choose = (page: Page | Locator, name: Name) => page.getByRole('radio', { name, exact: true }).click();
export const input = (page: Page, name: Name) => page.getByRole('textbox', { name, exact: true });

/** Text on the screen in front: those behind it stay in the page, hidden. */
export const text = (page: Page, words: Name) => page.getByText(words).filter({ visible: true }).first();
export const sees = (page: Page, words: Name) => expect(text(page, words)).toBeVisible();

/** A student's row on Circle. */
export const row = (page: Page, name: string) => button(page, new RegExp(`^\u2068?${name}`));

export const mark = (page: Page, name: string, status: string) =>
  choose(page.getByRole('radiogroup', { name }), status);

/** The live grade or quantity on Recitation Entry. */
export const figure = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

/** Waits for Home to be covered, as it has buttons of the same names. */
export async function openCircle(page: Page) {
  const card = /^(Open|فتح) \W?(Fajr|حلقة)/;
  await tap(page, card);
  await expect(button(page, card)).toHaveCount(0);
}

/** From Circle, records an amount for a student and comes back. */
export async function recite(page: Page, name: string, amount: string, mistakes = 0) {
  await row(page, name).click();
  await input(page, /^Amount recited/).fill(amount);
  for (let count = 0; count < mistakes; count++) await tap(page, /^Mistakes: add one/);
  await tap(page, 'Save');
  await expect(row(page, name)).toBeVisible();
  // The browser's address goes back a moment after the screen, and a reload opens the address.
  await expect(page).toHaveURL(/\/circle\//);
}

export async function pickAyah(page: Page, surah: string, ayah: number) {
  await page.getByLabel('Search by name or number').fill(surah);
  await button(page, /^\d+\. /)
    .first()
    .click();
  await tap(page, `Ayah ${ayah}`);
}

/** One of the turn's parts on Recitation Entry, such as "Recent review". */
export const part = (page: Page, name: string) => page.getByRole('tab', { name: new RegExp(`^\u2068?${name}`) });

/** Waits for a student's turn. */
export const hearing = (page: Page, name: string) =>
  expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
