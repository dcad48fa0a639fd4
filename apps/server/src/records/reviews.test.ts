import { afterAll, expect, test } from 'vitest';
import { daysAgo, ok, stampNow, startTestServer, today } from '../testing';
import { ayah, mark, range, recite, review } from '../testing/records';

const server = await startTestServer();
afterAll(server.close);
const { admin, enrol, colleague, addCircle } = await server.centre();
const read = (student, list = '') => ok(admin.get(`/students/${student.id}${list}`));
const atMulk = (fields = {}) => enrol({ start: ayah('67:1'), ...fields });
const slips = { mistakes: 0, hesitations: 0 };

test('one teacher hears the lesson and another the review, and neither replaces the other', async () => {
  const second = await colleague();
  const student = await atMulk({ circleId: (await addCircle({ assistantIds: [second.id] })).id });
  await ok(recite(admin, student, 0, { reviews: [{ kind: 'recent', pages: 1, ...slips }] }));
  await ok(review(second, student, 0, 'older', { mistakes: 1 }));
  const authors = async () => (await read(student, '/recitations'))[0].reviews.map(({ teacherId }) => teacherId);
  expect(await authors()).toEqual([admin.id, second.id]);
  await ok(recite(admin, student, 0, { mistakes: 2 }));
  expect(await authors()).toEqual([admin.id, second.id]);
  await ok(recite(admin, student, 0, { reviews: [] }));
  expect(await authors()).toEqual([second.id]);
  expect(await read(student, '/reviews')).toMatchObject([{ kind: 'older', date: today(), qualityGrade: 9 }]);
});

test('a review alone makes the student present, and credits no new lesson', async () => {
  const student = await atMulk();
  await ok(review(admin, student, 0, 'older', { pages: 20 }));
  expect(await read(student)).toMatchObject({ positionPages: 0, canPromote: false, nextPortion: range('67:1-67:12') });
  expect(await read(student, '/recitations')).toEqual([]);
  expect(await read(student, '/attendance')).toMatchObject([{ status: 'present', automatic: true }]);
  await ok(mark(admin, student, 0, 'absent'));
  expect(await read(student, '/reviews')).toMatchObject([{ counted: false }]);
  expect((await review(admin, student, 0, 'recent')).body.code).toBe('not_attending');
});

test('An-Naba to An-Nas counts for its weight, and its grade keeps the setting that it was saved with', async () => {
  const own = await server.centre();
  const student = await own.enrol({ start: ayah('67:1') });
  const juz = { ...range('78:1-114:6'), pages: 5, mistakes: 15 };
  expect(await ok(review(own.admin, student, 1, 'older', juz))).toMatchObject({ pages: 23, qualityGrade: 6.5 });
  await ok(own.admin.patch('/facility', { reviewGradePages: 1 }));
  await ok(review(own.admin, student, 0, 'older', juz));
  const grades = (await ok(own.admin.get(`/students/${student.id}/reviews`))).map((each) => each.qualityGrade);
  expect(grades).toEqual([9.5, 6.5]);
});

test('only a passed review moves the round, which is counted when it ends', async () => {
  const student = await enrol({
    start: ayah('77:1'),
    direction: 'backward',
    reviewPlan: { recentPages: 0, olderPages: 12 },
  });
  const { older: first, recent } = student.nextReviews;
  expect([first.from, recent]).toEqual([ayah('78:1'), null]);
  await ok(review(admin, student, 3, 'older', { ...first, repeat: true }));
  await ok(review(admin, student, 2, 'older', { pages: 12 }));
  expect((await read(student)).nextReviews.older).toEqual(first);
  await ok(review(admin, student, 1, 'older', first));
  const { older: second } = (await read(student)).nextReviews;
  expect([second.to, first.pages + second.pages]).toEqual([ayah('114:6'), 23]);
  await ok(review(admin, student, 0, 'older', second));
  expect(await read(student)).toMatchObject({ roundsDone: 1, nextReviews: { older: first } });
});

test('a marked ayah is a weak place until it is passed clean twice', async () => {
  const student = await atMulk();
  const marks = [
    { ...ayah('67:2'), word: 3, kind: 'mistake' },
    { ...ayah('67:2'), word: 1, kind: 'tajweed' },
  ];
  expect(await ok(recite(admin, student, 2, { marks }))).toMatchObject({ mistakes: 1, qualityGrade: 9, marks });
  await ok(review(admin, student, 1, 'recent', range('67:1-67:12')));
  expect(await read(student, '/weak-places')).toEqual([{ ...ayah('67:2'), words: [1, 3], lastMarkedOn: daysAgo(2) }]);
  await ok(review(admin, student, 0, 'recent', range('67:1-67:12')));
  expect(await read(student, '/weak-places')).toEqual([]);
});

const marked = (word) => ({ ...ayah('112:1'), word, kind: 'mistake' });

test.each([
  ['a word that its ayah lacks', [marked(5)], 'no such word'],
  ['word 0', [marked(0)], 'no such word'],
  ['an ayah that its surah lacks', [{ ...marked(1), ayah: 5 }], 'no such ayah'],
  ['two marks on a word', [marked(4), { ...marked(4), kind: 'tajweed' }], 'one mark'],
  ['201 marks', Array.from({ length: 201 }, (_, at) => ({ surah: 2, ayah: at + 1, word: 1, kind: 'tajweed' })), '200'],
])('%s is invalid', async (_, marks, words) => {
  expect(await review(admin, await atMulk(), 0, 'older', { marks })).toMatchObject({
    status: 400,
    body: { code: 'invalid', message: expect.stringContaining(words) },
  });
});

test('a cleared mark leaves the day unmarked, and still outranks an older one', async () => {
  const student = await atMulk();
  const path = `/students/${student.id}/attendance/${daysAgo(-2)}`;
  const stale = { status: 'excused', editedAt: stampNow() };
  await ok(admin.put(path, { status: 'excused', editedAt: stampNow() }));
  expect(await ok(admin.put(path, { deleted: true, editedAt: stampNow() }))).toMatchObject({ deleted: true });
  expect(await ok(admin.put(path, stale))).toMatchObject({ deleted: true });
  expect(await read(student, '/attendance')).toEqual([]);
  expect((await admin.put(path, { editedAt: stampNow() })).body).toMatchObject({ code: 'invalid', field: 'status' });
});
