import {
  addDays,
  baselineBefore,
  courseIn,
  dayIn,
  judgeChange,
  juzLevels,
  moveOf,
  rangeLabel,
  standingOf,
  tallyOf,
  turnOn,
} from '..';

export const dayAt = (index) => addDays('2027-01-01', index);
export const at = (date, time = '10:00') => `${date}T${time}:00+03:00`;

/** '67:1', as an ayah. */
export function ayah(text) {
  const [surah, number] = text.split(':').map(Number);
  return { surah, ayah: number };
}

/** '67:1-67:12', as a passage. */
export const passage = (text) => ({ from: ayah(text.split('-')[0]), to: ayah(text.split('-')[1]) });
export const short = (range) => range && `${range.from.surah}:${range.from.ayah}-${range.to.surah}:${range.to.ayah}`;
export const label = (range) => rangeLabel(range, 'en');

export const level = (id, sizePages, fields = {}) => ({ id, name: id, sizePages, juz: null, primer: false, ...fields });
export const ownLevels = (...sizes) => ({
  levelsFollow: null,
  juzOrder: [],
  levels: sizes.map((size, index) => level(`L${index + 1}`, size)),
});
export const juzCurriculum = (levelsFollow, juzOrder = [], before = []) => ({
  levelsFollow,
  juzOrder,
  levels: [...before, ...juzLevels(levelsFollow).map(({ juz, sizePages }) => level(`J${juz}`, sizePages, { juz }))],
});

export const judgingOf = (curriculum, fields = {}) => ({
  now: Date.parse('2060-01-01'),
  teacherId: 'teacher',
  mistakePenalty: 1,
  hesitationPenalty: 0.5,
  reviewGradePages: 5,
  curriculum,
  circle: () => ({ audience: 'mixed', closed: false, studentCount: 0, reviewWeek: false }),
  ...fields,
});

/** A student to whom changes are made through the real judge. */
export class Pupil {
  private made = 0;

  constructor(fields = {}, curriculum = ownLevels(20, 30)) {
    this.judging = judgingOf(curriculum);
    this.state = null;
    const levelId = curriculum.levelsFollow ? undefined : 'L1';
    const plan = { planType: 'pages', dailyAmount: 1, levelId };
    this.take({ type: 'enrol', circleId: 'circle', name: 'Pupil', gender: 'male', ...plan, ...fields });
  }

  /** The verdict. The state moves on unless it is a refusal. */
  judge({ date = dayAt(0), editedAt = at(date), ...change }, judging = {}) {
    const whole = { id: `change ${++this.made}`, studentId: 'pupil', date, editedAt, ...change };
    const verdict = judgeChange(this.state, whole, { ...this.judging, ...judging });
    if (verdict.outcome !== 'refused') this.state = verdict.state;
    return verdict;
  }

  take(change, judging) {
    const verdict = this.judge(change, judging);
    if (verdict.outcome !== 'applied') throw new Error(`${change.type} was ${verdict.code ?? verdict.outcome}`);
    return this;
  }

  get course() {
    return courseIn(this.state.profile, this.judging);
  }

  get tally() {
    return tallyOf(this.state);
  }

  get standing() {
    return standingOf(this.tally, this.course);
  }

  day(date) {
    return dayIn(this.state.days, date);
  }

  turn(date) {
    return turnOn(this.state, this.course, date);
  }

  /** Passes the day's proposal, as the app sends it. */
  recite(date, fields = {}) {
    const { portion, plannedPages } = this.turn(date);
    const proposal = { ...portion.range, achievedPages: portion.pages, plannedPages, proposed: true };
    return this.take({ type: 'recitation', date, mistakes: 0, hesitations: 0, ...proposal, ...fields });
  }

  review(date, kind, fields = this.turn(date).reviews[kind]) {
    return this.take({ type: 'review', date, kind, pages: 1, mistakes: 0, hesitations: 0, ...fields });
  }

  move(wish, when = {}) {
    return this.take({ type: 'move', ...moveOf(this.tally, this.course, wish), ...when });
  }

  promote(date) {
    return this.take({ type: 'promotion', date, editedAt: at(date, '20:00'), fromLevelId: this.state.profile.levelId });
  }

  /** Sums up the days before `date`, which keeps a long walk quick. */
  forget(date) {
    this.state = { ...this.state, baseline: baselineBefore(this.state, date), days: [] };
  }
}

export const heardDay = (date, fields = {}) =>
  new Pupil().take({ type: 'recitation', date, achievedPages: 1, mistakes: 0, hesitations: 0, ...fields }).day(date);
