import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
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

/** Runs the named stages (all, if none is named) side by side in the order listed, and prints each one's output whole. */
export async function runStages(stages, names) {
  const queue = names.length > 0 ? [...names] : Object.keys(stages);
  const unknown = queue.find((name) => !Object.hasOwn(stages, name));
  if (unknown) throw new TaskError(`There is no stage "${unknown}". Choose from: ${Object.keys(stages).join(', ')}.`);
  if (queue.length === 1) return stages[queue[0]](run);

  const failed = [];
  async function work() {
    for (let name; (name = queue.shift());) {
      console.log(`▶ ${name}`);
      const started = Date.now();
      const output = [];
      const onOutput = (chunk) => output.push(chunk);
      try {
        await stages[name]((command, options) => run(command, { ...options, onOutput }));
      } catch (error) {
        onOutput(Buffer.from(`${error.message}\n`));
        failed.push(name);
      }
      process.stdout.write(Buffer.concat(output));
      console.log(`${failed.includes(name) ? '✗' : '✓'} ${name} (${Math.round((Date.now() - started) / 1000)} s)`);
    }
  }
  await Promise.all(Array.from({ length: Math.max(2, Math.floor(availableParallelism() / 2)) }, work));
  if (failed.length > 0) throw new TaskError(`Failed: ${failed.join(', ')}`);
}
