import { today } from '..';

const name = 'Sample';

export function facilitySamples(ids, { inviteCode }) {
  const [date, circle] = [today(), { id: ids.circle }];
  const staffed = { name, branchId: ids.branch, teacherId: ids.teacher, assistantIds: [ids.admin] };
  const cover = { teacherId: ids.admin, until: date, utcOffset: 0 };

  return {
    createFacility: { body: { id: ids.chosen, name, type: 'centre', gradingMode: 'both' } },
    joinFacility: { body: { inviteCode } },
    getFacility: {},
    updateFacility: { body: { type: 'centre', studyDays: [0, 1], holidays: [{ name, from: date, to: date }] } },
    renewInviteCode: {},
    leaveFacility: {},
    getFacilityDay: { query: { date } },
    listTeachers: {},
    updateTeacher: { id: ids.teacher, body: { isAdmin: true, supervises: [ids.branch] } },
    removeTeacher: { id: ids.teacher },
    listBranches: {},
    createBranch: { body: { id: ids.chosen, name } },
    updateBranch: { id: ids.branch, body: { womenOnly: false } },
    deleteBranch: { id: ids.spareBranch },
    listLevels: {},
    createLevel: { body: { id: ids.chosen, name, sizePages: 5 } },
    createJuzLevels: { body: { direction: 'backward' } },
    orderLevels: { body: { ids: [ids.spareLevel, ids.level] } },
    updateLevel: { id: ids.level, body: { sizePages: 5 } },
    deleteLevel: { id: ids.spareLevel },

    listCircles: {},
    createCircle: { body: { id: ids.chosen, ...staffed, weekdays: [0], remote: false, cover } },
    updateCircle: { ...circle, body: { ...staffed, cover } },
    closeCircle: { id: ids.spareCircle },
    getStatistics: { ...circle, query: { days: 30, to: date } },
    getOverview: { query: { from: date, to: date } },
    exportOverview: { query: { from: date, to: date, format: 'csv' } },
    searchStudents: { query: { search: 'Confid' } },
  };
}
