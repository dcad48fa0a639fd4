import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { root, run } from './run.js';

// Neither is part of any build.
const GENERATED = /^(node_modules|dist|android|ios|expo-env\.d\.ts|\..*|.*\.tsbuildinfo)$/;
const TESTS = /^(testing|fixtures|__tests__|.*\.test\.tsx?)$/;

function hashInto(hash, path) {
  const full = join(root, path);
  if (!statSync(full).isDirectory()) return hash.update(`${path}\0`).update(readFileSync(full));
  for (const name of readdirSync(full).sort()) {
    if (!GENERATED.test(name) && !TESTS.test(name)) hashInto(hash, `${path}/${name}`);
  }
}

/** Does the work only if its output is missing or the content of its inputs has changed. */
async function ifStale({ name, inputs, output }, work) {
  const hash = createHash('sha256');
  for (const path of inputs) hashInto(hash, path);
  const digest = hash.digest('hex');
  const stamp = join(root, 'node_modules/.cache/tasmee', `${name}.stamp`);
  if (existsSync(join(root, output)) && existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  rmSync(stamp, { force: true });
  await work();
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, digest);
}

function installPackages() {
  const { packageManager } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
  const inputs = ['pnpm-lock.yaml', 'pnpm-workspace.yaml'];
  return ifStale({ name: 'install', inputs, output: 'node_modules/expo' }, () => {
    console.log('Installing dependencies…');
    // The builds need the development tools, whatever NODE_ENV says.
    const flags = ['--frozen-lockfile', '--prefer-offline', '--prod=false', '--config.confirmModulesPurge=false'];
    const env = { TASMEE_INSTALLING: '1', npm_config_global: 'false', npm_config_dry_run: 'false' };
    return run(['npx', '--yes', packageManager, 'install', ...flags], { env });
  });
}

function buildQuranText() {
  const assets = 'apps/teacher/assets/quran';
  const sources = ['lines.txt', 'NOTICE.txt', 'AmiriQuran-Regular.ttf'].map((name) => `${assets}/${name}`);
  const inputs = [...sources, 'pnpm-lock.yaml', 'scripts/build-quran.js'];
  return ifStale({ name: 'quran', inputs, output: `${assets}/pages.txt` }, () =>
    run(['node', 'scripts/build-quran.js']),
  );
}

function buildNotices() {
  const assets = 'apps/teacher/assets';
  const sources = [
    'scripts/build-notices.js',
    'scripts/lib/notices.js',
    `${assets}/fonts`,
    `${assets}/quran/NOTICE.txt`,
  ];
  return ifStale({ name: 'notices', inputs: [...sources, 'pnpm-lock.yaml'], output: `${assets}/notices.txt` }, () =>
    run(['node', 'scripts/build-notices.js']),
  );
}

/** What every task needs: the packages, their notices, and the Quran's text, which is taken from one of them. */
export async function install() {
  await installPackages();
  await buildQuranText();
  await buildNotices();
}

const shared = ['pnpm-lock.yaml', 'tsconfig.base.json', 'lib/rules', 'lib/contract'];

export function buildServer(exec = run) {
  const inputs = [
    ...shared,
    'package.json',
    'lib/db',
    'apps/server',
    'apps/teacher/assets/fonts',
    'apps/teacher/assets/notices.txt',
    'scripts/build-server.js',
  ];
  return ifStale({ name: 'server', inputs, output: 'dist/server/tasmee.js' }, () =>
    exec(['node', 'scripts/build-server.js']),
  );
}

export function buildWeb(exec = run) {
  const inputs = [...shared, 'apps/teacher', 'scripts/build-web.js'];
  return ifStale({ name: 'web', inputs, output: 'dist/web/index.html' }, () => {
    console.log('Building the web app…');
    return exec(['node', 'scripts/build-web.js']);
  });
}

export async function build(exec = run) {
  await install();
  await buildServer(exec);
  await buildWeb(exec);
}
