import type { Directory } from '@tasmee/contract';
import {
  BLANK_CIRCLE,
  inJudgingOrder,
  isCircleChange,
  judgeChange,
  judgeCircleChange,
  type CircleState,
  type Curriculum,
  type Judging,
  type StudentState,
} from '@tasmee/rules';
import type { Store } from '../store';
import { isInForce, type Unsent } from '../store/unsent';

/** A phone holds only the levels in use. `levelId` is a student's, which may have been deleted while they were archived. */
export function curriculumOf({ facility, levels }: Directory, levelId?: string): Curriculum {
  const isGone = levelId !== undefined && !levels.some(({ id }) => id === levelId);
  const gone = { id: levelId!, name: '', sizePages: 1, juz: null, primer: false, removed: true };
  return {
    levels: isGone ? [...levels, gone] : levels,
    levelsFollow: facility?.levelsFollow ?? null,
    juzOrder: facility?.juzOrder ?? [],
  };
}

const changesInForce = (entries: readonly Unsent[]) =>
  inJudgingOrder(entries.filter(isInForce), ({ change }) => change).map(({ change }) => change);

/** What lies in the outbox passed the clock's rules when it was saved, and may predate a restore. */
const ANY_TIME = { now: Infinity, restoredAt: Infinity };

const circleStates = new WeakMap<readonly Unsent[], { pulled: CircleState; state: CircleState }>();

/** With the outbox's changes applied. It is the same object until something in it changes. */
export function circleStateOf(store: Store, circleId: string): CircleState {
  const pulled = store.circleStates.get()[circleId] ?? BLANK_CIRCLE;
  const entries = store.outbox.of(circleId);
  if (entries.length === 0) return pulled;
  if (circleStates.get(entries)?.pulled !== pulled) {
    const state = changesInForce(entries).reduce((before, change) => {
      const verdict = isCircleChange(change) && judgeCircleChange(before, change, { ...store, ...ANY_TIME });
      return verdict && verdict.outcome !== 'refused' ? verdict.state : before;
    }, pulled);
    circleStates.set(entries, { pulled, state });
  }
  return circleStates.get(entries)!.state;
}

export function judgingOf(store: Store, directory: Directory, now: number, levelId?: string): Judging {
  const { mistakePenalty = 0, hesitationPenalty = 0, reviewGradePages = 1 } = directory.facility ?? {};
  return {
    ...{ now, teacherId: store.teacherId, mistakePenalty, hesitationPenalty, reviewGradePages },
    curriculum: curriculumOf(directory, levelId),
    circle(id) {
      const circle = directory.circles.find((each) => each.id === id);
      const reviewWeek = circleStateOf(store, id).reviewWeek?.on ?? false;
      return circle && { audience: circle.audience, studentCount: circle.studentCount, closed: false, reviewWeek };
    },
  };
}

/** The student as the server will hold them once it has `entries`. Null for one whom neither knows. */
export function withUnsent(store: Store, stored: StudentState | null, entries: readonly Unsent[]): StudentState | null {
  const directory = store.directory.get();
  if (!directory) return stored;
  return changesInForce(entries).reduce((state, change) => {
    const judging = { ...judgingOf(store, directory, 0, state?.profile.levelId), ...ANY_TIME };
    const verdict = !isCircleChange(change) && judgeChange(state, change, judging);
    return verdict && verdict.outcome !== 'refused' ? verdict.state : state;
  }, stored);
}
