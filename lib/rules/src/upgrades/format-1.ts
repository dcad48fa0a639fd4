import { toPages } from '../amounts';
import { courseOf } from '../course';
import { addDays, type Day } from '../days';
import { nextAyah } from '../lessons';
import { ladderOf, rungAt, type Curriculum } from '../levels';
import { passagesOf, union, WHOLE_QURAN, without, type AyahSet } from '../mushaf/ayah-sets';
import { AYAH_COUNT, isSameAyah, SURAH_COUNT, type Ayah, type Direction, type Passage } from '../mushaf/ayahs';
import { ayahsBefore, orderOf, pathFor, type Path } from '../mushaf/paths';
import { creditedPages, rangeOf, type Mark, type Recitation, type Review, type StudentDay } from '../records';
import { NO_REVIEW } from '../review';
import { stampTime } from '../stamps';
import { inOrderOfEffect, type Adjustment, type Origin, type Profile, type StudentState } from '../students';
import { openingBaseline, tallyOf } from '../tally';
import { replayFirstFormat, type FirstBookmark } from './format-1-ranges';

// What the server and a phone stored of a student in format 1, and how it becomes what they store now.

type FirstReview = Pick<Review, 'kind' | 'pages' | 'mistakes' | 'hesitations' | 'from' | 'to'>;
type NewInLesson = 'plannedReviewPages' | 'marks' | 'enteredAt' | 'dailyPages' | 'proposed' | 'rangeDerived' | 'primer';
export type FirstRecitation = Omit<Recitation, NewInLesson> & { reviews: FirstReview[] };

export interface FirstDay {
  date: Day;
  mark: Omit<Mark, 'plannedReviewPages'> | null;
  recitation: FirstRecitation | null;
}

export type FirstAdjustment = Omit<Adjustment, 'savedAt' | 'restart' | 'add' | 'remove' | 'review' | 'fromLevelId'> & {
  restart: { from: Ayah; direction: Direction } | null;
};

export interface FirstStudent {
  profile: Omit<Profile, 'reviewPlan' | 'juzOrder' | 'openingPages' | 'cameWith' | 'stamps'>;
  /** The server has the whole history, so its baseline is the opening one. */
  baseline: { before: Day; units: number; bookmark: FirstBookmark };
  days: readonly FirstDay[];
  adjustments: readonly FirstAdjustment[];
}

/** Its reviews become records of their own, with the grades that they had. `derived` is the range that its amount gave. */
export function upgradeDay({ date, mark, recitation }: FirstDay, derived?: Passage): StudentDay {
  const day = { date, mark: mark && { plannedReviewPages: 0, ...mark }, clearedMark: null };
  if (!recitation) return { ...day, recitation: null, reviews: [] };
  const { reviews, ...lesson } = recitation;
  const { plannedPages, mistakePenalty, hesitationPenalty, deleted, enteredOn, editedAt, teacherId } = lesson;
  const added = { plannedReviewPages: 0, marks: [], enteredAt: editedAt };
  const shared = { ...added, plannedPages, mistakePenalty, hesitationPenalty, deleted, enteredOn, editedAt, teacherId };
  const ends = (range: Passage | null) => ({ from: range?.from ?? null, to: range?.to ?? null });
  const plain = {
    dailyPages: plannedPages,
    proposed: false,
    rangeDerived: !rangeOf(lesson) && !!derived,
    primer: false,
  };
  const passed = { repeat: false, unprepared: false, reviewGradePages: 1, recentPages: 0 };
  // A phone that pulled from a newer server holds that server's fields too, and they stay.
  return {
    ...day,
    recitation: { ...added, ...plain, ...lesson, ...ends(rangeOf(lesson) ?? derived ?? null) },
    reviews: reviews.map((review) => ({ ...shared, ...passed, ...review })),
  };
}

const justAfter = (lesson: Recitation, time = 0) =>
  new Date(Math.max(time, stampTime(lesson.enteredAt) + 1)).toISOString();

function upgradeAdjustment(
  old: FirstAdjustment,
  days: readonly StudentDay[],
  pathFrom: (from: Ayah, direction: Direction) => Path,
): Adjustment {
  const restart = old.restart && { from: old.restart.from, ...pathFrom(old.restart.from, old.restart.direction) };
  const adjustment = { ...old, restart, savedAt: null, add: [], remove: [], review: null, fromLevelId: null };
  // A portion that was set after the day's lesson was dated the day after.
  const eve =
    restart && old.date > old.createdAt.slice(0, 10) && days.find(({ date }) => date === addDays(old.date, -1));
  if (!eve || creditedPages(eve) === 0) return adjustment;
  return { ...adjustment, date: eve.date, savedAt: justAfter(eve.recitation!, Date.parse(old.createdAt)) };
}

