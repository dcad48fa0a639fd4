// A write makes its change first and then runs these checks, whose refusal rolls it back. So each rule is stated
// once, whichever side of it moved: the teacher, the circle, the branch or the facility.
import type { Facility } from '@tasmee/contract';
import type { Session } from '@tasmee/db';
import { allowedAudiences, mayBelongTo, meetingWeekdays, teachingBar, type Audience, type Gender } from '@tasmee/rules';
import { guardedBranch } from '../access/womens-branches';
import type { Member } from '../accounts/caller';
import { Refusal } from '../http/refusal';

interface Person {
  name: string;
  gender: Gender;
}

interface StaffedCircle {
  name: string;
  weekdays: number[];
  audience: Audience;
  womenOnly: boolean;
  staff: Person[];
}

const STAFFED_CIRCLES = `
  select c.name, c.weekdays, c.audience, coalesce(b.women_only, false) as "womenOnly",
    (select coalesce(json_agg(json_build_object('name', t.name, 'gender', t.gender)), '[]') from teachers t
      where t.id = any(array(select teacher_id from assistants where circle_id = c.id)
        || c.teacher_id || case when c.cover_ends_at > $2 then c.cover_teacher_id end)) as staff
  from circles c left join branches b on b.id = c.branch_id
  where c.facility_id = $1 and not c.closed and ($3::uuid is null or c.id = $3)
  order by c.number`;

const MAN_OVER_WOMEN = `
  select t.name, b.name as branch from branches b join supervisors s on s.branch_id = b.id
  join teachers t on t.id = s.teacher_id where b.facility_id = $1 and b.women_only and t.gender = 'male' limit 1`;

export async function checkSupervisors(tx: Session, facilityId: string): Promise<void> {
  const [values] = await tx.query<{ name: string; branch: string }>(MAN_OVER_WOMEN, [facilityId]);
  if (values) throw new Refusal('man_supervises_women', { values });
}

/** Refuses unless each open circle, or the one named, has a meeting day, and an audience and staff that fit. */
export async function checkCircles(tx: Session, facility: Facility, now: number, circleId?: string): Promise<void> {
  await checkSupervisors(tx, facility.id);
  for (const circle of await tx.query<StaffedCircle>(STAFFED_CIRCLES, [facility.id, new Date(now), circleId ?? null])) {
    const values = { circle: circle.name };
    if (meetingWeekdays(circle.weekdays, facility.studyDays).length === 0)
      throw new Refusal('no_meeting_day', { values, field: circleId ? 'weekdays' : 'studyDays' });
    if (!allowedAudiences(facility.type).includes(circle.audience)) throw new Refusal('boys_circle', { values });
    for (const { name, gender } of circle.staff) {
      const bar = teachingBar(gender, circle, facility);
      const key = bar === 'women_only' ? 'man_in_womens_branch' : bar;
      if (key) throw new Refusal(key, { about: gender, values: { ...values, name } });
    }
  }
}

export async function checkStaff(tx: Session, facility: Facility): Promise<void> {
  const staff = await tx.query<Person>('select name, gender from teachers where facility_id = $1 order by name', [
    facility.id,
  ]);
  const barred = staff.find(({ gender }) => !mayBelongTo(facility.type, gender));
  if (barred) throw new Refusal('man_on_staff', { values: { name: barred.name } });
}

/** Gender is self-declared, but an admin's profile is no switch that opens a women-only branch. */
export async function checkOwnGender(tx: Session, { teacher, facility }: Member, gender: Gender): Promise<void> {
  if (!mayBelongTo(facility.type, gender)) throw new Refusal('women_only', { field: 'gender' });
  const branch = teacher.isAdmin && gender === 'female' && (await guardedBranch(tx, facility.id));
  if (branch) throw new Refusal('admin_gender_change', { field: 'gender', values: { branch } });
}
