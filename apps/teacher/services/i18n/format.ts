import { LANGUAGES, toHijri, weekdayOf, WESTERN_DIGITS, type Day, type Locale, type PlanType } from '@tasmee/rules';
import { isolate } from './bidi';
import type { Translate } from './translate';

/** At most two decimals, and none that are zero. */
export const plainNumber = (value: number): string => String(Math.round(value * 100) / 100);

/** Rounded down, so that nearly there never reads 100%. */
export const percent = (value: number): string => `${Math.floor(value)}%`;

export const inDigits = (text: string, digits: string): string =>
  digits === WESTERN_DIGITS ? text : text.replace(/\d/g, (digit) => digits[Number(digit)]!);

/** Ways to write figures and days. Days are taken apart as text, so no time zone can move them. */
export function formatsFor(t: Translate, locale: Locale) {
  const pick = (key: Parameters<Translate>[0], index: number) => t(key).split(',')[index] ?? '';
  const weekday = (index: number) => pick('calendar.weekdays', index);
  const month = (number: number) => pick('calendar.months', number - 1);
  const hijriMonth = (number: number) => pick('calendar.hijriMonths', number - 1);
  const dayAndMonth = (day: Day) => `${Number(day.slice(8))} ${month(Number(day.slice(5, 7)))}`;
  const { comma } = LANGUAGES[locale];
  return {
    weekday,
    shortWeekday: (index: number) => pick('calendar.shortWeekdays', index),
    month,
    hijriMonth,
    /** "6 January" */
    dayAndMonth,
    /** "6 January 2027" */
    date: (day: Day) => `${dayAndMonth(day)} ${day.slice(0, 4)}`,
    /** "Wednesday, 6 January" */
    dayName: (day: Day) => weekday(weekdayOf(day)) + comma + dayAndMonth(day),
    hijri(day: Day, offset: number) {
      const date = toHijri(day, offset);
      return t('calendar.hijriDate', { day: date.day, month: hijriMonth(date.month), year: date.year });
    },
    amount(unit: PlanType, amount: number) {
      const count = Number(plainNumber(amount));
      if (unit === 'pages' && count === 0.5) return t('units.halfPage');
      return unit === 'pages' && count === 0.25 ? t('units.quarterPage') : t(`units.${unit}`, { count });
    },
    list: (items: readonly string[]) => items.map((item) => isolate(item, locale)).join(comma),
    /** The parts of a line of detail, leaving out the empty ones. */
    line: (...parts: (string | false | null | undefined)[]) =>
      parts.flatMap((part) => (part ? isolate(part, locale) : [])).join(' · '),
  };
}
