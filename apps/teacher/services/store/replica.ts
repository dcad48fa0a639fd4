import { BEFORE_ALL_DAYS, mergeDays, type Day, type Profile, type StudentDay, type StudentState } from '@tasmee/rules';
import { watched } from '../watched';
import type { LocalDatabase, Reading, Transaction } from './database';
import { KEPT_FOR_RESTORE_MS } from './unsent';

/** A student as a pull brings them. Unless it is `whole`, `days` holds only those that changed. */
export interface PulledStudent extends StudentState {
  whole: boolean;
}

export interface PulledCircle {
  id: string;
  /** All of its students that a phone keeps: the active, and the recently archived. */
  studentIds: string[];
  students: PulledStudent[];
  erasedIds: string[];
}

export interface StudentOnDay extends Pick<Profile, 'id' | 'circleId' | 'status'> {
  day: StudentDay | undefined;
}

const LISTED = '(select value from json_each(?2))';

/** The phone's copy of what the server holds. Students stay in memory once read, so a tap never parses history. */
export class Replica {
  /** Rises with every change. */
  readonly revision = watched(0);
  private readonly loaded = new Map<string, StudentState | null>();
  private readonly members = new Map<string, string[]>();
  private oneDay: { date: Day; students: StudentOnDay[] } | null = null;

  constructor(private readonly owner: string) {}

  /** The archived are among them. */
  async idsIn({ all }: Reading, circleId: string): Promise<string[]> {
    let ids = this.members.get(circleId);
    if (!ids) {
      const sql = 'select id from students where owner = ? and circle_id = ? and left_at is null';
      ids = (await all<{ id: string }>(sql, this.owner, circleId)).map(({ id }) => id);
      this.members.set(circleId, ids);
    }
    return ids;
  }

  /** Those of `ids` that this phone holds and does not hide. Each is replaced, never changed in place. */
  async students(reading: Reading, ids: readonly string[]): Promise<Map<string, StudentState>> {
    const missing = ids.filter((id) => !this.loaded.has(id));
    if (missing.length > 0) {
      const found = await this.read(reading, `left_at is null and id in ${LISTED}`, JSON.stringify(missing));
      for (const id of missing) this.loaded.set(id, null);
      for (const state of found) this.loaded.set(state.profile.id, state);
    }
    return new Map(ids.flatMap((id) => (this.loaded.get(id) ? [[id, this.loaded.get(id)!] as const] : [])));
  }

  /** The hidden included. */
  everyone(reading: Reading): Promise<StudentState[]> {
    return this.read(reading, 'true');
  }

  /** Every student's record of one day, without reading their histories. */
  async everyoneOn({ all }: Reading, date: Day): Promise<StudentOnDay[]> {
    if (this.oneDay?.date === date) return this.oneDay.students;
    const rows = await all<Omit<StudentOnDay, 'day'> & { day: string | null }>(
      `select id, circle_id as circleId, status, day from students s
      left join days d on d.owner = s.owner and d.student_id = s.id and d.date = ?2
      where s.owner = ?1 and left_at is null`,
      this.owner,
      date,
    );
    const students = rows.map((row) => ({ ...row, day: row.day ? (JSON.parse(row.day) as StudentDay) : undefined }));
    this.oneDay = { date, students };
    return students;
  }

  /** Takes one page of a pull. `fedIds` are all the circles that the feed covers. */
  async apply(tx: Transaction, fedIds: readonly string[], circles: readonly PulledCircle[], now: number) {
    const changed = circles.flatMap(({ students }) => students);
    const { left, dropped } = await this.departures(tx, fedIds, circles);
    if (changed.length + left.length + dropped.length === 0) return;

    await this.remove(tx, [...dropped, ...changed.filter(({ whole }) => whole).map(({ profile }) => profile.id)]);
    if (left.length > 0) {
      const sql = `update students set left_at = ?3 where owner = ?1 and id in ${LISTED}`;
      await tx.run(sql, this.owner, JSON.stringify(left), String(now));
    }
    await insertStudents(tx, this.owner, changed);

    this.afterCommit(tx, () => {
      for (const id of [...left, ...dropped]) this.loaded.delete(id);
      for (const { whole, days, ...head } of changed) {
        const earlier = whole ? [] : this.loaded.get(head.profile.id)?.days;
        const recent = earlier && mergeDays(earlier, days).filter(({ date }) => date >= head.baseline.before);
        if (recent) this.loaded.set(head.profile.id, { ...head, days: recent });
        else this.loaded.delete(head.profile.id);
      }
    });
  }

