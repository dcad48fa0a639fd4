import ExcelJS, { type Style, type Worksheet } from 'exceljs';
import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { Cell, Table } from './sheet';

const A4 = 9;
const TITLE_COLUMNS = 12;
const PRINT_SCALE = 65;

const rule = { style: 'thin', color: { argb: 'FFC8C0B0' } } as const;

function styleOf(isName: boolean, isStrong: boolean, rightToLeft: boolean): Partial<Style> {
  const start = rightToLeft ? 'right' : 'left';
  return {
    font: { name: 'Arial', size: 10, bold: isStrong },
    border: { top: rule, bottom: rule, left: rule, right: rule },
    alignment: {
      horizontal: isName ? start : 'center',
      vertical: 'middle',
      wrapText: true,
      readingOrder: rightToLeft ? 'rtl' : 'ltr',
    },
    // As text, a name that starts with "=" stays one even after the cell is edited.
    ...(isName && { numFmt: '@' }),
    ...(isStrong && { fill: { type: 'pattern', pattern: 'solid', fgColor: { argb: 'FFEDE8DE' } } }),
  };
}

const LINE_POINTS = 15;

const linesIn = (cell: Cell, width: number) =>
  typeof cell === 'string' ? cell.split('\n').reduce((lines, line) => lines + Math.ceil(line.length / width), 0) : 1;

/** LibreOffice does not grow these rows to fit their wrapped text. */
const heightOf = (cells: Cell[], widths: number[]) =>
  4 + LINE_POINTS * Math.max(1, ...cells.map((cell, index) => linesIn(cell, widths[index]!)));

/** Cells share their style objects, which is what lets ExcelJS write each only once. */
function rowAdder(sheet: Worksheet, widths: number[], rightToLeft: boolean) {
  const stylesOf = (isStrong: boolean) => [true, false].map((isName) => styleOf(isName, isStrong, rightToLeft));
  const [plain, strong] = [stylesOf(false), stylesOf(true)];
  return (cells: Cell[], isStrong: boolean) => {
    const row = sheet.addRow(cells);
    row.height = heightOf(cells, widths);
    cells.forEach((_, index) => (row.getCell(index + 1).style = (isStrong ? strong : plain)[Math.min(index, 1)]!));
    return row;
  };
}

function addGroupHeadings(sheet: Worksheet, groups: Table['groups'], addRow: ReturnType<typeof rowAdder>) {
  const headings = groups.flatMap(({ heading, columns }) =>
    columns.map((_, index) => (index === 0 && heading) || null),
  );
  addRow(headings, true).height = LINE_POINTS + 4;
  let last = 0;
  for (const { columns } of groups) {
    if (columns.length > 1) sheet.mergeCells(2, last + 1, 2, last + columns.length);
    last += columns.length;
  }
}

export async function write({ name, title, rightToLeft, groups, rows }: Table): Promise<Buffer> {
  const stream = new PassThrough();
  const bytes = buffer(stream);
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({ stream, useStyles: true, useSharedStrings: true });
  workbook.creator = workbook.lastModifiedBy = 'Tasmee';
  const margins = { left: 0.3, right: 0.3, top: 0.4, bottom: 0.4, header: 0.2, footer: 0.2 };
  const isGrouped = groups.some(({ heading }) => heading);
  const headingRows = isGrouped ? 3 : 2;
  const sheet = workbook.addWorksheet(name, {
    views: [{ state: 'frozen', xSplit: 1, ySplit: headingRows, rightToLeft }],
    pageSetup: { orientation: 'landscape', paperSize: A4, scale: PRINT_SCALE, margins },
  });
  const columns = groups.flatMap((group) => group.columns);
  sheet.columns = columns.map(({ width }) => ({ width }));
  const addRow = rowAdder(
    sheet,
    columns.map(({ width }) => width),
    rightToLeft,
  );
  // Names and headings repeat on each printed page. The streaming writer has no option for it.
  const printTitles = {
    name: '_xlnm.Print_Titles',
    localSheetId: 0,
    ranges: [`'${name}'!$A:$A`, `'${name}'!$2:$${headingRows}`],
  };
  Object.defineProperty(workbook.definedNames, 'model', { value: [printTitles] });

  const titleRow = sheet.addRow([null, title]);
  titleRow.height = 2 * LINE_POINTS;
  titleRow.getCell(2).style = {
    ...styleOf(true, false, rightToLeft),
    font: { name: 'Arial', size: 13, bold: true },
    border: {},
  };
  sheet.mergeCells(1, 2, 1, TITLE_COLUMNS);
  if (isGrouped) addGroupHeadings(sheet, groups, addRow);
  addRow(
    columns.map(({ heading }) => heading),
    true,
  ).commit();
  for await (const { cells, isTotal } of rows) addRow(cells, isTotal).commit();
  await workbook.commit();
  return bytes;
}
