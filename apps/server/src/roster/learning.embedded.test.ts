import { ayahsOfAll, NAMED_PATHS, namedParts } from '@tasmee/rules';
import { expect, test } from 'vitest';
import { read, skipsOf, studentsOf } from '../testing/class-lists';

const juz = (first, last = first) => ({ kind: 'juz', first, last });
const surahs = (first, last = first) => ({ kind: 'surahs', first, last });
const kahf = { kind: 'ayahs', passage: { from: { surah: 18, ayah: 1 }, to: { surah: 18, ayah: 10 } } };

test.each([
  ['Order of learning', 'From An-Nas', NAMED_PATHS.fromNas],
  ['مسار الحفظ', 'من الناس إلى البقرة', NAMED_PATHS.fromNas],
  ['اتجاه الحفظ', 'من الفاتحة إلى الناس', NAMED_PATHS.fromFatihah],
  ['Urutan hafalan', 'Juz 30 lalu Al-Baqarah', NAMED_PATHS.lastJuzFirst],
  ['Path', 'Juz 30, 29 and 28, then from Al-Baqarah', NAMED_PATHS.lastThreeFirst],
  ['Path', 'Juz by juz from 30 down', NAMED_PATHS.juzByJuz],
  ['Path', '30, 29, 1', { direction: 'forward', juzOrder: [30, 29, 1] }],
])('%s: %s', async (heading, order, path) =>
  expect(await studentsOf(`Name\t${heading}\nBilal\t${order}`)).toEqual([{ name: 'Bilal', ...path }]),
);

test("a juz alone is entered on the row's own path", async () =>
  expect((await studentsOf('Name,Direction,Juz\nBilal,backward,29'))[0].start).toEqual({ surah: 77, ayah: 1 }));

test.each([
  ['Already memorised', 'Juz 30, Ya-Sin and Al-Kahf 1-10', [juz(30), kahf, surahs(36)]],
  ['Juz memorised', 'Juz 28-30, 1', [juz(1), juz(28, 30)]],
  ['المحفوظ', 'جزء عم وجزء تبارك ويس', [juz(29, 30), surahs(36)]],
  ['السور المحفوظة', 'من الناس إلى الضحى، الملك', [surahs(67), surahs(93, 114)]],
  ['Hafalan', "An-Naba' - Al-Fajr", [surahs(78, 89)]],
  ['Hafalan', '30 juz', [juz(1, 30)]],
])('%s: %s', async (heading, known, parts) => {
  const [{ memorised }] = await studentsOf(`Name\t${heading}\nBilal\t${known}`);
  expect(namedParts(ayahsOfAll(memorised))).toEqual(parts);
});

test('a count is never taken for a juz, and what is not understood is never dropped in silence', async () => {
  expect(await read('Order,Name,Juz memorised\n1,Bilal,3\n2,Zayd,2 juz')).toMatchObject({
    students: [{ memorised: undefined, direction: undefined }, { name: 'Zayd' }],
    unread: ['Order', 'Juz memorised'],
  });
  expect(await skipsOf('Name,Memorised,Path\nA,Nuh,\nB,3,\nC,,sideways')).toEqual([
    [3, 'row_memorised'],
    [4, 'row_order'],
  ]);
});
