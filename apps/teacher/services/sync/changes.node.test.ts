import { addDays, cancelledDays } from '@tasmee/rules';
import { ok } from '@tasmee/server/testing';
import { describe, expect, it } from 'vitest';
import { shownBy } from '../../testing/sync/device';
import { at, offline, deliver } from '../../testing/sync/network';
import { shareServer, statesOf } from '../../testing/sync/scene';
import { MINUTE } from '../../testing/sync/time';
import { circleStateOf } from '../records/judging';
import { discardUnsent, withDependants } from '../records/remedies';
import { saveChanges } from '../records/save';
import { readCircle, readDayCounts } from '../records/students';
import { countSaves } from '../store/unsent';

const world = shareServer();

it('shows an afternoon of changes at once, unchanged through a restart, the push and the pull', async () => {
  const { admin, phone, circle, levels, student } = await world.centre();
  const tomorrow = addDays(phone.today, 1);
  const child = await phone.enrol(circle, levels[0], { positionPages: 19 });
  await phone.recite(child);
  await phone.review(child);
  await phone.change(child, 'edit', { planType: 'lines', dailyAmount: 10 });
  await phone.change(child, 'promotion', { fromLevelId: levels[0].id });
  const leave = [2, 3].map((days) => addDays(phone.today, days));
  await saveChanges(
    phone.account,
    leave.map((date) => ({ type: 'mark', studentId: child.id, date, status: 'excused' })),
  );
  await phone.changeCircle(circle, 'cancellation', { date: tomorrow });
  await phone.change(student, 'edit', { status: 'archived' });

  const { store } = (await phone.start()).account;
  expect(countSaves(phone.unsent)).toBe(7);
  expect(await readCircle(store, circle.id)).toMatchObject([{ id: child.id, level: { name: 'L2' }, dailyAmount: 10 }]);
  expect(await readCircle(store, circle.id, 'archived')).toMatchObject([{ id: student.id }]);
  expect((await readDayCounts(store, phone.today))[circle.id]).toMatchObject({ students: 1, heard: 1, reviewed: 1 });
  expect((await readDayCounts(store, tomorrow))[circle.id]).toMatchObject({ cancelled: true });
  const shown = await shownBy(phone);

  phone.network = at('/changes', offline);
  await phone.trySync();
  expect([phone.unsent, await shownBy(await phone.start())]).toEqual([[], shown]);
  phone.network = deliver;
  await phone.sync();
  expect([phone.account.store.outbox.entries.get(), await shownBy(phone)]).toEqual([[], shown]);
  expect(await shownBy(await world.phoneOf(admin))).toEqual(shown);
});

it('restores a recently archived student with no signal, and drops an erased one with all that waits', async () => {
  const { admin, phone, student, enrol } = await world.centre();
  const erased = await enrol({ name: 'Erased' });
  for (const { id } of [student, erased]) await ok(admin.post(`/students/${id}/archive`));
  await phone.sync();
  await phone.change(student, 'edit', { status: 'active' });
  expect(await phone.position(student)).toBe(0);

  await phone.change(erased, 'edit', { status: 'active' });
  await ok(admin.delete(`/students/${erased.id}`));
  await phone.sync();
  expect(
    JSON.stringify(['students', 'outbox'].map((table) => phone.disk.raw.all(`select * from ${table}`))),
  ).not.toContain('Erased');
});

it('plans no new lesson in a review week, and leaves each student’s own setting', async () => {
  const { phone, circle, student } = await world.centre();
  await phone.changeCircle(circle, 'review_week', { on: true });
  expect(await phone.file(student)).toMatchObject({ reviewOnly: false, standing: { plannedPages: 0 } });
  await phone.changeCircle(circle, 'review_week', { on: false });
  expect(await phone.file(student)).toMatchObject({ standing: { plannedPages: 1 } });
});

it('reads again only the student who changed', async () => {
  const { phone, circle, student, enrol } = await world.centre();
  await enrol({ name: 'Zayd' });
  await phone.sync();
  const read = () => readCircle(phone.account.store, circle.id);
  const before = await read();
  await phone.recite(student);
  await phone.changeCircle(circle, 'cancellation');
  await phone.sync();
  expect((await read()).map((file, index) => file === before[index])).toEqual([false, true]);
  expect(cancelledDays(circleStateOf(phone.account.store, circle.id))).toEqual([phone.today]);
});

it('keeps a portion that was set after a lesson which arrives later', async () => {
  const { admin, phone, student } = await world.centre();
  const other = await world.phoneOf(admin);
  await phone.recite(student);
  world.pass(MINUTE);
  const from = { surah: 36, ayah: 1 };
  await other.change(student, 'move', { restart: { from, direction: 'backward', juzOrder: [] } });
  await other.sync();
  await phone.sync();
  expect((await phone.file(student)).standing).toMatchObject({ positionPages: 1, nextPortion: { from } });
});

describe('a refused enrolment', () => {
  async function refusedEnrolment() {
    const scene = await world.centre();
    const { admin, phone, circle, levels, student } = scene;
    const child = await phone.enrol(circle, levels[1]);
    await phone.recite(child, { achievedPages: 2 });
    await phone.recite(student);
    await ok(admin.delete(`/levels/${levels[1].id}`));
    await phone.sync();
    return { ...scene, child };
  }

  it('holds up that child’s lesson and no other, until it is put right', async () => {
    const { phone, circle, levels, student, child } = await refusedEnrolment();
    expect([statesOf(phone), await phone.file(child)]).toEqual([['level_is_gone', 'pending'], null]);
    expect(await world.daysOf(phone, student)).toHaveLength(1);
    await phone.enrol(circle, levels[0], { studentId: child.id }, { fixes: phone.unsent[0].save });
    await phone.sync();
    expect([phone.unsent, await phone.position(child)]).toEqual([[], 2]);
  });

  it('takes that lesson with it when it is discarded', async () => {
    const { phone } = await refusedEnrolment();
    await discardUnsent(phone.account, await withDependants(phone.account.store, [phone.unsent[0]]));
    expect(phone.unsent).toEqual([]);
  });
});

it('sends a promotion again with the lesson that earned it', async () => {
  const { admin, phone, levels, enrol } = await world.centre();
  const student = await enrol({ positionPages: 19 });
  await phone.sync();
  const other = await world.phoneOf(admin);
  await other.mark(student, 'absent');
  await other.sync();
  world.pass(MINUTE);
  await phone.recite(student);
  await phone.change(student, 'promotion', { fromLevelId: levels[0].id });
  await phone.sync();
  expect(statesOf(phone)).toEqual(['not_attending', 'level_unfinished']);
  await phone.mark(student, 'late');
  await phone.sync();
  expect([phone.unsent, (await phone.file(student)).level.name]).toEqual([[], 'L2']);
});
