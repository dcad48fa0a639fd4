import {
  ATTENDANCE_STATUSES,
  attendanceOn,
  creditedPages,
  heardOn,
  isAway,
  LANGUAGES,
  lessonGrade,
  lessonQuantity,
  rangeLabel,
  rangeOf,
  reviewGrade,
  reviewsOn,
  showsQuality,
  showsQuantity,
  surahName,
  totalsOf,
  type Gender,
  type GradingMode,
  type Locale,
  type Hearing,
  type Recitation,
  type Review,
  type StudentDay,
} from '@tasmee/rules';
import type { RegisterStudent } from './read';
import type { Cell } from './sheet';
import type { Word } from './wording';

export interface Style {
  locale: Locale;
  gradingMode: GradingMode;
  say: (word: Word, values?: Record<string, string | number>, about?: Gender) => string;
}

export interface Column<Subject> {
  heading: Word;
  /** In characters. */
  width: number;
  cell: (subject: Subject) => Cell;
}

const column = <Subject>(heading: Word, width: number, cell: Column<Subject>['cell']) => ({ heading, width, cell });

const rounded = (value: number | null) => (value === null ? null : Math.round(value * 100) / 100);

export const summarise = (days: StudentDay[]) => ({
  ...totalsOf(days),
  statuses: days.map((day) => attendanceOn(day)?.status),
});

type Summary = ReturnType<typeof summarise>;

export function totalColumns({ gradingMode }: Style): Column<Summary>[] {
  const figure = (name: Word & keyof Summary, width = 10) => column<Summary>(name, width, (all) => rounded(all[name]));
  return [
    ...ATTENDANCE_STATUSES.map((status) =>
      column<Summary>(status, 9, ({ statuses }) => statuses.filter((each) => each === status).length),
    ),
    // As Statistics shows it: rounded down, so that one absence never reads 100.
    column<Summary>('attendanceRate', 12, ({ attendanceRate: rate }) => (rate === null ? null : Math.floor(rate))),
    ...(showsQuantity(gradingMode) ? [figure('plannedPages')] : []),
    figure('achievedPages'),
    ...(showsQuality(gradingMode) ? [figure('averageGrade')] : []),
    ...(showsQuantity(gradingMode) ? [figure('plannedReviewPages')] : []),
    figure('reviewedPages'),
    ...(showsQuality(gradingMode) ? [figure('averageReviewGrade')] : []),
  ];
}

/** The last ayah of the last lesson that counted. */
export function reachedBy({ days }: RegisterStudent, { locale }: Style): Cell {
  const ayah = days.findLast((day) => creditedPages(day) > 0 && heardOn(day)?.to)?.recitation?.to;
  return ayah ? `${surahName(ayah.surah, locale)} ${ayah.ayah}` : null;
}

interface Entry {
  student: RegisterStudent;
  day: StudentDay;
}

export function dayColumns({ locale, gradingMode, say }: Style): Column<Entry>[] {
  const ofHeard = (heading: Word, width: number, cell: (heard: Recitation, entry: Entry) => Cell) =>
    column<Entry>(heading, width, (entry) => {
      const heard = heardOn(entry.day);
      return heard && cell(heard, entry);
    });

  /** What was heard, with why it does not count where it does not. */
  function remarked(parts: (string | false | null)[], heard: Hearing, { student, day }: Entry) {
    if (heard.unprepared) return say('unprepared', {}, student.gender);
    const range = rangeOf(heard);
    const remark = isAway(day) ? 'notCounted' : heard.repeat && 'repeat';
    const text = [range && rangeLabel(range, locale), ...parts].filter(Boolean).join(LANGUAGES[locale].comma);
    return [text, remark && `(${say(remark)})`].filter(Boolean).join(' ') || null;
  }

  function review(each: Review, entry: Entry) {
    const grade = showsQuality(gradingMode) ? reviewGrade(each) : null;
    const parts = [
      say('reviewPages', { pages: rounded(each.pages)! }),
      grade !== null && say('reviewGrade', { grade }),
    ];
    return `${say(each.kind)}: ${remarked(parts, each, entry)}`;
  }

  return [
    column<Entry>('attendance', 11, ({ student, day }) => say(attendanceOn(day)!.status, {}, student.gender)),
    ofHeard('lesson', 26, (heard, entry) => remarked([], heard, entry)),
    ofHeard('pages', 9, (_, { day }) => rounded(creditedPages(day))),
    ...(showsQuantity(gradingMode) ? [ofHeard('quantity', 8, (heard) => rounded(lessonQuantity(heard)))] : []),
    ...(showsQuality(gradingMode) ? [ofHeard('grade', 7, lessonGrade)] : []),
    column<Entry>(
      'review',
      24,
      (entry) =>
        reviewsOn(entry.day)
          .map((each) => review(each, entry))
          .join('\n') || null,
    ),
  ];
}
