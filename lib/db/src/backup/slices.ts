// The embedded engine has one connection, so a snapshot transaction would hold up every request until its end.
// This reads the same one moment a few blocks at a time. A row stays at its place in the table's file until it is
// changed, and meanwhile a trigger keeps what each changed row was, by that place.
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Database, Session } from '../database';
import { batchOf, quote, tableNames, type Batch } from './rows';

const SLICE_BLOCKS = 32;

/** Also what a crash during a backup left. */
export const dropSliceTriggers = (session: Session) => session.query('drop schema if exists slices cascade');

/** Gives the first transaction whose changes are left out, and each table's length in blocks. */
async function holdMoment(tx: Session) {
  const [{ since }] = (await tx.query('select pg_current_xact_id()::xid::text as since')) as [{ since: string }];
  const statements = [
    'create schema slices',
    'create table slices.replaced (name text, place tid, json text, primary key (name, place))',
    `create function slices.keep() returns trigger language plpgsql as $$ begin
       if age(old.xmin) > age('${since}'::xid) then
         insert into slices.replaced values (tg_table_name, old.ctid, row_to_json(old)::text);
       end if;
       return null;
     end $$`,
    ...tableNames.map(
      (name) =>
        `create trigger slices after update or delete on ${quote(name)} for each row execute function slices.keep()`,
    ),
  ];
  for (const statement of statements) await tx.query(statement);
  const tables = await tx.query<{ table: string; blocks: number }>(
    `select name as table, pg_relation_size(quote_ident(name)) / current_setting('block_size')::int as blocks
     from unnest($1::text[]) as name`,
    [tableNames],
  );
  return { since, tables };
}

async function* read(database: Database): AsyncGenerator<Batch> {
  const { since, tables } = await database.transaction(holdMoment);
  for (const { table, blocks } of tables) {
    for (let first = 0; first < blocks; first += SLICE_BLOCKS) {
      const rows = await database.query<{ json: string }>(
        `select row_to_json(t.*)::text as json from ${quote(table)} t
         where ctid >= $1::tid and ctid < $2::tid and age(xmin) > age($3::xid)
         union all select json from slices.replaced where name = $4 and place >= $1::tid and place < $2::tid`,
        [`(${first},0)`, `(${first + SLICE_BLOCKS},0)`, since, table],
      );
      if (rows.length > 0) yield batchOf(table, rows);
      await nextTurn();
    }
  }
}

const latestTurn = new WeakMap<Database, Promise<void>>();

/** Gives `use` every row as of one moment, while other work carries on. Readers take turns. */
export function withSlices(database: Database, use: (batches: AsyncIterable<Batch>) => Promise<void>): Promise<void> {
  const run = () =>
    dropSliceTriggers(database)
      .then(() => use(read(database)))
      .finally(() => dropSliceTriggers(database));
  const turn = (latestTurn.get(database) ?? Promise.resolve()).then(run, run);
  latestTurn.set(database, turn);
  return turn;
}
