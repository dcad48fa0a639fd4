import { phrase, type Circle, type Facility } from '@tasmee/contract';
import { genderOfAll, toHijri, weekdayOf, type Day, type Locale, type Period } from '@tasmee/rules';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { dayColumns, reachedBy, summarise, totalColumns, type Cell, type Style } from './columns';
import type { RegisterStudent } from './read';
import { WORDING, type Word } from './wording';

/** The register as either format writes it. */
export interface Table {
  name: string;
  title: string;
  rightToLeft: boolean;
  /** Columns under a shared heading. A day's group has its date. */
  groups: { heading: string; date?: Day; columns: { heading: string; width: number }[] }[];
  rows: AsyncIterable<{ cells: Cell[]; isTotal: boolean }>;
}

interface Subject {
  circle: Circle;
  facility: Pick<Facility, 'name' | 'gradingMode' | 'hijriOffset'>;
  period: Period;
  locale: Locale;
}

export function registerTable(students: RegisterStudent[], { circle, facility, period, locale }: Subject): Table {
  const everyone = genderOfAll(students);
  const say: Style['say'] = (word, values, about = everyone) =>
    phrase(WORDING[locale][word], { locale }, { about, values });
  const style = { locale, gradingMode: facility.gradingMode, say };
  const [totals, daily] = [totalColumns(style), dayColumns(style)];
  const dates = [...new Set(students.flatMap(({ days }) => days.map(({ date }) => date)))].sort();

  const headed = (columns: { heading: Word; width: number }[]) =>
    columns.map(({ heading, width }) => ({ heading: say(heading), width }));
  // Slashes keep a date in one piece within Arabic text, where hyphens would turn it round.
  const slashed = (date: Day) => date.replaceAll('-', '/');
  function dayHeading(date: Day) {
    const { year, month, day } = toHijri(date, facility.hijriOffset);
    const weekday = say('weekdays').split(',')[weekdayOf(date)];
    return `${weekday} ${slashed(date)} (${say('hijri', { date: `${year}/${month}/${day}` })})`;
  }

  function totalCells(group: RegisterStudent[]) {
    const summary = summarise(group.flatMap(({ days }) => days));
    return totals.map(({ cell }) => cell(summary));
  }

  function studentCells(student: RegisterStudent): Cell[] {
    const days = new Map(student.days.map((day) => [day.date, day]));
    const entries = dates.flatMap((date) => {
      const day = days.get(date);
      return daily.map(({ cell }) => (day ? cell({ student, day }) : null));
    });
    const gone = student.gone && say(student.gone, {}, student.gender);
    return [student.name, gone, reachedBy(student, style), ...totalCells([student]), ...entries];
  }

  async function* rows() {
    const { compare } = new Intl.Collator(locale, { numeric: true });
    for (const student of students.toSorted((a, b) => compare(a.name, b.name))) {
      yield { cells: studentCells(student), isTotal: false };
      await letOthersRun();
    }
    const totalRow = (word: Word, group: RegisterStudent[]) => ({
      cells: [say(word), null, null, ...totalCells(group), ...dates.flatMap(() => daily.map(() => null))],
      isTotal: true,
    });
    yield totalRow('everyone', students);
    // Statistics leaves archived students out.
    const unarchived = students.filter(({ gone }) => gone !== 'archived');
    if (unarchived.length < students.length) yield totalRow('unarchived', unarchived);
  }

  return {
    name: say('register'),
    title: [facility.name, circle.name, say('period', { from: slashed(period.from), to: slashed(period.to) })].join(
      ' - ',
    ),
    rightToLeft: locale === 'ar',
    groups: [
      { heading: '', columns: headed([{ heading: 'name', width: 28 }]) },
      {
        heading: say('totals'),
        columns: headed([{ heading: 'now', width: 10 }, { heading: 'reached', width: 18 }, ...totals]),
      },
      ...dates.map((date) => ({ heading: dayHeading(date), date, columns: headed(daily) })),
    ],
    rows: rows(),
  };
}
