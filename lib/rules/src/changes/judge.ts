import type { Profile, StudentState } from '../students';
import { courseIn, judgeRecord, recordNeedsHistory } from './day-records';
import { judgePosition } from './positions';
import { judgeEdit, judgeEnrolment, judgeReinstatement } from './profiles';
import {
  refused,
  type Change,
  type CircleChange,
  type Judging,
  type RecordChange,
  type StudentChange,
  type Verdict,
} from './types';

/** For each type of change: the right that it takes, and its turn within a batch. */
const TYPES = {
  reinstate: { right: 'manage', turn: 0 },
  enrol: { right: 'manage', turn: 0 },
  mark: { right: 'hear', turn: 1 },
  recitation: { right: 'hear', turn: 2 },
  review: { right: 'hear', turn: 3 },
  edit: { right: 'manage', turn: 4 },
  move: { right: 'manage', turn: 4 },
  correction: { right: 'manage', turn: 4 },
  promotion: { right: 'manage', turn: 4 },
  weak_page: { right: 'hear', turn: 4 },
  cancellation: { right: 'hear', turn: 4 },
  review_week: { right: 'manage', turn: 4 },
} as const satisfies Record<Change['type'], { right: 'hear' | 'manage'; turn: number }>;

/** `hear` is a cover's right too. `manage` is needed of the student's circle and of any that the change names. */
export const rightNeeded = ({ type }: Change): 'hear' | 'manage' => TYPES[type].right;

/** A student exists before their records, and lessons before the promotion that they earn. Otherwise, as sent. */
export const inJudgingOrder = <Item>(items: readonly Item[], changeOf: (item: Item) => Change): Item[] =>
  [...items].sort((a, b) => TYPES[changeOf(a).type].turn - TYPES[changeOf(b).type].turn);

export const isCircleChange = (change: Change): change is CircleChange => !('studentId' in change);

export const isRecordChange = (change: Change): change is RecordChange =>
  change.type === 'mark' || change.type === 'recitation' || change.type === 'review';

/**
 * False where `judgeChange` needs no more of the history than the change's own day. A lesson also needs it when a later
 * day holds one that was only proposed, which the caller knows.
 */
export function needsHistory(
  change: StudentChange,
  profile: Profile,
  judging: Pick<Judging, 'curriculum' | 'circle'>,
): boolean {
  return isRecordChange(change) ? recordNeedsHistory(change, courseIn(profile, judging)) : change.type !== 'edit';
}

/** The one judge of every change to a student, on the phone and on the server. `state` is null for an unknown one. */
export function judgeChange(
  state: StudentState | null,
  change: StudentChange,
  judging: Judging,
): Verdict<StudentState> {
  if (change.type === 'enrol') return judgeEnrolment(state, change, judging);
  if (change.type === 'reinstate') return judgeReinstatement(state, change, judging);
  if (!state) return refused('not_found');
  if (change.type === 'edit') return judgeEdit(state, change, judging);
  return isRecordChange(change) ? judgeRecord(state, change, judging) : judgePosition(state, change, judging);
}
