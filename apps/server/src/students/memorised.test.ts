import { afterAll, expect, test } from 'vitest';
import { ok, startTestServer } from '../testing';
import { ayah, range, recite } from '../testing/records';

const server = await startTestServer();
afterAll(server.close);

/** A facility whose levels are the juz. */
async function juzCentre(preset) {
  const teacher = await server.signUp();
  await ok(teacher.post('/facilities', { name: 'Centre', type: 'centre', gradingMode: 'both' }));
  const levels = await ok(teacher.post('/levels/juz', preset));
  const { id: circleId } = await ok(teacher.post('/circles', { name: 'Circle', weekdays: [0], remote: false }));
  const plan = { circleId, name: 'Student', gender: 'male', planType: 'pages', dailyAmount: 1 };
  return {
    teacher,
    levelOf: (juz) => levels.find((level) => level.juz === juz),
    enrol: (fields = {}) => ok(teacher.post('/students', { ...plan, ...fields })),
    patch: (student, fields) => teacher.patch(`/students/${student.id}`, fields),
    read: (student) => ok(teacher.get(`/students/${student.id}`)),
  };
}
const [forward, backward] = [await juzCentre({ direction: 'forward' }), await juzCentre({ direction: 'backward' })];

test('no default credits a beginner with the Quran', async () => {
  const beginner = { levelName: 'Juz 30', progressPct: 0, completed: false };
  expect(await forward.enrol({ start: ayah('114:1') })).toMatchObject({ ...beginner, direction: 'backward' });
  const atNaba = await backward.enrol({ start: ayah('78:1'), direction: 'forward' });
  expect(atNaba).toMatchObject(beginner);
  expect(atNaba.juzOrder.slice(0, 2)).toEqual([30, 29]);
});

test('juz 30 leads on to Al-Baqarah, and the path steps over what is memorised', async () => {
  const memorised = [range('80:1-114:6'), range('78:1-79:46'), range('1:1-1:7'), range('2:6-2:16')];
  const student = await backward.enrol({ juzOrder: [30], direction: 'backward', memorised });
  expect(student).toMatchObject({
    levelName: 'Juz 1',
    memorised: [range('1:1-1:7'), range('2:6-2:16'), range('78:1-114:6')],
    memorisedPages: 25,
    nextPortion: range('2:1-2:5'),
  });
  await ok(recite(backward.teacher, student, 0));
  expect(await backward.read(student)).toMatchObject({ positionPages: 2, nextPortion: { from: ayah('2:17') } });
});

test('taking a surah out of what is memorised makes it a new lesson again', async () => {
  const student = await backward.enrol({ start: ayah('78:1'), direction: 'backward' });
  await ok(recite(backward.teacher, student, 0, { ...range('78:1-78:40'), achievedPages: 1.5 }));
  const memorised = [range('1:1-1:7'), range('78:1-111:5'), range('113:1-114:6')];
  expect(await ok(backward.patch(student, { memorised }))).toMatchObject({
    memorised,
    canPromote: false,
    nextPortion: range('112:1-112:4'),
  });
});

test('another level moves the next lesson there, and Al-Baqarah is named by the juz that it completes', async () => {
  const student = await backward.enrol();
  expect(await ok(backward.patch(student, { levelId: backward.levelOf(29).id }))).toMatchObject({
    levelName: 'Juz 29',
    levelPages: 20,
    positionPages: 0,
    nextPortion: { from: ayah('77:1') },
  });
  expect((await backward.enrol({ start: ayah('2:25'), direction: 'backward' })).levelName).toBe('Juz 1');
});

test('a primer has no ayahs, and leads to the first juz', async () => {
  const primer = await ok(backward.teacher.post('/levels', { name: 'Qaida', sizePages: 32, primer: true }));
  const student = await backward.enrol({ levelId: primer.id, positionPages: 31 });
  expect(student).toMatchObject({ nextPortion: null, levelPages: 32 });
  expect(await ok(recite(backward.teacher, student, 0))).toMatchObject({ from: null, primer: true });
  expect(await ok(backward.teacher.post(`/students/${student.id}/promote`, { fromLevelId: primer.id }))).toMatchObject({
    levelName: 'Juz 30',
    positionPages: 0,
    nextPortion: { from: ayah('1:1') },
  });
});

test.each([
  [{ juzOrder: [30, 30] }, 'juzOrder'],
  [{ memorised: [range('2:5-2:1')] }, 'memorised.0.to'],
  [{ reviewPlan: { recentPages: -1, olderPages: 0 } }, 'reviewPlan.recentPages'],
])('%j is refused beside %s', async (fields, field) => {
  expect(await forward.patch(await forward.enrol(), fields)).toMatchObject({ status: 400, body: { field } });
});
