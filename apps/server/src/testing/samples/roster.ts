import { daysAgo, today } from '..';

const name = 'Sample';

export function rosterSamples(ids) {
  const [date, circle] = [today(), { id: ids.circle }];
  const plan = { levelId: ids.level, planType: 'pages', dailyAmount: 1, gender: 'female' };

  return {
    importRoster: { ...circle, query: plan, bytes: 'Name\nSample\n' },
    enrolMany: { ...circle, body: { students: [{ row: 1, name, ...plan }] } },
    exportRegister: { ...circle, query: { from: daysAgo(7), to: date, format: 'csv' } },
  };
}
