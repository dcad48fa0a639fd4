import { openAppAs, press, screen, seedCircle, server, type } from '@/testing/screens';

test('a child is placed in words before saving, and Student Detail says the same', async () => {
  const { teacher, api } = await seedCircle(server, { levels: [], students: [] });
  await api('POST', '/levels/juz', { direction: 'backward' });
  await openAppAs(teacher);
  await press('Open Fajr Circle');
  await press('Add student');
  await type('Name', 'Ahmad');
  await press('Male', 'radio');
  await press('Other surahs or juz known');
  await press('Juz 30', 'checkbox');
  await press('By surah', 'radio');
  await press('Al-Mulk', 'checkbox');
  const placed = /^Has memorised juz 30 and Al-Mulk · next Al-Mursalat 1–\d+ · Juz 29, 12%$/;
  expect(await screen.findByText(placed)).toBeOnTheScreen();
  await press('Done');
  await press('Save');

  await press('Details of Ahmad');
  expect(await screen.findByText('Al-Mursalat to Al-Mulk, completing juz 29')).toBeOnTheScreen();
  expect(screen.getByText('Memorised: 1 juz and 3 pages')).toBeOnTheScreen();
  expect(screen.getByText('12%')).toBeOnTheScreen();
});
