import type { Directory } from '@tasmee/contract';
import { describeProblem, PROBLEMS, type ProblemKey } from '@tasmee/contract/problems';
import {
  dayIn,
  isCircleChange,
  isRecordChange,
  judgeChange,
  judgeCircleChange,
  managesStudents,
  rightNeeded,
  seesStudents,
  stampTime,
  type Change,
  type CircleChange,
  type CircleState,
  type Day,
  type Gender,
  type RecordChange,
  type ReinstateChange,
  type Stamp,
  type StudentChange,
  type StudentState,
} from '@tasmee/rules';
import { Refused } from '../failures';
import type { Account } from '../session/account';
import { endCovers } from '../store';
import type { Transaction } from '../store/database';
import { isInForce, nameStudent, saveOfRecord, slotOf, type Unsent } from '../store/unsent';
import { reviseWaiting } from '../sync/resend';
import { changesOfDay, standingVersion } from './as-changes';
import { circleStateOf, judgingOf } from './judging';
import { readFiles } from './students';

type Unstamped<Each> = Each extends Change ? Omit<Each, 'editedAt'> & { editedAt?: Stamp } : never;

/** A change as a form makes it. The save stamps it. */
export type NewChange = Unstamped<Exclude<Change, ReinstateChange>>;

export interface SaveOptions {
  /** The key of a draft, which is cleared with the save. */
  clears?: string;
  /** The refused or superseded save that this one puts right. */
  fixes?: string;
}

/** One save's changes, each judged on what those before it left. */
class Save {
  readonly entries: Unsent[] = [];
  private readonly circles = new Map<string, CircleState>();
  private readonly now: number;

  constructor(
    private readonly account: Account,
    private readonly directory: Directory,
    private readonly students: Map<string, StudentState>,
  ) {
    this.now = account.clock.now();
  }

  add(wanted: NewChange) {
    const change = wanted as Change;
    if (isCircleChange(change)) this.addToCircle(change);
    else this.addToStudent(change);
  }

  private addToCircle(wanted: CircleChange) {
    const { circleId } = wanted;
    const state = this.circles.get(circleId) ?? circleStateOf(this.account.store, circleId);
    const over = wanted.type === 'review_week' ? state.reviewWeek : state.cancellations.find(isOn(wanted.date));
    const { change, replaces, now } = this.stamped(wanted, over ? [over.editedAt] : []);
    this.checkRight(change, circleId);
    const verdict = judgeCircleChange(state, change, { now, teacherId: this.account.store.teacherId });
    if (verdict.outcome === 'refused') throw refusal(this.account, verdict.code);
    this.circles.set(circleId, verdict.state);
    this.push({ change, replaces, circleId, student: null });
  }

  private addToStudent(wanted: StudentChange) {
    const before = this.students.get(wanted.studentId) ?? null;
    const { change, replaces, now } = this.stamped(wanted, before ? stampsBefore(wanted, before) : []);
    const named = { ...before?.profile, ...(change as Partial<StudentState['profile']>) };
    for (const circleId of [before?.profile.circleId, named.circleId]) if (circleId) this.checkRight(change, circleId);

    const judging = judgingOf(this.account.store, this.directory, now, before?.profile.levelId);
    const verdict = judgeChange(before, change, judging);
    if (verdict.outcome === 'refused') {
      const circle = this.directory.circles.find(({ id }) => id === named.circleId)?.name ?? '';
      throw refusal(this.account, verdict.code, named.gender, { name: named.name ?? '', circle });
    }
    const { state } = verdict;
    if (state === before) return;
    this.students.set(change.studentId, state);
    const { circleId } = state.profile;
    this.push({ change: completed(change, state), replaces, circleId, student: nameStudent(state.profile) });
  }

  /** Later than all that its author could see, whatever the phone's clock says. */
  private stamped<Wanted extends Change>(wanted: Wanted, seen: readonly Stamp[]) {
    const times = seen.map(stampTime);
    const now = Math.max(this.now, ...times.map((time) => time + 1));
    const change = { ...wanted, editedAt: (wanted as NewChange).editedAt ?? this.account.clock.stamp(now) };
    // Any earlier unsynced version may have reached the server, with only its reply lost.
    const earlier = this.account.store.outbox.find(slotOf(change))?.replaces ?? [];
    return { change, now, replaces: [...new Set([...earlier, ...times])] };
  }

