import { pagesToAmount, toUnits } from '../amounts';
import type { Course } from '../course';
import type { Day } from '../days';
import { amountOfPortion, portionOfAmount } from '../lessons';
import { ayahsOf, overlaps, union } from '../mushaf/ayah-sets';
import { creditedPages, dayIn, heardOn, rangeOf, withDay, type StudentDay } from '../records';
import { stampTime } from '../stamps';
import type { History } from '../students';
import { baselineBefore } from '../tally';
import { mayMove, turnOn } from '../turn';

/**
 * The days once the later lessons that were only proposed have made room for that of `date`, so that no ayah is credited
 * twice. A lesson entered after it stays: its teacher was not asked, and heard those very ayahs.
 */
export function withRoomMade(history: History, course: Course, date: Day): readonly StudentDay[] {
  let { days, baseline } = history;
  if (days.at(-1)?.date === date) return days;
  const forgotten = dayIn(days, date);
  const range = creditedPages(forgotten) > 0 ? rangeOf(forgotten.recitation!) : null;
  if (!range) return days;
  const enteredAt = stampTime(forgotten.recitation!.editedAt);
  let taken = ayahsOf(range);

  for (const day of history.days) {
    const lesson = day.date > date ? heardOn(day) : null;
    const old = lesson && lesson.achievedPages > 0 && mayMove(lesson) ? rangeOf(lesson) : null;
    if (!lesson || !old || !overlaps(ayahsOf(old), taken)) continue;
    if (!lesson.rangeDerived && stampTime(lesson.enteredAt) > enteredAt) continue;

    baseline = baselineBefore({ ...history, baseline, days }, day.date);
    const { start } = turnOn({ ...history, baseline, days }, course, day.date);
    const wasPlan = toUnits(lesson.achievedPages) === toUnits(lesson.plannedPages);
    const amount =
      wasPlan && lesson.weighed
        ? pagesToAmount(lesson.planType, lesson.dailyPages)
        : amountOfPortion({ range: old, pages: lesson.achievedPages }, start, lesson);
    const portion = portionOfAmount(start, amount, lesson);
    if (!portion.range) continue;
    const pages = lesson.weighed && { achievedPages: portion.pages, ...(wasPlan && { plannedPages: portion.pages }) };
    days = withDay(days, { ...day, recitation: { ...lesson, ...portion.range, ...pages } });
    if (creditedPages(day) > 0) taken = union(taken, ayahsOf(portion.range));
  }
  return days;
}
