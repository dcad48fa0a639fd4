import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { temporaryFolder } from '@tasmee/db/testing/folders';
import express from 'express';
import { beforeEach, expect, test } from 'vitest';
import { webApp } from '.';

const script = `_expo/entry-${'a'.repeat(32)}.js`;
let get;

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
  get = (path, headers) => fetch(`http://127.0.0.1:${server.address().port}${path}`, { headers, redirect: 'manual' });
  return () => server.close();
});

test('the root leads to the app', async () => {
  expect((await get('/')).headers.get('location')).toBe('/app/');
});

test.each(['/app', '/app/', '/app/circles/7?day=1'])('%s gives the page, which is always revalidated', async (path) => {
  const response = await get(path);
  expect(await response.text()).toBe('<title>Tasmee</title>');
  expect(response.headers.get('cache-control')).toBe('no-cache');
  expect(response.headers.get('content-security-policy')).toContain("script-src 'self' 'wasm-unsafe-eval';");
});

test.each([
  ['gzip, br', 'br'],
  ['identity', null],
])('a hashed file is cached for good, and a browser that accepts %s gets %s', async (accepted, sent) => {
  const response = await get(`/app/${script}`, { 'accept-encoding': accepted });
  expect(await response.text()).toBe('start()');
  expect(response.headers.get('content-encoding')).toBe(sent);
  expect(response.headers.get('cache-control')).toContain('immutable');
});

test('the service worker is revalidated and may control the whole app', async () => {
  const { headers } = await get('/app/service-worker.js');
  expect(Object.fromEntries(headers)).toMatchObject({ 'cache-control': 'no-cache', 'service-worker-allowed': '/app' });
});

test.each([
  ["a former release's script", '/app/_expo/entry-0.js', 404],
  ['a malformed address', '/app/%E0%A4%A', 400],
])('%s is not answered with the page', async (_name, path, status) => {
  expect((await get(path)).status).toBe(status);
});
