import type { Circle, Facility, Statistics } from '@tasmee/contract';
import type { Session } from '@tasmee/db';
import {
  cancelledDays,
  discountCancelled,
  figuresOf,
  reviewShortfallOf,
  seesStudents,
  shortfallOf,
  type Period,
  type StudentDay,
} from '@tasmee/rules';
import { readCircleStates } from '../records/circle-states';
import { DAY_JSON } from '../records/histories';
import { describeStudents, readActiveRows } from '../students/read';

// A day belongs to the circle in which it was recorded, so moving a student rewrites neither circle's past.
const DAYS = `
  select s.id, json_agg(${DAY_JSON}) as days
  from student_days d join students s on s.id = d.student_id
  where d.facility_id = $1 and d.circle_id = $2 and d.date between $3 and $4 and s.status = 'active'
  group by s.id`;

export async function readStatistics(
  tx: Session,
  facility: Facility,
  circle: Circle,
  period: Period,
): Promise<Statistics> {
  const state = (await readCircleStates(tx, [circle.id], period.from)).get(circle.id)!;
  const cancelled = cancelledDays(state);
  const recorded = await tx.query<{ id: string; days: StudentDay[] }>(DAYS, [
    facility.id,
    circle.id,
    period.from,
    period.to,
  ]);
  const daysOf = new Map(recorded.map(({ id, days }) => [id, discountCancelled(days, cancelled)]));

  const present = seesStudents(circle.access) ? await readActiveRows(tx, facility.id, circle.id) : [];
  const behindBy = (shortfall: typeof shortfallOf, rows: typeof present) =>
    rows
      .map(({ id, name }) => ({ studentId: id, name, shortfallPages: shortfall(daysOf.get(id) ?? []) }))
      .filter(({ shortfallPages }) => shortfallPages > 0)
      .sort((a, b) => b.shortfallPages - a.shortfallPages);

  // A student with no new pages to learn is never behind in the new lesson.
  const short = behindBy(shortfallOf, state.reviewWeek?.on ? [] : present.filter(({ reviewOnly }) => !reviewOnly));
  const described = await describeStudents(
    tx,
    facility,
    short.map(({ studentId }) => ({ id: studentId })),
  );
  return {
    ...period,
    ...figuresOf([...daysOf.values()].flat(), period),
    behind: short.filter((_, index) => !described[index]!.completed),
    behindInReview: behindBy(reviewShortfallOf, present),
  };
}
