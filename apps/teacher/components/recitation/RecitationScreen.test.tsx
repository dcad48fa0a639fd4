import { openAppAs, press, screen, seedCircle, server, type, within } from '@/testing/screens';

test('2 pages with 1 mistake give grade 9, 10% and 18 days left', async () => {
  const { teacher } = await seedCircle(server, { students: ['Ahmad'] });
  await openAppAs(teacher);
  await press('Open Fajr Circle');
  expect(await screen.findByText('L1 · 0% · 20 days left')).toBeOnTheScreen();

  await press(/^Ahmad/);
  await type('Amount recited (pages)', '2');
  await press(/^Mistakes: add one/);
  expect(within(screen.getByLabelText('Grade')).getByText('9')).toBeOnTheScreen();
  await press('Save');

  expect(await screen.findByText('L1 · 10% · 18 days left')).toBeOnTheScreen();
  expect(screen.getByText('Heard · 9/10 · 100%')).toBeOnTheScreen();
});

test('each part has its own grade, and a review moves no progress', async () => {
  const plan = { start: { surah: 67, ayah: 1 }, direction: 'backward', reviewPlan: { recentPages: 2, olderPages: 3 } };
  const { teacher } = await seedCircle(server, { students: [{ name: 'Ahmad', ...plan }] });
  await openAppAs(teacher);
  await press('Open Fajr Circle');
  await press(/^Ahmad/);
  await press(/^Older review/, 'tab');
  await press(/^Mistakes: add one/);
  await press('Save and next');
  expect(await screen.findByRole('tab', { name: /^Older review.*Heard · 9\/10/ })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: /^New lesson/, selected: true })).toBeOnTheScreen();
  expect(within(screen.getByLabelText('Grade')).getByText('10')).toBeOnTheScreen();
  await press('Skip');

  expect(await screen.findByText('1 of 3 · 9/10')).toBeOnTheScreen();
  expect(screen.getByText('L1 · 0% · 20 days left')).toBeOnTheScreen();
});
