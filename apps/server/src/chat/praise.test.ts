import { pino } from 'pino';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { clientOf, daysAgo, ok, stampNow, startTestServer, today } from '../testing';
import { openChat } from '../testing/chat';

let server;
const logs = [];
beforeAll(async () => {
  server = await startTestServer({ logger: pino({}, { write: (line) => logs.push(JSON.parse(line)) }) });
});
afterAll(() => server.close());

const mulk = { from: { surah: 67, ayah: 1 }, to: { surah: 67, ayah: 12 } };
const lesson = (fields = {}) => ({
  achievedPages: 1,
  mistakes: 0,
  hesitations: 0,
  praise: true,
  editedAt: stampNow(),
  ...fields,
});

async function scene(teacher = {}, fields = {}) {
  const { admin, enrol } = await server.centre({ admin: teacher });
  const { id } = await enrol({ name: 'Omar', start: mulk.from, ...fields });
  const chat = await openChat(server.url, admin.accessToken);
  return {
    admin,
    id,
    recite: (body, date = today()) => admin.put(`/students/${id}/recitations/${date}`, body),
    said: async () => {
      const fresh = await openChat(server.url, admin.accessToken);
      return (await fresh.join(id)).messages.map(({ text }) => text);
    },
    chat,
  };
}

test.each([
  ['en', 'male', 'Omar', 'Well done, Omar, on reciting Al-Mulk 1–12! May Allah bless you.'],
  ['ar', 'male', 'عمر', 'أحسنتَ يا عمر في تسميع الملك 1–12! بارك الله فيكَ.'],
  ['ar', 'female', 'مريم', 'أحسنتِ يا مريم في تسميع الملك 1–12! بارك الله فيكِ.'],
])(
  'praise in %s for a %s student names the portion, even one that was not sent',
  async (locale, gender, name, text) => {
    const { id, recite, chat } = await scene({ locale }, { name, gender });
    await chat.join(id);
    expect(await ok(recite(lesson()))).toMatchObject({ praiseSent: true });
    expect(await chat.next()).toMatchObject({ type: 'message', text });
  },
);

test('retries, edits and a second phone praise a day once', async () => {
  const { admin, id, recite, said } = await scene();
  const first = lesson(mulk);
  const record = { ...first, studentId: id, date: today() };
  await Promise.all([
    recite(first),
    recite(first),
    admin.post('/sync', { attendance: [], recitations: [record, record] }),
  ]);
  for (const edit of [{ mistakes: 1 }, { praise: false }, { deleted: true }, {}]) await ok(recite(lesson(edit)));
  expect(await said()).toHaveLength(1);
  await ok(recite(lesson(), daysAgo(1)));
  expect(await said()).toHaveLength(2);
});

test('a refused, superseded or removed recitation praises no one', async () => {
  const { admin, id, recite, said } = await scene();
  const stale = lesson();
  await ok(recite(lesson({ praise: false })));
  await ok(recite(stale));
  await ok(recite(lesson({ deleted: true })));
  await ok(admin.put(`/students/${id}/attendance/${daysAgo(1)}`, { status: 'absent', editedAt: stampNow() }));
  expect((await recite(lesson(), daysAgo(1))).status).toBe(409);
  expect(await said()).toEqual([]);
});

test('praise needs a pass, is corrected with its record, and is withdrawn and sent again with it', async () => {
  const { admin, id, recite, said } = await scene();
  const put = (path, body) => ok(admin.put(`/students/${id}/${path}`, { ...body, editedAt: stampNow() }));
  const praised = (portion) => [expect.stringContaining(`reciting ${portion}!`)];
  for (const failed of [{ repeat: true }, { achievedPages: 0, unprepared: true }, { achievedPages: 0 }])
    expect(await ok(recite(lesson(failed)))).toMatchObject({ praiseSent: false });
  expect(await said()).toEqual([]);

  const naba = { from: { surah: 78, ayah: 1 }, to: { surah: 78, ayah: 30 } };
  await put(`reviews/${today()}/older`, { ...naba, pages: 1, mistakes: 0, hesitations: 0 });
  expect(await said()).toEqual(praised('An-Naba 1–30'));
  await ok(recite(lesson({ ...mulk, to: { surah: 67, ayah: 5 } })));
  expect(await said()).toEqual(praised('Al-Mulk 1–5'));

  await put(`attendance/${today()}`, { status: 'absent' });
  expect(await said()).toEqual([]);
  await put(`attendance/${today()}`, { status: 'late' });
  expect(await said()).toEqual(praised('Al-Mulk 1–5'));
  for (const undone of [{ praise: false }, { deleted: true }]) {
    await ok(recite(lesson(mulk)));
    expect(await said()).toEqual(praised('Al-Mulk 1–12'));
    await ok(recite(lesson({ ...mulk, ...undone })));
    expect(await said()).toEqual([]);
  }
});

test.each([
  ['teacher', 'parent', 1],
  [null, 'parent', 0],
  ['teacher', null, 0],
])('with push tokens %s and %s, %i push reuses the one message', async (teacherToken, parentToken, pushes) => {
  const { admin, id, recite, said } = await scene();
  const link = await ok(admin.post(`/students/${id}/parent-link`));
  await ok(admin.put('/me/push-token', { token: teacherToken }));
  await ok(clientOf(server.url, link.token).put('/me/push-token', { token: parentToken }));
  await ok(recite(lesson()));
  await ok(recite(lesson()));
  expect(await said()).toHaveLength(1);
  expect(logs.filter(({ msg, recipientId }) => msg === 'push' && recipientId === id)).toHaveLength(pushes);
  expect(JSON.stringify(logs)).not.toContain('Omar');
});
