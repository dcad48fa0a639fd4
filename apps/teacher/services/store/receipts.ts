import { addDays, LIMITS, type Day, type Stamp, type StudentChange } from '@tasmee/rules';
import type { Reading, Transaction } from './database';

/** Which changes to students this very phone sent. A teacher may have several, and each answers for its own. */
export class Receipts {
  constructor(private readonly owner: string) {}

  async add(tx: Transaction, changes: readonly StudentChange[], today: Day): Promise<void> {
    if (changes.length === 0) return;
    await tx.run(
      `replace into receipts select ?, value ->> 0, value ->> 1, value ->> 2 from json_each(?)`,
      this.owner,
      JSON.stringify(changes.map(({ date, studentId, editedAt }) => [date, studentId, editedAt])),
    );
    await tx.run('delete from receipts where owner = ? and date < ?', this.owner, addDays(today, -LIMITS.recordDays));
  }

  async stampsOn({ all }: Reading, studentId: string, date: Day): Promise<Stamp[]> {
    const sql = 'select edited_at as stamp from receipts where owner = ? and date = ? and student_id = ?';
    return (await all<{ stamp: Stamp }>(sql, this.owner, date, studentId)).map(({ stamp }) => stamp);
  }

  async stampsSince({ all }: Reading, date: Day): Promise<Set<Stamp>> {
    const sql = 'select edited_at as stamp from receipts where owner = ? and date >= ?';
    return new Set((await all<{ stamp: Stamp }>(sql, this.owner, date)).map(({ stamp }) => stamp));
  }

  async clear(tx: Transaction): Promise<void> {
    await tx.run('delete from receipts where owner = ?', this.owner);
  }
}
