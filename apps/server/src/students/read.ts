import type { Facility, Student } from '@tasmee/contract';
import { students, type Session } from '@tasmee/db';
import { courseOf, passagesOf, standingOf, tallyOf, type Course, type StudentState } from '@tasmee/rules';
import { and, asc, eq } from 'drizzle-orm';
import { found } from '../http/refusal';
import { readCircleStates } from '../records/circle-states';
import { AFTER_ALL_DAYS, readStates } from '../records/histories';
import { readCurriculum } from './rows';

/** A circle's active students, by name. */
export const readActiveRows = ({ orm }: Session, facilityId: string, circleId: string) =>
  orm
    .select({ id: students.id, name: students.name, gender: students.gender, reviewOnly: students.reviewOnly })
    .from(students)
    .where(and(eq(students.facilityId, facilityId), eq(students.circleId, circleId), eq(students.status, 'active')))
    .orderBy(asc(students.name), asc(students.id));

export interface Pupil {
  state: StudentState;
  course: Course;
}

/** Students from their latest baseline on, each with their course. Read them at one moment, or under the lock. */
export async function readPupils(session: Session, facility: Facility, rows: readonly { id: string }[]) {
  if (rows.length === 0) return [];
  const curriculum = await readCurriculum(session, facility);
  const states = await readStates(session, facility.id, rows);
  const circleIds = [...new Set(states.map(({ profile }) => profile.circleId))];
  const circles = await readCircleStates(session, circleIds, AFTER_ALL_DAYS);
  return states.map((state): Pupil => {
    const { reviewWeek } = circles.get(state.profile.circleId)!;
    return { state, course: courseOf(state.profile, curriculum, reviewWeek?.on) };
  });
}

export const readPupil = async (session: Session, facility: Facility, id: string): Promise<Pupil> =>
  found((await readPupils(session, facility, [{ id }]))[0]);

function studentOf({ state, course }: Pupil): Student {
  const { openingPages, cameWith, stamps, ...profile } = state.profile;
  const tally = tallyOf(state);
  const standing = standingOf(tally, course);
  const { positionPages, levelPages, progressPct, daysLeft, canPromote, completed } = standing;
  const { memorisedPages, plannedPages, nextPortion, nextReviews, roundsDone } = standing;
  return {
    ...profile,
    start: state.adjustments.findLast(({ restart }) => restart)?.restart?.from ?? profile.start,
    direction: tally.bookmark.direction,
    juzOrder: [...tally.bookmark.juzOrder],
    levelName: course.level.name,
    memorised: passagesOf(tally.memorised),
    ...{ positionPages, levelPages, progressPct, daysLeft, canPromote, completed },
    ...{ memorisedPages, plannedPages, nextPortion, nextReviews, roundsDone },
  };
}

/** Students as the API shows them, with where each stands. */
export const describeStudents = async (session: Session, facility: Facility, rows: readonly { id: string }[]) =>
  (await readPupils(session, facility, rows)).map(studentOf);

export const describeStudent = async (session: Session, facility: Facility, id: string): Promise<Student> =>
  studentOf(await readPupil(session, facility, id));
