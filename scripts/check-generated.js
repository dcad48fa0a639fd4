// Fails when the app's client or the migrations are not what the contract and the schema give now.
import { cpSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { app, root, run } from './lib/run.js';

const quietly = (command, cwd) => run(command, { cwd: join(root, cwd), onOutput() {} });

async function isClientCurrent() {
  // Beside the real one, so that its imports read the same. The dot hides it from the other checks.
  const [stored, fresh] = ['client.generated.ts', '.client.ts'].map((name) => join(app, 'services/api', name));
  try {
    await quietly(['tsx', 'scripts/generate-client.ts', '.client.ts'], 'lib/contract');
    return readFileSync(stored, 'utf8') === readFileSync(fresh, 'utf8');
  } finally {
    rmSync(fresh, { force: true });
  }
}

async function areMigrationsCurrent() {
  const copy = 'node_modules/.cache/migrations';
  const [stored, fresh] = [join(root, 'lib/db/migrations'), join(root, copy)];
  rmSync(fresh, { recursive: true, force: true });
  cpSync(stored, fresh, { recursive: true });
  let said = '';
  const options = ['--dialect=postgresql', '--schema=lib/db/src/schema/index.ts', `--out=${copy}`];
  await run(['drizzle-kit', 'generate', ...options], { onOutput: (chunk) => (said += chunk) });
  // It also exits with 0 when it gives up, as on a renamed column that it cannot ask about.
  return said.includes('No schema changes') && readdirSync(fresh).length === readdirSync(stored).length;
}

const checks = [
  [isClientCurrent, 'The API client is out of date: pnpm --filter @tasmee/contract generate'],
  [areMigrationsCurrent, 'The schema has changes without a migration: pnpm --filter @tasmee/db generate'],
];
for (const [isCurrent, advice] of checks) {
  if (await isCurrent()) continue;
  console.error(advice);
  process.exitCode = 1;
}
