import * as z from 'zod';
import { day, flag, gender, id, planType } from './fields';

export const rosterQuery = z
  .object({ levelId: id, planType, dailyAmount: z.coerce.number(), gender, preview: flag })
  .partial();

export const rosterResult = z
  .object({
    students: z.array(z.object({ name: z.string() })),
    skipped: z.array(z.object({ row: z.int(), message: z.string() })),
  })
  .meta({ id: 'RosterResult' });

export const registerQuery = z.object({ from: day, to: day, format: z.enum(['xlsx', 'csv']).default('xlsx') });
