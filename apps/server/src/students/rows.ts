import type { Facility } from '@tasmee/contract';
import type { Session, students } from '@tasmee/db';
import { toUnits, type Curriculum, type LevelFacts, type Profile } from '@tasmee/rules';

/** Selects a `Profile` from `students` aliased `s`. */
export const PROFILE_JSON = `json_build_object('id', s.id, 'circleId', s.circle_id, 'status', s.status, 'name', s.name,
  'gender', s.gender, 'parentName', s.parent_name, 'parentContact', s.parent_contact, 'planType', s.plan_type,
  'dailyAmount', s.daily_amount, 'reviewOnly', s.review_only, 'reviewPlan', s.review_plan, 'levelId', s.level_id,
  'start', json_build_object('surah', s.start_surah, 'ayah', s.start_ayah), 'direction', s.direction,
  'juzOrder', s.juz_order, 'openingPages', s.opening_units::float8 / 300, 'cameWith', s.came_with,
  'enrolledOn', s.enrolled_on, 'levelStartedAt', s.level_started_at, 'stamps', s.stamps)`;

export const rowOfProfile = ({ start, openingPages, ...profile }: Profile) =>
  ({
    ...profile,
    startSurah: start.surah,
    startAyah: start.ayah,
    openingUnits: toUnits(openingPages),
  }) satisfies Partial<typeof students.$inferInsert>;

/** Selects facility `$1`'s levels in order, with the deleted ones that archived students still stand on. */
export const LEVELS_JSON = `to_json(array(
  select json_build_object('id', id, 'name', name, 'sizePages', size_units::float8 / 300, 'juz', juz, 'primer', primer,
    'removed', removed)
  from levels where facility_id = $1 order by sort_order))`;

export const curriculumOf = ({ levelsFollow, juzOrder }: Facility, levels: LevelFacts[]): Curriculum => ({
  levelsFollow,
  juzOrder,
  levels,
});

export async function readCurriculum(session: Session, facility: Facility): Promise<Curriculum> {
  const [read] = await session.query<{ levels: LevelFacts[] }>(`select ${LEVELS_JSON} as levels`, [facility.id]);
  return curriculumOf(facility, read!.levels);
}
