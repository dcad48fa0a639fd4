import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { temporaryFolder } from '@tasmee/db/testing/folders';
import express from 'express';
import request from 'supertest';
import { beforeEach, expect, test } from 'vitest';
import { webApp } from '.';

const script = `_expo/entry-${'a'.repeat(32)}.js`;
let client;

beforeEach(async () => {
  // Packages are often installed below a hidden folder.
  const dir = join(temporaryFolder(), '.nvm');
  mkdirSync(join(dir, '_expo'), { recursive: true });
  writeFileSync(join(dir, 'index.html'), '<title>Tasmee</title>');
  writeFileSync(join(dir, 'service-worker.js'), '');
  writeFileSync(join(dir, script), 'start()');
  writeFileSync(join(dir, `${script}.br`), brotliCompressSync('start()'));
  const server = express().use(webApp(dir)).listen(0, '127.0.0.1');
  await new Promise((resolve) => server.once('listening', resolve));
  client = request(server);
  return () => server.close();
});

test('the root leads to the app', () => client.get('/').expect(302).expect('Location', '/app/'));

test.each(['/app', '/app/', '/app/circles/7?day=1'])('%s gives the page, which is always revalidated', async (path) => {
  const { headers } = await client.get(path).expect(200, '<title>Tasmee</title>').expect('Cache-Control', 'no-cache');
  expect(headers['content-security-policy']).toContain("script-src 'self' 'wasm-unsafe-eval';");
});

test('hashed files are cached for good, and sent compressed to those who accept it', async () => {
  const get = (encoding) => client.get(`/app/${script}`).set('Accept-Encoding', encoding).expect(200, 'start()');
  await get('gzip, br')
    .expect('Content-Encoding', 'br')
    .expect('Cache-Control', /immutable/);
  expect((await get('identity')).headers['content-encoding']).toBeUndefined();
});

test('the service worker is revalidated and may control the whole app', () =>
  client.get('/app/service-worker.js').expect('Cache-Control', 'no-cache').expect('Service-Worker-Allowed', '/app'));

test("a former release's script is not found", () => client.get('/app/_expo/entry-0.js').expect(404));

test('a malformed address is refused', () => client.get('/app/%E0%A4%A').expect(400));
