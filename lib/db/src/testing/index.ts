import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Database } from '../database';
import { migrate, readMigrations } from '../migrate';
import { openDatabase } from '../open';

export { freePort, startPostgres } from './cluster';

/** The address of a new, empty database on a throwaway PostgreSQL. */
export async function createPostgresDatabase(clusterUrl: string): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = (await import('../postgres')).connectPostgres(clusterUrl);
  await admin.query(`create database ${name}`).finally(admin.close);
  return Object.assign(new URL(clusterUrl), { pathname: name }).href;
}

/** Creating a cluster takes seconds and loading one a fraction of that, so a migrated one is kept between runs. */
async function migratedImage(): Promise<Blob> {
  const hash = createHash('sha256').update(await readFile(new URL('../../package.json', import.meta.url)));
  const key = hash.update(JSON.stringify(readMigrations())).digest('hex');
  const file = fileURLToPath(new URL(`../../../../node_modules/.cache/tasmee/${key}.tar`, import.meta.url));
  if (!existsSync(file)) {
    const { databaseOn, startEngine } = await import('../embedded/engine');
    const engine = await startEngine({});
    await databaseOn(engine, 'memory').transaction((tx) => migrate(tx));
    const image = await engine.dumpDataDir('none');
    await engine.close();
    const draft = `${file}.${randomUUID()}`;
    await mkdir(dirname(file), { recursive: true });
    await writeFile(draft, image.stream());
    await rename(draft, file);
  }
  return new Blob([await readFile(file)]);
}

let image: Promise<Blob> | undefined;

/** A fresh, empty, migrated database: on PostgreSQL when TEST_DATABASE_URL is set, otherwise in memory. */
export async function openTestDatabase(): Promise<Database> {
  const clusterUrl = process.env.TEST_DATABASE_URL;
  if (clusterUrl) return openDatabase({ url: await createPostgresDatabase(clusterUrl) });
  const { openMemory } = await import('../embedded/engine');
  return openMemory({ loadDataDir: await (image ??= migratedImage()) });
}
