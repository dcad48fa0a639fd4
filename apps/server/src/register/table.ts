import { phrase, type Circle, type Facility } from '@tasmee/contract';
import { genderOfAll, LANGUAGES, type Locale, type Period } from '@tasmee/rules';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { dayColumns, reachedBy, summarise, totalColumns, type Style } from './columns';
import { datesIn } from './dates';
import type { Register, RegisterStudent } from './read';
import type { Cell, Table } from './sheet';
import { WORDING, type Word } from './wording';

interface Subject {
  circle: Circle;
  facility: Pick<Facility, 'name' | 'gradingMode' | 'hijriOffset'>;
  period: Period;
  locale: Locale;
}

export function registerTable({ students, cancelled }: Register, { circle, facility, period, locale }: Subject): Table {
  const everyone = genderOfAll(students);
  const say: Style['say'] = (word, values, about = everyone) =>
    phrase(WORDING[locale][word], { locale }, { about, values });
  const style = { locale, gradingMode: facility.gradingMode, say };
  const [totals, daily] = [totalColumns(style), dayColumns(style)];
  const named = students.filter(({ name }) => name !== null);
  const dates = [...new Set([...cancelled, ...named.flatMap(({ days }) => days.map(({ date }) => date))])].sort();

  const headed = (columns: { heading: Word; width: number }[]) =>
    columns.map(({ heading, width }) => ({ heading: say(heading), width }));
  const calendar = datesIn(period, facility.hijriOffset, say);

  function totalCells(group: RegisterStudent[]) {
    const summary = summarise(group.flatMap(({ days }) => days));
    return totals.map(({ cell }) => cell(summary));
  }

  function studentCells(student: RegisterStudent): Cell[] {
    const days = new Map(student.days.map((day) => [day.date, day]));
    const entries = dates.flatMap((date) => {
      const day = days.get(date);
      if (day) return daily.map(({ cell }) => cell({ student, day }));
      return daily.map((_, index) => (index === 0 && cancelled.includes(date) ? say('cancelled') : null));
    });
    const gone = student.gone && say(student.gone, {}, student.gender);
    return [student.name, gone, reachedBy(student, style), ...totalCells([student]), ...entries];
  }

  async function* rows() {
    const { compare } = new Intl.Collator(locale, { numeric: true });
    for (const student of named.toSorted((a, b) => compare(a.name!, b.name!))) {
      yield { cells: studentCells(student), isTotal: false };
      await letOthersRun();
    }
    const totalRow = (word: Word, group: RegisterStudent[]) => ({
      cells: [
        say(word, { count: group.length }),
        null,
        null,
        ...totalCells(group),
        ...dates.flatMap(() => daily.map(() => null)),
      ],
      isTotal: true,
    });
    const unnamed = students.filter(({ name }) => name === null);
    if (unnamed.length > 0) yield { ...totalRow('unnamed', unnamed), isTotal: false };
    yield totalRow('everyone', students);
    // Statistics leaves archived students out.
    const unarchived = students.filter(({ gone }) => gone !== 'archived');
    if (unarchived.length < students.length) yield totalRow('unarchived', unarchived);
  }

  return {
    name: say('register'),
    title: [facility.name, circle.name, calendar.period].join(' - '),
    rightToLeft: LANGUAGES[locale].direction === 'rtl',
    groups: [
      { heading: '', columns: headed([{ heading: 'name', width: 28 }]) },
      {
        heading: say('totals'),
        columns: headed([{ heading: 'now', width: 10 }, { heading: 'reached', width: 18 }, ...totals]),
      },
      ...dates.map((date) => ({ ...calendar.headingsOf(date), columns: headed(daily) })),
    ],
    rows: rows(),
  };
}
