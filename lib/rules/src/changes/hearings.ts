import { roundPages } from '../amounts';
import { roundPenalty, type Penalties } from '../grades';
import { LIMITS } from '../limits';
import type { Ayah } from '../mushaf/ayahs';
import { isAway, type DayPlan, type Hearing, type StudentDay } from '../records';
import { stampDay, stampTime } from '../stamps';
import { slipsMarked } from '../word-marks';
import { predatesRestore, timingRefusal } from './timing';
import type { HearingEdit, Judging, RecordChange, RefusalCode } from './types';

type Authored = Pick<RecordChange, 'editedAt' | 'teacherId'>;

/** A record that the server accepted before it was restored, and that a phone now sends back. */
const isReturning = (edit: Authored, judging: Judging) => !!edit.teacherId && predatesRestore(edit.editedAt, judging);

export const authorOf = (edit: Authored, judging: Judging): string =>
  isReturning(edit, judging) ? edit.teacherId! : judging.teacherId;

/** `current` is asked only for what neither the edit nor an earlier record says, as it may replay the history. */
export function planOf(edit: Partial<DayPlan>, kept: DayPlan | null, current: () => DayPlan): DayPlan {
  const part = (key: keyof DayPlan) => roundPages(edit[key] ?? kept?.[key] ?? current()[key]);
  return { plannedPages: part('plannedPages'), plannedReviewPages: part('plannedReviewPages') };
}

export const copyAyah = (ayah: Ayah | null | undefined): Ayah | null =>
  ayah ? { surah: ayah.surah, ayah: ayah.ayah } : null;

/** `kept` is the record that the edit changes, unless that was removed. Marks that it does not mention stay. */
export function hearingFrom(edit: HearingEdit, kept: Hearing | null, plan: DayPlan, judging: Judging): Hearing {
  const marks = edit.unprepared ? [] : (edit.marks ?? kept?.marks ?? []);
  const marked = slipsMarked(marks);
  const penalty = (key: keyof Penalties) => roundPenalty(edit[key] ?? kept?.[key] ?? judging[key]);
  const saidEntered = edit.enteredAt && stampTime(edit.enteredAt) <= stampTime(edit.editedAt) ? edit.enteredAt : null;
  return {
    plannedPages: plan.plannedPages,
    plannedReviewPages: plan.plannedReviewPages,
    mistakes: Math.min(LIMITS.slips, Math.max(edit.mistakes, marked.mistakes)),
    hesitations: Math.min(LIMITS.slips, Math.max(edit.hesitations, marked.hesitations)),
    mistakePenalty: penalty('mistakePenalty'),
    hesitationPenalty: penalty('hesitationPenalty'),
    from: copyAyah(edit.from),
    to: copyAyah(edit.to),
    marks,
    repeat: edit.repeat ?? false,
    unprepared: edit.unprepared ?? false,
    deleted: edit.deleted ?? false,
    enteredOn: stampDay(edit.editedAt),
    enteredAt: saidEntered ?? kept?.enteredAt ?? edit.editedAt,
    editedAt: edit.editedAt,
    teacherId: authorOf(edit, judging),
  };
}

/** The rules for days, attendance and same-day edits, which lessons and reviews share. */
export function hearingRefusal(
  edit: HearingEdit,
  kept: Hearing | null,
  day: StudentDay,
  judging: Judging,
): RefusalCode | null {
  const untimely = timingRefusal(edit, judging, false);
  if (untimely || isReturning(edit, judging)) return untimely;
  if (kept && kept.enteredOn !== stampDay(edit.editedAt)) return 'same_day_only';
  // A mark made after the hearing only leaves it uncounted, whichever of the two arrives first.
  const wasAway = isAway(day) && stampTime(day.mark!.editedAt) <= stampTime(edit.editedAt);
  return wasAway && !edit.deleted ? 'not_attending' : null;
}

/** What two sendings of one version must agree on. */
export function contentOf<Record extends Hearing>({ editedAt, teacherId, enteredOn, enteredAt, ...content }: Record) {
  return content;
}
