import type { Session } from '@tasmee/db';
import { inOrderOfEffect, openingBaseline, type Baseline, type Day, type StudentState } from '@tasmee/rules';
import { PROFILE_JSON } from '../students/rows';

export const AFTER_ALL_DAYS: Day = '9999-12-31';

/** Selects a `StudentDay` from `student_days` aliased `d`. */
export const DAY_JSON = `json_build_object('date', d.date, 'mark', d.mark, 'clearedMark', d.cleared_mark,
  'recitation', d.recitation, 'reviews', d.reviews)`;

const STATES = `
  select ${PROFILE_JSON} as profile, b.baseline,
    to_json(array(select ${DAY_JSON} from student_days d
      where d.facility_id = $1 and d.student_id = s.id and d.date >= coalesce(b.before, '-infinity')
        and d.date < k.before and d.version > k.version
      order by d.date)) as days,
    to_json(array(select entry from adjustments where facility_id = $1 and student_id = s.id order by place))
      as adjustments
  from unnest($2::uuid[], $3::date[], $4::date[], $5::int8[]) with ordinality as k (id, since, before, version, place)
  cross join lateral (select * from students where id = k.id offset 0) s
  left join lateral (
    select s.recent as baseline, s.recent_before as before where s.recent is not null and s.recent_before <= k.since
    union all select s.settled, s.settled_before where s.settled_before <= k.since
    order by before desc limit 1) b on true
  where s.facility_id = $1 order by k.place`;

/** The part of a student's history to read. */
export interface Span {
  id: string;
  /** It starts at the latest baseline that leaves this day out, or else at the latest of all. */
  since?: Day;
  /** Its days end short of this one. */
  before?: Day;
  /** Only the days written after this version of the circle. */
  afterVersion?: number;
}

/** Each of the facility's students, in the order asked and with all their adjustments. Unknown ids are left out. */
export async function readStates(
  session: Session,
  facilityId: string,
  spans: readonly Span[],
): Promise<StudentState[]> {
  if (spans.length === 0) return [];
  const rows = await session.query<Omit<StudentState, 'baseline'> & { baseline: Baseline | null }>(STATES, [
    facilityId,
    spans.map(({ id }) => id),
    spans.map(({ since }) => since ?? AFTER_ALL_DAYS),
    spans.map(({ before }) => before ?? AFTER_ALL_DAYS),
    spans.map(({ afterVersion }) => afterVersion ?? -1),
  ]);
  return rows.map(({ profile, baseline, days, adjustments }) => ({
    profile,
    baseline: baseline ?? openingBaseline(profile),
    days,
    adjustments: inOrderOfEffect(adjustments),
  }));
}
