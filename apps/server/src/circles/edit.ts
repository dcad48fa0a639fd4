import type { Circle, updateCircleBody } from '@tasmee/contract';
import { circles, students, type Session } from '@tasmee/db';
import { addDays, seesStudents, type Audience } from '@tasmee/rules';
import { and, asc, eq, ne } from 'drizzle-orm';
import type { output } from 'zod';
import { checkMayOpenBranch } from '../access/womens-branches';
import type { Member } from '../accounts/caller';
import { checkCircles } from '../facility/arrangement';
import { findBranch } from '../facility/branches';
import { findColleague } from '../facility/staff';
import { Refusal } from '../http/refusal';
import { NO_COVER } from './rows';

type Edit = output<typeof updateCircleBody>;
type Cover = NonNullable<Edit['cover']>;

const endOf = ({ until, utcOffset = 0 }: Cover) => new Date(Date.parse(addDays(until, 1)) - utcOffset * 60_000);

/** A form may send back the teacher and cover that it was shown: only a change needs an admin. */
async function staffing(tx: Session, { teacher, facility }: Member, circle: Circle, { teacherId, cover }: Edit) {
  const handedOver = teacherId !== undefined && teacherId !== circle.teacherId;
  const coverChanged =
    cover !== undefined && (cover?.teacherId !== circle.cover?.teacherId || cover?.until !== circle.cover?.until);
  if ((handedOver || coverChanged) && !teacher.isAdmin) throw new Refusal('forbidden');
  if (handedOver) await findColleague(tx, facility.id, teacherId);

  if (coverChanged && cover) {
    const { id, name, gender } = await findColleague(tx, facility.id, cover.teacherId);
    if (id === (teacherId ?? circle.teacherId))
      throw new Refusal('cover_is_teacher', { field: 'cover', about: gender, values: { name } });
    return { teacherId, coverTeacherId: id, coverUntil: cover.until, coverEndsAt: endOf(cover) };
  }
  const coverTakesOver = handedOver && teacherId === circle.cover?.teacherId;
  return { teacherId, ...((coverChanged || coverTakesOver) && NO_COVER) };
}

async function checkAudience(tx: Session, circle: Circle, audience: Audience) {
  if (audience === 'mixed') return;
  const enrolled = and(eq(students.facilityId, circle.facilityId), eq(students.circleId, circle.id));
  const [misfit] = await tx.orm
    .select({ name: students.name, gender: students.gender })
    .from(students)
    .where(and(enrolled, eq(students.status, 'active'), ne(students.gender, audience)))
    .orderBy(asc(students.name))
    .limit(1);
  if (!misfit) return;
  if (!seesStudents(circle.access)) throw new Refusal('students_outside_audience', { field: 'audience' });
  throw new Refusal('student_outside_audience', {
    field: 'audience',
    about: misfit.gender,
    values: { name: misfit.name },
  });
}

/** Whoever is not shown the link can neither replace it nor, by saving the empty field, clear it. */
function meetingLink({ access }: Circle, remote: boolean, { meetingUrl }: Edit) {
  if (!remote) return null;
  if (seesStudents(access)) return meetingUrl;
  if (meetingUrl) throw new Refusal('womens_meeting_link', { field: 'meetingUrl' });
  return undefined;
}

/** Applies an edit to a circle that the caller may change, inside `changeFacility`. */
export async function editCircle(tx: Session, call: { caller: Member; now: () => number }, circle: Circle, edit: Edit) {
  const { caller } = call;
  const { name, weekdays, audience, branchId } = edit;
  const staff = await staffing(tx, caller, circle, edit);
  if (branchId !== undefined && branchId !== circle.branchId) {
    if (branchId) await findBranch(tx, caller.facility.id, branchId);
    if (circle.branchId) await checkMayOpenBranch(tx, caller, circle.branchId);
  }
  if (audience) await checkAudience(tx, circle, audience);

  const remote = caller.facility.type === 'remote' || (edit.remote ?? circle.remote);
  const meetingUrl = meetingLink(circle, remote, edit);
  await tx.orm
    .update(circles)
    .set({ name, weekdays, audience, branchId, remote, meetingUrl, ...staff })
    .where(eq(circles.id, circle.id));
  await checkCircles(tx, caller.facility, call.now(), circle.id);
}
