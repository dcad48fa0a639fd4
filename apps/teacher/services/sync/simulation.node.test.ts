import { afterAll, afterEach, beforeAll, expect, it, vi } from 'vitest';
import { addEvents, startSimulator } from '../../testing/simulation/simulate';
import { Outbox } from '../store/outbox';
import { Replica } from '../store/replica';

const SEEDS = Array.from({ length: 100 }, (_, index) => index + 1);

let simulator;
beforeAll(async () => void (simulator = await startSimulator()));
afterEach(() => vi.restoreAllMocks());
afterAll(() => simulator.close());

it('loses no record in 100 seeds, which meet every fault', { timeout: 900_000 }, async () => {
  const total = {};
  for (const seed of SEEDS) {
    const { failure, events } = await simulator.run(seed);
    expect(failure, `npm run simulate -- --start ${seed} --seeds 1 --trace`).toBeNull();
    addEvents(total, events);
  }
  expect(Object.keys(total)).toEqual(
    expect.arrayContaining([
      ...['request lost', 'reply lost', 'duplicate', 'late arrival', 'portal', 'server error', 'token expired'],
      ...['failed write', 'crash in a write', 'edit during a sync', 'promotion', 'days folded into a baseline'],
      ...['save stored', 'save edited again', 'save superseded', 'save visibly refused'],
    ]),
  );
});

async function firstFailure() {
  for (const seed of SEEDS) {
    const { failure } = await simulator.run(seed);
    if (failure) return failure;
  }
  return null;
}

it('catches a phone that marks synced an edit made while the request travelled', { timeout: 900_000 }, async () => {
  vi.spyOn(Outbox.prototype, 'holds').mockReturnValue(true);
  expect(await firstFailure()).toMatch(/A save was lost|other than its last save/);
});

it('catches a phone that forgets promotions and corrections', { timeout: 900_000 }, async () => {
  const { apply } = Replica.prototype;
  vi.spyOn(Replica.prototype, 'apply').mockImplementation(function (tx, page) {
    for (const change of page.circles.flatMap(({ students }) => students)) change.adjustments = [];
    return apply.call(this, tx, page);
  });
  expect(await firstFailure()).toMatch(/positionPages of/);
});
