import { hijriMonthDays, rangeLabel, toHijri } from '@tasmee/rules';
import ExcelJS from 'exceljs';
import Papa from 'papaparse';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { daysAgo, ok, stampNow, startTestServer, today } from '../testing';

let server, centre, bilal;

const mark = ({ id }, ago, status) =>
  ok(centre.admin.put(`/students/${id}/attendance/${daysAgo(ago)}`, { status, editedAt: stampNow() }));
const hear = ({ id }, ago, fields) => {
  const recitation = { achievedPages: 1, mistakes: 0, hesitations: 0, ...fields, editedAt: stampNow() };
  return ok(centre.admin.put(`/students/${id}/recitations/${daysAgo(ago)}`, recitation));
};

function download(query = {}, { teacher = centre.admin, locale = 'en', circle = centre.circle } = {}) {
  const search = new URLSearchParams({ from: daysAgo(29), to: today(), ...query });
  const headers = { authorization: `Bearer ${teacher.accessToken}`, 'x-locale': locale };
  return fetch(`${server.url}/circles/${circle.id}/register?${search}`, { headers });
}

async function rowsByName(query) {
  const text = await (await download({ format: 'csv', ...query })).text();
  const { data } = Papa.parse(text, { header: true, skipEmptyLines: true, dynamicTyping: true });
  return Object.fromEntries(data.map((row) => [row.Name, row]));
}

beforeAll(async () => {
  server = await startTestServer();
  centre = await server.centre();
  const { admin, enrol } = centre;
  bilal = await enrol({ name: 'Bilal', start: { surah: 2, ayah: 1 }, reviewPlan: { recentPages: 1, olderPages: 0 } });
  const hind = await enrol({ name: '=Hind', gender: 'female' });
  const [left, moved] = [await enrol({ name: 'Left' }), await enrol({ name: 'Moved' })];
  await enrol({ name: 'Never came' });

  await hear(bilal, 40);
  await hear(bilal, 3, { mistakes: 1, reviews: [{ kind: 'older', pages: 2, mistakes: 2, hesitations: 0 }] });
  await hear(bilal, 2, { mistakes: 6, repeat: true });
  await mark(bilal, 1, 'excused');
  await mark(bilal, -2, 'excused');
  await mark(bilal, 5, 'absent');
  await ok(admin.put(`/circles/${centre.circle.id}/cancellations/${daysAgo(5)}`, { editedAt: stampNow() }));
  await mark(hind, 6, 'absent');
  await ok(admin.put(`/students/${hind.id}/attendance/${daysAgo(6)}`, { deleted: true, editedAt: stampNow() }));
  const review = { pages: 3, mistakes: 4, hesitations: 0, repeat: true, editedAt: stampNow() };
  await ok(admin.put(`/students/${bilal.id}/reviews/${daysAgo(4)}/recent`, review));
  await mark(hind, 3, 'absent');
  await mark(hind, 2, 'late');
  await hear(hind, 2, { achievedPages: 0, unprepared: true });
  await hear(left, 3, { achievedPages: 2 });
  await ok(admin.post(`/students/${left.id}/archive`));
  await hear(moved, 3, { achievedPages: 0.5 });
  await ok(admin.patch(`/students/${moved.id}`, { circleId: (await centre.addCircle({ name: 'Other' })).id }));
  await hear(moved, 0);
});
afterAll(() => server.close());

test('a row for each student with a record in the circle, with the ranges of their history', async () => {
  const rows = await rowsByName();
  expect(Object.keys(rows)).toEqual(["'=Hind", 'Bilal', 'Left', 'Moved', 'Total', 'Total without the archived']);
  const history = await ok(centre.admin.get(`/students/${bilal.id}/recitations`));
  const [repeated, passed] = history.map((record) => rangeLabel(record, 'en'));
  expect(rows.Bilal).toMatchObject({
    Reached: `Al-Baqarah ${history[1].to.ayah}`,
    Present: 3,
    Absent: 0,
    Excused: 1,
    'Pages achieved': 1,
    'Review planned': 3,
    'Pages reviewed': 2,
    'Review grade': 7,
    'Average grade': 6.5,
    [`${daysAgo(3)} New lesson`]: passed,
    [`${daysAgo(3)} Grade`]: 9,
    [`${daysAgo(3)} Review`]: 'Older: 2 p., grade 8',
    [`${daysAgo(4)} Review`]: 'Recent: 3 p., grade 6 (repeat)',
    [`${daysAgo(4)} New lesson`]: null,
    [`${daysAgo(5)} Attendance`]: 'Lesson cancelled',
    [`${daysAgo(2)} New lesson`]: `${repeated} (repeat)`,
    [`${daysAgo(2)} Pages`]: 0,
    [`${daysAgo(1)} Attendance`]: 'Excused',
  });
  expect(rows["'=Hind"]).toMatchObject({ 'Attendance %': 50, [`${daysAgo(2)} New lesson`]: 'Not prepared' });
  expect(rows.Bilal).not.toHaveProperty([`${daysAgo(6)} Attendance`]);
  expect(rows.Left).toMatchObject({ Now: 'Archived', 'Pages achieved': 2 });
  expect(rows.Moved).toMatchObject({ Now: 'Moved', 'Pages achieved': 0.5 });
});

