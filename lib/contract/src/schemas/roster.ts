import { daysBetween, LIMITS } from '@tasmee/rules';
import * as z from 'zod';
import { ayah, day, flag, gender, id, planType, says, teachersDay } from './fields';
import { checkPlan, studentFields } from './students';

export const rosterQuery = z
  .object({
    levelId: id,
    planType,
    dailyAmount: z.coerce.number(says('amount_needed')),
    gender,
    preview: flag,
    date: day,
  })
  .partial()
  .superRefine(checkPlan);

/** A student as a class list gives them. What neither the row nor the request says is left out. */
export const listedStudent = z
  .object({
    id: id.describe('Once enrolled'),
    gender,
    parentName: z.string(),
    parentContact: z.string(),
    levelId: id,
    planType,
    dailyAmount: z.number(),
    start: ayah,
    positionPages: z.number(),
  })
  .partial()
  .extend({ row: z.int(), name: z.string() })
  .meta({ id: 'ListedStudent' });
export type ListedStudent = z.infer<typeof listedStudent>;

export const rosterResult = z
  .object({
    students: z.array(listedStudent),
    skipped: z.array(z.object({ row: z.int(), message: z.string() })),
    sheet: z.string().optional().describe('The sheet that was read, where the workbook has several'),
  })
  .meta({ id: 'RosterResult' });
export type RosterResult = z.infer<typeof rosterResult>;

export const enrolment = studentFields
  .omit({ circleId: true, date: true })
  .extend({ row: z.int().min(1).describe('Names the student in a refusal, and in the reply') })
  .superRefine(checkPlan);
export type Enrolment = z.infer<typeof enrolment>;

export const enrolManyBody = z.object({
  students: z.array(enrolment).min(1, says('roster_empty')).max(LIMITS.studentsInCircle, says('roster_too_many')),
  date: teachersDay,
});

export const registerQuery = z
  .object({ from: day, to: day, format: z.enum(['xlsx', 'csv']).default('xlsx') })
  .refine(({ from, to }) => from <= to && daysBetween(from, to) <= 366, { ...says('date_range'), path: ['to'] });
