import { expect, test } from 'vitest';
import { keepNumbersInOrder } from './bidi';

test('among Arabic a phone number is kept whole, and an address is left as it is', () => {
  expect(keepNumbersInOrder('+966 50 000 0001', true)).toBe('\u2066+966 50 000 0001\u2069');
  for (const address of ['circle-2027-01-10@example.test', 'https://example.test/2027-01-10'])
    expect(keepNumbersInOrder(address, true)).toBe(address);
});
