/** The lesson or, failing one, a review of `student_days` aliased `d`, as the rules' `anyHearingOn` gives it. */
export const ANY_HEARING = `case when d.recitation->'deleted' = 'false' then d.recitation
  when d.reviews->0->'deleted' = 'false' then d.reviews->0 when d.reviews->1->'deleted' = 'false' then d.reviews->1 end`;

/** Whether a circle, one of `$2`, has cancelled its lesson of a date. */
export const isCancelled = (circleId: string, date: string): string =>
  `(${circleId}, ${date}) in (select circle_id, date from cancellations where circle_id = any($2::uuid[]) and not deleted)`;
