import { reloadAppAsync } from 'expo';
import { chooseServer, databaseName, serverAddress } from '@/services/api/address';
import { readInvite, waitingCode } from '@/services/invite';
import { act, openApp, press, router, screen, server, type, waitFor } from '@/testing/screens';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

test("an invite's link moves the app to its server, with a database of its own and the code waiting", async () => {
  // The test's server, as if the app had been built for another.
  await openApp();
  await chooseServer('https://built-in.example.org');
  const before = databaseName();
  await press(/^Server: /);
  await type('Invite link', 'ABC234');
  await press('Continue');
  await screen.findByText(/This is not an invite link/);

  await act(() => router.replace({ pathname: '/invite', params: { server: server.url, code: 'ABC234' } }));
  await press('Continue');
  await screen.findByText(`Use ${new URL(server.url).host}?`);
  expect(reloadAppAsync).not.toHaveBeenCalled();
  await press('Use this server');
  await waitFor(() => expect(reloadAppAsync).toHaveBeenCalled());
  expect([serverAddress(), waitingCode.get()]).toEqual([server.url, 'ABC234']);
  expect(databaseName()).not.toBe(before);
});

test.each([
  ['https://noor.example.org/app/invite?code=ABC234', 'https://noor.example.org', 'ABC234'],
  [
    'للانضمام: \u2068https://noor.example.org:8443/app/invite?code=ABC234\u2069',
    'https://noor.example.org:8443',
    'ABC234',
  ],
  [' Noor.example.org/app/ ', 'https://noor.example.org', null],
  ['https://noor.example.org@other.example.org', 'https://other.example.org', null],
])('%s is read', (text, address, code) => expect(readInvite(text)).toEqual({ server: address, code }));

test('a release takes no server without https', () => {
  jest.replaceProperty(globalThis, '__DEV__', false);
  expect(['http://noor.example.org', 'two words.', ''].map(readInvite)).toEqual([null, null, null]);
  jest.replaceProperty(globalThis, '__DEV__', true);
});
