import type { Circle } from '@tasmee/contract';
import type { Session } from '@tasmee/db';
import { circleAccess, managesStudents, seesStudents, type CircleAccess } from '@tasmee/rules';
import type { Member } from '../accounts/caller';
import { found, Refusal } from '../http/refusal';

/** What access to a circle depends on. */
export interface AccessFacts {
  teacherId: string | null;
  womenOnly: boolean;
  coverTeacherId: string | null;
  coverEndsAt: Date | null;
}

/** Selects `AccessFacts` from a circle aliased `c`. */
export const ACCESS_FACTS = `c.teacher_id as "teacherId", c.cover_teacher_id as "coverTeacherId",
  c.cover_ends_at as "coverEndsAt",
  coalesce((select b.women_only from branches b where b.id = c.branch_id), false) as "womenOnly"`;

export function accessOf({ teacher }: Member, facts: AccessFacts, now: number): CircleAccess | null {
  const covering = facts.coverEndsAt !== null && facts.coverEndsAt.getTime() > now;
  return circleAccess(teacher, { ...facts, activeCoverId: covering ? facts.coverTeacherId : null });
}

/** A circle as the API shows it, with what only the server needs. */
export interface ReachedCircle {
  circle: Circle;
  womenOnly: boolean;
  closed: boolean;
  number: number;
  version: number;
}

type CircleRow = AccessFacts &
  Omit<ReachedCircle, 'circle'> &
  Omit<Circle, 'cover' | 'access' | 'createdAt'> & { coverUntil: string | null; createdAt: Date };

const CIRCLES = `
  select c.id, c.facility_id as "facilityId", c.branch_id as "branchId", c.name, c.remote, c.weekdays, c.audience,
    c.meeting_url as "meetingUrl", c.cover_until as "coverUntil", c.created_at as "createdAt", c.closed, c.number,
    c.version, ${ACCESS_FACTS},
    (select count(*) from students s
      where s.facility_id = c.facility_id and s.circle_id = c.id and s.status = 'active') as "studentCount"
  from circles c where c.facility_id = $1`;

function reached(caller: Member, row: CircleRow, now: number): ReachedCircle[] {
  const access = accessOf(caller, row, now);
  if (!access) return [];
  const { womenOnly, closed, number, version, coverTeacherId, coverUntil, coverEndsAt: _, ...shown } = row;
  const circle: Circle = {
    ...shown,
    // The link would let him into the lesson itself.
    meetingUrl: access === 'totals' ? null : row.meetingUrl,
    cover: coverTeacherId && coverUntil ? { teacherId: coverTeacherId, until: coverUntil } : null,
    createdAt: row.createdAt.toISOString(),
    access,
  };
  return [{ circle, womenOnly, closed, number, version }];
}

/** The open circles that the caller reaches in any way, oldest first. */
export async function circlesInReach(
  session: Session,
  caller: Member,
  now: number,
  { closedToo = false } = {},
): Promise<ReachedCircle[]> {
  const open = closedToo ? '' : 'and not c.closed';
  const { teacher, facility } = caller;
  const rows = await (teacher.isAdmin
    ? session.query<CircleRow>(`${CIRCLES} ${open} order by c.number`, [facility.id])
    : session.query<CircleRow>(
        `${CIRCLES} ${open} and (c.teacher_id = $2 or c.cover_teacher_id = $2) order by c.number`,
        [facility.id, teacher.id],
      ));
  return rows.flatMap((row) => reached(caller, row, now));
}

/** `see` its totals or settings; `hear` its students and take their records; `manage` them too. */
export type Need = 'see' | 'hear' | 'manage';

/** One circle, closed or not. Out of reach it is not found; a cover who tries to manage it is told so. */
export async function reachCircle(
  session: Session,
  { caller, now }: { caller: Member; now: () => number },
  circleId: string,
  need: Need,
): Promise<ReachedCircle> {
  const [row] = await session.query<CircleRow>(`${CIRCLES} and c.id = $2`, [caller.facility.id, circleId]);
  const result = found(row && reached(caller, row, now())[0]);
  const { access } = result.circle;
  if (need !== 'see' && !seesStudents(access)) throw new Refusal('not_found');
  if (need === 'manage' && !managesStudents(access)) throw new Refusal('cover_only');
  return result;
}

/** The circle through which the caller reaches a student, active or archived. */
export async function reachStudentsCircle(
  session: Session,
  call: { caller: Member; now: () => number },
  studentId: string,
  need: Exclude<Need, 'see'>,
): Promise<ReachedCircle> {
  const [student] = await session.query<{ circleId: string }>(
    'select circle_id as "circleId" from students where id = $2 and facility_id = $1',
    [call.caller.facility.id, studentId],
  );
  return reachCircle(session, call, found(student).circleId, need);
}
