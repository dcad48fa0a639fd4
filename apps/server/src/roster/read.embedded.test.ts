import ExcelJS from 'exceljs';
import iconv from 'iconv-lite';
import JSZip from 'jszip';
import { describe, expect, test } from 'vitest';
import { namesOf, read, skipsOf, studentsOf } from '../testing/class-lists';

const refusalOf = (list) =>
  read(list).then(
    () => 'accepted',
    ({ key }) => key,
  );

async function workbookOf(fill) {
  const workbook = new ExcelJS.Workbook();
  fill(workbook.addWorksheet('One'), workbook);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

async function repacked(bytes, path, change) {
  const archive = await JSZip.loadAsync(bytes);
  archive.file(path, change(await archive.file(path)?.async('string')));
  return archive.generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' });
}

const ROWS = [
  ['م', 'اسم الطالب', 'الجنس', 'ولي الأمر', 'جوال ولي الأمر'],
  ['1', 'بلال حسن', 'ذكر', 'حسن علي', '0511111111'],
  ['2', 'هند حسن', 'أنثى', 'حسن علي', '0511111111'],
];
const family = { parentName: 'حسن علي', parentContact: '0511111111' };
const STUDENTS = [
  { name: 'بلال حسن', gender: 'male', ...family },
  { name: 'هند حسن', gender: 'female', ...family },
];
const csv = (rows, separator = ',', end = '\n') => rows.map((row) => row.join(separator)).join(end);

describe('one list, saved many ways', () => {
  test.each([
    ['commas', csv(ROWS)],
    ['semicolons and Windows line ends', csv(ROWS, ';', '\r\n')],
    ['tabs and old Mac line ends', csv(ROWS, '\t', '\r')],
    ['a byte-order mark', `\ufeff${csv(ROWS)}`],
    ['Windows-1256', iconv.encode(csv(ROWS, ';'), 'windows-1256')],
    ['UTF-16', iconv.encode(csv(ROWS, '\t'), 'utf-16')],
    ['cells padded with NULs', csv(ROWS, '\0,')],
    ['columns reversed', csv(ROWS.map((row) => row.toReversed()))],
    ['quoted and padded cells', csv(ROWS.map((row) => row.map((cell) => `" ${cell} "`)))],
    [
      'a title, blank rows and a total',
      `أسماء الطلاب\nالفصل الأول, 1448\n\n${csv(ROWS, ';', '\n;;;;\n')}\n3;;;;\n;المجموع;;;2`,
    ],
    ['Arabic digits', csv(ROWS).replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit])],
    ['English headings', csv([['#', 'STUDENT_NAME', 'sex', "Father's name", 'Parent Mobile No.'], ...ROWS.slice(1)])],
    ['Indonesian headings', csv([['No', 'Nama Santri', 'L/P', 'Nama Ayah', 'No. WA'], ...ROWS.slice(1)])],
    [
      'headings in two languages',
      csv([['', 'Name / الاسم', 'الجنس (ذكر/أنثى)', 'Guardian', 'Phone الجوال'], ...ROWS.slice(1)]),
    ],
    [
      'columns that mean nothing here',
      csv(ROWS.map((row, at) => [...(at ? ['س', 'ص'] : ['اسم المعلم', 'مهنة ولي الأمر']), ...row])),
    ],
  ])('%s', async (_, list) => expect(await studentsOf(list)).toEqual(STUDENTS));

  test('a workbook with a merged title, rich text, a formula and phones stored as numbers', async () => {
    const bytes = await workbookOf((sheet) => {
      sheet.addRows([['الطلاب'], [], ...ROWS]);
      sheet.mergeCells('A1:E1');
      sheet.getCell('B4').value = { richText: [{ text: 'بلال ' }, { text: 'حسن' }] };
      sheet.getCell('D5').value = { formula: 'D4', result: 'حسن علي' };
      for (const address of ['E4', 'E5'])
        Object.assign(sheet.getCell(address), { value: 511111111, numFmt: '0000000000' });
    });
    expect((await read(bytes)).students).toEqual(STUDENTS.map((student, index) => ({ ...student, row: index + 4 })));
  });

  test('a workbook whose filter and choices cover whole columns', async () => {
    const choices = '<dataValidations><dataValidation type="list" sqref="A1:Z1048576"/></dataValidations>';
    const filter =
      '<definedNames><definedName name="_xlnm._FilterDatabase">One!$A$1:$Z$1048576</definedName></definedNames>';
    let bytes = await workbookOf((sheet) => sheet.addRows(ROWS));
    bytes = await repacked(bytes, 'xl/worksheets/sheet1.xml', (xml) => xml.replace('</sheetData>', `$&${choices}`));
    bytes = await repacked(bytes, 'xl/workbook.xml', (xml) => xml.replace('</sheets>', (end) => end + filter));
    expect(await studentsOf(bytes)).toEqual(STUDENTS);
  });

  test('of several sheets, the one that was open is read and named', async () => {
    const bytes = await workbookOf((sheet, workbook) => {
      sheet.addRows([['Name'], ['Other']]);
      workbook.addWorksheet('Two').addRows(ROWS);
      workbook.views = [{ activeTab: 1 }];
    });
    expect(await read(bytes)).toMatchObject({ sheet: 'Two', students: STUDENTS });
  });

  test.each(['علي', 'أحمد', 'عمر', 'هند', 'ليلى', 'يوسف', 'طه', 'الاسم\r\nسعد', 'Name,Gender\r\nنورة,F'])(
    'a short Windows-1256 file: %j',
    async (text) =>
      expect(await namesOf(iconv.encode(text, 'windows-1256'))).toEqual([text.match(/\p{sc=Arabic}+/gu).at(-1)]),
  );

  test('Windows-1252', async () =>
    expect(await namesOf(iconv.encode('Nama\nMa’ruf José\nConceição Muñoz', 'windows-1252'))).toEqual([
      'Ma’ruf José',
      'Conceição Muñoz',
    ]));
});

