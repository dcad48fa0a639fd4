import { ok } from '@tasmee/server/testing';
import { describe, expect, it } from 'vitest';
import { contentsOf, contentsOnDisk } from '../../testing/sync/device';
import { Disk } from '../../testing/sync/disk';
import { statesOf, shareServer } from '../../testing/sync/scene';
import { DAY } from '../../testing/sync/time';
import { saveChanges } from '../records/save';
import { openLocalDatabase } from './database';
import { MIGRATIONS } from './migrations';

const world = shareServer();

async function expectMemoryOnDisk(phone) {
  expect(await contentsOf(phone.account.store)).toEqual(await contentsOnDisk(phone));
}

describe('a failed write', () => {
  it.each([/begin/, /into outbox/, /delete from key_values/, /commit/])(
    'at %s is reported, changes nothing and keeps the draft',
    async (statement) => {
      const { phone, student } = await world.centre();
      const draft = 'draft';
      await phone.account.store.values.set(draft, { mistakes: 2 });
      phone.disk.failOnce(statement);
      await expect(phone.recite(student, {}, { clears: draft })).rejects.toMatchObject({ reason: 'cannot_write' });
      expect([phone.unsent, phone.account.store.values.get(draft)]).toEqual([[], { mistakes: 2 }]);
      await expectMemoryOnDisk(phone);
      await phone.recite(student, {}, { clears: draft });
      expect([statesOf(phone), phone.account.store.values.get(draft)]).toEqual([['pending'], undefined]);
    },
  );

  it('on a disk that is really full is reported, and the store works once there is room', async () => {
    const { phone, student } = await world.centre();
    phone.disk.raw.exec('pragma max_page_count = 1');
    const save = () => phone.recite(student, { note: 'x'.repeat(50_000) });
    await expect(save()).rejects.toMatchObject({ reason: 'cannot_write' });
    await expectMemoryOnDisk(phone);
    phone.disk.raw.exec('pragma max_page_count = 100000');
    await save();
    expect(statesOf(phone)).toEqual(['pending']);
  });

  it.each([/into outbox/, /into days/, /delete from outbox/, /into students/, /into key_values/])(
    'at %s during a sync is reported, and the next sync makes up for it',
    async (statement) => {
      const { phone, student } = await world.centre();
      await phone.recite(student);
      phone.disk.failOnce(statement);
      expect(await phone.trySync()).toMatchObject({ reason: 'cannot_write' });
      await expectMemoryOnDisk(phone);
      await phone.sync();
      expect([phone.unsent, await phone.position(student)]).toEqual([[], 1]);
    },
  );
});

it('shows the latest draft while earlier ones are still being written', async () => {
  const { values } = (await world.centre()).phone.account.store;
  const writes = [
    values.setAtOnce('draft', 'first'),
    values.set('draft', undefined),
    values.setAtOnce('draft', 'last'),
  ];
  for (const write of writes) expect(await write.then(() => values.get('draft'))).toBe('last');
});

it('saves a sheet wholly or not at all', async () => {
  const { phone, student } = await world.centre();
  const sheet = [student.id, crypto.randomUUID()].map((studentId) => ({
    type: 'mark',
    studentId,
    date: phone.today,
    status: 'late',
  }));
  await expect(saveChanges(phone.account, sheet)).rejects.toMatchObject({ status: 404 });
  expect(phone.unsent).toEqual([]);
});

it('keeps every one of many overlapping saves', async () => {
  const { phone, student } = await world.centre();
  const dates = Array.from({ length: 20 }, (_, index) => `2027-02-${String(index + 1).padStart(2, '0')}`);
  await Promise.all([...dates.map((date) => phone.recite(student, { date })), phone.sync()]);
  await phone.start();
  expect(await phone.position(student)).toBe(20);
});

it('holds in memory what a reopened store reads, as students move, leave and age', async () => {
  const { admin, phone, student, enrol, addCircle } = await world.centre();
  const [leaver, circle] = [await enrol(), await addCircle()];
  const steps = [
    () => phone.recite(student, { note: 'أحسنت "جدًا" \\ 🌟\n' }),
    () => phone.mark(leaver, 'absent'),
    () => ok(admin.patch(`/students/${student.id}`, { circleId: circle.id })),
    () => ok(admin.post(`/students/${leaver.id}/archive`)),
    () => ok(admin.post(`/students/${leaver.id}/restore`)),
    async () => (world.pass(150 * DAY), phone.recite(student)),
  ];
  await phone.sync();
  for (const step of steps) {
    await step();
    await expectMemoryOnDisk(phone);
    await phone.sync();
    await expectMemoryOnDisk(phone);
  }
  expect(await phone.position(student)).toBe(2);
});

it('refuses the data of a newer release, and leaves it as it is', async () => {
  const disk = new Disk();
  disk.raw.exec(`create table later (kept); pragma user_version = ${MIGRATIONS.length + 1}`);
  await expect(openLocalDatabase(disk.connect())).rejects.toMatchObject({ reason: 'newer_data' });
  expect(disk.raw.all('select name from sqlite_schema')).toEqual([{ name: 'later' }]);
});
