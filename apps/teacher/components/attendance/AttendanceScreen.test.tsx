import { openAppAs, press, screen, seedCircle, server, waitFor } from '@/testing/screens';

test('All present and Save show 3/3 on Home, and reach the server', async () => {
  const { teacher, api } = await seedCircle(server);
  await openAppAs(teacher);
  expect(await screen.findByText('Attendance 0/3')).toBeOnTheScreen();

  await press('Take attendance');
  await press('All present');
  await waitFor(() => expect(screen.getAllByRole('radio', { name: 'Present', checked: true })).toHaveLength(3));
  await press('Save');

  expect(await screen.findByText(/Attendance 3\/3/)).toBeOnTheScreen();
  await waitFor(async () => expect(JSON.stringify(await api('GET', '/changes')).match(/"present"/g)).toHaveLength(3));
});
