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

/** Why a teacher of `gender` may neither teach nor cover a circle, or null if they may. */
export function teachingBar(
  gender: Gender,
  circle: { audience: Audience; womenOnly: boolean },
  facility: { type: FacilityType; sameGenderTeaching: boolean },
): TeachingBar | null {
  if (!mayBelongTo(facility.type, gender) || (circle.womenOnly && gender === 'male')) return 'women_only';
  return facility.sameGenderTeaching && !mayEnrol(circle.audience, gender) ? 'same_gender' : null;
}

/**
 * How a teacher reaches a circle. `teacher` has everything; `admin` all but its chats; `cover` takes attendance and
 * recitation; `totals` is a male admin facing a women-only branch, who sees counts and no student.
 */
export const CIRCLE_ACCESS = ['teacher', 'admin', 'cover', 'totals'] as const;
export type CircleAccess = (typeof CIRCLE_ACCESS)[number];

export function circleAccess(
  caller: { id: string; isAdmin: boolean; gender: Gender },
  circle: { teacherId: string | null; womenOnly: boolean; activeCoverId: string | null },
): CircleAccess | null {
  if (circle.womenOnly && caller.gender === 'male') return caller.isAdmin ? 'totals' : null;
  if (circle.teacherId === caller.id) return 'teacher';
  if (caller.isAdmin) return 'admin';
  return circle.activeCoverId === caller.id ? 'cover' : null;
}

export const seesStudents = (access: CircleAccess | null): boolean => access !== null && access !== 'totals';

/** Enrolling, editing, archiving, promoting and correcting. */
export const managesStudents = (access: CircleAccess | null): boolean => access === 'teacher' || access === 'admin';

/** Arabic names a group in the feminine only when all of it is female. */
export const genderOfAll = (people: readonly { gender: Gender }[]): Gender =>
  people.length > 0 && people.every(({ gender }) => gender === 'female') ? 'female' : 'male';
