import type { Circle, updateCircleBody } from '@tasmee/contract';
import { circles, students, type Session } from '@tasmee/db';
import { addDays, seesStudents, type Audience } from '@tasmee/rules';
import { and, asc, eq, ne } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import type { output } from 'zod';
import { checkHeads } from '../access/heads';
import { checkMayOpenBranch } from '../access/womens-branches';
import type { Member } from '../accounts/caller';
import { checkCircles } from '../facility/arrangement';
import { findBranch } from '../facility/branches';
import { findColleague } from '../facility/staff';
import { Refusal } from '../http/refusal';
import { restaff, type Staff } from './staffing';

type Edit = output<typeof updateCircleBody>;
type Cover = NonNullable<Edit['cover']>;

function coverOf({ teacherId, until, utcOffset = 0 }: Cover): Circle['cover'] {
  return { teacherId, until, endsAt: new Date(Date.parse(addDays(until, 1)) - utcOffset * 60_000).toISOString() };
}

/** The staff that an edit asks for, or null if it changes nobody: a form may send back those that it was shown. */
async function newStaff(tx: Session, caller: Member, circle: Circle, edit: Edit): Promise<Staff | null> {
  const { teacherId = circle.teacherId } = edit;
  const assistantIds = [...new Set(edit.assistantIds ?? circle.assistantIds)].filter((id) => id !== teacherId).sort();
  const coverChanged =
    edit.cover !== undefined &&
    (edit.cover?.teacherId !== circle.cover?.teacherId || edit.cover?.until !== circle.cover?.until);
  if (teacherId === circle.teacherId && !coverChanged && isDeepStrictEqual(assistantIds, circle.assistantIds))
    return null;

  await checkHeads(tx, caller, circle.branchId);
  for (const id of [...assistantIds, ...(teacherId ? [teacherId] : [])]) await findColleague(tx, circle.facilityId, id);
  if (!coverChanged || !edit.cover) {
    const ends = coverChanged || circle.cover?.teacherId === teacherId;
    return { teacherId, assistantIds, cover: ends ? null : circle.cover };
  }
  const { id, name, gender } = await findColleague(tx, circle.facilityId, edit.cover.teacherId);
  if (id === teacherId) throw new Refusal('cover_is_teacher', { field: 'cover', about: gender, values: { name } });
  return { teacherId, assistantIds, cover: coverOf(edit.cover) };
}

/** A supervisor moves another teacher's circle only among their own branches. */
async function checkMove(tx: Session, caller: Member, circle: Circle, branchId: string | null) {
  if (branchId) await findBranch(tx, circle.facilityId, branchId);
  if (circle.access !== 'teacher') await checkHeads(tx, caller, branchId);
  if (circle.branchId) await checkMayOpenBranch(tx, caller, circle.branchId);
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

/** Applies an edit to a circle in the caller's reach, inside `changeFacility`. */
export async function editCircle(tx: Session, call: { caller: Member; now: () => number }, circle: Circle, edit: Edit) {
  const { caller } = call;
  const { name, weekdays, audience, branchId } = edit;
  if (circle.access === 'cover') throw new Refusal('cover_only');
  const staff = await newStaff(tx, caller, circle, edit);
  if (branchId !== undefined && branchId !== circle.branchId) await checkMove(tx, caller, circle, branchId);
  if (audience) await checkAudience(tx, circle, audience);

  const remote = caller.facility.type === 'remote' || (edit.remote ?? circle.remote);
  const meetingUrl = meetingLink(circle, remote, edit);
  await tx.orm
    .update(circles)
    .set({ name, weekdays, audience, branchId, remote, meetingUrl })
    .where(eq(circles.id, circle.id));
  if (staff) await restaff(tx, circle, staff, call.now());
  await checkCircles(tx, caller.facility, call.now(), circle.id);
}
