import type { Session } from '@tasmee/db';
import { blankDay, seesStudents, type Day, type Gender } from '@tasmee/rules';
import { ACCESS_FACTS, accessOf, type AccessFacts } from '../access/reach';
import type { Member } from '../accounts/caller';
import type { StudentRow } from '../students/rows';
import type { Origin } from './histories';
import type { StoredDay } from './replies';

export type LedgerStudent = Origin &
  Pick<StudentRow, 'circleId' | 'levelId' | 'planType' | 'dailyAmount' | 'reviewOnly'> & {
    name: string;
    gender: Gender;
  };

/** One student's part in a write: the days that it names, as they stand so far. */
export class Page {
  readonly days = new Map<Day, StoredDay>();
  readonly changed = new Set<Day>();

  constructor(
    readonly student: LedgerStudent,
    /** What the circle's version becomes if anything changes. */
    readonly version: number,
  ) {}

  day(date: Day): StoredDay {
    return this.days.get(date) ?? { ...blankDay(date), studentId: this.student.id, circleId: this.student.circleId };
  }
}

const LOCK_CIRCLES = `
  select c.id, c.version, ${ACCESS_FACTS} from circles c
  where c.id = any(array(select circle_id from students where id = any($2::uuid[]))) and c.facility_id = $1
  order by c.id for no key update`;

const READ_PAGES = `
  select
    (select json_agg(s) from (
      select id, circle_id as "circleId", name, gender, level_id as "levelId", plan_type as "planType",
        daily_amount as "dailyAmount", review_only as "reviewOnly", start_surah as "startSurah",
        start_ayah as "startAyah", direction, opening_units as "openingUnits", baselines, facility_id as "facilityId"
      from students where id = any($2::uuid[]) offset 0) s where s."facilityId" = $1) as students,
    (select json_agg(d) from unnest($3::uuid[], $4::date[]) as k (id, date), lateral (
      select student_id as "studentId", circle_id as "circleId", date, mark, recitation from student_days
      where facility_id = $1 and student_id = k.id and date = k.date limit 1) d) as days`;

/**
 * Locks the students' circles, then reads the days named. Students out of reach are left out.
 * Null if one of them moved to another circle between the two steps: the transaction must then start again.
 */
export async function openPages(
  tx: Session,
  caller: Member,
  keys: readonly { studentId: string; date: Day }[],
  now: number,
): Promise<Map<string, Page> | null> {
  const distinct = [...new Map(keys.map((key) => [key.studentId + key.date, key])).values()];
  const scope = [caller.facility.id, [...new Set(distinct.map(({ studentId }) => studentId))]];
  const locked = await tx.query<AccessFacts & { id: string; version: number }>(LOCK_CIRCLES, scope);
  const [read] = await tx.query<{ students: LedgerStudent[] | null; days: StoredDay[] | null }>(READ_PAGES, [
    ...scope,
    distinct.map(({ studentId }) => studentId),
    distinct.map(({ date }) => date),
  ]);

  const circles = new Map(locked.map((circle) => [circle.id, circle]));
  const pages = new Map<string, Page>();
  for (const student of read?.students ?? []) {
    const circle = circles.get(student.circleId);
    if (!circle) return null;
    if (seesStudents(accessOf(caller, circle, now))) pages.set(student.id, new Page(student, circle.version + 1));
  }
  for (const day of read?.days ?? []) pages.get(day.studentId)?.days.set(day.date, day);
  return pages;
}

const WRITE_DAYS = `
  with raised as (
    update circles set version = version + 1, author_ids = array_remove(author_ids, $4::uuid) || $4::uuid
    where id = any($2::uuid[]))
  insert into student_days (facility_id, student_id, date, circle_id, mark, recitation, version)
  select $1, "studentId", date, "circleId", mark, recitation, version
  from jsonb_to_recordset($3::text::jsonb)
    as day ("studentId" uuid, date date, "circleId" uuid, mark jsonb, recitation jsonb, version int8)
  on conflict (facility_id, student_id, date)
  do update set mark = excluded.mark, recitation = excluded.recitation, version = excluded.version`;

export async function writePages(tx: Session, { facility, teacher }: Member, pages: readonly Page[]): Promise<void> {
  const circleIds = [...new Set(pages.map(({ student }) => student.circleId))];
  const days = pages.flatMap((page) => [...page.changed].map((date) => ({ ...page.day(date), version: page.version })));
  await tx.query(WRITE_DAYS, [facility.id, circleIds, JSON.stringify(days), teacher.id]);
}
