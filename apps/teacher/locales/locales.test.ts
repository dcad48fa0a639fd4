import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PROBLEMS } from '@tasmee/contract/problems';
import {
  callsWithoutGender,
  genderFaults,
  missingTexts,
  unlikePlaceholders,
  unusedKeys,
} from '@/testing/locales/faults';
import { FIXED_GENDER } from '@/testing/locales/fixed-gender';
import { text as ar } from './ar';
import { text as en } from './en';

const flat = (catalogue) =>
  Object.fromEntries(
    Object.entries(catalogue).flatMap(([feature, texts]) =>
      Object.entries(texts).map(([key, text]) => [`${feature}.${key}`, text]),
    ),
  );

const problemsIn = (language) =>
  Object.fromEntries(Object.entries(PROBLEMS).map(([key, wording]) => [key, wording[language]]));

const sourceIn = (...folders) =>
  folders
    .map((folder) => join(__dirname, '../../..', folder))
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => join(folder, file)))
    .filter((file) => /\.tsx?$/.test(file) && !/\.test\.|\.generated\.|\/testing\//.test(file))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');

describe("the app's text and the server's problems", () => {
  const texts = { en: { ...flat(en), ...problemsIn('en') }, ar: { ...flat(ar), ...problemsIn('ar') } };
  const source = sourceIn(
    ...['app', 'components', 'contexts', 'hooks', 'services'].map((folder) => `apps/teacher/${folder}`),
    ...['apps/server', 'lib/contract', 'lib/rules'].map((folder) => `${folder}/src`),
  );

  test('have both languages and every plural form', () => expect(missingTexts(texts)).toEqual([]));
  test('have the same placeholders in both', () => expect(unlikePlaceholders(texts)).toEqual([]));
  test('have a feminine for each masculine', () => expect(genderFaults(texts.ar, FIXED_GENDER)).toEqual([]));
  test('are told the gender of whoever they name', () => expect(callsWithoutGender(texts.ar, source)).toEqual([]));
  test('are all in use', () => expect(unusedKeys(Object.keys(texts.en), source)).toEqual([]));
});

describe('a planted fault is caught:', () => {
  const sound = { en: flat(en), ar: flat(ar) };
  const changed = (language, key, text) => {
    const { [key]: _, ...others } = sound[language];
    return { ...sound, [language]: text === undefined ? others : { ...others, [key]: text } };
  };

  test.each([
    ['ar', 'common.save'],
    ['en', 'common.save'],
    ['ar', 'units.pages_two'],
    ['en', 'units.pages_one'],
  ])('%s without %s', (language, key) => {
    expect(missingTexts(changed(language, key))).toContain(`${key} is missing in ${language}`);
  });

  test.each([
    ['home.open', 'فتح {title}', '{name}'],
    ['home.open', '<فتح {name}|فتح>', '{name}'],
    ['units.pages_few', 'صفحات', '{count}'],
  ])('%s as %s', (key, text, wanted) => {
    expect(unlikePlaceholders(changed('ar', key, text))).toContain(`${key} in ar should have ${wanted}`);
  });

  test.each([
    ['أضف مستوى', 'has one gender only: أضف'],
    ['[افتح|افتحي] الملف واحفظه', 'has one gender only: واحفظه'],
    ['اكتبي السبب', 'has one gender only: اكتبي'],
    ['{name} غائب', 'has one gender only: غائب'],
    ['رسالة للطالبات', 'has one gender only: للطالبات'],
    ['<طالب|طالب>', 'has a broken pair'],
    ['[حفظ|إلغاء>', 'has a broken pair'],
  ])('%s', (text, fault) => expect(genderFaults({ key: text })).toEqual([`key ${fault}`]));

  test('an exception that has outlived its text', () => {
    expect(genderFaults({ key: 'حفظ السجل' }, { key: 'Once named a student' })).toEqual(['key needs no exception']);
  });

  test('a key that nothing uses', () => {
    const source = "t('a.written'); t(`a.${kind}Line`); const kind = 'built';";
    const keys = ['a.written_one', 'a.builtLine', 'a.otherLine', 'a.forgotten'];
    expect(unusedKeys(keys, source)).toEqual(['a.otherLine', 'a.forgotten']);
  });

  test('a student named without a gender', () => {
    expect(callsWithoutGender(sound.ar, "t('attendance.late'); t('common.save')")).toEqual(['attendance.late']);
  });
});
