import { startTestServer } from '@tasmee/server/testing';
import assert from 'node:assert/strict';
import { api } from '../../services/api';
import { DAY, MINUTE, START } from '../sync/time';
import { ACTIONS, switchTeacher } from './actions';
import { checkDevice, checkMemory, checkServer } from './checks';
import { releaseDelayed, unreliableNetwork, withDiskFault } from './faults';
import { createWorld } from './world';

const STEPS = 60;
/** A sign-in that lies unused for a year ends by itself. */
const LONGEST_RUN = 300 * DAY;
const MOST_REQUESTS = 1000;

const DAILY = { mark: 12, recite: 20, sync: 20 };
const ANY_TIME = { ...DAILY, restart: 3, setClock: 3, retry: 2, discard: 1, archive: 2, move: 1, handOver: 1 };
const BETWEEN_SYNCS = { ...ANY_TIME, signal: 4, switchTeacher: 1, promote: 5, correct: 1 };

function passTime({ random, server }) {
  const pause = random.weighted({ seconds: 40, minutes: 4, day: 3, weeks: server.now() - START < LONGEST_RUN ? 3 : 0 });
  const longest = { seconds: 30_000, minutes: 40 * MINUTE, day: 2 * DAY, weeks: 60 * DAY }[pause];
  server.pass(random.between(longest / 10, longest));
}

async function act(world, device, name) {
  world.server.pass(world.random.between(1, 999));
  world.trace.push(`${new Date(world.server.now()).toISOString()} ${device.name} ${name}`);
  await ACTIONS[name](world, device);
}

/** Now and then, something happens while a request of `device` travels: mostly on that very phone. */
const meanwhile = (world, device) => async () => {
  const { random, waiting } = world;
  if (waiting.size > 1 || waiting.has(device) || device.failing || !random.chance(0.2)) return;
  waiting.add(device);
  const actor = random.chance(0.6) ? device : random.pick(world.devices);
  await act(world, actor, random.weighted({ ...ANY_TIME, sync: waiting.has(actor) ? 0 : DAILY.sync }));
  waiting.delete(device);
};

async function live(world) {
  const { random, devices } = world;
  for (const device of devices) {
    const network = unreliableNetwork(world, device, meanwhile(world, device));
    device.network = (request) => {
      assert(device.calls.length < MOST_REQUESTS, `${device.name} never stops sending`);
      return network(request);
    };
  }
  for (let step = 0; step < STEPS; step++) {
    passTime(world);
    const device = random.pick(devices);
    const name = random.weighted(BETWEEN_SYNCS);
    const work = () => act(world, device, name);
    await (name in DAILY && random.chance(0.1) ? withDiskFault(world, device, work) : work());
    await releaseDelayed(world);
    assert(device.account, `${device.name} was signed out`);
    if (random.chance(0.1)) await checkMemory(device);
  }
}

/** The faults end. Every teacher syncs on every phone until nothing moves, and the books must balance. */
async function settle(world) {
  const { devices, teachers, office, ledger } = world;
  world.calm = true;
  for (const device of devices) device.offline = false;
  const shared = devices.at(-1);
  async function onEveryPhone(work) {
    for (const device of devices) await work(device);
    await switchTeacher(
      world,
      teachers.find(({ id }) => id !== shared.account.store.teacherId),
    );
    await work(shared);
  }

  // One phone's mark can free another's refused recitation, so sending takes two rounds.
  for (let round = 0; round < 2; round++) await onEveryPhone((device) => device.sync());
  const held = await checkServer(world);
  const circles = await api.listCircles(office.account.send);
  await onEveryPhone((device) => device.sync().then(() => checkDevice(world, device, held, circles)));
  const days = new Map(held.map(({ answer, days }) => [answer.id, days]));
  for (const fate of ledger.fates(days, world.trueClocks)) world.count(`save ${fate}`);
}

/** A real server, on which seeds run one after another. */
export async function startSimulator() {
  let time = START;
  const now = () => time;
  const server = { ...(await startTestServer({ now })), now, pass: (ms) => void (time += ms) };
  return {
    close: server.close,
    /** Resolves to how often each thing happened, and to the broken promise if there is one. */
    async run(seed: number) {
      time = START;
      const world = await createWorld(server, seed);
      const failure = await live(world)
        .then(() => settle(world))
        .catch((error) => error);
      for (const { disk } of [world.office, ...world.devices]) disk.raw.close();
      return { seed, events: world.events, trace: world.trace, failure: failure?.stack ?? null };
    },
  };
}

export function addEvents(total, events) {
  for (const [event, times] of Object.entries(events)) total[event] = (total[event] ?? 0) + times;
}
