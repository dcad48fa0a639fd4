import { toHijri, type Day, type Period } from '@tasmee/rules';
import type { Wording } from '@/hooks/useText';
import type { Calendar } from '../roster/MonthStepper';

export interface MonthNames {
  month: string;
  /** Its first and last days, in the other calendar. */
  span: string;
  dayOf: (day: Day) => string;
}

export function monthNames(
  { t, format }: Wording,
  { from, to }: Period,
  calendar: Calendar,
  offset: number,
): MonthNames {
  const spanBy = (dateOf: (day: Day) => string) => t('calendar.span', { from: dateOf(from), to: dateOf(to) });
  if (calendar === 'gregorian') {
    const month = `${format.month(Number(from.slice(5, 7)))} ${from.slice(0, 4)}`;
    return { month, span: spanBy((day) => format.hijri(day, offset)), dayOf: format.dayAndMonth };
  }
  const { month, year } = toHijri(from, offset);
  const name = format.hijriMonth(month);
  return { month: `${name} ${year}`, span: spanBy(format.date), dayOf: (day) => `${toHijri(day, offset).day} ${name}` };
}
