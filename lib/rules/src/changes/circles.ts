import type { Day } from '../days';
import type { Stamped } from '../stamps';
import { isAhead, outcomeByStamp, timingRefusal } from './timing';
import { applied, refused, type CircleChange, type Judging, type Verdict } from './types';

export interface Cancellation extends Stamped {
  date: Day;
  reason: string;
  /** The lesson takes place after all. */
  deleted: boolean;
}

/** What a circle's teacher records of the circle as a whole. */
export interface CircleState {
  cancellations: readonly Cancellation[];
  /** While it is on, every student is on review only, whatever their own setting. */
  reviewWeek: (Stamped & { on: boolean }) | null;
}

export const BLANK_CIRCLE: CircleState = { cancellations: [], reviewWeek: null };

export const cancelledDays = ({ cancellations }: Pick<CircleState, 'cancellations'>): Day[] =>
  cancellations.filter(({ deleted }) => !deleted).map(({ date }) => date);

export function judgeCircleChange(
  state: CircleState,
  change: CircleChange,
  judging: Pick<Judging, 'now' | 'teacherId'>,
): Verdict<CircleState> {
  const { date, editedAt } = change;
  const stamped = { editedAt, teacherId: judging.teacherId };
  if (change.type === 'review_week') {
    const outcome = outcomeByStamp(editedAt, state.reviewWeek?.editedAt, () => state.reviewWeek?.on === change.on);
    if (outcome) return { outcome, state };
    return isAhead(editedAt, judging)
      ? refused('clock_ahead')
      : applied({ ...state, reviewWeek: { ...stamped, on: change.on } });
  }

  const { reason = '', deleted = false } = change;
  const stored = state.cancellations.find((each) => each.date === date);
  const outcome = outcomeByStamp(
    editedAt,
    stored?.editedAt,
    () => stored?.reason === reason && stored.deleted === deleted,
  );
  if (outcome) return { outcome, state };
  const code = timingRefusal(change, judging, true);
  if (code) return refused(code);
  const others = state.cancellations.filter((each) => each !== stored);
  const cancellations = [...others, { ...stamped, date, reason, deleted }].sort((a, b) => (a.date < b.date ? -1 : 1));
  return applied({ ...state, cancellations });
}
