import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { findPostgres } from './find-postgres.js';

export async function freePort(): Promise<number> {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function clusterOwner(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

/** A private PostgreSQL on loopback. It skips disk syncs unless `durable`, which benchmarks need. */
export async function startPostgres({ durable = false } = {}) {
  const bin = findPostgres();
  if (!bin) throw new Error('These tests need PostgreSQL 15 or later: install it, and put its initdb on PATH.');
  const dir = await mkdtemp(join(tmpdir(), 'tasmee-postgres-'));
  const owner = clusterOwner();
  if (owner) await chown(dir, owner.uid, owner.gid);
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(bin, program), ['-D', join(dir, 'data'), ...args], { ...owner, cwd: dir });

  const port = await freePort();
  const password = crypto.randomUUID();
  await writeFile(join(dir, 'password'), password);
  await run(
    'initdb',
    '-U',
    'postgres',
    '-A',
    'password',
    '--pwfile=password',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  );
  const settings = `-p ${port} -h 127.0.0.1 -k '' -c max_connections=200 -c fsync=${durable}`;
  const start = () => run('pg_ctl', 'start', '-w', '-l', 'log', '-o', settings);
  const stop = (mode: 'fast' | 'immediate' = 'fast') => run('pg_ctl', 'stop', '-w', '-m', mode);
  await start();
  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async remove() {
      if (existsSync(join(dir, 'data', 'postmaster.pid'))) await stop('immediate');
      await rm(dir, { recursive: true });
    },
  };
}
