import { hashSync } from '@node-rs/argon2';
import { PASSWORD } from '@tasmee/server/testing';
import { randomUUID } from 'node:crypto';
import { api } from '../../services/api';
import { Device } from '../sync/device';
import { Ledger } from './ledger';

const LEVEL_PAGES = [3, 2, 4, 200];
export const PLANS = [
  { planType: 'pages', dailyAmount: 1, start: { surah: 2, ayah: 1 }, positionPages: 3 },
  { planType: 'lines', dailyAmount: 20, start: { surah: 114, ayah: 1 }, positionPages: 1 },
  { planType: 'verses', dailyAmount: 7, start: { surah: 78, ayah: 1 }, positionPages: 2.5 },
];

// At its real cost, hashing would take most of a seed's time. A hash names its own cost, so signing in is unchanged.
const CHEAP_HASH = hashSync(PASSWORD, { memoryCost: 8, timeCost: 1 });

/** A facility's settings need the server, and are no part of what is tried here, so they are put straight in. */
async function foundFacility({ database }, levelsFollow) {
  const facilityId = randomUUID();
  const teachers = [0, 1].map(() => ({ id: randomUUID(), email: `${randomUUID()}@example.test`, password: PASSWORD }));
  const levels = LEVEL_PAGES.map((sizePages) => ({ id: randomUUID(), sizePages }));
  await database.query(
    `with facility as (
      insert into facilities (id, name, type, grading_mode, invite_code, levels_follow)
      values ($1, 'Centre', 'centre', 'both', $1::uuid::text, $2)),
    staff as (
      insert into teachers (id, email, facility_id, is_admin, password_hash, name, gender, locale)
      select (t ->> 'id')::uuid, t ->> 'email', $1, n = 1, $3, 'Teacher', 'male', 'en'
      from jsonb_array_elements($4::text::jsonb) with ordinality as listed (t, n))
    insert into levels (id, facility_id, sort_order, name, size_units)
    select (l ->> 'id')::uuid, $1, n, 'L' || n, (l ->> 'sizePages')::int * 300
    from jsonb_array_elements($5::text::jsonb) with ordinality as listed (l, n)`,
    [facilityId, levelsFollow, CHEAP_HASH, JSON.stringify(teachers), JSON.stringify(levels)],
  );
  return { facilityId, teachers, levels };
}

/** A facility of its own: two teachers with a circle each, their phones, and a third phone that they share. */
export async function createWorld(server, random, firstApp) {
  const levelsFollow = random.chance(0.3) ? 'backward' : null;
  const { facilityId, teachers, levels } = await foundFacility(server, levelsFollow);
  async function deviceOf(name, teacher, utcOffset, fields = {}) {
    const device = await Object.assign(new Device(server, undefined, utcOffset), { name, teacher }, fields).start();
    await device.phone.signIn(teacher);
    return device;
  }
  /** The admin at a computer that never fails. */
  const office = await deviceOf('office', teachers[0], 180);
  const devices = [
    await deviceOf('admin', teachers[0], 180),
    await deviceOf('teacher', teachers[1], 180, random.chance(0.5) && { firstApp }),
    await deviceOf('shared', random.pick(teachers), random.pick([180, -300, 330])),
  ];

  const { send } = office.account;
  const circles = [];
  for (const { id } of teachers) {
    circles.push(await api.createCircle({ name: 'Circle', weekdays: [0, 1], remote: false, teacherId: id }, send));
  }
  const students = PLANS.map((_, index) => ({ id: randomUUID(), name: `Student ${index}` }));
  const changes = students.map(({ id, name }, index) => ({
    ...{ type: 'enrol', studentId: id, date: office.today, editedAt: office.phone.clock.stamp(server.now()) },
    ...{ name, gender: 'male', circleId: circles[index ? 1 : 0].id, levelId: levels[0].id, ...PLANS[index] },
    ...(levelsFollow && { start: undefined }),
  }));
  await api.pushRecords({ changes }, send);
  for (const device of devices) await device.sync();

  const events: Record<string, number> = {};
  return {
    ...{ server, random, facilityId, levelsFollow, teachers, office, devices, levels, circles, students, events },
    ledger: new Ledger(),
    /** In these seeds, the last edit by real time must win. */
    trueClocks: random.chance(0.3),
    /** In the others, the level shows how often a student was promoted. */
    movesLevels: random.chance(0.25),
    /** Requests that the network is holding back. */
    delayed: [],
    /** The devices whose request is on its way. */
    waiting: new Set(),
    trace: [],
    count: (event) => void (events[event] = (events[event] ?? 0) + 1),
  };
}
