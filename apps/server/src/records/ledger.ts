import type { Session } from '@tasmee/db';
import {
  isCircleChange,
  isRecordChange,
  needsHistory,
  type Change,
  type CircleFacts,
  type CircleState,
  type Day,
  type Judging,
  type LevelFacts,
  type Profile,
  type StudentChange,
  type StudentDay,
} from '@tasmee/rules';
import { ACCESS_FACTS, type AccessFacts } from '../access/reach';
import type { Member } from '../accounts/caller';
import { curriculumOf, LEVELS_JSON, PROFILE_JSON } from '../students/rows';
import { BASELINE_DATES, earlierOf } from './baselines';
import { inReviewWeek, readCircleStates } from './circle-states';
import { AFTER_ALL_DAYS, DAY_JSON, readStates } from './histories';
import { StudentWrite, UNREAD, type RowFacts } from './student-write';

export interface LockedCircle extends AccessFacts, CircleFacts {
  id: string;
  name: string;
  version: number;
  /** Read where a change is the circle's own. */
  stored?: CircleState;
  state?: CircleState;
}

/** All that a batch of changes is judged against, read under the locks of its circles. */
export interface Ledger {
  circles: Map<string, LockedCircle>;
  students: Map<string, StudentWrite>;
  judging: Judging;
}

/** A student went to another circle between the lock and the read, so the transaction must start again. */
export class StudentMoved extends Error {}

/** The circle that a change names, beside its student's own. */
export const circleNamed = (change: Change): string | undefined =>
  change.type === 'reinstate' ? change.profile.circleId : 'circleId' in change ? change.circleId : undefined;

const MOVE_REMEMBERED_MS = 30 * 86_400_000;

// A batch of records alone never asks how full a circle is.
const LOCK_CIRCLES = `
  select c.id, c.name, c.version, c.audience, c.closed, ${ACCESS_FACTS},
    case when $4 then (select count(*) from students where facility_id = $1 and circle_id = c.id and status = 'active')
      else 0 end as "studentCount"
  from circles c
  where c.id = any($3::uuid[] || array(
    select unnest(array[circle_id, case when left_at > $5 then left_circle_id end]) from students where id = any($2::uuid[])))
    and c.facility_id = $1
  order by c.id for no key update`;

const READ = `
  select ${LEVELS_JSON} as levels,
    (select value from settings where key = 'restoredAt') as "restoredAt",
    to_json(array(select id from unnest($6::uuid[]) as c (id) where ${inReviewWeek('c.id')})) as "inReviewWeek",
    (select json_agg(s) from unnest($2::uuid[], $3::date[]) as k (id, lesson), lateral (
      select s.facility_id = $1 as "isOurs", ${PROFILE_JSON} as profile, ${BASELINE_DATES},
        s.left_circle_id as "leftCircleId", s.left_at as "leftAt",
        k.lesson is not null and exists (select from student_days where student_id = s.id and date > k.lesson and proposed)
          as "proposesLater"
      from students s where s.id = k.id offset 0) s where s."isOurs") as students,
    (select json_agg(d order by k.date) from unnest($4::uuid[], $5::date[]) as k (id, date), lateral (
      select d.student_id as "studentId", d.circle_id as "circleId", ${DAY_JSON} as day from student_days d
      where d.facility_id = $1 and d.student_id = k.id and d.date = k.date limit 1) d) as days`;

interface Read {
  levels: LevelFacts[];
  restoredAt: string | null;
  inReviewWeek: string[];
  students: (RowFacts & { profile: Profile; proposesLater: boolean })[] | null;
  days: { studentId: string; circleId: string; day: StudentDay }[] | null;
}

function groupBy<Item extends { studentId: string }>(items: readonly Item[]): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items)
    (groups.get(item.studentId) ?? groups.set(item.studentId, []).get(item.studentId)!).push(item);
  return groups;
}

const earliest = (dated: readonly { date: Day }[]) => dated.map(({ date }) => date).reduce(earlierOf, AFTER_ALL_DAYS);

const lessonsIn = (changes: StudentChange[]) => changes.filter((change) => change.type === 'recitation');

