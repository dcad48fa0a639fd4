import { pagesToAmount, roundPages, toUnits } from '../amounts';
import type { Course } from '../course';
import { portionOfAmount, portionOfRange, startingAt, type LessonStart, type Portion } from '../lessons';
import { heardOn, rangeOf, type DayPlan, type Recitation, type StudentDay } from '../records';
import type { Turn } from '../turn';
import { contentOf, hearingFrom, hearingRefusal, planOf } from './hearings';
import { isSameValue, outcomeByStamp } from './timing';
import { applied, refused, type Judging, type RecitationChange, type Verdict } from './types';

interface Reciting extends Judging {
  course: Course;
  /** These two may replay the history. */
  current: () => DayPlan;
  turn: () => Turn;
}

/** The range that an amount comes to. The plan's amount, or the weight of the plan's portion, means that portion. */
export function portionForPages(start: LessonStart, pages: number, lesson: Recitation): Portion {
  const { planType, weighed, dailyPages } = lesson;
  const planned = portionOfAmount(start, pagesToAmount(planType, dailyPages), lesson);
  if (toUnits(pages) === toUnits(planned.pages)) return planned;
  if (planType !== 'verses' || !weighed) return portionOfAmount(start, pagesToAmount(planType, pages), lesson);
  return portionOfAmount({ ...start, remainder: 0 }, pages, { planType: 'pages', weighed });
}

export const lacksRange = (edit: RecitationChange, course: Course): boolean =>
  edit.achievedPages > 0 && !(edit.from && edit.to) && !(edit.primer ?? course.level.primer);

function recitationFrom(edit: RecitationChange, kept: Recitation | null, judging: Reciting): Recitation {
  const { course } = judging;
  const primer = edit.primer ?? kept?.primer ?? course.level.primer;
  const hearing = hearingFrom(edit, kept, planOf(edit, kept, judging.current), judging);
  const sent: Recitation = Object.assign(hearing, {
    achievedPages: roundPages(edit.achievedPages),
    planType: edit.planType ?? kept?.planType ?? course.planType,
    weighed: edit.weighed ?? kept?.weighed ?? course.weighed,
    dailyPages: roundPages(edit.dailyPages ?? kept?.dailyPages ?? course.dailyPages),
    proposed: edit.proposed ?? false,
    rangeDerived: false,
    primer,
    note: edit.note ?? '',
    praise: edit.praise ?? false,
  });
  if (primer || (sent.achievedPages === 0 && !rangeOf(sent))) return { ...sent, from: null, to: null };

  // A sender who leaves the day's plan to the server leaves it the weighing too.
  const isWeighedHere = sent.weighed && edit.plannedPages === undefined && sent.achievedPages > 0;
  const picked = rangeOf(sent);
  if (picked && !isWeighedHere) return sent;
  const turn = judging.turn();
  const from = sent.from ?? (kept && creditsRange(kept) ? kept.from : null);
  const start = from ? startingAt(turn.start, from) : turn.start;
  const ends = picked ?? (sent.to && { from: start.from ?? sent.to, to: sent.to });
  const { range, pages } = ends ? portionOfRange(ends, start, sent) : portionForPages(start, sent.achievedPages, sent);
  return {
    ...sent,
    from: range?.from ?? null,
    to: range?.to ?? null,
    achievedPages: isWeighedHere ? pages : sent.achievedPages,
    proposed: sent.proposed || !(sent.from || sent.to),
    rangeDerived: !picked,
  };
}

const creditsRange = (lesson: Recitation) => lesson.achievedPages > 0 && rangeOf(lesson) !== null;

/** Whether an edit with the stored version's stamp is that version. The rules may have filled in or moved its range. */
function isResent(edit: RecitationChange, stored: Recitation, judging: Reciting): boolean {
  const { from, to, proposed, rangeDerived, achievedPages, plannedPages } = stored;
  const rulesSetRange = proposed || rangeDerived || !(edit.from && edit.to);
  const rulesSetPages = stored.weighed && (proposed || edit.plannedPages === undefined);
  const asStored = {
    ...edit,
    ...(rulesSetRange && { from, to }),
    ...(rulesSetPages && { achievedPages, plannedPages }),
  };
  const rebuilt = { ...recitationFrom(asStored, stored, judging), proposed, rangeDerived };
  return isSameValue(contentOf(rebuilt), contentOf(stored));
}

export function judgeRecitation(day: StudentDay, edit: RecitationChange, judging: Reciting): Verdict<StudentDay> {
  const stored = day.recitation;
  const outcome = outcomeByStamp(edit.editedAt, stored?.editedAt, () => isResent(edit, stored!, judging));
  if (outcome) return { outcome, state: day };
  const kept = heardOn(day);
  // One that only carries a review day's note or praise leaves that day's lesson still to be entered.
  const isFirstLesson = kept?.achievedPages === 0 && !kept.unprepared && edit.achievedPages > 0;
  const code = hearingRefusal(edit, isFirstLesson ? null : kept, day, judging);
  return code ? refused(code) : applied({ ...day, recitation: recitationFrom(edit, kept, judging) });
}
