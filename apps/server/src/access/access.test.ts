import { routes } from '@tasmee/contract';
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { clientOf, daysAgo, ok, stampNow, startTestServer } from '../testing';
import { sampleRequests, sendRequest } from '../testing/samples';
import { buildScene, freeze, furnish, PRIVATE } from '../testing/scene';

const server = await startTestServer();
afterAll(server.close);

const { society, ids: target, credentials, rightfulCaller } = await buildScene(server);
const { admin } = society;
const female = { gender: 'female' };

const elsewhere = await server.centre({ admin: female });
const [colleague, cover, removed] = await Promise.all([female, female, female].map(society.colleague));
const supervisor = await society.colleague(female);
const man = await society.colleague();
const ownThings = (centre, teacher) => furnish(centre, teacher, { word: 'Own' });

const supervised = await ownThings(society, await society.colleague(female));

const classmate = await society.enrol({ circleId: target.circle, ...female });
const { token } = await ok(rightfulCaller('createMemberLink').post(`/students/${classmate.id}/parent-link`));
const parent = { accessToken: token, ...clientOf(server.url, token) };

const STUDENTS = ['student', 'archived', 'correction'];
const CIRCLES = [...STUDENTS, 'circle', 'spareCircle'];
const EVERYTHING = Object.keys(target);

/** `hidden` is what must seem not to exist, and `own` the ids that this caller may rightly use. */
const outsiders = {
  'a signed-out caller': { caller: null, hidden: EVERYTHING, own: target },
  "another facility's admin": {
    caller: elsewhere.admin,
    hidden: EVERYTHING,
    own: await ownThings(elsewhere, await elsewhere.colleague(female)),
  },
  "a colleague who is not the circle's teacher": {
    caller: colleague,
    hidden: CIRCLES,
    own: await ownThings(society, colleague),
  },
  'a cover whose date has passed': { caller: cover, hidden: CIRCLES, own: await ownThings(society, cover) },
  "another branch's supervisor, who assists in it too": { caller: supervisor, hidden: CIRCLES, own: supervised },
  "a classmate's parent": { caller: parent, hidden: STUDENTS, own: target },
  'a male admin facing a women-only branch': { caller: man, hidden: STUDENTS, own: await ownThings(society, man) },
  'a removed teacher': { caller: removed, hidden: EVERYTHING, own: target },
};

await ok(admin.patch(`/teachers/${man.id}`, { isAdmin: true }));
await ok(admin.patch(`/teachers/${supervisor.id}`, { supervises: [supervised.branch, supervised.spareBranch] }));
await ok(admin.patch(`/circles/${supervised.circle}`, { assistantIds: [supervisor.id] }));
// The colleague has been both.
for (const holds of [true, false]) {
  await ok(admin.patch(`/teachers/${colleague.id}`, { supervises: holds ? [target.branch] : [] }));
  await ok(admin.patch(`/circles/${target.circle}`, { assistantIds: holds ? [colleague.id] : [] }));
}
await ok(admin.patch(`/circles/${target.circle}`, { assistantIds: [removed.id] }));
await ok(admin.patch(`/circles/${target.spareCircle}`, { teacherId: removed.id }));
await ok(admin.delete(`/teachers/${removed.id}`));
const lapsed = { teacherId: cover.id, until: daysAgo(1) };
await ok(admin.patch(`/circles/${target.circle}`, { cover: lapsed }));
await ok(admin.patch(`/circles/${target.spareCircle}`, { teacherId: target.teacher }));
const { inviteCode } = await ok(admin.get('/facility'));
const rewind = await freeze(server.database);

const [chosen, editedAt] = [randomUUID(), stampNow()];
const sampleOf = (name, ids) => sampleRequests({ chosen, ...ids }, credentials, editedAt)[name];
const names = Object.keys(routes);

test.each(names)('%s has a sample that names each of its ids, and works for a rightful caller', async (name) => {
  const sample = sampleOf(name, target);
  expect(sample, 'add this route to testing/samples.ts').toBeDefined();
  for (const part of ['body', 'query']) {
    const idFields = Object.keys(routes[name][part]?.shape ?? {}).filter((field) => /^ids?$|Ids?$/.test(field));
    expect(Object.keys(sample[part] ?? {})).toEqual(expect.arrayContaining(idFields));
  }
  const { status, text } = await sendRequest(server, name, rightfulCaller(name), sample);
  await rewind();
  expect(status, text).toBeLessThan(300);
  expect(text).not.toContain('"refused"');
});

