import { pino } from 'pino';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { clientOf, daysAgo, ok, startTestServer } from '../testing';
import { openChat } from '../testing/chat';
import { range, recite } from '../testing/records';
import { BURST } from './pace';

let server;
const logs = [];
beforeAll(async () => {
  server = await startTestServer({ logger: pino({ level: 'debug' }, { write: (line) => logs.push(line) }) });
});
afterAll(() => server.close());

const chatAs = ({ accessToken, token }) => openChat(server.url, accessToken ?? token);

async function scene() {
  const centre = await server.centre();
  const student = await centre.enrol({ name: 'مريم', gender: 'female', parentContact: '0501234567' });
  const linkFor = (member?, { id } = student) => ok(centre.admin.post(`/students/${id}/parent-link`, { member }));
  return { ...centre, student, linkFor, link: await linkFor() };
}

test('a teacher and a parent exchange messages, which are there on the next join', async () => {
  const { admin, student, link } = await scene();
  const [teacher, parent] = [await chatAs(admin), await chatAs(link)];
  expect(await teacher.join(student.id)).toMatchObject({ type: 'history', messages: [], more: false });
  await parent.join(student.id);

  const sent = await teacher.say(student.id, 'السلام عليكم <b>');
  expect(sent).toMatchObject({ type: 'message', senderId: admin.id, text: 'السلام عليكم <b>' });
  expect(await parent.next()).toEqual(sent);
  const reply = await parent.say(student.id, 'وعليكم السلام');
  expect(await teacher.next()).toMatchObject({ id: reply.id, senderRole: 'parent', senderName: 'مريم' });

  const { messages } = await (await chatAs(link)).join(student.id);
  expect(messages.map(({ id }) => id)).toEqual([sent.id, reply.id]);
  for (const secret of [link.token, admin.accessToken, 'السلام', 'مريم']) expect(logs.join()).not.toContain(secret);
});

test('the list tells whether each link was shared and opened, and the latest message', async () => {
  const { admin, circle, student, link } = await scene();
  const list = () => ok(admin.get(`/circles/${circle.id}/conversations`));
  expect(await list()).toMatchObject([
    { id: circle.id, kind: 'circle', latest: null },
    { id: student.id, kind: 'parent', studentId: student.id, links: { parent: 'shared', student: 'none' } },
  ]);
  await (await chatAs(link)).say(student.id, 'Hello');
  expect((await list())[1]).toMatchObject({ links: { parent: 'opened' }, latest: { text: 'Hello' } });
});

test('a resent clientId is confirmed to its sender and stored once', async () => {
  const { admin, circle } = await scene();
  const teacher = await chatAs(admin);
  await teacher.join(circle.id);
  const first = await teacher.say(circle.id, 'Once', 'a');
  expect(await teacher.say(circle.id, 'Once', 'a')).toEqual(first);
  expect((await teacher.join(circle.id)).messages).toHaveLength(1);
});

test('a burst keeps its order, and earlier pages reach back to its start', async () => {
  const { admin, circle } = await scene();
  const teacher = await chatAs(admin);
  const texts = Array.from({ length: 70 }, (_, index) => `m${index}`);
  for (const text of texts) teacher.send({ type: 'message', conversationId: circle.id, text });
  for (const text of texts) expect((await teacher.next()).text).toBe(text);
  const latest = await teacher.join(circle.id);
  const earlier = await teacher.ask({ type: 'earlier', conversationId: circle.id, before: latest.messages[0].id });
  expect([latest.more, earlier.more]).toEqual([true, false]);
  expect([...earlier.messages, ...latest.messages].map(({ text }) => text)).toEqual(texts);
});

test('a flood is held back while others are served', async () => {
  const { admin, circle, link } = await scene();
  const [teacher, flooder] = [await chatAs(admin), await chatAs(link)];
  for (let count = 0; count < 10 * BURST; count++)
    flooder.send({ type: 'message', conversationId: circle.id, text: 'x' });
  for (let count = 0; count <= BURST; count++) expect((await flooder.next()).type).toBe('message');
  for (let count = 0; count < BURST / 2; count++) expect((await teacher.say(circle.id, 'Here')).text).toBe('Here');
  expect(flooder.heard.length).toBeLessThan(BURST * 1.45);
  flooder.socket.terminate();
});

test('bad frames each get an error, and the socket goes on', async () => {
  const { admin, circle } = await scene();
  const teacher = await chatAs(admin);
  for (const raw of ['', '{', 'null', '[]', '{"type":"shout"}', '{"type":"join"}', Buffer.from([255, 0])]) {
    teacher.socket.send(raw);
    expect(await teacher.next()).toMatchObject({ type: 'error', code: 'invalid' });
  }
  for (const text of ['', ' \n\u200f', 'a\0b', '\ud800', 7, undefined])
    expect(await teacher.say(circle.id, text)).toMatchObject({ type: 'error', code: 'invalid' });
  for (const length of [2001, 1_000_000])
    expect((await teacher.say(circle.id, 'a'.repeat(length))).message).toContain('2,000');
  expect((await teacher.say(circle.id, '🌙'.repeat(2000))).type).toBe('message');
  expect((await teacher.join(circle.id)).messages).toHaveLength(1);
});

