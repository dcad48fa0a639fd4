import { watched, type Watched } from '../watched';
import type { LocalDatabase, Transaction } from './database';
import { subjectOf, type Unsent } from './unsent';

const NONE: readonly Unsent[] = [];

/** One teacher's changes, in the order in which they were saved. An entry is never changed in place. */
export class Outbox {
  readonly entries: Watched<readonly Unsent[]> = watched(NONE);
  private readonly byKey = new Map<string, Unsent>();
  private readonly bySubject = new Map<string, readonly Unsent[]>();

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

  find(key: string): Unsent | undefined {
    return this.byKey.get(key);
  }

  /** False once a later save, or anything else, has taken the entry's place. */
  holds(entry: Unsent): boolean {
    return this.byKey.get(entry.key) === entry;
  }

  /** The same array for as long as the entries of that student or circle are unchanged. */
  of(subjectId: string): readonly Unsent[] {
    return this.bySubject.get(subjectId) ?? NONE;
  }

  /** An entry that is put keeps its key's place in the order, unless that key is also dropped. */
  async change(tx: Transaction, put: readonly Unsent[], drop: readonly Unsent[] = []): Promise<void> {
    if (put.length + drop.length === 0) return;
    if (drop.length > 0) {
      const keys = JSON.stringify(drop.map(({ key }) => key));
      await tx.run('delete from outbox where owner = ? and key in (select value from json_each(?))', this.owner, keys);
    }
    if (put.length > 0) {
      const entries = JSON.stringify(Object.fromEntries(put.map((entry) => [entry.key, entry])));
      await tx.run(
        'insert into outbox select ?, key, value from json_each(?) where true on conflict do update set entry = excluded.entry',
        this.owner,
        entries,
      );
    }
    tx.onCommit(() => this.remember(put, drop));
  }

  private remember(put: readonly Unsent[], drop: readonly Unsent[]) {
    for (const entry of drop) this.byKey.delete(entry.key);
    for (const entry of put) this.byKey.set(entry.key, entry);
    const entries = [...this.byKey.values()];
    const touched = new Map([...put, ...drop].map(({ change }) => [subjectOf(change), [] as Unsent[]]));
    for (const entry of entries) touched.get(subjectOf(entry.change))?.push(entry);
    for (const [id, own] of touched) this.bySubject.set(id, own.length > 0 ? own : NONE);
    this.entries.set(entries);
  }
}
