import { afterAll, expect, test } from 'vitest';
import { daysAgo, ok, stampNow, startTestServer } from '../testing';
import { mark, recite } from '../testing/records';

const server = await startTestServer();
afterAll(server.close);

/** Each call gives the next page of one phone's feed. */
function feedOf(teacher, query = '') {
  let cursor = '';
  return async () => {
    const page = await ok(teacher.get(`/changes?cursor=${cursor}&${query}`));
    cursor = page.cursor;
    return { ...page, students: page.circles.flatMap(({ students }) => students) };
  };
}

test('a feed sends everything once, then only what changed', async () => {
  const { admin, enrol } = await server.centre();
  const [student] = [await enrol(), await enrol()];
  await ok(recite(admin, student, 1));
  const pull = feedOf(admin);
  expect(await pull()).toMatchObject({
    directory: { levels: [{}, {}] },
    students: [{ whole: true }, { whole: true }],
    more: false,
  });
  expect(await pull()).toMatchObject({ directory: null, circles: [] });
  await ok(mark(admin, student, 0, 'late'));
  expect((await pull()).students).toMatchObject([{ whole: false, days: [{ mark: { status: 'late' } }] }]);
});

test('a teacher is told of the admins and of whoever heard their students, and not of the whole staff', async () => {
  const { admin, enrol, addCircle, colleague } = await server.centre({ admin: { name: 'Admin' } });
  const [teacher, cover, former] = await Promise.all(
    ['Own', 'Cover', 'Former', 'Stranger'].map((name) => colleague({ name })),
  );
  const staffSeenBy = async (caller) => (await feedOf(caller)()).directory.staff.map(({ name }) => name);
  expect(await staffSeenBy(teacher)).toEqual(['Admin', 'Own']);

  const own = await addCircle({ teacherId: teacher.id, cover: { teacherId: cover.id, until: daysAgo(-2) } });
  expect(await staffSeenBy(cover)).toEqual(['Admin', 'Cover', 'Own']);
  const student = await enrol({ circleId: (await addCircle({ teacherId: former.id })).id });
  await ok(recite(former, student, 1));
  await ok(admin.patch(`/students/${student.id}`, { circleId: own.id }));
  await ok(recite(cover, student, 0));
  await ok(admin.patch(`/circles/${own.id}`, { cover: null }));
  expect(await staffSeenBy(teacher)).toEqual(['Admin', 'Cover', 'Former', 'Own']);
  expect(await staffSeenBy(admin)).toEqual(['Admin', 'Cover', 'Former', 'Own', 'Stranger']);
});

test('old history is summed into the baseline, which a late record corrects', async () => {
  const { admin, enrol } = await server.centre();
  const student = await enrol();
  for (const ago of [200, 60, 0]) await ok(recite(admin, student, ago));
  const pull = feedOf(admin);
  expect((await pull()).students).toMatchObject([
    { baseline: { units: 300 }, days: [{ date: daysAgo(60) }, { date: daysAgo(0) }] },
  ]);
  await ok(recite(admin, student, 150, { from: { surah: 2, ayah: 1 }, to: { surah: 2, ayah: 5 } }));
  expect((await pull()).students).toMatchObject([{ baseline: { units: 600 }, days: [] }]);
});

test('a moved student leaves one feed and arrives whole in another, and a handed-over circle goes', async () => {
  const { admin, enrol, addCircle, colleague, circle } = await server.centre();
  const teacher = await colleague();
  const theirs = await addCircle({ teacherId: teacher.id });
  const student = await enrol();
  await ok(recite(admin, student, 1));
  const [own, other] = [feedOf(admin, 'scope=own'), feedOf(teacher)];
  expect([(await own()).circleIds, (await other()).students]).toEqual([[circle.id], []]);

  await ok(admin.patch(`/students/${student.id}`, { circleId: theirs.id }));
  expect((await own()).circles).toMatchObject([{ id: circle.id, studentIds: [], students: [] }]);
  expect((await other()).students).toMatchObject([{ whole: true, days: [{ date: daysAgo(1) }] }]);
  await ok(admin.patch(`/circles/${theirs.id}`, { teacherId: admin.id }));
  expect(await other()).toMatchObject({ circleIds: [], directory: { circles: [] } });
});

test('a large facility comes in pages', async () => {
  const { admin, enrol, addCircle } = await server.centre();
  for (let circles = 0; circles < 3; circles++) {
    const { id: circleId } = await addCircle();
    for (let students = 0; students < 14; students++) {
      const { id: studentId } = await enrol({ circleId });
      const mark = { studentId, status: 'present', editedAt: stampNow() };
      await ok(
        admin.post('/sync', { attendance: Array.from({ length: 58 }, (_, ago) => ({ ...mark, date: daysAgo(ago) })) }),
      );
    }
  }
  const pull = feedOf(admin);
  const pages = [await pull(), await pull()];
  expect(pages.map(({ more, students }) => [more, students.length])).toEqual([
    [true, 28],
    [false, 14],
  ]);
});

