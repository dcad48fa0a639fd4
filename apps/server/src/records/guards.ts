// What only the server can check of a change, before the rules judge it.
import type { Session } from '@tasmee/db';
import {
  isCircleChange,
  isRecordChange,
  managesStudents,
  rightNeeded,
  seesStudents,
  stampTime,
  type Change,
  type EnrolChange,
  type Judging,
  type ReinstateChange,
  type Stamped,
} from '@tasmee/rules';
import { isIdTaken } from '../access/chosen-ids';
import { accessAt } from '../access/reach';
import type { Member } from '../accounts/caller';
import { Refusal } from '../http/refusal';
import { circleNamed, type Ledger } from './ledger';
import type { StudentWrite } from './student-write';

const bringsStudent = (change: Change): change is EnrolChange | ReinstateChange =>
  change.type === 'enrol' || change.type === 'reinstate';

/** It reads the same whoever holds the id, so it shows nothing of them. */
export const idIsTaken = (): Refusal => new Refusal('invalid_field', { field: 'id' });

/** The ids that no new student may take, each with its refusal. */
export async function barredIds(tx: Session, { facility }: Member, changes: readonly Change[], { students }: Ledger) {
  const barred = new Map<string, Refusal>();
  const ids = changes
    .filter(bringsStudent)
    .flatMap(({ studentId }) => (students.get(studentId)!.stored ? [] : studentId));
  if (ids.length === 0) return barred;
  if (await isIdTaken(tx, ids)) for (const id of ids) if (await isIdTaken(tx, [id])) barred.set(id, idIsTaken());
  const erased = await tx.query<{ id: string }>(
    'select student_id as id from erasures where facility_id = $1 and student_id = any($2::uuid[])',
    [facility.id, ids],
  );
  for (const { id } of erased) barred.set(id, new Refusal('not_found'));
  return barred;
}

/** For a record from before both a restore and the student's last move: the circle in which it was made. */
export function formerCircleFor(change: Change, { row }: StudentWrite, { restoredAt }: Judging): string | undefined {
  if (!restoredAt || !row.leftAt || !isRecordChange(change)) return undefined;
  return stampTime(change.editedAt) < Math.min(restoredAt, Date.parse(row.leftAt)) ? row.leftCircleId! : undefined;
}

/** Null where the caller holds the right that the change needs, or held it when the change was saved. */
export function rightRefusal(caller: Member, change: Change, ledger: Ledger, barred?: Map<string, Refusal>) {
  const { circles, students, judging } = ledger;
  const student = isCircleChange(change) ? undefined : students.get(change.studentId);
  const [own, named] = [student?.state?.profile.circleId, circleNamed(change)];
  // The stamp is the sender's word, so a right that has ended must not take a student to where they hold one still.
  const time = own && named && own !== named ? judging.now : stampTime(change.editedAt);

  function refusalIn(circleId: string | undefined): Refusal | null {
    if (!circleId) return null;
    const circle = circles.get(circleId);
    const access = circle ? accessAt(caller, circle, time, judging.now) : null;
    if (!seesStudents(access)) return new Refusal('not_found');
    return rightNeeded(change) === 'manage' && !managesStudents(access) ? new Refusal('cover_only') : null;
  }

  const [inOwn, inNamed] = [refusalIn(own), refusalIn(named)];
  const former = inOwn && formerCircleFor(change, student!, judging);
  if (former) return refusalIn(former);
  if (!bringsStudent(change)) return inOwn ?? inNamed;
  const isHidden = change.type === 'enrol' && inOwn?.key === 'not_found';
  return inNamed ?? (isHidden ? idIsTaken() : inOwn) ?? barred?.get(change.studentId) ?? null;
}

/** One whose right has ended is shown nothing that was written after it did. */
export const mayRead = (caller: Member, change: Change, ledger: Ledger, { editedAt }: Stamped): boolean =>
  editedAt === change.editedAt || !rightRefusal(caller, { ...change, editedAt }, ledger);

/** The authors that a change claims, as one that is sent back after a restore does. */
const authorsNamed = (change: Change): string[] =>
  change.type === 'reinstate'
    ? change.adjustments.map(({ teacherId }) => teacherId)
    : isRecordChange(change) && change.teacherId
      ? [change.teacherId]
      : [];

const KNOWN_AUTHORS = `
  select id from unnest($2::uuid[]) as named (id)
  where exists (select from teachers where id = named.id and facility_id = $1)
    or exists (select from circles where facility_id = $1 and named.id = any(author_ids))`;

/** Gives a function that puts the caller in place of any claimed author who never taught in this facility. */
export async function authorCheck(tx: Session, caller: Member, changes: readonly Change[], { judging }: Ledger) {
  const { teacher, facility } = caller;
  const claimed = judging.restoredAt
    ? [...new Set(changes.flatMap(authorsNamed))].filter((id) => id !== teacher.id)
    : [];
  if (claimed.length === 0) return (change: Change) => change;
  const known = new Set((await tx.query<{ id: string }>(KNOWN_AUTHORS, [facility.id, claimed])).map(({ id }) => id));
  const checked = <Authored extends { teacherId?: string }>(item: Authored): Authored =>
    !item.teacherId || known.has(item.teacherId) ? item : { ...item, teacherId: teacher.id };
  return (change: Change): Change =>
    change.type === 'reinstate'
      ? { ...change, adjustments: change.adjustments.map(checked) }
      : isRecordChange(change)
        ? checked(change)
        : change;
}
