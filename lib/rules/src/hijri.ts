import imported from '@umalqura/core';
import { addDays, type Day } from './days';

// The package is CommonJS: Metro unwraps its default export, and Node does not.
const umalqura = 'default' in imported ? (imported.default as typeof imported) : imported;

export interface HijriDate {
  year: number;
  /** 1 is Muharram. */
  month: number;
  day: number;
}

function firstDayOf(year: number, month: number): Day {
  const { gy, gm, gd } = umalqura.$.hijriToGregorian(year, month, 1);
  return new Date(Date.UTC(gy, gm, gd)).toISOString().slice(0, 10);
}

/** By Umm al-Qura. `offset` is the facility's: +1 where its months start a day earlier. */
export function toHijri(day: Day, offset = 0): HijriDate {
  const { hy, hm, hd } = umalqura.$.gregorianToHijri(new Date(`${addDays(day, offset)}T00:00:00`));
  return { year: hy, month: hm, day: hd };
}

export function hijriMonthDays(year: number, month: number, offset = 0): { from: Day; to: Day } {
  const from = addDays(firstDayOf(year, month), -offset);
  return { from, to: addDays(from, umalqura.$.getDaysInMonth(year, month) - 1) };
}
