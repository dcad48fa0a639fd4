import { courseOf, type Course } from '../course';
import { dayIn, withDay, type Mark, type Recitation, type Review, type StudentDay } from '../records';
import type { Profile, StudentState } from '../students';
import { planWithoutHistory, turnOn, type Turn } from '../turn';
import { withRoomMade } from './forgotten-day';
import { judgeMark } from './marks';
import { judgeRecitation, lacksRange } from './recitations';
import { judgeReview, withListedReviews } from './reviews';
import type { Judging, RecordChange, Verdict } from './types';

export const courseIn = (profile: Profile, { curriculum, circle }: Pick<Judging, 'curriculum' | 'circle'>): Course =>
  courseOf(profile, curriculum, circle(profile.circleId)?.reviewWeek);

/** A sender who states the new lesson's plan alone saw no review planned. */
const withStatedPlan = <Edit extends RecordChange>(edit: Edit, stored: object | null): Edit =>
  edit.plannedPages !== undefined && edit.plannedReviewPages === undefined && !stored
    ? { ...edit, plannedReviewPages: 0 }
    : edit;

/** The stored record that a change is an edit of, cleared or removed ones included. */
export function recordFor(day: StudentDay, change: RecordChange): Mark | Recitation | Review | null {
  if (change.type === 'mark') return day.mark ?? day.clearedMark;
  if (change.type === 'recitation') return day.recitation;
  return day.reviews.find(({ kind }) => kind === change.kind) ?? null;
}

export function recordNeedsHistory(change: RecordChange, course: Course): boolean {
  if (change.type === 'recitation' && lacksRange(change, course)) return true;
  if (change.plannedPages !== undefined) return false;
  return !planWithoutHistory(course) || (change.type === 'recitation' && course.weighed);
}

export function judgeRecord(state: StudentState, sent: RecordChange, judging: Judging): Verdict<StudentState> {
  const course = courseIn(state.profile, judging);
  const before = dayIn(state.days, sent.date);
  const change = withStatedPlan(sent, recordFor(before, sent));
  let known: Turn | undefined;
  const turn = () => (known ??= turnOn(state, course, change.date));
  const current = () => planWithoutHistory(course) ?? turn();
  const context = { ...judging, course, reviewPlan: course.reviewPlan, current, turn };

  const verdict =
    change.type === 'mark'
      ? judgeMark(before, change, judging, current)
      : change.type === 'review'
        ? judgeReview(before, change, context)
        : judgeRecitation(before, change, context);
  if (verdict.outcome === 'refused') return verdict;
  // Each review is its own record, so a lesson that lost takes none of them with it.
  const day =
    change.type === 'recitation' && change.reviews
      ? withListedReviews(verdict.state, change, { ...context, current: () => verdict.state.recitation! })
      : verdict.state;
  if (day === before) return { outcome: verdict.outcome, state };

  const days = withDay(state.days, day);
  const makesRoom = day.recitation !== before.recitation;
  return {
    outcome: verdict.outcome,
    state: { ...state, days: makesRoom ? withRoomMade({ ...state, days }, course, day.date) : days },
  };
}
