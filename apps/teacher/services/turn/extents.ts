// How a part's amount and its ayahs follow each other.
import {
  amountOfPortion,
  amountToPages,
  indexOfAyah,
  isSamePassage,
  LIMITS,
  moveEnd,
  nextReviews,
  orderOf,
  parseNumber,
  portionOfAmount,
  portionOfRange,
  reviewPortionOf,
  roundPages,
  spokenAmount,
  startingAt,
  tallyOn,
  type Ayah,
  type EndMove,
  type LessonStart,
  type Measure,
  type Passage,
  type Portion,
  type ReviewKind,
} from '@tasmee/rules';
import { plainNumber } from '../i18n/format';
import { isReview, pagesIn } from '../records/lesson';
import type { Extent } from './drafts';
import { portionIn, type Task } from './task';

/** How much of a part is heard. */
export interface Size {
  /** As typed, in the task's unit. */
  amount: string;
  /** Null while `amount` is not a valid one. */
  portion: Portion | null;
  from: Ayah | null;
  /** The teacher picked neither end. */
  proposed: boolean;
}

export function amountProblem(text: string, { planType }: Measure) {
  const amount = parseNumber(text);
  if (amount === null) return 'amount_needed';
  if (amount < 0 || amountToPages(planType, amount) > LIMITS.pages) return 'pages_range';
  return planType === 'verses' && !Number.isInteger(amount) ? 'whole_verses' : null;
}

/** The part as it opens: on what was saved, or else on the plan. */
const openingPortion = ({ saved, proposal }: Task) => (saved && pagesIn(saved) > 0 ? portionIn(saved) : proposal);

/** A lesson follows the student's path. A review goes the way of its ends, and stops at nothing. */
export function startOf({ part, turn, student }: Task, from: Ayah | null, to?: Ayah): LessonStart {
  if (part === 'lesson') return from ? startingAt(turn.start, from) : turn.start;
  const usual = part === 'recent' ? turn.start.direction : student.tally.round.direction;
  const direction = !from || !to || from.surah === to.surah ? usual : from.surah < to.surah ? 'forward' : 'backward';
  return { direction, juzOrder: [], from, remainder: 0, closed: [] };
}

/** What a plan of so many pages would give, unless the student is not known to have that much. */
function plannedReview({ student, date, turn }: Task, kind: ReviewKind, pages: number): Portion | null {
  const plan = { ...turn.course.reviewPlan, [`${kind}Pages`]: pages };
  const review = nextReviews(tallyOn(student.history, date), plan)[kind];
  if (!review || Math.abs(review.pages - pages) > pages / 2) return null;
  return { range: { from: review.from, to: review.to }, pages: review.pages };
}

function typedPortion(task: Task, amount: number, picked: Ayah | null | undefined): Portion {
  const { part, saved } = task;
  const opening = openingPortion(task).range;
  if (part === 'lesson') return portionOfAmount(startOf(task, picked ?? saved?.from ?? null), amount, task);
  const isOpenEnded = picked === undefined && !(saved && pagesIn(saved) > 0) && amount > 0;
  const planned = isOpenEnded ? plannedReview(task, part, amount) : null;
  const start = picked === undefined ? startOf(task, opening?.from ?? null, opening?.to) : startOf(task, picked);
  return planned ?? portionOfAmount(start, amount, task);
}

/** An amount holds while its unit does, and an ayah while the proposal starts where it did. */
function basisOf({ planType, proposal }: Task, extent: Extent): string {
  const hasAyah = 'portion' in extent || extent.from;
  return hasAyah && proposal.range ? `${planType} ${indexOfAyah(proposal.range.from)}` : planType;
}

const entered = (task: Task, extent: Extent): Extent => ({ ...extent, basis: basisOf(task, extent) });

export const extentHolds = (task: Task, extent: Extent): boolean =>
  extent.basis === undefined || extent.basis === basisOf(task, extent);

