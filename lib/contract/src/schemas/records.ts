import { ATTENDANCE_STATUSES, LIMITS, REVIEW_KINDS, type Ayah } from '@tasmee/rules';
import * as z from 'zod';
import { ayah, day, freeText, id, pages, penalty, planType, says, slips, stamp } from './fields';

const status = z.enum(ATTENDANCE_STATUSES);
const reviewKind = z.enum(REVIEW_KINDS);

export const attendanceBody = z.object({ status, editedAt: stamp, plannedPages: pages.optional() });

const rangeEnds = { from: ayah.nullish(), to: ayah.nullish() };
const endsAfterStart = ({ from, to }: { from?: Ayah | null; to?: Ayah | null }) =>
  !from || !to || from.surah !== to.surah || from.ayah <= to.ayah;
const rangeOrder = { ...says('range_order'), path: ['to'] };

export const reviewBody = z
  .object({ kind: reviewKind, pages, mistakes: slips, hesitations: slips, ...rangeEnds })
  .refine(endsAfterStart, rangeOrder);

export const recitationBody = z
  .object({
    achievedPages: pages,
    mistakes: slips,
    hesitations: slips,
    editedAt: stamp,
    plannedPages: pages.optional(),
    planType: planType.optional(),
    weighed: z.boolean().optional(),
    mistakePenalty: penalty.optional(),
    hesitationPenalty: penalty.optional(),
    note: freeText(LIMITS.noteLength, 'note_length').optional(),
    praise: z.boolean().optional(),
    repeat: z.boolean().optional(),
    unprepared: z.boolean().optional(),
    deleted: z.boolean().optional(),
    ...rangeEnds,
    reviews: z
      .array(reviewBody)
      .refine((reviews) => new Set(reviews.map(({ kind }) => kind)).size === reviews.length, says('review_twice'))
      .optional(),
  })
  .refine(endsAfterStart, rangeOrder)
  .refine((edit) => !edit.unprepared || edit.achievedPages === 0, {
    ...says('unprepared_pages'),
    path: ['achievedPages'],
  });

const recordKey = { studentId: id, date: day };
export const syncedAttendance = attendanceBody.extend(recordKey);
export const syncedRecitation = recitationBody.safeExtend(recordKey);

/** The records are left unchecked here, because a malformed one is refused on its own. */
export const syncBody = z.object({
  attendance: z.array(z.unknown()).default([]).describe('Attendance bodies, each with studentId and date'),
  recitations: z.array(z.unknown()).default([]).describe('Recitation bodies, each with studentId and date'),
});

const mark = z.object({ status, plannedPages: z.number(), editedAt: z.string(), teacherId: id });

const review = z.object({
  kind: reviewKind,
  pages: z.number(),
  mistakes: z.int(),
  hesitations: z.int(),
  from: ayah.nullable(),
  to: ayah.nullable(),
});

const recitation = z.object({
  achievedPages: z.number(),
  plannedPages: z.number(),
  planType,
  weighed: z.boolean(),
  mistakes: z.int(),
  hesitations: z.int(),
  mistakePenalty: z.number(),
  hesitationPenalty: z.number(),
  from: ayah.nullable(),
  to: ayah.nullable(),
  reviews: z.array(review),
  note: z.string(),
  praise: z.boolean(),
  repeat: z.boolean(),
  unprepared: z.boolean(),
  deleted: z.boolean(),
  enteredOn: day,
  editedAt: z.string(),
  teacherId: id,
});

export const studentDay = z
  .object({ date: day, mark: mark.nullable(), recitation: recitation.nullable() })
  .meta({ id: 'StudentDay' });

const stored = { id, ...recordKey, circleId: id, syncState: z.literal('synced') };

export const attendanceRecord = mark.extend({ ...stored, automatic: z.boolean() }).meta({ id: 'AttendanceRecord' });
export type AttendanceRecord = z.infer<typeof attendanceRecord>;

export const recitationRecord = recitation
  .extend({
    ...stored,
    reviews: z.array(review.extend({ qualityGrade: z.number() })),
    rangeDerived: z.boolean().describe('The range follows from the amount, as none was sent'),
    counted: z.boolean(),
    qualityGrade: z.number().nullable(),
    quantityPct: z.number().nullable(),
    praiseSent: z.boolean(),
  })
  .meta({ id: 'RecitationRecord' });
export type RecitationRecord = z.infer<typeof recitationRecord>;

const resultOf = <Stored extends z.ZodType>(record: Stored) =>
  z.union([
    z.object({ outcome: z.enum(['applied', 'superseded']), record }),
    z.object({ outcome: z.literal('refused'), code: z.string(), message: z.string() }),
  ]);

export const syncReply = z
  .object({
    serverTime: z.string(),
    attendance: z.array(resultOf(attendanceRecord)),
    recitations: z.array(resultOf(recitationRecord)),
  })
  .meta({ id: 'SyncReply' });
export type SyncReply = z.infer<typeof syncReply>;

export const historyQuery = z.object({
  limit: z.coerce.number().int().min(1).max(1000).default(100),
  before: day.optional(),
});
