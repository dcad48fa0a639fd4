import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { isDatabaseUnavailable, type Database } from '.';
import { migrate, readMigrations, storedVersion } from './migrate';
import { openTestDatabase } from './testing';

let database: Database;
beforeAll(async () => {
  database = await openTestDatabase();
  await database.query('create table marks (n integer primary key)');
});
afterAll(() => database.close());

test('values come back the same on both engines', async () => {
  const texts = ['عبد "الله"', 'a,b\\', 'NULL', '', null];
  const at = new Date('2027-01-06T21:30:00.123Z');
  const [row] = await database.query(
    `select $1::date as day, $2::date[] as days, $3::int8 as big, $4::int8[] as bigs, $5::text[] as texts,
       $6::jsonb as doc, $7::timestamptz as at, $8::bool[] as flags, $9::int[] as none, 1.5::numeric as exact,
       array[1.5] as exacts, $7::timestamptz::text as utc`,
    ['2027-01-06', ['2027-01-06', null], 2 ** 40, [1, null], texts, '[{"a":1}]', at, [true, false, null], []],
  );
  expect(row).toEqual({
    day: '2027-01-06',
    days: ['2027-01-06', null],
    big: 2 ** 40,
    bigs: [1, null],
    texts,
    doc: [{ a: 1 }],
    at,
    flags: [true, false, null],
    none: [],
    exact: '1.5',
    exacts: ['1.5'],
    utc: '2027-01-06 21:30:00.123+00',
  });
  expect(await database.orm.select({ n: sql`count(*)` }).from(sql`generate_series(1, 3)`)).toEqual([{ n: 3 }]);
});

test('a failed transaction undoes both its plain and its Drizzle writes', async () => {
  const failing = database.transaction(async (tx) => {
    await tx.query('insert into marks values ($1)', [1]);
    await tx.orm.execute(sql`insert into marks values (2)`);
    throw new Error('changed my mind');
  });
  await expect(failing).rejects.toThrow('changed my mind');
  expect(await database.query('select * from marks')).toEqual([]);
});

test('a transaction that hid an error is not reported as committed', async () => {
  const hiding = database.transaction((tx) => tx.query('select 1 / 0').catch(() => 'hidden'));
  await expect(hiding).rejects.toThrow('rolled back');
});

test('a snapshot refuses writes, and that is no outage', async () => {
  const writing = database.transaction((tx) => tx.query('insert into marks values (1)'), { snapshot: true });
  const error = await writing.catch((error) => error);
  expect(error.message).toContain('read-only');
  expect(isDatabaseUnavailable(error)).toBe(false);
});

test('a listener hears committed notifications until it stops', async () => {
  const first = vi.fn();
  const second = vi.fn();
  const stop = await database.listen('newMessages', first);
  await database.listen('newMessages', second);
  await database.transaction((tx) => tx.query("select pg_notify('newMessages', 'one')"));
  await vi.waitFor(() => expect(first).toHaveBeenCalledWith('one'));
  await stop();
  await database.query("select pg_notify('newMessages', 'two')");
  await vi.waitFor(() => expect(second.mock.calls).toEqual([['one'], ['two']]));
  expect(first).toHaveBeenCalledOnce();
});

test('data from a newer release is refused', async () => {
  expect(await storedVersion(database)).toBe(readMigrations().length);
  const opening = database.transaction(async (tx) => {
    await tx.query('insert into schema_versions (version) values (9999)');
    await migrate(tx);
  });
  await expect(opening).rejects.toThrow(/newer release of Tasmee \(data version 9999/);
});
