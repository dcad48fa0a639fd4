import { startRestorableServer, startTestServer } from '@tasmee/server/testing';
import assert from 'node:assert/strict';
import { isPending, isUnsynced } from '../../services/store/unsent';
import { firstApp } from '../sync/release-1';
import { DAY, MINUTE, START } from '../sync/time';
import { ACTIONS, switchTeacher } from './actions';
import { checkDevice, checkMemory, checkServer } from './checks';
import { fatesOf } from './fates';
import { releaseDelayed, unreliableNetwork, withDiskFault } from './faults';
import { randomFrom } from './random';
import { createWorld } from './world';

/** Seeds run in rounds that share a server, which is backed up and restored once for all of them. */
export const ROUND = 25;
const ENDINGS = ['no restore', 'restore', 'no restore', 'restore without the journal'];
const endingOf = (seed: number) => ENDINGS[Math.floor((seed - 1) / ROUND) % ENDINGS.length];

const [BACKUP_AT, RESTORE_AT] = [START + 300 * DAY, START + 305 * DAY];
const STEPS = { beforeBackup: 10, beforeRestore: 18, afterRestore: 8 };
const MOST_REQUESTS = 1000;

const DAILY = { mark: 10, recite: 16, review: 5, sync: 14 };
const MANAGING = { enrol: 2, edit: 4, transfer: 1, archive: 1, unarchive: 2, move: 3, correct: 2, promote: 4 };
const OCCASIONAL = { leave: 1, weakPage: 1, cancel: 2, reviewWeek: 1, putBack: 2 };
const ANY_PHONE = { restart: 2, setClock: 2, retry: 2, discard: 1, handOver: 2 };

function nextAction(world, device, more) {
  const saves = device.firstApp ? { ...DAILY, review: 0 } : { ...DAILY, ...MANAGING, ...OCCASIONAL };
  return world.random.weighted({ ...saves, ...ANY_PHONE, ...more });
}

function pauses(random, steps, longest) {
  const lengths = { seconds: 30_000, minutes: 40 * MINUTE, day: 2 * DAY, weeks: 70 * DAY };
  let left = longest;
  return Array.from({ length: steps }, () => {
    const most = Math.min(lengths[random.weighted({ seconds: 40, minutes: 2, day: 2, weeks: 4 })], left / 2);
    const pause = random.between(Math.floor(most / 10), Math.floor(most));
    left -= pause;
    return pause;
  });
}

/** Only a restore that lost its journal signs anyone out. */
async function stayIn(world, device) {
  if (!device.account) {
    assert(world.restoredAt, `${device.name} was signed out`);
    await device.phone.signIn(device.teacher);
  }
  world.ledger.watch(device);
}

async function act(world, device, name) {
  world.server.pass(world.random.between(1, 999));
  world.trace.push(`${new Date(world.server.now()).toISOString()} ${device.name} ${name}`);
  await stayIn(world, device);
  await ACTIONS[name](world, device);
}

/** Now and then, something happens while a request of `device` travels: mostly on that very phone. */
const meanwhile = (world, device) => async () => {
  const { random, waiting } = world;
  if (waiting.size > 1 || waiting.has(device) || device.failing || !random.chance(0.15)) return;
  waiting.add(device);
  const actor = random.chance(0.6) ? device : random.pick(world.devices);
  if (actor.account) await act(world, actor, nextAction(world, actor, waiting.has(actor) && { sync: 0, handOver: 0 }));
  waiting.delete(device);
};

function unsettleNetworks(world) {
  for (const device of world.devices) {
    const network = unreliableNetwork(world, device, meanwhile(world, device));
    device.network = (request) => {
      assert(device.calls.length < MOST_REQUESTS, `${device.name} never stops sending`);
      return network(request);
    };
  }
}

async function live(world, gaps, { signsOut }) {
  const { random, devices } = world;
  for (const gap of gaps) {
    world.server.pass(gap);
    const device = random.pick(devices);
    const name = nextAction(world, device, {
      signal: 4,
      update: device.firstApp ? 3 : 0,
      switchTeacher: Number(signsOut),
    });
    const work = () => act(world, device, name);
    await (name in DAILY && device.account && random.chance(0.1) ? withDiskFault(world, device, work) : work());
    await releaseDelayed(world);
    if (device.account && random.chance(0.04)) await checkMemory(device);
  }
}

