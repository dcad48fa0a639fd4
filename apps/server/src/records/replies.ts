import type { AttendanceRecord, RecitationRecord } from '@tasmee/contract';
import {
  attendanceOn,
  isCounted,
  lessonGrade,
  lessonQuantity,
  reviewGrade,
  type Passage,
  type Recitation,
  type StudentDay,
} from '@tasmee/rules';

export interface StoredDay extends StudentDay {
  studentId: string;
  circleId: string;
}

/** A record's id is its student's, ending in its kind and date, so it needs no storing and never changes. */
function identity({ studentId, circleId, date }: StoredDay, kind: 'a' | 'b') {
  return {
    id: studentId.slice(0, 27) + kind + date.replaceAll('-', ''),
    studentId,
    circleId,
    date,
    syncState: 'synced' as const,
  };
}

/** For a day that has a mark or a recitation. */
export const attendanceRecordOf = (day: StoredDay): AttendanceRecord =>
  Object.assign(identity(day, 'a'), attendanceOn(day)!);

export const lacksRange = (
  recitation: Pick<Recitation, 'achievedPages'> & Partial<Pick<Recitation, 'from' | 'to'>>,
): boolean => recitation.achievedPages > 0 && !(recitation.from && recitation.to);

/** For a day that has a recitation. `range` is what replaying the history gave it. */
export function recitationRecordOf(day: StoredDay, range: Passage | undefined): RecitationRecord {
  const recitation = day.recitation!;
  return Object.assign(identity(day, 'b'), recitation, {
    from: range?.from ?? recitation.from,
    to: range?.to ?? recitation.to,
    rangeDerived: lacksRange(recitation),
    reviews: recitation.reviews.map((review) => ({ ...review, qualityGrade: reviewGrade(review, recitation) })),
    counted: isCounted(day),
    qualityGrade: lessonGrade(recitation),
    quantityPct: lessonQuantity(recitation),
    praiseSent: recitation.praise,
  });
}
