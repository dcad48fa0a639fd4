import { dayFromNumber, dayNumber, weekdayOf, weekdayOfNumber, type Day } from './days';

export interface Holiday {
  name: string;
  from: Day;
  to: Day;
}

export interface Schedule {
  weekdays: readonly number[];
  holidays: readonly Holiday[];
}

/** A circle meets on those of its weekdays that are the facility's study days. */
export const meetingWeekdays = (weekdays: readonly number[], studyDays: readonly number[]): number[] =>
  weekdays.filter((weekday) => studyDays.includes(weekday));

export const withDaysOff = (schedule: Schedule, days: readonly Day[]): Schedule => ({
  ...schedule,
  holidays: [...schedule.holidays, ...days.map((day) => ({ name: '', from: day, to: day }))],
});

export const scheduleOf = (
  circle: { weekdays: readonly number[] },
  facility: { studyDays: readonly number[]; holidays: readonly Holiday[] },
  cancelled: readonly Day[],
): Schedule =>
  withDaysOff(
    { weekdays: meetingWeekdays(circle.weekdays, facility.studyDays), holidays: facility.holidays },
    cancelled,
  );

export const holidayOn = (holidays: readonly Holiday[], day: Day): Holiday | undefined =>
  holidays.find(({ from, to }) => from <= day && day <= to);

export const meetsOn = (schedule: Schedule, day: Day): boolean =>
  schedule.weekdays.includes(weekdayOf(day)) && !holidayOn(schedule.holidays, day);

/** The day of the `count`th meeting on or after `first`, or null where there is none. */
export function nthMeeting(schedule: Schedule, first: Day, count: number): Day | null {
  if (count < 1 || schedule.weekdays.length === 0) return null;
  const breaks = schedule.holidays
    .filter(({ to }) => to >= first)
    .map(({ from, to }) => [dayNumber(from), dayNumber(to)] as const);
  for (let day = dayNumber(first), met = 0; ; day++) {
    if (!schedule.weekdays.includes(weekdayOfNumber(day))) continue;
    if (breaks.some(([from, to]) => from <= day && day <= to)) continue;
    if (++met === count) return dayFromNumber(day);
  }
}
