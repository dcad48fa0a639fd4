import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';
import { afterAll, afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { backUp, holdsData, restore } from '.';
import { openDatabase, openJournal } from '..';
import { dropOutdatedTriggers } from '../journal/triggers';
import { migrate } from '../migrate';
import { openTestDatabase } from '../testing';
import { temporaryFolder } from '../testing/folders';
import { tableNames } from './rows';
import { withSlices } from './slices';

// Lets a test add a migration, as a later release would.
// Other files share this worker: the modules are loaded anew with the mock, and again without it.
const laterMigrations = vi.hoisted(() => (vi.resetModules(), []));
afterAll(() => {
  vi.doUnmock('drizzle-orm/migrator');
  vi.resetModules();
});
vi.mock('drizzle-orm/migrator', async (original) => {
  const { readMigrationFiles } = await original();
  return { readMigrationFiles: (config) => [...readMigrationFiles(config), ...laterMigrations] };
});
afterEach(() => void laterMigrations.splice(0));

const fixtures = fileURLToPath(new URL('fixtures', import.meta.url));
const firstRelease = readFileSync(join(fixtures, 'version-1.txt'), 'utf8');

function fileOf(content) {
  const path = join(temporaryFolder(), 'backup.gz');
  writeFileSync(path, content);
  return path;
}

async function open(opening = openTestDatabase()) {
  const database = await opening;
  onTestFinished(() => database.close());
  return database;
}

async function filled() {
  const database = await open();
  await restore(database, fileOf(gzipSync(firstRelease)));
  return database;
}

async function contents(database) {
  const tables = {};
  for (const name of tableNames) {
    const rows = await database.query(`select to_jsonb(t.*) as row from ${name} t`);
    tables[name] = rows
      .map(({ row }) => JSON.stringify(row))
      .filter((row) => !/"(epoch|restoredAt|journalPosition)"/.test(row))
      .sort();
  }
  return tables;
}

const epoch = (database) => database.query("select value from settings where key = 'epoch'");

test.each(readdirSync(fixtures))('the stored data of %s opens', async (name) => {
  const database = await open();
  await restore(database, fileOf(gzipSync(readFileSync(join(fixtures, name)))));
  const days = await database.query(
    "select name, date, mark->>'status' as status from student_days join students on id = student_id order by date",
  );
  expect(days).toContainEqual({ name: 'عبد الله', date: '2027-01-05', status: 'present' });
});

test('a backup carries every row to the embedded engine and back, with a new epoch each time', async () => {
  const source = await filled();
  await source.query(
    `insert into messages (facility_id, conversation_id, sender_id, sender_role, text)
     select facility_id, id, teacher_id, 'teacher', $1 || n from circles, generate_series(1, 1234) n`,
    ['أحسنت\t"يا" \\ بني\r\n\u2028🌙'],
  );
  const path = join(temporaryFolder(), 'backup.gz');
  await backUp(source, path);
  expect(statSync(path).mode & 0o777).toBe(0o600);

  const embedded = await open(openDatabase({ memory: true }));
  await restore(embedded, path);
  await backUp(embedded, path);
  const target = await open();
  await restore(target, path);

  expect(await contents(target)).toEqual(await contents(source));
  expect(await epoch(target)).not.toEqual(await epoch(source));
  expect(
    await target.query(
      "select nextval(pg_get_serial_sequence('messages', 'sequence')) > max(sequence) as ahead from messages",
    ),
  ).toEqual([{ ahead: true }]);
});

test('a backup taken during writes shows one moment', async () => {
  const source = await filled();
  const path = join(temporaryFolder(), 'backup.gz');
  let writing = true;
  const writer = (async () => {
    for (let version = 100; writing; version++) {
      await source.transaction(async (tx) => {
        for (const table of ['circles', 'student_days']) await tx.query(`update ${table} set version = $1`, [version]);
      });
      await new Promise(setImmediate);
    }
  })();
  await vi.waitFor(async () =>
    expect(await source.query('select 1 from circles where version >= 100')).not.toEqual([]),
  );
  await backUp(source, path).finally(() => (writing = false));
  await writer;

  const target = await open();
  await restore(target, path);
  expect(await target.query('select version from circles union select version from student_days')).toHaveLength(1);
});

test('rows that change, go or come while they are read in slices stay as they were', async () => {
  const database = await open();
  await database.query("insert into settings select n, repeat('x', 500) from generate_series(1, 3000) n");
  const before = await database.query('select * from settings order by key');
  const read = [];
  await withSlices(database, async (batches) => {
    let turn = 0;
    for await (const { json } of batches) {
      read.push(...JSON.parse(json));
      await database.query("update settings set value = value || '!' where key::int % 7 <= $1", [++turn]);
      await database.query('delete from settings where key::int % 11 = $1', [turn]);
      await database.query('vacuum settings');
      await database.query('insert into settings select n, n from generate_series($1::int, $1::int + 99) n', [
        turn * 1e4,
      ]);
    }
    expect(turn).toBeGreaterThan(3);
  });
  expect(read).toHaveLength(before.length);
  expect(new Map(read.map(Object.values))).toEqual(new Map(before.map(Object.values)));
  expect(await database.query("select from pg_trigger where tgname = 'slices'")).toEqual([]);
});

test('an older backup passes through the later migrations', async () => {
  laterMigrations.push({
    sql: ['alter table students rename name to full_name', "update students set full_name = full_name || '!'"],
  });
  const database = await open(openDatabase({ memory: true }));
  await restore(database, fileOf(gzipSync(firstRelease)));
  expect(await database.query('select full_name from students')).toContainEqual({ full_name: 'عبد الله!' });
});

test('a journal is applied at its own age, between the backup and later migrations', async () => {
  const folder = temporaryFolder();
  const backup = join(folder, 'backup.gz');
  writeFileSync(
    backup,
    gzipSync(firstRelease.replace('[{"key":"epoch"', '[{"key":"signingKey","value":"k"},{"key":"epoch"')),
  );
  const lost = await open();
  await restore(lost, backup);
  const journal = await openJournal(lost, folder);
  await lost.query("update students set name = 'Renamed'");
  await journal.catchUp();

  laterMigrations.push({ sql: ["alter table students alter name type varchar(99) using name || '!'"] });
  const database = await open(openDatabase({ memory: true }));
  await restore(database, backup);
  await lost.transaction((tx) => dropOutdatedTriggers(tx).then(() => migrate(tx)));
  for (const upgraded of [database, lost])
    expect(await upgraded.query('select name from students')).toEqual([{ name: 'Renamed!' }]);
});

test('a database that holds data is refused', async () => {
  const database = await filled();
  const before = await epoch(database);
  await expect(restore(database, fileOf(gzipSync(firstRelease)))).rejects.toThrow('already holds data');
  expect(await epoch(database)).toEqual(before);
});

test('a damaged, foreign or newer file changes nothing', async () => {
  const database = await open();
  await database.query("insert into settings values ('epoch', 'untouched')");
  const whole = gzipSync(firstRelease);
  const flipped = whole.map((byte, index) => (index === whole.length >> 1 ? byte ^ 1 : byte));
  const cases = [
    [whole.subarray(0, -5), 'is damaged'],
    [flipped, 'is damaged'],
    ['', 'is damaged'],
    ['name,level\n', 'is damaged'],
    [gzipSync('name,level\n'), 'is damaged'],
    [gzipSync(firstRelease.replace(/#end.*/, '').trimEnd()), 'is damaged'],
    [gzipSync(firstRelease.replace('"dataVersion":1', '"dataVersion":999')), 'newer release'],
    [gzipSync(firstRelease.replace(/^levels.*\n/m, '')), 'foreign key'],
  ];
  for (const [content, message] of cases) await expect(restore(database, fileOf(content))).rejects.toThrow(message);
  expect(await holdsData(database)).toBe(false);
  expect(await epoch(database)).toEqual([{ value: 'untouched' }]);
});
