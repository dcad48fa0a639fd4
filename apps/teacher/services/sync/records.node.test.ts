import { ok } from '@tasmee/server/testing';
import { addDays } from '@tasmee/rules';
import { setImmediate } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import { at, deliver, losesReply, offline } from '../../testing/sync/network';
import { statesOf, shareServer } from '../../testing/sync/scene';
import { DAY, MINUTE } from '../../testing/sync/time';
import { discardUnsent, retryUnsent, saveMarks } from '../records/save';
import { readCircle, readDayCounts } from '../records/students';
import { countSaves } from '../store/unsent';

const world = shareServer();

describe('a save', () => {
  it('counts as one for a whole sheet, survives a cold start offline, and reaches a second phone', async () => {
    const { admin, phone, circle, student, enrol } = await world.centre();
    const students = [student, await enrol(), await enrol()];
    await phone.sync();
    phone.network = offline;
    await saveMarks(
      phone.account,
      students.map(({ id }) => ({ studentId: id, date: phone.today, status: 'present' })),
    );
    expect(await phone.trySync()).not.toBeNull();
    await phone.start();
    expect([phone.unsent.length, countSaves(phone.unsent)]).toEqual([3, 1]);
    expect((await readDayCounts(phone.account.store, phone.today))[circle.id]).toMatchObject({ marked: 3 });

    phone.network = deliver;
    await phone.sync();
    expect(phone.unsent).toEqual([]);
    const other = await world.phoneOf(admin);
    expect((await readDayCounts(other.account.store, other.today))[circle.id]).toMatchObject({ marked: 3 });
  });

  it('is counted once when its reply is lost', async () => {
    const { phone, student } = await world.centre();
    await phone.recite(student, { achievedPages: 2 });
    phone.network = losesReply;
    await phone.trySync();
    expect(statesOf(phone)).toEqual(['pending']);
    phone.network = deliver;
    await phone.sync();
    expect([phone.unsent, await phone.position(student)]).toEqual([[], 2]);
  });

  it('made while an earlier version travels stays pending', async () => {
    const { phone, student } = await world.centre();
    await phone.recite(student, { achievedPages: 1 });
    phone.network = async (request) => {
      phone.network = offline;
      await phone.recite(student, { achievedPages: 3 });
      return deliver(request);
    };
    await phone.trySync();
    expect([statesOf(phone), await phone.position(student)]).toEqual([['pending'], 3]);
    phone.network = deliver;
    await phone.sync();
    expect(await world.daysOf(phone, student)).toMatchObject([{ recitation: { achievedPages: 3 } }]);
  });

  it('made during a pull lies over the version that the pull brings', async () => {
    const { admin, phone, student } = await world.centre();
    const other = await world.phoneOf(admin);
    await other.mark(student, 'absent');
    await other.sync();
    world.pass(MINUTE);
    phone.network = async (request) => {
      phone.network = offline;
      await phone.mark(student, 'late');
      return deliver(request);
    };
    await phone.trySync();
    expect((await phone.day(student)).mark.status).toBe('late');
    await discardUnsent(phone.account, phone.unsent);
    expect((await phone.day(student)).mark.status).toBe('absent');
  });

  it('of Monday, edited on Monday, is accepted on Friday, and cannot be edited then', async () => {
    const { phone, student } = await world.centre();
    const date = phone.today;
    await phone.recite(student);
    await phone.sync();
    await phone.recite(student, { achievedPages: 2 });
    world.pass(4 * DAY);
    await phone.sync();
    expect([phone.unsent, await phone.position(student)]).toEqual([[], 2]);
    await expect(phone.recite(student, { date })).rejects.toMatchObject({ problem: { code: 'same_day_only' } });
  });

  it('for a student who was archived meanwhile is accepted', async () => {
    const { admin, phone, circle, student } = await world.centre();
    await phone.recite(student);
    await ok(admin.post(`/students/${student.id}/archive`));
    await phone.sync();
    expect([phone.unsent, await readCircle(phone.account.store, circle.id)]).toEqual([[], []]);
    expect(await world.daysOf(phone, student)).toHaveLength(1);
  });

  it('that arrives after the baseline has passed it still counts, on every phone', async () => {
    const { admin, phone, student } = await world.centre();
    const other = await world.phoneOf(admin);
    await phone.recite(student, { achievedPages: 2 });
    for (let month = 0; month < 5; month++) {
      world.pass(30 * DAY);
      await other.recite(student);
      await other.sync();
    }
    expect((await other.file(student)).history.baseline.before > '2027-03-01').toBe(true);
    await phone.sync();
    await other.sync();
    expect([await phone.position(student), await other.position(student)]).toEqual([7, 7]);
  });
});

