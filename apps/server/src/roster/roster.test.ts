import { afterAll, beforeAll, expect, test } from 'vitest';
import { ok, startTestServer } from '../testing';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

async function upload(teacher, circle, list, query = {}) {
  const response = await fetch(`${server.url}/circles/${circle.id}/roster?${new URLSearchParams(query)}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${teacher.accessToken}` },
    body: list,
  });
  return { status: response.status, body: await response.json() };
}

const usual = ({ levels }) => ({ levelId: levels[0].id, planType: 'pages', dailyAmount: 1, gender: 'male' });
const enrolled = (admin, circle) => ok(admin.get(`/circles/${circle.id}/students`));

test('a preview stores nothing; an import fills in what rows lack; a second adds nobody', async () => {
  const centre = await server.centre();
  const { admin, circle, levels } = centre;
  const list = 'Name,Gender,Level,Plan,Surah\nBilal,,,,\nHind,F,L2,lines,Al-Mulk\n,M,,,';
  const preview = await ok(upload(admin, circle, list, { preview: true }));
  expect(preview.students[0]).toEqual({ row: 2, name: 'Bilal' });
  expect(preview.skipped).toEqual([{ row: 4, message: 'It has no name.' }]);
  expect(await enrolled(admin, circle)).toEqual([]);

  const { students } = await ok(upload(admin, circle, list, usual(centre)));
  expect(await enrolled(admin, circle)).toMatchObject([
    { id: students[0].id, name: 'Bilal', gender: 'male', levelId: levels[0].id, daysLeft: 20 },
    { gender: 'female', levelId: levels[1].id, planType: 'lines', dailyAmount: 15, start: { surah: 67, ayah: 1 } },
  ]);
  const again = await ok(upload(admin, circle, list, usual(centre)));
  expect(again.students).toEqual([]);
  expect(again.skipped[0]).toEqual({ row: 2, message: 'Bilal is already in this circle.' });
});

test('one row that cannot be completed stops them all, by its number', async () => {
  const centre = await server.centre();
  const { gender: _, ...query } = usual(centre);
  const { status, body } = await upload(centre.admin, centre.circle, 'Name,Gender\nBilal,M\nNoor,', query);
  expect([status, body.message]).toEqual([400, 'Row 3: Choose male or female.']);
  expect(await enrolled(centre.admin, centre.circle)).toEqual([]);
});

test('the other gender, the archived and repeats are skipped, and namesakes are not', async () => {
  const centre = await server.centre();
  const circle = await centre.addCircle({ name: 'Boys', audience: 'male' });
  const { id } = await centre.enrol({ circleId: circle.id, name: 'عبدالله' });
  await ok(centre.admin.post(`/students/${id}/archive`));
  const list = 'Name,Gender,Phone\nHind,F,\nعبد الله,,\nAli,,0511111111\nALI,,+966511111111\nAli,,0522222222';
  const { students, skipped } = await ok(upload(centre.admin, circle, list, usual(centre)));
  expect(students.map(({ row }) => row)).toEqual([4, 6]);
  expect(skipped.map(({ message }) => message)).toEqual([
    'Hind is female, and this circle is for males.',
    'عبد الله is in this circle’s archive, and can be restored from there.',
    'ALI is already in row 4.',
  ]);
});

test('where levels follow the mushaf, a start gives the level and a level the start', async () => {
  const admin = await server.signUp();
  await ok(admin.post('/facilities', { name: 'Centre', type: 'centre', gradingMode: 'both' }));
  const levels = await ok(admin.post('/levels/juz', { direction: 'backward' }));
  const circle = await ok(admin.post('/circles', { name: 'Circle', weekdays: [0], remote: false }));
  await ok(upload(admin, circle, 'Name,Level,Surah\nA,,Nuh\nB,29,\nC,,', usual({ levels })));
  const [a, b, c] = await enrolled(admin, circle);
  expect(a.levelId).toBe(levels[1].id);
  expect(a.positionPages).toBeGreaterThan(8);
  expect(b).toMatchObject({ levelId: levels[1].id, positionPages: 0, start: { surah: 77, ayah: 1 } });
  expect(c).toMatchObject({ levelId: levels[0].id, positionPages: 0, start: { surah: 114, ayah: 1 } });
});

test('previewed rows are enrolled all or none, and once however often they are sent', async () => {
  const centre = await server.centre();
  const circle = await centre.addCircle({ name: 'Boys', audience: 'male' });
  const send = (students) => centre.admin.post(`/circles/${circle.id}/students`, { students });
  const bilal = { ...usual(centre), row: 1, name: 'Bilal', start: { surah: 78, ayah: 5 } };

  expect((await send([bilal, { ...bilal, row: 2, name: 'Hind', gender: 'female' }])).status).toBe(409);
  expect(await enrolled(centre.admin, circle)).toEqual([]);
  const replies = await Promise.all([ok(send([bilal])), ok(send([bilal]))]);
  expect(replies.flatMap(({ students }) => students)).toHaveLength(1);
  expect(await enrolled(centre.admin, circle)).toMatchObject([{ nextPortion: { from: bilal.start } }]);
});

