import type { Session } from '@tasmee/db';
import {
  openingBaseline,
  toPages,
  type Adjustment,
  type Baseline,
  type Day,
  type History,
  type StudentDay,
} from '@tasmee/rules';
import type { StudentRow } from '../students/rows';

/** The part of a student's row from which their history is replayed. */
export type Origin = Pick<StudentRow, 'id' | 'baselines' | 'openingUnits' | 'startSurah' | 'startAyah' | 'direction'>;

export const openingOf = ({ openingUnits, startSurah, startAyah, direction }: Origin): Baseline =>
  openingBaseline(toPages(openingUnits), { surah: startSurah, ayah: startAyah }, direction);

/** The latest baseline that leaves `date` out. Without a date, the latest of all. */
export const baselineFor = (student: Origin, date?: Day): Baseline =>
  student.baselines.findLast(({ before }) => !date || before <= date) ?? openingOf(student);

/** Selects a `StudentDay` from `student_days` aliased `d`. */
export const DAY_JSON = `json_build_object('date', d.date, 'mark', d.mark, 'recitation', d.recitation)`;

const HISTORIES = `
  select
    (select coalesce(json_agg(${DAY_JSON} order by d.date), '[]')
      from student_days d
      where d.facility_id = $1 and d.student_id = s.id and d.date >= s.since and d.date < s.before) as days,
    (select coalesce(json_agg(json_build_object('date', a.date, 'pages', a.units / 300.0, 'restart', a.restart)
        order by a.date, a.version), '[]')
      from adjustments a where a.facility_id = $1 and a.student_id = s.id and a.date >= s.since and a.date < s.before
    ) as adjustments
  from unnest($2::uuid[], $3::date[], $4::date[]) with ordinality as s (id, since, before, place)
  order by s.place`;

/** Each student's history from the given baseline on, in the order asked. It ends short of `before`, if given. */
export async function readHistories(
  session: Session,
  facilityId: string,
  starts: readonly { id: string; baseline: Baseline; before?: Day }[],
): Promise<History[]> {
  if (starts.length === 0) return [];
  const rows = await session.query<{ days: StudentDay[]; adjustments: Adjustment[] }>(HISTORIES, [
    facilityId,
    starts.map(({ id }) => id),
    starts.map(({ baseline }) => baseline.before),
    starts.map(({ before }) => before ?? '9999-12-31'),
  ]);
  return rows.map((row, index) => ({ ...row, baseline: starts[index]!.baseline }));
}
