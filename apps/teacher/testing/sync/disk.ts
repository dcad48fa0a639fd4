import sqlite from 'node-sqlite3-wasm';

/** A real SQLite behind expo-sqlite's interface, which can be made to fail or to lose its power. */
export class Disk {
  /** Called before each statement. If it throws, the statement fails. */
  beforeStatement = (_source: string) => {};
  private generation = 0;
  readonly raw;

  constructor(file?: string) {
    this.raw = new sqlite.Database(file);
  }

  connect() {
    const { generation, raw } = this;
    const guarded = (work) => async (source, params?) => {
      if (generation !== this.generation) throw new Error('The app was closed');
      this.beforeStatement(source);
      return work(source, params);
    };
    return {
      execAsync: guarded((source) => raw.exec(source)),
      runAsync: guarded((source, params) => raw.run(source, params)),
      getAllAsync: guarded((source, params) => raw.all(source, params)),
    };
  }

  /** What the death of the app does: its connection is gone, and so is all that it had not committed. */
  cutOff() {
    this.generation++;
    if (this.raw.inTransaction) this.raw.exec('rollback');
  }

  /** Fails the next statement that matches, as a full disk would. */
  failOnce(pattern: RegExp) {
    this.beforeStatement = (source) => {
      if (!pattern.test(source)) return;
      this.beforeStatement = () => {};
      throw new Error('database or disk is full');
    };
  }
}
