import { students, type Session } from '@tasmee/db';
import { managesStudents, tallyOf, utcDay } from '@tasmee/rules';
import { and, asc, eq, inArray } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { circlesInReach, reachCircle, reachStudentsCircle } from '../access/reach';
import type { Member } from '../accounts/caller';
import { changeFacility } from '../facility/change';
import type { Handlers } from '../http/handlers';
import { Refusal } from '../http/refusal';
import { readCircleStates } from '../records/circle-states';
import { AFTER_ALL_DAYS } from '../records/histories';
import { applyAll } from '../records/write';
import type { Services } from '../services';
import { changeStudent, detailsOf, Door, enrolStudents, stampAfter, withStudent } from './doors';
import { describeStudent, describeStudents, readActiveRows, readPupil } from './read';

/** A student's row and history must be read at one moment, or a promotion could show half done. */
const atOneMoment = <Result>({ database }: Services, work: (tx: Session) => Promise<Result>) =>
  database.transaction(work, { snapshot: true });

const readState = (call: Services & { caller: Member; params: { id: string } }) =>
  atOneMoment(call, async (tx) => {
    await reachStudentsCircle(tx, call, call.params.id, 'hear');
    return (await readPupil(tx, call.caller.facility, call.params.id)).state;
  });

const ERASE = `
  with days as (delete from student_days where facility_id = $1 and student_id = $2),
    chat as (delete from messages where facility_id = $1 and (conversation_id = $2 or sender_id = $2)),
    noted as (insert into erasures (facility_id, student_id, circle_id) values ($1, $2, $3)),
    raised as (update circles set version = version + 1 where id = $3)
  delete from students where id = $2`;

export const studentHandlers = {
  listStudents: (call) =>
    atOneMoment(call, async (tx) => {
      const { facility } = call.caller;
      await reachCircle(tx, call, call.params.id, 'hear');
      return describeStudents(tx, facility, await readActiveRows(tx, facility.id, call.params.id));
    }),

  getStudent: (call) =>
    atOneMoment(call, async (tx) => {
      await reachStudentsCircle(tx, call, call.params.id, 'hear');
      return describeStudent(tx, call.caller.facility, call.params.id);
    }),

  listArchivedStudents: (call) =>
    atOneMoment(call, async (tx) => {
      const { caller, query, now } = call;
      const reached = query.circleId
        ? [await reachCircle(tx, call, query.circleId, 'manage')]
        : await circlesInReach(tx, caller, now(), { closedToo: true });
      const circleIds = reached.filter(({ circle }) => managesStudents(circle.access)).map(({ circle }) => circle.id);
      const rows = await tx.orm
        .select({ id: students.id })
        .from(students)
        .where(
          and(
            eq(students.facilityId, caller.facility.id),
            eq(students.status, 'archived'),
            inArray(students.circleId, circleIds),
          ),
        )
        .orderBy(asc(students.name), asc(students.id))
        .limit(query.limit)
        .offset(query.offset);
      return describeStudents(tx, caller.facility, rows);
    }),

  listAdjustments: async (call) => (await readState(call)).adjustments.toReversed(),

  listWeakPlaces: async (call) => tallyOf(await readState(call)).weakPlaces.map(({ cleanPasses, ...place }) => place),

  createStudent: (call) =>
    changeFacility(call, async (tx, caller) => {
      const { id = randomUUID(), date, ...fields } = detailsOf(call.body);
      await enrolStudents(tx, caller, [{ ...fields, id }], { now: call.now(), date });
      return describeStudent(tx, caller.facility, id);
    }),

  updateStudent(call) {
    const { levelId, positionPages, start, direction, juzOrder, memorised, date, ...details } = detailsOf(call.body);
    const wish = { levelId, positionPages, start, direction, juzOrder, memorised };
    return changeStudent(call, (door) => [...door.edit(details), ...door.move(wish)]);
  },

  promoteStudent: (call) =>
    changeStudent(call, ({ key }) => [
      { ...key, type: 'promotion', id: randomUUID(), fromLevelId: call.body.fromLevelId },
    ]),

  archiveStudent: (call) => changeStudent(call, (door) => door.edit({ status: 'archived' })),

  // The level comes first, as nobody can be restored to one that was deleted.
  restoreStudent: (call) =>
    changeStudent(call, (door) => {
      const { status, circleId: own } = door.pupil.state.profile;
      const { levelId, circleId = own } = call.body;
      return status === 'active' ? [] : [...door.move({ levelId }), ...door.edit({ status: 'active', circleId })];
    }),

  correctPosition: (call) =>
    withStudent(call, async (tx, caller, pupil) => {
      const { id = randomUUID(), pages, reason, date } = call.body;
      const now = call.now();
      const { key } = new Door(pupil, now, date);
      const { students: written } = await applyAll(
        tx,
        caller,
        [{ ...key, type: 'correction', id, pages, reason }],
        now,
      );
      return written.get(key.studentId)!.state!.adjustments.find((each) => each.id === id)!;
    }),

  eraseStudent: (call) =>
    withStudent(call, async (tx, caller, { state }) => {
      const { id, circleId, status, name, gender } = state.profile;
      if (status !== 'archived') throw new Refusal('not_archived', { about: gender, values: { name } });
      await tx.query(ERASE, [caller.facility.id, id, circleId]);
    }),

  setReviewWeek: (call) =>
    changeFacility(call, async (tx, caller) => {
      const [circleId, now] = [call.params.id, call.now()];
      const { reviewWeek } = (await readCircleStates(tx, [circleId], AFTER_ALL_DAYS)).get(circleId)!;
      const dated = { date: utcDay(now), editedAt: stampAfter(now, [reviewWeek?.editedAt]) };
      await applyAll(tx, caller, [{ ...dated, type: 'review_week', circleId, on: call.body.reviewOnly }], now);
    }),
} satisfies Handlers;
