import { act, renderHook } from '@testing-library/react-native';
import { Unreachable } from '@/services/failures';
import { useForm } from './useForm';

const circle = { name: 'Fajr', weekdays: [0, 2], remote: false };

async function open(saving) {
  const onDone = jest.fn();
  const { result } = await renderHook(() =>
    useForm({ initial: circle, schema: ({ createCircleBody }) => createCircleBody, onDone, ...saving }),
  );
  async function submit(changes) {
    await act(() => result.current.set(changes));
    await act(() => result.current.submit());
  }
  return { submit, onDone };
}

const dropsFirstReply = () => jest.fn().mockRejectedValueOnce(new Unreachable()).mockResolvedValue(undefined);

test('an edit sends what changed, and takes back a change whose reply was lost', async () => {
  const update = dropsFirstReply();
  const { submit, onDone } = await open({ update });
  await submit({ name: ' Asr ', weekdays: [0, 2] });
  expect(onDone).not.toHaveBeenCalled();
  await submit({ name: 'Fajr', remote: true });
  expect(update.mock.calls).toEqual([[{ name: 'Asr' }], [{ name: 'Fajr', remote: true }]]);
  expect(onDone).toHaveBeenCalledTimes(1);
});

test('an edit that changes nothing closes without a call', async () => {
  const update = jest.fn();
  const { submit, onDone } = await open({ update });
  await submit({});
  expect(update).not.toHaveBeenCalled();
  expect(onDone).toHaveBeenCalledTimes(1);
});

test('something new is sent whole, as the form holds it at each try', async () => {
  const send = dropsFirstReply();
  const { submit } = await open({ send });
  await submit({});
  await submit({ name: 'Asr' });
  expect(send.mock.calls).toEqual([[circle], [{ ...circle, name: 'Asr' }]]);
});
