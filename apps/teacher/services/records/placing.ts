import {
  ayahsOfAll,
  courseOf,
  judgeChange,
  moveOf,
  openingBaseline,
  passagesOf,
  placeStudent,
  standingOf,
  tallyOf,
  union,
  without,
  type AyahSet,
  type Course,
  type Curriculum,
  type Day,
  type Details,
  type Judging,
  type Move,
  type PlaceWish,
  type Placement,
  type RefusalCode,
  NO_REVIEW,
} from '@tasmee/rules';
import type { StudentFile } from './students';

/** Where a student stands, or would stand once a form is saved. */
export type Prospect = Pick<StudentFile, 'level' | 'course' | 'tally' | 'standing'>;

export type Plan = Pick<Details, 'planType' | 'dailyAmount'> & Partial<Pick<Details, 'reviewOnly'>>;

/** What the teacher ticked and unticked. It is kept apart, so that it outlasts a change of start or path. */
export interface Ticks {
  added: AyahSet;
  removed: AyahSet;
}

export const NO_TICKS: Ticks = { added: [], removed: [] };

const hasTicks = ({ added, removed }: Ticks) => added.length + removed.length > 0;
const withTicks = (set: AyahSet, { added, removed }: Ticks) => passagesOf(without(union(set, added), removed));

/** The ticks after the set that they gave was edited. */
export function ticksAfter({ added, removed }: Ticks, shown: AyahSet, edited: AyahSet): Ticks {
  const [more, less] = [without(edited, shown), without(shown, edited)];
  return {
    added: union(without(added, less), without(more, removed)),
    removed: union(without(removed, more), without(less, added)),
  };
}

const prospectOf = (tally: Prospect['tally'], course: Course): Prospect => ({
  level: course.level,
  course,
  tally,
  standing: standingOf(tally, course),
});

export const prospectOfPlacement = (placement: Placement, plan: Plan, curriculum: Curriculum): Prospect =>
  prospectOf(
    openingBaseline(placement),
    courseOf({ reviewOnly: false, reviewPlan: NO_REVIEW, ...plan, levelId: placement.levelId }, curriculum),
  );

/** A new student's wish with its ticks, and where it puts them. */
export function placeNew(asked: PlaceWish, ticks: Ticks, plan: Plan, curriculum: Curriculum) {
  const plain = placeStudent(asked, curriculum);
  if (!plain) return { wish: asked, after: null };
  const { start, direction, juzOrder, cameWith } = plain;
  const memorised = withTicks(ayahsOfAll(cameWith), ticks);
  const wish = hasTicks(ticks) ? { ...asked, start, direction, juzOrder, memorised } : asked;
  const placement = placeStudent(wish, curriculum);
  return { wish, after: placement && prospectOfPlacement(placement, plan, curriculum) };
}

/** A trial follows all that is stored, whatever the clocks say. */
const TRIAL = { id: 'trial', editedAt: '2999-01-01T00:00:00Z' };

type Trial = ({ type: 'move' } & Move) | { type: 'correction'; pages: number; reason: string };

/** What the judge would make of a change, with nothing saved. */
export function tryChange(
  { id, state, course }: StudentFile,
  change: Trial,
  { judging, date, plan }: { judging: Judging; date: Day; plan?: Plan },
): Prospect | RefusalCode {
  const { curriculum } = course;
  const verdict = judgeChange(state, { ...change, ...TRIAL, studentId: id, date }, { ...judging, curriculum });
  if (verdict.outcome === 'refused') return verdict.code;
  const { profile } = verdict.state;
  const reviewWeek = judging.circle(profile.circleId)?.reviewWeek;
  return prospectOf(tallyOf(verdict.state), courseOf({ ...profile, ...plan }, curriculum, reviewWeek));
}

/** The move that a wish with its ticks asks for, if any, and where it leaves the student. */
export function placeAgain(
  student: StudentFile,
  asked: Parameters<typeof moveOf>[2],
  ticks: Ticks,
  context: Parameters<typeof tryChange>[2],
): { move: Move | null; after: Prospect } {
  const { tally, course } = student;
  const plain = moveOf(tally, course, asked);
  const reached = without(union(tally.memorised, ayahsOfAll(plain?.add ?? [])), ayahsOfAll(plain?.remove ?? []));
  const move = hasTicks(ticks) ? moveOf(tally, course, { ...asked, memorised: withTicks(reached, ticks) }) : plain;
  const nothing = { pages: 0, restart: null, add: [], remove: [], level: null };
  const after = tryChange(student, { type: 'move', ...(move ?? nothing) }, context);
  return { move, after: typeof after === 'string' ? student : after };
}
