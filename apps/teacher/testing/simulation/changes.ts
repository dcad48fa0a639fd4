import { addDays, ATTENDANCE_STATUSES, moveOf, portionOfAmount, REVIEW_KINDS, turnOn } from '@tasmee/rules';
import { PLANS } from './world';

// What a teacher may save. Each gives the changes of one save, from the students' files as the phone shows them.

const someDate = (random, today) => addDays(today, random.pick([0, 0, 0, 0, 0, 0, -1, -1, 1, -random.between(2, 62)]));

/** Every save differs from every other, so that it can be told wherever it ends up. */
const serial = (world) => (world.saves = (world.saves ?? 0) + 1);
const slips = (number) => ({ mistakes: 1 + (number % 50), hesitations: Math.floor(number / 50) });

const wordMarks = (random, range) =>
  range && random.chance(0.25) ? [{ ...range.from, word: 1, kind: 'mistake' }] : [];

function lesson(world, file, date) {
  const { random } = world;
  const number = serial(world);
  const turn = turnOn(file.history, file.course, date);
  const proposed = random.chance(0.6);
  const amount = file.dailyAmount * (proposed ? 1 : random.pick([0, 2, 3]));
  const { range, pages } = portionOfAmount(turn.start, amount, turn.course);
  return {
    ...{ type: 'recitation', achievedPages: pages, ...range, proposed, ...slips(number), note: `Save ${number}` },
    ...{ plannedPages: turn.plannedPages, plannedReviewPages: turn.plannedReviewPages },
    marks: wordMarks(random, range),
    ...{ repeat: random.chance(0.1), deleted: random.chance(0.08), praise: random.chance(0.1) },
  };
}

function review(world, file, kind) {
  const { random } = world;
  const range = file.standing.nextReviews[kind];
  const heard = { ...range, marks: wordMarks(random, range), ...slips(serial(world)) };
  return { type: 'review', kind, pages: 2, ...heard, deleted: random.chance(0.08) };
}

const EDITS = [
  (world) => ({ name: `Name ${serial(world)}` }),
  (world) => ({ parentContact: `050${serial(world)}`, parentName: 'Parent' }),
  ({ random }) => (({ planType, dailyAmount }) => ({ planType, dailyAmount }))(random.pick(PLANS)),
  ({ random }) => ({ reviewOnly: random.chance(0.3) }),
  ({ random }) => ({ reviewPlan: { recentPages: random.between(0, 2), olderPages: random.between(0, 3) } }),
];

const surah = (number) => ({ from: { surah: number, ayah: 1 }, to: { surah: number, ayah: 3 } });

function wish({ random, levels, movesLevels }) {
  if (movesLevels && random.chance(0.5)) return { levelId: random.pick(levels).id, positionPages: 1 };
  return random.pick([
    { start: { surah: random.between(30, 110), ayah: 1 } },
    { memorised: [surah(random.between(100, 114)), surah(67)] },
  ]);
}

/** For one of the students, on one day. */
const ofStudent =
  (make, dateOf = (_random, today) => today, suits = (file) => file.status === 'active') =>
  (world, files, today) => {
    const file = world.random.pick(files.filter(suits));
    const date = dateOf(world.random, today);
    const changes = file ? [make(world, file, date) ?? []].flat() : [];
    return changes.map((change) => ({ studentId: file.id, date, ...change }));
  };

const adjusting = ({ random }, type, fields) => fields && { type, id: random.uuid(), ...fields };

export const SAVES = {
  mark({ random }, files, today) {
    const date = someDate(random, today);
    const marked = files.filter(({ status }) => status === 'active' && random.chance(0.5));
    const pick = () =>
      random.chance(0.12) ? { deleted: true } : { status: random.pick(['present', ...ATTENDANCE_STATUSES]) };
    return marked.map(({ id }) => ({ type: 'mark', studentId: id, date, ...pick() }));
  },

  recite: ofStudent(
    (world, file, date) => [
      lesson(world, file, date),
      ...(world.random.chance(0.25) ? [review(world, file, world.random.pick(REVIEW_KINDS))] : []),
    ],
    someDate,
  ),
  review: ofStudent((world, file) => review(world, file, world.random.pick(REVIEW_KINDS)), someDate),
  leave: ofStudent((_world, _file, today) =>
    [1, 2, 3].map((days) => ({ type: 'mark', date: addDays(today, days), status: 'excused' })),
  ),

  enrol(world, _files, date) {
    const { random, students, circles, levels } = world;
    const student = { id: random.uuid(), name: `Student ${students.length}` };
    students.push(student);
    const place = { circleId: random.pick(circles).id, levelId: levels[0].id, ...random.pick(PLANS) };
    if (world.levelsFollow) delete place.start;
    return [{ type: 'enrol', studentId: student.id, date, name: student.name, gender: 'male', ...place }];
  },

  edit: ofStudent((world) => ({ type: 'edit', ...world.random.pick(EDITS)(world) })),
  transfer: ofStudent(({ random, circles }) => ({ type: 'edit', circleId: random.pick(circles).id })),
  archive: ofStudent(() => ({ type: 'edit', status: 'archived' })),
  unarchive: ofStudent(
    () => ({ type: 'edit', status: 'active' }),
    undefined,
    ({ status }) => status === 'archived',
  ),

  move: ofStudent((world, file) => adjusting(world, 'move', moveOf(file.tally, file.course, wish(world)))),
  correct: ofStudent((world) =>
    adjusting(world, 'correction', { pages: world.random.pick([-1, 0.5, 3]), reason: 'Recount' }),
  ),
  weakPage: ofStudent((world) => adjusting(world, 'weak_page', { review: surah(114) })),
  promote: ofStudent(
    (world, file) => adjusting(world, 'promotion', { fromLevelId: file.levelId }),
    undefined,
    ({ standing }) => standing.canPromote,
  ),

  cancel(world, _files, today) {
    const { random, circles } = world;
    const lessonOf = { circleId: random.pick(circles).id, date: addDays(today, random.between(0, 1)) };
    return [{ type: 'cancellation', ...lessonOf, reason: `Save ${serial(world)}`, deleted: random.chance(0.2) }];
  },
  reviewWeek: ({ random, circles }, _files, date) => [
    { type: 'review_week', circleId: random.pick(circles).id, date, on: random.chance(0.4) },
  ],
};

/** The first release's app saves marks, and lessons that list the day's reviews. */
export function firstAppSave(world, name, files, today) {
  const { random } = world;
  if (name === 'mark') return SAVES.mark(world, files, today).filter(({ deleted }) => !deleted);
  return ofStudent((_world, file, date) => {
    const number = serial(world);
    const shown = file.history.days.find((day) => day.date === date)?.recitation?.reviews ?? [];
    const reviews = shown.map(({ kind, pages, mistakes, hesitations, from, to }) => ({
      kind,
      pages,
      mistakes,
      hesitations,
      from,
      to,
    }));
    if (reviews.length === 0 && random.chance(0.25))
      reviews.push({ kind: 'older', pages: 2, mistakes: 0, hesitations: 0 });
    const heard = { achievedPages: random.pick([0, 0.7, 1, 4 / 3, 2]), ...slips(number), note: `Save ${number}` };
    return { type: 'recitation', ...heard, reviews, repeat: random.chance(0.1), deleted: random.chance(0.08) };
  }, someDate)(world, files, today);
}
