import { expect, onTestFinished, test } from 'vitest';
import { clientOf, ok, startTestServer } from '../testing';
import { DEMO_ACCOUNT, seedDemo } from './seed';

test("the demo's teacher has a circle whose students recited and reviewed their plan for a month", async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  await seedDemo(server.url);

  const teacher = clientOf(server.url, (await ok(server.anonymous.post('/auth/sign-in', DEMO_ACCOUNT))).accessToken);
  const [circle] = await ok(teacher.get('/circles'));
  const students = await ok(teacher.get(`/circles/${circle.id}/students`));
  expect(students).toHaveLength(12);
  for (const { id } of students) {
    const recitations = await ok(teacher.get(`/students/${id}/recitations`));
    expect(recitations.length).toBeGreaterThan(20);
    expect(new Set(recitations.map(({ quantityPct }) => quantityPct))).toEqual(new Set([100]));
    expect((await ok(teacher.get(`/students/${id}/reviews`))).length).toBeGreaterThan(15);
  }
  expect(students.filter(({ memorised }) => memorised.length > 2).length).toBeGreaterThanOrEqual(3);
  expect(await ok(teacher.get(`/students/${students[4].id}/weak-places`))).not.toEqual([]);
});
