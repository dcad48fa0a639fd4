import { phrase, type Overview, type OverviewFigures, type Routes } from '@tasmee/contract';
import { genderOfAll, LANGUAGES, showsQuality, showsQuantity, type Gender, type Locale } from '@tasmee/rules';
import { readBranches } from '../facility/lists';
import type { Call } from '../http/handlers';
import type { Table } from '../register/file';

const en = {
  circles: 'Circles',
  period: '{from} to {to}',
  circle: 'Circle',
  branch: 'Branch',
  teacher: 'Teacher',
  noBranch: 'No branch',
  total: 'Total',
  students: 'Students',
  attendanceRate: 'Attendance %',
  plannedPages: 'Pages planned',
  achievedPages: 'Pages achieved',
  reviewedPages: 'Pages reviewed',
  averageGrade: 'Average grade',
  studentsBehind: 'Students behind',
  lessonsNotRecorded: 'Lessons not recorded',
};

const ar: typeof en = {
  circles: 'الحلقات',
  period: 'من {from} إلى {to}',
  circle: 'الحلقة',
  branch: 'الفرع',
  teacher: '<المعلم|المعلمة>',
  noBranch: 'بلا فرع',
  total: 'المجموع',
  students: 'العدد',
  attendanceRate: 'الحضور %',
  plannedPages: 'صفحات المقرر',
  achievedPages: 'صفحات الحفظ',
  reviewedPages: 'صفحات المراجعة',
  averageGrade: 'متوسط الدرجة',
  studentsBehind: 'حالات التعثر',
  lessonsNotRecorded: 'دروس لم تُرصد',
};

const WORDING: Record<Locale, typeof en> = { en, ar };

function cellOf(figures: OverviewFigures, name: keyof OverviewFigures) {
  const value = figures[name];
  if (value === null) return null;
  return name === 'attendanceRate' ? Math.floor(value) : Math.round(value * 100) / 100;
}

/** A row for each circle, with its branch's totals below them and the facility's at the end. */
export async function overviewTable(
  { database, caller: { facility }, reader }: Call<Routes['exportOverview']>,
  { from, to, circles, branches, total }: Overview,
): Promise<Table> {
  const teachers = await database.query<{ id: string; name: string; gender: Gender }>(
    'select id, name, gender from teachers where id = any($1::uuid[])',
    [circles.map(({ teacherId }) => teacherId)],
  );
  const named = [...teachers, ...(await readBranches(database, facility.id))];
  const names = new Map<string | null, string>(named.map(({ id, name }) => [id, name]));
  const say = (word: keyof typeof en) =>
    phrase(WORDING[reader.locale][word], reader, { about: genderOfAll(teachers), values: { from, to } });

  const shown: (keyof OverviewFigures)[] = [
    'students',
    'attendanceRate',
    ...(showsQuantity(facility.gradingMode) ? (['plannedPages'] as const) : []),
    'achievedPages',
    'reviewedPages',
    ...(showsQuality(facility.gradingMode) ? (['averageGrade'] as const) : []),
    'studentsBehind',
    'lessonsNotRecorded',
  ];
  const row = (labels: (string | null)[], figures: OverviewFigures, isTotal: boolean) => ({
    cells: [...labels, ...shown.map((name) => cellOf(figures, name))],
    isTotal,
  });
  const rows = branches.flatMap((sum) => {
    const branch = names.get(sum.branchId) ?? (branches.length > 1 ? say('noBranch') : null);
    const own = circles.filter(({ branchId }) => branchId === sum.branchId);
    return [
      ...own.map((circle) => row([circle.name, branch, names.get(circle.teacherId) ?? null], circle, false)),
      ...(branches.length > 1 ? [row([say('total'), branch, null], sum, true)] : []),
    ];
  });
  const columns = [
    ...(['circle', 'branch', 'teacher'] as const).map((word) => ({ heading: say(word), width: 24 })),
    ...shown.map((word) => ({ heading: say(word), width: 13 })),
  ];
  return {
    name: say('circles'),
    title: `${facility.name} · ${say('period')}`,
    rightToLeft: LANGUAGES[reader.locale].direction === 'rtl',
    groups: [{ heading: '', columns }],
    rows: [...rows, row([say('total'), null, null], total, true)],
  };
}
