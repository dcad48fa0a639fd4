import { addDays, ATTENDANCE_STATUSES } from '@tasmee/rules';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { api } from '../../services/api';
import { Refused, Unreachable } from '../../services/failures';
import { discardUnsent, retryUnsent, saveMarks } from '../../services/records/save';
import { isPending } from '../../services/store/unsent';
import { DAY, HOUR, MINUTE } from '../sync/time';

/** Whether `work` succeeded. It may fail only as the faults explain, and never for a mistake in the app. */
async function attempt(device, work) {
  const { database } = device;
  try {
    await work();
    return true;
  } catch (error) {
    const explained = error instanceof Refused || error instanceof Unreachable;
    if (error instanceof assert.AssertionError || !(explained || device.failing || device.database !== database)) {
      throw error;
    }
    return false;
  }
}

const someDate = ({ random }, device) =>
  addDays(device.today, random.pick([0, 0, 0, 0, 0, 0, -1, -1, 1, -random.between(2, 62)]));

/** Saves as a teacher would, and enters in the ledger whatever the app confirms. */
async function save(world, device, kind, date, entries, work) {
  const shown = new Map();
  const confirmed = await attempt(device, async () => {
    for (const { student } of entries) {
      shown.set(student, (await device.file(student))?.history.days.find((day) => day.date === date)?.[kind]);
    }
    await work();
  });
  if (!confirmed) return;
  for (const { student, content } of entries) {
    world.trace.push(`  saved ${student.name} ${date} ${JSON.stringify(content)}`);
    const at = world.server.now();
    world.ledger.saved(device, { kind, studentId: student.id, date, content, shown: shown.get(student), at });
  }
  if (world.waiting.has(device)) world.count('edit during a sync');
}

const settled = (device) => device.unsent.filter((entry) => !isPending(entry));

/** What a teacher, an admin or a phone may do next. */
export const ACTIONS = {
  mark(world, device) {
    const { random, students } = world;
    const date = someDate(world, device);
    const entries = students
      .filter(() => random.chance(0.5))
      .map((student) => ({ student, content: { status: random.pick(['present', ...ATTENDANCE_STATUSES]) } }));
    const changes = entries.map(({ student, content }) => ({ studentId: student.id, date, ...content }));
    return save(world, device, 'mark', date, entries, () => saveMarks(device.account, changes));
  },

  recite(world, device) {
    const { random } = world;
    const student = random.pick(world.students);
    const date = someDate(world, device);
    const content = {
      achievedPages: random.pick([0, 0.7, 1, 4 / 3, 2, 3.5]),
      mistakes: random.between(0, 5),
      note: `Step ${world.trace.length}`,
      repeat: random.chance(0.1),
      deleted: random.chance(0.08),
      praise: random.chance(0.1),
    };
    const work = () => device.recite(student, { date, ...content });
    return save(world, device, 'recitation', date, [{ student, content }], work);
  },

  sync: (_world, device) => attempt(device, () => device.sync()),

  restart: (_world, device) => device.start(),

  signal: ({ random }, device) => void (device.offline = random.chance(0.45)),

  setClock({ random, trueClocks }, device) {
    if (!trueClocks) device.skew = random.pick([0, 4 * MINUTE, 20 * MINUTE, 3 * HOUR, 2 * DAY]) * random.pick([1, -1]);
  },

  retry({ random }, device) {
    const entries = settled(device).filter(({ delivery }) => delivery.state === 'refused' && random.chance(0.7));
    return retryUnsent(device.account, entries);
  },

  async discard({ random, ledger }, device) {
    const entries = settled(device).filter(() => random.chance(0.4));
    ledger.seen(device, entries);
    await discardUnsent(device.account, entries);
  },

  switchTeacher: (world) => switchTeacher(world, world.random.pick(world.teachers)),

  promote: ({ random, students }, device) =>
    attempt(device, async () => {
      const files = await Promise.all(students.map((each) => device.file(each)));
      const student = random.pick(files.filter((file) => file?.standing.canPromote));
      if (!student) return;
      await device.sync();
      await api.promoteStudent(student.id, { fromLevelId: student.levelId, date: device.today }, device.account.send);
    }),

  /** Tried from a phone and, whatever came of that, sent again from the office: it must count once. */
  async correct({ random, students, office }, device) {
    const student = random.pick(students);
    const body = { id: randomUUID(), pages: random.pick([-1, 0.5, 3]), reason: 'Recount', date: office.today };
    await attempt(device, () => api.correctPosition(student.id, body, device.account.send));
    if (await attempt(office, () => api.correctPosition(student.id, body, office.account.send))) {
      student.correctedPages += body.pages;
    }
  },

  archive({ random, students, office }) {
    const { id } = random.pick(students);
    const { send } = office.account;
    return random.chance(0.4) ? api.archiveStudent(id, send) : api.restoreStudent(id, {}, send);
  },

  move({ random, students, circles, office }) {
    const [student, circle] = [random.pick(students), random.pick(circles)];
    return attempt(office, () => api.updateStudent(student.id, { circleId: circle.id }, office.account.send));
  },

  handOver: ({ random, circles, teachers, office }) =>
    api.updateCircle(random.pick(circles).id, { teacherId: random.pick(teachers).id }, office.account.send),
};

/** The shared phone changes hands. Signing out clears the notices of superseded records, which its teacher has seen. */
export async function switchTeacher({ devices, ledger }, teacher) {
  const shared = devices.at(-1);
  ledger.seen(
    shared,
    shared.unsent.filter(({ delivery }) => delivery.state === 'superseded'),
  );
  await shared.phone.signOut();
  await shared.phone.signIn(teacher);
}