describe('pasted names', () => {
  test('lose their numbers, bullets and ticks', async () => {
    const list = '1. Bilal\n٢- هند\n(3) Zayd ✅\n\n• *Maryam*\n4️⃣ طالب\n\u200f5 ﺳﻌﺪ\n6) Noor, Huda';
    expect(await namesOf(list)).toEqual(['Bilal', 'هند', 'Zayd', 'Maryam', 'طالب', 'سعد', 'Noor, Huda']);
  });

  test('may have a phone or a gender beside them', async () =>
    expect(await studentsOf('1\tBilal\tM\t0511111111\n2\tHind - +966 52 222 2222')).toEqual([
      { name: 'Bilal', gender: 'male', parentContact: '0511111111' },
      { name: 'Hind', parentContact: '+966 52 222 2222' },
    ]));

  test('show the lines around them as skipped', async () => {
    const list = 'السلام عليكم\n1. بلال\n2. زيد\n3. سعد، عمر\nالعدد: 4';
    expect(await namesOf(list)).toEqual(['بلال', 'زيد']);
    expect(await skipsOf(list)).toEqual([
      [1, 'row_title'],
      [4, 'row_not_a_name'],
      [5, 'row_total'],
    ]);
  });
});

describe('columns', () => {
  const cell = async (heading, value) => (await studentsOf(`Name;${heading}\nBilal;${value}`))[0];

  test.each([
    ['المستوى', 'جزء عم', { levelId: 'first' }],
    ['Level', '29', { levelId: 'second' }],
    ['Plan;Daily amount', 'Lines;7', { planType: 'lines', dailyAmount: 7 }],
    ['المقدار اليومي', 'نصف وجه', { planType: 'pages', dailyAmount: 0.5 }],
    ['Target harian', '1,5 halaman', { planType: 'pages', dailyAmount: 1.5 }],
    ['Verses per day', '٥', { planType: 'verses', dailyAmount: 5 }],
    ['Amount (lines)', '5', { planType: 'lines', dailyAmount: 5 }],
    ['السورة;الآية', 'سورة الملك;١٢', { start: { surah: 67, ayah: 12 } }],
    ['Surah', 'Yaseen 20', { start: { surah: 36, ayah: 20 } }],
    ['Start', '2:255', { start: { surah: 2, ayah: 255 } }],
    ['Surat', 'an naba', { start: { surah: 78, ayah: 1 } }],
    ['المقدار', 'وجه ونصف', { planType: 'pages', dailyAmount: 1.5 }],
    ['المقدار', 'وجهان وربع', { planType: 'pages', dailyAmount: 2.25 }],
    ['المقدار', 'ثلاثة أرباع صفحة', { planType: 'pages', dailyAmount: 0.75 }],
    ['المقدار', 'خمسة أسطر يوميًا', { planType: 'lines', dailyAmount: 5 }],
    ['Amount', '1½', { dailyAmount: 1.5 }],
    ['Amount', 'one and a half pages a day', { planType: 'pages', dailyAmount: 1.5 }],
    ['Sasaran', 'setengah muka surat', { planType: 'pages', dailyAmount: 0.5 }],
    ['السورة', 'الملك آية ٥', { start: { surah: 67, ayah: 5 } }],
    ['من سورة', 'من سورة البقرة من الآية 25 إلى 30', { start: { surah: 2, ayah: 25 } }],
    ['Surah', 'Al-Mulk 3-12', { start: { surah: 67, ayah: 3 } }],
    ['Surah', 'Al-Baqarah (2)', { start: { surah: 2, ayah: 1 } }],
    ['Surah', '67. Al-Mulk', { start: { surah: 67, ayah: 1 } }],
    ['Surah', 'Surah 67', { start: { surah: 67, ayah: 1 } }],
    ['Surah', '11:4-9', { start: { surah: 11, ayah: 4 } }],
    ['Surat', 'QS. Al-Kahfi: 10', { start: { surah: 18, ayah: 10 } }],
    ['Surat;Ayat', 'Al-Kautsar;2 s/d 3', { start: { surah: 108, ayah: 2 } }],
    ['Current position', 'Juz Amma', { start: { surah: 78, ayah: 1 } }],
    ['الجزء', 'جزء تبارك', { start: { surah: 67, ayah: 1 } }],
    ['Para;Surah', '30;Al-Fajr', { start: { surah: 89, ayah: 1 } }],
    ['Level', 'Juz 30', { levelId: 'first' }],
    ['Surah;Ayah', 'Nuh;Hasan', { start: { surah: 71, ayah: 1 }, parentName: 'Hasan' }],
    ['Ayah', 'Hasan', { parentName: 'Hasan' }],
    ['Surname', 'Hasan', { name: 'Bilal Hasan' }],
    ['Phone', "'0511111111", { parentContact: '0511111111' }],
    ['Phone', '-', {}],
  ])('%s: %s', async (heading, value, fields) =>
    expect(await cell(heading, value)).toEqual({ name: 'Bilal', ...fields }),
  );

  test.each([
    ['Gender', 'x', 'row_gender'],
    ['Level', 'Juz 5', 'row_level'],
    ['Plan', 'weekly', 'row_plan'],
    ['Amount', '5-7 lines', 'row_plan'],
    ['Amount', 'ربع حزب', 'row_plan'],
    ['Amount', 'سطران', 'daily_lines'],
    ['Juz', '31', 'row_juz'],
    ['Plan', '2 lines', 'daily_lines'],
    ['Surah', 'Al-M', 'row_surah'],
    ['Surah', '115', 'row_surah'],
    ['Surah;Ayah', '114;7', 'no_such_ayah'],
    ['Verse', '7', 'row_ayah_alone'],
    ['Phone', '9.66511E+11', 'row_rounded_phone'],
    ['Guardian', '???? ???', 'row_garbled'],
    ['Guardian', 'ÚãÑ', 'row_garbled'],
    ['Guardian', 'x'.repeat(61), 'name_length'],
    ['Gender', 'M;more', 'row_extra_cells'],
  ])('%s: %s skips the row', async (heading, value, reason) =>
    expect(await skipsOf(`Name;${heading}\n\nBilal;${value}`)).toEqual([[3, reason]]),
  );
});

