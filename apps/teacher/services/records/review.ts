import {
  ayahAfter,
  bookmarkAt,
  heardOn,
  LIMITS,
  measureRange,
  parseNumber,
  rangeOfPages,
  type Ayah,
  type Passage,
  type Day,
  type Direction,
  type Recitation,
  type Review,
  type ReviewKind,
  type Slips,
  type StudentDay,
} from '@tasmee/rules';
import { plainNumber } from '../i18n/format';

/** A review as it is being entered. It is part of the record once it has pages. */
export interface ReviewDraft extends Slips {
  kind: ReviewKind;
  amount: string;
  range: Passage | null;
  /** Where its range starts, if it is to have one. */
  start: Ayah | null;
}

export const reviewDraftsOf = ({ reviews }: Recitation): ReviewDraft[] =>
  reviews.map(({ kind, pages, mistakes, hesitations, from, to }) => ({
    kind,
    mistakes,
    hesitations,
    amount: plainNumber(pages),
    range: from && to && { from, to },
    start: from,
  }));

/** An empty review, whose range would continue from the last one of its kind. */
export function blankReview(
  kind: ReviewKind,
  days: readonly StudentDay[],
  date: Day,
  direction: Direction,
): ReviewDraft {
  const earlier = days.filter((day) => day.date < date).flatMap((day) => heardOn(day)?.reviews ?? []);
  const end = earlier.filter((review) => review.kind === kind).at(-1)?.to;
  return { kind, amount: '0', mistakes: 0, hesitations: 0, range: null, start: end ? ayahAfter(end, direction) : null };
}

/** Null while the amount is not a valid one, or is missing though slips were counted. */
export function reviewPages({ amount, mistakes, hesitations }: ReviewDraft): number | null {
  const pages = parseNumber(amount);
  if (pages === null || pages < 0 || pages > LIMITS.pages) return null;
  return pages === 0 && mistakes + hesitations > 0 ? null : pages;
}

/** The review after a change of amount or start, with its range following. */
export function withReviewRange(review: ReviewDraft, direction: Direction): ReviewDraft {
  const pages = reviewPages(review);
  const range = pages
    ? rangeOfPages(bookmarkAt(review.start, direction), pages, { planType: 'pages', weighed: false })
    : null;
  return { ...review, range };
}

export const withReviewEnd = (review: ReviewDraft, range: Passage, direction: Direction): ReviewDraft => ({
  ...review,
  range,
  amount: plainNumber(measureRange(range, direction).pages),
});

export const reviewsOf = (drafts: readonly ReviewDraft[]): Review[] =>
  drafts.flatMap((draft) => {
    const { kind, mistakes, hesitations, range } = draft;
    const pages = reviewPages(draft);
    return pages ? [{ kind, pages, mistakes, hesitations, from: range?.from ?? null, to: range?.to ?? null }] : [];
  });
