import { createResetLink } from '../accounts/reset';
import { ok, stampNow, today } from '.';

/** Every text that belongs to a student of the scene holds this word. */
export const PRIVATE = 'Confidential';

/** One of everything that a request can name, set up by `admin` for `teacher`. */
export async function furnish({ admin, facility, levels, addCircle, enrol }, teacher, { word, womenOnly = false }) {
  const branch = await ok(admin.post('/branches', { name: 'Branch', womenOnly }));
  const placed = { teacherId: teacher.id, branchId: branch.id };
  const circle = await addCircle({ ...placed, remote: true, meetingUrl: `https://meet.example.test/${word}` });
  const pupil = { circleId: circle.id, gender: 'female', name: word, parentName: word, parentContact: word };
  const [student, archived] = [await enrol({ ...pupil, positionPages: 20 }), await enrol(pupil)];
  const path = `/students/${student.id}`;
  const recitation = { achievedPages: 0.5, mistakes: 1, hesitations: 0, note: word, praise: true };
  await ok(teacher.put(`${path}/recitations/${today()}`, { ...recitation, editedAt: stampNow() }));
  const correction = await ok(teacher.post(`${path}/corrections`, { pages: 1, reason: word }));
  await ok(teacher.post(`${path}/parent-link`));
  await ok(teacher.post(`/students/${archived.id}/archive`));
  const made = {
    facility,
    branch,
    spareBranch: await ok(admin.post('/branches', { name: 'Spare', womenOnly })),
    circle,
    spareCircle: await addCircle(placed),
    level: levels[0],
    spareLevel: levels[1],
    teacher,
    admin,
    student,
    archived,
    correction,
  };
  return Object.fromEntries(Object.entries(made).map(([key, { id }]) => [key, id]));
}

/** A society with a women-only circle, and whoever may rightly call each route on it. */
export async function buildScene(server) {
  const society = await server.centre({ admin: { gender: 'female' }, facility: { type: 'society' } });
  const teacher = await society.colleague({ gender: 'female' });
  const ids = await furnish(society, teacher, { word: PRIVATE, womenOnly: true });
  const [newcomer, founder] = [await server.signUp(), await server.signUp()];
  const { inviteCode } = await ok(founder.post('/facilities', { name: 'New', type: 'centre', gradingMode: 'both' }));
  const { email } = newcomer.teacher;
  const resetToken = new URL(await createResetLink(server.database, email, server.url)).searchParams.get('token');

  const byTeacher = { listConversations: teacher, createMemberLink: teacher, revokeMemberLink: teacher };
  const link = await ok(teacher.post(`/students/${ids.student}/parent-link`));
  const byParent = { openMemberLink: { accessToken: link.token }, readProgress: { accessToken: link.token } };
  const departing = { leaveFacility: teacher, deleteAccount: teacher };
  const starting = { createFacility: newcomer, joinFacility: newcomer, createJuzLevels: founder };
  return {
    society,
    ids,
    credentials: { email, refreshToken: newcomer.refreshToken, resetToken, inviteCode },
    rightfulCaller: (name) => ({ ...byTeacher, ...byParent, ...departing, ...starting })[name] ?? society.admin,
  };
}

/** Remembers the database as it is now, so that each request can meet the same state. */
export async function freeze(database) {
  const listed = await database.query(`select tablename from pg_tables where schemaname = 'public' order by 1`);
  const all = listed.map(({ tablename }) => tablename);
  const forEach = (tables, statement) => database.query(`do $$ begin ${tables.map(statement).join(' ')} end $$`);
  await database.query('create schema frozen');
  await forEach(all, (table) => `create table frozen.${table} as table ${table};`);

  // Comparing every table costs several times what a request does, so each statement notes the table that it writes to.
  await database.query('create table frozen.written (name text)');
  await database.query(`create function frozen.note() returns trigger language plpgsql
    as $$ begin insert into frozen.written values (tg_table_name); return null; end $$`);
  await forEach(
    all,
    (table) =>
      `create trigger note after insert or update or delete or truncate on ${table} execute function frozen.note();`,
  );

  const difference = (table, from, to) =>
    `select '${table}' as table, ${from === 'frozen'} as old, to_jsonb(t) as row
      from (table ${from}.${table} except table ${to}.${table}) t`;
  const changesIn = (table) => [difference(table, 'public', 'frozen'), difference(table, 'frozen', 'public')];
  const refill = (table) => `set local session_replication_role = replica;
    delete from ${table}; insert into ${table} table frozen.${table};`;

  /** Puts everything back, and gives the old and new form of each row that had changed. */
  return async function rewind() {
    const notes = await database.query('delete from frozen.written returning name');
    const written = all.filter((table) => notes.some(({ name }) => name === table));
    if (written.length === 0) return [];
    const changed = await database.query(written.flatMap(changesIn).join(' union all '), []);
    const touched = written.filter((name) => changed.some(({ table }) => table === name));
    if (touched.length > 0) await forEach(touched, refill);
    return changed;
  };
}
