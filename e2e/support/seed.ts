import { randomUUID } from 'node:crypto';

type Fields = Record<string, unknown>;
type Entity = Fields & { id: string; name: string };
interface Server {
  url: string;
}

/** Calls the API and gives the answer's body; any refusal throws. */
export function apiClient({ url }: Server, accessToken?: string) {
  return async <Body = Entity>(method: string, path: string, body?: unknown): Promise<Body> => {
    const response = await fetch(url + path, {
      method,
      headers: { 'Content-Type': 'application/json', ...(accessToken && { Authorization: `Bearer ${accessToken}` }) },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return (text ? JSON.parse(text) : undefined) as Body;
  };
}

/** A new account with no facility. */
export async function seedTeacher(server: Server, fields: Fields = {}) {
  const account = {
    email: `${randomUUID()}@example.com`,
    password: 'seven oft-repeated',
    name: 'Yusuf',
    gender: 'male',
    ...fields,
  };
  const { accessToken, teacher } = await apiClient(server)<{ accessToken: string; teacher: Entity }>(
    'POST',
    '/auth/sign-up',
    account,
  );
  return { ...teacher, ...account, accessToken, api: apiClient(server, accessToken) };
}

interface Seed {
  teacher?: Fields;
  facility?: Fields;
  levels?: Fields[];
  circle?: Fields;
  /** A name, or the fields that differ from a page a day on the first level. */
  students?: (string | Fields)[];
}

/** An admin with a facility, levels L1 (20 pages) and L2 (30), and a circle that meets every day. */
export async function seedCircle(server: Server, seed: Seed = {}) {
  const teacher = await seedTeacher(server, seed.teacher);
  const { api } = teacher;
  const facility = await api('POST', '/facilities', {
    name: 'Al-Noor Centre',
    type: 'centre',
    gradingMode: 'both',
    ...seed.facility,
  });
  const levels: Entity[] = [];
  for (const level of seed.levels ?? [
    { name: 'L1', sizePages: 20 },
    { name: 'L2', sizePages: 30 },
  ]) {
    levels.push(await api('POST', '/levels', level));
  }
  const circle = await api('POST', '/circles', {
    name: 'Fajr Circle',
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    remote: false,
    ...seed.circle,
  });
  const usual = {
    circleId: circle.id,
    gender: teacher.gender,
    levelId: levels[0]?.id,
    planType: 'pages',
    dailyAmount: 1,
  };
  const students: Entity[] = [];
  for (const student of seed.students ?? ['Ahmad', 'Bilal', 'Hamza']) {
    students.push(
      await api('POST', '/students', { ...usual, ...(typeof student === 'string' ? { name: student } : student) }),
    );
  }
  return { teacher, api, facility, levels, circle, students };
}

/** The date in the tests' time zone, some days from today. */
export const day = (offset = 0) =>
  new Date(Date.now() + offset * 86_400_000).toLocaleDateString('en-CA', { timeZone: 'Asia/Riyadh' });

/** Records a recitation as if it had been entered on its own day, `offset` days from today. */
export function seedRecitation(
  api: ReturnType<typeof apiClient>,
  student: { id: string },
  offset: number,
  fields: Fields = {},
) {
  const usual = { achievedPages: 1, mistakes: 0, hesitations: 0, editedAt: `${day(offset)}T00:00:00+03:00` };
  return api('PUT', `/students/${student.id}/recitations/${day(offset)}`, { ...usual, ...fields });
}

export const seedMark = (api: ReturnType<typeof apiClient>, student: { id: string }, offset: number, status: string) =>
  api('PUT', `/students/${student.id}/attendance/${day(offset)}`, {
    status,
    editedAt: `${day(offset)}T00:00:00+03:00`,
  });
