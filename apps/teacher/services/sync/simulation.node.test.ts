import { startPostgres } from '@tasmee/db/testing';
import { afterAll, afterEach, beforeAll, expect, it, vi } from 'vitest';
import { SAVES } from '../../testing/simulation/changes';
import { addEvents, ROUND, runRound } from '../../testing/simulation/simulate';
import { Outbox } from '../store/outbox';
import { Replica } from '../store/replica';

const LONG = { timeout: 900_000 };

// Rounds 0 and 2 have no restore, 1 has one, and 3 has one that lost its journal.
const seedsOf = (round) => Array.from({ length: ROUND }, (_, index) => round * ROUND + index + 1);

let cluster;
beforeAll(async () => void vi.stubEnv('TEST_DATABASE_URL', (cluster = await startPostgres()).url));
afterEach(() => vi.restoreAllMocks());
afterAll(() => cluster.remove());

it('loses nothing in 75 seeds, which meet every fault and make every kind of change', LONG, async () => {
  const total = {};
  for (const round of [0, 1, 3]) {
    for (const { seed, failure, events } of await runRound(seedsOf(round))) {
      expect(failure, `npm run simulate -- --start ${seed} --seeds 1 --trace`).toBeNull();
      addEvents(total, events);
    }
  }
  expect(Object.keys(total)).toEqual(
    expect.arrayContaining([
      ...['request lost', 'reply lost', 'duplicate', 'late arrival', 'portal', 'server error', 'token expired'],
      ...['failed write', 'crash in a write', 'edit during a sync', 'days folded into a baseline'],
      ...['restore', 'restore without the journal', 'saved on the first release', 'update with unsent records'],
      ...['save stored', 'save edited again', 'save replaced, and its teacher told', 'save visibly refused'],
      ...Object.keys(SAVES).map((name) => `saved: ${name}`),
    ]),
  );
});

it('tells a teacher whose edit of a departed student a restored server refuses', LONG, async () => {
  expect(await runRound([6582])).toMatchObject([{ failure: null }]);
});

async function expectCaught(round, message) {
  const results = await runRound(seedsOf(round).slice(0, 12));
  expect(results.map(({ failure }) => failure).join()).toMatch(message);
}

/** Has the outbox silently drop the entries that `isLost` picks. */
function plantLoss(isLost) {
  const { change } = Outbox.prototype;
  vi.spyOn(Outbox.prototype, 'change').mockImplementation(function (tx, put, drop = []) {
    return change.call(
      this,
      tx,
      put.filter((entry) => !isLost(entry)),
      [...drop, ...put.filter(isLost)],
    );
  });
}

it('catches a phone that drops what the server refuses', LONG, () => {
  plantLoss(({ delivery }) => delivery.state === 'refused');
  return expectCaught(0, /A save was lost/);
});

it('catches a phone that sends nothing back after a restore', LONG, () => {
  plantLoss(({ resent }) => resent);
  return expectCaught(1, /A save was lost/);
});

it('catches a phone that forgets promotions and corrections', LONG, () => {
  const { apply } = Replica.prototype;
  vi.spyOn(Replica.prototype, 'apply').mockImplementation(function (tx, fedIds, circles, now) {
    for (const student of circles.flatMap(({ students }) => students)) student.adjustments = [];
    return apply.call(this, tx, fedIds, circles, now);
  });
  return expectCaught(0, /of .* on admin/);
});
