import { expect, test } from 'vitest';
import { migrate } from './migrate';
import { openTestDatabase } from './testing';

/** In units, as the first release stored its backward preset. */
const BACKWARD = [
  6900,
  6000,
  6000,
  6000,
  5853,
  6147,
  ...Array(13).fill(6000),
  6048,
  5952,
  6000,
  6000,
  6080,
  5920,
  6000,
  5970,
  6030,
  6000,
  6000,
];
const FORWARD = BACKWARD.toReversed().with(0, 6300);
const JUZ = Array.from({ length: 30 }, (_, index) => index + 1);

const FACILITIES = {
  backward: ['backward', BACKWARD, JUZ.toReversed()],
  extended: ['forward', [...FORWARD, 3000], JUZ],
  resized: ['forward', FORWARD.with(3, 3000), []],
  unfollowed: [null, FORWARD, []],
};

test("the upgrade knows the first release's juz preset, and keeps its grading of reviews", async () => {
  const database = await openTestDatabase();
  await database.query('drop schema public cascade');
  await database.query('create schema public');
  await database.transaction((tx) => migrate(tx, 1));
  for (const [name, [follows, sizes]] of Object.entries(FACILITIES))
    await database.query(
      `with f as (insert into facilities (name, type, invite_code, grading_mode, levels_follow)
         values ($1, 'centre', $1, 'both', $2) returning id)
       insert into levels (facility_id, sort_order, name, size_units)
       select f.id, place, 'Level', size from f, unnest($3::int[]) with ordinality as l (size, place)`,
      [name, follows, sizes],
    );
  await database.transaction((tx) => migrate(tx));

  const upgraded = await database.query(`select name, review_grade_pages as pages,
    array(select juz::int from levels where facility_id = f.id and juz is not null order by sort_order) as juz
    from facilities f order by name`);
  await database.close();
  expect(upgraded).toEqual(Object.entries(FACILITIES).map(([name, [, , juz]]) => ({ name, pages: 1, juz })));
});
