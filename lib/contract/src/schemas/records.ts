import { ATTENDANCE_STATUSES, LIMITS, MARK_KINDS, REVIEW_KINDS, wordsInAyah, isAyah } from '@tasmee/rules';
import * as z from 'zod';
import {
  ayah,
  day,
  endsAfterStart,
  id,
  note,
  pages,
  penalty,
  planType,
  rangeOrder,
  says,
  slips,
  stamp,
} from './fields';

/** Raised when a phone must know that the server can take more than before. */
export const PROTOCOL = 2;
export const protocol = z.int().describe('2 where the server takes reviews and every other teaching change');

const status = z.enum(ATTENDANCE_STATUSES);
export const reviewKind = z.enum(REVIEW_KINDS);

const wordMark = z
  .object({ ...ayah.shape, word: z.int(says('no_such_word')), kind: z.enum(MARK_KINDS) })
  .refine(isAyah, { ...says('no_such_ayah'), abort: true })
  .refine((mark) => mark.word >= 1 && mark.word <= wordsInAyah(mark), says('no_such_word'))
  .meta({ id: 'WordMark' });

const wordMarks = z
  .array(wordMark)
  .max(LIMITS.wordMarks, says('too_many_marks'))
  .refine(
    (marks) =>
      marks.length < 2 || new Set(marks.map((at) => `${at.surah}:${at.ayah}:${at.word}`)).size === marks.length,
    says('word_marked_twice'),
  );

const recordFields = {
  editedAt: stamp,
  plannedPages: pages.optional(),
  plannedReviewPages: pages.optional(),
  deleted: z.boolean().optional(),
};

export const attendanceBody = z
  .object({ status: status.optional().describe('Needed unless `deleted` clears the mark'), ...recordFields })
  .refine((edit) => edit.status ?? edit.deleted, { path: ['status'] });

const heardFields = {
  mistakes: slips,
  hesitations: slips,
  from: ayah.nullish(),
  to: ayah.nullish(),
  marks: wordMarks.optional(),
  repeat: z.boolean().optional(),
  unprepared: z.boolean().optional(),
};

const hearingFields = {
  ...heardFields,
  ...recordFields,
  mistakePenalty: penalty.optional(),
  hesitationPenalty: penalty.optional(),
  enteredAt: stamp.optional().describe('When it was first saved'),
};

export const listedReview = z.object({ kind: reviewKind, pages, ...heardFields }).refine(endsAfterStart, rangeOrder);

export const reviewBody = z
  .object({ pages, ...hearingFields, reviewGradePages: pages.min(1).optional(), recentPages: pages.optional() })
  .refine(endsAfterStart, rangeOrder);

export const recitationBody = z
  .object({
    achievedPages: pages,
    ...hearingFields,
    planType: planType.optional(),
    weighed: z.boolean().optional(),
    dailyPages: pages.optional(),
    proposed: z.boolean().optional().describe('Nobody picked the range, so a forgotten day may move it on'),
    primer: z.boolean().optional(),
    note: note.optional(),
    praise: z.boolean().optional(),
    reviews: z
      .array(listedReview)
      .refine((reviews) => new Set(reviews.map(({ kind }) => kind)).size === reviews.length, says('review_twice'))
      .optional()
      .describe("The sender's own reviews that it leaves out are removed. Without a list, all are left alone"),
  })
  .refine(endsAfterStart, rangeOrder)
  .refine((edit) => !edit.unprepared || edit.achievedPages === 0, {
    ...says('unprepared_pages'),
    path: ['achievedPages'],
  });

export const cancellationBody = z.object({ editedAt: stamp, reason: note.optional(), deleted: z.boolean().optional() });

const stamped = { editedAt: z.string(), teacherId: id };
const planned = { plannedPages: z.number(), plannedReviewPages: z.number() };

const mark = z.object({ status, ...planned, ...stamped });

const hearing = z.object({
  ...planned,
  mistakes: z.int(),
  hesitations: z.int(),
  mistakePenalty: z.number(),
  hesitationPenalty: z.number(),
  from: ayah.nullable(),
  to: ayah.nullable(),
  marks: z.array(wordMark),
  repeat: z.boolean(),
  unprepared: z.boolean(),
  deleted: z.boolean(),
  enteredOn: day,
  enteredAt: z.string(),
  ...stamped,
});

const review = hearing.extend({
  kind: reviewKind,
  pages: z.number(),
  reviewGradePages: z.number(),
  recentPages: z.number(),
});
const gradedReview = review.extend({ qualityGrade: z.number().nullable() });

const recitation = hearing.extend({
  achievedPages: z.number(),
  planType,
  weighed: z.boolean(),
  dailyPages: z.number(),
  proposed: z.boolean(),
  rangeDerived: z.boolean().describe('The range follows from the amount, as none was sent'),
  primer: z.boolean(),
  note: z.string(),
  praise: z.boolean(),
  reviews: z.array(gradedReview).describe("Its day's reviews, without the removed ones"),
});

export const studentDay = z
  .object({
    date: day,
    mark: mark.nullable(),
    clearedMark: mark.nullable().describe('The clearing of the mark, in its place'),
    recitation: recitation.nullable(),
    reviews: z.array(review).describe('Removed ones included'),
  })
  .meta({ id: 'StudentDay' });
export type DayEntry = z.infer<typeof studentDay>;

const stored = { id, studentId: id, date: day, circleId: id, syncState: z.literal('synced') };

export const attendanceRecord = mark
  .extend({ ...stored, automatic: z.boolean(), deleted: z.boolean().describe('The mark was cleared') })
  .meta({ id: 'AttendanceRecord' });
export type AttendanceRecord = z.infer<typeof attendanceRecord>;

export const recitationRecord = recitation
  .extend({
    ...stored,
    counted: z.boolean(),
    qualityGrade: z.number().nullable(),
    quantityPct: z.number().nullable(),
    praiseSent: z.boolean(),
  })
  .meta({ id: 'RecitationRecord' });
export type RecitationRecord = z.infer<typeof recitationRecord>;

export const reviewRecord = gradedReview
  .extend({ ...stored, counted: z.boolean().describe('It was passed, on a day attended') })
  .meta({ id: 'ReviewRecord' });
export type ReviewRecord = z.infer<typeof reviewRecord>;

export const cancellation = z
  .object({ date: day, reason: z.string(), deleted: z.boolean().describe('It takes place after all'), ...stamped })
  .meta({ id: 'Cancellation' });

export const weakPlace = z.object({ ...ayah.shape, words: z.array(z.int()), lastMarkedOn: day });

export const historyQuery = z.object({
  limit: z.coerce.number().int().min(1).max(1000).default(100),
  before: day.optional(),
});
