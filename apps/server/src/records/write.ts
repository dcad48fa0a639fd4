// The one way in for every teaching change: lock and read, check the right, judge by the rules, store what differs.
import type { Session } from '@tasmee/db';
import {
  dayIn,
  inJudgingOrder,
  isCircleChange,
  isRecordChange,
  judgeCircleChange,
  recordFor,
  rightNeeded,
  type Change,
  type CircleChange,
  type Profile,
  type RecordChange,
  type RefusalCode,
  type Stamped,
  type StudentChange,
} from '@tasmee/rules';
import type { Member } from '../accounts/caller';
import { keepPraise, pushPraise } from '../chat/praise';
import { changeFacility } from '../facility/change';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { authorCheck, barredIds, formerCircleFor, mayRead, rightRefusal } from './guards';
import { circleNamed, openLedger, StudentMoved, type Ledger } from './ledger';
import { HistoryUnread, type StoredDay } from './student-write';
import { storeLedger } from './store';

export type Outcome = 'applied' | 'superseded' | Refusal;

/** An outcome for each change in the order given, and everything as it is now stored. */
export interface Judged {
  outcomes: Outcome[];
  ledger: Ledger;
  /** The day of a record that was not refused, as far as its sender may read it. */
  dayOf: (change: RecordChange) => StoredDay;
}

const FIELD_AT_FAULT: Partial<Record<RefusalCode, string>> = {
  daily_pages: 'dailyAmount',
  daily_lines: 'dailyAmount',
  daily_verses: 'dailyAmount',
  level_needed: 'levelId',
  level_is_gone: 'levelId',
  circle_is_closed: 'circleId',
  below_zero: 'pages',
};

/** A refusal that names the student and the circle as the change would have left them. */
function refusalOf(code: RefusalCode, change: StudentChange, { students, circles }: Ledger): Refusal {
  const stored = students.get(change.studentId)!.state?.profile;
  const said =
    change.type === 'reinstate' ? change.profile : change.type === 'enrol' || change.type === 'edit' ? change : {};
  const { name = '', gender, circleId = '' }: Partial<Profile> = { ...stored, ...said };
  const values = { name, circle: circles.get(circleNamed(change) ?? circleId)?.name ?? '' };
  return new Refusal(code, { about: gender, values, field: FIELD_AT_FAULT[code] });
}

function judgeOfStudent(change: StudentChange, ledger: Ledger): Outcome {
  const student = ledger.students.get(change.studentId)!;
  const before = student.state?.profile;
  const verdict = student.judge(change, ledger.judging, formerCircleFor(change, student, ledger.judging));
  if (verdict.outcome === 'refused') return refusalOf(verdict.code, change, ledger);
  const after = verdict.state.profile;
  if (before?.status === 'active') ledger.circles.get(before.circleId)!.studentCount--;
  if (after.status === 'active') ledger.circles.get(after.circleId)!.studentCount++;
  return verdict.outcome;
}

function judgeOfCircle(change: CircleChange, { circles, judging }: Ledger): Outcome {
  const circle = circles.get(change.circleId)!;
  const verdict = judgeCircleChange(circle.state!, change, judging);
  if (verdict.outcome === 'refused') return new Refusal(verdict.code);
  circle.state = verdict.state;
  return verdict.outcome;
}

/** The record that the answer to a change shows. */
function storedVersionOf(change: Change, { students, circles }: Ledger): Stamped | null | undefined {
  if (isRecordChange(change)) return recordFor(students.get(change.studentId)!.day(change.date), change);
  if (change.type !== 'cancellation') return null;
  return circles.get(change.circleId)!.state!.cancellations.find(({ date }) => date === change.date);
}

/**
 * Each change with its place as sent. Lessons go by date, or a history sent newest first would move every later lesson
 * for each earlier one. Proposed ones keep their order, as that is how the sender's own copies were moved.
 */
function inTurn(changes: readonly Change[]): [number, Change][] {
  const sent = [...changes.entries()];
  const lessonDate = (change: Change) => (change.type === 'recitation' ? change.date : '');
  if (!changes.some((change) => change.type === 'recitation' && change.proposed))
    sent.sort(([, a], [, b]) => Number(lessonDate(a) > lessonDate(b)) - Number(lessonDate(a) < lessonDate(b)));
  return inJudgingOrder(sent, ([, change]) => change);
}

async function judgeAll(tx: Session, caller: Member, changes: readonly Change[], now: number, withHistories = false) {
  const ledger = await openLedger(tx, caller, changes, { now, withHistories });
  const barred = await barredIds(tx, caller, changes, ledger);
  const withKnownAuthors = await authorCheck(tx, caller, changes, ledger);
  const outcomes: Outcome[] = [];
  for (const [index, sent] of inTurn(changes)) {
    const change = withKnownAuthors(sent);
    const outcome =
      rightRefusal(caller, change, ledger, barred) ??
      (isCircleChange(change) ? judgeOfCircle(change, ledger) : judgeOfStudent(change, ledger));
    const winner = outcome === 'superseded' && storedVersionOf(change, ledger);
    outcomes[index] = winner && !mayRead(caller, change, ledger, winner) ? new Refusal('not_found') : outcome;
  }

  function dayOf(change: RecordChange) {
    const day = ledger.students.get(change.studentId)!.day(change.date);
    day.reviews = day.reviews.filter((review) => mayRead(caller, change, ledger, review));
    return day;
  }
  return { outcomes, ledger, dayOf };
}

const judge = (tx: Session, caller: Member, changes: readonly Change[], now: number): Promise<Judged> =>
  judgeAll(tx, caller, changes, now).catch((error: unknown) => {
    if (error instanceof HistoryUnread) return judgeAll(tx, caller, changes, now, true);
    throw error;
  });

/** For changes to students' details and places, inside `changeFacility`. It stores all, or throws the first refusal. */
export async function applyAll(tx: Session, caller: Member, changes: readonly Change[], now: number): Promise<Ledger> {
  const { outcomes, ledger } = await judge(tx, caller, changes, now);
  const refusal = outcomes.find((outcome) => outcome instanceof Refusal);
  if (refusal) throw refusal;
  await storeLedger(tx, caller, ledger);
  return ledger;
}

const changedDays = ({ students }: Ledger) =>
  [...students.values()].flatMap((student) =>
    student.changedDates().map((date) => ({
      studentId: student.id,
      before: dayIn(student.stored?.days ?? [], date),
      after: dayIn(student.state!.days, date),
    })),
  );

/** Judges each change on its own, in one transaction. */
export async function writeChanges(
  call: Pick<Services, 'database' | 'now' | 'logger'> & { caller: Member },
  changes: readonly Change[],
): Promise<Judged> {
  async function write(tx: Session, caller: Member) {
    const judged = await judge(tx, caller, changes, call.now());
    await storeLedger(tx, caller, judged.ledger);
    return { ...judged, notifications: await keepPraise(tx, caller, changedDays(judged.ledger)) };
  }

  // Managing a student takes turns with the facility's own changes, such as a level's deletion. Hearing waits for none.
  const manages = changes.some((change) => rightNeeded(change) === 'manage');
  for (;;) {
    try {
      const written = await (manages
        ? changeFacility(call, write)
        : call.database.transaction((tx) => write(tx, call.caller)));
      await pushPraise(call, written.notifications);
      return written;
    } catch (error) {
      if (!(error instanceof StudentMoved)) throw error;
    }
  }
}
