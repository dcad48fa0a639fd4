import { students, type Session } from '@tasmee/db';
import { managesStudents, toUnits, utcDay } from '@tasmee/rules';
import { and, asc, eq, inArray } from 'drizzle-orm';
import { circlesInReach, reachCircle, reachStudentsCircle } from '../access/reach';
import { changeFacility } from '../facility/change';
import type { Handlers } from '../http/handlers';
import type { Services } from '../services';
import { editStudent } from './edit';
import { enrolStudents, levelInUse, raiseVersion } from './enrol';
import { describeStudent, describeStudents, readActiveRows, readAdjustments } from './read';
import { readLadder } from './rows';
import { changeLevel, enterCircle, promote, updateStudent } from './update';

/** A student's row and history must be read at one moment, or a promotion could show half done. */
const atOneMoment = <Result>({ database }: Services, work: (tx: Session) => Promise<Result>) =>
  database.transaction(work, { snapshot: true });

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
        .select()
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

  async listAdjustments(call) {
    const { database, caller, params } = call;
    await reachStudentsCircle(database, call, params.id, 'hear');
    return (await readAdjustments(database, caller.facility.id, [params.id])).get(params.id)!.reverse();
  },

  createStudent: (call) =>
    changeFacility(call, async (tx, caller) => {
      const { body, now } = call;
      const reached = await reachCircle(tx, { caller, now }, body.circleId, 'manage');
      const sameAgain = and(eq(students.id, body.id!), eq(students.circleId, body.circleId));
      const [earlier] = body.id ? await tx.orm.select().from(students).where(sameAgain) : [];
      const [row] = earlier ? [earlier] : await enrolStudents(tx, caller, reached, [body], body.date ?? utcDay(now()));
      return describeStudent(tx, caller.facility, row!.id);
    }),

  updateStudent: (call) =>
    editStudent(call, (edit) => updateStudent(edit, call.body).then(() => edit.describe()), call.body.circleId),

  promoteStudent: (call) =>
    editStudent(call, (edit) =>
      promote(edit, call.body.fromLevelId, call.body.date ?? edit.today).then(() => edit.describe()),
    ),

  correctPosition: (call) =>
    editStudent(call, async (edit) => {
      const { id, pages, reason, date = edit.today } = call.body;
      const earlier = (await readAdjustments(edit.tx, edit.row.facilityId, [edit.row.id])).get(edit.row.id);
      return (
        earlier?.find((each) => each.id === id) ??
        edit.adjust({ id, kind: 'correction', date, units: toUnits(pages), reason })
      );
    }),

  archiveStudent: (call) =>
    editStudent(call, async (edit) => {
      await edit.set({ status: 'archived' });
      await edit.revokeLinks();
      return edit.describe();
    }),

  restoreStudent: (call) =>
    editStudent(
      call,
      async (edit) => {
        const { levelId = edit.row.levelId, date = edit.today } = call.body;
        if (edit.row.status === 'archived') {
          levelInUse(await readLadder(edit.tx, edit.row.facilityId), levelId);
          await enterCircle(edit, date);
          await changeLevel(edit, { levelId }, date);
        }
        return edit.describe();
      },
      call.body.circleId,
    ),

  eraseStudent: (call) =>
    editStudent(call, async (edit) => {
      if (edit.row.status !== 'archived') throw edit.refusal('not_archived');
      await edit.tx.query(
        `with days as (delete from student_days where facility_id = $1 and student_id = $2),
          chat as (delete from messages where facility_id = $1 and (conversation_id = $2 or sender_id = $2))
        delete from students where id = $2`,
        [edit.row.facilityId, edit.row.id],
      );
    }),

  setReviewWeek: (call) =>
    changeFacility(call, async (tx, caller) => {
      const { params, body, now } = call;
      await reachCircle(tx, { caller, now }, params.id, 'manage');
      const version = await raiseVersion(tx, caller, [params.id]);
      await tx.orm
        .update(students)
        .set({ reviewOnly: body.reviewOnly, version })
        .where(
          and(
            eq(students.facilityId, caller.facility.id),
            eq(students.circleId, params.id),
            eq(students.status, 'active'),
          ),
        );
    }),
} satisfies Handlers;
