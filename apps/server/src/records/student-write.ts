import {
  baselineBefore,
  dayIn,
  isRecordChange,
  judgeChange,
  type Baseline,
  type Day,
  type Judging,
  type StudentChange,
  type StudentDay,
  type StudentState,
  type Verdict,
} from '@tasmee/rules';
import { NO_BASELINES, type BaselineDates } from './baselines';

/** Thrown where the rules turn to a history that was thought unneeded. */
export class HistoryUnread extends Error {}

/** Stands in for the baseline of a student of whom only the days named were read. Every replay starts by asking its date. */
export const UNREAD = {
  get before(): Day {
    throw new HistoryUnread();
  },
} as Baseline;

export interface StoredDay extends StudentDay {
  studentId: string;
  circleId: string;
}

/** What the student's row holds beside the profile. */
export interface RowFacts extends BaselineDates {
  leftCircleId?: string | null;
  leftAt?: string | null;
}

/** One student's part in a write: how they were stored, and how the changes judged so far leave them. */
export class StudentWrite {
  state: StudentState | null;
  /** The circle in which each day was recorded, where it is known. */
  readonly circleOn = new Map<Day, string>();
  /** Every form that the profile took, from the stored one on. */
  readonly profiles;
  /** The day of the last move to another circle. */
  movedOn: Day | null = null;
  /** Days that did not change, and that the feed must carry again all the same. */
  readonly resent = new Set<Day>();
  private shortcut: Baseline | undefined;

  constructor(
    readonly id: string,
    /** Null for a student whom the facility does not have. */
    readonly stored: StudentState | null,
    readonly row: RowFacts = NO_BASELINES,
  ) {
    this.state = stored;
    this.profiles = stored ? [stored.profile] : [];
  }

  /** A run of records in date order replays each day once, and not once for every record after it. */
  private baselineFor(state: StudentState, change: StudentChange): Baseline {
    if (state.baseline === UNREAD || !isRecordChange(change)) {
      this.shortcut = undefined;
      return state.baseline;
    }
    const baseline = this.shortcut && this.shortcut.before <= change.date ? this.shortcut : state.baseline;
    this.shortcut = baseline.before < change.date ? baselineBefore({ ...state, baseline }, change.date) : baseline;
    return this.shortcut;
  }

  /** A new day belongs to the student's circle, unless the record was `madeIn` another. */
  judge(change: StudentChange, judging: Judging, madeIn?: string): Verdict<StudentState> {
    const before = this.state;
    const judged = before && { ...before, baseline: this.baselineFor(before, change) };
    const verdict = judgeChange(judged, change, judging);
    if (verdict.outcome === 'refused') return verdict;

    const { profile, days } = verdict.state;
    this.state = before && isRecordChange(change) ? { ...before, days } : verdict.state;
    if (profile !== before?.profile) this.profiles.push(profile);
    if (before && profile.circleId !== before.profile.circleId) this.movedOn = change.date;
    if (isRecordChange(change) && !this.circleOn.has(change.date))
      this.circleOn.set(change.date, madeIn ?? profile.circleId);
    // An answer has no place for a cleared mark but the mark's own, so its reader is sent the day as well.
    if (verdict.outcome === 'superseded' && change.type === 'mark' && dayIn(days, change.date).clearedMark)
      this.resent.add(change.date);
    return verdict;
  }

  /** For a student who exists. */
  day(date: Day): StoredDay {
    const { days, profile } = this.state!;
    // Spelt out, as a spread here costs a twentieth of a sync.
    const { mark, clearedMark, recitation, reviews } = dayIn(days, date);
    const circleId = this.circleOn.get(date) ?? profile.circleId;
    return { date, mark, clearedMark, recitation, reviews, studentId: this.id, circleId };
  }

  changedDates(): Day[] {
    const unchanged = new Set(this.stored?.days);
    return (
      this.state?.days.filter((day) => !unchanged.has(day) || this.resent.has(day.date)).map(({ date }) => date) ?? []
    );
  }
}
