import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BLANK_CIRCLE, cancelledDays, judgeCircleChange, moveOf } from '..';
import { at, ayah, dayAt, judgingOf, ownLevels, passage, Pupil, short } from '../testing/lessons';

const TODAY = dayAt(0);
const when = (time) => ({ editedAt: at(TODAY, time) });
const lesson = (fields) => ({ type: 'recitation', achievedPages: 1, mistakes: 0, hesitations: 0, ...fields });

test('edits, moves and lessons give one result in whatever order they arrive', () => {
  const changes = [
    { type: 'edit', name: 'First', planType: 'lines', dailyAmount: 10, ...when('11:00') },
    { type: 'edit', name: 'Second', parentName: 'Parent', ...when('12:00') },
    { type: 'edit', planType: 'pages', dailyAmount: 2, ...when('10:30') },
    lesson({ ...passage('67:1-67:12'), plannedPages: 1, planType: 'pages', dailyPages: 1, ...when('13:00') }),
    { type: 'move', id: 'a', restart: { from: ayah('36:1'), direction: 'forward', juzOrder: [] }, ...when('14:00') },
    { type: 'move', id: 'b', add: [passage('18:1-18:110')], ...when('15:00') },
    { type: 'move', id: 'c', remove: [passage('18:11-18:110')], ...when('16:00') },
    { type: 'correction', id: 'd', pages: 2, reason: 'Heard before', ...when('17:00') },
  ];
  const after = (order) => {
    const pupil = new Pupil({ start: ayah('67:1') });
    for (const change of [...order, ...order]) pupil.judge(change);
    return pupil;
  };
  const expected = after(changes);
  expect(expected.state.profile).toMatchObject({
    name: 'Second',
    parentName: 'Parent',
    planType: 'lines',
    dailyAmount: 10,
  });
  expect(expected.standing).toMatchObject({ positionPages: 3, nextPortion: { from: ayah('36:1') } });
  const anyOrder = fc.shuffledSubarray(changes, { minLength: changes.length });
  fc.assert(
    fc.property(anyOrder, (order) => void expect(after(order).state).toEqual(expected.state)),
    { seed: 4, numRuns: 100 },
  );
});

test('an edit that loses a field is superseded, and still wins the others', () => {
  const pupil = new Pupil().take({ type: 'edit', name: 'Later', ...when('12:00') });
  expect(pupil.judge({ type: 'edit', name: 'Earlier', parentName: 'Parent', ...when('11:00') }).outcome).toBe(
    'superseded',
  );
  expect(pupil.state.profile).toMatchObject({ name: 'Later', parentName: 'Parent' });
});

test('a lesson heard before the next portion was set does not undo it, even if it is entered after', () => {
  const pupil = new Pupil({ start: ayah('67:1') }).move({ start: ayah('36:1') }, when('11:00'));
  pupil.take(lesson({ ...passage('67:1-67:12'), ...when('12:00') }));
  expect(short(pupil.standing.nextPortion)).toBe('36:1-36:12');
  expect(pupil.recite(dayAt(1)).standing.nextPortion.from).toEqual(ayah('36:13'));
});

test('an enrolment sent again stores what the form holds now, once', () => {
  const pupil = new Pupil();
  const again = {
    type: 'enrol',
    circleId: 'circle',
    name: 'Mended',
    gender: 'male',
    planType: 'pages',
    dailyAmount: 2,
  };
  pupil.take({ ...again, levelId: 'L2', positionPages: 3, ...when('11:00') });
  expect(pupil.state.profile).toMatchObject({ name: 'Mended', levelId: 'L2' });
  expect(pupil.standing.positionPages).toBe(3);
});

test('a correction cannot take the position below 0', () => {
  const pupil = new Pupil({ positionPages: 2 });
  expect(pupil.judge({ type: 'correction', pages: -5, reason: 'Slip' }).code).toBe('below_zero');
  expect(pupil.take({ type: 'correction', pages: -2, reason: 'Slip' }).standing.positionPages).toBe(0);
});

