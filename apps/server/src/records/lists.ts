import { students, type Session } from '@tasmee/db';
import { addDays, rangesByDay, type Passage, type Day } from '@tasmee/rules';
import { eq } from 'drizzle-orm';
import { reachStudentsCircle } from '../access/reach';
import type { Member } from '../accounts/caller';
import type { Services } from '../services';
import { baselineFor, readHistories } from './histories';
import { lacksRange, type StoredDay } from './replies';

const IS_HEARD = `recitation -> 'deleted' = 'false'`;

/** Which days a list holds. */
const FILTERS = { marked: `(mark is not null or ${IS_HEARD})`, heard: IS_HEARD };

interface ListCall extends Pick<Services, 'database' | 'now'> {
  caller: Member;
  params: { id: string };
  query: { limit: number; before?: Day };
}

/** The ranges that were not sent with `days`, which are one student's. */
export async function deriveRanges(
  session: Session,
  facilityId: string,
  days: readonly StoredDay[],
): Promise<Map<Day, Passage>> {
  const lacking = days.filter(({ recitation }) => recitation && lacksRange(recitation));
  if (lacking.length === 0) return new Map();
  const dates = lacking.map(({ date }) => date).sort();
  const [student] = await session.orm.select().from(students).where(eq(students.id, lacking[0]!.studentId));
  const start = { id: student!.id, baseline: baselineFor(student!, dates[0]), before: addDays(dates.at(-1)!, 1) };
  const [history] = await readHistories(session, facilityId, [start]);
  return rangesByDay(history!);
}

/** A page of a student's days, newest first. */
export function listDays(call: ListCall, filter: keyof typeof FILTERS, withRanges: boolean) {
  const { caller, params, query } = call;
  return call.database.transaction(
    async (tx) => {
      await reachStudentsCircle(tx, call, params.id, 'hear');
      const days = await tx.query<StoredDay>(
        `select student_id as "studentId", circle_id as "circleId", date, mark, recitation from student_days
        where facility_id = $1 and student_id = $2 and date < $3 and ${FILTERS[filter]} order by date desc limit $4`,
        [caller.facility.id, params.id, query.before ?? '9999-12-31', query.limit],
      );
      return { days, ranges: await deriveRanges(tx, caller.facility.id, withRanges ? days : []) };
    },
    { snapshot: true },
  );
}