  private checkRight(change: Change, circleId: string) {
    const access = this.directory.circles.find(({ id }) => id === circleId)?.access ?? null;
    if (!seesStudents(access)) throw refusal(this.account, 'not_found');
    if (rightNeeded(change) === 'manage' && !managesStudents(access)) throw refusal(this.account, 'cover_only');
  }

  private push(entry: Pick<Unsent, 'change' | 'replaces' | 'circleId' | 'student'>) {
    const key = slotOf(entry.change);
    const madeAt = this.account.clock.device.now();
    this.entries.push({ ...entry, key, save: key, madeAt, delivery: { state: 'pending' } });
  }
}

const isOn = (day: Day) => (dated: { date: Day }) => dated.date === day;

function stampsBefore(change: StudentChange, { profile, days, adjustments }: StudentState): Stamp[] {
  return [
    ...changesOfDay(profile.id, dayIn(days, change.date)).map(({ editedAt }) => editedAt),
    ...adjustments.filter(isOn(change.date)).flatMap(({ savedAt }) => savedAt ?? []),
    ...(isRecordChange(change) ? [] : Object.values(profile.stamps)),
  ];
}

/** A record is queued whole, so that it keeps the plan and penalties that the teacher saw. */
function completed(change: StudentChange, state: StudentState): StudentChange {
  if (!isRecordChange(change)) return change;
  const { teacherId, ...whole } = standingVersion(change, state) as RecordChange;
  return whole;
}

function refusal({ store, locale }: Account, key: ProblemKey, about?: Gender, values?: Record<string, string>) {
  const reader = { locale: locale(), gender: store.directory.get()?.teacher.gender };
  return new Refused(describeProblem(key, reader, { about, values }), PROBLEMS[key].status);
}

/** Records of one day join that day's sheet or hearing. Anything else, such as a week's leave, is a save of its own. */
function grouped(entries: readonly Unsent[]): Unsent[] {
  const [{ change: first }] = entries as [Unsent];
  const isOneDay = entries.every(({ change }) => change.date === first.date);
  return entries.map((entry) => ({
    ...entry,
    save:
      isOneDay && isRecordChange(entry.change)
        ? saveOfRecord(entry.change, entry.circleId)
        : `${slotOf(first)} ${first.editedAt}`,
  }));
}

/** Saves within `tx`, which the caller holds. */
export async function saveChangesIn(
  tx: Transaction,
  account: Account,
  changes: readonly NewChange[],
  { clears, fixes }: SaveOptions = {},
): Promise<void> {
  const { store, clock } = account;
  const { outbox, values } = store;
  if (clock.isInDoubt()) throw refusal(account, 'clock_behind');
  endCovers(store, clock.now());
  const directory = store.directory.get();
  if (!directory) throw refusal(account, 'not_found');

  const ids = new Set(changes.flatMap((change) => ('studentId' in change ? change.studentId : [])));
  const files = await readFiles(tx, store, [...ids]);
  const save = new Save(account, directory, new Map(files.map(({ id, state }) => [id, state])));
  for (const change of changes) save.add(change);

  const entries = save.entries.length > 0 ? grouped(save.entries) : [];
  const replaced = entries.flatMap(({ key }) => outbox.find(key) ?? []);
  // A removal lets its day be entered afresh on a later day, so the server must hear of it too.
  const removals = replaced
    .filter((entry) => isInForce(entry) && isRemovedHearing(entry.change))
    .map((entry) => ({ ...entry, key: `${entry.key} ${entry.change.editedAt}` }));
  // A record gives way only to another version of itself.
  const isFixed = (entry: Unsent) => entry.save === fixes && !isInForce(entry) && !isRecordChange(entry.change);
  await outbox.change(tx, [...removals, ...entries], [...replaced, ...outbox.entries.get().filter(isFixed)]);
  if (clears && values.get(clears) !== undefined) await values.setIn(tx, clears, undefined);
  await reviseWaiting(tx, store, entries);
}

const isRemovedHearing = (change: Change) =>
  (change.type === 'recitation' || change.type === 'review') && !!change.deleted;

/** Judges each change by the server's own rules, and queues them all or none. */
export const saveChanges = (account: Account, changes: readonly NewChange[], options?: SaveOptions): Promise<void> =>
  account.store.database.write((tx) => saveChangesIn(tx, account, changes, options));