/** Whether one of these lessons may have to make room for another of them. */
function proposesLaterIn(changes: StudentChange[]): boolean {
  const lessons = lessonsIn(changes);
  const first = earliest(lessons);
  return lessons.some(({ date, proposed }) => proposed && date > first);
}

const firstDateIn = (changes: StudentChange[]) =>
  earliest(
    changes.flatMap<{ date: Day }>((change) =>
      change.type === 'reinstate' ? [change, ...change.adjustments] : [change],
    ),
  );

/**
 * Locks the circles of the students and changes, then reads what the rules will ask for. The app sends plan and range
 * with every record, so most students come with only the days named, unless `withHistories` is set.
 */
export async function openLedger(
  tx: Session,
  { facility, teacher }: Member,
  changes: readonly Change[],
  { now, withHistories }: { now: number; withHistories: boolean },
): Promise<Ledger> {
  const byStudent = groupBy(changes.filter((change): change is StudentChange => !isCircleChange(change)));
  const ids = [...byStudent.keys()];
  const named = [...new Set(changes.flatMap((change) => circleNamed(change) ?? []))];
  const records = changes.filter(isRecordChange);
  const locked = await tx.query<LockedCircle>(LOCK_CIRCLES, [
    facility.id,
    ids,
    named,
    records.length < changes.length,
    new Date(now - MOVE_REMEMBERED_MS),
  ]);

  const keys = [...new Map(records.map((key) => [key.studentId + key.date, key])).values()];
  const lessons = [...byStudent.values()].map(lessonsIn);
  const [read] = (await tx.query<Read>(READ, [
    facility.id,
    ids,
    lessons.map((own) => (own.length > 0 ? earliest(own) : null)),
    keys.map(({ studentId }) => studentId),
    keys.map(({ date }) => date),
    locked.map(({ id }) => id),
  ])) as [Read];

  const circles = new Map(locked.map((circle) => [circle.id, circle]));
  for (const circle of locked) circle.reviewWeek = read.inReviewWeek.includes(circle.id);
  const ofCircles = changes.filter(isCircleChange).filter(({ circleId }) => circles.has(circleId));
  const circleIds = [...new Set(ofCircles.map(({ circleId }) => circleId))];
  for (const [id, state] of await readCircleStates(tx, circleIds, earliest(ofCircles)))
    Object.assign(circles.get(id)!, { stored: state, state });

  const { mistakePenalty, hesitationPenalty, reviewGradePages } = facility;
  const judging: Judging = {
    ...{ now, teacherId: teacher.id, mistakePenalty, hesitationPenalty, reviewGradePages },
    curriculum: curriculumOf(facility, read.levels),
    circle: (id) => circles.get(id),
    restoredAt: read.restoredAt ? Date.parse(read.restoredAt) : undefined,
  };

  const found = read.students ?? [];
  if (found.some(({ profile }) => !circles.has(profile.circleId))) throw new StudentMoved();
  const spans = found.flatMap(({ profile, proposesLater }) => {
    const own = byStudent.get(profile.id)!;
    const isNeeded =
      withHistories ||
      proposesLater ||
      proposesLaterIn(own) ||
      own.some((change) => needsHistory(change, profile, judging));
    return isNeeded ? [{ id: profile.id, since: firstDateIn(own) }] : [];
  });
  const histories = new Map((await readStates(tx, facility.id, spans)).map((state) => [state.profile.id, state]));

  const daysOf = groupBy(read.days ?? []);
  const students = new Map<string, StudentWrite>();
  for (const row of found) {
    const { profile } = row;
    const rows = daysOf.get(profile.id) ?? [];
    const inPart = { profile, baseline: UNREAD, days: rows.map(({ day }) => day), adjustments: [] };
    const student = new StudentWrite(profile.id, histories.get(profile.id) ?? inPart, row);
    for (const { day, circleId } of rows) student.circleOn.set(day.date, circleId);
    students.set(profile.id, student);
  }
  for (const id of ids) if (!students.has(id)) students.set(id, new StudentWrite(id, null));
  return { circles, students, judging };
}
