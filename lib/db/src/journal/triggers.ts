import { createHash } from 'node:crypto';
import { quote } from '../backup/rows';
import { JOURNAL_NOTICE, type Session } from '../database';
import { readMigrations } from '../migrate';
import { listOf } from './sql';
import { SHAPES } from './tables';

const INSTALL_LOCK = 0x7a5_3ef;

const FUNCTION = `
  create function journal_mark() returns trigger language plpgsql as $$ begin
    insert into journal_marks (name, key)
    select distinct tg_table_name, (select jsonb_object_agg(part, changed -> part) from unnest(tg_argv) as part)
    from unnest(array[to_jsonb(old), to_jsonb(new)]) as changed where changed is not null;
    raise info '${JOURNAL_NOTICE}';
    return null;
  end $$`;

// An update that names none of the journalled columns does not even reach the condition.
const TRIGGERS = SHAPES.flatMap(({ name, key, columns }) => {
  const run = `execute function journal_mark(${listOf(key)})`;
  return [
    `create trigger journal_rows after insert or delete on ${quote(name)} for each row ${run}`,
    `create trigger journal_edits after update of ${listOf(columns)} on ${quote(name)} for each row
     when ((${listOf(columns, 'old')}) is distinct from (${listOf(columns, 'new')})) ${run}`,
  ];
});

/** The triggers' comment, which tells whether this release made them. */
const edition = () =>
  createHash('sha256')
    .update(JSON.stringify([readMigrations().length, FUNCTION, TRIGGERS]))
    .digest('hex');

export const dropTriggers = (tx: Session) => tx.query('drop function if exists journal_mark cascade');

/** Another release's triggers would stand in the way of migrations. Tells whether this release's are there. */
export async function dropOutdatedTriggers(tx: Session): Promise<boolean> {
  await tx.query('select pg_advisory_xact_lock($1)', [INSTALL_LOCK]);
  // From the catalog itself: a lookup by name may not yet see what another process made while this one waited.
  const current = await tx.query(
    "select from pg_proc where proname = 'journal_mark' and pg_function_is_visible(oid) and obj_description(oid, 'pg_proc') = $1",
    [edition()],
  );
  if (current.length === 0) await dropTriggers(tx);
  return current.length > 0;
}

export async function installTriggers(tx: Session): Promise<void> {
  if (await dropOutdatedTriggers(tx)) return;
  for (const statement of [FUNCTION, `comment on function journal_mark is '${edition()}'`, ...TRIGGERS])
    await tx.query(statement);
  // Changes went unmarked until now. With no earlier position left to follow, every file is written anew.
  await tx.query('delete from journal_marks');
  await tx.query("insert into journal_marks (name, key) values ('', '{}')");
}
