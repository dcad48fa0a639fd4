// Stores what a ledger's changes left different. Nothing here judges.
import { adjustments, type Session } from '@tasmee/db';
import { dayFigures, utcDay } from '@tasmee/rules';
import type { Member } from '../accounts/caller';
import { earlierOf, keepBaselines, laterOf, type Written } from './baselines';
import { storeCircleState } from './circle-states';
import type { Ledger } from './ledger';
import { revokeLinks, storeProfiles, type Writing } from './store-profiles';
import { UNREAD, type StudentWrite } from './student-write';

const ROWS_AT_ONCE = 1000;

function newAdjustments({ stored, state }: StudentWrite) {
  if (!state || state.adjustments === stored?.adjustments) return [];
  const known = new Set(stored?.adjustments);
  return state.adjustments
    .filter((each) => !known.has(each))
    .map((entry, index) => ({ entry, place: known.size + index }));
}

function differenceOf(student: StudentWrite) {
  const added = newAdjustments(student);
  const days = student.changedDates().map((date) => student.day(date));
  return { student, added, days, rowChanges: added.length > 0 || student.state?.profile !== student.stored?.profile };
}
type Difference = ReturnType<typeof differenceOf>;

async function storeAdjustments({ orm }: Session, differences: Difference[], { facilityId, version }: Writing) {
  const rows = differences.flatMap(({ student: { id: studentId }, added }) =>
    added.map(({ entry, place }) => ({ facilityId, studentId, id: entry.id, date: entry.date, place, entry, version })),
  );
  for (let first = 0; first < rows.length; first += ROWS_AT_ONCE)
    await orm.insert(adjustments).values(rows.slice(first, first + ROWS_AT_ONCE));
}

function authorsIn(differences: Difference[], callerId: string): string[] {
  const authors = new Set([callerId]);
  for (const { days, added } of differences) {
    for (const { entry } of added) authors.add(entry.teacherId);
    for (const { mark, clearedMark, recitation, reviews } of days)
      for (const record of [mark, clearedMark, recitation, ...reviews]) if (record) authors.add(record.teacherId);
  }
  return [...authors];
}

function datesWritten({ student: { id, row, stored }, days, added }: Difference): Written[] {
  const dates = [...days.map(({ date }) => date), ...added.map(({ entry }) => entry.date)];
  if (dates.length === 0) return [];
  const replayed = stored?.baseline !== UNREAD;
  return [{ id, kept: row, first: dates.reduce(earlierOf), last: dates.reduce(laterOf), replayed }];
}

const circlesOf = (students: StudentWrite[]) =>
  students.flatMap(({ profiles }) => profiles.map(({ circleId }) => circleId));

// The circles of a student who moves share their authors, whom the new circle's phones must be able to name.
const WRITE_DAYS = `
  with raised as (
    update circles set version = $2, author_ids = array(
      select unnest(author_ids || $4::uuid[]) union select unnest(author_ids) from circles where id = any($5::uuid[]))
    where id = any($3::uuid[]))
  insert into student_days
    (facility_id, student_id, date, circle_id, mark, cleared_mark, recitation, reviews, figures, proposed, version)
  select $1, "studentId", date, "circleId", mark, "clearedMark", recitation, reviews, figures,
    coalesce(recitation -> 'proposed' = 'true', false), $2
  from jsonb_to_recordset($6::text::jsonb) as day ("studentId" uuid, date date, "circleId" uuid, mark jsonb,
    "clearedMark" jsonb, recitation jsonb, reviews jsonb, figures int[])
  on conflict (facility_id, student_id, date) do update set mark = excluded.mark, cleared_mark = excluded.cleared_mark,
    recitation = excluded.recitation, reviews = excluded.reviews, figures = excluded.figures,
    proposed = excluded.proposed, version = excluded.version`;

/** Leave that was given ahead goes along with a student who moves. */
const MOVE = `
  with ahead as (update student_days set circle_id = $3 where facility_id = $1 and student_id = $2 and date > $4)
  update students set left_circle_id = $5, left_at = $6 where id = $2`;

export async function storeLedger(tx: Session, { facility, teacher }: Member, ledger: Ledger): Promise<void> {
  const differences = [...ledger.students.values()]
    .map(differenceOf)
    .filter(({ days, rowChanges }) => rowChanges || days.length > 0);
  const circles = [...ledger.circles.values()];
  const changedCircles = circles.filter(({ stored, state }) => stored !== state);
  if (differences.length + changedCircles.length === 0) return;

  const [facilityId, now] = [facility.id, ledger.judging.now];
  // Above every circle involved, so that a moved student's old rows never look new in either.
  const version = Math.max(...circles.map((circle) => circle.version)) + 1;
  const edited = differences.filter(({ rowChanges }) => rowChanges).map(({ student }) => student);
  await storeProfiles(tx, edited, { facilityId, version, now });
  await revokeLinks(tx, edited, ledger, facilityId);
  await storeAdjustments(tx, differences, { facilityId, version, now });
  for (const { id, stored, state } of changedCircles)
    await storeCircleState(tx, { facilityId, circleId: id }, stored!, state!);

  const moved = edited.filter(({ movedOn }) => movedOn);
  await tx.query(WRITE_DAYS, [
    facilityId,
    version,
    [...new Set([...circlesOf(differences.map(({ student }) => student)), ...changedCircles.map(({ id }) => id)])],
    authorsIn(differences, teacher.id),
    circlesOf(moved),
    JSON.stringify(differences.flatMap(({ days }) => days.map((day) => ({ ...day, figures: dayFigures(day) })))),
  ]);
  for (const { id, state, movedOn, profiles } of moved)
    await tx.query(MOVE, [facilityId, id, state!.profile.circleId, movedOn, profiles[0]!.circleId, new Date(now)]);
  await keepBaselines(tx, facilityId, differences.flatMap(datesWritten), { today: utcDay(now), version });
}
