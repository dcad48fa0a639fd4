import type { LocalDatabase, Transaction } from './database';

/** One owner's small values, all held in memory. The caller names a value's type; it is whatever was last set. */
export class KeyValues {
  /** For each key, the writes of `setAtOnce` still under way. Memory is ahead of whatever commits meanwhile. */
  private readonly unwritten = new Map<string, number>();

  private constructor(
    private readonly database: LocalDatabase,
    private readonly owner: string,
    private readonly values: Map<string, unknown>,
  ) {}

  static async load(database: LocalDatabase, owner: string): Promise<KeyValues> {
    const rows = await database.read(({ all }) =>
      all<{ key: string; value: string }>('select key, value from key_values where owner = ?', owner),
    );
    return new KeyValues(database, owner, new Map(rows.map(({ key, value }) => [key, JSON.parse(value)])));
  }

  get<Value>(key: string): Value | undefined {
    return this.values.get(key) as Value | undefined;
  }

  /** `undefined` removes the key. */
  set(key: string, value: unknown): Promise<void> {
    return this.setAll({ [key]: value });
  }

  setAll(values: Record<string, unknown>): Promise<void> {
    return this.database.write(async (tx) => {
      for (const [key, value] of Object.entries(values)) await this.setIn(tx, key, value);
    });
  }

  /** Readable at once, before the disk has it: for a draft, whose screen may be reopened in that moment. */
  setAtOnce(key: string, value: unknown): Promise<void> {
    this.values.set(key, value);
    this.unwritten.set(key, (this.unwritten.get(key) ?? 0) + 1);
    return this.set(key, value).finally(() => this.unwritten.set(key, this.unwritten.get(key)! - 1));
  }

  async setIn(tx: Transaction, key: string, value: unknown): Promise<void> {
    if (value === undefined) await tx.run('delete from key_values where owner = ? and key = ?', this.owner, key);
    else await tx.run('replace into key_values values (?, ?, ?)', this.owner, key, JSON.stringify(value));
    tx.onCommit(() => this.unwritten.get(key) || this.values.set(key, value));
  }

  async clear(tx: Transaction): Promise<void> {
    await tx.run('delete from key_values where owner = ?', this.owner);
    tx.onCommit(() => this.values.clear());
  }
}
