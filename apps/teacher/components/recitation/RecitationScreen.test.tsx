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
  expect(screen.getByText('Heard · 9/10')).toBeOnTheScreen();
});
