import { expect, seedCircle, signIn, tap, test } from './support';

test("a second device leaves the first one's notifications and language alone", async ({ page, server, newDevice }) => {
  const { teacher } = await seedCircle(server);
  await page.context().grantPermissions(['notifications']);
  await signIn(page, teacher);
  await page.getByRole('tab', { name: 'Settings' }).click();
  const registered = page.waitForRequest('**/me/push-token');
  await page.getByRole('switch', { name: 'Notifications' }).click();
  const headers = { authorization: await (await registered).headerValue('authorization') };
  const firstDevice = async () => (await page.request.get('/me', { headers })).json();
  await expect.poll(firstDevice).toMatchObject({ pushToken: 'local', locale: 'en' });

  const second = await newDevice({ locale: 'ar' });
  await signIn(second, teacher);
  await second.getByRole('tab', { name: 'الإعدادات' }).click();
  await expect(second.getByRole('switch')).not.toBeChecked();
  await second.waitForLoadState('networkidle');
  expect(await firstDevice()).toMatchObject({ pushToken: 'local', locale: 'en' });
  await expect(page.getByRole('switch', { name: 'Notifications' })).toBeChecked();
});

test('Credits names the source of the text, and opens every licence', async ({ page, server }) => {
  await signIn(page, (await seedCircle(server)).teacher);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await tap(page, 'Credits');
  await expect(page.getByText('tanzil.net')).toBeVisible();
  const opening = page.context().waitForEvent('page');
  await page.getByRole('button', { name: 'Licences' }).click();
  const notices = await (await opening).locator('pre').textContent();
  for (const part of ['SIL OPEN FONT LICENSE', 'Tanzil Project', 'react-native ', 'express ', '©'])
    expect(notices.includes(part), part).toBe(true);
});
