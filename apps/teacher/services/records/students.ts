import type { Directory } from '@tasmee/contract';
import {
  anyHearingOn,
  attendanceOn,
  cancelledDays,
  dayIn,
  isAttending,
  reviewsOn,
  type Day,
  courseOf,
  isRecordChange,
  seesStudents,
  standingOf,
  tallyOf,
  type Course,
  type History,
  type LevelFacts,
  type Profile,
  type Standing,
  type StudentState,
  type Tally,
} from '@tasmee/rules';
import type { Store } from '../store';
import type { Reading } from '../store/database';
import { isInForce, isListed, type Unsent } from '../store/unsent';
import { circleStateOf, curriculumOf, withUnsent } from './judging';

/** A student as screens show them, with the outbox's changes. It stays the same object until something in it changes. */
export interface StudentFile extends Profile {
  state: StudentState;
  /** At least the last 60 days, and every adjustment. */
  history: History;
  level: LevelFacts;
  course: Course;
  tally: Tally;
  standing: Standing;
  /** What is pending, refused, superseded or uncounted. */
  unsent: readonly Unsent[];
}

/** What a file was made from. */
interface Made {
  stored: StudentState | null;
  entries: readonly Unsent[];
  directory: Directory;
  reviewWeek: boolean;
  file: StudentFile;
}

const madeIn = new WeakMap<Store, Map<string, Made>>();

const isReviewWeek = (store: Store, circleId: string) => circleStateOf(store, circleId).reviewWeek?.on ?? false;

const isInReach = (directory: Directory, circleId: string): boolean =>
  directory.circles.some(({ id, access }) => id === circleId && seesStudents(access));

function fileOf(store: Store, directory: Directory, id: string, stored: StudentState | null): StudentFile[] {
  const known = madeIn.get(store) ?? madeIn.set(store, new Map()).get(store)!;
  const entries = store.outbox.of(id);
  const last = known.get(id);
  const isCurrent = last?.stored === stored && last.entries === entries && last.directory === directory;
  if (isCurrent && last.reviewWeek === isReviewWeek(store, last.file.circleId)) return [last.file];

  const state = withUnsent(store, stored, entries);
  if (!state || !isInReach(directory, state.profile.circleId)) return [];
  const { profile } = state;
  const reviewWeek = isReviewWeek(store, profile.circleId);
  const course = courseOf(profile, curriculumOf(directory, profile.levelId), reviewWeek);
  const unsent = entries.filter(isListed);
  let tally: Tally | undefined;
  let standing: Standing | undefined;
  const file: StudentFile = {
    ...profile,
    ...{ state, history: state, level: course.level, course, unsent },
    // Worked out when first read: the sheet needs neither, and a list only those of the rows that show.
    get tally() {
      return (tally ??= tallyOf(state));
    },
    get standing() {
      return (standing ??= standingOf(this.tally, course));
    },
  };
  known.set(id, { stored, entries, directory, reviewWeek, file });
  return [file];
}

/** Those of `ids` who are within reach, the recently archived included. */
export async function readFiles(reading: Reading, store: Store, ids: readonly string[]): Promise<StudentFile[]> {
  const stored = await store.replica.students(reading, ids);
  const directory = store.directory.get();
  return directory ? ids.flatMap((id) => fileOf(store, directory, id, stored.get(id) ?? null)) : [];
}

/** Students whose circle or status may differ from the replica's, or whom it lacks. */
const idsWithUnsentProfiles = ({ outbox }: Store): string[] =>
  outbox.entries
    .get()
    .flatMap((entry) => (entry.student && isInForce(entry) && !isRecordChange(entry.change) ? entry.student.id : []));

let collator: Intl.Collator | undefined;

/** A circle's active students, or those archived in the last 60 days, by name. */
export function readCircle(store: Store, circleId: string, status: Profile['status'] = 'active') {
  return store.database.read(async (reading): Promise<StudentFile[]> => {
    const held = await store.replica.students(reading, await store.replica.idsIn(reading, circleId));
    const likely = [...held].flatMap(([id, { profile }]) => (profile.status === status ? id : []));
    const files = await readFiles(reading, store, [...new Set([...likely, ...idsWithUnsentProfiles(store)])]);
    const { compare } = (collator ??= new Intl.Collator('ar', { numeric: true }));
    return files
      .filter((file) => file.circleId === circleId && file.status === status)
      .sort((a, b) => compare(a.name, b.name) || (a.id < b.id ? -1 : 1));
  });
}

/** Null for one who is archived or out of reach. */
export const readStudent = (store: Store, id: string): Promise<StudentFile | null> =>
  store.database.read(
    async (reading) => (await readFiles(reading, store, [id])).find(({ status }) => status === 'active') ?? null,
  );

export interface DayCounts {
  students: number;
  marked: number;
  attending: number;
  /** In a lesson or a review. */
  heard: number;
  reviewed: number;
  cancelled: boolean;
}

/** Every student on one day. Only those with something unsent have their histories read. */
async function everyoneOn(reading: Reading, store: Store, date: Day) {
  const recorded = store.outbox.entries
    .get()
    .flatMap(({ student, change }) => (change.date === date && student?.id) || []);
  const changed = new Set([...recorded, ...idsWithUnsentProfiles(store)]);
  const stored = await store.replica.students(reading, [...changed]);
  const states = [...changed].flatMap((id) => withUnsent(store, stored.get(id) ?? null, store.outbox.of(id)) ?? []);
  return [
    ...(await store.replica.everyoneOn(reading, date)).filter(({ id }) => !changed.has(id)),
    ...states.map(({ profile, days }) => ({ ...profile, day: dayIn(days, date) })),
  ];
}

/** By circle id, for the circles whose students this phone holds. */
export function readDayCounts(store: Store, date: Day): Promise<Record<string, DayCounts>> {
  return store.database.read(async (reading) => {
    const byCircle: Record<string, DayCounts> = {};
    for (const { circleId, status, day } of await everyoneOn(reading, store, date)) {
      if (status !== 'active') continue;
      const attendance = attendanceOn(day);
      const attending = attendance !== null && isAttending(attendance.status);
      const counts = (byCircle[circleId] ??= {
        ...{ students: 0, marked: 0, attending: 0, heard: 0, reviewed: 0 },
        cancelled: cancelledDays(circleStateOf(store, circleId)).includes(date),
      });
      counts.students++;
      counts.marked += Number(attendance !== null);
      counts.attending += Number(attending);
      counts.heard += Number(attending && anyHearingOn(day) !== null);
      counts.reviewed += Number(attending && reviewsOn(day).length > 0);
    }
    return byCircle;
  });
}
