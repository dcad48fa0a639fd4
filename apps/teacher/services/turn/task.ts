import {
  dayIn,
  rangeOf,
  type Day,
  type DayPlan,
  type Judging,
  type Measure,
  type Penalties,
  type Portion,
  type Turn,
} from '@tasmee/rules';
import { isReview, pagesIn, recordOf, turnOf, type Part, type PartRecord } from '../records/lesson';
import type { StudentFile } from '../records/students';

export type Grading = Pick<Judging, keyof Penalties | 'reviewGradePages'>;

/** What one part of a turn is entered against. Once saved, it keeps the plan and grading that it was saved with. */
export interface Task extends Measure, DayPlan, Grading {
  student: StudentFile;
  date: Day;
  part: Part;
  turn: Turn;
  saved: PartRecord | null;
  /** Of no pages where the part is not planned. */
  proposal: Portion;
}

const NOTHING: Portion = { range: null, pages: 0 };
const REVIEW_MEASURE: Measure = { planType: 'pages', weighed: true };

export const portionIn = (record: PartRecord): Portion => ({ range: rangeOf(record), pages: pagesIn(record) });

function proposalOf(turn: Turn, part: Part): Portion {
  if (part === 'lesson') return turn.plannedPages > 0 ? turn.portion : NOTHING;
  const review = turn.reviews[part];
  return review ? { range: rangeOf(review), pages: review.pages } : NOTHING;
}

export function taskOf(student: StudentFile, date: Day, part: Part, grading: Grading): Task {
  const turn = turnOf(student, date);
  const saved = recordOf(dayIn(student.history.days, date), part);
  const lesson = saved && !isReview(saved) ? saved : turn.course;
  const { planType, weighed } = part === 'lesson' ? lesson : REVIEW_MEASURE;
  const { plannedPages, plannedReviewPages } = saved ?? turn;
  const { mistakePenalty, hesitationPenalty } = saved ?? grading;
  const { reviewGradePages } = saved && isReview(saved) ? saved : grading;
  return {
    ...{ student, date, part, turn, saved, proposal: proposalOf(turn, part) },
    ...{ planType, weighed, plannedPages, plannedReviewPages, mistakePenalty, hesitationPenalty, reviewGradePages },
  };
}

export const isPrimer = ({ part, saved, turn }: Task): boolean =>
  part === 'lesson' && (saved && !isReview(saved) ? saved.primer : turn.course.level.primer);
