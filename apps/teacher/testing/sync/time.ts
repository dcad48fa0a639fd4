export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A Monday, at noon on the phones. */
export const START = Date.parse('2027-03-01T12:00:00+03:00');
