import * as z from 'zod';
import { day, id, pages, passage, passages, stamp } from './fields';
import {
  attendanceBody,
  attendanceRecord,
  cancellationBody,
  protocol,
  recitationBody,
  recitationRecord,
  reviewBody,
  reviewKind,
  reviewRecord,
} from './records';
import {
  adjustment,
  checkPlan,
  correctionBody,
  placeWish,
  restart,
  studentDetails,
  studentProfile,
  summedPages,
} from './students';

const recordKey = {
  studentId: id,
  date: day,
  teacherId: id.optional().describe('Its author, where a phone sends it back after a restore'),
};
export const syncedAttendance = attendanceBody.safeExtend(recordKey);
export const syncedRecitation = recitationBody.safeExtend(recordKey);
export const syncedReview = reviewBody.safeExtend({ ...recordKey, kind: reviewKind });

const dated = <Type extends string>(type: Type) => z.object({ type: z.literal(type), date: day, editedAt: stamp });
const ofStudent = <Type extends string>(type: Type) => dated(type).extend({ studentId: id });

/** Every teaching change that is no day's record. */
export const syncedChange = z.discriminatedUnion('type', [
  ofStudent('enrol')
    .extend({ ...studentDetails.omit({ status: true }).shape, ...placeWish.shape })
    .partial({ parentName: true, parentContact: true, reviewOnly: true, reviewPlan: true })
    .superRefine(checkPlan),
  ofStudent('edit').extend(studentDetails.partial().shape).superRefine(checkPlan),
  ofStudent('move').extend({
    id,
    pages: summedPages.optional(),
    restart: restart.nullish(),
    add: passages.optional(),
    remove: passages.optional(),
    level: z.object({ fromId: id, toId: id, positionPages: pages }).nullish(),
  }),
  ofStudent('correction').extend({ ...correctionBody.pick({ pages: true, reason: true }).shape, id }),
  ofStudent('promotion').extend({ id, fromLevelId: id }),
  ofStudent('weak_page').extend({ id, review: passage.nullable() }),
  ofStudent('reinstate').extend({ profile: studentProfile, adjustments: z.array(adjustment) }),
  dated('cancellation').extend({ ...cancellationBody.shape, circleId: id }),
  dated('review_week').extend({ circleId: id, on: z.boolean() }),
]);

/** Its items are left unchecked here, because a malformed one is refused on its own. */
const listOf = (items: string) => z.array(z.unknown()).default([]).describe(items);

export const syncBody = z.object({
  attendance: listOf('Attendance bodies, each with studentId and date'),
  recitations: listOf('Recitation bodies, each with studentId and date'),
  reviews: listOf('Review bodies, each with studentId, date and kind'),
  changes: listOf('The other teaching changes, each with its type'),
});

const accepted = z.object({ outcome: z.enum(['applied', 'superseded']) });
const refused = z.object({ outcome: z.literal('refused'), code: z.string(), message: z.string() });
const resultsOf = <Stored extends z.ZodType>(record: Stored) =>
  z.array(z.union([accepted.extend({ record }), refused]));

export const syncReply = z
  .object({
    protocol,
    serverTime: z.string(),
    attendance: resultsOf(attendanceRecord),
    recitations: resultsOf(recitationRecord),
    reviews: resultsOf(reviewRecord),
    changes: z.array(z.union([accepted, refused])),
  })
  .meta({ id: 'SyncReply' });
export type SyncReply = z.infer<typeof syncReply>;
