import { toPages, toUnits } from './amounts';
import { addDays, daysFromTo, type Day } from './days';
import {
  anyHearingOn,
  attendanceOn,
  creditedPages,
  heardOn,
  isAway,
  dayIn,
  type DayPlan,
  type StudentDay,
} from './records';
import { meetsOn, nthMeeting, withDaysOff, type Schedule } from './schedule';

const PACE_DAYS = 28;
const PACE_LESSONS = 5;

const isLesson = (day: StudentDay) => {
  const heard = heardOn(day);
  return heard !== null && (heard.achievedPages > 0 || heard.unprepared) && !isAway(day);
};

/** Meetings needed for `pagesLeft` at the last four weeks' pace, or null with under five lessons to go by. */
export function daysLeftAtPace(
  pagesLeft: number,
  days: readonly StudentDay[],
  schedule: Schedule,
  today: Day,
): number | null {
  const windowStart = addDays(today, 1 - PACE_DAYS);
  const recent = days.filter(({ date }) => date >= windowStart && date <= today);
  const lessons = recent.filter(isLesson);
  const units = recent.reduce((sum, day) => sum + toUnits(creditedPages(day)), 0);
  if (lessons.length < PACE_LESSONS || units === 0) return null;
  // A newer student is measured from their first record, and today only once it is over for them.
  const first = days[0]!.date > windowStart ? days[0]!.date : windowStart;
  const last = recent.some((day) => day.date === today && (isLesson(day) || isAway(day))) ? today : addDays(today, -1);
  const meetings = daysFromTo(first, last).filter((day) => meetsOn(schedule, day)).length;
  return Math.ceil((toUnits(pagesLeft) * Math.max(1, meetings)) / units);
}

/** Lays study days on the circle's meetings, skipping leave, from `today` unless that is already recited. */
export function finishDate(daysLeft: number, schedule: Schedule, days: readonly StudentDay[], today: Day): Day | null {
  const away = days.filter((day) => day.date >= today && isAway(day)).map(({ date }) => date);
  return nthMeeting(
    withDaysOff(schedule, away),
    anyHearingOn(dayIn(days, today)) ? addDays(today, 1) : today,
    daysLeft,
  );
}

/** Excused days from `today` on. Days on which the circle does not meet do not part one leave from the next. */
export function leavesFrom(days: readonly StudentDay[], schedule: Schedule, today: Day): Day[][] {
  const leaves: Day[][] = [];
  for (const { date, mark } of days) {
    if (date < today || mark?.status !== 'excused') continue;
    const last = leaves.at(-1);
    const between = last ? daysFromTo(addDays(last.at(-1)!, 1), addDays(date, -1)) : [];
    if (last && !between.some((day) => meetsOn(schedule, day))) last.push(date);
    else leaves.push([date]);
  }
  return leaves;
}

function lastOf(days: readonly StudentDay[], count: number, counts: (day: StudentDay) => boolean): StudentDay[] {
  const found: StudentDay[] = [];
  for (let index = days.length - 1; index >= 0 && found.length < count; index--) {
    if (counts(days[index]!)) found.push(days[index]!);
  }
  return found;
}

/** Three absences with no attendance between. An excused day neither counts nor breaks the run. */
export function keepsMissing(days: readonly StudentDay[]): boolean {
  const marked = lastOf(days, 3, (day) => (day.mark ? day.mark.status !== 'excused' : anyHearingOn(day) !== null));
  return marked.length === 3 && marked.every((day) => day.mark?.status === 'absent');
}

/** The last two lessons that were heard both have to be repeated. */
export function keepsRepeating(days: readonly StudentDay[]): boolean {
  const lessons = lastOf(days, 2, (day) => isLesson(day) && !day.recitation?.unprepared);
  return lessons.length === 2 && lessons.every((day) => day.recitation?.repeat);
}

/** What a day expected: the plan that its mark kept, unless it was excused or never marked. */
export function expectedPages(day: StudentDay, part: keyof DayPlan = 'plannedPages'): number {
  const attendance = attendanceOn(day);
  return attendance && attendance.status !== 'excused' ? attendance[part] : 0;
}

/** Running totals of pages planned and achieved, one for each of `dates`. */
export function runningTotals(
  days: readonly StudentDay[],
  dates: readonly Day[],
): { planned: number; achieved: number }[] {
  const byDate = new Map(days.map((day) => [day.date, day]));
  let [planned, achieved] = [0, 0];
  return dates.map((date) => {
    const day = byDate.get(date);
    planned += day ? toUnits(expectedPages(day)) : 0;
    achieved += toUnits(creditedPages(day));
    return { planned: toPages(planned), achieved: toPages(achieved) };
  });
}
