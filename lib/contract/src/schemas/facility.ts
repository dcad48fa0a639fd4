import { daysBetween, FACILITY_TYPES, GRADING_MODES, LIMITS } from '@tasmee/rules';
import * as z from 'zod';
import { teacher } from './accounts';
import { chosenId, day, direction, gender, id, inviteCode, levelSize, name, penalty, says, weekdays } from './fields';

const facilityType = z.enum(FACILITY_TYPES);
const gradingMode = z.enum(GRADING_MODES);

export const holiday = z
  .object({ name, from: day, to: day })
  .refine(({ from, to }) => from <= to && daysBetween(from, to) <= 366, { ...says('date_range'), path: ['to'] })
  .meta({ id: 'Holiday' });

export const juzOrder = z
  .array(z.int(says('juz_order')).min(1, says('juz_order')).max(30, says('juz_order')))
  .refine((list) => new Set(list).size === list.length, says('juz_order'))
  .describe('The juz that are learnt first, in this order');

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
  juzOrder,
  reviewGradePages: z
    .number(says('review_grade_pages'))
    .min(1, says('review_grade_pages'))
    .max(LIMITS.pages, says('review_grade_pages'))
    .describe('In a longer review, slips count per this many pages'),
  sameGenderTeaching: z.boolean(),
});

export const facility = facilitySettings
  .extend({ id, inviteCode: z.string().optional().describe('For admins only') })
  .meta({ id: 'Facility' });
export type Facility = z.infer<typeof facility>;

export const createFacilityBody = z.object({ id: chosenId, name, type: facilityType, gradingMode });
export const joinFacilityBody = z.object({ inviteCode });
export const updateFacilityBody = facilitySettings.partial();

export const staffMember = teacher
  .extend({ supervises: z.array(id).describe('Branch ids') })
  .meta({ id: 'StaffMember' });
export type StaffMember = z.infer<typeof staffMember>;

export const staffRoleBody = z.object({ isAdmin: z.boolean(), supervises: z.array(id).max(1000) }).partial();

/** A teacher as their colleagues' phones know them. */
export const colleague = z.object({
  id,
  name: z.string(),
  gender,
  isAdmin: z.boolean(),
  email: z.string().optional().describe('For admins and supervisors, where another teacher has the same name'),
});
export type Colleague = z.infer<typeof colleague>;

export const branch = z
  .object({ id, facilityId: id, name: z.string(), womenOnly: z.boolean(), supervisorIds: z.array(id) })
  .meta({ id: 'Branch' });
export type Branch = z.infer<typeof branch>;

export const createBranchBody = z.object({ id: chosenId, name, womenOnly: z.boolean().optional() });
export const updateBranchBody = createBranchBody.omit({ id: true }).partial();

export const level = z
  .object({
    id,
    facilityId: id,
    order: z.int(),
    name: z.string(),
    sizePages: z.number(),
    juz: z.int().nullable().describe('1–30 on the levels of the juz preset'),
    primer: z.boolean().describe('A book such as the Qaida, which has no ayahs'),
  })
  .meta({ id: 'Level' });
export type Level = z.infer<typeof level>;

export const createLevelBody = z.object({ id: chosenId, name, sizePages: levelSize, primer: z.boolean().optional() });
export const updateLevelBody = createLevelBody.omit({ id: true }).partial();
export const levelOrderBody = z.object({ ids: z.array(id).max(LIMITS.levels) });
export const juzLevelsBody = z.object({ direction, juzOrder: juzOrder.optional() });

export const circleDay = z
  .object({
    circleId: id,
    name: z.string(),
    branchId: id.nullable(),
    teacherId: id.nullable(),
    students: z.int(),
    marked: z.int(),
    attending: z.int(),
    heard: z.int().describe('In a lesson or a review'),
    cancelled: z.boolean(),
  })
  .meta({ id: 'CircleDay' });
export type CircleDay = z.infer<typeof circleDay>;
