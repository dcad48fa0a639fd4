import {
  rangeOf,
  slipsMarked,
  type AttendanceStatus,
  type Ayah,
  type Day,
  type Portion,
  type RecitationChange,
  type ReviewChange,
  type Slips,
  type WordMark,
} from '@tasmee/rules';
import { outcomeOf, type Outcome, type Part } from '../records/lesson';

/** The size that a teacher gave a part: an amount as typed, or a portion that she picked. */
export type Extent = (
  | { amount: string; /** Null for a review without ayahs. */ from?: Ayah | null }
  | { portion: Portion; proposed?: boolean }
) & {
  /** The proposal that it changed. Once that is another, as after "Set next portion", the extent no longer holds. */
  basis?: string;
};

/** What a teacher has entered for one part. All that it leaves out comes from the saved record or the proposal. */
export interface Entry extends Partial<Slips> {
  /** The counters hold only the slips that are not marked on a word. */
  marks?: WordMark[];
  extent?: Extent;
  outcome?: Outcome;
}

export interface TurnDraft extends Partial<Record<Part, Entry>> {
  note?: string;
  praise?: boolean;
}

/** By student. Null clears a mark. */
export type SheetDraft = Record<string, AttendanceStatus | null>;

export const turnDraftKey = (studentId: string, date: Day): string => `draft ${studentId} ${date}`;
export const sheetDraftKey = (circleId: string, date: Day): string => `sheet ${circleId} ${date}`;

export function unmarkedSlips({ mistakes, hesitations, marks = [] }: Slips & { marks?: WordMark[] }): Slips {
  const marked = slipsMarked(marks);
  return {
    mistakes: Math.max(0, mistakes - marked.mistakes),
    hesitations: Math.max(0, hesitations - marked.hesitations),
  };
}

export type HearingChange = Omit<RecitationChange, 'editedAt'> | Omit<ReviewChange, 'editedAt'>;

export const partOf = (change: HearingChange): Part => (change.type === 'review' ? change.kind : 'lesson');

/** A record that was refused or replaced, as its teacher entered it. */
export function draftOf(change: HearingChange): TurnDraft {
  const pages = change.type === 'review' ? change.pages : change.achievedPages;
  const range = rangeOf({ from: change.from ?? null, to: change.to ?? null });
  const entry: Entry = {
    ...unmarkedSlips(change),
    marks: change.marks ?? [],
    extent: { portion: { range, pages } },
    outcome: outcomeOf(change),
  };
  if (change.type === 'review') return { [change.kind]: entry };
  return { note: change.note, praise: change.praise, ...((pages > 0 || change.unprepared) && { lesson: entry }) };
}
