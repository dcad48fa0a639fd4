import { expect, test } from 'vitest';
import { parseNumber, tidyName } from './typed-text';

test.each([
  ['١٫٥', 1.5],
  ['۲۰', 20],
  ['0,25', 0.25],
  [' .5 ', 0.5],
  ['\u200f-٣', -3],
  ['', null],
  [' ', null],
  ['1e3', null],
  ['1.2.3', null],
  ['two', null],
])('%j reads as %j', (text, number) => {
  expect(parseNumber(text)).toBe(number);
});

test('a name loses outer spaces, doubled spaces and direction marks', () => {
  expect(tidyName('\u200f عبد \u00a0الله ')).toBe('عبد الله');
});
