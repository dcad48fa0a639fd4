import type { Day } from './days';

/** A moment with its author's UTC offset, such as `2027-01-06T17:30:00.000+03:00`. */
export type Stamp = string;

/** Who made a version, and when. */
export interface Stamped {
  editedAt: Stamp;
  teacherId: string;
}

export const stampTime = (stamp: Stamp): number => Date.parse(stamp);

/** The author's own day at that moment. */
export const stampDay = (stamp: Stamp): Day => stamp.slice(0, 10);

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** `offset` is in minutes east of UTC, and defaults to this device's. */
export function stampAt(time: number, offset = -new Date(time).getTimezoneOffset()): Stamp {
  const wallClock = new Date(time + offset * 60_000).toISOString().slice(0, -1);
  const minutes = Math.abs(offset);
  return `${wallClock}${offset < 0 ? '-' : '+'}${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}
