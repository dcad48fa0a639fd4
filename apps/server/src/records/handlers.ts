import { reviewsOn, type Change, type RecordChange } from '@tasmee/rules';
import type { Handlers } from '../http/handlers';
import { Refusal } from '../http/refusal';
import { listDays } from './lists';
import { attendanceRecordOf, dayEntryOf, markRecordOf, recitationRecordOf, reviewRecordOf } from './replies';
import { pushChanges } from './sync';
import { writeChanges } from './write';

type WriteCall = Parameters<typeof writeChanges>[0];

async function writeOne(call: WriteCall, change: Change) {
  const judged = await writeChanges(call, [change]);
  if (judged.outcomes[0] instanceof Refusal) throw judged.outcomes[0];
  return judged;
}

const writeRecord = async (call: WriteCall, change: RecordChange) => (await writeOne(call, change)).dayOf(change);

const keyOf = ({ params }: { params: { id: string; date: string } }) => ({ studentId: params.id, date: params.date });

export const recordHandlers = {
  pushRecords: pushChanges,

  putAttendance: async (call) => markRecordOf(await writeRecord(call, { ...call.body, ...keyOf(call), type: 'mark' })),

  putRecitation: async (call) =>
    recitationRecordOf(await writeRecord(call, { ...call.body, ...keyOf(call), type: 'recitation' })),

  async putReview(call) {
    const { kind } = call.params;
    return reviewRecordOf(await writeRecord(call, { ...call.body, ...keyOf(call), type: 'review', kind }), kind);
  },

  async putCancellation(call) {
    const { id: circleId, date } = call.params;
    const { ledger } = await writeOne(call, { ...call.body, type: 'cancellation', circleId, date });
    return ledger.circles.get(circleId)!.state!.cancellations.find((each) => each.date === date)!;
  },

  listAttendance: async (call) => (await listDays(call, 'attended')).map(attendanceRecordOf),

  listRecitations: async (call) => (await listDays(call, 'heard')).map(recitationRecordOf),

  async listReviews(call) {
    const days = await listDays(call, 'reviewed');
    return days
      .flatMap((day) => reviewsOn(day).map(({ kind }) => reviewRecordOf(day, kind)))
      .slice(0, call.query.limit);
  },

  listDays: async (call) => (await listDays(call, 'attended')).map(dayEntryOf),
} satisfies Handlers;
