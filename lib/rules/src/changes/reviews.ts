import { roundPages } from '../amounts';
import { rangeOf, REVIEW_KINDS, reviewOn, type DayPlan, type Review, type StudentDay } from '../records';
import { reviewPortionOf } from '../review';
import type { ReviewPlan } from '../students';
import { contentOf, copyAyah, hearingFrom, hearingRefusal, planOf } from './hearings';
import { isSameValue, outcomeByStamp } from './timing';
import {
  applied,
  refused,
  type Judging,
  type ListedReview,
  type RecitationChange,
  type ReviewChange,
  type Verdict,
} from './types';

interface Reviewing extends Judging {
  reviewPlan: ReviewPlan;
  current: () => DayPlan;
}

function reviewFrom(edit: ReviewChange, kept: Review | null, day: StudentDay, judging: Reviewing): Review {
  const hearing = hearingFrom(edit, kept, planOf(edit, kept ?? day.mark, judging.current), judging);
  const range = rangeOf(hearing);
  return {
    ...hearing,
    from: range?.from ?? null,
    to: range?.to ?? null,
    kind: edit.kind,
    pages: edit.unprepared ? 0 : roundPages(edit.pages),
    reviewGradePages: edit.reviewGradePages ?? kept?.reviewGradePages ?? judging.reviewGradePages,
    recentPages: edit.recentPages ?? kept?.recentPages ?? judging.reviewPlan.recentPages,
  };
}

function judgeAsSent(day: StudentDay, edit: ReviewChange, judging: Reviewing): Verdict<StudentDay> {
  const stored = day.reviews.find(({ kind }) => kind === edit.kind);
  const isSame = () => isSameValue(contentOf(reviewFrom(edit, stored!, day, judging)), contentOf(stored!));
  const outcome = outcomeByStamp(edit.editedAt, stored?.editedAt, isSame);
  if (outcome) return { outcome, state: day };
  const kept = reviewOn(day, edit.kind);
  const code = hearingRefusal(edit, kept, day, judging);
  if (code) return refused(code);
  const review = reviewFrom(edit, kept, day, judging);
  const reviews = REVIEW_KINDS.flatMap((kind) =>
    kind === edit.kind ? review : day.reviews.filter((each) => each.kind === kind),
  );
  return applied({ ...day, reviews });
}

/** A review with a range counts for that range's weight, so the two cannot disagree. */
export function judgeReview(day: StudentDay, edit: ReviewChange, judging: Reviewing): Verdict<StudentDay> {
  const { from, to } = edit;
  const isStored =
    reviewOn(day, edit.kind)?.editedAt === edit.editedAt && reviewOn(day, edit.kind)?.pages === edit.pages;
  const pages = from && to && !isStored ? reviewPortionOf({ from, to }).pages : edit.pages;
  return judgeAsSent(day, { ...edit, pages }, judging);
}

function repeatsStored(listed: ListedReview, stored: Review): boolean {
  const { kind, pages, from, to, ...said } = listed;
  const isSameRange = isSameValue(rangeOf({ from: copyAyah(from), to: copyAyah(to) }), rangeOf(stored));
  const keys = ['mistakes', 'hesitations', 'marks', 'repeat', 'unprepared'] as const;
  return (
    isSameRange &&
    roundPages(pages) === stored.pages &&
    keys.every((key) => said[key] === undefined || isSameValue(said[key], stored[key]))
  );
}

/** The day after the list that a recitation brought. An entry that only repeats a stored review leaves it whole. */
export function withListedReviews(day: StudentDay, edit: RecitationChange, judging: Reviewing): StudentDay {
  const { reviews: list, studentId, date, editedAt, teacherId, mistakePenalty, hesitationPenalty, plannedPages } = edit;
  if (!list) return day;
  const shared = { type: 'review', studentId, date, editedAt, teacherId, plannedPages } as const;
  return REVIEW_KINDS.reduce((sofar, kind) => {
    const stored = reviewOn(sofar, kind);
    const listed = edit.deleted ? undefined : list.find((each) => each.kind === kind);
    const change = listed
      ? !(stored && repeatsStored(listed, stored)) && { ...listed, mistakePenalty, hesitationPenalty, ...shared }
      : stored?.teacherId === judging.teacherId && { ...stored, ...shared, deleted: true };
    const verdict = change && judgeAsSent(sofar, change, judging);
    return verdict && verdict.outcome === 'applied' ? verdict.state : sofar;
  }, day);
}
