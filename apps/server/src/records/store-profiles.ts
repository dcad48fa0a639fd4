import { students, type Session } from '@tasmee/db';
import type { Profile } from '@tasmee/rules';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { endStudentsLinks } from '../chat/links';
import { rowOfProfile } from '../students/rows';
import { idIsTaken } from './guards';
import type { Ledger } from './ledger';
import type { StudentWrite } from './student-write';

export interface Writing {
  facilityId: string;
  version: number;
  now: number;
}

const steps = ({ profiles }: StudentWrite) =>
  profiles.slice(1).map((after, index) => [profiles[index]!, after] as const);

/** A phone that holds the circle, or its archive, then needs the student's whole recent history. */
const entersList = (before: Profile, after: Profile) =>
  before.circleId !== after.circleId || before.status !== after.status;

export async function storeProfiles({ orm }: Session, writes: StudentWrite[], { facilityId, version, now }: Writing) {
  const columns = getTableColumns(students);
  const joins = (student: StudentWrite) =>
    !student.stored || steps(student).some(([before, after]) => entersList(before, after));
  for (const joining of [true, false]) {
    const rows = writes
      .filter((student) => joins(student) === joining)
      .map(({ state }) => {
        const archivedAt = state!.profile.status === 'archived' ? new Date(now) : null;
        return {
          ...rowOfProfile(state!.profile),
          facilityId,
          version,
          ...(joining && { joinedVersion: version, archivedAt }),
        };
      });
    if (!rows[0]) continue;
    const keys = Object.keys(rows[0]) as (keyof typeof columns)[];
    const set = Object.fromEntries(keys.map((key) => [key, sql`excluded.${sql.identifier(columns[key].name)}`]));
    const stored = await orm
      .insert(students)
      .values(rows)
      .onConflictDoUpdate({ target: students.id, set, setWhere: eq(students.facilityId, facilityId) })
      .returning({ id: students.id });
    // Another facility took one of the ids at the same moment.
    if (stored.length < rows.length) throw idIsTaken();
  }
}

/** A link ends with the enrolment, with the contact that it went to, and with its maker's hold on the student. */
export async function revokeLinks(tx: Session, writes: StudentWrite[], { circles }: Ledger, facilityId: string) {
  const teacherOf = ({ circleId }: Profile) => circles.get(circleId)!.teacherId;
  const revokes = ([before, after]: readonly [Profile, Profile]) =>
    after.status === 'archived' ||
    (before.parentContact !== '' && before.parentContact !== after.parentContact) ||
    teacherOf(before) !== teacherOf(after);
  const ids = writes.filter((student) => steps(student).some(revokes)).map(({ id }) => id);
  if (ids.length > 0) await endStudentsLinks(tx, facilityId, ids);
}