  /** Drops those who have been hidden for long enough. */
  async forgetHidden(database: LocalDatabase, now: number): Promise<void> {
    const sql = 'select id from students where owner = ? and left_at < cast(? as integer)';
    const rows = await database.read(({ all }) =>
      all<{ id: string }>(sql, this.owner, String(now - KEPT_FOR_RESTORE_MS)),
    );
    if (rows.length > 0)
      await database.write((tx) =>
        this.remove(
          tx,
          rows.map(({ id }) => id),
        ),
      );
  }

  async clear(tx: Transaction): Promise<void> {
    for (const table of ['days', 'students']) await tx.run(`delete from ${table} where owner = ?`, this.owner);
    this.afterCommit(tx, () => this.loaded.clear());
  }

  private async read({ all }: Reading, condition: string, ...params: string[]): Promise<StudentState[]> {
    const rows = await all<{ student: string; days: string | null }>(
      `select student, (select group_concat(day) from days where owner = s.owner and student_id = s.id) as days
      from students s where owner = ?1 and ${condition}`,
      this.owner,
      ...params,
    );
    return rows.map(({ student, days }) => ({
      ...(JSON.parse(student) as Omit<StudentState, 'days'>),
      days: mergeDays([], JSON.parse(`[${days ?? ''}]`) as StudentDay[]),
    }));
  }

  /** `left`: their circle left the feed, or they left it for one that this page does not bring. */
  private async departures(tx: Reading, fedIds: readonly string[], circles: readonly PulledCircle[]) {
    const held = await tx.all<{ id: string; circleId: string; leftAt: number | null }>(
      'select id, circle_id as circleId, left_at as leftAt from students where owner = ?',
      this.owner,
    );
    const fed = new Set(fedIds);
    const relisted = new Set(circles.map(({ id }) => id));
    const listed = new Set(circles.flatMap(({ studentIds }) => studentIds));
    const erased = new Set(circles.flatMap(({ erasedIds }) => erasedIds));
    const [left, dropped]: [string[], string[]] = [[], []];
    for (const { id, circleId, leftAt } of held.filter((student) => !listed.has(student.id))) {
      if (erased.has(id)) dropped.push(id);
      else if (leftAt === null && (!fed.has(circleId) || relisted.has(circleId))) left.push(id);
    }
    return { left, dropped };
  }

  private async remove(tx: Transaction, ids: string[]) {
    if (ids.length === 0) return;
    await tx.run(`delete from days where owner = ?1 and student_id in ${LISTED}`, this.owner, JSON.stringify(ids));
    await tx.run(`delete from students where owner = ?1 and id in ${LISTED}`, this.owner, JSON.stringify(ids));
  }

  private afterCommit(tx: Transaction, effect: () => void) {
    tx.onCommit(() => {
      effect();
      this.members.clear();
      this.oneDay = null;
      this.revision.set(this.revision.get() + 1);
    });
  }
}

/** Stores each student with the days given, and forgets the days that their baseline now sums up. */
export async function insertStudents(tx: Transaction, owner: string, students: readonly StudentState[]) {
  if (students.length === 0) return;
  const byId = (part: (state: StudentState) => unknown) =>
    JSON.stringify(Object.fromEntries(students.map((state) => [state.profile.id, part(state)])));
  await tx.run(
    `replace into students (owner, id, circle_id, status, student)
    select ?, key, value ->> '$.profile.circleId', value ->> '$.profile.status', value from json_each(?)`,
    owner,
    byId(({ profile, baseline, adjustments }) => ({ profile, baseline, adjustments })),
  );
  await tx.run(
    `replace into days select ?, s.key, d.value ->> 'date', d.value from json_each(?) s, json_each(s.value) d`,
    owner,
    byId(({ days }) => days),
  );
  if (students.every(({ baseline }) => baseline.before === BEFORE_ALL_DAYS)) return;
  await tx.run(
    `delete from days where rowid in (select d.rowid from json_each(?2) s cross join days d
      on d.owner = ?1 and d.student_id = s.key and d.date < s.value)`,
    owner,
    byId(({ baseline }) => baseline.before),
  );
}
