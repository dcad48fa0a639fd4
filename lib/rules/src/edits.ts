import { roundPages, type PlanType } from './amounts';
import { daysBetween } from './days';
import { roundPenalty, type Penalties, type Slips } from './grades';
import { LIMITS } from './limits';
import type { Ayah } from './mushaf/ayahs';
import type { Measure } from './mushaf/portion';
import {
  heardOn,
  isAway,
  type AttendanceStatus,
  type Mark,
  type Recitation,
  type ReviewKind,
  type StudentDay,
} from './records';
import { stampDay, stampTime, type Stamp } from './stamps';

export interface MarkEdit {
  status: AttendanceStatus;
  editedAt: Stamp;
  plannedPages?: number;
}

interface RangeEdit {
  from?: Ayah | null;
  to?: Ayah | null;
}

export interface RecitationEdit extends Slips, Partial<Penalties>, RangeEdit {
  achievedPages: number;
  editedAt: Stamp;
  plannedPages?: number;
  planType?: PlanType;
  weighed?: boolean;
  note?: string;
  praise?: boolean;
  repeat?: boolean;
  unprepared?: boolean;
  deleted?: boolean;
  reviews?: (Slips & RangeEdit & { kind: ReviewKind; pages: number })[];
}

/** What holds for the student now. An edit falls back on it for whatever neither it nor the stored record says. */
export interface EditContext extends Penalties, Measure {
  now: number;
  teacherId: string;
  plannedPages: number;
}

export type EditRefusal =
  'clock_ahead' | 'future_day' | 'too_far_ahead' | 'too_old' | 'same_day_only' | 'not_attending';

/** `day` is the very object that was passed in, unless the edit changed something. */
export type Verdict =
  { outcome: 'applied' | 'superseded'; day: StudentDay } | { outcome: 'refused'; code: EditRefusal };

const copyAyah = (ayah: Ayah | null | undefined) => (ayah ? { surah: ayah.surah, ayah: ayah.ayah } : null);

function markFrom(edit: MarkEdit, kept: { plannedPages: number }, teacherId: string): Mark {
  const plannedPages = roundPages(edit.plannedPages ?? kept.plannedPages);
  return { status: edit.status, plannedPages, editedAt: edit.editedAt, teacherId };
}

type KeptSettings = Penalties & Measure & { plannedPages: number; enteredOn?: string };

function recitationFrom(edit: RecitationEdit, kept: KeptSettings, teacherId: string): Recitation {
  return {
    achievedPages: roundPages(edit.achievedPages),
    plannedPages: roundPages(edit.plannedPages ?? kept.plannedPages),
    planType: edit.planType ?? kept.planType,
    weighed: edit.weighed ?? kept.weighed,
    mistakes: edit.mistakes,
    hesitations: edit.hesitations,
    mistakePenalty: roundPenalty(edit.mistakePenalty ?? kept.mistakePenalty),
    hesitationPenalty: roundPenalty(edit.hesitationPenalty ?? kept.hesitationPenalty),
    from: copyAyah(edit.from),
    to: copyAyah(edit.to),
    reviews: (edit.reviews ?? []).map(({ kind, pages, mistakes, hesitations, from, to }) => ({
      kind,
      pages: roundPages(pages),
      mistakes,
      hesitations,
      from: copyAyah(from),
      to: copyAyah(to),
    })),
    note: edit.note ?? '',
    praise: edit.praise ?? false,
    repeat: edit.repeat ?? false,
    unprepared: edit.unprepared ?? false,
    deleted: edit.deleted ?? false,
    enteredOn: kept.enteredOn ?? stampDay(edit.editedAt),
    editedAt: edit.editedAt,
    teacherId,
  };
}

/** Settles an edit that is no later than the stored version: either it is that version again, or it lost. */
function settleByStamp<Edit extends { editedAt: Stamp }, Stored extends Edit & { teacherId: string }>(
  edit: Edit,
  stored: Stored | null,
  build: (edit: Edit, kept: Stored, teacherId: string) => unknown,
): 'applied' | 'superseded' | null {
  if (!stored || stampTime(edit.editedAt) > stampTime(stored.editedAt)) return null;
  if (stampTime(edit.editedAt) < stampTime(stored.editedAt)) return 'superseded';
  const content = (version: Edit) => JSON.stringify(build({ ...version, editedAt: stored.editedAt }, stored, ''));
  return content(edit) === content(stored) ? 'applied' : 'superseded';
}

function timingRefusal(date: string, editedAt: Stamp, now: number, mayBeAhead: boolean): EditRefusal | null {
  if (stampTime(editedAt) > now + LIMITS.clockAheadMs) return 'clock_ahead';
  const ahead = daysBetween(stampDay(editedAt), date);
  if (ahead > 0 && !mayBeAhead) return 'future_day';
  if (ahead > LIMITS.recordDays) return 'too_far_ahead';
  return ahead < -LIMITS.recordDays ? 'too_old' : null;
}

export function judgeMark(day: StudentDay, edit: MarkEdit, context: EditContext): Verdict {
  const outcome = settleByStamp(edit, day.mark, markFrom);
  if (outcome) return { outcome, day };
  const code = timingRefusal(day.date, edit.editedAt, context.now, edit.status === 'excused');
  if (code) return { outcome: 'refused', code };
  const mark = markFrom(edit, day.mark ?? heardOn(day) ?? context, context.teacherId);
  return { outcome: 'applied', day: { ...day, mark } };
}

export function judgeRecitation(day: StudentDay, edit: RecitationEdit, context: EditContext): Verdict {
  const outcome = settleByStamp(edit, day.recitation, recitationFrom);
  if (outcome) return { outcome, day };
  const heard = heardOn(day);
  const code =
    timingRefusal(day.date, edit.editedAt, context.now, false) ??
    (heard && heard.enteredOn !== stampDay(edit.editedAt) ? 'same_day_only' : null) ??
    (isAway(day) && !edit.deleted ? 'not_attending' : null);
  if (code) return { outcome: 'refused', code };
  const recitation = recitationFrom(edit, heard ?? context, context.teacherId);
  return { outcome: 'applied', day: { ...day, recitation } };
}
