import { daysBetween, LIMITS } from '@tasmee/rules';
import * as z from 'zod';
import { ayah, chosenId, day, direction, flag, gender, id, passage, planType, says, teachersDay } from './fields';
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
    direction,
    juzOrder: z.array(z.int()),
    memorised: z.array(passage),
  })
  .partial()
  .extend({ row: z.int(), name: z.string() })
  .meta({ id: 'ListedStudent' });
export type ListedStudent = z.infer<typeof listedStudent>;

const aboutRow = z.object({ row: z.int(), message: z.string() });

export const rosterResult = z
  .object({
    students: z.array(listedStudent),
    skipped: z.array(aboutRow),
    warnings: z.array(aboutRow).optional().describe('Students whose level disagrees with their start'),
    unread: z.array(z.string()).optional().describe('The headings of the columns that were not read'),
    sheet: z.string().optional().describe('The sheet that was read, where the workbook has several'),
  })
  .meta({ id: 'RosterResult' });
export type RosterResult = z.infer<typeof rosterResult>;

export const enrolment = studentFields
  .omit({ circleId: true, date: true })
  .extend({
    row: z.int().min(1).describe('Names the student in a refusal, and in the reply'),
    id: chosenId.describe('Sent again, the student is stored as the row now has them'),
  })
  .superRefine(checkPlan);
export type Enrolment = z.infer<typeof enrolment>;

export const enrolManyBody = z.object({
  students: z.array(enrolment).min(1, says('roster_empty')).max(LIMITS.studentsInCircle, says('roster_too_many')),
  withdrawn: z
    .array(id)
    .max(LIMITS.studentsInCircle)
    .optional()
    .describe('Rows that an earlier try sent and this one leaves out. Any that it stored are archived'),
  date: teachersDay,
});

export const registerQuery = z
  .object({ from: day, to: day, format: z.enum(['xlsx', 'csv']).default('xlsx'), date: teachersDay })
  .refine(({ from, to }) => from <= to && daysBetween(from, to) <= 366, { ...says('date_range'), path: ['to'] });