test('an admin, a cover and an outsider can neither join, write nor make a link', async () => {
  const { admin, circle, student, colleague } = await scene();
  const [owner, cover] = [await colleague(), await colleague()];
  await ok(
    admin.patch(`/circles/${circle.id}`, { teacherId: owner.id, cover: { teacherId: cover.id, until: daysAgo(-3) } }),
  );
  for (const stranger of [admin, cover, (await server.centre()).admin, await server.signUp()]) {
    const chat = await chatAs(stranger);
    for (const { id } of [circle, student]) {
      expect(await chat.join(id)).toMatchObject({ type: 'error', code: 'not_found' });
      expect(await chat.say(id, 'Hello')).toMatchObject({ type: 'error', code: 'not_found' });
    }
    expect((await stranger.get(`/circles/${circle.id}/conversations`)).status).toBe(404);
    expect((await stranger.post(`/students/${student.id}/parent-link`)).status).toBe(404);
  }
  expect((await (await chatAs(owner)).join(student.id)).type).toBe('history');
});

test("a student given another circle's id does not open that circle's group", async () => {
  const { circle, colleague, levels } = await scene();
  const other = await colleague();
  const own = await ok(other.post('/circles', { name: 'Other', weekdays: [0], remote: false }));
  const plan = { levelId: levels[0].id, planType: 'pages', dailyAmount: 1 };
  await other.post('/students', { id: circle.id, circleId: own.id, name: 'Twin', gender: 'male', ...plan });
  expect((await (await chatAs(other)).join(circle.id)).code).toBe('not_found');
});

test("a parent's link opens its own thread and the group; a student's the group alone", async () => {
  const { circle, student, link, linkFor, enrol, addCircle } = await scene();
  const ids = [circle, student, await enrol(), await addCircle()].map(({ id }) => id);
  const opened = async (holder) => {
    const chat = await chatAs(holder);
    const types = [];
    for (const id of ids) types.push((await chat.join(id)).type);
    return types;
  };
  expect(await opened(link)).toEqual(['history', 'history', 'error', 'error']);
  expect(await opened(await linkFor('student'))).toEqual(['history', 'error', 'error', 'error']);
  const asParent = clientOf(server.url, link.token);
  expect(JSON.stringify(await ok(asParent.get('/me/link')))).not.toContain('0501234567');
  expect((await asParent.put('/me/push-token', { token: 'device' })).status).toBe(204);
  expect((await asParent.get(`/students/${student.id}`)).status).toBe(401);
  expect((await server.anonymous.put('/me/push-token', { token: 'device' })).status).toBe(401);
});

test("signing out closes the teacher's socket and leaves the parent's", async () => {
  const { admin, student, link } = await scene();
  const [teacher, parent] = [await chatAs(admin), await chatAs(link)];
  for (const chat of [teacher, parent]) await chat.join(student.id);
  await ok(admin.post('/auth/sign-out', { refreshToken: admin.refreshToken }));
  expect(await teacher.closed).toBe(4401);
  expect((await parent.say(student.id, 'Still here')).type).toBe('message');
});

test("a family's message stays unread, and in front of later praise, until the teacher has seen it", async () => {
  const { admin, circle, student, link, enrol } = await scene();
  const parent = await chatAs(link);
  const [first, second] = [await parent.say(student.id, 'First'), await parent.say(student.id, 'Second')];
  for (const praised of [student, await enrol()]) await ok(recite(admin, praised, 0, { praise: true }));
  const top = async () => (await ok(admin.get(`/circles/${circle.id}/conversations`)))[1];
  const readUpTo = (chat, { id }) => {
    chat.send({ type: 'read', conversationId: student.id, upTo: id });
    return chat.join(student.id);
  };

  expect((await readUpTo(parent, second)).messages.map(({ unread }) => unread)).toEqual([false, false, false]);
  expect(await top()).toMatchObject({ id: student.id, unread: 2, latest: { text: 'Second' } });
  expect(await ok(admin.get('/me/unread'))).toEqual([{ circleId: circle.id, unread: 2 }]);

  const teacher = await chatAs(admin);
  const { messages } = await readUpTo(teacher, first);
  expect(messages.map(({ unread }) => unread)).toEqual([false, true, false]);
  await readUpTo(teacher, second);
  expect(await ok(admin.get('/me/unread'))).toEqual([]);
  const { conversations } = await ok(clientOf(server.url, link.token).get('/me/link'));
  expect(conversations.map(({ heardAt }) => heardAt)).toEqual([messages[2].sentAt, null]);
});

test('an open thread follows a praise as it is corrected, withdrawn and sent again', async () => {
  const { admin, student, link } = await scene();
  const hear = (fields) => ok(recite(admin, student, 0, { praise: true, ...range('67:1-67:12'), ...fields }));
  await hear({});
  const parent = await chatAs(link);
  const [{ id, text }] = (await parent.join(student.id)).messages;
  await hear(range('67:1-67:5'));
  expect(await parent.next()).toMatchObject({ type: 'message', id, text: expect.stringContaining('1–5') });
  await hear({ deleted: true });
  expect(await parent.next()).toEqual({ type: 'withdrawn', conversationId: student.id, id });
  await hear({});
  expect(await parent.next()).toMatchObject({ type: 'message', id, text });
});

test("messages count toward their sender's hourly storage", async () => {
  const own = await startTestServer({ storedMbPerHour: 0.01 });
  const { admin, circle } = await own.centre();
  const chat = await openChat(own.url, admin.accessToken);
  const answers = [];
  for (let count = 0; count < 4; count++) answers.push(await chat.say(circle.id, 'ن'.repeat(2000)));
  await own.close();
  expect([answers[0].type, answers[3].code]).toEqual(['message', 'too_much_stored']);
});

test('stopping the server closes its sockets', async () => {
  const own = await startTestServer();
  const chat = await openChat(own.url, (await own.signUp()).accessToken);
  await own.close();
  expect(await chat.closed).toBe(1001);
});
