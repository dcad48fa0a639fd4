import type { Changes, StudentChange } from '@tasmee/contract';
import type { Session } from '@tasmee/db';
import { addDays, BEFORE_ALL_DAYS, LIMITS, utcDay, type Day } from '@tasmee/rules';
import { settledDateFor } from '../records/baselines';
import { readCircleStates } from '../records/circle-states';
import { readStates } from '../records/histories';
import { dayEntryOf } from '../records/replies';

const MEMBERS = `
  select id, status = 'active' as "isActive", joined_version > $3 as whole, settled_before as "settledBefore",
    version > $3 or exists (select from student_days d where d.facility_id = $1 and d.student_id = s.id
      and d.date >= coalesce(s.settled_before, '-infinity') and d.version > $3) as changed
  from students s where facility_id = $1 and circle_id = $2 and (status = 'active' or archived_at >= $4::date)
  order by name, id`;

interface Member {
  id: string;
  isActive: boolean;
  whole: boolean;
  changed: boolean;
  settledBefore: Day | null;
}

/** What happened in a circle after version `held`, which is -1 for a phone that has none of it. */
export async function readCircleChange(
  tx: Session,
  { id, facilityId }: { id: string; facilityId: string },
  held: number,
  now: number,
): Promise<Changes['circles'][number]> {
  const today = utcDay(now);
  const members = await tx.query<Member>(MEMBERS, [facilityId, id, held, addDays(today, -LIMITS.recordDays)]);
  const changed = members.filter((member) => member.changed);
  const spans = changed.map((member) => ({
    id: member.id,
    since: member.settledBefore ?? BEFORE_ALL_DAYS,
    afterVersion: member.whole ? -1 : held,
  }));
  const entries = (await readStates(tx, facilityId, spans)).map(
    ({ profile, baseline, days, adjustments }, index) =>
      ({
        student: profile,
        baseline,
        whole: changed[index]!.whole,
        days: days.map(dayEntryOf),
        adjustments,
      }) as StudentChange,
  );
  const erased = await tx.query<{ id: string }>('select student_id as id from erasures where circle_id = $1', [id]);
  const { cancellations, reviewWeek } = (await readCircleStates(tx, [id], settledDateFor(today))).get(id)!;
  const idsOf = (rows: { id: string }[]) => rows.map((row) => row.id);
  return {
    id,
    studentIds: idsOf(members.filter(({ isActive }) => isActive)),
    students: entries.filter(({ student }) => student.status === 'active'),
    archivedIds: idsOf(members.filter(({ isActive }) => !isActive)),
    archived: entries.filter(({ student }) => student.status === 'archived'),
    erasedIds: idsOf(erased),
    cancellations: [...cancellations],
    reviewWeek,
  };
}