export function sizeOf(task: Task, extent?: Extent): Size {
  const { saved, part, turn } = task;
  const wasProposed = !saved || isReview(saved) || saved.proposed || saved.unprepared;
  const usualFrom = openingPortion(task).range?.from ?? (part === 'lesson' ? turn.start.from : null);
  if (extent && 'amount' in extent) {
    const { amount, from } = extent;
    const portion = amountProblem(amount, task) ? null : typedPortion(task, parseNumber(amount)!, from);
    const first = portion?.range?.from ?? (from === undefined ? usualFrom : from);
    return { amount, portion, from: first, proposed: wasProposed && !from };
  }
  const portion = extent?.portion ?? openingPortion(task);
  return {
    amount: plainNumber(spokenAmount(task.planType, amountOfPortion(portion, turn.start, task))),
    portion,
    from: portion.range?.from ?? usualFrom,
    proposed: extent ? !!extent.proposed : wasProposed,
  };
}

/** A first ayah that the teacher picked stays. */
export function withAmount(task: Task, extent: Extent | undefined, amount: string): Extent {
  if (!extent || 'amount' in extent) return entered(task, { amount, from: extent?.from });
  return entered(task, { amount, from: extent.proposed ? undefined : (extent.portion.range?.from ?? null) });
}

const STEPS = { pages: 0.25, lines: 1, verses: 1 };

export function withStep(task: Task, extent: Extent | undefined, by: 1 | -1): Extent {
  const step = task.part === 'lesson' ? STEPS[task.planType] : 1;
  const steps = (parseNumber(sizeOf(task, extent).amount) ?? 0) / step;
  return withAmount(
    task,
    extent,
    plainNumber(Math.max(0, by > 0 ? Math.floor(steps) + 1 : Math.ceil(steps) - 1) * step),
  );
}

export const withoutAyahs = (task: Task, { amount }: Size): Extent => entered(task, { amount, from: null });

/** The last ayah that a lesson from `from` can reach, before a jump or what is memorised. */
export const furthestEnd = (task: Task, from: Ayah): Ayah =>
  portionOfAmount(startOf(task, from), LIMITS.pages, { planType: 'pages', weighed: true }).range!.to;

/** Undefined for the very range that the part opened on, which is then credited as it was. */
export function withEnd(task: Task, from: Ayah, to: Ayah): Extent | undefined {
  const opening = openingPortion(task).range;
  if (opening && isSamePassage(opening, { from, to })) return undefined;
  if (task.part !== 'lesson') {
    const range = from.surah === to.surah && to.ayah < from.ayah ? { from: to, to: from } : { from, to };
    return entered(task, { portion: { range, pages: reviewPortionOf(range).pages } });
  }
  const order = orderOf(task.turn.start);
  const last = Math.min(order.placeOf(to), order.placeOf(furthestEnd(task, from)));
  const range = { from, to: order.ayahAt(Math.max(last, order.placeOf(from))) };
  return entered(task, { portion: portionOfRange(range, task.turn.start, task) });
}

/** The amount stays and the end follows, but recent review still ends at the last ayah learnt. */
export function withStart(task: Task, extent: Extent | undefined, from: Ayah): Extent | undefined {
  const { amount, portion } = sizeOf(task, extent);
  const order = orderOf(task.turn.start);
  const to = portion?.range?.to;
  if (task.part === 'recent' && to && order.placeOf(from) <= order.placeOf(to)) return withEnd(task, from, to);
  const isPlan = task.part === 'lesson' && !extent && !task.saved && task.plannedPages > 0;
  return entered(task, { amount: isPlan ? String(task.turn.course.dailyAmount) : amount, from });
}

/** Null where the end can go no further. */
export const movedEnd = (task: Task, range: Passage, move: EndMove): Ayah | null =>
  moveEnd(range, move, startOf(task, range.from, range.to))?.to ?? null;

/** A further day's amount, by today's plan, joins the lesson. Null where no ayah can follow it. */
export function withMore(task: Task, { portion, proposed }: Size): Extent | null {
  if (!portion) return null;
  const { range, pages } = portion;
  const { course } = task.student;
  if (!range) return entered(task, { portion: { range, pages: roundPages(pages + course.dailyPages) }, proposed });
  const next = movedEnd(task, range, 'ayahOn');
  if (!next) return null;
  const measure = { planType: course.planType, weighed: task.weighed };
  const more = portionOfAmount({ ...startOf(task, range.from), from: next, remainder: 0 }, course.dailyAmount, measure);
  const grown = { range: { from: range.from, to: more.range!.to }, pages: roundPages(pages + more.pages) };
  return entered(task, { portion: grown, proposed });
}
