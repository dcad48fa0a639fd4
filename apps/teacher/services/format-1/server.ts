import type { Changes, Directory } from '@tasmee/contract';
import {
  dayIn,
  isAttending,
  mergeDays,
  reviewsOn,
  upgradeStudent,
  type Change,
  type FirstDay,
  type FirstStudent,
  type StudentDay,
  type StudentState,
} from '@tasmee/rules';
import { curriculumOf } from '../records/judging';
import type { PulledCircle } from '../store/replica';
import { isPending, unsentOn, type Unsent } from '../store/unsent';

// What it takes to work with a server that has not been updated from the first release.

/** It drops whatever it does not know, so only a change with none of that may go. */
export function firstServerKeeps(change: Change): boolean {
  if (change.type === 'mark') return !change.deleted && !change.plannedReviewPages;
  return change.type === 'recitation' && !change.marks?.length && !change.primer && !change.plannedReviewPages;
}

/** It refuses a lesson on a day of absence whatever the stamps, so an absence goes after the lesson that it followed. */
export const waitsForLesson = ({ change }: Unsent, ofStudent: readonly Unsent[]): boolean =>
  change.type === 'mark' &&
  !isAttending(change.status!) &&
  unsentOn(ofStudent, 'recitation', change.date).some((lesson) => isPending(lesson) && firstServerKeeps(lesson.change));

/** There a lesson holds the day's reviews, and one that is sent without them erases them. */
export const withStoredReviews = (change: Change, stored: StudentState | undefined): Change =>
  change.type === 'recitation' ? { ...change, reviews: reviewsOn(dayIn(stored?.days ?? [], change.date)) } : change;

/** A day as that server sent it. */
function firstDayOf({ date, mark, recitation, reviews }: StudentDay): FirstDay {
  const range = recitation?.rangeDerived && { from: null, to: null };
  return { date, mark, recitation: recitation && { ...recitation, ...range, reviews } };
}

/** Each student is upgraded whole, with the days that are `held` of them, as their ranges follow from one another. */
export function readFirstFeed(page: Changes, directory: Directory, held: Map<string, StudentState>): PulledCircle[] {
  return page.circles.map(({ id, studentIds, students }) => ({
    id,
    studentIds,
    erasedIds: [],
    students: students.map(({ student: profile, baseline, adjustments, whole, days: changed }) => {
      const kept = whole ? [] : (held.get(profile.id)?.days ?? []).map(firstDayOf);
      const days = mergeDays(kept as StudentDay[], changed).filter(({ date }) => date >= baseline.before);
      const first = { profile, baseline, adjustments, days } as unknown as FirstStudent;
      return { ...upgradeStudent(first, curriculumOf(directory, profile.levelId)), whole: true };
    }),
  }));
}