describe('what is no class list', () => {
  const many = (count) => Array.from({ length: count }, (_, index) => `Student ${index}`).join('\n');

  test.each([
    ['nothing', '', 'roster_empty'],
    ['blank lines', ' \n\n', 'roster_empty'],
    ['headings alone', 'Name,Gender', 'roster_empty'],
    ['another table', 'Item,Price\nPens,3\nPaper,4', 'roster_no_names'],
    ['a list without its names', 'Gender,Phone\nmale,0511111111\nfemale,0522222222', 'roster_no_names'],
    ['a web page', '<html>\n<body>\n<p>Names</p>\n</body>', 'roster_no_names'],
    ['an open quote', 'Name,Gender\n"Bilal,M\nHind,F', 'roster_quote'],
    ['a picture', Buffer.from('89504e470d0a1a0a0000000d49484452000000010000000108060000', 'hex'), 'roster_format'],
    ['a contact card', 'BEGIN:VCARD\nFN:Bilal\nEND:VCARD', 'roster_format'],
    ['a PDF', '%PDF-1.4\n1 0 obj\nendobj', 'roster_format'],
    ['an old workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'roster_old_excel'],
    ['501 students', many(501), 'roster_too_many'],
    ['500 students', many(500), 'accepted'],
    ['endless rows', many(10_001), 'roster_too_long'],
  ])('%s', async (_, list, key) => expect(await refusalOf(list)).toBe(key));

  test('other archives, broken workbooks, and those past the limits', async () => {
    const bytes = await workbookOf((sheet) => sheet.addRows(ROWS));
    const document = await new JSZip().file('word/document.xml', '').generateAsync({ type: 'nodebuffer' });
    expect(await refusalOf(document)).toBe('roster_format');
    expect(await refusalOf(bytes.subarray(0, 2000))).toBe('roster_damaged');
    expect(await refusalOf(await repacked(bytes, 'padding', () => ' '.repeat(21 * 2 ** 20)))).toBe(
      'roster_unpacked_size',
    );
    const long = await workbookOf((sheet) =>
      sheet.addRows(
        many(10_001)
          .split('\n')
          .map((name) => [name]),
      ),
    );
    expect(await refusalOf(long)).toBe('roster_too_long');
  });
});
