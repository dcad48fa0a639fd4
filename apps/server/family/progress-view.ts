import type { Heard, Homework, Progress } from '@tasmee/contract/schemas/progress';
import {
  addDays,
  ATTENDANCE_STATUSES,
  daysFromTo,
  gradeBand,
  LANGUAGES,
  localNoon,
  type Day,
  type Gender,
} from '@tasmee/rules';
import { element, part } from './dom';
import { datesAs, locale, words } from './words';

/** A status is never told by colour alone. */
const SIGNS = { present: '✓', late: '◷', absent: '✕', excused: '–' };

const dayFormat = (options: Intl.DateTimeFormatOptions) => {
  const format = datesAs(options);
  return (day: Day) => format.format(localNoon(day));
};
const dayName = dayFormat({ weekday: 'long', day: 'numeric', month: 'long' });
const fullDate = dayFormat({ dateStyle: 'long' });
const weekdayLetter = dayFormat({ weekday: 'narrow' });

const small = (text: string) => element('small', {}, text);
const strong = (text: string) => element('strong', {}, text);
const heading = (text: string) => element('h2', {}, text);
const spread = (...children: (Node | false | null)[]) => element('div', { class: 'spread' }, ...children);
const percent = (value: number) => `${Math.floor(value)}%`;

function heardLine({ part: kind, label, amount, outcome, qualityGrade: grade, quantityPct }: Heard, gender: Gender) {
  const size = words.units[amount.unit](amount.value);
  const marks = [
    grade !== null && words.grade(grade, words.bands[gradeBand(grade)]),
    quantityPct !== null && words.ofPlan(percent(quantityPct)),
    outcome === 'repeat' && words.repeat,
  ];
  const isUnprepared = outcome === 'unprepared';
  return element(
    'div',
    {},
    small(label && !isUnprepared ? `${words.parts[kind]} · ${size}` : words.parts[kind]),
    strong(isUnprepared ? words.unprepared[gender] : (label ?? size)),
    element('p', {}, marks.filter(Boolean).join(' · ')),
  );
}

const lastLesson = ({ lastHeard, gender }: Progress) =>
  element(
    'section',
    { class: 'lead' },
    spread(heading(words.lastLesson), lastHeard && small(dayName(lastHeard.date))),
    ...(lastHeard?.heard.map((heard) => heardLine(heard, gender)) ?? [small(words.noLesson)]),
  );

function homeworkLine({ part: kind, label, primerPages, weakPlaces }: Homework) {
  const weak = weakPlaces.map((place) => place.label).join(LANGUAGES[locale].comma);
  return element(
    'div',
    {},
    small(words.parts[kind]),
    strong(primerPages ? words.primerPages(primerPages.first, primerPages.last) : label!),
    weak && element('p', {}, `${words.weakPlaces}: ${weak}`),
  );
}

const homeworkCard = ({ homework }: Progress) =>
  element(
    'section',
    {},
    heading(words.homework),
    ...homework.map(homeworkLine),
    homework.length === 0 && small(words.noHomework),
  );

function standing({ stage, levelName, progressPct, daysLeft, finishDate, memorised, gender }: Progress) {
  const name = stage === 'round' ? words.round : levelName;
  const filled = element('div', {});
  filled.style.width = `${progressPct}%`;
  const isMoving = stage === 'learning' || stage === 'round';
  const total = [
    memorised.juz > 0 && words.juz(memorised.juz),
    memorised.pages > 0 && words.units.pages(memorised.pages),
  ];
  const amounts = total.flatMap((amount) => amount || []);
  return element(
    'section',
    {},
    spread(element('h2', {}, element('bdi', {}, name)), element('b', {}, percent(progressPct))),
    element('div', { class: 'rail' }, filled),
    element(
      'div',
      {},
      isMoving ? daysLeft > 0 && strong(words.daysLeft(daysLeft)) : strong(words.stages[stage][gender]),
      finishDate && small(words.finish(fullDate(finishDate))),
      amounts.length > 0 && small(words.memorised(amounts)),
    ),
  );
}

function attendance({ days, today, gender }: Progress) {
  const dates = daysFromTo(addDays(today, -29), today);
  function cell(date: Day) {
    const status = days.find((day) => day.date === date)?.status;
    const told: Record<string, string> = status
      ? { class: status, 'aria-label': `${dayName(date)}: ${words.statuses[status][gender]}` }
      : { 'aria-hidden': 'true' };
    return element('li', told, String(Number(date.slice(8))), element('span', {}, status && SIGNS[status]));
  }
  const counts = ATTENDANCE_STATUSES.map((status) => {
    const count = days.filter((day) => day.status === status).length;
    const sign = element('b', { class: status, 'aria-hidden': 'true' }, SIGNS[status]);
    return element('span', {}, sign, ` ${words.statuses[status][gender]} ${count}`);
  });
  const weekdays = dates.slice(0, 7).map((date) => element('li', { 'aria-hidden': 'true' }, weekdayLetter(date)));
  return element(
    'section',
    {},
    heading(words.attendance),
    element('p', { class: 'legend' }, ...counts),
    element('ol', {}, ...weekdays, ...dates.map(cell)),
  );
}

function earlierLessons({ days, gender }: Progress) {
  const earlier = days.filter(({ heard }) => heard.length > 0).slice(1);
  const lines = earlier.flatMap(({ date, heard }) => [
    element('h3', {}, dayName(date)),
    ...heard.map((each) => heardLine(each, gender)),
  ]);
  return lines.length > 0 ? [element('details', {}, element('summary', {}, words.earlierLessons), ...lines)] : [];
}

let drawn = '';

/** Leaves the page as it is, scrolled and unfolded, unless something has changed. */
export function drawProgress(progress: Progress): void {
  const version = JSON.stringify(progress);
  if (version === drawn) return;
  drawn = version;
  part('name').textContent = progress.name;
  part('place').replaceChildren(
    element('bdi', {}, progress.circleName),
    ' · ',
    element('bdi', {}, progress.facilityName),
  );
  const cards = [lastLesson, homeworkCard, standing, attendance].map((card) => card(progress));
  part('progress').replaceChildren(...cards, ...earlierLessons(progress));
}
