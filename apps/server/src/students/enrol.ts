import type { createStudentBody } from '@tasmee/contract';
import { circles, students, type Session } from '@tasmee/db';
import { defaultDirection, LIMITS, mayEnrol, placeInLevels, toUnits, type Day, type Gender } from '@tasmee/rules';
import { inArray } from 'drizzle-orm';
import type { output } from 'zod';
import { isIdTaken } from '../access/chosen-ids';
import type { ReachedCircle } from '../access/reach';
import type { Member } from '../accounts/caller';
import { found, Refusal } from '../http/refusal';
import { readLadder, type Rung, type StudentRow } from './rows';

export type Enrolment = Omit<output<typeof createStudentBody>, 'circleId' | 'date'>;

/** Locks the circles and moves them to one new version, which the caller stamps on what it writes. */
export async function raiseVersion(tx: Session, { teacher }: Member, circleIds: string[]): Promise<number> {
  const locked = await tx.query<{ version: number; authorIds: string[] }>(
    'select version, author_ids as "authorIds" from circles where id = any($1::uuid[]) order by id for no key update',
    [circleIds],
  );
  // Above both circles of a move, so that the student's old rows never look new in either.
  const version = Math.max(...locked.map((circle) => circle.version)) + 1;
  // A student who moves takes their history's authors along.
  const authorIds = [...new Set([teacher.id, ...locked.flatMap((circle) => circle.authorIds)])];
  await tx.orm.update(circles).set({ version, authorIds }).where(inArray(circles.id, circleIds));
  return version;
}

export function checkAudience({ circle }: ReachedCircle, { name, gender }: { name: string; gender: Gender }): void {
  if (mayEnrol(circle.audience, gender)) return;
  throw new Refusal('not_for_audience', { about: gender, values: { name, circle: circle.name } });
}

export function checkRoom({ circle, closed }: ReachedCircle, newcomers: number): void {
  if (closed) throw new Refusal('circle_is_closed', { field: 'circleId' });
  if (circle.studentCount + newcomers > LIMITS.studentsInCircle) throw new Refusal('circle_full');
}

export function levelInUse(ladder: Map<string, Rung>, levelId: string): Rung {
  const level = found(ladder.get(levelId));
  if (level.removed) throw new Refusal('level_is_gone', { field: 'levelId' });
  return level;
}

/** Enrols all or none. Call it inside `changeFacility`, with a circle that the caller manages. */
export async function enrolStudents(
  tx: Session,
  caller: Member,
  reached: ReachedCircle,
  enrolments: readonly Enrolment[],
  date: Day,
): Promise<StudentRow[]> {
  if (enrolments.length === 0) return [];
  const { facility } = caller;
  checkRoom(reached, enrolments.length);
  const chosenIds = enrolments.flatMap(({ id }) => id ?? []);
  if (await isIdTaken(tx, chosenIds)) throw new Refusal('invalid_field', { field: 'id' });
  const ladder = await readLadder(tx, facility.id);
  const inUse = [...ladder.values()].filter(({ removed }) => !removed);
  const version = await raiseVersion(tx, caller, [reached.circle.id]);
  const { levelsFollow } = facility;

  const rows = enrolments.map((enrolment): typeof students.$inferInsert => {
    checkAudience(reached, enrolment);
    const { id, name, gender, planType, dailyAmount, reviewOnly, start = { surah: 114, ayah: 1 } } = enrolment;
    const placed =
      levelsFollow && (enrolment.start || !enrolment.levelId) ? placeInLevels(inUse, start, levelsFollow) : null;
    const levelId = enrolment.levelId ?? placed?.level.id;
    if (!levelId) throw new Refusal('level_needed', { field: 'levelId' });
    return {
      ...{ id, name, gender, planType, dailyAmount, reviewOnly },
      facilityId: facility.id,
      circleId: reached.circle.id,
      parentName: enrolment.parentName ?? '',
      parentContact: enrolment.parentContact ?? '',
      levelId: levelInUse(ladder, levelId).id,
      startSurah: start.surah,
      startAyah: start.ayah,
      direction: enrolment.direction ?? defaultDirection(start, levelsFollow),
      openingUnits: toUnits(enrolment.positionPages ?? (placed?.level.id === levelId ? placed.positionPages : 0)),
      enrolledOn: date,
      levelStartedAt: date,
      version,
      joinedVersion: version,
    };
  });
  const stored = await tx.orm.insert(students).values(rows).onConflictDoNothing().returning();
  if (stored.length < rows.length) throw new Refusal('invalid_field', { field: 'id' });
  return stored;
}
