import type { Day } from '@tasmee/rules';
import { watched, type Watched } from '../watched';
import type { LocalDatabase, Transaction } from './database';
import { keyOf, recordKey, type RecordKind, type Unsent } from './unsent';

const NONE: readonly Unsent[] = [];

/** One teacher's unsent records: at most one of each kind for a student's day. An entry is never changed in place. */
export class Outbox {
  readonly entries: Watched<readonly Unsent[]> = watched(NONE);
  private readonly byKey = new Map<string, Unsent>();
  private readonly byStudent = new Map<string, readonly Unsent[]>();

  private constructor(private readonly owner: string) {}

  static async load(database: LocalDatabase, owner: string): Promise<Outbox> {
    const rows = await database.read(({ all }) =>
      all<{ entry: string }>('select entry from outbox where owner = ? order by rowid', owner),
    );
    const outbox = new Outbox(owner);
    outbox.remember(
      rows.map(({ entry }) => JSON.parse(entry) as Unsent),
      [],
    );
    return outbox;
  }

  find(kind: RecordKind, studentId: string, date: Day): Unsent | undefined {
    return this.byKey.get(recordKey(kind, studentId, date));
  }

  /** False once a later save, or anything else, has taken the entry's place. */
  holds(entry: Unsent): boolean {
    return this.byKey.get(keyOf(entry)) === entry;
  }

  /** The same array for as long as the student's entries are unchanged. */
  ofStudent(studentId: string): readonly Unsent[] {
    return this.byStudent.get(studentId) ?? NONE;
  }

  async change(tx: Transaction, put: readonly Unsent[], drop: readonly Unsent[] = []): Promise<void> {
    if (put.length + drop.length === 0) return;
    if (drop.length > 0) {
      const keys = JSON.stringify(drop.map(keyOf));
      await tx.run('delete from outbox where owner = ? and key in (select value from json_each(?))', this.owner, keys);
    }
    if (put.length > 0) {
      const entries = JSON.stringify(Object.fromEntries(put.map((entry) => [keyOf(entry), entry])));
      await tx.run('replace into outbox select ?, key, value from json_each(?)', this.owner, entries);
    }
    tx.onCommit(() => this.remember(put, drop));
  }

  private remember(put: readonly Unsent[], drop: readonly Unsent[]) {
    for (const entry of [...drop, ...put]) this.byKey.delete(keyOf(entry));
    for (const entry of put) this.byKey.set(keyOf(entry), entry);
    const entries = [...this.byKey.values()];
    const touched = new Map([...put, ...drop].map(({ student }) => [student.id, [] as Unsent[]]));
    for (const entry of entries) touched.get(entry.student.id)?.push(entry);
    for (const [studentId, own] of touched) this.byStudent.set(studentId, own);
    this.entries.set(entries);
  }
}
