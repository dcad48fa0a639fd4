import type { Circle, Directory, Facility } from '@tasmee/contract';
import { defaultStudentGender, genderOfAll, type Gender } from '@tasmee/rules';

export const staffGender = ({ staff }: Directory): Gender => genderOfAll(staff);

export const circleGender = (circle: Circle, facility: Facility, students?: readonly { gender: Gender }[]): Gender =>
  students?.length ? genderOfAll(students) : (defaultStudentGender(facility.type, circle.audience) ?? 'male');

/** Undefined for a teacher who has left. */
export const staffName = ({ staff }: Directory, teacherId: string | null): string | undefined =>
  staff.find(({ id }) => id === teacherId)?.name;
