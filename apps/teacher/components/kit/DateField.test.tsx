import androidDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import { Platform } from 'react-native';
import { act, fireEvent, openAppAs, press, router, screen, seedCircle, server, type, waitFor } from '@/testing/screens';

/** Taps a date field, and picks a moment in the platform's own calendar. */
async function pick(label, moment) {
  const answer = { timestamp: moment.getTime(), utcOffset: -moment.getTimezoneOffset() };
  if (Platform.OS === 'android') {
    androidDialog.open.mockResolvedValueOnce({ action: 'dateSetAction', ...answer });
    return press(label);
  }
  await press(label);
  const [calendar] = screen.container.queryAll((element) => element.type === 'RNDateTimePicker');
  await fireEvent(calendar, 'change', { nativeEvent: answer });
  await press(label);
}

test("the days picked in the phone's calendar are the days saved, at either end of the day", async () => {
  const { teacher, api } = await seedCircle(server, { students: [] });
  const year = new Date().getFullYear() + 1;
  await openAppAs(teacher);
  await act(() => router.push('/holidays'));
  await press('Add holiday');
  await type('Name', 'Spring break');

  await pick(/^First day/, new Date(year, 2, 9, 0, 5));
  expect(await screen.findByRole('button', { name: new RegExp(`^First day.* 9 March ${year}`) })).toBeOnTheScreen();
  await pick(/^Last day/, new Date(year, 2, 12, 23, 55));
  await screen.findByText(`12 March ${year}`);
  await press('Save');

  const saved = [{ name: 'Spring break', from: `${year}-03-09`, to: `${year}-03-12` }];
  await waitFor(async () => expect((await api('GET', '/facility')).holidays).toEqual(saved));
});
