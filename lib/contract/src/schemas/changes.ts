import * as z from 'zod';
import { teacher } from './accounts';
import { circle } from './circles';
import { branch, colleague, facility, level } from './facility';
import { ayah, day, direction, id, passage } from './fields';
import { cancellation, protocol, studentDay, weakPlace } from './records';
import { adjustment, studentProfile } from './students';

export const directory = z
  .object({
    teacher,
    facility: facility.nullable(),
    staff: z
      .array(colleague)
      .describe('For an admin, everyone. For others, the admins and whoever has had a part in their circles'),
    branches: z.array(branch),
    levels: z.array(level).describe('In order'),
    circles: z.array(circle),
  })
  .meta({ id: 'Directory' });
export type Directory = z.infer<typeof directory>;

const ayahSet = z
  .array(z.tuple([z.int(), z.int()]))
  .describe("Spans of the mushaf's ayahs, counted from 0: the first, and the one after the last");

const baseline = z
  .object({
    before: z.string(),
    units: z.int(),
    bookmark: z.object({
      next: ayah.nullable(),
      direction,
      juzOrder: z.array(z.int()),
      isSet: z.boolean(),
      last: ayah.nullable(),
      remainder: z.int(),
    }),
    memorised: ayahSet,
    skipped: ayahSet,
    hasBegun: z.boolean(),
    round: z.object({ last: ayah.nullable(), direction, done: z.int() }),
    givenReview: passage.nullable(),
    weakPlaces: z.array(weakPlace.extend({ cleanPasses: z.int() })),
    heard: z.array(z.tuple([z.int(), z.int(), z.int()])).describe('Day number, first page and last page'),
  })
  .meta({ id: 'Baseline' });

const studentChange = z
  .object({
    student: studentProfile,
    baseline: baseline.describe('Sums up all that is dated before it. It always leaves out the last 60 days'),
    whole: z.boolean().describe('`days` is everything since the baseline, and not only what changed'),
    days: z.array(studentDay),
    adjustments: z.array(adjustment).describe("All of the student's, oldest first"),
  })
  .meta({ id: 'StudentChange' });
export type StudentChange = z.infer<typeof studentChange>;

const circleChange = z.object({
  id,
  studentIds: z.array(id).describe('All of its active students: any other has left it'),
  students: z.array(studentChange).describe('Those who changed'),
  archivedIds: z.array(id).describe('All who were archived in the last 60 days'),
  archived: z.array(studentChange).describe('Those of them who changed'),
  erasedIds: z.array(id).describe('All who were erased for good'),
  cancellations: z.array(cancellation).describe('All that can still be changed, those taken back included'),
  reviewWeek: z.object({ on: z.boolean(), editedAt: z.string(), teacherId: id }).nullable(),
});

export const changes = z
  .object({
    protocol,
    cursor: z.string(),
    more: z.boolean().describe('Another page is waiting at `cursor`'),
    serverTime: z.string(),
    restored: z.boolean().describe('The server was restored from a backup, so the feed starts over'),
    directory: directory.nullable().describe('Null while it is unchanged'),
    circleIds: z.array(id).describe('The circles whose students this feed covers: any other has left it'),
    circles: z.array(circleChange).describe('Those that changed'),
  })
  .meta({ id: 'Changes' });
export type Changes = z.infer<typeof changes>;

export const changesQuery = z.object({
  cursor: z.string().optional(),
  scope: z
    .enum(['all', 'own'])
    .default('all')
    .describe('`own` covers only the circles that the caller teaches or covers, and those named in `also`'),
  also: z.string().max(2000).optional().describe('Circle ids, separated by commas'),
});

export const dayQuery = z.object({ date: day.optional() });