test('its totals are those of the statistics', async () => {
  const rows = await rowsByName();
  const statistics = await ok(centre.admin.get(`/circles/${centre.circle.id}/statistics?days=30`));
  expect(rows['Total without the archived']).toMatchObject({
    'Attendance %': Math.floor(statistics.attendanceRate),
    'Average grade': expect.closeTo(statistics.averageGrade),
    'Pages planned': statistics.plannedPages,
    'Pages achieved': statistics.achievedPages,
    'Review planned': expect.closeTo(statistics.plannedReviewPages),
    'Pages reviewed': statistics.reviewedPages,
  });
  expect(rows.Total['Pages achieved']).toBe(statistics.achievedPages + 2);
});

test("leave counts only up to the teacher's today", async () => {
  const excused = async (query) => (await rowsByName({ to: daysAgo(-9), ...query })).Bilal.Excused;
  expect([await excused(), await excused({ date: daysAgo(-2) })]).toEqual([1, 2]);
});

test('a Hijri month has Hijri dates', async () => {
  const { year, month, day } = toHijri(daysAgo(3));
  const period = hijriMonthDays(year, month);
  const written = (day) => [year, month, day].map((part) => String(part).padStart(2, '0')).join('/');
  expect((await rowsByName(period)).Bilal[`${written(day)} AH ${daysAgo(3)} Attendance`]).toBe('Present');
  const workbook = await new ExcelJS.Workbook().xlsx.load(await (await download(period)).arrayBuffer());
  expect(workbook.worksheets[0].getCell('B1').value).toContain(`${written(1)} AH to`);
});

test("a student who is now out of the reader's sight is counted, and not named", async () => {
  const { admin, enrol, addCircle, colleague } = await server.centre();
  const [headmistress, teacher] = [await colleague({ gender: 'female' }), await colleague()];
  await ok(admin.patch(`/teachers/${headmistress.teacher.id}`, { isAdmin: true }));
  const circle = await addCircle({ name: 'Mixed', teacherId: teacher.teacher.id });
  const hind = await enrol({ circleId: circle.id, name: 'Hind', gender: 'female' });
  await ok(admin.put(`/students/${hind.id}/attendance/${daysAgo(1)}`, { status: 'late', editedAt: stampNow() }));
  const branch = await ok(headmistress.post('/branches', { name: 'Women', womenOnly: true }));
  const girls = await ok(
    headmistress.post('/circles', { name: 'Girls', weekdays: [0], remote: false, branchId: branch.id }),
  );
  await ok(headmistress.patch(`/students/${hind.id}`, { circleId: girls.id }));

  const textFor = async (reader) => (await download({ format: 'csv' }, { teacher: reader, circle })).text();
  expect(await textFor(headmistress)).toContain('Hind,Moved');
  for (const text of [await textFor(admin), await textFor(teacher)]) {
    expect(text).not.toMatch(/Hind|Attendance\b(?! %)/);
    expect(text).toContain('Moved to other circles (1),,,0,1,');
  }
});

test('in Arabic the workbook runs right to left, follows gender, and keeps a name as text', async () => {
  const workbook = await new ExcelJS.Workbook().xlsx.load(await (await download({}, { locale: 'ar' })).arrayBuffer());
  const [sheet] = workbook.worksheets;
  expect(sheet.views[0].rightToLeft).toBe(true);
  expect(sheet.getCell('A3').value).toBe('الاسم');
  expect(sheet.getCell('A4')).toMatchObject({ value: '=Hind', type: ExcelJS.ValueType.String });
  expect(sheet.getRow(4).values).toEqual(expect.arrayContaining(['غائبة', 'متأخرة', 'لم تحفظ', 50]));
  const csv = Buffer.from(await (await download({ format: 'csv' }, { locale: 'ar' })).arrayBuffer());
  expect(csv.toString()).toMatch(/^\ufeffالاسم,/);
});

test.each([
  ['quantity', /grade/i, /Of plan/],
  ['quality', /Of plan|planned/, /Average grade/],
  ['both', /nothing is left out/, /Pages planned.*Average grade/],
])('grading by %s decides its columns', async (gradingMode, absent, present) => {
  await ok(centre.admin.patch('/facility', { gradingMode }));
  const text = await (await download({ format: 'csv' })).text();
  expect(text).not.toMatch(absent);
  expect(text).toMatch(present);
});

test('a time with no records, too long a time, and a circle out of reach', async () => {
  expect(Object.keys(await rowsByName({ from: '2020-01-01', to: '2020-12-31' }))).toEqual(['Total']);
  expect((await download({ from: daysAgo(400) })).status).toBe(400);
  expect((await download({ from: today(), to: daysAgo(1) })).status).toBe(400);
  expect((await download({}, { teacher: await centre.colleague() })).status).toBe(404);
});
