import { addDays, courseOf, inOrderOfEffect, openingBaseline, standingOf, tallyOf } from '@tasmee/rules';
import assert from 'node:assert/strict';
import { readCircleStates } from '../../../server/src/records/circle-states';
import { DAY_JSON } from '../../../server/src/records/histories';
import { PROFILE_JSON } from '../../../server/src/students/rows';
import { api } from '../../services/api';
import { circleStateOf, curriculumOf } from '../../services/records/judging';
import { hasSendable } from '../../services/sync/queue';
import { contentsOf, contentsOnDisk } from '../sync/device';
import { filesOn } from './actions';

export async function checkMemory(device) {
  if (device.firstApp) return;
  assert.deepEqual(
    await contentsOf(device.account.store),
    await contentsOnDisk(device),
    `${device.name}'s memory differs from its disk`,
  );
}

const WHOLE_HISTORIES = `
  select ${PROFILE_JSON} as profile, s.archived_at::text as "archivedOn",
    to_json(array(select ${DAY_JSON} from student_days d where facility_id = $1 and student_id = s.id order by date)) as days,
    to_json(array(select entry from adjustments where facility_id = $1 and student_id = s.id order by place)) as adjustments
  from students s where id = any($2::uuid[])`;

/** The position from the whole history, by plain addition and with none of the product's code. */
function recount({ profile, days, adjustments }, levelsLeft) {
  const passed = days.filter(
    ({ mark, recitation }) =>
      recitation && !recitation.deleted && !recitation.repeat && !['absent', 'excused'].includes(mark?.status),
  );
  const amounts = [
    profile.openingPages,
    ...adjustments.filter(({ kind }) => kind !== 'promotion').map(({ pages }) => pages),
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

const FIGURES = [
  'positionPages',
  'daysLeft',
  'canPromote',
  'nextPortion',
  'nextReviews',
  'memorisedPages',
  'plannedPages',
];

/** What the server holds, once its own figures have been checked against a replay of each whole history. */
export async function checkServer(world) {
  const { server, devices, facilityId, levels, count } = world;
  const directory = devices[0].account.store.directory.get();
  const circleIds = world.circles.map(({ id }) => id);
  const circles = Object.fromEntries(await readCircleStates(server.database, circleIds, '0001-01-01'));
  const students = await server.database.query(WHOLE_HISTORIES, [facilityId, world.students.map(({ id }) => id)]);
  const answers = [];
  for (const id of circleIds) answers.push(...(await api.listStudents(id, devices[0].account.send)));

  for (const student of students) {
    const { profile, days, adjustments } = student;
    const history = { baseline: openingBaseline(profile), days, adjustments: inOrderOfEffect(adjustments) };
    const course = courseOf(profile, curriculumOf(directory), circles[profile.circleId].reviewWeek?.on);
    student.standing = standingOf(tallyOf(history), course);
    const answer = answers.find(({ id }) => id === profile.id);
    for (const figure of answer ? FIGURES : []) {
      assert.deepEqual(answer[figure], student.standing[figure], `${figure} of ${profile.name} differs from a replay`);
    }
    if (adjustments.some(({ kind }) => kind === 'promotion')) count('promoted student');
    if (world.levelsFollow || world.movesLevels) continue;
    const levelsLeft = levels.slice(
      0,
      levels.findIndex(({ id }) => id === profile.levelId),
    );
    assert.equal(
      student.standing.positionPages,
      recount(student, levelsLeft),
      `${profile.name}'s position is miscounted`,
    );
  }
  return {
    students,
    circles,
    teacherOf: Object.fromEntries(directory.circles.map(({ id, teacherId }) => [id, teacherId])),
  };
}

/** The first release knows no more of a day than this. */
const outline = (days) =>
  days
    .filter(({ mark, recitation }) => mark || recitation)
    .map(({ date, mark, recitation }) => [date, mark?.status, recitation?.note, recitation?.achievedPages]);

/** A phone that has just synced holds exactly the students in its teacher's reach, as the server does. */
export async function checkDevice({ students, teachers, count }, device, held) {
  const { store } = device.account;
  const reaches = (circleId) => [held.teacherOf[circleId], teachers[0].id].includes(store.teacherId);
  assert(device.firstApp || !hasSendable(store), `${device.name} left changes pending`);
  await checkMemory(device);
  const files = await filesOn(device, students);

  for (const { profile, days, adjustments, standing, archivedOn } of held.students) {
    const about = `${profile.name} on ${device.name}`;
    const file = files.find(({ id }) => id === profile.id);
    const isActive = profile.status === 'active';
    if (isActive || device.firstApp || archivedOn > addDays(device.today, -58)) {
      assert.equal(
        Boolean(file),
        reaches(profile.circleId) && (isActive || !device.firstApp),
        `Whether there is ${about}`,
      );
    }
    if (!file) continue;
    const recent = (list) => list.filter(({ date }) => date >= file.history.baseline.before);
    if (recent(days).length < days.length) count('days folded into a baseline');
    if (device.firstApp) {
      assert.deepEqual(outline(recent(file.history.days)), outline(recent(days)), `The days of ${about} differ`);
      continue;
    }
    assert.deepEqual(file.state.profile, profile, `The profile of ${about} differs from the server's`);
    assert.deepEqual(recent(file.history.days), recent(days), `The days of ${about} differ from the server's`);
    for (const figure of FIGURES) assert.deepEqual(file.standing[figure], standing[figure], `${figure} of ${about}`);
    assert.deepEqual(file.history.adjustments, inOrderOfEffect(adjustments), `The adjustments of ${about} differ`);
  }

  const lately = ({ cancellations, reviewWeek }) => [
    reviewWeek,
    cancellations.filter(({ date }) => date > addDays(device.today, -60)),
  ];
  for (const [id, state] of Object.entries(held.circles)) {
    if (reaches(id) && !device.firstApp)
      assert.deepEqual(lately(circleStateOf(store, id)), lately(state), `A circle on ${device.name}`);
  }
}
