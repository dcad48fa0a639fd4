import * as z from 'zod';
import { day, id } from './fields';

export const statisticsQuery = z.object({ days: z.enum(['7', '30']).default('7'), to: day.optional() });

export const statistics = z
  .object({
    attendanceRate: z.number().nullable(),
    averageGrade: z.number().nullable(),
    plannedPages: z.number(),
    achievedPages: z.number(),
    behind: z
      .array(z.object({ studentId: id, name: z.string(), shortfallPages: z.number() }))
      .describe('Furthest behind first; empty for a caller who sees only the totals'),
    from: day,
    to: day,
    daily: z.array(z.object({ date: day, plannedPages: z.number(), achievedPages: z.number() })),
  })
  .meta({ id: 'Statistics' });
export type Statistics = z.infer<typeof statistics>;
