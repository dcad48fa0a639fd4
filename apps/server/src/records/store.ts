// Stores what a ledger's changes left different. Nothing here judges.
import { adjustments, memberLinks, students, type Session } from '@tasmee/db';
import { utcDay, type Profile } from '@tasmee/rules';
import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { Member } from '../accounts/caller';
import { rowOfProfile } from '../students/rows';
import { earlierOf, keepBaselines, laterOf } from './baselines';
import { storeCircleState } from './circle-states';
import { idIsTaken } from './guards';
import type { Ledger } from './ledger';
import type { StudentWrite } from './student-write';

const ROWS_AT_ONCE = 1000;

interface Stamp {
  facilityId: string;
  version: number;
  now: number;
}

const steps = ({ profiles }: StudentWrite) =>
  profiles.slice(1).map((after, index) => [profiles[index]!, after] as const);

/** A phone that holds the circle, or its archive, then needs the student's whole recent history. */
const entersList = (before: Profile, after: Profile) =>
  before.circleId !== after.circleId || before.status !== after.status;

async function storeProfiles({ orm }: Session, writes: StudentWrite[], { facilityId, version, now }: Stamp) {
  const columns = getTableColumns(students);
  const joins = (student: StudentWrite) =>
    !student.stored || steps(student).some(([before, after]) => entersList(before, after));
  for (const joining of [true, false]) {
    const rows = writes
      .filter((student) => joins(student) === joining)
      .map(({ state }) => {
        const archivedAt = state!.profile.status === 'archived' ? new Date(now) : null;
        return {
          ...rowOfProfile(state!.profile),
          facilityId,
          version,
          ...(joining && { joinedVersion: version, archivedAt }),
        };
      });
    if (!rows[0]) continue;
    const keys = Object.keys(rows[0]) as (keyof typeof columns)[];
    const set = Object.fromEntries(keys.map((key) => [key, sql`excluded.${sql.identifier(columns[key].name)}`]));
    const stored = await orm
      .insert(students)
      .values(rows)
      .onConflictDoUpdate({ target: students.id, set, setWhere: eq(students.facilityId, facilityId) })
      .returning({ id: students.id });
    // Another facility took one of the ids at the same moment.
    if (stored.length < rows.length) throw idIsTaken();
  }
}

/** A link ends with the enrolment, with the contact that it went to, and with its maker's hold on the student. */
async function revokeLinks({ orm }: Session, writes: StudentWrite[], { circles }: Ledger, facilityId: string) {
  const teacherOf = ({ circleId }: Profile) => circles.get(circleId)!.teacherId;
  const revokes = ([before, after]: readonly [Profile, Profile]) =>
    after.status === 'archived' ||
    (before.parentContact !== '' && before.parentContact !== after.parentContact) ||
    teacherOf(before) !== teacherOf(after);
  const ids = writes.filter((student) => steps(student).some(revokes)).map(({ id }) => id);
  if (ids.length === 0) return;
  await orm.delete(memberLinks).where(and(eq(memberLinks.facilityId, facilityId), inArray(memberLinks.studentId, ids)));
}

function newAdjustments({ stored, state }: StudentWrite) {
  if (!state || state.adjustments === stored?.adjustments) return [];
  const known = new Set(stored?.adjustments);
  return state.adjustments
    .filter((each) => !known.has(each))
    .map((entry, index) => ({ entry, place: known.size + index }));
}

// The circles of a student who moves share their authors, whom the new circle's phones must be able to name.
const WRITE_DAYS = `
  with raised as (
    update circles set version = $2, author_ids = array(
      select unnest(author_ids || $4::uuid[]) union select unnest(author_ids) from circles where id = any($5::uuid[]))
    where id = any($3::uuid[]))
  insert into student_days
    (facility_id, student_id, date, circle_id, mark, cleared_mark, recitation, reviews, proposed, version)
  select $1, "studentId", date, "circleId", mark, "clearedMark", recitation, reviews,
    coalesce(recitation -> 'proposed' = 'true', false), $2
  from jsonb_to_recordset($6::text::jsonb) as day ("studentId" uuid, date date, "circleId" uuid, mark jsonb,
    "clearedMark" jsonb, recitation jsonb, reviews jsonb)
  on conflict (facility_id, student_id, date) do update set mark = excluded.mark, cleared_mark = excluded.cleared_mark,
    recitation = excluded.recitation, reviews = excluded.reviews, proposed = excluded.proposed,
    version = excluded.version`;

