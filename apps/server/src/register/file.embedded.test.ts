import ExcelJS from 'exceljs';
import { expect, test } from 'vitest';
import { tableFile } from './file';

const tableOf = (...rows) => ({
  name: 'Circles',
  title: 'Centre',
  rightToLeft: false,
  groups: [{ heading: '', columns: ['Name', 'Other'].map((heading) => ({ heading, width: 9 })) }],
  rows: rows.map((cells) => ({ cells, isTotal: false })),
});
const csvOf = async (...rows) => (await tableFile(tableOf(...rows), 'csv', 'circles')).bytes.toString();

test.each([',', ';', '\t', '|', '\n'])('split on %j, no part of a text is a formula', async (separator) => {
  const texts = ['=4+4', '+4', '-4', '@a', ' =4', '"=4'].flatMap((run) => [run, `Ali${separator}${run}${separator}x`]);
  const parts = (await csvOf(...texts.map((text) => [text, text])))
    .split(/\r?\n/)
    .flatMap((line) => line.split(separator));
  expect(parts.filter((part) => /^[\s"]*[=+\-@]/.test(part))).toEqual([]);
});

test('a text with any separator is quoted, and other texts and numbers stay as they are', async () =>
  expect(await csvOf(['Ali;Hasan', -2], ['Al-Mulk - 5', 'a\tb'])).toBe(
    '\ufeffName,Other\r\n"Ali;Hasan",-2\r\nAl-Mulk - 5,"a\tb"\r\n',
  ));

test('a workbook without groups has its headings straight under its title', async () => {
  const { name, bytes } = await tableFile(tableOf(['Fajr', 12]), 'xlsx', 'circles');
  const [sheet] = (await new ExcelJS.Workbook().xlsx.load(bytes)).worksheets;
  expect([name, ...['B1', 'A2', 'B3'].map((cell) => sheet.getCell(cell).value)]).toEqual([
    'circles.xlsx',
    'Centre',
    'Name',
    12,
  ]);
});
