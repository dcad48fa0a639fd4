import {
  describeProblem,
  enrolment,
  type Circle,
  type Enrolment,
  type ListedStudent,
  type Reader,
  type RosterResult,
} from '@tasmee/contract';
import { defaultStudentGender, mayEnrol, utcDay, withListDefaults, type Day } from '@tasmee/rules';
import { randomUUID } from 'node:crypto';
import { reachCircle } from '../access/reach';
import type { Member } from '../accounts/caller';
import { changeFacility } from '../facility/change';
import { readLevels } from '../facility/lists';
import type { Handlers } from '../http/handlers';
import { found, parsed, Refusal } from '../http/refusal';
import type { Services } from '../services';
import { checkRoom, enrolStudents } from '../students/enrol';
import { newcomersOf } from './newcomers';
import { readClassList, type ClassList } from './read';

type CircleCall = Services & { caller: Member; reader: Reader; params: { id: string } };

function replyOf({ students, skipped, sheet }: ClassList, reader: Reader): RosterResult {
  const worded = skipped.map(({ row, skip }) => ({
    row,
    message: describeProblem(skip.key, reader, skip.details).message,
  }));
  return { students, skipped: worded.sort((a, b) => a.row - b.row), sheet };
}

function withinAudience(list: ClassList, { audience }: Circle): ClassList {
  const fits = ({ gender }: ListedStudent) => !gender || mayEnrol(audience, gender);
  const key = audience === 'male' ? 'row_males_only' : 'row_females_only';
  const others = list.students
    .filter((student) => !fits(student))
    .map(({ row, name }) => ({ row, skip: new Refusal(key, { values: { name } }) }));
  return { ...list, students: list.students.filter(fits), skipped: [...list.skipped, ...others] };
}

/** A row that still lacks something stops the whole import, by its number. */
function completed(student: ListedStudent, reader: Reader): Enrolment {
  try {
    return parsed(enrolment, student);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { message, field } = describeProblem(error.key, reader, error.details);
    throw new Refusal('roster_row', { field, values: { row: student.row, message } });
  }
}

function enrolNewcomers(call: CircleCall, list: ClassList<Enrolment>, date: Day = utcDay(call.now())) {
  return changeFacility(call, async (tx, caller) => {
    const reached = await reachCircle(tx, { caller, now: call.now }, call.params.id, 'manage');
    const newcomers = await newcomersOf(tx, reached.circle, list);
    const students = newcomers.students.map((student) => ({
      ...student,
      id: randomUUID(),
      parentName: student.parentName ?? undefined,
      parentContact: student.parentContact ?? undefined,
    }));
    await enrolStudents(tx, caller, reached, students, date);
    return replyOf({ ...newcomers, students }, call.reader);
  });
}

export const rosterHandlers = {
  async importRoster(call) {
    const { database, caller, reader, query } = call;
    const { facility } = caller;
    const reached = await reachCircle(database, call, call.params.id, 'manage');
    const levels = await readLevels(database, facility.id);
    if (query.levelId) found(levels.find(({ id }) => id === query.levelId));

    const read = await readClassList(call.body, levels);
    const gender = query.gender ?? defaultStudentGender(facility.type, reached.circle.audience) ?? undefined;
    const syllabus = { levels, levelsFollow: facility.levelsFollow };
    // Asked for no defaults, a preview shows only what the file says, so that the app can fill in the rest.
    const asRead =
      query.preview && [query.levelId, query.planType, query.dailyAmount, query.gender].every((each) => !each);
    const students = asRead
      ? read.students
      : read.students.map((row) => withListDefaults(row, { ...query, gender }, syllabus));
    const list = await newcomersOf(database, reached.circle, withinAudience({ ...read, students }, reached.circle));
    checkRoom(reached, list.students.length);
    if (query.preview) return replyOf(list, reader);
    return enrolNewcomers(call, { ...list, students: list.students.map((row) => completed(row, reader)) }, query.date);
  },

  enrolMany: (call) => enrolNewcomers(call, { students: call.body.students, skipped: [] }, call.body.date),
} satisfies Handlers;
