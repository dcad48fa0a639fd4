import {
  describeProblem,
  enrolment,
  type Circle,
  type Enrolment,
  type ListedStudent,
  type Reader,
  type RosterResult,
} from '@tasmee/contract';
import {
  defaultStudentGender,
  lacksUnit,
  LIMITS,
  mayEnrol,
  withListDefaults,
  type Curriculum,
  type Day,
  type ListDefaults,
} from '@tasmee/rules';
import { randomUUID } from 'node:crypto';
import { reachCircle } from '../access/reach';
import type { Member } from '../accounts/caller';
import { changeFacility } from '../facility/change';
import type { Handlers } from '../http/handlers';
import { found, parsed, Refusal } from '../http/refusal';
import type { Services } from '../services';
import { detailsOf } from '../students/doors';
import { readCurriculum } from '../students/rows';
import { storeList } from './enrol';
import { refusalOf } from './entry';
import { newcomersOf } from './newcomers';
import { readClassList, type ClassList, type Skip } from './read';
import { levelWarning } from './warnings';

type CircleCall = Services & { caller: Member; reader: Reader; params: { id: string } };
type Try = { date?: Day; withdrawn?: string[] };

function replyOf({ skipped, warnings = [], ...list }: ClassList, reader: Reader): RosterResult {
  const worded = (remarks: Skip[]) =>
    remarks
      .map(({ row, skip }) => ({ row, message: describeProblem(skip.key, reader, skip.details).message }))
      .sort((a, b) => a.row - b.row);
  const rows = new Set(list.students.map(({ row }) => row));
  return { ...list, skipped: worded(skipped), warnings: worded(warnings.filter(({ row }) => rows.has(row))) };
}

function withDefaults(list: ClassList, defaults: ListDefaults, curriculum: Curriculum): ClassList {
  const filled: ClassList = { ...list, students: [], skipped: [...list.skipped] };
  for (const listed of list.students) {
    const student = withListDefaults(listed, defaults, curriculum);
    if (!lacksUnit(listed, student)) filled.students.push(student);
    else filled.skipped.push({ row: listed.row, skip: refusalOf('row_unit', String(listed.dailyAmount)) });
  }
  return filled;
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

function enrolNewcomers(call: CircleCall, list: ClassList<Enrolment>, { date, withdrawn = [] }: Try) {
  return changeFacility(call, async (tx, caller) => {
    const reached = await reachCircle(tx, { caller, now: call.now }, call.params.id, 'manage');
    const newcomers = await newcomersOf(tx, reached.circle, list, withdrawn);
    const rows = newcomers.students.map((student) => ({ ...detailsOf(student), id: student.id ?? randomUUID() }));
    await storeList(tx, caller, { circleId: reached.circle.id, rows, withdrawn, date, now: call.now() });
    return replyOf({ ...newcomers, students: rows }, call.reader);
  });
}

export const rosterHandlers = {
  async importRoster(call) {
    const { database, caller, reader, query } = call;
    const { facility } = caller;
    const reached = await reachCircle(database, call, call.params.id, 'manage');
    const curriculum = await readCurriculum(database, facility);
    const levels = curriculum.levels.filter(({ removed }) => !removed);
    if (query.levelId) found(levels.find(({ id }) => id === query.levelId));

    const read = await readClassList(call.body, { ...curriculum, levels }, query.gender);
    read.warnings = read.students.flatMap((student) => levelWarning(student, curriculum, reader.locale));
    const gender = query.gender ?? defaultStudentGender(facility.type, reached.circle.audience) ?? undefined;
    // Asked for no defaults, a preview shows only what the file says, so that the app can fill in the rest.
    const asRead =
      query.preview && [query.levelId, query.planType, query.dailyAmount, query.gender].every((each) => !each);
    const filled = asRead ? read : withDefaults(read, { ...query, gender }, curriculum);
    const list = await newcomersOf(database, reached.circle, withinAudience(filled, reached.circle));
    if (reached.closed) throw new Refusal('circle_is_closed');
    if (reached.circle.studentCount + list.students.length > LIMITS.studentsInCircle) throw new Refusal('circle_full');
    if (query.preview) return replyOf(list, reader);
    return enrolNewcomers(call, { ...list, students: list.students.map((row) => completed(row, reader)) }, query);
  },

  enrolMany: (call) => enrolNewcomers(call, { students: call.body.students, skipped: [] }, call.body),
} satisfies Handlers;
