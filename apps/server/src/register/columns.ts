import {
  ATTENDANCE_STATUSES,
  attendanceOn,
  creditedPages,
  heardOn,
  isAway,
  lessonGrade,
  lessonQuantity,
  rangeLabel,
  reviewGrade,
  showsQuality,
  showsQuantity,
  surahName,
  totalsOf,
  type Gender,
  type GradingMode,
  type Locale,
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

export function summarise(days: StudentDay[]) {
  const attended = days.filter((day) => !isAway(day));
  const reviews = attended.flatMap((day) => heardOn(day)?.reviews ?? []);
  return {
    ...totalsOf(days),
    statuses: days.map((day) => attendanceOn(day)?.status),
    reviewedPages: reviews.reduce((sum, { pages }) => sum + pages, 0),
  };
}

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
    figure('reviewedPages'),
    ...(showsQuality(gradingMode) ? [figure('averageGrade')] : []),
  ];
}

/** The last ayah of the last lesson that counted. */
export function reachedBy({ days, ranges }: RegisterStudent, { locale }: Style): Cell {
  const last = days.findLast((day) => creditedPages(day) > 0 && ranges.has(day.date));
  const ayah = last && ranges.get(last.date)!.to;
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

  function lesson(heard: Recitation, { student, day }: Entry) {
    if (heard.unprepared) return say('unprepared', {}, student.gender);
    const range = student.ranges.get(day.date);
    const remark = isAway(day) ? 'notCounted' : heard.repeat && 'repeat';
    return [range && rangeLabel(range, locale), remark && `(${say(remark)})`].filter(Boolean).join(' ') || null;
  }

  function review(each: Review, heard: Recitation) {
    const { kind, from, to, pages } = each;
    const parts = [
      from && to && rangeLabel({ from, to }, locale),
      say('reviewPages', { pages: rounded(pages)! }),
      showsQuality(gradingMode) && say('reviewGrade', { grade: reviewGrade(each, heard) }),
    ];
    return `${say(kind)}: ${parts.filter(Boolean).join(locale === 'ar' ? '، ' : ', ')}`;
  }

  return [
    column<Entry>('attendance', 11, ({ student, day }) => say(attendanceOn(day)!.status, {}, student.gender)),
    ofHeard('lesson', 26, lesson),
    ofHeard('pages', 9, (_, { day }) => rounded(creditedPages(day))),
    ...(showsQuantity(gradingMode) ? [ofHeard('quantity', 8, (heard) => rounded(lessonQuantity(heard)))] : []),
    ...(showsQuality(gradingMode) ? [ofHeard('grade', 7, lessonGrade)] : []),
    ofHeard('review', 24, (heard) => heard.reviews.map((each) => review(each, heard)).join('\n') || null),
  ];
}
