import { LIMITS } from '@tasmee/rules';
import ExcelJS, { type Cell, type CellValue, type Worksheet } from 'exceljs';
import JSZip from 'jszip';
import { Readable } from 'node:stream';
import { Refusal } from '../http/refusal';
import { COLUMNS_READ, sheetRow, type Sheet } from './sheet';

/** Counts what really comes out, since an archive can misstate its sizes. */
async function checkArchive(bytes: Buffer): Promise<void> {
  const archive = await JSZip.loadAsync(bytes);
  if (!archive.file('xl/workbook.xml')) throw new Refusal('roster_format');
  let unpacked = 0;
  for (const entry of Object.values(archive.files)) {
    for await (const chunk of new Readable().wrap(entry.nodeStream())) {
      unpacked += (chunk as Buffer).length;
      if (unpacked > LIMITS.rosterUnpackedBytes) throw new Refusal('roster_unpacked_size');
    }
  }
}

function textOf(value: CellValue): string {
  if (value === null || value === undefined) return '';
  if (typeof value !== 'object') return String(value);
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  if ('richText' in value) return value.richText.map(({ text }) => text).join('');
  if ('hyperlink' in value) return textOf(value.text);
  return 'error' in value ? '' : textOf(value.result);
}

/** A format such as 0000000000 is what keeps the leading zero of a phone number. */
function shownIn(cell: Cell | undefined): string {
  const text = textOf(cell?.value);
  return typeof cell?.value === 'number' && /^0+$/.test(cell.numFmt) ? text.padStart(cell.numFmt.length, '0') : text;
}

function rowsOf(worksheet: Worksheet): Sheet['rows'] {
  const rows: Sheet['rows'] = [];
  worksheet.eachRow((row, number) => {
    const length = Math.min(row.cellCount, COLUMNS_READ);
    const texts = Array.from({ length }, (_, index) => shownIn(row.findCell(index + 1)));
    rows.push(...sheetRow(number, texts));
  });
  return rows;
}

async function load(bytes: Buffer): Promise<ExcelJS.Workbook> {
  await checkArchive(bytes);
  const workbook = new ExcelJS.Workbook();
  // ExcelJS makes an object for every cell of a named, merged or validated range, and those often span whole columns.
  Object.defineProperty(workbook.definedNames, 'model', { set: () => undefined });
  const options = { ignoreNodes: ['mergeCells', 'dataValidations', 'cols'], maxRows: LIMITS.rosterRows };
  return workbook.xlsx.load(new Uint8Array(bytes).buffer, options);
}

/** The sheets that show, starting with the one that was open when the file was saved. */
export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  const workbook = await load(bytes).catch((error: Error) => {
    if (error instanceof Refusal) throw error;
    throw new Refusal(error.message.startsWith('Max row count') ? 'roster_too_long' : 'roster_damaged');
  });
  const { worksheets, views } = workbook;
  const open = worksheets[views?.[0]?.activeTab ?? 0];
  const sheets = worksheets
    .filter(({ state }) => state !== 'hidden' && state !== 'veryHidden')
    .sort((a, b) => Number(b === open) - Number(a === open))
    .map((worksheet) => ({ name: worksheet.name, rows: rowsOf(worksheet) }))
    .filter(({ rows }) => rows.length > 0);
  return sheets.length > 1 ? sheets : sheets.map(({ rows }) => ({ rows }));
}
