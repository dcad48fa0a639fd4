import { planProblem, type updateStudentBody } from '@tasmee/contract';
import {
  addDays,
  bookmarkAt,
  creditedPages,
  defaultDirection,
  isSameAyah,
  standingOf,
  toUnits,
  type Day,
  type StudentDay,
} from '@tasmee/rules';
import type { output } from 'zod';
import { Refusal } from '../http/refusal';
import type { StudentEdit } from './edit';
import { checkAudience, checkRoom, levelInUse } from './enrol';
import { readTallies } from './read';
import { courseOfRow, readLadder } from './rows';

export type StudentChanges = output<typeof updateStudentBody>;

const tallyOf = async ({ tx, caller, row }: StudentEdit) => (await readTallies(tx, caller.facility.id, [row]))[0]!;

/** Puts the student in `home` as an active member. A phone that holds that circle gets their whole recent history. */
export async function enterCircle(edit: StudentEdit, date: Day): Promise<void> {
  const { tx, home, version, row } = edit;
  checkRoom(home, 1);
  checkAudience(home, row);
  await edit.set({ circleId: home.circle.id, status: 'active', joinedVersion: version });
  await tx.query('update student_days set circle_id = $3 where facility_id = $1 and student_id = $2 and date > $4', [
    row.facilityId,
    row.id,
    home.circle.id,
    date,
  ]);
}

/** Stores the correction that makes the position `positionPages`, which in another level is 0 unless given. */
export async function changeLevel(
  edit: StudentEdit,
  { levelId, positionPages }: StudentChanges,
  date: Day,
): Promise<void> {
  const moves = levelId !== undefined && levelId !== edit.row.levelId;
  if (!moves && positionPages === undefined) return;
  const { units: current } = await tallyOf(edit);
  const wanted = toUnits(positionPages ?? 0);
  if (!moves) {
    if (wanted !== Math.max(0, current)) await edit.adjust({ kind: 'correction', date, units: wanted - current });
    return;
  }
  const ladder = await readLadder(edit.tx, edit.row.facilityId);
  const names = { fromLevelName: ladder.get(edit.row.levelId)!.name, toLevelName: levelInUse(ladder, levelId).name };
  await edit.adjust({ kind: 'correction', date, units: wanted - current, ...names });
  await edit.set({ levelId, levelStartedAt: date });
}

async function lastCountedDay({ tx, row }: StudentEdit): Promise<StudentDay | undefined> {
  for (let before = '9999-12-31'; ;) {
    const days = await tx.query<StudentDay>(
      `select date, mark, recitation from student_days
      where facility_id = $1 and student_id = $2 and date < $3 and recitation is not null order by date desc limit 30`,
      [row.facilityId, row.id, before],
    );
    const counted = days.find((day) => creditedPages(day) > 0);
    if (counted || days.length === 0) return counted;
    before = days.at(-1)!.date;
  }
}

/** "Set next portion". It takes effect after the last counted recitation, whichever day that was. */
async function restartPortions(edit: StudentEdit, { start, direction }: StudentChanges, date: Day | undefined) {
  if (!start && !direction) return;
  const { tx, row, caller } = edit;
  const { bookmark } = await tallyOf(edit);
  const from = start ?? bookmark.next ?? { surah: row.startSurah, ayah: row.startAyah };
  const restart = { from, direction: direction ?? defaultDirection(from, caller.facility.levelsFollow) };
  if (bookmark.next && isSameAyah(from, bookmark.next) && restart.direction === bookmark.direction) return;

  const last = await lastCountedDay(edit);
  const [{ latest } = { latest: null }] = await tx.query<{ latest: Day | null }>(
    `select max(date) as latest from adjustments where facility_id = $1 and student_id = $2 and kind = 'portion'`,
    [row.facilityId, row.id],
  );
  if (!last && !latest) {
    // With nothing recited there is no history to keep, so this is simply where the student starts.
    const bookmarks = row.baselines.map((baseline) => ({ ...baseline, bookmark: bookmarkAt(from, restart.direction) }));
    return edit.set({
      startSurah: from.surah,
      startAyah: from.ayah,
      direction: restart.direction,
      baselines: bookmarks,
    });
  }
  const earliest = [date, last && addDays(last.date, 1), latest]
    .filter((day) => typeof day === 'string')
    .sort()
    .at(-1)!;
  await edit.adjust({ kind: 'portion', date: earliest, restart });
}

export async function updateStudent(edit: StudentEdit, changes: StudentChanges): Promise<void> {
  const before = edit.row;
  const date = changes.date ?? edit.today;
  const { name, gender, planType, dailyAmount, reviewOnly } = changes;
  const problem = planProblem(planType ?? before.planType, dailyAmount ?? before.dailyAmount);
  if (problem) throw new Refusal(problem, { field: 'dailyAmount' });

  const cleared = (text: string | null | undefined) => (text === null ? '' : text);
  const parent = { parentName: cleared(changes.parentName), parentContact: cleared(changes.parentContact) };
  await edit.set({ name, gender, planType, dailyAmount, reviewOnly, ...parent });
  if (edit.row.parentContact !== before.parentContact) await edit.revokeLinks();

  if (edit.home.circle.id !== before.circleId) {
    if (before.status === 'archived') throw edit.refusal('is_archived');
    await enterCircle(edit, date);
  } else if (before.status === 'active') checkAudience(edit.home, edit.row);
  await changeLevel(edit, changes, date);
  await restartPortions(edit, changes, changes.date);
}

/** Does nothing unless the student is still on `fromLevelId`, so a repeat promotes once. */
export async function promote(edit: StudentEdit, fromLevelId: string, date: Day): Promise<void> {
  const { row, tx, caller } = edit;
  if (row.levelId !== fromLevelId) return;
  if (row.status === 'archived') throw edit.refusal('is_archived');
  const ladder = await readLadder(tx, row.facilityId);
  const { pagesLeft } = standingOf(await tallyOf(edit), courseOfRow(row, ladder, caller.facility.levelsFollow));
  const { name, sizePages, next } = ladder.get(row.levelId)!;
  if (pagesLeft > 0) throw edit.refusal('level_unfinished');
  if (!next) throw edit.refusal('last_level');
  await edit.adjust({
    kind: 'promotion',
    date,
    units: -toUnits(sizePages),
    fromLevelName: name,
    toLevelName: next.name,
  });
  await edit.set({ levelId: next.id, levelStartedAt: date });
}
