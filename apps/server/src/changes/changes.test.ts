import { afterAll, expect, test } from 'vitest';
import { daysAgo, ok, startTestServer } from '../testing';
import { lesson, mark, recite } from '../testing/records';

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
  await ok(recite(admin, student, 150));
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
  expect((await own()).circles).toEqual([{ id: circle.id, studentIds: [], students: [] }]);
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
      await ok(
        admin.post('/sync', {
          recitations: Array.from({ length: 58 }, (_, ago) => lesson(ago, { studentId, date: daysAgo(ago) })),
        }),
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
