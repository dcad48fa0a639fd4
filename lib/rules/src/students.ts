import type { PlanType } from './amounts';
import type { Day } from './days';
import type { Ayah, Passage } from './mushaf/ayahs';
import type { Path } from './mushaf/paths';
import type { StudentDay } from './records';
import type { Stamp } from './stamps';
import type { Baseline } from './tally';
import type { Gender } from './teaching';

/** Pages of review for each day. 0 means none. */
export interface ReviewPlan {
  recentPages: number;
  olderPages: number;
}

/** What a teacher edits in place. */
export interface Details {
  circleId: string;
  status: 'active' | 'archived';
  name: string;
  gender: Gender;
  parentName: string;
  parentContact: string;
  planType: PlanType;
  dailyAmount: number;
  reviewOnly: boolean;
  reviewPlan: ReviewPlan;
}

/** Where a student stood at enrolment. Later changes to it are adjustments. */
export interface Origin extends Path {
  start: Ayah;
  openingPages: number;
  cameWith: Passage[];
}

/** The details that merge as one, each by its own stamp. */
export const DETAIL_FIELDS = {
  circleId: ['circleId'],
  status: ['status'],
  name: ['name'],
  gender: ['gender'],
  parentName: ['parentName'],
  parentContact: ['parentContact'],
  plan: ['planType', 'dailyAmount'],
  reviewOnly: ['reviewOnly'],
  reviewPlan: ['reviewPlan'],
} as const satisfies Record<string, readonly (keyof Details)[]>;
export type DetailField = keyof typeof DETAIL_FIELDS;

/** `level` is the last change of level of any kind, and `placement` the last that was no promotion. */
export type StampedField = DetailField | 'enrolment' | 'level' | 'placement';

export interface Profile extends Details, Origin {
  id: string;
  levelId: string;
  enrolledOn: Day;
  levelStartedAt: Day;
  /** When each field was last edited, if it was. */
  stamps: Partial<Record<StampedField, Stamp>>;
}

export const ADJUSTMENT_KINDS = ['correction', 'promotion', 'portion', 'memorised', 'weak_page'] as const;
export type AdjustmentKind = (typeof ADJUSTMENT_KINDS)[number];

/** Where new lessons start afresh, and on which path. */
export interface Restart extends Path {
  from: Ayah;
}

/** A dated change of position, portion or what is memorised that is no lesson. It is never edited. */
export interface Adjustment {
  id: string;
  kind: AdjustmentKind;
  date: Day;
  /** Its turn among the day's changes. Without one, it comes before the day's lesson. */
  savedAt: Stamp | null;
  /** Signed. A promotion takes off the size of the level that it leaves. */
  pages: number;
  restart: Restart | null;
  add: Passage[];
  remove: Passage[];
  /** For `weak_page`: what to hear as the next older review, or null to take it back. */
  review: Passage | null;
  reason: string;
  fromLevelId: string | null;
  fromLevelName: string | null;
  toLevelName: string | null;
  teacherId: string;
  createdAt: string;
}

/** Both lists are in the order in which they take effect. What is dated before the baseline is already in it. */
export interface History {
  baseline: Baseline;
  days: readonly StudentDay[];
  adjustments: readonly Adjustment[];
}

/** All that the rules know of a student. It is replaced, never changed in place. */
export interface StudentState extends History {
  profile: Profile;
}

export const savedTime = ({ savedAt }: Adjustment): number => (savedAt ? Date.parse(savedAt) : 0);

/** By day, then by when they were saved, whatever order they arrived in. Those without a stamp keep their order. */
export const inOrderOfEffect = (adjustments: readonly Adjustment[]): Adjustment[] =>
  [...adjustments].sort((a, b) => {
    if (a.date !== b.date) return a.date < b.date ? -1 : 1;
    return savedTime(a) - savedTime(b) || (a.savedAt ? (a.id < b.id ? -1 : 1) : 0);
  });
