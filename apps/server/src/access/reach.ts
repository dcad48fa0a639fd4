import type { Circle } from '@tasmee/contract';
import type { Session } from '@tasmee/db';
import { circleAccess, managesStudents, seesStudents, type CircleAccess, type CircleStaff } from '@tasmee/rules';
import type { Member } from '../accounts/caller';
import { found, Refusal } from '../http/refusal';

/** What access to a circle depends on. */
export type AccessFacts = CircleStaff;

/** Selects `AccessFacts` from a circle aliased `c`. */
export const ACCESS_FACTS = `c.teacher_id as "teacherId",
  coalesce((select b.women_only from branches b where b.id = c.branch_id), false) as "womenOnly",
  to_json(array(select teacher_id from supervisors where branch_id = c.branch_id)) as "supervisorIds",
  to_json(array(select teacher_id from assistants where circle_id = c.id order by 1)) as "assistantIds",
  to_json(array(
    select json_build_object('teacherId', teacher_id, 'access', access, 'endsAt', extract(epoch from ended_at) * 1000)
    from (select teacher_id, access, ended_at from ended_rights where circle_id = c.id
      union all select c.cover_teacher_id, 'cover', c.cover_ends_at where c.cover_teacher_id is not null) t)) as terms`;

export const accessOf = ({ teacher }: Member, facts: AccessFacts, now: number): CircleAccess | null =>
  circleAccess(teacher, facts, now);

/** For a change that was saved at `editedAt`: the right held now, or held then and ended at most 14 days ago. */
export const accessAt = ({ teacher }: Member, facts: AccessFacts, editedAt: number, now: number): CircleAccess | null =>
  circleAccess(teacher, facts, now, editedAt);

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
  Omit<Circle, 'access' | 'createdAt'> & { createdAt: Date };

const CIRCLES = `
  select c.id, c.facility_id as "facilityId", c.branch_id as "branchId", c.name, c.remote, c.weekdays, c.audience,
    c.meeting_url as "meetingUrl", c.created_at as "createdAt", c.closed, c.number, c.version, ${ACCESS_FACTS},
    case when c.cover_teacher_id is not null then
      json_build_object('teacherId', c.cover_teacher_id, 'until', c.cover_until, 'endsAt', c.cover_ends_at) end as cover,
    (select count(*) from students s
      where s.facility_id = c.facility_id and s.circle_id = c.id and s.status = 'active') as "studentCount"
  from circles c where c.facility_id = $1`;

const HAS_PART = `(c.teacher_id = $2 or c.cover_teacher_id = $2
  or c.id in (select circle_id from assistants where teacher_id = $2)
  or c.branch_id in (select branch_id from supervisors where teacher_id = $2))`;

function reached(caller: Member, row: CircleRow, now: number): ReachedCircle[] {
  const access = accessOf(caller, row, now);
  if (!access) return [];
  const { womenOnly, closed, number, version, cover, supervisorIds: _, terms: _terms, ...shown } = row;
  const circle: Circle = {
    ...shown,
    // The link would let him into the lesson itself.
    meetingUrl: access === 'totals' ? null : row.meetingUrl,
    cover: cover && { ...cover, endsAt: new Date(cover.endsAt).toISOString() },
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
    : session.query<CircleRow>(`${CIRCLES} ${open} and ${HAS_PART} order by c.number`, [facility.id, teacher.id]));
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
