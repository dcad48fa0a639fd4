import { openingBaseline, tally } from '@tasmee/rules';
import assert from 'node:assert/strict';
import { api } from '../../services/api';
import { openStore } from '../../services/store';
import { isPending } from '../../services/store/unsent';
import { contentsOf } from '../sync/device';

export async function checkMemory({ name, account: { store } }) {
  const reopened = await openStore(store.database, store.teacherId);
  assert.deepEqual(await contentsOf(store), await contentsOf(reopened), `${name}'s memory differs from its disk`);
}

/** The position from the whole history, by plain addition and with none of the product's code. */
function recount({ openingPages, correctedPages }, days, levelsLeft) {
  const passed = days.filter(
    ({ mark, recitation }) =>
      recitation && !recitation.deleted && !recitation.repeat && !['absent', 'excused'].includes(mark?.status),
  );
  const amounts = [
    openingPages,
    correctedPages,
    ...passed.map(({ recitation }) => recitation.achievedPages),
    ...levelsLeft.map(({ sizePages }) => -sizePages),
  ];
  return (
    Math.max(
      0,
      amounts.reduce((sum, pages) => sum + Math.round(pages * 300), 0),
    ) / 300
  );
}

/** The history as stored. The API would fill in the ranges that follow from the amounts. */
const storedDays = ({ database }, facilityId, studentId) =>
  database.query(
    'select date, mark, recitation from student_days where facility_id = $1 and student_id = $2 order by date',
    [facilityId, studentId],
  );

/** What the server holds of each student, once its own figures have been checked against that history. */
export async function checkServer({ server, office, students, levels, circles, count }) {
  const held = [];
  for (const student of students) {
    const answer = await api.getStudent(student.id, office.account.send);
    const days = await storedDays(server, circles[0].facilityId, student.id);
    const levelsLeft = levels.slice(
      0,
      levels.findIndex(({ id }) => id === answer.levelId),
    );
    levelsLeft.forEach(() => count('promotion'));
    assert.equal(answer.positionPages, recount(student, days, levelsLeft), `${student.name}'s position is miscounted`);
    const baseline = openingBaseline(0, student.start, student.direction);
    const { bookmark } = tally({ baseline, days, adjustments: [] });
    assert.deepEqual(
      answer.nextPortion?.from ?? null,
      bookmark.next,
      `${student.name}'s portion differs from a replay`,
    );
    held.push({ answer, days });
  }
  return held;
}

/** A phone that has just synced holds exactly the students in its teacher's reach, as the server does. */
export async function checkDevice({ teachers, ledger, count }, device, held, circles) {
  const { teacherId } = device.account.store;
  assert.deepEqual(device.unsent.filter(isPending), [], `${device.name} left records pending`);
  ledger.seen(device, device.unsent);
  await checkMemory(device);

  for (const { answer, days } of held) {
    const about = `${answer.name} on ${device.name}`;
    const teaches = circles.find(({ id }) => id === answer.circleId).teacherId === teacherId;
    const file = await device.file(answer);
    assert.equal(Boolean(file), answer.status === 'active' && (teaches || teacherId === teachers[0].id), about);
    if (!file) continue;
    const { before } = file.history.baseline;
    const recent = (list) => list.filter(({ date }) => date >= before);
    if (recent(days).length < days.length) count('days folded into a baseline');
    assert.deepEqual(recent(file.history.days), recent(days), `The days of ${about} differ from the server's`);
    for (const figure of ['circleId', 'levelId', 'positionPages', 'daysLeft', 'canPromote', 'nextPortion']) {
      assert.deepEqual({ ...file, ...file.standing }[figure], answer[figure], `${figure} of ${about}`);
    }
  }
}
