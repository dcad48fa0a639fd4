import { expect, test } from 'vitest';
import { tableNames } from '../backup/rows';
import { JOURNALLED, NOT_JOURNALLED, SHAPES } from './tables';

test('every table is journalled by its primary key, or is left out for a reason', () => {
  expect([...Object.keys(JOURNALLED), ...Object.keys(NOT_JOURNALLED)].sort()).toEqual(tableNames.toSorted());
  expect(SHAPES.filter(({ key }) => key.length === 0)).toEqual([]);
});
