import {
  amountToPages,
  bookmarkAt,
  heardOn,
  isAway,
  isSameAyah,
  lessonOn,
  LIMITS,
  measureRange,
  pagesOfRange,
  pagesToAmount,
  parseNumber,
  portionOfAmount,
  proposedPortion,
  rangesByDay,
  toUnits,
  type Ayah,
  type Passage,
  type Bookmark,
  type Day,
  type Measure,
  type Penalties,
  type Portion,
  type Recitation,
  type Slips,
} from '@tasmee/rules';
import { plainNumber } from '../i18n/format';
import { dayIn } from '../store/unsent';
import { reviewDraftsOf, type ReviewDraft } from './review';
import type { StudentFile } from './students';

/** What a day's recitation is entered against. Once saved, it keeps the plan and penalties that it was saved with. */
export interface Lesson extends Measure, Penalties {
  bookmark: Bookmark;
  plannedPages: number;
  proposed: Portion;
  saved: Recitation | null;
}

export function lessonOf(student: StudentFile, date: Day, penalties: Penalties): Lesson {
  const saved = heardOn(dayIn(student.history.days, date));
  const current = lessonOn(student.history, student.course, date);
  const { planType, weighed, plannedPages, mistakePenalty, hesitationPenalty } = saved ?? {
    ...penalties,
    ...student.course,
    plannedPages: current.plannedPages,
  };
  const { bookmark } = current;
  const proposed = proposedPortion(bookmark, student.course);
  return { planType, weighed, plannedPages, mistakePenalty, hesitationPenalty, bookmark, proposed, saved };
}

/** A recitation as it is being entered. */
export interface Draft extends Slips {
  /** As typed, in the student's own unit. */
  amount: string;
  /** Null while `amount` is not a valid one. */
  pages: number | null;
  range: Passage | null;
  /** The first ayah, where the teacher chose another. */
  start: Ayah | null;
  note: string;
  praise: boolean;
  repeat: boolean;
  unprepared: boolean;
  reviews: ReviewDraft[];
}

/** A portion in the student's own unit. */
export function amountOf({ range, pages }: Portion, measure: Measure, direction: Bookmark['direction']): number {
  if (measure.planType === 'verses' && measure.weighed && range && pages > 0)
    return measureRange(range, direction).ayahs;
  return pagesToAmount(measure.planType, pages);
}

const withPortion = (draft: Draft, portion: Portion, lesson: Lesson): Draft => ({
  ...draft,
  ...portion,
  amount: plainNumber(amountOf(portion, lesson, lesson.bookmark.direction)),
  unprepared: draft.unprepared && portion.pages === 0,
});

const NOTHING: Portion = { range: null, pages: 0 };

const BLANK: Draft = {
  ...NOTHING,
  amount: '0',
  start: null,
  mistakes: 0,
  hesitations: 0,
  note: '',
  praise: false,
  repeat: false,
  unprepared: false,
  reviews: [],
};

/** The form as it opens: on `record` if there is one, else on the plan. */
export function openingDraft(student: StudentFile, date: Day, lesson: Lesson, record = lesson.saved): Draft {
  if (!record)
    return withPortion(BLANK, lesson.plannedPages > 0 && lesson.proposed.range ? lesson.proposed : NOTHING, lesson);
  const { from, to, achievedPages: pages, mistakes, hesitations, note, praise, repeat, unprepared } = record;
  const range = from && to ? { from, to } : (rangesByDay(student.history).get(date) ?? null);
  const kept = { mistakes, hesitations, note, praise, repeat, unprepared, reviews: reviewDraftsOf(record) };
  return withPortion({ ...BLANK, ...kept, start: range?.from ?? null }, { range, pages }, lesson);
}

function bookmarkFor({ start }: Draft, { bookmark }: Lesson): Bookmark {
  const moved = start && !(bookmark.next && isSameAyah(start, bookmark.next));
  return moved ? bookmarkAt(start, bookmark.direction) : bookmark;
}

export function amountProblem(
  text: string,
  { planType }: Measure,
): 'amount_needed' | 'pages_range' | 'whole_verses' | null {
  const amount = parseNumber(text);
  if (amount === null) return 'amount_needed';
  if (amount < 0 || amountToPages(planType, amount) > LIMITS.pages) return 'pages_range';
  return planType === 'verses' && !Number.isInteger(amount) ? 'whole_verses' : null;
}

/** The amount is credited as typed, and the range follows it. */
export function withAmount(draft: Draft, amount: string, lesson: Lesson): Draft {
  if (amountProblem(amount, lesson)) return { ...draft, amount, pages: null };
  const portion = portionOfAmount(bookmarkFor(draft, lesson), parseNumber(amount)!, lesson);
  return { ...withPortion(draft, portion, lesson), amount };
}

const STEPS = { pages: 0.25, lines: 1, verses: 1 };

export function stepAmount(draft: Draft, by: 1 | -1, lesson: Lesson): Draft {
  const step = STEPS[lesson.planType];
  const steps = (parseNumber(draft.amount) ?? 0) / step;
  const next = by > 0 ? Math.floor(steps) + 1 : Math.ceil(steps) - 1;
  return withAmount(draft, plainNumber(Math.max(0, next) * step), lesson);
}

export const withFirstAyah = (draft: Draft, start: Ayah, lesson: Lesson): Draft =>
  withAmount({ ...draft, start }, draft.amount, lesson);

/** The amount follows the range. */
export const withRange = (draft: Draft, range: Passage, lesson: Lesson): Draft =>
  withPortion(draft, { range, pages: pagesOfRange(range, lesson.bookmark.direction, lesson) }, lesson);

/** A second try: the new grade stands. */
export function triedAgain(draft: Draft, lesson: Lesson): Draft {
  const fresh = { ...draft, mistakes: 0, hesitations: 0, repeat: false, unprepared: false };
  return draft.pages ? fresh : withPortion(fresh, lesson.proposed, lesson);
}

/** A further day's amount joins the same record. */
export const withMore = (draft: Draft, dailyAmount: number, lesson: Lesson): Draft =>
  withAmount(draft, plainNumber((parseNumber(draft.amount) ?? 0) + dailyAmount), lesson);

export const asUnprepared = (draft: Draft): Draft => ({
  ...draft,
  ...NOTHING,
  amount: '0',
  mistakes: 0,
  hesitations: 0,
  repeat: false,
  unprepared: true,
});

export const isFarOverPlan = (pages: number, { plannedPages }: Lesson): boolean =>
  plannedPages > 0 && toUnits(pages) > 3 * toUnits(plannedPages);

/** The next student after `afterId`, going round, who is present or unmarked and not yet heard. */
export function nextToRecite(students: readonly StudentFile[], date: Day, afterId?: string): StudentFile | undefined {
  const place = students.findIndex(({ id }) => id === afterId);
  return [...students.slice(place + 1), ...students.slice(0, Math.max(0, place))].find(({ history }) => {
    const day = dayIn(history.days, date);
    return !isAway(day) && !heardOn(day);
  });
}
