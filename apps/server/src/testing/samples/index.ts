import { routes } from '@tasmee/contract';
import { stampNow } from '..';
import { accountSamples } from './accounts';
import { chatSamples } from './chat';
import { facilitySamples } from './facility';
import { rosterSamples } from './roster';
import { teachingSamples } from './teaching';

/** A valid request for each route, naming an id wherever the route takes one. `chosen` is a create's own id. */
export const sampleRequests = (ids, secrets, editedAt = stampNow()) => ({
  ...accountSamples(secrets),
  ...facilitySamples(ids, secrets),
  ...teachingSamples(ids, editedAt),
  ...chatSamples(ids),
  ...rosterSamples(ids),
});

/** Sends a request shaped like a sample, and gives the answer as text. */
export async function sendRequest(server, name, caller, { id, date, kind, query, body, bytes }) {
  const { method, path } = routes[name];
  const address = path
    .replace(':id', () => id)
    .replace(':date', () => date)
    .replace(':kind', () => kind);
  const response = await fetch(`${server.url}${address}?${new URLSearchParams(query)}`, {
    method: method.toUpperCase(),
    headers: { 'content-type': 'application/json', ...(caller && { authorization: `Bearer ${caller.accessToken}` }) },
    body: method === 'get' ? undefined : (bytes ?? JSON.stringify(body)),
  });
  return { status: response.status, text: await response.text() };
}
