import { DAY_FIGURES, type DayFigure } from '@tasmee/rules';

/** Selects one of the figures stored with a row of `student_days`. */
export const figure = (name: DayFigure): string => `figures[${DAY_FIGURES.indexOf(name) + 1}]`;

/** Whether a circle, one of `$2`, has cancelled its lesson of a date. */
export const isCancelled = (circleId: string, date: string): string =>
  `(${circleId}, ${date}) in (select circle_id, date from cancellations where circle_id = any($2::uuid[]) and not deleted)`;
