import { ok, startTestServer } from '@tasmee/server/testing';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { Device } from './device';
import { START } from './time';

/** One real server for a test file, on a clock that stands still until `pass` moves it. */
export function shareServer() {
  let time = START;
  const world = {
    server: undefined,
    now: () => time,
    pass: (ms) => void (time += ms),
    device: () => new Device({ url: world.server.url, now: world.now }).start(),
    phoneOf: async (teacher) => (await world.device()).signIn(teacher),

    /** A centre with one student, and its admin's phone. */
    async centre() {
      const centre = await world.server.centre();
      const student = await centre.enrol();
      return { ...centre, student, phone: await world.phoneOf(centre.admin) };
    },

    /** What the server holds for a student, newest first. It asks through a phone, whose token renews itself. */
    daysOf: (phone, student) => phone.account.send({ url: `/students/${student.id}/days` }),
    handOver: (admin, circle, teacher) => ok(admin.patch(`/circles/${circle.id}`, { teacherId: teacher.id })),
  };
  beforeAll(async () => void (world.server = await startTestServer({ now: world.now })));
  beforeEach(() => void (time = START));
  afterAll(() => world.server.close());
  return world;
}

/** Each unsent record's state, or its code if it was refused. */
export const statesOf = (phone) => phone.unsent.map(({ delivery }) => delivery.code ?? delivery.state);
