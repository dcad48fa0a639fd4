import { expect, onTestFinished, test } from 'vitest';
import { clientOf, ok, startTestServer } from '../testing';
import { DEMO_ACCOUNT, seedDemo } from './seed';

test("the demo's teacher has a circle whose students recited their plan for a month", async () => {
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
  }
});
