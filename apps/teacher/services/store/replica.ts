import type { AdjustmentEntry, Changes, StudentProfile } from '@tasmee/contract';
import { mergeDays, type Baseline, type Day, type StudentDay } from '@tasmee/rules';
import { watched } from '../watched';
import type { Reading, Transaction } from './database';

/** A student as the server last told of them. It is replaced, never changed in place. */
export interface StoredStudent {
  profile: StudentProfile;
  baseline: Baseline;
  adjustments: AdjustmentEntry[];
  days: readonly StudentDay[];
}

interface StudentOnDay {
  id: string;
  circleId: string;
  days: StudentDay[];
}

const LISTED = '(select value from json_each(?2))';

/** The phone's copy of what the server holds. Students stay in memory once read, so a tap never parses history. */
export class Replica {
  /** Rises with every change. */
  readonly revision = watched(0);
  private readonly loaded = new Map<string, StoredStudent>();
  private readonly members = new Map<string, string[]>();
  private oneDay: { date: Day; students: StudentOnDay[] } | null = null;

  constructor(private readonly owner: string) {}

  async idsIn({ all }: Reading, circleId: string): Promise<string[]> {
    let ids = this.members.get(circleId);
    if (!ids) {
      const sql = 'select id from students where owner = ? and circle_id = ?';
      ids = (await all<{ id: string }>(sql, this.owner, circleId)).map(({ id }) => id);
      this.members.set(circleId, ids);
    }
    return ids;
  }

  /** Those of `ids` that this phone holds. */
  async students({ all }: Reading, ids: readonly string[]): Promise<Map<string, StoredStudent>> {
    const missing = ids.filter((id) => !this.loaded.has(id));
    if (missing.length > 0) {
      const rows = await all<{ id: string; student: string; days: string | null }>(
        `select id, student,
          (select group_concat(day) from days where owner = s.owner and student_id = s.id) as days
        from students s where owner = ?1 and id in ${LISTED}`,
        this.owner,
        JSON.stringify(missing),
      );
      for (const { id, student, days } of rows) {
        const sorted = mergeDays([], JSON.parse(`[${days ?? ''}]`) as StudentDay[]);
        this.loaded.set(id, { ...(JSON.parse(student) as Omit<StoredStudent, 'days'>), days: sorted });
      }
    }
    return new Map(ids.flatMap((id) => (this.loaded.has(id) ? [[id, this.loaded.get(id)!] as const] : [])));
  }

  /** Every student's record of one day, without reading their histories. */
  async everyoneOn({ all }: Reading, date: Day): Promise<StudentOnDay[]> {
    if (this.oneDay?.date === date) return this.oneDay.students;
    const rows = await all<{ id: string; circleId: string; day: string | null }>(
      `select id, circle_id as circleId, day from students s
      left join days d on d.owner = s.owner and d.student_id = s.id and d.date = ?2 where s.owner = ?1`,
      this.owner,
      date,
    );
    this.oneDay = {
      date,
      students: rows.map(({ day, ...student }) => ({ ...student, days: day ? [JSON.parse(day) as StudentDay] : [] })),
    };
    return this.oneDay.students;
  }

  async everyone(reading: Reading): Promise<StoredStudent[]> {
    const rows = await reading.all<{ id: string }>('select id from students where owner = ?', this.owner);
    const ids = rows.map(({ id }) => id);
    return [...(await this.students(reading, ids)).values()];
  }

  async putDays(tx: Transaction, byStudent: Map<string, StudentDay[]>): Promise<void> {
    if (byStudent.size === 0) return;
    await this.insertDays(tx, byStudent);
    this.afterCommit(tx, () => {
      for (const [id, days] of byStudent) {
        const known = this.loaded.get(id);
        if (known) this.loaded.set(id, { ...known, days: mergeDays(known.days, days) });
      }
    });
  }

  async apply(tx: Transaction, { circleIds, circles }: Pick<Changes, 'circleIds' | 'circles'>): Promise<void> {
    const changed = circles.flatMap(({ students }) => students);
    const gone = await this.departed(tx, circleIds, circles);
    if (changed.length + gone.length === 0) return;

    const replaced = changed.filter(({ whole }) => whole).map(({ student }) => student.id);
    await this.remove(tx, [...gone, ...replaced]);
    const heads = changed.map(({ student, baseline, adjustments }) => ({ profile: student, baseline, adjustments }));
    await tx.run(
      `replace into students
      select ?, value ->> '$.profile.id', value ->> '$.profile.circleId', value from json_each(?)`,
      this.owner,
      JSON.stringify(heads),
    );
    await this.insertDays(tx, new Map(changed.map(({ student, days }) => [student.id, days])));
    await tx.run(
      `delete from days where rowid in (select d.rowid from json_each(?2) s cross join days d
        on d.owner = ?1 and d.student_id = s.key and d.date < s.value)`,
      this.owner,
      JSON.stringify(Object.fromEntries(changed.map(({ student, baseline }) => [student.id, baseline.before]))),
    );

    this.afterCommit(tx, () => {
      this.members.clear();
      for (const id of gone) this.loaded.delete(id);
      changed.forEach(({ student, whole, days, baseline }, index) => {
        const earlier = whole ? [] : this.loaded.get(student.id)?.days;
        if (!earlier) return;
        const recent = mergeDays(earlier, days).filter(({ date }) => date >= baseline.before);
        this.loaded.set(student.id, { ...heads[index]!, days: recent });
      });
    });
  }

  clear(tx: Transaction): Promise<void> {
    return this.apply(tx, { circleIds: [], circles: [] });
  }

  /** Students whose circle left the feed, or who left their circle for one that this page does not bring. */
  private async departed({ all }: Reading, circleIds: string[], circles: Changes['circles']): Promise<string[]> {
    const sql = 'select id, circle_id as circleId from students where owner = ?';
    const held = await all<{ id: string; circleId: string }>(sql, this.owner);
    const fed = new Set(circleIds);
    const relisted = new Set(circles.map(({ id }) => id));
    const listed = new Set(circles.flatMap(({ studentIds }) => studentIds));
    return held
      .filter(({ id, circleId }) => !listed.has(id) && (!fed.has(circleId) || relisted.has(circleId)))
      .map(({ id }) => id);
  }

  private async remove(tx: Transaction, ids: string[]) {
    if (ids.length === 0) return;
    await tx.run(`delete from days where owner = ?1 and student_id in ${LISTED}`, this.owner, JSON.stringify(ids));
    await tx.run(`delete from students where owner = ?1 and id in ${LISTED}`, this.owner, JSON.stringify(ids));
  }

  private insertDays(tx: Transaction, byStudent: Map<string, StudentDay[]>) {
    return tx.run(
      `replace into days select ?, s.key, d.value ->> 'date', d.value from json_each(?) s, json_each(s.value) d`,
      this.owner,
      JSON.stringify(Object.fromEntries(byStudent)),
    );
  }

  private afterCommit(tx: Transaction, effect: () => void) {
    tx.onCommit(() => {
      effect();
      this.oneDay = null;
      this.revision.set(this.revision.get() + 1);
    });
  }
}
