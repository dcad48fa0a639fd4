export const LIMITS = {
  nameLength: 60,
  noteLength: 500,
  messageLength: 2000,
  passwordLength: { min: 8, max: 128 },
  /** Mistakes or hesitations in one hearing. */
  slips: 99,
  wordMarks: 200,
  penalty: 10,
  pages: 604,
  syncBatch: 500,
  studentsInCircle: 500,
  levels: 1000,
  jsonBytes: 2 * 1024 * 1024,
  rosterBytes: 2 * 1024 * 1024,
  rosterUnpackedBytes: 20 * 1024 * 1024,
  /** Rows of any kind in one sheet of a class list. */
  rosterRows: 10_000,
  /** How far back a day may be recorded, and how far ahead it may be excused. */
  recordDays: 60,
  clockAheadMs: 5 * 60_000,
  hijriOffset: 2,
} as const;
