import type { Facility } from '@tasmee/contract';
import type { Session } from '@tasmee/db';
import { figuresOf, utcDay, periodEnding, seesStudents, shortfallOf, type StudentDay } from '@tasmee/rules';
import { reachCircle } from '../access/reach';
import type { Handlers } from '../http/handlers';
import { describeStudents, readActiveRows } from '../students/read';
import { DAY_JSON } from '../records/histories';
import { tableFile } from '../register/file';
import { overviewTable } from './export';
import { readOverview } from './overview';

interface StudentDays {
  studentId: string;
  days: StudentDay[];
}

// A day belongs to the circle in which it was recorded, so moving a student rewrites neither circle's past.
const DAYS = `
  select s.id as "studentId",
    json_agg(${DAY_JSON}) as days
  from student_days d join students s on s.id = d.student_id
  where d.facility_id = $1 and d.circle_id = $2 and d.date between $3 and $4 and s.status = 'active'
  group by s.id`;

/** Those still in the circle. A student with no new pages to learn is never behind. */
async function readBehind(session: Session, facility: Facility, circleId: string, recorded: StudentDays[]) {
  const shortfalls = new Map(recorded.map(({ studentId, days }) => [studentId, shortfallOf(days)]));
  const rows = await readActiveRows(session, facility.id, circleId);
  const short = rows.filter(({ id, reviewOnly }) => !reviewOnly && shortfalls.get(id));
  return (await describeStudents(session, facility, short))
    .filter(({ completed }) => !completed)
    .map(({ id, name }) => ({ studentId: id, name, shortfallPages: shortfalls.get(id)! }))
    .sort((a, b) => b.shortfallPages - a.shortfallPages);
}

export const statisticsHandlers = {
  async getStatistics(call) {
    const { database, caller, query, now } = call;
    const { circle } = await reachCircle(database, call, call.params.id, 'see');
    const period = periodEnding(query.to ?? utcDay(now()), Number(query.days));
    const students = await database.query<StudentDays>(DAYS, [caller.facility.id, circle.id, period.from, period.to]);
    const behind = seesStudents(circle.access) ? await readBehind(database, caller.facility, circle.id, students) : [];
    const days = students.flatMap((student) => student.days);
    return { ...period, ...figuresOf(days, period), behind };
  },

  getOverview: readOverview,

  async exportOverview(call) {
    const { from, to, format } = call.query;
    return tableFile(await overviewTable(call, await readOverview(call)), format, `circles-${from}-${to}`);
  },
} satisfies Handlers;
