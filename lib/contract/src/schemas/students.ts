import {
  ADJUSTMENT_KINDS,
  DETAIL_FIELDS,
  isDailyAmount,
  LIMITS,
  toUnits,
  type DetailField,
  type PlanType,
} from '@tasmee/rules';
import * as z from 'zod';
import { juzOrder } from './facility';
import {
  ayah,
  note,
  passage,
  passages,
  stamp,
  chosenId,
  day,
  direction,
  freeText,
  gender,
  id,
  name,
  optionalName,
  pages,
  planType,
  says,
  teachersDay,
} from './fields';

export const reviewPlan = z
  .object({ recentPages: pages, olderPages: pages })
  .describe('Pages of review for each day; 0 means none')
  .meta({ id: 'ReviewPlan' });

const parentContact = z.string().trim().pipe(freeText(120, 'contact_length'));

/** What a teacher edits in place. */
export const studentDetails = z.object({
  circleId: id,
  status: z.enum(['active', 'archived']),
  name,
  gender,
  parentName: optionalName,
  parentContact,
  planType,
  dailyAmount: z.number(says('amount_needed')),
  reviewOnly: z.boolean(),
  reviewPlan,
});

/** Where a student stands. What is left out follows from the rest. */
export const placeWish = z
  .object({
    levelId: z.guid(says('level_needed')).toLowerCase(),
    positionPages: pages,
    start: ayah,
    direction,
    juzOrder,
    memorised: passages,
  })
  .partial();

/** Sums of a whole history are signed, and not bounded by the mushaf's size. */
export const summedPages = z.number().min(-1_000_000).max(1_000_000);

const stampedFields = [...(Object.keys(DETAIL_FIELDS) as DetailField[]), 'enrolment', 'level', 'placement'] as const;

/** A student as stored: `start`, `direction` and `juzOrder` are those of the enrolment. */
export const studentProfile = studentDetails
  .extend({
    id,
    parentContact: freeText(120, 'contact_length'),
    levelId: id,
    start: ayah,
    direction,
    juzOrder,
    openingPages: summedPages,
    cameWith: passages,
    enrolledOn: day,
    levelStartedAt: day,
    stamps: z.partialRecord(z.enum(stampedFields), stamp).describe('When each field was last edited'),
  })
  .meta({ id: 'StudentProfile' });
export type StudentProfile = z.infer<typeof studentProfile>;

const reviewPortion = z.object({ from: ayah, to: ayah, pages: z.number() }).meta({ id: 'ReviewPortion' });
export const nextReviews = z.object({ recent: reviewPortion.nullable(), older: reviewPortion.nullable() });

export const student = studentProfile
  .omit({ openingPages: true, cameWith: true, stamps: true })
  .extend({
    start: ayah.describe('Where new lessons last started afresh'),
    levelName: z.string(),
    levelPages: z.number().describe("The level's size for this student"),
    positionPages: z.number(),
    progressPct: z.number(),
    daysLeft: z.int(),
    canPromote: z.boolean(),
    completed: z.boolean(),
    memorised: z.array(passage).describe('In mushaf order, merged'),
    memorisedPages: z.number(),
    plannedPages: z.number().describe('Of the next lesson'),
    nextPortion: passage.nullable(),
    nextReviews,
    roundsDone: z.int(),
  })
  .meta({ id: 'Student' });
export type Student = z.infer<typeof student>;

export const studentFields = studentDetails
  .omit({ status: true })
  .partial({ reviewOnly: true, reviewPlan: true })
  .extend({
    ...placeWish.shape,
    levelId: placeWish.shape.levelId.unwrap(),
    parentName: optionalName.nullish(),
    parentContact: parentContact.nullish(),
    date: teachersDay,
  });

/** The problem with a plan, if it has one. */
export const planProblem = (type: PlanType, amount: number) =>
  isDailyAmount(type, amount) ? null : (`daily_${type}` as const);

export function checkPlan(plan: { planType?: PlanType; dailyAmount?: number }, context: z.RefinementCtx) {
  const message = plan.planType && plan.dailyAmount !== undefined && planProblem(plan.planType, plan.dailyAmount);
  if (message) context.addIssue({ code: 'custom', message, path: ['dailyAmount'] });
}

/** `levelId` may be left out where the facility's levels follow the mushaf: `start` then places the student. */
export const createStudentBody = studentFields
  .extend({ id: chosenId })
  .partial({ levelId: true })
  .superRefine(checkPlan);

/** `start` sets the next portion. It, the path, the level, the position and `memorised` are stored as one adjustment. */
export const updateStudentBody = studentFields.partial().superRefine(checkPlan);

export const promoteBody = z.object({ fromLevelId: id, date: teachersDay });

/** For a student whose level was deleted, or whose circle was closed, meanwhile. */
export const restoreBody = z.object({ levelId: id, circleId: id, date: day }).partial();

export const correctionBody = z.object({
  id: chosenId,
  pages: z
    .number(says('correction_size'))
    .refine((amount) => toUnits(amount) !== 0 && Math.abs(amount) <= LIMITS.pages, says('correction_size')),
  reason: z.string(says('reason_needed')).trim().min(1, says('reason_needed')).pipe(note),
  date: teachersDay,
});

export const restart = z.object({ from: ayah, direction, juzOrder }).meta({ id: 'Restart' });

export const adjustment = z
  .object({
    id,
    date: day,
    kind: z.enum(ADJUSTMENT_KINDS),
    savedAt: stamp.nullable(),
    pages: summedPages,
    restart: restart.nullable(),
    add: passages,
    remove: passages,
    review: passage.nullable(),
    reason: note,
    fromLevelId: id.nullable(),
    fromLevelName: optionalName.nullable(),
    toLevelName: optionalName.nullable(),
    teacherId: id,
    createdAt: stamp,
  })
  .meta({ id: 'AdjustmentEntry' });
export type AdjustmentEntry = z.infer<typeof adjustment>;

export const archiveQuery = z.object({
  circleId: id.optional(),
  limit: z.coerce.number().int().min(1).max(500).default(100),
  offset: z.coerce.number().int().min(0).max(1_000_000).default(0),
});
