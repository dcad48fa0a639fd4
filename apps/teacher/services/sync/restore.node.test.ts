import { addDays } from '@tasmee/rules';
import { ok, PASSWORD, startRestorableServer } from '@tasmee/server/testing';
import { expect, it } from 'vitest';
import { shownBy } from '../../testing/sync/device';
import { at, deliver, offline } from '../../testing/sync/network';
import { shareServer, statesOf } from '../../testing/sync/scene';
import { DAY, MINUTE } from '../../testing/sync/time';

const world = shareServer(startRestorableServer);

async function restore(backup, options?) {
  world.pass(MINUTE);
  await world.server.restore(backup, options);
}

it.each([false, true])(
  'brings back all that a phone holds, with its authors (journal lost: %s)',
  async (journalLost) => {
    const { admin, phone, theirs, circle, levels, student } = await world.twoTeachers();
    const yesterday = addDays(phone.today, -1);
    await theirs.mark(student, 'absent', yesterday);
    await theirs.sync();
    const backup = await world.server.backUp();

    world.pass(MINUTE);
    const child = await theirs.enrol(circle, levels[0], { positionPages: 19 });
    await theirs.recite(child);
    await theirs.review(child);
    await theirs.change(child, 'promotion', { fromLevelId: levels[0].id });
    await theirs.change(student, 'mark', { date: yesterday, deleted: true });
    await theirs.recite(student, { achievedPages: 3 });
    await theirs.change(student, 'edit', { status: 'archived' });
    await phone.changeCircle(circle, 'cancellation', { date: addDays(phone.today, 1) });
    await theirs.sync();
    await phone.sync();
    await phone.change(child, 'correction', { pages: 2, reason: 'Recount' });
    const shown = await shownBy(phone);

    await restore(backup, { journalLost });
    if (journalLost) {
      await phone.trySync();
      await phone.phone.signIn({ email: admin.teacher.email, password: PASSWORD });
    }
    // The app dies between noticing the restore and resending.
    phone.network = (request) => {
      if (request.url === '/changes') phone.network = at('/sync', offline);
      return deliver(request);
    };
    await phone.trySync();
    expect(await shownBy(await phone.start())).toEqual(shown);
    phone.network = deliver;
    await phone.sync();
    expect(phone.unsent).toEqual([]);
    expect(await shownBy(await world.phoneOf(admin))).toEqual(shown);
  },
);

it('sends back the records of students who have left the teacher’s circles since, and of no erased child', async () => {
  const { admin, phone, theirs, circle, student, enrol, addCircle } = await world.twoTeachers();
  const [moved, erased, elsewhere] = [await enrol(), await enrol({ name: 'Erased' }), await addCircle()];
  await theirs.sync();
  const backup = await world.server.backUp();
  for (const each of [student, moved, erased]) await theirs.recite(each, { achievedPages: 2 });
  await theirs.sync();
  world.pass(MINUTE);
  await ok(admin.patch(`/students/${moved.id}`, { circleId: elsewhere.id }));
  await ok(admin.post(`/students/${erased.id}/archive`));
  await ok(admin.delete(`/students/${erased.id}`));
  await theirs.sync();
  await world.handOver(admin, circle, admin);
  await theirs.sync();

  world.pass(DAY);
  await restore(backup);
  await theirs.sync();
  await phone.sync();
  expect([theirs.unsent, await theirs.file(student), await phone.file(erased)]).toEqual([[], null, null]);
  expect([await phone.position(student), await phone.position(moved)]).toEqual([2, 2]);
});

it('resends the version that lay beside a refused edit', async () => {
  const { phone, theirs, student } = await world.twoTeachers();
  const backup = await world.server.backUp();
  const date = phone.today;
  await theirs.recite(student, { achievedPages: 2 });
  await theirs.sync();
  world.pass(DAY);
  await phone.recite(student, { date, achievedPages: 5 });
  await phone.sync();

  await restore(backup);
  await phone.sync();
  expect(statesOf(phone)).toEqual(['same_day_only']);
  expect(await world.daysOf(phone, student)).toMatchObject([{ recitation: { achievedPages: 2 } }]);
});
