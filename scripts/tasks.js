// Every npm script. Each sets up what it needs, so nothing here may import a package before `install`.
import { join } from 'node:path';
import { servePhone } from './lib/phone.js';
import { build, buildServer, install } from './lib/prepare.js';
import { app, root, run, TaskError } from './lib/run.js';
import { runStages } from './lib/side-by-side.js';
import { requirePrograms } from './lib/system.js';

const cache = (name) => `node_modules/.cache/${name}`;
const vitest = (project) => (exec, workers) =>
  exec(['vitest', 'run', `--maxWorkers=${workers}`, `--project=${project}`]);

// The longest come first, so that the rest fill in beside them.
const tests = {
  browser: (exec) => build(exec).then(() => exec(['playwright', 'test', '--config=e2e'])),
  // With one worker it would end long after the rest.
  embedded: (exec, workers) => vitest('embedded')(exec, Math.max(2, workers)),
  async native(exec, workers) {
    await exec(['node', '--test', 'scripts/native.test.js']);
    await exec(['npm', 'run', 'export:native', '--', `--max-workers=${workers}`], { cwd: app });
  },
  sync: vitest('sync'),
  postgres: vitest('postgres'),
  screens: (exec, workers) => exec(['npm', 'test', '--', `--maxWorkers=${workers}`], { cwd: app }),
  rules: vitest('rules'),
};

const PROGRAMS_OF = {
  browser: ['chromium-headless-shell', 'firefox-esr'],
  sync: ['postgresql'],
  postgres: ['postgresql'],
};

const linters = {
  eslint: (exec) => exec(['eslint', '--max-warnings=0', '--cache', `--cache-location=${cache('eslint/')}`]),
  prettier: (exec) => exec(['prettier', '--check', '--cache', '--log-level=warn', '.']),
  imports: (exec) => exec(['depcruise', 'apps', 'lib']),
  generated: (exec) => exec(['node', 'scripts/check-generated.js']),
  unused: (exec) => exec(['knip', '--no-progress']),
};

const typeChecks = {
  app: (exec) => exec(['npm', 'run', 'typecheck'], { cwd: app }),
  server: (exec) => exec(['tsc']),
  family: (exec) => exec(['tsc', '--project', 'apps/server/family']),
};

/** Runs the built command in this process, so that signals reach it. */
async function tasmee(...args) {
  await build();
  process.argv.splice(2, Infinity, ...args);
  await import('../dist/server/tasmee.js');
}

const tasks = {
  start: (args) => tasmee('serve', ...args),
  demo: (args) => tasmee('demo', ...args),
  phone: servePhone,
  build: ([part]) => (part === 'server' ? buildServer() : build()),
  prepare: () => build(),
  simulate: (args) => run(['tsx', 'apps/teacher/testing/simulation/main.ts', ...args]),
  bench: (args) => build().then(() => run(['tsx', 'bench/main.ts', ...args])),
  lint: (names) => runStages(linters, names),
  typecheck: (names) => runStages(typeChecks, names),
  async test(names) {
    const chosen = names.length > 0 ? names : Object.keys(tests);
    await requirePrograms([...new Set(chosen.flatMap((name) => PROGRAMS_OF[name] ?? []))]);
    // Tests that start the server many times use the bundle, which starts in half the time.
    await buildServer();
    process.env.TASMEE_TEST_COMMAND = join(root, 'dist/server/tasmee.js');
    await runStages(tests, names);
  },
  async e2e(args) {
    await requirePrograms(PROGRAMS_OF.browser);
    await build();
    await run(['playwright', 'test', '--config=e2e', '--workers=1', ...args]);
  },
};

const [name, ...args] = process.argv.slice(2);
// `prepare` is for `npm pack` and installs from git. pnpm also calls it after each install, where nothing is to be built.
const afterPnpmInstall = name === 'prepare' && (process.env.TASMEE_INSTALLING || /pnpm/.test(process.env.npm_execpath));

try {
  if (!afterPnpmInstall) {
    await install();
    await tasks[name](args);
  }
} catch (error) {
  console.error(error instanceof TaskError ? error.message : error);
  process.exitCode = 1;
}
