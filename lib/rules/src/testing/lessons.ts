import { blankDay, judgeRecitation, openingBaseline } from '..';

export const context = {
  now: Date.parse('2040-01-01'),
  teacherId: 'teacher',
  plannedPages: 1,
  planType: 'pages',
  weighed: false,
  mistakePenalty: 1,
  hesitationPenalty: 0.5,
};

export const editOn = (date, fields = {}) => ({
  achievedPages: 1,
  mistakes: 0,
  hesitations: 0,
  editedAt: `${date}T10:00:00+03:00`,
  ...fields,
});

export const heardDay = (date, fields = {}) => judgeRecitation(blankDay(date), editOn(date, fields), context).day;

export const historyOf = (days, { adjustments = [], start = { surah: 67, ayah: 1 }, direction = 'forward' } = {}) => ({
  baseline: openingBaseline(0, start, direction),
  days,
  adjustments,
});

export const courseWith = (fields = {}) => ({
  planType: 'pages',
  weighed: false,
  dailyAmount: 1,
  reviewOnly: false,
  levelPages: 20,
  isLastLevel: false,
  ...fields,
});
