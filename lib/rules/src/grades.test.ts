import fc from 'fast-check';
import { expect, test } from 'vitest';
import { qualityGrade, quantityPct } from './grades';

const usual = { mistakePenalty: 1, hesitationPenalty: 0.5 };

test.each([
  [0, 0, usual, 10],
  [1, 0, usual, 9],
  [2, 3, usual, 6.5],
  [99, 99, usual, 0],
  [1, 0, { ...usual, mistakePenalty: 0.25 }, 10],
  [1, 0, { ...usual, mistakePenalty: 0.26 }, 9.5],
  [25, 0, { ...usual, mistakePenalty: 0.07 }, 8.5],
])('%i mistakes and %i hesitations at %j grade %f', (mistakes, hesitations, penalties, grade) => {
  expect(qualityGrade({ mistakes, hesitations }, penalties)).toBe(grade);
});

test('a review is graded per page only when it is over one page', () => {
  expect(qualityGrade({ mistakes: 10, hesitations: 0 }, usual, 5)).toBe(8);
  expect(qualityGrade({ mistakes: 2, hesitations: 0 }, usual, 0.5)).toBe(8);
});

test('a grade is the nearest half to the exact score, ties going up', () => {
  const [slips, hundredths] = [fc.nat(12), fc.nat(200)];
  const property = fc.property(slips, slips, hundredths, hundredths, (mistakes, hesitations, first, second) => {
    const grade = qualityGrade(
      { mistakes, hesitations },
      { mistakePenalty: first / 100, hesitationPenalty: second / 100 },
    );
    const excess = grade * 100 - Math.max(0, 1000 - mistakes * first - hesitations * second);
    expect(grade % 0.5 === 0 && excess > -25 && excess <= 25).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('quantity is capped, and absent where nothing was planned', () => {
  expect([quantityPct(0.5, 1), quantityPct(3, 1), quantityPct(1, 0)]).toEqual([50, 100, null]);
});
