import type { Directory } from '@tasmee/contract';
import { upgradeDay, upgradeStudent, type FirstDay, type FirstStudent } from '@tasmee/rules';
import { changesOfDay } from '../records/as-changes';
import { curriculumOf } from '../records/judging';
import type { Transaction } from '../store/database';
import { insertStudents } from '../store/replica';
import { nameStudent, saveOfRecord, slotOf, type NamedStudent, type Unsent } from '../store/unsent';
import { upgradeDirectory } from './directory';
import { upgradeDraft, type FirstDraft } from './drafts';

interface FirstUnsent extends Pick<Unsent, 'delivery' | 'madeAt' | 'replaces' | 'resent'> {
  kind: 'mark' | 'recitation';
  record: object;
  date: string;
  student: NamedStudent & { circleId: string };
}

/** A recitation's reviews become entries of their own. */
function upgradeUnsent({ kind, record, date, student, ...sending }: FirstUnsent): Unsent[] {
  const day = upgradeDay({ date, mark: null, recitation: null, [kind]: record });
  return changesOfDay(student.id, day).map(({ teacherId, ...change }) => ({
    ...sending,
    key: slotOf(change),
    save: saveOfRecord(change, student.circleId),
    change: sending.resent ? { ...change, teacherId } : change,
    circleId: student.circleId,
    student: nameStudent(student),
  }));
}

async function rewriteStudents(tx: Transaction, owner: string, directory: Directory) {
  const rows = await tx.all<{ student: string; days: string }>(
    `select student, (select json_group_array(json(day)) from
      (select day from days where owner = s.owner and student_id = s.id order by date)) as days
    from students s where owner = ?`,
    owner,
  );
  const students = rows.map(({ student, days }) => {
    const first = { ...(JSON.parse(student) as FirstStudent), days: JSON.parse(days) as FirstDay[] };
    return upgradeStudent(first, curriculumOf(directory, first.profile.levelId));
  });
  await insertStudents(tx, owner, students);
}

/** For every teacher who has used this phone, signed in or not. */
export async function rewriteFirstFormat(tx: Transaction): Promise<void> {
  const directories = await tx.all<{ owner: string; value: string }>(
    `select owner, value from key_values where key = 'directory'`,
  );
  for (const { owner, value } of directories) {
    const directory = upgradeDirectory(JSON.parse(value) as Directory);
    await tx.run(`replace into key_values values (?, 'directory', ?)`, owner, JSON.stringify(directory));
    await rewriteStudents(tx, owner, directory);
  }
  const drafts = await tx.all<{ owner: string; key: string; value: string }>(
    `select owner, key, value from key_values where key like 'draft %'`,
  );
  for (const { owner, key, value } of drafts) {
    const draft = upgradeDraft(JSON.parse(value) as FirstDraft);
    await tx.run('replace into key_values values (?, ?, ?)', owner, key, JSON.stringify(draft));
  }
  // Figures that were kept for a lost signal, in a shape that screens no longer read.
  await tx.run(`delete from key_values where key like 'statistics %'`);

  const unsent = await tx.all<{ owner: string; entry: string }>('select owner, entry from outbox order by rowid');
  const entries = unsent.flatMap(({ owner, entry }) =>
    upgradeUnsent(JSON.parse(entry) as FirstUnsent).map((upgraded) => [owner, upgraded.key, upgraded]),
  );
  await tx.run('delete from outbox');
  await tx.run(
    'insert into outbox select value ->> 0, value ->> 1, value ->> 2 from json_each(?)',
    JSON.stringify(entries),
  );
}
