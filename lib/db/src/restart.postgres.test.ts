import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { isDatabaseUnavailable, openDatabase } from '.';
import { readMigrations } from './migrate';
import { createPostgresDatabase, startPostgres } from './testing';

let cluster;
beforeAll(async () => {
  cluster = await startPostgres();
});
afterAll(() => cluster.remove());

test('several processes can start on an empty database at once', async () => {
  const url = await createPostgresDatabase(cluster.url);
  const databases = await Promise.all(Array.from({ length: 4 }, () => openDatabase({ url })));
  expect(await databases[0].query('select * from schema_versions')).toHaveLength(readMigrations().length);
  await Promise.all(databases.map((database) => database.close()));
});

test.each(['fast', 'immediate'])('queries and listeners recover after a %s shutdown', async (mode) => {
  const database = await openDatabase({ url: cluster.url });
  onTestFinished(() => database.close());
  const onPayload = vi.fn();
  const onResume = vi.fn();
  await database.listen('news', onPayload, onResume);
  await database.query('select $1::int', [1]);

  const interrupted = database.transaction(async (tx) => {
    await cluster.stop(mode);
    await tx.query('select 1');
  });
  await expect(interrupted).rejects.toSatisfy(isDatabaseUnavailable);
  await expect(database.orm.execute('select 1')).rejects.toSatisfy(isDatabaseUnavailable);

  await cluster.start();
  expect(await database.query('select $1::int', [1])).toEqual([{ int4: 1 }]);
  await vi.waitFor(() => expect(onResume).toHaveBeenCalledOnce(), 20_000);
  await database.query("select pg_notify('news', 'back')");
  await vi.waitFor(() => expect(onPayload).toHaveBeenCalledWith('back'));
});
