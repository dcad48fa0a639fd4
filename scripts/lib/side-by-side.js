import { availableParallelism } from 'node:os';
import { run, TaskError } from './run.js';

/** Stages wait on servers and timers too, so two cores are kept busy only by more than two. */
const FEWEST_LANES = 3;

async function runQuietly(stage, workers) {
  const started = Date.now();
  const chunks = [];
  const onOutput = (chunk) => chunks.push(chunk);
  let passed = true;
  try {
    await stage((command, options) => run(command, { ...options, onOutput }), workers);
  } catch (error) {
    onOutput(Buffer.from(`${error.message}\n`));
    passed = false;
  }
  return { passed, output: Buffer.concat(chunks), seconds: Math.round((Date.now() - started) / 1000) };
}

/**
 * Runs the named stages (all, if none is named) in the order listed, one to a core, and prints each one's output whole,
 * the failed ones' last. A stage is told how many workers it has room for: each repeats the loading and warming up, so
 * stages side by side cost less than workers side by side.
 */
export async function runStages(stages, names) {
  const queue = names.length > 0 ? [...names] : Object.keys(stages);
  const unknown = queue.find((name) => !Object.hasOwn(stages, name));
  if (unknown) throw new TaskError(`There is no stage "${unknown}". Choose from: ${Object.keys(stages).join(', ')}.`);
  const cores = availableParallelism();
  const lanes = Math.min(queue.length, Math.max(FEWEST_LANES, cores));
  const workers = Math.max(1, Math.floor(cores / lanes));
  if (lanes === 1) return stages[queue[0]](run, workers);

  const failures = new Map();
  async function work() {
    for (let name; (name = queue.shift());) {
      console.log(`▶ ${name}`);
      const { passed, output, seconds } = await runQuietly(stages[name], workers);
      if (passed) process.stdout.write(output);
      else failures.set(name, output);
      console.log(`${passed ? '✓' : '✗'} ${name} (${seconds} s)`);
    }
  }
  await Promise.all(Array.from({ length: lanes }, work));
  for (const [name, output] of failures) process.stdout.write(`\n✗ ${name}\n${output}`);
  if (failures.size > 0) throw new TaskError(`Failed: ${[...failures.keys()].join(', ')}`);
}