/** Sets the next portion to `from`, and takes what was passed from there on out of the memorised set, to be learnt again. */
function keepNextAyah(state: StudentState, from: Ayah): Adjustment {
  const { bookmark, memorised } = tallyOf(state);
  const order = orderOf(bookmark);
  const lastLesson = state.days.findLast((day) => creditedPages(day) > 0);
  const latest = state.adjustments.at(-1);
  const date = [state.baseline.before, state.profile.enrolledOn, lastLesson?.date ?? '', latest?.date ?? '']
    .sort()
    .at(-1)!;
  const after = latest?.savedAt ? stampTime(latest.savedAt) + 1 : 0;
  const savedAt = lastLesson?.date === date ? justAfter(lastLesson.recitation!, after) : null;
  return {
    id: `${state.profile.id.slice(0, 27)}c00000000`,
    ...{ kind: 'portion', date, savedAt, pages: 0, add: [], review: null, reason: '' },
    restart: { from, direction: bookmark.direction, juzOrder: bookmark.juzOrder },
    remove: passagesOf(union([...order.run(memorised, order.placeOf(from))])),
    ...{ fromLevelId: null, fromLevelName: null, toLevelName: null },
    teacherId: latest?.teacherId ?? lastLesson?.recitation?.teacherId ?? state.profile.id,
    createdAt: savedAt ?? `${date}T00:00:00.000Z`,
  };
}

/**
 * Lessons keep their ayahs and the student their next one. Where levels follow the mushaf, the path before that ayah is
 * memorised and gives the level. Elsewhere the level and position stay.
 */
export function upgradeStudent(old: FirstStudent, curriculum: Curriculum): StudentState {
  const { before, units, bookmark: first } = old.baseline;
  const isSince = ({ date }: { date: Day }) => date >= before;
  const { ranges, bookmark } = replayFirstFormat(first, old.days.filter(isSince), old.adjustments.filter(isSince));
  const follows = curriculum.levelsFollow !== null;
  // An-Nas was where everyone started by default, and going forward from it would credit a beginner with the Quran.
  const pathFrom = (from: Ayah | null, direction: Direction): Path =>
    follows && from?.surah === SURAH_COUNT && isSameAyah(from, old.profile.start)
      ? { direction: 'backward', juzOrder: [] }
      : pathFor({ direction }, from ?? undefined, { ...curriculum, juzOrder: [] });

  const days = old.days.map((day) => upgradeDay(day, ranges.get(day.date)));
  const adjustments = inOrderOfEffect(old.adjustments.map((each) => upgradeAdjustment(each, days, pathFrom)));
  const path = pathFrom(first.next, first.direction);
  const stateFrom = (cameWith: AyahSet, levelId = old.profile.levelId): StudentState => {
    const origin: Origin = {
      ...path,
      start: first.next ?? old.profile.start,
      openingPages: toPages(units),
      cameWith: passagesOf(cameWith),
    };
    const opening = openingBaseline(origin);
    const baseline = {
      ...opening,
      before,
      bookmark: { ...opening.bookmark, next: first.next, remainder: first.remainder },
    };
    return {
      profile: { ...old.profile, ...origin, levelId, reviewPlan: NO_REVIEW, stamps: {} },
      baseline,
      days,
      adjustments,
    };
  };

  const recited = tallyOf(stateFrom([]));
  const next = bookmark.next ?? recited.bookmark.next;
  const learntBy = (on: Path, ayah: Ayah | null) => (ayah ? ayahsBefore(on, ayah) : WHOLE_QURAN);
  let state = stateFrom(path.direction === 'backward' ? learntBy(path, first.next) : []);
  if (follows) {
    const place = next ? orderOf(recited.bookmark).placeOf(next) : AYAH_COUNT;
    const rung = rungAt(ladderOf(curriculum, recited.bookmark), place);
    state = stateFrom(without(learntBy(recited.bookmark, next), recited.memorised), rung?.level.id);
  }
  const proposed = nextAyah(tallyOf(state), courseOf(state.profile, curriculum));
  if (!next || (proposed && isSameAyah(proposed, next))) return state;
  return { ...state, adjustments: [...adjustments, keepNextAyah(state, next)] };
}
