import type { Circle } from '@tasmee/contract';
import { studentDays, students, type Session } from '@tasmee/db';
import {
  addDays,
  attendanceOn,
  isAway,
  rangesByDay,
  type Passage,
  type Day,
  type Gender,
  type Period,
  type StudentDay,
} from '@tasmee/rules';
import { and, between, eq, inArray, sql } from 'drizzle-orm';
import { baselineFor, readHistories } from '../records/histories';

export interface RegisterStudent {
  /** Null once they are in a circle whose students the reader may not see. */
  name: string | null;
  gender: Gender;
  /** Why they are no longer in the circle. */
  gone: 'archived' | 'moved' | null;
  /** Those recorded in this circle, oldest first. */
  days: StudentDay[];
  ranges: Map<Day, Passage>;
}

/** Histories come a few at a time, so that a large register lets other requests through. */
const STUDENTS_AT_ONCE = 25;

interface Scope extends Period {
  today: Day;
  seenCircles: Set<string>;
}

/** Everyone with a record in the circle within the period, wherever they are now. */
export async function readRegister(tx: Session, circle: Circle, scope: Scope): Promise<RegisterStudent[]> {
  const { from, to, today, seenCircles } = scope;
  // Leave is marked ahead of its days.
  const hasHappened = (day: StudentDay) => attendanceOn(day) && (day.date <= today || !isAway(day));
  const { facilityId } = circle;
  const recorded = await tx.orm
    .select({
      id: studentDays.studentId,
      dates: sql<string>`string_agg(to_char(${studentDays.date}, 'YYYY-MM-DD'), ' ')`,
    })
    .from(studentDays)
    .where(
      and(
        eq(studentDays.facilityId, facilityId),
        eq(studentDays.circleId, circle.id),
        between(studentDays.date, from, to),
      ),
    )
    .groupBy(studentDays.studentId);
  const datesOf = new Map(recorded.map(({ id, dates }) => [id, new Set(dates.split(' '))]));
  const rows = await tx.orm
    .select()
    .from(students)
    .where(and(eq(students.facilityId, facilityId), inArray(students.id, [...datesOf.keys()])));

  const register: RegisterStudent[] = [];
  for (let first = 0; first < rows.length; first += STUDENTS_AT_ONCE) {
    const some = rows.slice(first, first + STUDENTS_AT_ONCE);
    const starts = some.map((row) => ({ id: row.id, baseline: baselineFor(row, from), before: addDays(to, 1) }));
    const histories = await readHistories(tx, facilityId, starts);
    some.forEach(({ id, name, gender, status, circleId }, index) => {
      const history = histories[index]!;
      const days = history.days.filter((day) => datesOf.get(id)!.has(day.date) && hasHappened(day));
      const gone = status === 'archived' ? 'archived' : circleId === circle.id ? null : 'moved';
      const shown = seenCircles.has(circleId) ? name : null;
      if (days.length > 0) register.push({ name: shown, gender, gone, days, ranges: rangesByDay(history) });
    });
  }
  return register;
}
