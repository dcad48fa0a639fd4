import { describeProblem, PROBLEMS, type ProblemKey } from '@tasmee/contract/problems';
import {
  isAttending,
  judgeMark,
  judgeRecitation,
  lessonOn,
  stampTime,
  type AttendanceStatus,
  type Day,
  type EditContext,
  type Gender,
  type RecitationEdit,
  type StudentDay,
  type Verdict,
} from '@tasmee/rules';
import { Refused } from '../failures';
import type { Account } from '../session/account';
import type { Transaction } from '../store/database';
import { awaitsAttendance, dayIn, studentOf, type RecordKind, type Unsent } from '../store/unsent';
import { pendingAgain, restamped } from '../sync/resend';
import { readFiles } from './students';

export interface MarkChange {
  studentId: string;
  date: Day;
  status: AttendanceStatus;
}

export type RecitationChange = Omit<RecitationEdit, 'editedAt'> & { studentId: string; date: Day };

/** Where a half-entered recitation is kept. Saving the recitation clears it. */
export const draftKey = (studentId: string, date: Day): string => `draft ${studentId} ${date}`;

function refusal({ store, locale }: Account, key: ProblemKey, about?: Gender): Refused {
  const reader = { locale: locale(), gender: store.directory.get()?.teacher.gender };
  return new Refused(describeProblem(key, reader, { about }), PROBLEMS[key].status);
}

/** Judges each change by the server's own rules, and queues them all or none. */
async function queue<Change extends { studentId: string; date: Day }>(
  tx: Transaction,
  account: Account,
  kind: RecordKind,
  changes: readonly Change[],
  judge: (day: StudentDay, edit: Change & { editedAt: string }, context: EditContext) => Verdict,
) {
  const { store, clock } = account;
  const ids = [...new Set(changes.map(({ studentId }) => studentId))];
  const stored = await store.replica.students(tx, ids);
  const files = new Map((await readFiles(tx, store, ids)).map((file) => [file.id, file]));
  const facility = store.directory.get()?.facility;

  const entries = changes.map((change) => {
    const { studentId, date } = change;
    const file = files.get(studentId);
    if (!file || !facility) throw refusal(account, 'not_found');
    const day = dayIn(file.history.days, date);
    const timesIn = (version: StudentDay) => (version[kind] ? [stampTime(version[kind].editedAt)] : []);
    const seen = [dayIn(stored.get(studentId)?.days ?? [], date), day].flatMap(timesIn);
    const now = Math.max(clock.now(), ...seen.map((time) => time + 1));
    // Any earlier unsynced version may have reached the server, with only its reply lost.
    const replaces = [...new Set([...(store.outbox.find(kind, studentId, date)?.replaces ?? []), ...seen])];

    const { plannedPages } = lessonOn(file.history, file.course, date);
    const context = { ...facility, ...file.course, plannedPages, now, teacherId: store.teacherId };
    const verdict = judge(day, { ...change, editedAt: clock.stamp(now) }, context);
    if (verdict.outcome === 'refused') throw refusal(account, verdict.code, file.gender);
    const origin = { date, student: studentOf(file), madeAt: clock.device.now(), replaces };
    return { ...origin, kind, record: verdict.day[kind], delivery: { state: 'pending' } } as Unsent;
  });
  await store.outbox.change(tx, entries);
}

/** A recitation that was refused for an absence goes again with the mark that lifts it. */
export function saveMarks(account: Account, changes: readonly MarkChange[]): Promise<void> {
  const { database, outbox } = account.store;
  return database.write(async (tx) => {
    await queue(tx, account, 'mark', changes, judgeMark);
    const attended = changes.filter(({ status }) => isAttending(status));
    const recitations = attended.flatMap(({ studentId, date }) => outbox.find('recitation', studentId, date) ?? []);
    await outbox.change(tx, recitations.filter(awaitsAttendance).map(pendingAgain));
  });
}

export function saveRecitation(account: Account, change: RecitationChange): Promise<void> {
  const { database, values } = account.store;
  return database.write(async (tx) => {
    await queue(tx, account, 'recitation', [change], judgeRecitation);
    const draft = draftKey(change.studentId, change.date);
    if (values.get(draft) !== undefined) await values.setIn(tx, draft, undefined);
  });
}

/** Sends refused records again. One refused for a day that had not come is dated now, in case that day is here. */
export function retryUnsent(
  { store: { database, outbox }, clock }: Account,
  entries: readonly Unsent[],
): Promise<void> {
  const again = (entry: Unsent) =>
    entry.delivery.state === 'refused' && entry.delivery.code === 'future_day'
      ? restamped(entry, clock, clock.now(), clock.now())
      : entry;
  return database.write((tx) => {
    const held = entries.filter((entry) => outbox.holds(entry));
    return outbox.change(tx, held.map(again).map(pendingAgain));
  });
}

/** Gives up refused records, or dismisses superseded ones. The server's version shows again. */
export function discardUnsent({ store: { database, outbox } }: Account, entries: readonly Unsent[]): Promise<void> {
  return database.write((tx) =>
    outbox.change(
      tx,
      [],
      entries.filter((entry) => outbox.holds(entry)),
    ),
  );
}
