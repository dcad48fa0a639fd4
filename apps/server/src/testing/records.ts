import { daysAgo, stampNow } from '.';

/** A stamp on the day itself, as a phone would have made it then. */
const stampFor = (ago) => (ago === 0 ? stampNow() : `${daysAgo(ago)}T12:00:00Z`);

export const lesson = (ago, fields = {}) => ({
  achievedPages: 1,
  mistakes: 0,
  hesitations: 0,
  editedAt: stampFor(ago),
  ...fields,
});

export const recite = (teacher, student, ago, fields = {}) =>
  teacher.put(`/students/${student.id}/recitations/${daysAgo(ago)}`, lesson(ago, fields));

export const mark = (teacher, student, ago, status, editedAt = stampNow()) =>
  teacher.put(`/students/${student.id}/attendance/${daysAgo(ago)}`, { status, editedAt });
