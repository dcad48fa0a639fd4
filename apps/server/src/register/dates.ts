import { hijriMonthDays, toHijri, weekdayOf, type Day, type Period } from '@tasmee/rules';
import type { Style } from './columns';

/** Slashes keep a date in one piece within Arabic text, where hyphens would turn it round. */
const slashed = (date: Day) => date.replaceAll('-', '/');

/** How a register writes its days. One that covers exactly a Hijri month leads with Hijri dates. */
export function datesIn({ from, to }: Period, hijriOffset: number, say: Style['say']) {
  function hijri(date: Day) {
    const { year, month, day } = toHijri(date, hijriOffset);
    return say('hijri', { date: [year, month, day].map((part) => String(part).padStart(2, '0')).join('/') });
  }
  const first = toHijri(from, hijriOffset);
  const month = hijriMonthDays(first.year, first.month, hijriOffset);
  const isHijri = month.from === from && month.to === to;
  const [leading, other] = isHijri ? [hijri, slashed] : [slashed, hijri];
  const span = (write: typeof hijri) => say('period', { from: write(from), to: write(to) });
  return {
    period: isHijri ? `${span(hijri)} (${span(slashed)})` : span(slashed),
    headingsOf: (date: Day) => ({
      heading: `${say('weekdays').split(',')[weekdayOf(date)]} ${leading(date)} (${other(date)})`,
      prefix: isHijri ? `${hijri(date)} ${date}` : date,
    }),
  };
}
