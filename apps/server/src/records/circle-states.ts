import { cancellations, reviewWeeks, type Session } from '@tasmee/db';
import type { CircleState, Day } from '@tasmee/rules';

const STATES = `
  select c.id,
    to_json(array(
      select json_build_object('date', date, 'reason', reason, 'deleted', deleted, 'editedAt', edited_at,
        'teacherId', teacher_id)
      from cancellations where circle_id = c.id and date >= $2 order by date)) as cancellations,
    (select json_build_object('on', is_on, 'editedAt', edited_at, 'teacherId', teacher_id)
      from review_weeks where circle_id = c.id) as "reviewWeek"
  from unnest($1::uuid[]) as c (id)`;

/** Each circle's review week, and its cancellations from `since` on. */
export async function readCircleStates(
  session: Session,
  circleIds: readonly string[],
  since: Day,
): Promise<Map<string, CircleState>> {
  const rows =
    circleIds.length > 0 ? await session.query<CircleState & { id: string }>(STATES, [circleIds, since]) : [];
  return new Map(rows.map(({ id, ...state }) => [id, state]));
}

/** Stores what differs from `stored`. */
export async function storeCircleState(
  { orm }: Session,
  key: { facilityId: string; circleId: string },
  stored: CircleState,
  { cancellations: days, reviewWeek }: CircleState,
): Promise<void> {
  for (const day of days.filter((each) => !stored.cancellations.includes(each))) {
    await orm
      .insert(cancellations)
      .values({ ...key, ...day })
      .onConflictDoUpdate({ target: [cancellations.circleId, cancellations.date], set: day });
  }
  if (reviewWeek && reviewWeek !== stored.reviewWeek) {
    await orm
      .insert(reviewWeeks)
      .values({ ...key, ...reviewWeek })
      .onConflictDoUpdate({ target: reviewWeeks.circleId, set: reviewWeek });
  }
}

/** Selects whether the circle with this id is in a review week. */
export const inReviewWeek = (circleId: string): string =>
  `exists (select from review_weeks where circle_id = ${circleId} and is_on)`;
