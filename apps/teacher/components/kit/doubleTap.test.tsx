import { fireEvent, render, screen } from '@testing-library/react-native';
import { Press, useNewSubject } from '.';

const pass = (ms) => jest.advanceTimersByTime(ms);
const touch = (name, pageX) => fireEvent.press(screen.getByLabelText(name), { nativeEvent: { pageX, pageY: 500 } });

let acts;

function Turn({ student }) {
  useNewSubject(student);
  return (
    <>
      <Press role="button" label="Save" onPress={() => acts.push(`save ${student}`)} />
      <Press role="button" label="Count" repeats onPress={() => acts.push('count')} />
    </>
  );
}

beforeEach(() => {
  acts = [];
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'], advanceTimers: false });
});
afterEach(() => jest.useRealTimers());

test('a double tap acts once, while a tap elsewhere and every tap of a counter act at once', async () => {
  await render(<Turn student="Ahmad" />);
  await touch('Save', 100);
  pass(300);
  await touch('Save', 110);
  await touch('Count', 105);
  expect(acts).toEqual(['save Ahmad']);

  await touch('Count', 200);
  await touch('Count', 200);
  pass(100);
  await touch('Save', 100);
  await screen.rerender(<Turn student="Bilal" />);
  pass(550);
  await touch('Save', 100);
  expect(acts).toEqual(['save Ahmad', 'count', 'count', 'save Ahmad']);

  pass(200);
  await touch('Save', 100);
  expect(acts.at(-1)).toBe('save Bilal');
});
