import { today } from '..';

const name = 'Sample';

export function teachingSamples(ids, editedAt) {
  const date = today();
  const [circle, student, archived] = [{ id: ids.circle }, { id: ids.student }, { id: ids.archived }];
  const range = { from: { surah: 114, ayah: 1 }, to: { surah: 114, ayah: 6 } };
  const slips = { mistakes: 1, hesitations: 2 };
  const mark = { status: 'late', editedAt };
  const hearing = {
    achievedPages: 1,
    ...slips,
    ...range,
    reviews: [{ kind: 'older', pages: 2, ...slips, ...range }],
    editedAt,
  };
  const review = { pages: 2, ...slips, ...range, marks: [{ ...range.from, word: 2, kind: 'mistake' }], editedAt };
  const key = { studentId: ids.student, date };
  const plan = { levelId: ids.level, planType: 'pages', dailyAmount: 1, gender: 'female' };
  const enrolment = {
    name,
    circleId: ids.spareCircle,
    ...plan,
    start: range.from,
    memorised: [range],
    juzOrder: [30],
    reviewPlan: { recentPages: 1, olderPages: 2 },
  };
  const dated = { ...key, editedAt };
  const changes = [
    { type: 'enrol', ...dated, ...enrolment, studentId: ids.chosen },
    { type: 'edit', ...dated, name, circleId: ids.spareCircle },
    {
      type: 'move',
      ...dated,
      id: ids.chosen,
      restart: { from: range.from, direction: 'backward', juzOrder: [] },
      add: [range],
    },
    { type: 'cancellation', date, editedAt, circleId: ids.circle },
  ];
  const history = { ...student, query: { limit: 10 } };

  return {
    listStudents: circle,
    setReviewWeek: { ...circle, body: { reviewOnly: true } },
    listArchivedStudents: { query: { circleId: ids.circle } },
    createStudent: { body: { id: ids.chosen, ...enrolment } },
    getStudent: student,
    updateStudent: { ...student, body: enrolment },
    eraseStudent: archived,
    archiveStudent: student,
    restoreStudent: { ...archived, body: { circleId: ids.spareCircle, levelId: ids.level } },
    promoteStudent: { ...student, body: { fromLevelId: ids.level } },
    correctPosition: { ...student, body: { id: ids.chosen, pages: -1, reason: name } },
    listAdjustments: student,

    putAttendance: { ...student, date, body: mark },
    putRecitation: { ...student, date, body: hearing },
    putReview: { ...student, date, kind: 'recent', body: review },
    putCancellation: { ...circle, date, body: { editedAt, reason: name } },
    listReviews: history,
    listWeakPlaces: student,
    listAttendance: history,
    listRecitations: history,
    listDays: history,
    pushRecords: {
      body: {
        attendance: [{ ...mark, ...key }],
        recitations: [{ ...hearing, ...key }],
        reviews: [{ ...review, ...key, kind: 'recent' }],
        changes,
      },
    },
    pullChanges: { query: { scope: 'own', also: ids.circle } },
  };
}
