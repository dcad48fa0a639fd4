import { afterAll, expect, test } from 'vitest';
import { daysAgo, ok, startTestServer } from '../testing';
import { ACCESS_FACTS, accessAt } from './reach';

const server = await startTestServer();
afterAll(server.close);

const DAY = 86_400_000;

async function lost(give, take) {
  const { admin, addCircle, colleague } = await server.centre({ admin: { gender: 'female' } });
  const teacher = await colleague();
  const circle = await addCircle(give(teacher.id));
  const editedAt = Date.now() - 1;
  await ok(admin.patch(`/circles/${circle.id}`, take(admin.id)));
  async function access(time, now) {
    const [facts] = await server.database.query(`select ${ACCESS_FACTS} from circles c where id = $1`, [circle.id]);
    return accessAt(teacher, facts, time, now);
  }
  return { admin, teacher, circle, editedAt, access };
}

const handover = [(teacherId) => ({ teacherId }), (teacherId) => ({ teacherId })];

test.each([
  ['a handover', 'teacher', ...handover],
  [
    'a cover cut short',
    'cover',
    (teacherId) => ({ cover: { teacherId, until: daysAgo(-30) } }),
    () => ({ cover: null }),
  ],
  ['an assistant let go', 'cover', (id) => ({ assistantIds: [id] }), () => ({ assistantIds: [] })],
])('after %s, what was saved before it is taken for 14 days', async (_, right, give, take) => {
  const { editedAt, access } = await lost(give, take);
  const now = Date.now();
  expect(await access(editedAt, now + 13 * DAY)).toBe(right);
  expect(await access(editedAt, now + 15 * DAY)).toBeNull();
  expect(await access(now + 1, now + DAY)).toBeNull();
});

test('a cover that ran out counts from its own end, however late it is cleared', async () => {
  const { access } = await lost(
    (teacherId) => ({ cover: { teacherId, until: daysAgo(3) } }),
    () => ({ cover: null }),
  );
  const end = Date.parse(daysAgo(2));
  expect([await access(end - 1, Date.now()), await access(end, Date.now())]).toEqual(['cover', null]);
});

test.each([
  ['removal', ({ admin, teacher }) => admin.delete(`/teachers/${teacher.id}`)],
  [
    'a women-only mark',
    async ({ admin, circle }) => {
      const branch = await ok(admin.post('/branches', { name: 'Women', womenOnly: true }));
      return admin.patch(`/circles/${circle.id}`, { branchId: branch.id });
    },
  ],
])('%s ends that at once', async (_, end) => {
  const world = await lost(...handover);
  await ok(end(world));
  expect(await world.access(world.editedAt, Date.now())).toBeNull();
});
