// A month of a large society is too many days to carry out of the database, so their figures are summed there.
import type { Session } from '@tasmee/db';
import type { Day, Period } from '@tasmee/rules';
import { inReviewWeek } from '../records/circle-states';
import { figure, isCancelled } from './days';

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

interface CircleSums extends Sums {
  circleId: string;
  /** Its present students who achieved less than was planned, and are not on review only. */
  short: string[];
}

const SUMS = `
  with days as (
    select circle_id, student_id, figures, ${isCancelled('circle_id', 'date')} as cancelled
    from student_days where facility_id = $1 and circle_id = any($2::uuid[]) and date between $3 and $4 offset 0),
  by_student as (
    select circle_id, student_id, sum(${figure('attended')}) as attended,
      coalesce(sum(${figure('absent')}) filter (where not cancelled), 0) as absent,
      coalesce(sum(${figure('planned')}) filter (where not cancelled), 0) as planned,
      sum(${figure('achieved')}) as achieved, sum(${figure('reviewed')}) as reviewed,
      sum(${figure('graded')}) as graded, sum(${figure('halves')}) as halves
    from days group by circle_id, student_id)
  select t.circle_id as "circleId", sum(attended)::int as attended, sum(absent)::int as absent,
    sum(halves)::float8 / 2 as grades, sum(graded)::int as graded, sum(planned)::float8 as planned,
    sum(achieved)::float8 as achieved, sum(reviewed)::float8 as reviewed,
    coalesce(json_agg(s.id) filter (where achieved < planned and s.circle_id = t.circle_id and not s.review_only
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
    select true from student_days where facility_id = $1 and circle_id = c.id and date = day
      and ${figure('attended')} + ${figure('absent')} > 0 limit 1) is null
  group by c.id`;

/** By circle: the days, since its first student came, on which no lesson was cancelled and nobody was marked or heard. */
export async function readBlankDays(session: Session, facilityId: string, circleIds: string[], { from, to }: Period) {
  const rows = await session.query<{ circleId: string; days: Day[] }>(BLANK_DAYS, [facilityId, circleIds, from, to]);
  return new Map(rows.map(({ circleId, days }) => [circleId, days]));
}
