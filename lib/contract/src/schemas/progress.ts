import { ATTENDANCE_STATUSES, GRADING_MODES, PLAN_TYPES, REVIEW_KINDS } from '@tasmee/rules';
import * as z from 'zod';
import { ayah, day, gender, id, passage } from './fields';
import { studentDay } from './records';
import { nextReviews } from './students';

export const progressQuery = z.object({ date: day.optional().describe("The reader's today") });

const part = z.enum(['lesson', ...REVIEW_KINDS]);
const label = z.string().nullable().describe("The ayahs' names, in the reader's language");

const heard = z.object({
  part,
  from: ayah.nullable(),
  to: ayah.nullable(),
  label,
  pages: z.number(),
  amount: z.object({ unit: z.enum(PLAN_TYPES), value: z.number() }).describe("The same in the student's own unit"),
  outcome: z.enum(['passed', 'repeat', 'unprepared']),
  qualityGrade: z.number().nullable().describe('Null where the grading mode shows none'),
  quantityPct: z.number().nullable().describe('Null where the grading mode shows none, and for a review'),
});
export type Heard = z.infer<typeof heard>;

const homework = z.object({
  part,
  label,
  primerPages: z.object({ first: z.int(), last: z.int() }).nullable(),
  weakPlaces: z.array(z.object({ ...ayah.shape, label: z.string() })).describe('Those within this portion'),
});
export type Homework = z.infer<typeof homework>;

const progressDay = z.object({ date: day, status: z.enum(ATTENDANCE_STATUSES), heard: z.array(heard) });

/** All that a family is shown. It is listed field by field, so that nothing of the teacher's can slip in. */
export const progress = z
  .object({
    name: z.string(),
    gender,
    circleName: z.string(),
    facilityName: z.string(),
    gradingMode: z.enum(GRADING_MODES),
    levelName: z.string(),
    stage: z.enum(['learning', 'reviewOnly', 'levelDone', 'completed', 'round']),
    progressPct: z.number(),
    daysLeft: z.int(),
    finishDate: day.nullable(),
    memorisedPages: z.number(),
    memorised: z.object({ juz: z.int(), pages: z.number() }).describe('The same as whole juz, and the pages beyond'),
    nextPortion: passage.nullable(),
    nextReviews,
    homework: z.array(homework),
    today: day,
    days: z.array(progressDay).describe('The recorded ones of the last 30, newest first'),
    lastHeard: progressDay.nullable().describe('The latest day with a lesson or a review, however long ago'),
  })
  .meta({ id: 'Progress' });
export type Progress = z.infer<typeof progress>;

export const monthQuery = z.object({ to: day });

export const circleMonth = z
  .object({ cancelled: z.array(day), students: z.array(z.object({ id, days: z.array(studentDay) })) })
  .meta({ id: 'CircleMonth' });
