import { act, openAppAs, press, router, screen, seedCircle, server, type, waitFor } from '@/testing/screens';

test('a sheet asks before typed text is lost: Cancel keeps it, and Discard closes the sheet', async () => {
  const { teacher } = await seedCircle(server, { students: [] });
  await openAppAs(teacher);
  await act(() => router.push('/holidays'));
  await press('Add holiday');
  await type('Name', 'Eid');

  await press('Close');
  await press('Cancel');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Eid');

  await press('Close');
  await press('Discard');
  await waitFor(() => expect(screen.queryByLabelText('Name')).toBeNull());
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});
