import { daysAgo, stampNow, today } from '.';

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

export const review = (teacher, student, ago, kind, fields = {}) =>
  teacher.put(`/students/${student.id}/reviews/${daysAgo(ago)}/${kind}`, {
    pages: 1,
    mistakes: 0,
    hesitations: 0,
    editedAt: stampFor(ago),
    ...fields,
  });

/** An item for a sync's `changes`. */
export const change = (type, student, fields) => ({
  type,
  studentId: student.id,
  date: today(),
  editedAt: stampNow(),
  ...fields,
});

/** Each result's outcome or, for a refusal, its code. */
export const told = (results) => results.map(({ outcome, code }) => code ?? outcome);

/** From `67:1`. */
export function ayah(text) {
  const [surah, number] = text.split(':').map(Number);
  return { surah, ayah: number };
}

/** From `67:1-67:12`. */
export function range(text) {
  const [from, to] = text.split('-').map(ayah);
  return { from, to };
}
