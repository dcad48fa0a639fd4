import type { Circle, Directory, Facility } from '@tasmee/contract';
import { defaultStudentGender, type Gender } from '@tasmee/rules';

/** Arabic names a group in the feminine only when all of it is female. */
export const genderOfAll = (people: readonly { gender: Gender }[]): Gender =>
  people.every(({ gender }) => gender === 'female') ? 'female' : 'male';

export const staffGender = ({ staff }: Directory): Gender => genderOfAll(staff);

export const circleGender = (circle: Circle, facility: Facility, students?: readonly { gender: Gender }[]): Gender =>
  students?.length ? genderOfAll(students) : (defaultStudentGender(facility.type, circle.audience) ?? 'male');

/** Undefined for a teacher who has left. */
export const staffName = ({ staff }: Directory, teacherId: string | null): string | undefined =>
  staff.find(({ id }) => id === teacherId)?.name;
