import type { Circle, Facility, Overview, OverviewFigures, Routes } from '@tasmee/contract';
import type { Session } from '@tasmee/db';
import {
  ladderOf,
  meetsOn,
  scheduleOf,
  toPages,
  utcDay,
  type Curriculum,
  type Day,
  type Path,
  type Period,
} from '@tasmee/rules';
import { circlesHeaded } from '../access/heads';
import { readBranches } from '../facility/lists';
import type { Call } from '../http/handlers';
import { describeStudents } from '../students/read';
import { readCurriculum } from '../students/rows';
import { readBlankDays, readSums, type Sums } from './sums';

type Tally = Sums & Pick<OverviewFigures, 'students' | 'studentsBehind' | 'lessonsNotRecorded'> & { circle: Circle };

/** Short queries let other requests through, and a few at once use more than one of PostgreSQL's cores. */
const [CIRCLES_A_QUERY, QUERIES_AT_ONCE] = [10, 3];

const NO_RECORDS = { attended: 0, absent: 0, grades: 0, graded: 0, planned: 0, achieved: 0, reviewed: 0, short: [] };

interface Scope {
  facility: Facility;
  curriculum: Curriculum;
  period: Period;
  today: Day;
}

const PATHS = `
  select s.id, s.level_id as "levelId", to_json(array(
    select entry->'restart' from adjustments where facility_id = $1 and student_id = s.id and entry->'restart' <> 'null'
    union all select jsonb_build_object('direction', s.direction, 'juzOrder', s.juz_order))) as paths
  from students s where s.id = any($2::uuid[])`;

/** Only a student on their path's last level can have completed, so no other history is read. */
async function readCompleted(session: Session, ids: string[], { facility, curriculum }: Scope) {
  const short = await session.query<{ id: string; levelId: string; paths: Path[] }>(PATHS, [facility.id, ids]);
  const last = short.filter(({ levelId, paths }) =>
    paths.some((path) => ladderOf(curriculum, path).at(-1)?.level.id === levelId),
  );
  const described = await describeStudents(session, facility, last);
  return new Set(described.filter(({ completed }) => completed).map(({ id }) => id));
}

async function tallyCircles(session: Session, circles: Circle[], scope: Scope): Promise<Tally[]> {
  const { facility, period, today } = scope;
  const ids = circles.map(({ id }) => id);
  const sums = await readSums(session, facility.id, ids, period);
  const blankDays = await readBlankDays(session, facility.id, ids, period);
  const completed = await readCompleted(
    session,
    sums.flatMap(({ short }) => short),
    scope,
  );
  return circles.map((circle) => {
    const { short, ...summed } = sums.find(({ circleId }) => circleId === circle.id) ?? NO_RECORDS;
    const schedule = scheduleOf(circle, facility, []);
    const missed = blankDays.get(circle.id)?.filter((day) => day < today && meetsOn(schedule, day));
    const studentsBehind = short.filter((id) => !completed.has(id)).length;
    return {
      ...summed,
      circle,
      students: circle.studentCount,
      studentsBehind,
      lessonsNotRecorded: missed?.length ?? 0,
    };
  });
}

/** Rates and grades are means over all the records, so a large circle weighs more than a small one. */
function figuresOf(tallies: Tally[]): OverviewFigures {
  const sum = (name: Exclude<keyof Tally, 'circle'>) => tallies.reduce((total, tally) => total + tally[name], 0);
  const [expected, graded] = [sum('attended') + sum('absent'), sum('graded')];
  return {
    students: sum('students'),
    attendanceRate: expected > 0 ? (100 * sum('attended')) / expected : null,
    averageGrade: graded > 0 ? sum('grades') / graded : null,
    plannedPages: toPages(sum('planned')),
    achievedPages: toPages(sum('achieved')),
    reviewedPages: toPages(sum('reviewed')),
    studentsBehind: sum('studentsBehind'),
    lessonsNotRecorded: sum('lessonsNotRecorded'),
  };
}

export async function readOverview({
  database,
  caller,
  query,
  now,
}: Call<Routes['getOverview']> | Call<Routes['exportOverview']>): Promise<Overview> {
  const { facility } = caller;
  const { from, to, today = utcDay(now()) } = query;
  const circles = (await circlesHeaded(database, caller, now())).map(({ circle }) => circle);
  const scope = { facility, curriculum: await readCurriculum(database, facility), period: { from, to }, today };

  const batches: Tally[][] = [];
  let taken = 0;
  async function work() {
    for (let index; (index = taken++) * CIRCLES_A_QUERY < circles.length;) {
      const some = circles.slice(index * CIRCLES_A_QUERY, (index + 1) * CIRCLES_A_QUERY);
      batches[index] = await tallyCircles(database, some, scope);
    }
  }
  await Promise.all(Array.from({ length: QUERIES_AT_ONCE }, work));

  const tallies = batches.flat();
  const branchIds = [...(await readBranches(database, facility.id)).map(({ id }) => id), null];
  return {
    from,
    to,
    circles: tallies.map((tally) => {
      const { id: circleId, name, branchId, teacherId } = tally.circle;
      return { circleId, name, branchId, teacherId, ...figuresOf([tally]) };
    }),
    branches: branchIds.flatMap((branchId) => {
      const own = tallies.filter(({ circle }) => circle.branchId === branchId);
      return own.length > 0 ? [{ branchId, ...figuresOf(own) }] : [];
    }),
    total: figuresOf(tallies),
  };
}
