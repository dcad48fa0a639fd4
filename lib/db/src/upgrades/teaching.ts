// Rewrites the first release's students by `upgradeStudent`. Its SQL is for the tables as `0002_teaching` leaves them.
import {
  baselineBefore,
  BEFORE_ALL_DAYS,
  dayFigures,
  toUnits,
  upgradeStudent,
  type Curriculum,
  type Day,
  type FirstStudent,
} from '@tasmee/rules';
import type { Session } from '../database';

const STUDENTS_AT_ONCE = 20;

const CURRICULA = `
  select f.id, f.levels_follow as "levelsFollow", f.juz_order as "juzOrder",
    json_agg(json_build_object('id', l.id, 'name', l.name, 'sizePages', l.size_units::float8 / 300, 'juz', l.juz,
      'primer', l.primer, 'removed', l.removed) order by l.sort_order) as levels,
    to_json(array(select id from students where facility_id = f.id)) as "studentIds"
  from facilities f join levels l on l.facility_id = f.id group by f.id`;

const READ = `
  select s.opening_units as units, s.settled_before as "settledBefore", s.recent_before as "recentBefore",
    json_build_object('id', s.id, 'circleId', s.circle_id, 'status', s.status, 'name', s.name, 'gender', s.gender,
      'parentName', s.parent_name, 'parentContact', s.parent_contact, 'levelId', s.level_id, 'planType', s.plan_type,
      'dailyAmount', s.daily_amount, 'reviewOnly', s.review_only, 'direction', s.direction,
      'start', json_build_object('surah', s.start_surah, 'ayah', s.start_ayah),
      'enrolledOn', s.enrolled_on, 'levelStartedAt', s.level_started_at) as profile,
    to_json(array(select json_build_object('date', date, 'mark', mark, 'recitation', recitation)
      from student_days where facility_id = $1 and student_id = s.id order by date)) as days,
    to_json(array(select entry from adjustments where facility_id = $1 and student_id = s.id order by place))
      as adjustments
  from students s where s.id = any($2::uuid[])`;

const WRITE = `
  with days as (
    update student_days d set mark = n.mark, recitation = n.recitation, reviews = n.reviews, figures = n.figures
    from json_to_recordset($3::text::json)
      as n ("studentId" uuid, date date, mark jsonb, recitation jsonb, reviews jsonb, figures int[])
    where d.facility_id = $1 and d.student_id = n."studentId" and d.date = n.date),
  adjusted as (
    insert into adjustments (facility_id, student_id, id, date, place, entry, version)
    select $1, "studentId", (entry ->> 'id')::uuid, (entry ->> 'date')::date, place, entry, 1
    from json_to_recordset($4::text::json) as n ("studentId" uuid, place int, entry jsonb)
    on conflict (facility_id, student_id, id)
    do update set date = excluded.date, place = excluded.place, entry = excluded.entry)
  update students s set level_id = n."levelId", direction = n.direction, juz_order = n."juzOrder",
    came_with = n."cameWith", opening_units = n."openingUnits", settled = n.settled, recent = n.recent
  from json_to_recordset($2::text::json) as n (id uuid, "levelId" uuid, direction text, "juzOrder" jsonb,
    "cameWith" jsonb, "openingUnits" int, settled jsonb, recent jsonb)
  where s.id = n.id`;

type FirstRow = Omit<FirstStudent, 'baseline'> & { units: number; settledBefore: Day | null; recentBefore: Day | null };

function upgradeRow({ units, settledBefore, recentBefore, ...old }: FirstRow, curriculum: Curriculum) {
  const bookmark = { next: old.profile.start, direction: old.profile.direction, remainder: 0 };
  const state = upgradeStudent({ ...old, baseline: { before: BEFORE_ALL_DAYS, units, bookmark } }, curriculum);
  const { profile, days, adjustments } = state;
  const settled = settledBefore ? baselineBefore(state, settledBefore) : null;
  const recent = recentBefore && baselineBefore({ ...state, baseline: settled ?? state.baseline }, recentBefore);
  return {
    students: [{ ...profile, openingUnits: toUnits(profile.openingPages), settled, recent }],
    days: days.map((day) => ({ ...day, studentId: profile.id, figures: dayFigures(day) })),
    adjustments: adjustments.map((entry, place) => ({ studentId: profile.id, place, entry })),
  };
}

export async function upgradeTeaching(tx: Session): Promise<void> {
  const facilities = await tx.query<Curriculum & { id: string; studentIds: string[] }>(CURRICULA);
  for (const { id, studentIds, ...curriculum } of facilities) {
    for (let first = 0; first < studentIds.length; first += STUDENTS_AT_ONCE) {
      const rows = await tx.query<FirstRow>(READ, [id, studentIds.slice(first, first + STUDENTS_AT_ONCE)]);
      const upgraded = rows.map((row) => upgradeRow(row, curriculum));
      const all = (table: keyof (typeof upgraded)[number]) =>
        JSON.stringify(upgraded.map((each) => each[table]).flat());
      await tx.query(WRITE, [id, all('students'), all('days'), all('adjustments')]);
    }
  }
}
