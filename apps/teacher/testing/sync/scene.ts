import { ok, startTestServer } from '@tasmee/server/testing';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { Device } from './device';
import { firstApp } from './release-1';
import { START } from './time';

/** One real server for a test file, on a clock that stands still until `pass` moves it. */
export function shareServer(start = startTestServer) {
  let time = START;
  const world = {
    server: undefined,
    now: () => time,
    pass: (ms) => void (time += ms),
    device: (fields = {}, disk?) =>
      Object.assign(new Device({ url: world.server.url, now: world.now }, disk), fields).start(),
    phoneOf: async (teacher) => (await world.device()).signIn(teacher),
    firstPhoneOf: async (teacher, disk?) => (await world.device({ firstApp: await firstApp() }, disk)).signIn(teacher),

    /** A centre with one student, and its admin's phone. */
    async centre() {
      const centre = await world.server.centre();
      const student = await centre.enrol();
      return { ...centre, student, phone: await world.phoneOf(centre.admin) };
    },

    /** The same, with the circle given to a teacher, whose phone is `theirs`. */
    async twoTeachers() {
      const centre = await world.centre();
      const teacher = await centre.colleague();
      await world.handOver(centre.admin, centre.circle, teacher);
      await centre.phone.sync();
      return { ...centre, teacher, theirs: await world.phoneOf(teacher) };
    },

    /** What the server holds for a student, newest first. It asks through a phone, whose token renews itself. */
    daysOf: (phone, student) => phone.account.send({ url: `/students/${student.id}/days` }),
    handOver: (admin, circle, teacher) => ok(admin.patch(`/circles/${circle.id}`, { teacherId: teacher.id })),
  };
  beforeAll(async () => void (world.server = await start({ now: world.now })));
  beforeEach(() => void (time = START));
  afterAll(() => world.server.close());
  return world;
}

/** Each unsent change's state, or its code if it was refused. */
export const statesOf = (phone) => phone.unsent.map(({ delivery }) => delivery.code ?? delivery.state);
