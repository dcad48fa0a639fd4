// What saving a turn comes to: its changes, what must be asked first, and how to take it back.
import {
  dayIn,
  heardOn,
  judgeChange,
  LIMITS,
  rangeOf,
  toUnits,
  type Day,
  type Judging,
  type Passage,
  type Stamp,
} from '@tasmee/rules';
import { changesOfDay } from '../records/as-changes';
import { isReview, outcomeOf, pagesIn, PARTS, type Outcome, type Part, type PartRecord } from '../records/lesson';
import type { StudentFile } from '../records/students';
import { partOf, type HearingChange, type TurnDraft } from './drafts';
import { sizeOf } from './extents';
import { entryFor, figuresOf } from './figures';
import { isPrimer, taskOf, type Task } from './task';

export type Question =
  | { ask: 'much' | 'unplanned'; pages: number }
  | { ask: 'less'; part: Part; saved: PartRecord }
  | { ask: 'moves'; lessons: { date: Day; range: Passage }[] };

export interface Saving {
  changes: HearingChange[];
  /** The parts that the changes record. */
  parts: Part[];
  questions: Question[];
  /** Only the part added to a passed record was failed, so that record stays. */
  keptPassed: boolean;
  praise: 'sent' | 'withheld' | null;
}

export interface Fault {
  fault: 'amount' | 'nothing' | 'note';
  part: Part;
}

export const isNoteTooLong = (note = ''): boolean => [...note].length > LIMITS.noteLength;

const passedPages = (record: PartRecord | null) => (record && outcomeOf(record) === 'passed' ? pagesIn(record) : 0);
const pagesSent = (change: HearingChange) => (change.type === 'review' ? change.pages : change.achievedPages);

/** A record of no pages, with all that the teacher saw of the plan. */
function blankChange(task: Task): HearingChange {
  const { student, date, part, turn, saved, plannedPages, plannedReviewPages, mistakePenalty, hesitationPenalty } =
    task;
  const shared = {
    ...{ studentId: student.id, date, plannedPages, plannedReviewPages, mistakePenalty, hesitationPenalty },
    ...{ mistakes: 0, hesitations: 0, marks: [] },
  };
  if (part !== 'lesson') {
    const { recentPages } = saved && isReview(saved) ? saved : turn.course.reviewPlan;
    return { ...shared, type: 'review', kind: part, pages: 0, reviewGradePages: task.reviewGradePages, recentPages };
  }
  const { planType, weighed } = task;
  const { dailyPages } = saved && !isReview(saved) ? saved : turn.course;
  return { ...shared, type: 'recitation', achievedPages: 0, planType, weighed, dailyPages, primer: isPrimer(task) };
}

/** A part's stored record as a new change, or undefined where there is none. */
export function storedChange({ id, history }: StudentFile, date: Day, part: Part): HearingChange | undefined {
  const hearings = changesOfDay(id, dayIn(history.days, date)).filter((change) => change.type !== 'mark');
  const stored = hearings.find((change) => partOf(change) === part && !change.deleted);
  if (!stored) return undefined;
  const { editedAt, teacherId, ...change } = stored;
  return change;
}

function changeOfPart(task: Task, draft: TurnDraft, chosen?: Outcome): HearingChange | Fault['fault'] | 'keep' {
  const entry = entryFor(task, draft[task.part]);
  const size = sizeOf(task, entry?.extent);
  const { mistakes, hesitations, marks, outcome: entered } = figuresOf(task, entry, size);
  const outcome = chosen ?? entered;
  const passed = toUnits(passedPages(task.saved));
  if (chosen && passed > 0 && toUnits(size.portion?.pages ?? 0) > passed) return 'keep';
  const blank = blankChange(task);
  if (outcome === 'unprepared') return { ...blank, unprepared: true };
  if (!size.portion) return 'amount';
  const { range, pages } = size.portion;
  if (pages === 0) return 'nothing';
  const heard = { ...range, mistakes, hesitations, marks, repeat: outcome === 'repeat' };
  return blank.type === 'review'
    ? { ...blank, ...heard, pages }
    : { ...blank, ...heard, achievedPages: pages, proposed: size.proposed };
}

