import { ok } from '@tasmee/server/testing';
import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { openStore } from '.';
import { contentsOf, Device } from '../../testing/sync/device';
import { Disk } from '../../testing/sync/disk';
import { statesOf, shareServer } from '../../testing/sync/scene';
import { DAY } from '../../testing/sync/time';
import { draftKey, saveMarks } from '../records/save';
import { openLocalDatabase } from './database';
import { MIGRATIONS } from './migrations';
import { countSaves } from './unsent';

const world = shareServer();

async function expectMemoryOnDisk({ account: { store } }) {
  expect(await contentsOf(store)).toEqual(await contentsOf(await openStore(store.database, store.teacherId)));
}

describe('a failed write', () => {
  it.each([/begin/, /into outbox/, /delete from key_values/, /commit/])(
    'at %s is reported, changes nothing and keeps the draft',
    async (statement) => {
      const { phone, student } = await world.centre();
      const draft = draftKey(student.id, phone.today);
      await phone.account.store.values.set(draft, { mistakes: 2 });
      phone.disk.failOnce(statement);
      await expect(phone.recite(student)).rejects.toMatchObject({ reason: 'cannot_write' });
      expect([phone.unsent, phone.account.store.values.get(draft)]).toEqual([[], { mistakes: 2 }]);
      await expectMemoryOnDisk(phone);
      await phone.recite(student);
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

  it.each([/into days/, /delete from outbox/, /into students/, /into key_values/])(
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

it('saves a sheet wholly or not at all', async () => {
  const { phone, student } = await world.centre();
  const sheet = [student.id, crypto.randomUUID()].map((studentId) => ({
    studentId,
    date: phone.today,
    status: 'late',
  }));
  await expect(saveMarks(phone.account, sheet)).rejects.toMatchObject({ status: 404 });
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

describe('stored data', () => {
  it.each(MIGRATIONS.map((_, index) => index + 1))(
    'of version %d opens, with its unsynced records',
    async (version) => {
      const disk = new Disk();
      disk.raw.exec(readFileSync(new URL(`fixtures/version-${version}.sql`, import.meta.url), 'utf8'));
      const phone = await new Device({ url: 'https://tasmee.example', now: world.now }, disk).start();
      expect(statesOf(phone)).toEqual(['superseded', 'not_attending', 'pending', 'pending']);
      expect(countSaves(phone.unsent)).toBe(4);
      const { students } = await contentsOf(phone.account.store);
      expect(students).toMatchObject([{ name: 'طالب', standing: { positionPages: 3, daysLeft: 17 } }]);

      let sent;
      phone.network = async (request) => Promise.reject((sent = JSON.parse(request.data)));
      await phone.trySync();
      const { admin, student } = await world.centre();
      const forStudent = (records) => records.map((record) => ({ ...record, studentId: student.id }));
      const body = { attendance: forStudent(sent.attendance), recitations: forStudent(sent.recitations) };
      expect(await ok(admin.post('/sync', body))).toMatchObject({
        attendance: [{ outcome: 'applied', record: { status: 'late' } }],
        recitations: [{ outcome: 'applied', record: { achievedPages: 2, qualityGrade: 9 } }],
      });
    },
  );

  it('of a newer release is refused and left as it is', async () => {
    const disk = new Disk();
    disk.raw.exec(`create table later (kept); pragma user_version = ${MIGRATIONS.length + 1}`);
    await expect(openLocalDatabase(disk.connect())).rejects.toMatchObject({ reason: 'newer_data' });
    expect(disk.raw.all('select name from sqlite_schema')).toEqual([{ name: 'later' }]);
  });
});
