import { ok } from '@tasmee/server/testing';
import { addDays } from '@tasmee/rules';
import { setImmediate } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import { at, deliver, losesReply, offline } from '../../testing/sync/network';
import { statesOf, shareServer } from '../../testing/sync/scene';
import { DAY, MINUTE } from '../../testing/sync/time';
import { discardUnsent, retryUnsent } from '../records/remedies';
import { saveChanges } from '../records/save';
import { readCircle, readDayCounts } from '../records/students';
import { countSaves } from '../store/unsent';

const world = shareServer();

describe('a save', () => {
  it('counts as one for a whole sheet, survives a cold start offline, and reaches a second phone', async () => {
    const { admin, phone, circle, student, enrol } = await world.centre();
    const students = [student, await enrol(), await enrol()];
    await phone.sync();
    phone.network = offline;
    await saveChanges(
      phone.account,
      students.map(({ id }) => ({ type: 'mark', studentId: id, date: phone.today, status: 'present' })),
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
    const sheet = students.map(({ id }) => ({ type: 'mark', studentId: id, date: phone.today, status: 'late' }));
    await saveChanges(phone.account, sheet);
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
  const storedRows = (phone) => phone.disk.raw.all('select 1 from students union all select 1 from days');

  it('by hand-over still sends what they heard before it, and forgets its students in two weeks', async () => {
    const { admin, phone, theirs, circle, student } = await world.twoTeachers();
    await theirs.recite(student);
    world.pass(MINUTE);
    await world.handOver(admin, circle, admin);
    await theirs.sync();
    await phone.sync();
    expect([theirs.unsent, await theirs.file(student), await phone.position(student)]).toEqual([[], null, 1]);
    world.pass(15 * DAY);
    await theirs.sync();
    expect(storedRows(theirs)).toEqual([]);
  });

  it('by removal loses its students at once, but no pending record', async () => {
    const { admin, teacher, theirs, student } = await world.twoTeachers();
    await theirs.recite(student, { note: 'Well prepared' });
    await ok(admin.delete(`/teachers/${teacher.id}`));
    await theirs.sync();
    await theirs.start();
    expect([await theirs.file(student), storedRows(theirs)]).toEqual([null, []]);
    expect(theirs.unsent).toMatchObject([
      { student: { name: 'Student' }, change: { note: 'Well prepared' }, delivery: { code: 'not_found' } },
    ]);
  });

  it('as their cover ends does so with no signal, and what they heard in time is taken', async () => {
    const { admin, phone, circle, student, colleague } = await world.centre();
    const cover = await colleague();
    await ok(
      admin.patch(`/circles/${circle.id}`, { cover: { teacherId: cover.id, until: phone.today, utcOffset: 180 } }),
    );
    const theirs = await world.phoneOf(cover);
    await expect(theirs.change(student, 'edit', { name: 'Other' })).rejects.toMatchObject({
      problem: { code: 'forbidden' },
    });
    await theirs.recite(student);
    world.pass(DAY / 2);
    await expect(theirs.mark(student, 'late')).rejects.toMatchObject({ status: 404 });
    expect(theirs.account.store.directory.get().circles).toEqual([]);
    await theirs.sync();
    await phone.sync();
    expect([theirs.unsent, await phone.position(student)]).toEqual([[], 1]);
  });
});

it('sends a removal and the entry that follows it on a later day', async () => {
  const { phone, student } = await world.centre();
  const date = phone.today;
  await phone.recite(student);
  await phone.sync();
  await phone.recite(student, { deleted: true });
  world.pass(DAY);
  await phone.recite(student, { date, achievedPages: 2 });
  expect(await phone.position(student)).toBe(2);
  await phone.sync();
  expect([phone.unsent, await phone.position(student)]).toEqual([[], 2]);
});
