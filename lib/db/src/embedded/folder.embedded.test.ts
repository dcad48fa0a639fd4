import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { openDatabase, type Database } from '..';
import { CHECKPOINT_MS, VACUUM_MS } from './folder';

const root = fs.mkdtempSync(join(tmpdir(), 'tasmee-test-'));
// Longer than a socket's address may be.
const dir = join(root, 'مركز النور '.repeat(6));
let database: Database;

beforeAll(async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  fs.mkdirSync(join(dir, 'database.new'), { recursive: true });
  fs.writeFileSync(join(dir, 'database.new', 'PG_VERSION'), 'left by a crash during the first start');
  database = await openDatabase({ dir });
  await database.query('create table marks (n integer)');
});

afterAll(async () => {
  await database.close();
  fs.rmSync(root, { recursive: true });
});

test('every commit is forced to the disk before it is acknowledged', async () => {
  const fsync = vi.spyOn(fs, 'fsyncSync');
  for (let n = 0; n < 20; n++) {
    fsync.mockClear();
    await database.query('insert into marks values ($1)', [n]);
    expect(fsync).toHaveBeenCalled();
  }
  fsync.mockRestore();
});

test('checkpoints and vacuums run by themselves', async () => {
  const checkpoint = () => database.query('select checkpoint_lsn::text from pg_control_checkpoint()');
  const countedRows = () => database.query("select reltuples from pg_class where relname = 'marks'");
  await database.query('truncate marks');
  await database.query('insert into marks select generate_series(1, 50)');
  const before = await checkpoint();
  await vi.advanceTimersByTimeAsync(CHECKPOINT_MS);
  expect(await checkpoint()).not.toEqual(before);
  expect(await countedRows()).toEqual([{ reltuples: -1 }]);
  await vi.advanceTimersByTimeAsync(VACUUM_MS);
  await expect.poll(countedRows, { timeout: 30_000 }).toEqual([{ reltuples: 50 }]);
});

test('a folder in use is refused, and opens with its data once it is free', async () => {
  await database.query('insert into marks values (777)');
  await expect(openDatabase({ dir })).rejects.toThrow('Another Tasmee process is using');
  await database.close();

  const rivals = await Promise.allSettled([openDatabase({ dir }), openDatabase({ dir })]);
  const winners = rivals.filter((rival) => rival.status === 'fulfilled');
  expect(winners).toHaveLength(1);
  database = winners[0].value;
  expect(await database.query('select n from marks where n = 777')).toEqual([{ n: 777 }]);
});
