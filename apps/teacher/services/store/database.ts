import { StorageFailure } from '../failures';
import { MIGRATIONS } from './migrations';

/** The part of expo-sqlite's asynchronous API that the store uses. */
export interface Sqlite {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: string[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: string[]): Promise<Row[]>;
}

export interface Reading {
  all<Row>(source: string, ...params: string[]): Promise<Row[]>;
}

export interface Transaction extends Reading {
  run(source: string, ...params: string[]): Promise<unknown>;
  /** What is held in memory changes only once the disk has it. */
  onCommit(effect: () => void): void;
}

export interface LocalDatabase {
  read<Result>(work: (reading: Reading) => Promise<Result>): Promise<Result>;
  write<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  /** Writes the file afresh, so that nothing deleted can be read from it. */
  dropTraces(): Promise<void>;
}

/** Deleted rows are overwritten, and SQLite's working copies never reach the disk. */
const SETTINGS = 'pragma secure_delete = on; pragma temp_store = memory';

/** There is one connection, so work takes turns: nothing may run inside another's transaction. */
export async function openLocalDatabase(sqlite: Sqlite): Promise<LocalDatabase> {
  let queue: Promise<unknown> = Promise.resolve();
  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = queue.then(work);
    queue = Promise.allSettled([result]);
    return result;
  }

  const failed = (cause: unknown): never => {
    throw new StorageFailure('cannot_write', cause);
  };
  const all: Reading['all'] = (source, ...params) => sqlite.getAllAsync(source, params);
  const run: Transaction['run'] = (source, ...params) => sqlite.runAsync(source, params).catch(failed);
  const exec = (source: string) => sqlite.execAsync(source).catch(failed);

  async function transact<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    const effects: (() => void)[] = [];
    let result: Result;
    try {
      await exec('begin');
      result = await work({ all, run, onCommit: (effect) => effects.push(effect) });
      await exec('commit');
    } catch (error) {
      // After a full disk SQLite has rolled back by itself, and refuses to again.
      await Promise.allSettled([sqlite.execAsync('rollback')]);
      throw error;
    }
    for (const effect of effects) effect();
    return result;
  }

  const [[row]] = await Promise.all([all<{ user_version: number }>('pragma user_version'), exec(SETTINGS)]);
  const stored = row?.user_version ?? 0;
  if (stored > MIGRATIONS.length) throw new StorageFailure('newer_data');
  if (stored < MIGRATIONS.length) {
    await transact(async (tx) => {
      for (const { sql, rewrite } of MIGRATIONS.slice(stored)) {
        await exec(sql);
        if (stored > 0) await rewrite?.(tx);
      }
      await exec(`pragma user_version = ${MIGRATIONS.length}`);
    });
    // An earlier release left what it deleted in the file. A disk too full for this must not keep the app shut.
    if (stored > 0) await Promise.allSettled([exec('vacuum')]);
  }

  return {
    read: (work) => inTurn(() => work({ all })),
    write: (work) => inTurn(() => transact(work)),
    dropTraces: () => inTurn(() => exec('vacuum')),
  };
}
