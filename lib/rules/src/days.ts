/** A calendar day as `YYYY-MM-DD`. Days compare as strings and belong to no time zone. */
export type Day = string;

const MS_PER_DAY = 86_400_000;

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;

/** Days since 1970-01-01, for arithmetic. */
export const dayNumber = (day: Day): number => Date.parse(day) / MS_PER_DAY;
export const dayFromNumber = (days: number): Day => new Date(days * MS_PER_DAY).toISOString().slice(0, 10);

export const addDays = (day: Day, days: number): Day => dayFromNumber(dayNumber(day) + days);
export const daysBetween = (from: Day, to: Day): number => dayNumber(to) - dayNumber(from);

/** 0 is Sunday. */
export const weekdayOfNumber = (days: number): number => (((days + 4) % 7) + 7) % 7;
export const weekdayOf = (day: Day): number => weekdayOfNumber(dayNumber(day));

/** Every day from `from` to `to`, both included. */
export const daysFromTo = (from: Day, to: Day): Day[] =>
  Array.from({ length: Math.max(0, daysBetween(from, to) + 1) }, (_, index) => addDays(from, index));

export function gregorianMonthOf(day: Day): { from: Day; to: Day } {
  const firstOf = (within: Day) => `${within.slice(0, 8)}01`;
  return { from: firstOf(day), to: addDays(firstOf(addDays(firstOf(day), 31)), -1) };
}

/** The day that this device's calendar shows at `moment`. */
export const localDay = (moment: Date): Day =>
  dayFromNumber(Date.UTC(moment.getFullYear(), moment.getMonth(), moment.getDate()) / MS_PER_DAY);

/** The day in UTC, which is all that a server can know. */
export const utcDay = (time: number): Day => dayFromNumber(Math.floor(time / MS_PER_DAY));

/** Noon on `day` by this device's clock, for libraries that want a Date. */
export const localNoon = (day: Day): Date => new Date(`${day}T12:00:00`);
