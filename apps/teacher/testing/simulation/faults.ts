import assert from 'node:assert/strict';
import { answers, captivePortal, deliver, offline } from '../sync/network';

/** A request that outlives this is gone for good. */
const LONGEST_DELAY_MS = 120_000;

const WEIGHTS = { none: 30, 'request lost': 2, 'reply lost': 3, duplicate: 2, delay: 3, portal: 1, 'server error': 1 };

const outcomesIn = ({ data }) => data.match(/"(outcome|code)":"\w+"/g)?.map((pair) => pair.split('"')[3]);

/** A network that loses, repeats and delays, and lets `meanwhile` act while a request or its reply travels. */
export function unreliableNetwork(world, device, meanwhile) {
  const { random, server } = world;
  return async (request) => {
    if (/^\/auth\/sign-/.test(request.url)) return deliver(request);
    if (device.offline) return offline(request);

    async function arrive() {
      const reply = await deliver(request);
      assert(reply.status < 500, `${request.url} answered ${reply.status}`);
      if (request.url === '/sync') world.trace.push(`    ${request.data}\n    ${outcomesIn(reply)}`);
      return reply;
    }
    if (world.calm) return arrive();

    const fault = random.weighted(WEIGHTS);
    world.trace.push(`  ${device.name} ${request.url}: ${fault}`);
    if (fault !== 'none') world.count(fault);
    if (fault === 'delay') world.delayed.push({ arrive, until: server.now() + LONGEST_DELAY_MS });
    if (fault === 'request lost' || fault === 'delay') return offline(request);
    if (fault === 'portal') return captivePortal(request);
    if (fault === 'server error') return answers(503, { code: 'unavailable', message: 'Try again' })(request);

    await meanwhile();
    if (fault === 'duplicate') await arrive();
    const reply = await arrive();
    if (reply.status === 401) world.count('token expired');
    await meanwhile();
    return fault === 'reply lost' ? offline(request) : reply;
  };
}

/** Some of the delayed requests reach the server, behind requests that were sent after them. */
export async function releaseDelayed(world) {
  for (const request of world.delayed.splice(0).reverse()) {
    if (request.until < world.server.now()) continue;
    if (world.random.chance(0.6)) world.delayed.push(request);
    else await request.arrive().then(() => world.count('late arrival'));
  }
}

/** Runs `work` while one of the phone's next statements fails, or finds the app dead. */
export async function withDiskFault({ random, count }, device, work) {
  const dies = random.chance(0.5);
  let statements = random.between(1, 12);
  device.disk.beforeStatement = (source) => {
    if (source === 'rollback' || --statements !== 0) return;
    count(dies ? 'crash in a write' : 'failed write');
    if (dies) device.disk.cutOff();
    throw new Error('disk I/O error');
  };
  device.failing = true;
  await work();
  device.failing = false;
  device.disk.beforeStatement = () => {};
  if (dies) await device.start();
}
