import type { Day, StudentDay } from '@tasmee/rules';
import { reachStudentsCircle } from '../access/reach';
import type { Member } from '../accounts/caller';
import type { Services } from '../services';
import { AFTER_ALL_DAYS, DAY_JSON } from './histories';
import type { StoredDay } from './student-write';

const HAS_LESSON = `recitation -> 'deleted' = 'false'`;
const HAS_REVIEW = `reviews @> '[{"deleted": false}]'`;

/** Which days a list holds. */
const FILTERS = {
  attended: `(mark is not null or ${HAS_LESSON} or ${HAS_REVIEW})`,
  heard: HAS_LESSON,
  reviewed: HAS_REVIEW,
};

interface ListCall extends Pick<Services, 'database' | 'now'> {
  caller: Member;
  params: { id: string };
  query: { limit: number; before?: Day };
}

/** A page of a student's days, newest first. */
export async function listDays(call: ListCall, filter: keyof typeof FILTERS): Promise<StoredDay[]> {
  const { database, caller, params, query } = call;
  await reachStudentsCircle(database, call, params.id, 'hear');
  const rows = await database.query<{ circleId: string; day: StudentDay }>(
    `select circle_id as "circleId", ${DAY_JSON} as day from student_days d
    where facility_id = $1 and student_id = $2 and date < $3 and ${FILTERS[filter]} order by date desc limit $4`,
    [caller.facility.id, params.id, query.before ?? AFTER_ALL_DAYS, query.limit],
  );
  return rows.map(({ circleId, day }) => ({ ...day, studentId: params.id, circleId }));
}
