import { figuresOf, periodEnding, seesStudents, shortfallOf, type StudentDay } from '@tasmee/rules';
import { reachCircle } from '../access/reach';
import type { Handlers } from '../http/handlers';

interface StudentDays {
  studentId: string;
  name: string;
  /** Still in the circle, and learning new pages. */
  onPlan: boolean;
  days: StudentDay[];
}

// A day belongs to the circle in which it was recorded, so moving a student rewrites neither circle's past.
const DAYS = `
  select s.id as "studentId", s.name, s.circle_id = $2 and not s.review_only as "onPlan",
    json_agg(json_build_object('date', d.date, 'mark', d.mark, 'recitation', d.recitation)) as days
  from student_days d join students s on s.id = d.student_id
  where d.facility_id = $1 and d.circle_id = $2 and d.date between $3 and $4 and s.status = 'active'
  group by s.id order by s.name`;

export const statisticsHandlers = {
  async getStatistics(call) {
    const { database, caller, query, now } = call;
    const { circle } = await reachCircle(database, call, call.params.id, 'see');
    const period = periodEnding(query.to ?? new Date(now()).toISOString().slice(0, 10), Number(query.days));
    const students = await database.query<StudentDays>(DAYS, [caller.facility.id, circle.id, period.from, period.to]);
    const behind = students
      .filter(({ onPlan }) => onPlan && seesStudents(circle.access))
      .map(({ studentId, name, days }) => ({ studentId, name, shortfallPages: shortfallOf(days) }))
      .filter(({ shortfallPages }) => shortfallPages > 0)
      .sort((a, b) => b.shortfallPages - a.shortfallPages);
    const days = students.flatMap((student) => student.days);
    return { ...period, ...figuresOf(days, period), behind };
  },
} satisfies Handlers;
