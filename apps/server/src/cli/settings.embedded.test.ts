import { resolve } from 'node:path';
import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('with nothing set, the server is private to this computer and keeps its data beside it', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: ' ' })).toEqual({
    location: { dir: resolve('data') },
    backupFolder: resolve('data/backups'),
    logLevel: 'info',
    server: { host: '127.0.0.1', port: 4000, closedToNewFacilities: false },
  });
});

test('settings are read as people type them', () => {
  const env = { PORT: ' 8080\r', PUBLIC_URL: 'https://Tasmee.example.org/', DATABASE_URL: 'postgresql:///tasmee' };
  expect(readSettings(env)).toMatchObject({
    location: { url: 'postgresql:///tasmee' },
    server: { port: 8080, publicUrl: 'https://tasmee.example.org' },
  });
  expect(
    readSettings({ NEW_FACILITIES: 'closed', SIGN_UPS_PER_HOUR: '5', STORED_MB_PER_HOUR: '70' }).server,
  ).toMatchObject({ closedToNewFacilities: true, signUpsPerHour: 5, storedMbPerHour: 70 });
  expect(readSettings({ TRUST_PROXY: '1' }).server.trustProxy).toBe(1);
  expect(readSettings({ TRUST_PROXY: 'loopback, 10.0.0.0/8' }).server.trustProxy).toBe('loopback, 10.0.0.0/8');
});

test.each([
  ['PORT', '80a', 'PORT must be a whole number'],
  ['PORT', '70000', 'PORT must be a whole number'],
  ['DATABASE_URL', 'mysql://user:secret@localhost/x', 'DATABASE_URL must be an address like postgres://'],
  ['PUBLIC_URL', 'tasmee.example.org', 'PUBLIC_URL must be an address like https://'],
  ['PUBLIC_URL', 'https://example.org/tasmee', 'PUBLIC_URL must have no path'],
  ['SMTP_URL', 'user:secret@localhost', 'SMTP_URL must be an address like smtps://'],
  ['SMTP_URL', 'smtp://user:secret@localhost', 'SMTP_URL needs PUBLIC_URL'],
  ['STORED_MB_PER_HOUR', '0', 'STORED_MB_PER_HOUR must be a whole number above 0'],
  // Trusting every hop would let any caller choose the address that rate limits count.
  ['TRUST_PROXY', 'true', 'TRUST_PROXY must be the number of proxies'],
])('%s=%s is refused by name, without echoing secrets', (name, value, message) => {
  expect(() => readSettings({ [name]: value })).toThrow(message);
  expect(() => readSettings({ [name]: value })).not.toThrow('secret');
});
