import type { AttendanceRecord, RecitationRecord } from '@tasmee/contract';
import type { Session } from '@tasmee/db';
import {
  judgeMark,
  judgeRecitation,
  lessonOn,
  measureOf,
  mergeDays,
  rangesByDay,
  utcDay,
  type Course,
  type Day,
  type EditContext,
  type History,
  type MarkEdit,
  type RecitationEdit,
  type StudentDay,
  type Verdict,
} from '@tasmee/rules';
import type { Member } from '../accounts/caller';
import { pushPraise, writePraise } from '../chat/praise';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { courseOfRow, readLadder } from '../students/rows';
import { keepBaselines } from './baselines';
import { baselineFor, readHistories } from './histories';
import { openPages, writePages, type Page } from './ledger';
import { attendanceRecordOf, lacksRange, recitationRecordOf } from './replies';

type Keyed<Edit> = Edit & { studentId: string; date: Day };

/** A record that was malformed travels as its refusal, so that results keep the order sent. */
export interface Batch {
  attendance: (Keyed<MarkEdit> | Refusal)[];
  recitations: (Keyed<RecitationEdit> | Refusal)[];
}

export type Outcome<Stored> = { outcome: 'applied' | 'superseded'; record: Stored } | Refusal;

interface Outcomes {
  attendance: Outcome<AttendanceRecord>[];
  recitations: Outcome<RecitationRecord>[];
}

const wellFormed = <Edit>(edits: (Edit | Refusal)[]) =>
  edits.filter((edit): edit is Edit => !(edit instanceof Refusal));

const earliest = (dates: Iterable<Day>) => [...dates].reduce((first, date) => (date < first ? date : first));

/** The app sends plan and range with every record. History is read only for students whose records lack them. */
async function readPasts(tx: Session, { facility }: Member, pages: Map<string, Page>, batch: Batch) {
  const since = new Map<Page, Day>();
  const need = (page: Page | undefined, date: Day) =>
    page && since.set(page, earliest([date, since.get(page) ?? date]));
  for (const edit of wellFormed(batch.attendance)) {
    if (edit.plannedPages === undefined) need(pages.get(edit.studentId), edit.date);
  }
  for (const edit of wellFormed(batch.recitations)) {
    const page = pages.get(edit.studentId);
    const stored = page?.days.get(edit.date)?.recitation;
    if (edit.plannedPages === undefined || lacksRange(edit) || (stored && lacksRange(stored))) need(page, edit.date);
  }

  const pasts = new Map<Page, { history: History; course: Course }>();
  if (since.size === 0) return pasts;
  for (const edit of [...wellFormed(batch.attendance), ...wellFormed(batch.recitations)]) {
    const page = pages.get(edit.studentId);
    if (page && since.has(page)) need(page, edit.date);
  }
  const ladder = await readLadder(tx, facility.id);
  const starts = [...since].map(([{ student }, date]) => ({ id: student.id, baseline: baselineFor(student, date) }));
  const histories = await readHistories(tx, facility.id, starts);
  [...since.keys()].forEach((page, index) => {
    pasts.set(page, { history: histories[index]!, course: courseOfRow(page.student, ladder, facility.levelsFollow) });
  });
  return pasts;
}

async function writeIn(tx: Session, caller: Member, batch: Batch, now: number) {
  const { facility, teacher } = caller;
  const pages = await openPages(tx, caller, [...wellFormed(batch.attendance), ...wellFormed(batch.recitations)], now);
  if (!pages) return null;
  const pasts = await readPasts(tx, caller, pages, batch);

  function judge<Edit extends { plannedPages?: number }>(
    edit: Keyed<Edit> | Refusal,
    rule: (day: StudentDay, edit: Edit, context: EditContext) => Verdict,
  ) {
    if (edit instanceof Refusal) return edit;
    const page = pages?.get(edit.studentId);
    if (!page) return new Refusal('not_found');
    const past = pasts.get(page);
    const plannedPages = edit.plannedPages ?? lessonOn(past!.history, past!.course, edit.date).plannedPages;
    const { planType, weighed } = measureOf(page.student.planType, facility.levelsFollow);
    const { mistakePenalty, hesitationPenalty } = facility;
    const context = { now, teacherId: teacher.id, plannedPages, planType, weighed, mistakePenalty, hesitationPenalty };

    const before = page.day(edit.date);
    const verdict = rule(before, edit, context);
    if (verdict.outcome === 'refused') return new Refusal(verdict.code, { about: page.student.gender });
    const day = { ...before, ...verdict.day };
    if (verdict.day !== before) {
      page.days.set(day.date, day);
      page.changed.add(day.date);
      if (past) past.history = { ...past.history, days: mergeDays(past.history.days, [day]) };
    }
    return { outcome: verdict.outcome, page, day };
  }

  const marks = batch.attendance.map((edit) => judge(edit, judgeMark));
  const recitations = batch.recitations.map((edit) => judge(edit, judgeRecitation));

  const changed = [...pages.values()].filter((page) => page.changed.size > 0);
  if (changed.length > 0) {
    await writePages(tx, caller, changed);
    const written = changed.map(({ student, changed: dates, version }) => ({
      student,
      version,
      date: earliest(dates),
    }));
    await keepBaselines(tx, facility.id, written, utcDay(now));
  }

  const ranges = new Map([...pasts].map(([page, { history }]) => [page, rangesByDay(history)]));
  const outcomes: Outcomes = {
    attendance: marks.map((result) =>
      result instanceof Refusal ? result : { outcome: result.outcome, record: attendanceRecordOf(result.day) },
    ),
    recitations: recitations.map((result) => {
      if (result instanceof Refusal) return result;
      const { outcome, page, day } = result;
      const derived = lacksRange(day.recitation!) ? ranges.get(page)?.get(day.date) : undefined;
      return { outcome, record: recitationRecordOf(day, derived) };
    }),
  };
  const applied = wellFormed(outcomes.recitations).filter(({ outcome }) => outcome === 'applied');
  const praised = applied.map(({ record }) => record).filter(({ praise, deleted }) => praise && !deleted);
  return { outcomes, notifications: await writePraise(tx, caller, praised) };
}

/** The one way in for attendance and recitation. Each record is judged on its own, attendance first. */
export async function writeRecords(
  call: Pick<Services, 'database' | 'now' | 'logger'> & { caller: Member },
  batch: Batch,
): Promise<Outcomes> {
  const { database, now, caller } = call;
  for (;;) {
    const written = await database.transaction((tx) => writeIn(tx, caller, batch, now()));
    if (!written) continue;
    await pushPraise(call, written.notifications);
    return written.outcomes;
  }
}
