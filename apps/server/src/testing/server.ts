import { openTestDatabase } from '@tasmee/db/testing';
import { addDays, stampAt } from '@tasmee/rules';
import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import { startServer } from '../server';

export const PASSWORD = 'a long test password';

/** Calls the API as one caller. A call resolves to `{ status, body }`, whatever the status. */
export function clientOf(url, token?) {
  const call = (method) => async (path, body?) => {
    const response = await fetch(url + path, {
      method,
      headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, body: text ? JSON.parse(text) : undefined };
  };
  return { get: call('GET'), post: call('POST'), put: call('PUT'), patch: call('PATCH'), delete: call('DELETE') };
}

/** The body of a call that has to succeed. */
export async function ok(call) {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`Expected success, got ${status}: ${JSON.stringify(body)}`);
  return body;
}

export const today = () => new Date().toISOString().slice(0, 10);
export const daysAgo = (days) => addDays(today(), -days);

let lastStamp = 0;
/** Now in UTC, and later than any stamp given before. */
export const stampNow = () => stampAt((lastStamp = Math.max(lastStamp + 1, Date.now())), 0);

/** Ways to set up through the API of the server at `url`. */
export function worldAt(url) {
  async function signUp(fields = {}) {
    const account = { email: `${randomUUID()}@example.test`, password: PASSWORD, name: 'Teacher', gender: 'male' };
    const session = await ok(clientOf(url).post('/auth/sign-up', { ...account, ...fields }));
    return { ...session, ...clientOf(url, session.accessToken), id: session.teacher.id };
  }

  /** An admin with levels of 20 and 30 pages and a circle that meets daily. */
  async function centre({ admin: adminFields = {}, facility: facilityFields = {} } = {}) {
    const admin = await signUp(adminFields);
    const facility = await ok(
      admin.post('/facilities', { name: 'Centre', type: 'centre', gradingMode: 'both', ...facilityFields }),
    );
    const levels = [
      await ok(admin.post('/levels', { name: 'L1', sizePages: 20 })),
      await ok(admin.post('/levels', { name: 'L2', sizePages: 30 })),
    ];
    const addCircle = (fields = {}) =>
      ok(admin.post('/circles', { name: 'Circle', weekdays: [0, 1, 2, 3, 4, 5, 6], remote: false, ...fields }));
    const circle = await addCircle();
    const plan = { circleId: circle.id, levelId: levels[0].id, planType: 'pages', dailyAmount: 1 };
    const enrol = (fields = {}) => ok(admin.post('/students', { name: 'Student', gender: 'male', ...plan, ...fields }));
    async function colleague(fields = {}) {
      const teacher = await signUp(fields);
      await ok(teacher.post('/facilities/join', { inviteCode: facility.inviteCode }));
      return teacher;
    }
    return { admin, facility, levels, circle, addCircle, enrol, colleague };
  }

  return { url, anonymous: clientOf(url), signUp, centre };
}

/** A real server on a free loopback port, over a fresh database. */
export async function startTestServer(options = {}) {
  const database = options.database ?? (await openTestDatabase());
  const logger = pino({ level: 'error' });
  const unlimited = { signUpsPerHour: 1e6, storedMbPerHour: 1e6 };
  const server = await startServer({ database, host: '127.0.0.1', port: 0, logger, ...unlimited, ...options });
  const close = async () => {
    await server.close();
    await database.close();
  };
  return { ...worldAt(server.url), database, close };
}
