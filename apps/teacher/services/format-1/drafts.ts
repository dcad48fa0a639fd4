import { reviewPortionOf, type Passage, type ReviewKind, type Slips } from '@tasmee/rules';
import { outcomeOf } from '../records/lesson';
import type { Entry, TurnDraft } from '../turn/drafts';

interface FirstEntry extends Slips {
  amount: string;
  range: Passage | null;
}

export interface FirstDraft extends FirstEntry {
  /** Null while the amount is not a valid one. */
  pages: number | null;
  note: string;
  praise: boolean;
  repeat: boolean;
  unprepared: boolean;
  reviews: (FirstEntry & { kind: ReviewKind })[];
}

const isEntered = ({ amount, mistakes, hesitations }: FirstEntry) => amount !== '0' || mistakes + hesitations > 0;

/** A half-entered recitation keeps all that its form showed. */
export function upgradeDraft(draft: FirstDraft): TurnDraft {
  const { amount, pages, range, mistakes, hesitations, note, praise } = draft;
  const extent = pages === null ? { amount } : { portion: { range, pages } };
  const upgraded: TurnDraft = { note, praise };
  if (isEntered(draft) || draft.unprepared)
    upgraded.lesson = { mistakes, hesitations, extent, outcome: outcomeOf(draft) };
  for (const review of draft.reviews.filter(isEntered)) upgraded[review.kind] = upgradeReview(review);
  return upgraded;
}

const upgradeReview = ({ amount, range, mistakes, hesitations }: FirstEntry): Entry => ({
  mistakes,
  hesitations,
  extent: range ? { portion: { range, pages: reviewPortionOf(range).pages } } : { amount, from: null },
});
