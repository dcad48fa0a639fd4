import { daysBetween, FACILITY_TYPES, GRADING_MODES, LIMITS } from '@tasmee/rules';
import * as z from 'zod';
import { chosenId, day, direction, id, inviteCode, levelSize, name, penalty, says, weekdays } from './fields';

const facilityType = z.enum(FACILITY_TYPES);
const gradingMode = z.enum(GRADING_MODES);

export const holiday = z
  .object({ name, from: day, to: day })
  .refine(({ from, to }) => from <= to && daysBetween(from, to) <= 366, { ...says('date_range'), path: ['to'] })
  .meta({ id: 'Holiday' });

const facilitySettings = z.object({
  name,
  type: facilityType,
  gradingMode,
  mistakePenalty: penalty,
  hesitationPenalty: penalty,
  studyDays: weekdays,
  holidays: z.array(holiday).max(200, says('too_many_holidays')),
  hijriOffset: z.int().min(-LIMITS.hijriOffset).max(LIMITS.hijriOffset),
  levelsFollow: direction.nullable(),
  sameGenderTeaching: z.boolean(),
});

export const facility = facilitySettings
  .extend({ id, inviteCode: z.string().optional().describe('For admins only') })
  .meta({ id: 'Facility' });
export type Facility = z.infer<typeof facility>;

export const createFacilityBody = z.object({ id: chosenId, name, type: facilityType, gradingMode });
export const joinFacilityBody = z.object({ inviteCode });
export const updateFacilityBody = facilitySettings.partial();

export const branch = z.object({ id, facilityId: id, name: z.string(), womenOnly: z.boolean() }).meta({ id: 'Branch' });
export type Branch = z.infer<typeof branch>;

export const createBranchBody = z.object({ id: chosenId, name, womenOnly: z.boolean().optional() });
export const updateBranchBody = createBranchBody.omit({ id: true }).partial();

export const level = z
  .object({ id, facilityId: id, order: z.int(), name: z.string(), sizePages: z.number() })
  .meta({ id: 'Level' });
export type Level = z.infer<typeof level>;

export const createLevelBody = z.object({ id: chosenId, name, sizePages: levelSize });
export const updateLevelBody = createLevelBody.omit({ id: true }).partial();
export const levelOrderBody = z.object({ ids: z.array(id).max(LIMITS.levels) });
export const juzLevelsBody = z.object({ direction });

export const circleDay = z
  .object({
    circleId: id,
    name: z.string(),
    branchId: id.nullable(),
    teacherId: id.nullable(),
    students: z.int(),
    marked: z.int(),
    attending: z.int(),
    heard: z.int(),
  })
  .meta({ id: 'CircleDay' });
export type CircleDay = z.infer<typeof circleDay>;
