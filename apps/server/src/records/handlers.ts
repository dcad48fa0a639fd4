import { describeProblem, problemOfIssue, syncedAttendance, syncedRecitation, type Reader } from '@tasmee/contract';
import { LIMITS } from '@tasmee/rules';
import type { ZodType } from 'zod';
import { isMember } from '../accounts/caller';
import type { Handlers } from '../http/handlers';
import { Refusal } from '../http/refusal';
import { listDays } from './lists';
import { attendanceRecordOf, recitationRecordOf } from './replies';
import { writeRecords, type Outcome } from './write';

function storedOrRefuse<Stored>([result]: Outcome<Stored>[]): Stored {
  if (result instanceof Refusal) throw result;
  return result!.record;
}

const readEach = <Edit>(schema: ZodType<Edit>, records: unknown[]) =>
  records.map((record) => {
    const result = schema.safeParse(record);
    return result.success ? result.data : new Refusal(...problemOfIssue(result.error.issues[0]!));
  });

const worded = <Stored>(results: Outcome<Stored>[], reader: Reader) =>
  results.map((result) =>
    result instanceof Refusal
      ? { outcome: 'refused' as const, ...describeProblem(result.key, reader, result.details) }
      : result,
  );

export const recordHandlers = {
  async putAttendance(call) {
    const attendance = [{ ...call.body, studentId: call.params.id, date: call.params.date }];
    return storedOrRefuse((await writeRecords(call, { attendance, recitations: [] })).attendance);
  },

  async putRecitation(call) {
    const recitations = [{ ...call.body, studentId: call.params.id, date: call.params.date }];
    return storedOrRefuse((await writeRecords(call, { attendance: [], recitations })).recitations);
  },

  async pushRecords({ database, now, logger, caller, reader, body }) {
    if (body.attendance.length + body.recitations.length > LIMITS.syncBatch) throw new Refusal('batch_too_large');
    const outOfReach = (records: unknown[]) => records.map(() => new Refusal('not_found'));
    const results = isMember(caller)
      ? await writeRecords(
          { database, now, logger, caller },
          {
            attendance: readEach(syncedAttendance, body.attendance),
            recitations: readEach(syncedRecitation, body.recitations),
          },
        )
      : { attendance: outOfReach(body.attendance), recitations: outOfReach(body.recitations) };
    return {
      serverTime: new Date(now()).toISOString(),
      attendance: worded(results.attendance, reader),
      recitations: worded(results.recitations, reader),
    };
  },

  async listAttendance(call) {
    return (await listDays(call, 'marked', false)).days.map(attendanceRecordOf);
  },

  async listRecitations(call) {
    const { days, ranges } = await listDays(call, 'heard', true);
    return days.map((day) => recitationRecordOf(day, ranges.get(day.date)));
  },

  async listDays(call) {
    const { days, ranges } = await listDays(call, 'marked', true);
    return days.map(({ date, mark, recitation }) => ({
      date,
      mark,
      recitation: recitation && { ...recitation, ...ranges.get(date) },
    }));
  },
} satisfies Handlers;
