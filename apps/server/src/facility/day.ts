import type { CircleDay } from '@tasmee/contract';
import type { Session } from '@tasmee/db';
import type { Day } from '@tasmee/rules';
import { figure, isCancelled } from '../statistics/days';

// The day is read circle by circle, which touches far fewer index pages than student by student. It is then matched by
// student, who may have moved since.
const DAY = `
  with days as materialized (
    select student_id, mark is not null as marked, ${figure('attended')} = 1 as attending, ${figure('heard')} = 1 as heard
    from student_days
    where facility_id = $1 and date = $3 and circle_id = any(array(select id from circles where facility_id = $1)))
  select c.id as "circleId", c.name, c.branch_id as "branchId", c.teacher_id as "teacherId",
    count(s.id) as students, ${isCancelled('c.id', '$3::date')} as cancelled,
    count(*) filter (where d.marked or d.attending) as marked,
    count(*) filter (where d.attending) as attending, count(*) filter (where d.heard) as heard
  from circles c
  left join students s on s.facility_id = $1 and s.circle_id = c.id and s.status = 'active'
  left join days d on d.student_id = s.id
  where c.facility_id = $1 and c.id = any($2::uuid[])
  group by c.id order by c.number`;

export const readFacilityDay = (session: Session, facilityId: string, circleIds: string[], date: Day) =>
  session.query<CircleDay>(DAY, [facilityId, circleIds, date]);
