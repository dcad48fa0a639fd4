import { hashSync } from '@node-rs/argon2';
import { PASSWORD } from '@tasmee/server/testing';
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
async function foundFacility({ database }, random, levelsFollow) {
  const facilityId = random.uuid();
  const teachers = [0, 1].map(() => ({
    id: random.uuid(),
    email: `${random.uuid()}@example.test`,
    password: PASSWORD,
  }));
  const levels = LEVEL_PAGES.map((sizePages) => ({ id: random.uuid(), sizePages }));
  const circles = teachers.map(({ id }) => ({ id: random.uuid(), teacherId: id }));
  await database.query(
    `with facility as (
      insert into facilities (id, name, type, grading_mode, invite_code, levels_follow)
      values ($1, 'Centre', 'centre', 'both', $1::uuid::text, $2)),
    staff as (
      insert into teachers (id, email, facility_id, is_admin, password_hash, name, gender, locale)
      select (t ->> 'id')::uuid, t ->> 'email', $1, n = 1, $3, 'Teacher', 'male', 'en'
      from jsonb_array_elements($4::text::jsonb) with ordinality as listed (t, n)),
    taught as (
      insert into circles (id, facility_id, teacher_id, name, weekdays, remote)
      select id, $1, "teacherId", 'Circle', '[0, 1]', false
      from jsonb_to_recordset($6::text::jsonb) as listed (id uuid, "teacherId" uuid))
    insert into levels (id, facility_id, sort_order, name, size_units)
    select (l ->> 'id')::uuid, $1, n, 'L' || n, (l ->> 'sizePages')::int * 300
    from jsonb_array_elements($5::text::jsonb) with ordinality as listed (l, n)`,
    [facilityId, levelsFollow, CHEAP_HASH, ...[teachers, levels, circles].map((list) => JSON.stringify(list))],
  );
  return { facilityId, teachers, levels, circles };
}

/** A facility of its own: two teachers with a circle each, their phones, and a third phone that they share. */
export async function createWorld(server, random, firstApp) {
  const levelsFollow = random.chance(0.3) ? 'backward' : null;
  const { facilityId, teachers, levels, circles } = await foundFacility(server, random, levelsFollow);
  async function deviceOf(name, teacher, utcOffset, fields = {}) {
    const device = await Object.assign(new Device(server, undefined, utcOffset), { name, teacher }, fields).start();
    await device.phone.signIn(teacher);
    return device;
  }
  const devices = [
    await deviceOf('admin', teachers[0], 180),
    await deviceOf('teacher', teachers[1], 180, random.chance(0.5) && { firstApp }),
    await deviceOf('shared', random.pick(teachers), random.pick([180, -300, 330])),
  ];

  const [admin] = devices;
  const students = PLANS.map((_, index) => ({ id: random.uuid(), name: `Student ${index}` }));
  const changes = students.map(({ id, name }, index) => ({
    ...{ type: 'enrol', studentId: id, date: admin.today, editedAt: admin.phone.clock.stamp(server.now()) },
    ...{ name, gender: 'male', circleId: circles[index ? 1 : 0].id, levelId: levels[0].id, ...PLANS[index] },
    ...(levelsFollow && { start: undefined }),
  }));
  await api.pushRecords({ changes }, admin.account.send);
  for (const device of devices) await device.sync();

  const events: Record<string, number> = {};
  return {
    ...{ server, random, facilityId, levelsFollow, teachers, devices, levels, circles, students, events },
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
