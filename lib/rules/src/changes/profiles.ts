import { isDailyAmount } from '../amounts';
import { LIMITS } from '../limits';
import { placeStudent } from '../placement';
import { NO_REVIEW } from '../review';
import { stampTime, type Stamp } from '../stamps';
import {
  DETAIL_FIELDS,
  inOrderOfEffect,
  type Adjustment,
  type DetailField,
  type Details,
  type Profile,
  type StudentState,
} from '../students';
import { BEFORE_ALL_DAYS, openingBaseline } from '../tally';
import { mayEnrol } from '../teaching';
import { isAhead, isSameValue, predatesRestore } from './timing';
import {
  applied,
  refused,
  type EditChange,
  type EnrolChange,
  type Judging,
  type RefusalCode,
  type ReinstateChange,
  type Verdict,
} from './types';

const FIELDS = Object.keys(DETAIL_FIELDS) as DetailField[];

const isLater = (stamp: Stamp | undefined, than: Stamp | undefined) =>
  stamp !== undefined && (than === undefined || stampTime(stamp) > stampTime(than));

/** Field by field, the later stamp wins. `lost` is set where a field that was sent holds something else. */
function mergeDetails(profile: Profile, details: Partial<Details>, stampOf: (field: DetailField) => Stamp | undefined) {
  let [merged, lost] = [profile, false];
  for (const field of FIELDS) {
    const keys = DETAIL_FIELDS[field].filter((key) => details[key] !== undefined);
    if (keys.length === 0) continue;
    if (isLater(stampOf(field), profile.stamps[field])) {
      const values = Object.fromEntries(keys.map((key) => [key, details[key]]));
      merged = { ...merged, ...values, stamps: { ...merged.stamps, [field]: stampOf(field) } };
    } else lost ||= keys.some((key) => !isSameValue(details[key], profile[key]));
  }
  return { merged, lost };
}

function profileRefusal(after: Profile, before: Profile | undefined, judging: Judging): RefusalCode | null {
  if (!isDailyAmount(after.planType, after.dailyAmount)) return `daily_${after.planType}`;
  const circle = judging.circle(after.circleId);
  if (!circle) return 'not_found';
  const level = judging.curriculum.levels.find(({ id }) => id === after.levelId);
  if (!level) return 'level_is_gone';
  if (after.status === 'archived') return null;
  const enters = before?.status !== 'active' || before.circleId !== after.circleId;
  if (enters && circle.closed) return 'circle_is_closed';
  if (enters && circle.studentCount >= LIMITS.studentsInCircle) return 'circle_full';
  if (enters && level.removed) return 'level_is_gone';
  const isNewThere = enters || before.gender !== after.gender;
  return isNewThere && !mayEnrol(circle.audience, after.gender) ? 'not_for_audience' : null;
}

function withProfile(state: StudentState | null, profile: Profile, judging: Judging): Verdict<StudentState> {
  if (state?.profile === profile) return applied(state);
  const code = profileRefusal(profile, state?.profile, judging);
  if (code) return refused(code);
  return applied({
    baseline: state?.baseline ?? openingBaseline(profile),
    days: [],
    adjustments: [],
    ...state,
    profile,
  });
}

export function judgeEdit(state: StudentState, edit: EditChange, judging: Judging): Verdict<StudentState> {
  if (isAhead(edit.editedAt, judging)) return refused('clock_ahead');
  const { merged, lost } = mergeDetails(state.profile, edit, () => edit.editedAt);
  const verdict = withProfile(state, merged, judging);
  return verdict.outcome === 'applied' && lost ? { ...verdict, outcome: 'superseded' } : verdict;
}

/** A later enrolment of the same student is a form that was sent again, and stores what it holds now. */
export function judgeEnrolment(
  state: StudentState | null,
  change: EnrolChange,
  judging: Judging,
): Verdict<StudentState> {
  const { studentId: id, date, editedAt, circleId, name, gender, planType, dailyAmount } = change;
  if (state && !isLater(editedAt, state.profile.stamps.enrolment)) return applied(state);
  if (isAhead(editedAt, judging)) return refused('clock_ahead');
  const placement = placeStudent(change, judging.curriculum);
  if (!placement) return refused(change.levelId ? 'level_is_gone' : 'level_needed');
  const { parentName = '', parentContact = '', reviewOnly = false, reviewPlan = NO_REVIEW } = change;
  const details = { circleId, name, gender, planType, dailyAmount, parentName, parentContact, reviewOnly, reviewPlan };

  if (!state) {
    const dates = { enrolledOn: date, levelStartedAt: date, stamps: { enrolment: editedAt } };
    return withProfile(null, { id, status: 'active', ...details, ...placement, ...dates }, judging);
  }
  const { merged } = mergeDetails(state.profile, details, () => editedAt);
  const profile = { ...merged, stamps: { ...merged.stamps, enrolment: editedAt } };
  const hasHistory = state.baseline.before > BEFORE_ALL_DAYS || state.days.length + state.adjustments.length > 0;
  if (hasHistory) return withProfile(state, profile, judging);
  return withProfile({ ...state, baseline: openingBaseline(placement) }, { ...profile, ...placement }, judging);
}

/** The levels left by those promotions among `own` that `others` lacks. */
function levelsLeft(own: readonly Adjustment[], others: readonly Adjustment[]) {
  const shared = new Set(others.map(({ id }) => id));
  return new Set(own.filter(({ id, kind }) => kind === 'promotion' && !shared.has(id)).map((each) => each.fromLevelId));
}

export function judgeReinstatement(
  state: StudentState | null,
  change: ReinstateChange,
  judging: Judging,
): Verdict<StudentState> {
  const sent = { ...change.profile, id: change.studentId };
  if (Object.values(sent.stamps).some((stamp) => isAhead(stamp, judging))) return refused('clock_ahead');
  let profile = state ? mergeDetails(state.profile, sent, (field) => sent.stamps[field]).merged : sent;
  // After a restore, another phone may have promoted from the same level, or from the next one too.
  const leftHere = levelsLeft(state?.adjustments ?? [], change.adjustments);
  const leftThere = levelsLeft(change.adjustments, state?.adjustments ?? []);
  const isFurther = leftThere.has(profile.levelId) && !leftHere.has(sent.levelId);
  if (state && (isFurther || (isLater(sent.stamps.level, profile.stamps.level) && !leftHere.has(sent.levelId)))) {
    const { levelId, levelStartedAt, stamps } = sent;
    const { level, placement } = stamps;
    profile = { ...profile, levelId, levelStartedAt, stamps: { ...profile.stamps, level, placement } };
  }
  const verdict = withProfile(state, profile, judging);
  if (verdict.outcome === 'refused') return verdict;

  const known = new Set(verdict.state.adjustments.map(({ id }) => id));
  const missing = [...new Map(change.adjustments.map((each) => [each.id, each])).values()]
    .filter(({ id, kind, fromLevelId }) => !known.has(id) && !(kind === 'promotion' && leftHere.has(fromLevelId)))
    .map((each) => (predatesRestore(each.createdAt, judging) ? each : { ...each, teacherId: judging.teacherId }));
  if (missing.length === 0) return verdict;
  return applied({ ...verdict.state, adjustments: inOrderOfEffect([...verdict.state.adjustments, ...missing]) });
}