it('sends a month of daily work for 30 students, which is several batches', async () => {
  const { phone, circle, student, enrol } = await world.centre();
  const students = [student];
  while (students.length < 30) students.push(await enrol());
  await phone.sync();
  for (let day = 0; day < 30; day++) {
    world.pass(DAY);
    const sheet = students.map(({ id }) => ({ studentId: id, date: phone.today, status: 'late' }));
    await saveMarks(phone.account, sheet);
    for (const each of students) await phone.recite(each, { achievedPages: 0.5 });
    // The server shares this process, and would otherwise close an idle connection just as the sync takes it.
    await setImmediate();
  }
  expect([phone.unsent.length, countSaves(phone.unsent)]).toEqual([1800, 930]);
  await phone.sync();
  expect(phone.unsent).toEqual([]);
  const stored = await phone.account.send({ url: `/circles/${circle.id}/students` });
  expect(stored.map(({ positionPages }) => positionPages)).toEqual(students.map(() => 15));
  expect((await world.daysOf(phone, student)).map(({ mark }) => mark.status)).toEqual(Array(30).fill('late'));
});

it('tells whose version won, and shows that version', async () => {
  const { admin, phone, circle, student, colleague } = await world.centre();
  const teacher = await colleague();
  await world.handOver(admin, circle, teacher);
  const theirs = await world.phoneOf(teacher);
  await phone.mark(student, 'absent');
  world.pass(MINUTE);
  await theirs.mark(student, 'late');
  await theirs.sync();
  await phone.sync();
  expect(phone.unsent).toMatchObject([{ delivery: { state: 'superseded', winner: { teacherId: teacher.id } } }]);
  expect((await phone.day(student)).mark.status).toBe('late');
});

describe('a recitation on a day that another phone marked absent', () => {
  async function refusedRecitation() {
    const scene = await world.centre();
    const other = await world.phoneOf(scene.admin);
    await other.mark(scene.student, 'absent');
    await other.sync();
    world.pass(MINUTE);
    await scene.phone.recite(scene.student, { achievedPages: 2 });
    await scene.phone.sync();
    return { ...scene, other };
  }

  it('is refused with the reason, does not count, blocks nothing and is not sent again', async () => {
    const { phone, student } = await refusedRecitation();
    expect(phone.unsent).toMatchObject([
      { delivery: { code: 'not_attending', message: expect.stringMatching(/absent/) } },
    ]);
    expect(await phone.position(student)).toBe(0);
    await phone.recite(student, { date: addDays(phone.today, -1) });
    await phone.sync();
    expect([statesOf(phone), await phone.position(student)]).toEqual([['not_attending'], 1]);
    phone.network = at('/sync', offline);
    expect(await phone.trySync()).toBeNull();
  });

  it('is judged afresh on Retry', async () => {
    const { phone } = await refusedRecitation();
    await retryUnsent(phone.account, phone.unsent);
    expect(statesOf(phone)).toEqual(['pending']);
    await phone.sync();
    expect(statesOf(phone)).toEqual(['not_attending']);
  });

  it.each(['phone', 'other'])('goes by itself once %s marks the student late', async (marker) => {
    const scene = await refusedRecitation();
    await scene[marker].mark(scene.student, 'late');
    await scene[marker].sync();
    await scene.phone.sync();
    expect([scene.phone.unsent, await scene.phone.position(scene.student)]).toEqual([[], 2]);
  });
});

it('keeps, uncounted, a recitation that was followed offline by an absence', async () => {
  const { phone, student } = await world.centre();
  await phone.recite(student, { achievedPages: 2 });
  await phone.mark(student, 'absent');
  await phone.sync();
  expect([phone.unsent, await phone.position(student)]).toEqual([[], 0]);
  await phone.mark(student, 'present');
  expect(await phone.position(student)).toBe(2);
});

describe('a teacher who loses a circle', () => {
  const ways = {
    'by hand-over': ({ admin, circle }) => world.handOver(admin, circle, admin),
    'by removal': ({ admin }, teacher) => ok(admin.delete(`/teachers/${teacher.id}`)),
  };
  it.each(Object.keys(ways))('%s loses its students, but no pending record', async (way) => {
    const scene = await world.centre();
    const teacher = await scene.colleague();
    await world.handOver(scene.admin, scene.circle, teacher);
    const phone = await world.phoneOf(teacher);
    await phone.recite(scene.student, { note: 'Well prepared' });
    await ways[way](scene, teacher);
    await phone.sync();
    await phone.start();
    expect(await phone.file(scene.student)).toBeNull();
    expect(phone.disk.raw.all('select 1 from students union all select 1 from days')).toEqual([]);
    expect(phone.unsent).toMatchObject([
      { student: { name: 'Student' }, record: { note: 'Well prepared' }, delivery: { code: 'not_found' } },
    ]);
  });
});
