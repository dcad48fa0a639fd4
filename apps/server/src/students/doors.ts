// A route that carries no stamp makes its changes here, as a phone would have, and sends them down the one write path.
import type { Student } from '@tasmee/contract';
import { circles, type Session } from '@tasmee/db';
import {
  heardOn,
  moveOf,
  stampTime,
  tallyOf,
  utcDay,
  type Day,
  type Details,
  type EditChange,
  type EnrolChange,
  type MoveChange,
  type PlaceWish,
  type Stamp,
  type StudentChange,
  type StudentState,
} from '@tasmee/rules';
import { and, eq, inArray } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { reachStudentsCircle } from '../access/reach';
import type { Member } from '../accounts/caller';
import { lockCircles } from '../circles/rows';
import { changeFacility } from '../facility/change';
import { found } from '../http/refusal';
import { laterOf } from '../records/baselines';
import { readStates } from '../records/histories';
import { applyAll } from '../records/write';
import type { Services } from '../services';
import { describeStudent, readPupil, type Pupil } from './read';
import { readCurriculum } from './rows';

/** Now, or just after the latest of `stamps`: a phone's clock may be a little ahead. */
export const stampAfter = (now: number, stamps: (Stamp | null | undefined)[]): Stamp =>
  new Date(stamps.reduce((time, stamp) => (stamp ? Math.max(time, stampTime(stamp) + 1) : time), now)).toISOString();

const stampsIn = ({ profile, days, adjustments }: StudentState) => [
  ...Object.values(profile.stamps),
  ...days.map(({ recitation }) => recitation?.enteredAt),
  ...adjustments.map(({ savedAt }) => savedAt),
];

/** Leaves out what is undefined, and clears a parent's name or contact that is null. */
export function detailsOf<Given extends { parentName?: string | null; parentContact?: string | null }>(given: Given) {
  const entries = Object.entries(given).flatMap(([key, value]) => (value === undefined ? [] : [[key, value ?? '']]));
  return Object.fromEntries(entries) as { [Key in keyof Given]: Exclude<Given[Key], null> };
}

export type Enrolment = Omit<EnrolChange, 'type' | 'studentId' | 'date' | 'editedAt'> & { id: string };

/**
 * Enrols all or none, inside `changeFacility`. A student whom an earlier try stored takes the values given now.
 * `edits` follow the enrolments.
 */
export async function enrolStudents(
  tx: Session,
  caller: Member,
  enrolments: readonly Enrolment[],
  { now, date = utcDay(now), edits = [] }: { now: number; date?: Day; edits?: (Partial<Details> & { id: string })[] },
): Promise<void> {
  const { levels } = await readCurriculum(tx, caller.facility);
  for (const { levelId } of enrolments) if (levelId) found(levels.find(({ id }) => id === levelId));
  const earlier = await readStates(
    tx,
    caller.facility.id,
    [...enrolments, ...edits].map(({ id }) => ({ id })),
  );
  const editedAt = stampAfter(now, earlier.flatMap(stampsIn));
  const changes = [
    ...enrolments.map(({ id, ...fields }): EnrolChange => ({
      ...fields,
      type: 'enrol',
      studentId: id,
      date,
      editedAt,
    })),
    ...edits.map(({ id, ...fields }): EditChange => ({ ...fields, type: 'edit', studentId: id, date, editedAt })),
  ];
  await applyAll(tx, caller, changes, now);
}

interface StudentCall extends Pick<Services, 'database' | 'now'> {
  caller: Member;
  params: { id: string };
  body?: { date?: Day; circleId?: string };
}

/** What a route needs to build its changes to one student. */
export class Door {
  /** What every change starts with. Without a date it follows all that the student has done. */
  readonly key: Pick<EditChange, 'studentId' | 'date' | 'editedAt'>;
  private readonly latestDay: Day;

  constructor(
    readonly pupil: Pupil,
    now: number,
    date: Day | undefined,
  ) {
    const { profile, days, adjustments } = pupil.state;
    const done = [...days.filter(heardOn), ...adjustments].map((each) => each.date);
    this.latestDay = done.reduce(laterOf, date ?? utcDay(now));
    this.key = {
      studentId: profile.id,
      date: date ?? this.latestDay,
      editedAt: stampAfter(now, stampsIn(pupil.state)),
    };
  }

  edit(details: Partial<Details>): EditChange[] {
    return Object.keys(details).length > 0 ? [{ ...details, ...this.key, type: 'edit' }] : [];
  }

  /** It is worked out from where the student stands after everything, so it is never dated before that. */
  move(wish: PlaceWish): MoveChange[] {
    const { state, course } = this.pupil;
    if (wish.levelId) found(course.curriculum.levels.find(({ id }) => id === wish.levelId));
    const move = moveOf(tallyOf(state), course, wish);
    return move ? [{ ...move, ...this.key, date: this.latestDay, type: 'move', id: randomUUID() }] : [];
  }
}

/** Runs `work` on a student whom the caller manages, under their circle's lock so that no record arrives meanwhile. */
export function withStudent<Result>(
  call: StudentCall,
  work: (tx: Session, caller: Member, pupil: Pupil) => Promise<Result>,
): Promise<Result> {
  return changeFacility(call, async (tx, caller) => {
    const { circle } = await reachStudentsCircle(tx, { caller, now: call.now }, call.params.id, 'manage');
    const ids = [circle.id, call.body?.circleId ?? circle.id];
    await lockCircles(tx, and(eq(circles.facilityId, caller.facility.id), inArray(circles.id, ids)));
    return work(tx, caller, await readPupil(tx, caller.facility, call.params.id));
  });
}

/** Applies all of the changes or none, and answers with the student. */
export const changeStudent = (call: StudentCall, build: (door: Door) => StudentChange[]): Promise<Student> =>
  withStudent(call, async (tx, caller, pupil) => {
    const now = call.now();
    await applyAll(tx, caller, build(new Door(pupil, now, call.body?.date)), now);
    return describeStudent(tx, caller.facility, call.params.id);
  });
