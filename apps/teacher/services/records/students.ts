import type { AdjustmentEntry, Directory, Level, StudentProfile } from '@tasmee/contract';
import {
  attendanceOn,
  courseOf,
  heardOn,
  isAttending,
  standingOf,
  tally,
  type Bookmark,
  type Course,
  type Day,
  type History,
  type Standing,
} from '@tasmee/rules';
import type { Store } from '../store';
import type { Reading } from '../store/database';
import type { StoredStudent } from '../store/replica';
import { dayIn, withPending, type Unsent } from '../store/unsent';

/** A student as screens show them, pending records included. It stays the same object until something in it changes. */
export interface StudentFile extends StudentProfile {
  level: Level;
  nextLevel: Level | null;
  course: Course;
  /** At least the last 60 days, and every adjustment. */
  history: Omit<History, 'adjustments'> & { adjustments: AdjustmentEntry[] };
  standing: Standing;
  /** Where the next portion starts. */
  bookmark: Bookmark;
  unsent: readonly Unsent[];
}

const files = new WeakMap<StoredStudent, { directory: Directory; file: StudentFile }>();

function fileOf(stored: StoredStudent, unsent: readonly Unsent[], directory: Directory): StudentFile[] {
  const cached = files.get(stored);
  if (cached?.directory === directory && cached.file.unsent === unsent) return [cached.file];

  const { profile, baseline, adjustments } = stored;
  const place = directory.levels.findIndex(({ id }) => id === profile.levelId);
  const level = directory.levels[place];
  // Only between two pages of a pull can a student's level be gone: the next page brings their new one.
  if (!level || !directory.facility) return [];
  const nextLevel = directory.levels[place + 1] ?? null;
  const course = courseOf(profile, { ...level, isLast: !nextLevel }, directory.facility.levelsFollow);
  const history = { baseline, adjustments, days: withPending(stored.days, unsent) };
  const total = tally(history);
  const standing = standingOf(total, course);
  const file = { ...profile, level, nextLevel, course, history, standing, bookmark: total.bookmark, unsent };
  files.set(stored, { directory, file });
  return [file];
}

export async function readFiles(reading: Reading, store: Store, ids: readonly string[]): Promise<StudentFile[]> {
  const students = await store.replica.students(reading, ids);
  const directory = store.directory.get();
  return directory
    ? [...students].flatMap(([id, stored]) => fileOf(stored, store.outbox.ofStudent(id), directory))
    : [];
}

let collator: Intl.Collator | undefined;

/** A circle's active students, by name. */
export function readCircle(store: Store, circleId: string): Promise<StudentFile[]> {
  return store.database.read(async (reading) => {
    const students = await readFiles(reading, store, await store.replica.idsIn(reading, circleId));
    const { compare } = (collator ??= new Intl.Collator('ar', { numeric: true }));
    return students.sort((a, b) => compare(a.name, b.name) || (a.id < b.id ? -1 : 1));
  });
}

export const readStudent = (store: Store, id: string): Promise<StudentFile | null> =>
  store.database.read(async (reading) => (await readFiles(reading, store, [id]))[0] ?? null);

export interface DayCounts {
  students: number;
  marked: number;
  attending: number;
  heard: number;
}

/** By circle id, for the circles whose students this phone holds. */
export function readDayCounts({ database, replica, outbox }: Store, date: Day): Promise<Record<string, DayCounts>> {
  return database.read(async (reading) => {
    const byCircle: Record<string, DayCounts> = {};
    for (const { id, circleId, days } of await replica.everyoneOn(reading, date)) {
      const unsent = outbox.ofStudent(id).filter((entry) => entry.date === date);
      const day = dayIn(withPending(days, unsent), date);
      const attendance = attendanceOn(day);
      const attending = attendance !== null && isAttending(attendance.status);
      const counts = (byCircle[circleId] ??= { students: 0, marked: 0, attending: 0, heard: 0 });
      counts.students++;
      counts.marked += Number(attendance !== null);
      counts.attending += Number(attending);
      counts.heard += Number(attending && heardOn(day) !== null);
    }
    return byCircle;
  });
}
