import { fireEvent, openAppAs, press, screen, seedCircle, server, waitFor } from '@/testing/screens';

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

test('All present asks before it replaces a mark that was just picked, and a second tap clears one', async () => {
  await openAppAs((await seedCircle(server)).teacher);
  await press('Take attendance');
  const absent = async () => fireEvent.press((await screen.findAllByRole('radio', { name: 'Absent' }))[0]);
  await absent();
  await press('All present');
  await press('Only the unmarked');
  expect(await screen.findByText('3/3 marked')).toBeOnTheScreen();
  await absent();
  expect(await screen.findByText('2/3 marked')).toBeOnTheScreen();
});
