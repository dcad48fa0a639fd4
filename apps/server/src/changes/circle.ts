import type { Changes, StudentChange } from '@tasmee/contract';
import type { Session } from '@tasmee/db';
import type { StudentDay } from '@tasmee/rules';
import { settledBaseline } from '../records/baselines';
import { DAY_JSON } from '../records/histories';
import { readActiveRows, readAdjustments } from '../students/read';
import { profileOf } from '../students/rows';

const CHANGED_DAYS = `
  select (select coalesce(json_agg(${DAY_JSON} order by d.date), '[]')
    from student_days d
    where d.facility_id = $1 and d.student_id = s.id and d.date >= s.since and d.version > s.version) as days
  from unnest($2::uuid[], $3::date[], $4::int8[]) with ordinality as s (id, since, version, place)
  order by s.place`;

/** What happened in a circle after version `held`, which is -1 for a phone that has none of it. */
export async function readCircleChange(
  tx: Session,
  facilityId: string,
  id: string,
  held: number,
): Promise<Changes['circles'][number]> {
  const rows = await readActiveRows(tx, facilityId, id);
  const isWhole = ({ joinedVersion }: (typeof rows)[number]) => joinedVersion > held;
  const found = await tx.query<{ days: StudentDay[] }>(CHANGED_DAYS, [
    facilityId,
    rows.map((row) => row.id),
    rows.map((row) => settledBaseline(row).before),
    rows.map((row) => (isWhole(row) ? -1 : held)),
  ]);
  const changed = rows
    .map((row, index) => ({ row, days: found[index]!.days }))
    .filter(({ row, days }) => days.length > 0 || row.version > held);
  const adjustments = await readAdjustments(
    tx,
    facilityId,
    changed.map(({ row }) => row.id),
  );
  const students = changed.map(({ row, days }): StudentChange => ({
    student: profileOf(row),
    baseline: settledBaseline(row),
    whole: isWhole(row),
    days,
    adjustments: adjustments.get(row.id) ?? [],
  }));
  return { id, studentIds: rows.map((row) => row.id), students };
}
