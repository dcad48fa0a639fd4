import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));
export const app = join(root, 'apps/teacher');

/** A failure that has already been explained, or explains itself: no stack trace is wanted. */
export class TaskError extends Error {}

/** Runs a program, finding the workspace's own tools first. Output goes to `onOutput` if given, else to the terminal. */
export async function run([program, ...args], { cwd = root, env, onOutput } = {}) {
  const child = spawn(program, args, {
    cwd,
    stdio: onOutput ? ['ignore', 'pipe', 'pipe'] : 'inherit',
    shell: process.platform === 'win32',
    env: {
      ...process.env,
      PATH: [join(root, 'node_modules/.bin'), process.env.PATH].join(delimiter),
      EXPO_NO_TELEMETRY: '1',
      SCARF_ANALYTICS: 'false',
      ...env,
    },
  });
  child.stdout?.on('data', onOutput);
  child.stderr?.on('data', onOutput);
  const [code] = await once(child, 'close');
  if (code !== 0) throw new TaskError(`Failed: ${[program, ...args].join(' ')}`);
}
