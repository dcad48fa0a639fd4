import { ADJUSTMENT_KINDS, isDailyAmount, LIMITS, toUnits, type PlanType } from '@tasmee/rules';
import * as z from 'zod';
import {
  ayah,
  passage,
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

export const studentProfile = z
  .object({
    id,
    circleId: id,
    name: z.string(),
    gender,
    parentName: z.string(),
    parentContact: z.string(),
    levelId: id,
    planType,
    dailyAmount: z.number(),
    reviewOnly: z.boolean(),
    start: ayah,
    direction,
    status: z.enum(['active', 'archived']),
    enrolledOn: day,
    levelStartedAt: day,
  })
  .meta({ id: 'StudentProfile' });
export type StudentProfile = z.infer<typeof studentProfile>;

export const student = studentProfile
  .extend({
    levelName: z.string(),
    positionPages: z.number(),
    progressPct: z.number(),
    daysLeft: z.int(),
    canPromote: z.boolean(),
    completed: z.boolean(),
    nextPortion: passage.nullable(),
  })
  .meta({ id: 'Student' });
export type Student = z.infer<typeof student>;

export const studentFields = z.object({
  circleId: id,
  name,
  gender,
  parentName: optionalName.nullish(),
  parentContact: z.string().trim().pipe(freeText(120, 'contact_length')).nullish(),
  levelId: z.guid(says('level_needed')).toLowerCase(),
  planType,
  dailyAmount: z.number(says('amount_needed')),
  start: ayah.optional(),
  direction: direction.optional(),
  positionPages: pages.optional(),
  reviewOnly: z.boolean().optional(),
  date: teachersDay,
});

/** The problem with a plan, if it has one. An update that sends half a plan is checked against the stored half. */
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

/** `start` and `direction` set the next portion. `levelId` and `positionPages` store a correction. */
export const updateStudentBody = studentFields.partial().superRefine(checkPlan);

export const promoteBody = z.object({ fromLevelId: id, date: teachersDay });

/** For a student whose level was deleted, or whose circle was closed, meanwhile. */
export const restoreBody = z.object({ levelId: id, circleId: id, date: day }).partial();

export const correctionBody = z.object({
  id: chosenId,
  pages: z
    .number(says('correction_size'))
    .refine((amount) => toUnits(amount) !== 0 && Math.abs(amount) <= LIMITS.pages, says('correction_size')),
  reason: z
    .string(says('reason_needed'))
    .trim()
    .min(1, says('reason_needed'))
    .pipe(freeText(LIMITS.noteLength, 'note_length')),
  date: teachersDay,
});

export const adjustment = z
  .object({
    id,
    date: day,
    kind: z.enum(ADJUSTMENT_KINDS),
    pages: z.number(),
    restart: z.object({ from: ayah, direction }).nullable(),
    reason: z.string(),
    fromLevelName: z.string().nullable(),
    toLevelName: z.string().nullable(),
    teacherId: id,
    createdAt: z.string(),
  })
  .meta({ id: 'AdjustmentEntry' });
export type AdjustmentEntry = z.infer<typeof adjustment>;

export const archiveQuery = z.object({
  circleId: id.optional(),
  limit: z.coerce.number().int().min(1).max(500).default(100),
  offset: z.coerce.number().int().min(0).max(1_000_000).default(0),
});
