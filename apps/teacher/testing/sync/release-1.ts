import { build } from 'esbuild';
import { execFileSync, spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rename, rm, symlink } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

// The first release's own code, taken from the repository's history and bundled into a cache.

const COMMIT = 'f351c6087868b9d2d1c54434e975fa3af73c70c1';
const SOURCES = ['apps/teacher/services', 'apps/server/src', 'lib'];

const ENTRIES = {
  app: `export { Phone } from './apps/teacher/services/session/phone';
    export { openLocalDatabase } from './apps/teacher/services/store/database';
    export * from './apps/teacher/services/records/save';
    export * from './apps/teacher/services/records/students';
    export * from './apps/teacher/services/failures';
    export { lessonOn, portionOfAmount } from '@tasmee/rules';`,
  server: `export { startServer } from './apps/server/src/server';
    export { openDatabase } from '@tasmee/db';
    export { pino } from 'pino';`,
};

/** Packages that it used for dates in Hijri and for class lists, which are no longer installed. */
const withoutDropped = {
  name: 'without dropped packages',
  setup(bundler) {
    bundler.onResolve({ filter: /^(@umalqura\/core|jschardet)$/ }, ({ path }) => ({ path, namespace: 'dropped' }));
    bundler.onLoad({ filter: /./, namespace: 'dropped' }, () => ({ contents: 'module.exports = {}' }));
  },
};

const git = (...args) => execFileSync('git', args, { maxBuffer: 2 ** 28 });

async function unpack(root, folder) {
  if (spawnSync('git', ['-C', root, 'cat-file', '-e', COMMIT]).status !== 0) {
    throw new Error(`These tests need the first release, which this clone lacks. Run: git fetch origin ${COMMIT}`);
  }
  await mkdir(dirname(folder), { recursive: true });
  const draft = await mkdtemp(`${folder}-`);
  execFileSync('tar', ['-x', '-C', draft], { input: git('-C', root, 'archive', COMMIT, ...SOURCES) });
  await symlink(join(root, 'apps/server/node_modules'), join(draft, 'apps/server/node_modules'));
  const { dependencies } = JSON.parse(await readFile(join(root, 'package.json'), 'utf8'));
  for (const [name, contents] of Object.entries(ENTRIES)) {
    await build({
      stdin: { contents, resolveDir: draft },
      // The server looks for its migrations one folder up.
      outfile: join(draft, `lib/db/bundles/${name}.mjs`),
      absWorkingDir: draft,
      alias: Object.fromEntries(['rules', 'contract', 'db'].map((lib) => [`@tasmee/${lib}`, `./lib/${lib}/src`])),
      external: [...Object.keys(dependencies), 'pg-native', 'exceljs'],
      banner: { js: "import { createRequire as from } from 'node:module'; const require = from(import.meta.url);" },
      ...{
        bundle: true,
        format: 'esm',
        platform: 'node',
        plugins: [withoutDropped],
        tsconfigRaw: {},
        logLevel: 'error',
      },
    });
  }
  // Another worker may have got there first.
  await rename(draft, folder).catch(() => rm(draft, { recursive: true }));
}

async function load(name) {
  const root = git('rev-parse', '--show-toplevel').toString().trim();
  const key = createHash('sha256')
    .update(await readFile(join(root, 'apps/teacher/testing/sync/release-1.ts')))
    .digest('hex')
    .slice(0, 8);
  const folder = join(root, `node_modules/.cache/tasmee/${COMMIT}-${key}`);
  if (!existsSync(folder)) await unpack(root, folder);
  return import(pathToFileURL(join(folder, `lib/db/bundles/${name}.mjs`)).href);
}

let app;
export const firstApp = () => (app ??= load('app'));
export const firstServer = () => load('server');
