import { toPages, toUnits } from './amounts';
import { addDays, daysFromTo, type Day } from './days';
import { expectedPages } from './outlook';
import { attendanceOn, creditedPages, heardOn, isAttending, lessonGrade, type StudentDay } from './records';

export interface Period {
  from: Day;
  to: Day;
}

/** A window includes its last day. */
export const periodEnding = (to: Day, days: number): Period => ({ from: addDays(to, 1 - days), to });

export interface Quantities {
  plannedPages: number;
  achievedPages: number;
}

const total = (values: number[]) => values.reduce((sum, value) => sum + value, 0);
const mean = (values: number[]) => (values.length > 0 ? total(values) / values.length : null);

/** The marks that count: an excused day is neither attended nor missed. */
const expectedMarks = (days: readonly StudentDay[]) =>
  days.flatMap((day) => attendanceOn(day) ?? []).filter(({ status }) => status !== 'excused');

function quantitiesOf(days: readonly StudentDay[]): Quantities {
  return {
    plannedPages: toPages(total(days.map((day) => toUnits(expectedPages(day))))),
    achievedPages: toPages(total(days.map((day) => toUnits(creditedPages(day))))),
  };
}

/** How far one student's days fall short of their plan; 0 if they do not. */
export function shortfallOf(days: readonly StudentDay[]): number {
  const { plannedPages, achievedPages } = quantitiesOf(days);
  return toPages(Math.max(0, toUnits(plannedPages) - toUnits(achievedPages)));
}

function gradeOn(day: StudentDay): number | null {
  const heard = heardOn(day);
  return heard && isAttending(attendanceOn(day)!.status) ? lessonGrade(heard) : null;
}

/** The figures of any students' days. */
export const totalsOf = (days: readonly StudentDay[]) => ({
  attendanceRate: mean(expectedMarks(days).map(({ status }) => (isAttending(status) ? 100 : 0))),
  averageGrade: mean(days.flatMap((day) => gradeOn(day) ?? [])),
  ...quantitiesOf(days),
});

/** The same for days within `period`, in all and for each date. */
export function figuresOf(days: readonly StudentDay[], { from, to }: Period) {
  return {
    ...totalsOf(days),
    daily: daysFromTo(from, to).map((date) => ({ date, ...quantitiesOf(days.filter((day) => day.date === date)) })),
  };
}
