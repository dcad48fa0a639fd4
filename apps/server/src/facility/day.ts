import type { CircleDay } from '@tasmee/contract';
import type { Session } from '@tasmee/db';
import type { Day } from '@tasmee/rules';
import { ANY_HEARING, isCancelled } from '../statistics/days';

// Counts what `attendanceOn` and `anyHearingOn` would give for each active student. A student who is away is not heard.
// The day is read circle by circle, which touches far fewer index pages than student by student. It is then matched by
// student, who may have moved since.
const DAY = `
  with days as materialized (
    select student_id, mark->>'status' as status, ${ANY_HEARING} is not null as heard
    from student_days d
    where facility_id = $1 and date = $3 and circle_id = any(array(select id from circles where facility_id = $1)))
  select c.id as "circleId", c.name, c.branch_id as "branchId", c.teacher_id as "teacherId",
    count(s.id) as students, ${isCancelled('c.id', '$3::date')} as cancelled,
    count(*) filter (where d.status is not null or d.heard) as marked,
    count(*) filter (where coalesce(d.status in ('present', 'late'), d.heard)) as attending,
    count(*) filter (where d.heard and coalesce(d.status in ('present', 'late'), true)) as heard
  from circles c
  left join students s on s.facility_id = $1 and s.circle_id = c.id and s.status = 'active'
  left join days d on d.student_id = s.id
  where c.facility_id = $1 and c.id = any($2::uuid[])
  group by c.id order by c.number`;

export const readFacilityDay = (
  session: Session,
  facilityId: string,
  circleIds: string[],
  date: Day,
): Promise<CircleDay[]> => session.query<CircleDay>(DAY, [facilityId, circleIds, date]);
