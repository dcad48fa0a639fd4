import { describe, expect, it } from 'vitest';
import { at, deliver, offline } from '../../testing/sync/network';
import { shareServer, statesOf } from '../../testing/sync/scene';
import { DAY, MINUTE } from '../../testing/sync/time';
import { standingVersion } from '../records/as-changes';
import { putBack } from '../records/remedies';

const world = shareServer();

const RIVALS = {
  'another teacher': async () => {
    const scene = await world.twoTeachers();
    return { ...scene, other: scene.theirs };
  },
  'the same teacher on another phone': async () => {
    const scene = await world.centre();
    return { ...scene, other: await world.phoneOf(scene.admin) };
  },
};

const ORDERS = {
  'the earlier syncs first': async (phone, other) => {
    for (const each of [phone, other, phone]) await each.sync();
  },
  'the later syncs first': async (phone, other) => {
    for (const each of [other, phone, other]) await each.sync();
  },
  'the later comes between push and pull': async (phone, other) => {
    phone.network = at('/changes', offline);
    await phone.trySync();
    phone.network = deliver;
    for (const each of [other, phone]) await each.sync();
  },
};

describe.each(Object.keys(RIVALS).flatMap((rival) => Object.keys(ORDERS).map((order) => [rival, order])))(
  'against %s, when %s',
  (rival, order) => {
    async function clash(mine, theirs) {
      const scene = await RIVALS[rival]();
      await mine(scene.phone, scene.student);
      world.pass(MINUTE);
      await theirs(scene.other, scene.student);
      await ORDERS[order](scene.phone, scene.other);
      expect(scene.other.unsent).toEqual([]);
      return scene;
    }
    const lesson = (achievedPages) => (phone, student) => phone.recite(student, { achievedPages });
    const mark = (status) => (phone, student) => phone.mark(student, status);

    it('a replaced lesson is told, outlasts a sign-out, and can be put back on a later day', async () => {
      const { admin, phone, other, student } = await clash(lesson(2), lesson(1));
      await phone.phone.signOut();
      world.pass(DAY);
      await phone.signIn(admin);
      const winner = { teacherId: other.account.store.teacherId };
      expect(phone.unsent).toMatchObject([{ change: { achievedPages: 2 }, delivery: { state: 'superseded', winner } }]);
      expect(standingVersion(phone.unsent[0].change, (await phone.file(student)).state).achievedPages).toBe(1);

      await putBack(phone.account, phone.unsent);
      await phone.sync();
      await other.sync();
      expect([phone.unsent, await other.position(student), statesOf(other)]).toEqual([[], 2, ['superseded']]);
    });

    it('a lesson that an absence uncounts is told, until it counts again', async () => {
      const { phone, other, student } = await clash(lesson(2), mark('absent'));
      expect([statesOf(phone), await phone.position(student)]).toEqual([['uncounted'], 0]);
      await other.mark(student, 'late');
      await other.sync();
      await phone.sync();
      expect([phone.unsent, await phone.position(student)]).toEqual([[], 2]);
    });

    it('a replaced mark is told, but not one that both made alike', async () => {
      expect(statesOf((await clash(mark('absent'), mark('late'))).phone)).toEqual(['superseded']);
      expect(statesOf((await clash(mark('late'), mark('late'))).phone)).toEqual([]);
    });
  },
);

it('tells a teacher’s other phone nothing of their own second thoughts', async () => {
  const { admin, phone, student } = await world.centre();
  const other = await world.phoneOf(admin);
  for (const step of [
    () => phone.recite(student),
    () => phone.recite(student, { mistakes: 2 }),
    () => phone.mark(student, 'absent'),
  ]) {
    await step();
    await phone.sync();
    await other.sync();
  }
  expect([phone.unsent, other.unsent]).toEqual([[], []]);
});

it('keeps one teacher’s lesson beside another’s review', async () => {
  const { phone, theirs, student } = await world.twoTeachers();
  await phone.recite(student);
  world.pass(MINUTE);
  await theirs.review(student);
  await ORDERS['the earlier syncs first'](phone, theirs);
  expect([phone.unsent, await phone.day(student)]).toMatchObject([
    [],
    { recitation: { achievedPages: 1 }, reviews: [{ pages: 2 }] },
  ]);
});

it('shows an edit that lost a field beside what stands, and puts it back', async () => {
  const { phone, theirs, student } = await world.twoTeachers();
  await phone.change(student, 'edit', { name: 'Mine', parentName: 'Parent' });
  world.pass(MINUTE);
  await theirs.change(student, 'edit', { name: 'Theirs' });
  await ORDERS['the later syncs first'](phone, theirs);
  const standing = standingVersion(phone.unsent[0].change, (await phone.file(student)).state);
  expect(standing).toMatchObject({ name: 'Theirs', parentName: 'Parent' });
  await putBack(phone.account, phone.unsent);
  await phone.sync();
  expect([phone.unsent, (await phone.file(student)).name]).toEqual([[], 'Mine']);
});
