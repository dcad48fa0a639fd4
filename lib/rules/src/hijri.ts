// This library has the table of KACST, which sets the calendar, as ICU has. Others part from it in August 2029.
import {
  CalendarDate,
  GregorianCalendar,
  IslamicUmalquraCalendar,
  parseDate,
  toCalendar,
} from '@internationalized/date';
import { addDays, type Day } from './days';

export interface HijriDate {
  year: number;
  /** 1 is Muharram. */
  month: number;
  day: number;
}

const ummAlQura = new IslamicUmalquraCalendar();

/** By Umm al-Qura. `offset` is the facility's: +1 where its months start a day earlier. */
export function toHijri(gregorian: Day, offset = 0): HijriDate {
  const { year, month, day } = toCalendar(parseDate(addDays(gregorian, offset)), ummAlQura);
  return { year, month, day };
}

export function hijriMonthDays(year: number, month: number, offset = 0): { from: Day; to: Day } {
  const first = new CalendarDate(ummAlQura, year, month, 1);
  const from = addDays(toCalendar(first, new GregorianCalendar()).toString(), -offset);
  return { from, to: addDays(from, ummAlQura.getDaysInMonth(first) - 1) };
}