function questionsOf({ part, saved, plannedPages }: Task, change: HearingChange): Question[] {
  const pages = pagesSent(change);
  const units = toUnits(pages);
  if (saved && (outcomeOf(change) === 'passed' ? units : 0) < toUnits(passedPages(saved)))
    return [{ ask: 'less', part, saved }];
  if (part !== 'lesson' || units <= toUnits(saved ? pagesIn(saved) : 0)) return [];
  if (plannedPages === 0) return [{ ask: 'unplanned', pages }];
  return units > 3 * toUnits(plannedPages) ? [{ ask: 'much', pages }] : [];
}

/** The later lessons that a forgotten one would move on, found by trying it. */
function movesAsked({ state }: StudentFile, lesson: HearingChange, judging: Judging, editedAt: Stamp): Question[] {
  if (!state.days.some((day) => day.date > lesson.date && heardOn(day))) return [];
  const verdict = judgeChange(state, { ...lesson, editedAt }, judging);
  if (verdict.outcome === 'refused') return [];
  const lessons = verdict.state.days
    .filter((day) => day.date > lesson.date && !state.days.includes(day))
    .map(({ date, recitation }) => ({ date, range: rangeOf(recitation!)! }));
  return lessons.length > 0 ? [{ ask: 'moves', lessons }] : [];
}

interface Ending {
  /** The part in front of the teacher. It was heard, unless it is saved already or has no pages. */
  open: Task;
  /** Repeat or Not prepared, for that part. */
  chosen?: Outcome;
  judging: Judging;
  now: Stamp;
}

/** Saves the open part and any other for which something was entered. What was not heard is left out. */
export function savingOf(draft: TurnDraft, { open, chosen, judging, now }: Ending): Saving | Fault {
  const { student, date } = open;
  if (isNoteTooLong(draft.note)) return { fault: 'note', part: open.part };
  const tasks = PARTS.map((part) => (part === open.part ? open : taskOf(student, date, part, judging)));
  const heard = new Map<Task, HearingChange>();
  let keptPassed = false;
  for (const task of tasks) {
    const own = task === open ? chosen : undefined;
    const isAsPlanned = task === open && !task.saved && task.proposal.pages > 0;
    if (!own && !isAsPlanned && !entryFor(task, draft[task.part])) continue;
    const change = changeOfPart(task, draft, own);
    if (change === 'keep') keptPassed = true;
    else if (typeof change === 'string') return { fault: change, part: task.part };
    else heard.set(task, change);
  }

  const stored = heardOn(dayIn(student.history.days, date));
  const note = (draft.note ?? stored?.note ?? '').trim();
  const wantsPraise = draft.praise ?? stored?.praise ?? false;
  const hasPassed = tasks.some((task) =>
    heard.has(task) ? outcomeOf(heard.get(task)!) === 'passed' : passedPages(task.saved) > 0,
  );
  const praise = wantsPraise && hasPassed;
  const hasNews = note !== (stored?.note ?? '') || praise !== (stored?.praise ?? false);
  if (heard.size === 0 && !hasNews && !open.saved) return { fault: 'nothing', part: open.part };

  // The note and praise live on the recitation, even on a day with no new lesson.
  const lesson = heard.get(tasks[0]!);
  const carrier = lesson ?? (hasNews && (storedChange(student, date, 'lesson') ?? blankChange(tasks[0]!)));
  return {
    changes: [
      ...(carrier && carrier.type === 'recitation' ? [{ ...carrier, note, praise }] : []),
      ...[...heard.values()].filter((each) => each !== lesson),
    ],
    parts: [...heard.keys()].map(({ part }) => part),
    questions: [
      ...[...heard].flatMap(([task, change]) => questionsOf(task, change)),
      ...(lesson ? movesAsked(student, lesson, judging, now) : []),
    ],
    keptPassed,
    praise: wantsPraise && !praise ? 'withheld' : praise && !stored?.praise ? 'sent' : null,
  };
}

/** The changes that put the day's records back as `student` has them. */
export const undoing = (student: StudentFile, changes: readonly HearingChange[]): HearingChange[] =>
  changes.map((change) => storedChange(student, change.date, partOf(change)) ?? { ...change, deleted: true });
