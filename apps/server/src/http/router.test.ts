import { routes } from '@tasmee/contract';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../testing';

const server = await startTestServer();
afterAll(server.close);

test('health answers once the database does', async () => {
  expect(await server.anonymous.get('/health')).toEqual({
    status: 200,
    body: { status: 'ok', mail: false, demo: null },
  });
});

test('the OpenAPI description lists every route', async () => {
  const { body } = await server.anonymous.get('/openapi.json');
  const described = Object.values(body.paths).flatMap((path) => Object.values(path).map((each) => each.operationId));
  expect(described.sort()).toEqual(Object.keys(routes).sort());
});

test("an unknown path is not found, in the browser's language", async () => {
  const response = await fetch(`${server.url}/nothing`, { headers: { 'accept-language': 'ar-SA,en;q=0.5' } });
  expect([response.status, await response.json()]).toEqual([404, { code: 'not_found', message: 'غير موجود.' }]);
});
