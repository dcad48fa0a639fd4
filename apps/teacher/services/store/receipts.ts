import { addDays, LIMITS, type Day, type RecordChange, type Stamp } from '@tasmee/rules';
import type { Reading, Transaction } from './database';

/** Which versions of records this very phone sent. A teacher may have several, and each answers for its own. */
export class Receipts {
  constructor(private readonly owner: string) {}

  async add(tx: Transaction, records: readonly RecordChange[], today: Day): Promise<void> {
    if (records.length === 0) return;
    await tx.run(
      `replace into receipts select ?, value ->> 0, value ->> 1, value ->> 2 from json_each(?)`,
      this.owner,
      JSON.stringify(records.map(({ date, studentId, editedAt }) => [date, studentId, editedAt])),
    );
    await tx.run('delete from receipts where owner = ? and date < ?', this.owner, addDays(today, -LIMITS.recordDays));
  }

  async stampsOn({ all }: Reading, studentId: string, date: Day): Promise<Stamp[]> {
    const sql = 'select edited_at as stamp from receipts where owner = ? and date = ? and student_id = ?';
    return (await all<{ stamp: Stamp }>(sql, this.owner, date, studentId)).map(({ stamp }) => stamp);
  }

  async clear(tx: Transaction): Promise<void> {
    await tx.run('delete from receipts where owner = ?', this.owner);
  }
}
