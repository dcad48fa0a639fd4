import { hashSync } from '@node-rs/argon2';
import { PASSWORD } from '@tasmee/server/testing';
import { randomUUID } from 'node:crypto';
import { api } from '../../services/api';
import { Device } from '../sync/device';
import { Ledger } from './ledger';
import { randomFrom } from './random';

const LEVEL_PAGES = [3, 2, 4, 200];
const PLANS = [
  { planType: 'pages', dailyAmount: 1, start: { surah: 2, ayah: 1 }, positionPages: 3 },
  { planType: 'lines', dailyAmount: 20, start: { surah: 114, ayah: 1 }, positionPages: 1 },
  { planType: 'verses', dailyAmount: 7, start: { surah: 78, ayah: 1 }, positionPages: 2.5 },
];

// At its real cost, hashing would take most of a seed's time. A hash names its own cost, so signing in is unchanged.
const CHEAP_HASH = hashSync(PASSWORD, { memoryCost: 8, timeCost: 1 });

async function addTeacher({ database }) {
  const teacher = { id: randomUUID(), email: `${randomUUID()}@example.test`, password: PASSWORD };
  await database.query(
    `insert into teachers (id, email, password_hash, name, gender, locale) values ($1, $2, $3, 'Teacher', 'male', 'en')`,
    [teacher.id, teacher.email, CHEAP_HASH],
  );
  return teacher;
}

/** A facility of its own: two teachers with a circle each, their phones, and a third phone that they share. */
export async function createWorld(server, seed) {
  const random = randomFrom(seed);
  const teachers = [await addTeacher(server), await addTeacher(server)];
  async function deviceOf(name, teacher, utcOffset) {
    const device = await Object.assign(new Device(server, undefined, utcOffset), { name }).start();
    await device.phone.signIn(teacher);
    return device;
  }
  /** The admin at a computer that never fails. */
  const office = await deviceOf('office', teachers[0], 180);
  const devices = [
    await deviceOf('admin', teachers[0], 180),
    await deviceOf('teacher', teachers[1], 180),
    await deviceOf('shared', random.pick(teachers), random.pick([180, -300, 330])),
  ];

  const { send } = office.account;
  const { inviteCode } = await api.createFacility({ name: 'Centre', type: 'centre', gradingMode: 'both' }, send);
  await api.joinFacility({ inviteCode }, devices[1].account.send);
  const levels = [];
  for (const sizePages of LEVEL_PAGES) levels.push(await api.createLevel({ name: `L${sizePages}`, sizePages }, send));
  const circles = [];
  for (const { id } of teachers) {
    circles.push(await api.createCircle({ name: 'Circle', weekdays: [0, 1], remote: false, teacherId: id }, send));
  }
  const students = [];
  for (const [index, plan] of PLANS.entries()) {
    const profile = { name: `Student ${index}`, gender: 'male', circleId: circles[index ? 1 : 0].id };
    const student = await api.createStudent({ ...profile, ...plan, levelId: levels[0].id, date: office.today }, send);
    students.push({ ...student, openingPages: plan.positionPages, correctedPages: 0 });
  }
  for (const device of devices) await device.sync();

  const events: Record<string, number> = {};
  return {
    ...{ server, random, teachers, office, devices, levels, circles, students, events },
    ledger: new Ledger(),
    /** In these seeds, the last edit by real time must win. */
    trueClocks: random.chance(0.3),
    /** Requests that the network is holding back. */
    delayed: [],
    /** The devices whose request is on its way. */
    waiting: new Set(),
    trace: [],
    count: (event) => void (events[event] = (events[event] ?? 0) + 1),
  };
}