/** The sample with the target's ids put in: all at once, one at a time, and as a create's own id. */
function attemptsOn(name, { own, hidden }) {
  const swaps = [target, ...EVERYTHING.map((key) => ({ [key]: target[key] }))];
  const reuses = hidden.map((key) => ({ chosen: target[key] }));
  const samples = [...swaps, ...reuses].map((ids) => JSON.stringify(sampleOf(name, { ...own, ...ids })));
  // Only a head names a cover or assistants, so without them a colleague's attempt gets further.
  const uncovered = samples.map((sample) => sample.replace(/,"cover":\{.*?\}|,"assistantIds":\[.*?\]/g, ''));
  return [...new Set([...samples, ...uncovered])];
}

/** The changed rows that this outsider had no right to change. */
function trespasses(changed, name, { caller, hidden }) {
  const mentions = (row, keys) => keys.some((key) => JSON.stringify(row).includes(target[key]));
  return changed.filter(({ table, row, old }) => {
    // An admin may take a circle from its teacher, which ends her links.
    if (caller === man && table === 'member_links' && (old || row.token_hash === null)) return false;
    if (caller === man) return mentions(row, STUDENTS) || (table === 'students' && mentions(row, CIRCLES));
    const left = ['leaveFacility', 'deleteAccount'].includes(name);
    const ownPartEnded = left && (table === 'ended_rights' || (caller === cover && table === 'circles'));
    return !ownPartEnded && (mentions(row, hidden) || Object.values(target).includes(row.id));
  });
}

const withoutIdsAndTimes = ({ status, text }) => ({
  status,
  text: text.replace(/[0-9a-f]{8}-[0-9a-f-]{27}|"(serverTime|createdAt|cursor)":"[^"]*"/g, ''),
});

describe.each(Object.entries(outsiders))('%s', (_, outsider) => {
  const { caller, hidden } = outsider;
  const hiddenIds = hidden.map((key) => target[key]);
  const secrets = [PRIVATE, ...hiddenIds, ...(caller === man ? [] : [inviteCode])];

  test.each(names)('reads and changes nothing through %s', async (name) => {
    for (const attempt of attemptsOn(name, outsider)) {
      const request = JSON.parse(attempt);
      const reply = await sendRequest(server, name, caller, request);
      const afterwards = caller && reply.status < 300 && (await caller.get(`/students/${target.student}`));
      // A branch may share its id with a student, say, without harm: then only what was there before matters.
      const reusesId = [request.body, ...(request.body?.changes ?? [])].some((made) => hiddenIds.includes(made?.id));
      const changed = (await rewind()).filter(({ old }) => old || !reusesId);
      expect(trespasses(changed, name, outsider), attempt).toEqual([]);

      expect(reply.status, attempt).toBeLessThan(500);
      if (afterwards) expect([401, 404], attempt).toContain(afterwards.status);
      if (!caller && routes[name].openTo !== 'anyone') expect(reply.status).toBe(401);
      if ([colleague, cover, supervisor].includes(caller) && routes[name].openTo === 'admin')
        expect(reply.status).toBe(403);
      for (const secret of secrets.filter((each) => !attempt.includes(each)))
        expect(reply.text, attempt).not.toContain(secret);

      // A create's own id cannot be both taken and free; everywhere else a hidden id answers as an unknown one.
      const unknown = attempt.replace(new RegExp(hiddenIds.join('|'), 'g'), () => randomUUID());
      if (unknown === attempt || reusesId) continue;
      const control = await sendRequest(server, name, caller, JSON.parse(unknown));
      await rewind();
      expect(withoutIdsAndTimes(reply), attempt).toEqual(withoutIdsAndTimes(control));
    }
  });
});

test.each([
  ['createCircle', 'student'],
  ['createStudent', 'circle'],
  ['createStudent', 'teacher'],
])("%s cannot take a %s's id, which chat would confuse", async (name, key) => {
  const { caller, own } = outsiders["another facility's admin"];
  const [byStranger, byAdmin] = [
    await sendRequest(server, name, caller, sampleOf(name, { ...own, chosen: target[key] })),
    await sendRequest(server, name, admin, sampleOf(name, { ...target, chosen: target[key] })),
  ];
  expect(await rewind()).toEqual([]);
  for (const { status } of [byStranger, byAdmin]) expect([400, 404]).toContain(status);
});
