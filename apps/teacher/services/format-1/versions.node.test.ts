import { addDays } from '@tasmee/rules';
import { ok, startTestServer, worldAt } from '@tasmee/server/testing';
import { openDatabase } from '@tasmee/db';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { shownBy } from '../../testing/sync/device';
import { firstServer } from '../../testing/sync/release-1';
import { shareServer, statesOf } from '../../testing/sync/scene';
import { MINUTE } from '../../testing/sync/time';
import { hindranceTo } from '../sync/queue';

/** The first release's server, whose data this release's can take over at the same address. */
async function startFirstServer({ now }) {
  const { startServer, openDatabase: openFirst, pino } = await firstServer();
  const dir = await mkdtemp(join(tmpdir(), 'tasmee-first-'));
  const database = await openFirst({ dir });
  const running = await startServer({ database, host: '127.0.0.1', port: 0, logger: pino({ level: 'error' }), now });
  let stop = () => running.close().then(() => database.close());
  return {
    ...worldAt(running.url),
    async update() {
      await stop();
      const port = Number(new URL(running.url).port);
      stop = (await startTestServer({ database: await openDatabase({ dir }), port, now })).close;
    },
    close: () => stop().then(() => rm(dir, { recursive: true })),
  };
}

const REVIEW = { kind: 'older', pages: 3, mistakes: 1, hesitations: 0, from: null, to: null };
const WORD_MARK = { surah: 114, ayah: 1, word: 2, kind: 'mistake' };

describe('with the first release’s server', () => {
  const world = shareServer(startFirstServer);

  it('a phone opens whole straight after its update, with no signal', async () => {
    const { admin, enrol } = await world.server.centre();
    const student = await enrol({ name: 'طالب', positionPages: 4 });
    const [phone, other] = [await world.firstPhoneOf(admin), await world.firstPhoneOf(admin)];
    const daysAgo = (days) => addDays(phone.today, -days);
    await phone.recite(student, { date: daysAgo(3), reviews: [REVIEW] });
    await phone.mark(student, 'present', daysAgo(2));
    await other.mark(student, 'absent', daysAgo(1));
    world.pass(MINUTE);
    await other.mark(student, 'excused', daysAgo(2));
    await other.sync();
    await phone.recite(student, { date: daysAgo(1) });
    await phone.sync();
    await phone.mark(student, 'late');
    await phone.recite(student, { achievedPages: 2, note: 'أحسنت', reviews: [REVIEW] });
    const draft = `draft ${student.id} ${daysAgo(4)}`;
    await phone.account.store.values.set(draft, {
      amount: '1',
      pages: 1,
      range: null,
      reviews: [{ kind: 'older', amount: '5', range: null, mistakes: 3, hesitations: 0 }],
      mistakes: 2,
      hesitations: 1,
      note: 'Half',
      praise: true,
    });
    const { positionPages, daysLeft, nextPortion } = (await phone.file(student)).standing;

    await phone.update();
    expect(phone.unsent.map(({ change }) => change.type)).toEqual([
      'mark',
      'recitation',
      'mark',
      'recitation',
      'review',
    ]);
    expect(statesOf(phone)).toEqual(['superseded', 'not_attending', 'pending', 'pending', 'pending']);
    expect(await phone.file(student)).toMatchObject({
      name: 'طالب',
      standing: { positionPages, daysLeft, nextPortion: { from: nextPortion.from } },
    });
    expect((await phone.day(student, daysAgo(3))).reviews).toMatchObject([REVIEW]);
    expect(await phone.day(student)).toMatchObject({ recitation: { note: 'أحسنت' }, reviews: [REVIEW] });
    const lesson = { mistakes: 2, hesitations: 1, extent: { portion: { range: null, pages: 1 } }, outcome: 'passed' };
    const older = { mistakes: 3, hesitations: 0, extent: { amount: '5', from: null } };
    expect(phone.account.store.values.get(draft)).toEqual({ note: 'Half', praise: true, lesson, older });
  });

  it('the app sends what it can keep whole, erases nothing, and sends the rest once it is updated', async () => {
    const { admin, phone, circle, levels, student, enrol } = await world.centre();
    const [marked, absent] = [await enrol(), await enrol()];
    const first = await world.firstPhoneOf(admin);
    await first.recite(student, { date: addDays(first.today, -1) });
    await first.sync();
    await phone.sync();
    await first.recite(student, { reviews: [REVIEW] });
    await first.sync();
    await phone.sync();
    expect((await phone.file(student)).standing.nextPortion.from).toEqual(
      (await first.file(student)).standing.nextPortion.from,
    );

    await phone.recite(student, { achievedPages: 2 });
    await phone.review(student);
    await phone.recite(marked, { marks: [WORD_MARK] });
    await phone.recite(absent);
    await phone.mark(absent, 'absent');
    const child = await phone.enrol(circle, levels[0]);
    await phone.recite(child);
    await phone.sync();
    expect(phone.unsent.map((entry) => [entry.change.type, hindranceTo(phone.account.store, entry)])).toEqual(
      ['review', 'recitation', 'enrol', 'recitation'].map((type) => [type, 'older_server']),
    );
    expect((await world.daysOf(phone, student))[0].recitation).toMatchObject({ achievedPages: 2, reviews: [REVIEW] });
    expect(await world.daysOf(phone, absent)).toMatchObject([
      { mark: { status: 'absent' }, recitation: { achievedPages: 1 } },
    ]);
    expect((await phone.day(student)).reviews).toHaveLength(2);

    await world.server.update();
    await phone.sync();
    expect([phone.unsent, await phone.position(child), await phone.position(student)]).toEqual([[], 1, 3]);
    expect((await phone.day(marked)).recitation.marks).toEqual([WORD_MARK]);
    expect(await shownBy(phone)).toEqual(await shownBy(await world.phoneOf(admin)));
  });
});

describe('the first release’s app', () => {
  const world = shareServer();

  it('edits a lesson without erasing its word marks or another teacher’s review', async () => {
    const { admin, phone, theirs, student } = await world.twoTeachers();
    await phone.recite(student, { marks: [WORD_MARK] });
    await phone.sync();
    const first = await world.firstPhoneOf(admin);
    await theirs.review(student);
    await theirs.sync();
    world.pass(MINUTE);
    await first.recite(student, { achievedPages: 2, mistakes: 1 });
    await first.sync();
    await theirs.sync();
    expect(await theirs.day(student)).toMatchObject({
      recitation: { achievedPages: 2, marks: [WORD_MARK] },
      reviews: [{ deleted: false }],
    });
    expect(await first.position(student)).toBe(2);
  });

  it('is updated after its server, and then holds what any other phone does', async () => {
    const { admin, phone, circle, student } = await world.centre();
    await phone.recite(student, { date: addDays(phone.today, -1), marks: [WORD_MARK] });
    await phone.review(student);
    await phone.changeCircle(circle, 'review_week', { on: true });
    await phone.sync();
    await ok(admin.post(`/students/${student.id}/corrections`, { pages: 2, reason: 'Recount', date: phone.today }));
    const first = await world.firstPhoneOf(admin);
    await first.recite(student, { reviews: [REVIEW] });
    await first.update();
    expect(await first.position(student)).toBe(4);
    await first.sync();
    await phone.sync();
    expect([first.unsent, await shownBy(first)]).toEqual([[], await shownBy(phone)]);
  });
});
