import { looseText } from './typed-text';

export const GENDERS = ['male', 'female'] as const;
export type Gender = (typeof GENDERS)[number];

export const AUDIENCES = ['male', 'female', 'mixed'] as const;
export type Audience = (typeof AUDIENCES)[number];

export const FACILITY_TYPES = ['society', 'centre', 'womens_centre', 'remote'] as const;
export type FacilityType = (typeof FACILITY_TYPES)[number];

export const mayBelongTo = (type: FacilityType, gender: Gender): boolean =>
  type !== 'womens_centre' || gender === 'female';

export const mayEnrol = (audience: Audience, gender: Gender): boolean => audience === 'mixed' || audience === gender;

/** A women's centre enrols boys in its mixed circles only. */
export const allowedAudiences = (type: FacilityType): readonly Audience[] =>
  type === 'womens_centre' ? ['female', 'mixed'] : AUDIENCES;

/** What a new student's gender starts as, where the circle or facility suggests one. */
export function defaultStudentGender(type: FacilityType, audience: Audience): Gender | null {
  if (audience !== 'mixed') return audience;
  return type === 'womens_centre' ? 'female' : null;
}

export type TeachingBar = 'women_only' | 'same_gender';

/** Why a teacher of `gender` may not teach, cover or assist in a circle, or null if they may. */
export function teachingBar(
  gender: Gender,
  circle: { audience: Audience; womenOnly: boolean },
  facility: { type: FacilityType; sameGenderTeaching: boolean },
): TeachingBar | null {
  if (!mayBelongTo(facility.type, gender) || (circle.womenOnly && gender === 'male')) return 'women_only';
  return facility.sameGenderTeaching && !mayEnrol(circle.audience, gender) ? 'same_gender' : null;
}

/**
 * How a teacher reaches a circle, from the most to the least. `teacher` has everything; `admin`, which the branch's
 * supervisor has too, all but its chats; `cover`, which an assistant has too, takes attendance and recitation;
 * `totals` is a male admin facing a women-only branch, who sees counts and no student.
 */
export const CIRCLE_ACCESS = ['teacher', 'admin', 'cover', 'totals'] as const;
export type CircleAccess = (typeof CIRCLE_ACCESS)[number];

/** Who has, or lately had, a part in a circle. */
export interface CircleStaff {
  womenOnly: boolean;
  teacherId: string | null;
  supervisorIds: string[];
  assistantIds: string[];
  /** A cover's right, and those that have ended. `endsAt` is in milliseconds. */
  terms: { teacherId: string; access: CircleAccess; endsAt: number }[];
}

/** How long after a right's end the changes made under it are still taken. */
const GRACE_MS = 14 * 86_400_000;

/** The most that `caller` may do `now`. For a change, a right that has ended since `editedAt` counts too. */
export function circleAccess(
  caller: { id: string; isAdmin: boolean; gender: Gender },
  circle: CircleStaff,
  now: number,
  editedAt = now,
): CircleAccess | null {
  if (circle.womenOnly && caller.gender === 'male') return caller.isAdmin ? 'totals' : null;
  const holds = (access: CircleAccess) =>
    circle.terms.some(
      (term) =>
        term.teacherId === caller.id &&
        term.access === access &&
        Math.min(editedAt, now) < term.endsAt &&
        now <= term.endsAt + GRACE_MS,
    );
  if (circle.teacherId === caller.id || holds('teacher')) return 'teacher';
  if (caller.isAdmin || circle.supervisorIds.includes(caller.id)) return 'admin';
  return circle.assistantIds.includes(caller.id) || holds('cover') ? 'cover' : null;
}

/** An admin heads every branch, and the circles that have none. */
export const headsBranch = (
  teacher: { id: string; isAdmin: boolean },
  branch: { supervisorIds: string[] } | undefined,
): boolean => teacher.isAdmin || !!branch?.supervisorIds.includes(teacher.id);

/** An admin, or the supervisor of any branch. */
export const isHead = (teacher: { id: string; isAdmin: boolean }, branches: { supervisorIds: string[] }[]): boolean =>
  teacher.isAdmin || branches.some((branch) => headsBranch(teacher, branch));

export const seesStudents = (access: CircleAccess | null): boolean => access !== null && access !== 'totals';

/** Enrolling, editing, archiving, promoting and correcting. */
export const managesStudents = (access: CircleAccess | null): boolean => access === 'teacher' || access === 'admin';

/** Arabic names a group in the feminine only when all of it is female. */
export const genderOfAll = (people: readonly { gender: Gender }[]): Gender =>
  people.length > 0 && people.every(({ gender }) => gender === 'female') ? 'female' : 'male';

/** Tells whether a name is borne by more than one of `list`, however it is spelt. */
export function sharedNames(list: readonly { name: string }[]): (name: string) => boolean {
  const counts = new Map<string, number>();
  for (const key of list.map(({ name }) => looseText(name))) counts.set(key, (counts.get(key) ?? 0) + 1);
  return (name) => (counts.get(looseText(name)) ?? 0) > 1;
}
