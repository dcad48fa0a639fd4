import { afterAll, expect, test } from 'vitest';
import { ok, startTestServer } from '../testing';

const server = await startTestServer();
afterAll(server.close);

const { admin, circle, enrol, colleague } = await server.centre();
const NAMES = ['أَحْمَد عبد الله', 'إبراهيم أحمد', 'عائشة', 'عبد الرؤوف', 'يحيى', 'Zoë 100%'];
for (const name of NAMES) await enrol({ name });
await ok(admin.post(`/students/${(await enrol({ name: 'أحمد المؤرشف' })).id}/archive`));

const find = async (search, caller = admin) =>
  (await ok(caller.get(`/students?${new URLSearchParams({ search })}`))).map(({ name }) => name);

test.each([
  ['احمد', [0, 1]],
  ['عبدالله احمد', [0]],
  ['ابراهيم', [1]],
  ['عايشه', [2]],
  ['الرءوف', [3]],
  ['يحيي', [4]],
  ['ZOE', [5]],
  ['%', []],
  ['', []],
])('“%s” finds its students, own names first', async (search, found) => {
  expect(await find(search)).toEqual(found.map((index) => NAMES[index]));
});

test('it finds at most 50, and nobody out of reach', async () => {
  await server.database.query(
    `insert into students select (jsonb_populate_record(s, jsonb_build_object('id', gen_random_uuid()))).*
     from students s, generate_series(1, 60) where circle_id = $1 and name = 'يحيى'`,
    [circle.id],
  );
  expect(await find('يحيى')).toHaveLength(50);
  expect(await find('يحيى', await colleague())).toEqual([]);
});
