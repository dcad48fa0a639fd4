import { afterEach, expect, test, vi } from 'vitest';
import { daysFromTo, hijriMonthDays, toHijri } from '.';

afterEach(() => vi.unstubAllEnvs());

const parts = { year: 'numeric', month: 'numeric', day: 'numeric', timeZone: 'UTC' };
const reference = new Intl.DateTimeFormat('en-u-ca-islamic-umalqura', parts);

function wrongDays(from, to) {
  return daysFromTo(from, to).filter((date) => {
    const { year, month, day } = toHijri(date);
    return `${month}/${day}/${year} AH` !== reference.format(new Date(date));
  });
}

test("every day that a form takes agrees with ICU's Umm al-Qura calendar", () => {
  expect(wrongDays('2000-01-01', '2069-12-31')).toEqual([]);
});

test('a change of time zone, or of summer time, moves no date', () => {
  for (const zone of ['Australia/Sydney', 'America/Santiago', 'Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
    vi.stubEnv('TZ', zone);
    expect(wrongDays('2027-01-01', '2027-12-31'), zone).toEqual([]);
    expect(hijriMonthDays(1448, 9), zone).toEqual({ from: '2027-02-08', to: '2027-03-08' });
  }
});
