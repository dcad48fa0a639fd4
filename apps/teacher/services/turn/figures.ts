import {
  holdsIndex,
  indexOfAyah,
  lessonAyahs,
  ayahsOf,
  LIMITS,
  qualityGrade,
  slipsMarked,
  type AyahSet,
  type Passage,
  type Slips,
  type WordMark,
} from '@tasmee/rules';
import { outcomeOf, type Outcome } from '../records/lesson';
import { unmarkedSlips, type Entry } from './drafts';
import { extentHolds, type Size } from './extents';
import type { Task } from './task';

/** How a part was recited, as far as it has been entered. The slips include those marked on words. */
export interface Figures extends Slips {
  unmarked: Slips;
  marks: WordMark[];
  outcome: Outcome;
  /** Null with no pages. */
  grade: number | null;
}

/** What of a draft's entry still holds, or undefined if nothing does. */
export function entryFor(task: Task, entry: Entry | undefined): Entry | undefined {
  const held = entry?.extent && !extentHolds(task, entry.extent) ? { ...entry, extent: undefined } : entry;
  const { extent, outcome, mistakes, hesitations, marks } = held ?? {};
  // A slip that was counted and taken off again is no sign that the part was heard.
  const hasSlips = task.saved
    ? (mistakes ?? hesitations ?? marks) !== undefined
    : mistakes || hesitations || marks?.length;
  return extent || outcome || hasSlips ? held : undefined;
}

export const ayahsIn = ({ part, turn }: Task, range: Passage | null | undefined): AyahSet =>
  !range ? [] : part === 'lesson' ? lessonAyahs(range, turn.start) : ayahsOf(range);

export function figuresOf(task: Task, entry: Entry | undefined, { portion }: Size): Figures {
  const { saved, part } = task;
  const before = saved ? unmarkedSlips(saved) : { mistakes: 0, hesitations: 0 };
  const unmarked = {
    mistakes: entry?.mistakes ?? before.mistakes,
    hesitations: entry?.hesitations ?? before.hesitations,
  };
  const ayahs = ayahsIn(task, portion?.range);
  const marks = (entry?.marks ?? saved?.marks ?? []).filter((mark) => holdsIndex(ayahs, indexOfAyah(mark)));
  const marked = slipsMarked(marks);
  const total = (kind: keyof Slips) => Math.min(LIMITS.slips, unmarked[kind] + marked[kind]);
  const slips = { mistakes: total('mistakes'), hesitations: total('hesitations') };
  const scale = part === 'lesson' ? [] : [portion?.pages, task.reviewGradePages];
  return {
    ...slips,
    unmarked,
    marks,
    outcome: entry?.outcome ?? (saved ? outcomeOf(saved) : 'passed'),
    grade: portion?.pages ? qualityGrade(slips, task, ...scale) : null,
  };
}

/** A second try: the new grade stands. */
export const TRIED_AGAIN: Entry = { mistakes: 0, hesitations: 0, marks: [], outcome: 'passed' };
