import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { ok, startTestServer } from '../testing';

const server = await startTestServer();
afterAll(server.close);

const namesAndOrder = (levels) => levels.map(({ order, name }) => `${order} ${name}`);

test('levels are added at the end, reordered, and stay numbered without gaps', async () => {
  const { admin, levels } = await server.centre();
  const third = await ok(admin.post('/levels', { name: 'L3', sizePages: 2.5 }));
  const ordered = await ok(admin.put('/levels/order', { ids: [third.id, levels[0].id, levels[1].id] }));
  expect(namesAndOrder(ordered)).toEqual(['1 L3', '2 L1', '3 L2']);

  expect((await admin.delete(`/levels/${levels[0].id}`)).status).toBe(204);
  await ok(admin.post('/levels', { name: 'L4', sizePages: 1 }));
  expect(await ok(admin.patch(`/levels/${third.id}`, { name: 'First' }))).toMatchObject({ sizePages: 2.5 });
  expect(namesAndOrder(await ok(admin.get('/levels')))).toEqual(['1 First', '2 L2', '3 L4']);
  expect((await admin.patch(`/levels/${levels[0].id}`, { name: 'Gone' })).status).toBe(404);
});

test('levels added at the same moment each get their own place, and a retry adds none', async () => {
  const { admin } = await server.centre();
  const bodies = ['A', 'B', 'C'].map((name) => ({ id: randomUUID(), name, sizePages: 1 }));
  await Promise.all([...bodies, ...bodies].map((body) => ok(admin.post('/levels', body))));
  expect((await ok(admin.get('/levels'))).map(({ order }) => order)).toEqual([1, 2, 3, 4, 5]);
});

test('an order must name each level once', async () => {
  const { admin, levels } = await server.centre();
  for (const ids of [[], [levels[1].id], [levels[1].id, levels[1].id]])
    expect((await admin.put('/levels/order', { ids })).body.code).toBe('levels_changed');
  expect(await ok(admin.get('/levels'))).toEqual(levels);
});

async function juzCentre(direction, fields = {}) {
  const admin = await server.signUp(fields);
  await ok(admin.post('/facilities', { name: 'Centre', type: 'centre', gradingMode: 'both' }));
  const levels = await ok(admin.post('/levels/juz', { direction }));
  return { admin, levels, follows: async () => (await ok(admin.get('/facility'))).levelsFollow };
}

test("the juz preset is named in the reader's language, and only starts an empty list", async () => {
  const { admin, levels, follows } = await juzCentre('backward', { locale: 'ar' });
  expect(levels).toHaveLength(30);
  expect(levels[0]).toMatchObject({ order: 1, name: 'الجزء 30', sizePages: 23 });
  expect(await follows()).toBe('backward');
  expect(await ok(admin.post('/levels/juz', { direction: 'backward' }))).toEqual(levels);
  expect((await admin.post('/levels/juz', { direction: 'forward' })).body.code).toBe('levels_exist');
});

test('levels stop following the mushaf once one of them moves', async () => {
  const { admin, levels, follows } = await juzCentre('forward');
  const ids = levels.map(({ id }) => id);
  await ok(admin.put('/levels/order', { ids }));
  await ok(admin.delete(`/levels/${ids.pop()}`));
  expect(await follows()).toBe('forward');
  await ok(admin.delete(`/levels/${ids.shift()}`));
  expect(await follows()).toBeNull();

  await ok(admin.patch('/facility', { levelsFollow: 'forward' }));
  await ok(admin.put('/levels/order', { ids: ids.reverse() }));
  expect(await follows()).toBeNull();
});

test('primers stand before the juz, whenever they are added', async () => {
  const admin = await server.signUp();
  await ok(admin.post('/facilities', { name: 'Centre', type: 'centre', gradingMode: 'both' }));
  const addPrimer = (name) => ok(admin.post('/levels', { name, sizePages: 32, primer: true }));
  const first = await addPrimer('Qaida');
  await ok(admin.post('/levels/juz', { direction: 'forward', juzOrder: [30] }));
  await addPrimer('Iqra');
  await ok(admin.post('/levels', { name: 'Revision', sizePages: 10 }));
  await ok(admin.delete(`/levels/${first.id}`));

  const levels = await ok(admin.get('/levels'));
  expect(levels.map(({ juz }) => juz)).toEqual([null, ...Array.from({ length: 30 }, (_, index) => index + 1), null]);
  expect(levels[0]).toMatchObject({ name: 'Iqra', order: 1, primer: true });
  expect(await ok(admin.get('/facility'))).toMatchObject({
    levelsFollow: 'forward',
    juzOrder: [30],
    reviewGradePages: 5,
  });
  expect((await admin.patch('/facility', { juzOrder: [30, 30] })).status).toBe(400);
});

test.each([
  ['resizing', (admin, [first]) => admin.patch(`/levels/${first}`, { sizePages: 10 })],
  ['reordering', (admin, ids) => admin.put('/levels/order', { ids: ids.toReversed() })],
  ['deleting', (admin, ids) => admin.delete(`/levels/${ids.at(-1)}`)],
])('%s a juz makes them all ordinary levels, and renaming does not', async (_, change) => {
  const { admin, levels } = await juzCentre('backward');
  expect(await ok(admin.patch(`/levels/${levels[0].id}`, { name: 'Amma', sizePages: 23 }))).toMatchObject({ juz: 30 });
  await ok(
    change(
      admin,
      levels.map(({ id }) => id),
    ),
  );
  expect((await ok(admin.get('/levels'))).filter(({ juz }) => juz !== null)).toEqual([]);
});