test('pulling amid racing writes skips none', async () => {
  const { admin, enrol } = await server.centre();
  const students = [await enrol(), await enrol(), await enrol()];
  const pull = feedOf(admin);
  const seen = new Set();
  const note = async () =>
    (await pull()).students.forEach(({ student, days }) => days.forEach(({ date }) => seen.add(student.id + date)));
  let writing = true;
  const writes = students.flatMap((student) =>
    Array.from({ length: 20 }, (_, ago) => ok(mark(admin, student, ago, 'present'))),
  );
  const done = Promise.all(writes).finally(() => (writing = false));
  while (writing) await note();
  await done.then(note);
  expect(seen.size).toBe(60);
});

test('a new epoch starts the feed over, and a malformed cursor is refused', async () => {
  const { admin, enrol } = await server.centre();
  await enrol();
  const pull = feedOf(admin);
  await pull();
  await server.database.query(`update settings set value = 'restored' where key = 'epoch'`);
  expect(await pull()).toMatchObject({ restored: true, students: [{ whole: true }] });
  expect((await pull()).restored).toBe(false);
  expect((await admin.get('/changes?cursor=nonsense')).status).toBe(400);
});

test('a circle comes with its cancellations, review week, archive and erasures', async () => {
  const { admin, enrol, circle } = await server.centre();
  const [archived, erased] = [await enrol(), await enrol()];
  await ok(recite(admin, archived, 1, { reviews: [{ kind: 'older', pages: 2, mistakes: 1, hesitations: 0 }] }));
  const pull = feedOf(admin);
  await pull();
  for (const { id } of [archived, erased]) await ok(admin.post(`/students/${id}/archive`));
  await ok(admin.delete(`/students/${erased.id}`));
  await ok(admin.put(`/circles/${circle.id}/cancellations/${daysAgo(-1)}`, { editedAt: stampNow(), reason: 'Rain' }));
  await ok(admin.put(`/circles/${circle.id}/review-only`, { reviewOnly: true }));
  const reviews = [{ kind: 'older', pages: 2 }];
  expect(await pull()).toMatchObject({
    protocol: 2,
    circles: [
      {
        studentIds: [],
        archivedIds: [archived.id],
        archived: [{ whole: true, days: [{ reviews, recitation: { reviews } }] }],
        erasedIds: [erased.id],
        cancellations: [{ date: daysAgo(-1), reason: 'Rain', deleted: false }],
        reviewWeek: { on: true, teacherId: admin.id },
      },
    ],
  });
  await server.database.query(`update students set archived_at = now() - interval '62 days' where id = $1`, [
    archived.id,
  ]);
  expect((await feedOf(admin)()).circles).toMatchObject([{ archivedIds: [], archived: [] }]);
});

test("an admin's cursor stays short, survives lost replies, and is kept in a bounded number", async () => {
  const { admin, enrol, circle } = await server.centre();
  await server.database.query(
    `insert into circles (facility_id, name, remote, weekdays) select $1, 'More', false, '[0]' from generate_series(1, 200)`,
    [circle.facilityId],
  );
  const pull = (cursor = '') => ok(admin.get(`/changes?cursor=${cursor}`));
  const { cursor, circleIds } = await pull();
  expect([circleIds.length, cursor.length < 200]).toEqual([201, true]);

  for (let lost = 1; lost <= 10; lost++) {
    await enrol({ circleId: circleIds.at(-lost) });
    expect((await pull(cursor)).circles).toHaveLength(lost);
  }
  expect((await server.database.query('select from cursors')).length).toBe(8);

  await server.database.query('delete from cursors');
  const afresh = await pull(cursor);
  expect([afresh.restored, afresh.circles.length]).toEqual([false, 201 - 16]);
});

test('a cursor that spells out every circle is read too', async () => {
  const { admin, circle } = await server.centre();
  const added = await server.database.query(
    `insert into circles (facility_id, name, remote, weekdays) select $1, 'More', false, '[0]' from generate_series(1, 30)
    returning number`,
    [circle.facilityId],
  );
  const spelt = (await ok(admin.get('/changes'))).cursor.replace(/\.[^.]*$/, '');
  const cursor = spelt + added.map(({ number }) => `${number.toString(36)}-0_`).join('');
  expect(await ok(admin.get(`/changes?cursor=${cursor}`))).toMatchObject({ restored: false, circles: [] });
});