/** Leave that was given ahead goes along with a student who moves. */
const MOVE = `
  with ahead as (update student_days set circle_id = $3 where facility_id = $1 and student_id = $2 and date > $4)
  update students set left_circle_id = $5, left_at = $6 where id = $2`;

export async function storeLedger(tx: Session, { facility, teacher }: Member, ledger: Ledger): Promise<void> {
  const { now } = ledger.judging;
  const facilityId = facility.id;
  const written = [...ledger.students.values()]
    .map((student) => ({
      student,
      days: student.changedDates().map((date) => student.day(date)),
      added: newAdjustments(student),
    }))
    .map((each) => ({
      ...each,
      rowChanges: each.added.length > 0 || each.student.state?.profile !== each.student.stored?.profile,
    }))
    .filter(({ days, rowChanges }) => rowChanges || days.length > 0);
  const circles = [...ledger.circles.values()];
  const changedCircles = circles.filter(({ stored, state }) => stored !== state);
  if (written.length + changedCircles.length === 0) return;

  // Above every circle involved, so that a moved student's old rows never look new in either.
  const version = Math.max(...circles.map((circle) => circle.version)) + 1;
  const edited = written.filter(({ rowChanges }) => rowChanges).map(({ student }) => student);
  await storeProfiles(tx, edited, { facilityId, version, now });
  await revokeLinks(tx, edited, ledger, facilityId);
  for (const { id, stored, state } of changedCircles)
    await storeCircleState(tx, { facilityId, circleId: id }, stored!, state!);

  const entries = written.flatMap(({ student, added }) =>
    added.map((row) => ({
      ...row,
      id: row.entry.id,
      date: row.entry.date,
      facilityId,
      studentId: student.id,
      version,
    })),
  );
  for (let first = 0; first < entries.length; first += ROWS_AT_ONCE)
    await tx.orm.insert(adjustments).values(entries.slice(first, first + ROWS_AT_ONCE));

  const days = written.flatMap((each) => each.days);
  const records = days.flatMap(({ mark, clearedMark, recitation, reviews }) => [
    mark,
    clearedMark,
    recitation,
    ...reviews,
  ]);
  const authors = [...records, ...entries.map(({ entry }) => entry)].map((record) => record?.teacherId ?? teacher.id);
  const circlesOf = (writes: StudentWrite[]) =>
    writes.flatMap(({ profiles }) => profiles.map(({ circleId }) => circleId));
  const moved = edited.filter(({ movedOn }) => movedOn);
  await tx.query(WRITE_DAYS, [
    facilityId,
    version,
    [...new Set([...circlesOf(written.map(({ student }) => student)), ...changedCircles.map(({ id }) => id)])],
    [...new Set([teacher.id, ...authors])],
    circlesOf(moved),
    JSON.stringify(days),
  ]);
  for (const { id, state, movedOn, profiles } of moved)
    await tx.query(MOVE, [facilityId, id, state!.profile.circleId, movedOn, profiles[0]!.circleId, new Date(now)]);

  const dated = written.flatMap(({ student, days, added }) => {
    const dates = [...days, ...added.map(({ entry }) => entry)].map(({ date }) => date);
    const { settledBefore, recentBefore, hasRecent } = student.row;
    return dates.length > 0
      ? {
          id: student.id,
          settledBefore,
          recentBefore,
          hasRecent,
          first: dates.reduce(earlierOf),
          last: dates.reduce(laterOf),
        }
      : [];
  });
  await keepBaselines(tx, facilityId, dated, { today: utcDay(now), version });
}