test('a move cannot be dated ahead, where it would outrank every later one', () => {
  expect(new Pupil().judge({ type: 'move', add: [passage('36:1-36:83')], date: dayAt(2), ...when('11:00') }).code).toBe(
    'future_day',
  );
});

test('two phones promote once, and two changes of level do not add up', () => {
  const pupil = new Pupil({ positionPages: 51 }, ownLevels(20, 30, 40));
  const promotion = { type: 'promotion', fromLevelId: 'L1' };
  const toThird = moveOf(pupil.tally, pupil.course, { levelId: 'L3', positionPages: 4 });
  expect(pupil.take(promotion).take(promotion).standing.positionPages).toBe(31);
  pupil.take({ type: 'move', ...toThird, ...when('12:00') });
  expect([pupil.state.profile.levelId, pupil.standing.positionPages]).toEqual(['L3', 4]);
  expect(pupil.judge({ type: 'promotion', fromLevelId: 'L3' }).code).toBe('level_unfinished');
});

test.each([
  [{ audience: 'female' }, 'not_for_audience'],
  [{ closed: true }, 'circle_is_closed'],
  [{ studentCount: 500 }, 'circle_full'],
])('a move into a circle with %j is refused', (facts, code) => {
  const circle = () => ({ audience: 'mixed', closed: false, studentCount: 0, ...facts });
  expect(new Pupil().judge({ type: 'edit', circleId: 'other', ...when('11:00') }, { circle }).code).toBe(code);
});

test('a student sent back after a restore is whole again, and undoes no later edit', () => {
  const phone = new Pupil({ positionPages: 21 });
  const server = new Pupil({ positionPages: 21 }).take({ type: 'edit', parentName: 'Since', ...when('23:00') });
  phone.take({ type: 'edit', name: 'Renamed', ...when('11:00') }).promote(TODAY);
  const reinstate = { type: 'reinstate', profile: phone.state.profile, adjustments: phone.state.adjustments };
  expect(server.take(reinstate).take(reinstate).state.profile).toMatchObject({
    name: 'Renamed',
    parentName: 'Since',
    levelId: 'L2',
  });
  expect(server.standing).toEqual(phone.standing);
  server.state = null;
  expect(server.take(reinstate).state).toEqual(phone.state);
});

test('a promotion from a level that was never reached is refused', () => {
  expect(new Pupil({}, ownLevels(20, 30, 40)).judge({ type: 'promotion', fromLevelId: 'L2' }).code).toBe(
    'level_unfinished',
  );
});

test('a promotion that comes back after a restore is not added to one made since', () => {
  const promoted = (id) => new Pupil({ positionPages: 21 }).take({ type: 'promotion', id, fromLevelId: 'L1' });
  const { profile, adjustments } = promoted('before').state;
  expect(promoted('since').take({ type: 'reinstate', profile, adjustments }).standing.positionPages).toBe(1);
});

test('a record names another author only when it was made before a restore', () => {
  const authorWith = (judging) =>
    new Pupil().take(lesson({ teacherId: 'colleague' }), judging).day(TODAY).recitation.teacherId;
  const restoredAt = (time) => ({ restoredAt: Date.parse(at(TODAY, time)) });
  expect([{}, restoredAt('09:00'), restoredAt('11:00')].map(authorWith)).toEqual(['teacher', 'teacher', 'colleague']);
});

test("a circle's review week plans no new lesson, and leaves the student's own setting", () => {
  const pupil = new Pupil();
  pupil.judging.circle = () => ({ reviewWeek: true });
  expect([pupil.standing.plannedPages, pupil.state.profile.reviewOnly]).toEqual([0, false]);
});

test('a cancelled lesson can be taken back, and the later word stands', () => {
  const cancel = (state, time, deleted) =>
    judgeCircleChange(state, { type: 'cancellation', date: dayAt(1), deleted, ...when(time) }, judgingOf());
  const cancelled = cancel(BLANK_CIRCLE, '10:00', false).state;
  const takenBack = cancel(cancelled, '12:00', true).state;
  expect([cancelled, takenBack].map(cancelledDays)).toEqual([[dayAt(1)], []]);
  expect(cancel(takenBack, '11:00', false).outcome).toBe('superseded');
});
