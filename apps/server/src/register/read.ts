import type { Circle } from '@tasmee/contract';
import type { Session } from '@tasmee/db';
import {
  attendanceOn,
  cancelledDays,
  discountCancelled,
  isAway,
  type Day,
  type Period,
  type Profile,
  type StudentDay,
} from '@tasmee/rules';
import { readCircleStates } from '../records/circle-states';
import { DAY_JSON } from '../records/histories';

export interface RegisterStudent extends Pick<Profile, 'gender'> {
  /** Null once they are in a circle whose students the reader may not see. */
  name: string | null;
  /** Why they are no longer in the circle. */
  gone: 'archived' | 'moved' | null;
  /** Those recorded in this circle, oldest first. */
  days: readonly StudentDay[];
}

export interface Register {
  students: RegisterStudent[];
  cancelled: Day[];
}

interface Scope extends Period {
  today: Day;
  seenCircles: Set<string>;
}

const IN_PERIOD = 'd.facility_id = $1 and d.circle_id = $2 and d.date between $3 and $4';

const STUDENTS = `
  select s.name, s.gender, s.status, s.circle_id as "circleId",
    to_json(array(select ${DAY_JSON} from student_days d where ${IN_PERIOD} and d.student_id = s.id order by d.date))
      as days
  from students s where s.facility_id = $1 and s.id = any($5::uuid[])`;

type StudentRow = Pick<Profile, 'name' | 'gender' | 'status' | 'circleId'> & { days: StudentDay[] };

/** Days come a few students at a time, so that a large register lets other requests through. */
const STUDENTS_AT_ONCE = 25;

/** Everyone with a record in the circle within the period, wherever they are now. */
export async function readRegister(tx: Session, circle: Circle, scope: Scope): Promise<Register> {
  const { from, to, today, seenCircles } = scope;
  const within = [circle.facilityId, circle.id, from, to];
  const state = (await readCircleStates(tx, [circle.id], from)).get(circle.id)!;
  const cancelled = cancelledDays(state).filter((date) => date <= to && date <= today);
  // Nobody has missed a lesson that was cancelled, or one that their leave is still to cover.
  const counts = (day: StudentDay) =>
    isAway(day) ? day.date <= today && !cancelled.includes(day.date) : attendanceOn(day);

  const recorded = await tx.query<{ id: string }>(
    `select distinct student_id as id from student_days d where ${IN_PERIOD}`,
    within,
  );
  const students: RegisterStudent[] = [];
  for (let first = 0; first < recorded.length; first += STUDENTS_AT_ONCE) {
    const ids = recorded.slice(first, first + STUDENTS_AT_ONCE).map(({ id }) => id);
    for (const { name, gender, status, circleId, ...row } of await tx.query<StudentRow>(STUDENTS, [...within, ids])) {
      const days = discountCancelled(row.days.filter(counts), cancelled);
      const gone = status === 'archived' ? 'archived' : circleId === circle.id ? null : 'moved';
      if (days.length > 0) students.push({ name: seenCircles.has(circleId) ? name : null, gender, gone, days });
    }
  }
  return { students, cancelled };
}
