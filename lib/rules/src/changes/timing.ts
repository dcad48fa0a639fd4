import { daysBetween } from '../days';
import { LIMITS } from '../limits';
import { stampDay, stampTime, type Stamp } from '../stamps';
import type { Change, Judging, RefusalCode } from './types';

/** Null for an edit that is later than the stored version. Otherwise it is that version again, or it lost. */
export function outcomeByStamp(
  editedAt: Stamp,
  stored: Stamp | undefined,
  isSame: () => boolean,
): 'applied' | 'superseded' | null {
  if (!stored || stampTime(editedAt) > stampTime(stored)) return null;
  return stampTime(editedAt) === stampTime(stored) && isSame() ? 'applied' : 'superseded';
}

export const isAhead = (editedAt: Stamp, { now }: Pick<Judging, 'now'>): boolean =>
  stampTime(editedAt) > now + LIMITS.clockAheadMs;

/** Limits are judged by when the edit was made, never by when it arrives. */
export function timingRefusal(
  { date, editedAt }: Pick<Change, 'date' | 'editedAt'>,
  judging: Pick<Judging, 'now'>,
  mayBeAhead: boolean,
): RefusalCode | null {
  if (isAhead(editedAt, judging)) return 'clock_ahead';
  const ahead = date === stampDay(editedAt) ? 0 : daysBetween(stampDay(editedAt), date);
  if (ahead > 0 && !mayBeAhead) return 'future_day';
  if (ahead > LIMITS.recordDays) return 'too_far_ahead';
  return ahead < -LIMITS.recordDays ? 'too_old' : null;
}

export const predatesRestore = (editedAt: Stamp, { restoredAt }: Judging): boolean =>
  restoredAt !== undefined && stampTime(editedAt) < restoredAt;

/** Equal as data, whatever the order of their keys. */
export function isSameValue(a: unknown, b: unknown): boolean {
  if (typeof a !== 'object' || typeof b !== 'object' || !a || !b) return a === b;
  const [left, right] = [a as Record<string, unknown>, b as Record<string, unknown>];
  return Object.keys({ ...left, ...right }).every((key) => isSameValue(left[key], right[key]));
}