test('a level that disagrees with the start is flagged, and a juz is entered where the path enters it', async () => {
  const admin = await server.signUp();
  await ok(admin.post('/facilities', { name: 'Centre', type: 'centre', gradingMode: 'both' }));
  const levels = await ok(admin.post('/levels/juz', { direction: 'backward' }));
  const circle = await ok(admin.post('/circles', { name: 'Circle', weekdays: [0], remote: false }));
  const list = 'Name,Level,Surah,Juz,Notes\nA,30,Nuh,,shy\nB,29,Nuh,,\nC,,,29,';
  const { students, warnings, unread } = await ok(upload(admin, circle, list, usual({ levels })));
  expect(warnings).toEqual([{ row: 2, message: 'The list says Juz 30, but Nuh 1 is in Juz 29. The start is used.' }]);
  expect(unread).toEqual(['Notes']);
  expect(students.map(({ levelId }) => levelId)).toEqual([levels[1].id, levels[1].id, levels[1].id]);
  expect(students[2].start).toEqual({ surah: 77, ayah: 1 });
});

test('an order of learning and what is memorised place the student', async () => {
  const admin = await server.signUp();
  await ok(admin.post('/facilities', { name: 'Centre', type: 'centre', gradingMode: 'both' }));
  const levels = await ok(admin.post('/levels/juz', { direction: 'backward' }));
  const circle = await ok(admin.post('/circles', { name: 'Circle', weekdays: [0], remote: false }));
  const list = 'Name;Order;Memorised\nA;Juz 30, then Al-Baqarah;Juz 30, Ya-Sin\nB;;Juz 30\nC;From Al-Fatihah;';
  await ok(upload(admin, circle, list, usual({ levels })));
  const students = await enrolled(admin, circle);
  expect(students.map(({ levelName, nextPortion }) => [levelName, nextPortion.from.surah])).toEqual([
    ['Juz 1', 2],
    ['Juz 29', 77],
    ['Juz 1', 1],
  ]);
  expect(students[0].juzOrder).toEqual([30]);
  expect(students[0].memorised.map(({ from }) => from.surah)).toEqual([1, 36, 78]);
});

test('an amount that fits no unit skips its row alone', async () => {
  const centre = await server.centre();
  const query = { ...usual(centre), planType: 'lines', dailyAmount: 15 };
  const { students, skipped } = await ok(upload(centre.admin, centre.circle, 'Name,Amount\nA,7\nB,0.5\nC,2', query));
  expect(students.map(({ planType, dailyAmount }) => `${dailyAmount} ${planType}`)).toEqual(['7 lines', '0.5 pages']);
  expect(skipped).toEqual([{ row: 4, message: 'Its daily amount, 2, needs a unit: pages, lines or verses.' }]);
});

test('a retry stores the list as it is now, once, and says whom it added', async () => {
  const centre = await server.centre();
  const send = (body) => ok(centre.admin.post(`/circles/${centre.circle.id}/students`, body));
  const [bilal, hind, zayd] = ['Bilal', 'Hind', 'Zayd'].map((name, index) => ({
    ...usual(centre),
    id: crypto.randomUUID(),
    row: index + 1,
    name,
  }));
  await send({ students: [bilal, hind], withdrawn: [zayd.id] });
  const changed = { ...hind, gender: 'female', dailyAmount: 2, start: { surah: 67, ayah: 5 } };
  const retry = await send({ students: [changed, zayd], withdrawn: [bilal.id] });
  expect(retry).toMatchObject({ students: [{ id: hind.id }, { id: zayd.id }], skipped: [] });
  expect(await enrolled(centre.admin, centre.circle)).toMatchObject([
    { name: 'Hind', gender: 'female', dailyAmount: 2, nextPortion: { from: changed.start } },
    { name: 'Zayd' },
  ]);
  await send({ students: [bilal, changed, zayd] });
  expect(await enrolled(centre.admin, centre.circle)).toHaveLength(3);
});

test('limits and reach', async () => {
  const centre = await server.centre();
  const { admin, circle } = centre;
  const names = Array.from({ length: 500 }, (_, index) => `Student ${index}`).join('\n');
  expect((await ok(upload(admin, circle, names, usual(centre)))).students).toHaveLength(500);
  expect((await upload(admin, circle, 'Bilal', { preview: true })).body.code).toBe('circle_full');
  expect((await upload(admin, circle, 'a'.repeat(2 ** 21 + 1))).status).toBe(413);
  expect((await upload(await centre.colleague(), circle, 'Bilal', { preview: true })).status).toBe(404);
  const elsewhere = await server.centre();
  expect((await upload(elsewhere.admin, elsewhere.circle, 'Bilal', usual(centre))).status).toBe(404);
});
