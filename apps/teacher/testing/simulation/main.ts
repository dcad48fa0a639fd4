import { startPostgres } from '@tasmee/db/testing';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { addEvents, ROUND, runRound } from './simulate';

const SEEDS_PER_WORKER = 500;

const { values } = parseArgs({
  options: {
    seeds: { type: 'string', default: '100' },
    start: { type: 'string', default: '1' },
    workers: { type: 'string', default: String(availableParallelism()) },
    trace: { type: 'boolean', default: false },
  },
});
const [seeds, start, workers] = [values.seeds, values.start, values.workers].map(Number);

async function work() {
  for (let first = start; first < start + seeds;) {
    const end = Math.min(start + seeds, Math.ceil(first / ROUND) * ROUND + 1);
    const results = await runRound(Array.from({ length: end - first }, (_, index) => first + index));
    for (const result of results) process.send({ ...result, trace: values.trace && result.trace });
    first = end;
  }
  process.send('done', () => process.disconnect());
}

async function direct() {
  const total = {};
  const failed = [];
  let ran = 0;
  function report(result) {
    if (result === 'done') return;
    addEvents(total, result.events);
    if (values.trace) console.log(result.trace.join('\n'));
    if (result.failure) failed.push(result.seed);
    if (result.failure) console.log(`Seed ${result.seed}: ${result.failure}`);
    if (++ran % 100 === 0) console.log(`${ran} seeds, ${failed.length} failed`);
  }

  const share = Math.min(SEEDS_PER_WORKER, Math.ceil(seeds / workers));
  let next = start;
  async function keepBusy() {
    while (next < start + seeds) {
      const args = [
        `--start=${next}`,
        `--seeds=${Math.min(share, start + seeds - next)}`,
        ...(values.trace ? ['--trace'] : []),
      ];
      next += share;
      await once(fork(process.argv[1], args).on('message', report), 'close');
    }
  }
  // The embedded engine would take most of the time.
  const cluster = await startPostgres();
  process.env.TEST_DATABASE_URL = cluster.url;
  await Promise.all(Array.from({ length: workers }, keepBusy)).finally(cluster.remove);

  console.table(Object.fromEntries(Object.entries(total).sort()));
  console.log(`${ran} of ${seeds} seeds ran. Failed: ${failed.join(', ') || 'none'}`);
  if (failed.length > 0 || ran < seeds) process.exitCode = 1;
}

if (![seeds, start, workers].every((value) => Number.isInteger(value) && value > 0)) {
  console.error('--seeds, --start and --workers take whole numbers above 0.');
  process.exitCode = 1;
} else void (process.send ? work() : direct());
