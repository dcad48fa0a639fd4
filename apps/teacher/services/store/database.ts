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
}

async function migrate(sqlite: Sqlite) {
  const [row] = await sqlite.getAllAsync<{ user_version: number }>('pragma user_version', []);
  const stored = row?.user_version ?? 0;
  if (stored > MIGRATIONS.length) throw new StorageFailure('newer_data');
  if (stored === MIGRATIONS.length) return;
  await sqlite.execAsync(
    `begin; ${MIGRATIONS.slice(stored).join(';')}; pragma user_version = ${MIGRATIONS.length}; commit`,
  );
}

/** There is one connection, so work takes turns: nothing may run inside another's transaction. */
export async function openLocalDatabase(sqlite: Sqlite): Promise<LocalDatabase> {
  await migrate(sqlite);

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

  async function transact<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    const effects: (() => void)[] = [];
    let result: Result;
    try {
      await sqlite.execAsync('begin').catch(failed);
      result = await work({ all, run, onCommit: (effect) => effects.push(effect) });
      await sqlite.execAsync('commit').catch(failed);
    } catch (error) {
      // After a full disk SQLite has rolled back by itself, and refuses to again.
      await Promise.allSettled([sqlite.execAsync('rollback')]);
      throw error;
    }
    for (const effect of effects) effect();
    return result;
  }

  return { read: (work) => inTurn(() => work({ all })), write: (work) => inTurn(() => transact(work)) };
}
