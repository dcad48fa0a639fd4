// A month of a large society is too many days to carry out of the database, so they are summed there.
// overview.test.ts holds these sums to the rules in @tasmee/rules.
import type { Session } from '@tasmee/db';
import type { Day, Path, Period } from '@tasmee/rules';
import { inReviewWeek } from '../records/circle-states';
import { ANY_HEARING, isCancelled } from './days';

/** Pages are in whole units. */
export interface Sums {
  attended: number;
  absent: number;
  grades: number;
  graded: number;
  planned: number;
  achieved: number;
  reviewed: number;
}

export interface CircleSums extends Sums {
  circleId: string;
  /** Its present students who achieved less than was planned, and are not on review only, with every path that each has had. */
  short: { id: string; levelId: string; paths: Path[] }[];
}

const passedReview = (place: number) => `
  case when reviews->${place} @> '{"deleted": false, "repeat": false, "unprepared": false}'
    then (reviews->${place}->'pages')::numeric else 0 end`;

const SUMS = `
  with days as (
    select circle_id, student_id, mark->>'status' as status, reviews, ${isCancelled('d.circle_id', 'd.date')} as cancelled,
      case when recitation->'deleted' = 'false' then recitation end as heard, coalesce(mark, ${ANY_HEARING}) as plan
    from student_days d where facility_id = $1 and circle_id = any($2::uuid[]) and date between $3 and $4 offset 0),
  facts as (
    select circle_id, student_id, heard, reviews, (heard->'achievedPages')::numeric as pages,
      status is distinct from 'absent' as attended, case when not cancelled then (plan->'plannedPages')::numeric end as planned
    from days
    where plan is not null and status is distinct from 'excused' and not (cancelled and status is not distinct from 'absent')
    offset 0),
  by_student as (
    select circle_id, student_id, count(*) filter (where attended) as attended,
      count(*) filter (where not attended) as absent,
      sum(greatest(0, 1025 - 100 * ((heard->'mistakes')::int * (heard->'mistakePenalty')::numeric
        + (heard->'hesitations')::int * (heard->'hesitationPenalty')::numeric))::int / 50)
        filter (where attended and pages > 0) / 2.0 as grades,
      count(*) filter (where attended and pages > 0) as graded,
      round(coalesce(sum(planned), 0) * 300) as planned,
      round(coalesce(sum(pages) filter (where attended and heard->'repeat' = 'false'), 0) * 300) as achieved,
      round(coalesce(sum(${passedReview(0)} + ${passedReview(1)}) filter (where attended), 0) * 300) as reviewed
    from facts group by circle_id, student_id)
  select t.circle_id as "circleId", sum(attended)::int as attended, sum(absent)::int as absent,
    coalesce(sum(grades), 0)::float8 as grades, sum(graded)::int as graded, sum(planned)::float8 as planned,
    sum(achieved)::float8 as achieved, sum(reviewed)::float8 as reviewed,
    coalesce(json_agg(json_build_object('id', s.id, 'levelId', s.level_id, 'paths', array(
        select entry->'restart' from adjustments where facility_id = $1 and student_id = s.id and entry->'restart' <> 'null'
        union all select jsonb_build_object('direction', s.direction, 'juzOrder', s.juz_order))))
      filter (where achieved < planned and s.circle_id = t.circle_id and not s.review_only
        and not ${inReviewWeek('t.circle_id')}), '[]') as short
  from by_student t, lateral (select * from students where id = t.student_id offset 0) s
  where s.status = 'active' group by t.circle_id`;

/** The circles that have records in the period. Archived students are left out. */
export const readSums = (session: Session, facilityId: string, circleIds: string[], { from, to }: Period) =>
  session.query<CircleSums>(SUMS, [facilityId, circleIds, from, to]);

// Leave is given ahead, so an excuse does not show that the lesson was recorded.
const BLANK_DAYS = `
  select c.id as "circleId", json_agg(day) as days
  from unnest($2::uuid[]) as c (id),
    lateral (select min(enrolled_on) from students
      where facility_id = $1 and circle_id = c.id and status = 'active') as first (enrolled),
    lateral (select $3::date + n as day from generate_series(0, $4::date - $3::date) n) days
  where day >= first.enrolled and not ${isCancelled('c.id', 'day')} and (
    select true from student_days d where facility_id = $1 and circle_id = c.id and date = day
      and (mark->>'status' <> 'excused' or ${ANY_HEARING} is not null) limit 1) is null
  group by c.id`;

/** By circle: the days, since its first student came, on which no lesson was cancelled and nobody was marked or heard. */
export async function readBlankDays(session: Session, facilityId: string, circleIds: string[], { from, to }: Period) {
  const rows = await session.query<{ circleId: string; days: Day[] }>(BLANK_DAYS, [facilityId, circleIds, from, to]);
  return new Map(rows.map(({ circleId, days }) => [circleId, days]));
}
