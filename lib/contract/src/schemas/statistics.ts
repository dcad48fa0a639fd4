import { daysBetween } from '@tasmee/rules';
import * as z from 'zod';
import { day, id, says, teachersDay } from './fields';

export const statisticsQuery = z.object({ days: z.enum(['7', '30']).default('7'), to: day.optional() });

const behind = z
  .array(z.object({ studentId: id, name: z.string(), shortfallPages: z.number() }))
  .describe('Furthest behind first; empty for a caller who sees only the totals');

export const statistics = z
  .object({
    attendanceRate: z.number().nullable(),
    averageGrade: z.number().nullable(),
    plannedPages: z.number(),
    achievedPages: z.number(),
    behind,
    plannedReviewPages: z.number(),
    reviewedPages: z.number().describe('Of the reviews that were passed'),
    averageReviewGrade: z.number().nullable(),
    behindInReview: behind,
    from: day,
    to: day,
    daily: z.array(z.object({ date: day, plannedPages: z.number(), achievedPages: z.number() })),
  })
  .meta({ id: 'Statistics' });
export type Statistics = z.infer<typeof statistics>;

export const overviewQuery = z
  .object({ from: day, to: day, today: teachersDay })
  .refine(({ from, to }) => from <= to && daysBetween(from, to) <= 366, { ...says('date_range'), path: ['to'] });

export const overviewFileQuery = overviewQuery.safeExtend({ format: z.enum(['xlsx', 'csv']).default('xlsx') });

const overviewFigures = z.object({
  students: z.int(),
  attendanceRate: z.number().nullable(),
  averageGrade: z.number().nullable(),
  plannedPages: z.number(),
  achievedPages: z.number(),
  reviewedPages: z.number(),
  studentsBehind: z.int(),
  lessonsNotRecorded: z
    .int()
    .describe('Meeting days before `today` that were not cancelled, and on which nobody was marked or heard'),
});
export type OverviewFigures = z.infer<typeof overviewFigures>;

export const overview = z
  .object({
    from: day,
    to: day,
    circles: z.array(
      overviewFigures.extend({ circleId: id, name: z.string(), branchId: id.nullable(), teacherId: id.nullable() }),
    ),
    branches: z
      .array(overviewFigures.extend({ branchId: id.nullable() }))
      .describe('The totals of each branch that has circles, then of the circles without one'),
    total: overviewFigures,
  })
  .meta({ id: 'Overview' });
export type Overview = z.infer<typeof overview>;