/** The faults end. Every teacher syncs on every phone until nothing moves, and the books must balance. */
async function balanceBooks(world) {
  const { devices, teachers } = world;
  world.calm = true;
  const shared = devices.at(-1);
  const storedOn = ({ disk }) =>
    disk.raw.all('select owner, entry from outbox').map(({ owner, entry }) => ({ owner, ...JSON.parse(entry) }));
  const isOthers = ({ owner }) => owner !== shared.teacher.id;
  let upToDate = new Set();
  async function sync(device) {
    device.offline = false;
    await stayIn(world, device);
    const calls = device.calls.length;
    if (await device.trySync()) await stayIn(world, device).then(() => device.sync());
    upToDate = new Set(device.calls.includes('/sync', calls) ? [device] : [...upToDate, device]);
  }

  if (storedOn(shared).some((entry) => isOthers(entry) && isPending(entry))) {
    await sync(shared);
    await switchTeacher(
      world,
      teachers.find((each) => each !== shared.teacher),
    );
    upToDate.clear();
  }
  // One phone's mark can free another's refused lesson, and one phone's student another's records.
  for (let turn = 0; upToDate.size < devices.length; turn++) await sync(devices[turn % devices.length]);

  const held = await checkServer(world);
  for (const device of devices) {
    await checkDevice(world, device, held);
    for (const entry of storedOn(device).filter(isUnsynced)) world.ledger.discarded(device, [entry], entry.owner);
  }
  for (const fate of fatesOf(world, held)) world.count(`save ${fate}`);
}

/** Runs seeds of one round. Each resolves to how often each thing happened, and to the broken promise if there is one. */
export async function runRound(seeds: number[]) {
  const ending = endingOf(seeds[0]);
  let time = START;
  const now = () => time;
  const running = await (ending === 'no restore' ? startTestServer : startRestorableServer)({ now });
  const server = Object.assign(running, { now, pass: (ms) => void (time += ms) });
  const runs = seeds.map((seed) => ({ seed, random: randomFrom(seed), world: undefined, failure: null }));
  async function inEach(work) {
    for (const run of runs) if (!run.failure) await work(run).catch((error) => (run.failure = error.stack));
  }

  await inEach(async (run) => {
    const gaps = pauses(run.random, STEPS.beforeBackup, 280 * DAY);
    time = BACKUP_AT - 10 * MINUTE - gaps.reduce((sum, gap) => sum + gap);
    run.world = await createWorld(server, run.random, await firstApp());
    unsettleNetworks(run.world);
    await live(run.world, gaps, { signsOut: true });
  });
  const backup = ending !== 'no restore' && (await server.backUp());

  // Signing out clears what a phone could have sent back, so with a restore it waits until the end.
  const signsOut = !backup;
  await inEach(({ world, random }) => {
    time = BACKUP_AT;
    return live(world, pauses(random, STEPS.beforeRestore, 4 * DAY), { signsOut });
  });
  time = RESTORE_AT;
  if (backup) await server.restore(backup, { journalLost: ending !== 'restore' });

  await inEach(async ({ world, random }) => {
    time = RESTORE_AT;
    world.count(ending);
    if (backup) world.trace.push(`${new Date((world.restoredAt = time)).toISOString()} ${ending}`);
    await live(world, pauses(random, STEPS.afterRestore, backup ? 8 * DAY : 200 * DAY), { signsOut });
    await balanceBooks(world);
  });

  await server.close();
  return runs.map(({ seed, world, failure }) => {
    for (const { disk, calls } of world?.devices ?? []) {
      disk.raw.close();
      calls.forEach(() => world.count('request'));
    }
    return { seed, events: world?.events ?? {}, trace: world?.trace ?? [], failure };
  });
}

export function addEvents(total, events) {
  for (const [event, times] of Object.entries(events)) total[event] = (total[event] ?? 0) + times;
}
