import type { SheetRow } from './sheet';
import { anyOf, DAILY, meaningOf, STUDENT, UNITS, whole } from './words';

const NAME = anyOf('names name اسم أسماء nama');
const FULL = anyOf('full of the كامل بالكامل ثلاثي رباعي ثلاثيا رباعيا lengkap');
const PARENT = anyOf(
  'guardians guardian parents parent fathers father mothers mother ولي ولية أمر أب والد والدة أم wali orangtua ortu ibu',
);
const PHONE = anyOf(
  'telephone phone mobile cell tel contact whatsapp wa جوال هاتف موبايل تلفون تليفون محمول واتساب واتس تواصل اتصال telepon telp tlp handphone ponsel hp kontak',
);
const NUMBER = anyOf('number num no رقم وسيلة nomor nomer');
const START = anyOf('starting start current first from بداية حالية حالي من موضع awal mulai');
const some = (...patterns: string[]) => `(?:${patterns.join('|')})*`;

const ABOUT_PHONE = some(NUMBER, PARENT, STUDENT, PHONE, FULL);

const AMOUNT = anyOf('amount target portion مقدار كمية ورد مقرر');

/** "Pages per day" or "Amount (lines)". "Pages" alone could as well be those already memorised. */
const amountIn = (unit: string) => whole(`(?:${DAILY}|${AMOUNT})+(?:in)?${unit}${DAILY}?|(?:عدد)?${unit}${DAILY}`);

/** Tried in this order, each against the whole heading: "Teacher's name" and "Guardian's job" mean nothing here. */
const HEADINGS = {
  name: whole(`${some(FULL, STUDENT)}${NAME}${some(FULL, STUDENT, 'ه')}|(?!طالب$)${STUDENT}+ه?`),
  firstName: whole(anyOf('firstname givenname forename اسمالأول namadepan')),
  lastName: whole(anyOf('lastname surname familyname اسمالعائلة اسمالأخير عائلة لقب namabelakang')),
  parentContact: whole(`${ABOUT_PHONE}${PHONE}${ABOUT_PHONE}\\d?|${NUMBER}${PARENT}+|${PARENT}+${NUMBER}`),
  parentName: whole(`${some(NAME, FULL)}${PARENT}${some(PARENT, NAME, FULL, STUDENT)}|namaayah`),
  gender: whole(`${anyOf('gender sex m/f جنس نوع jeniskelamin kelamin jk l/p')}${STUDENT}?`),
  level: whole(`${START}?${anyOf('level stage مستوى tingkatan tingkat jenjang')}${START}?`),
  plan: whole(
    `${DAILY}?${anyOf('plantype plan unit نوعالخطة خطة وحدة jenisrencana rencana satuan')}${anyOf('حفظ')}?${DAILY}?`,
  ),
  amount: whole(`${DAILY}?${AMOUNT}${anyOf('حفظ')}?${DAILY}?|jumlah${DAILY}`),
  pages: amountIn(UNITS.pages),
  lines: amountIn(UNITS.lines),
  verses: amountIn(UNITS.verses),
  surah: whole(
    `${some(START, NAME, NUMBER)}${anyOf('surah sura surat سورة')}${some(START, NAME, NUMBER)}|${anyOf('start startposition موضعالبداية')}`,
  ),
  ayah: whole(`${some(START, NUMBER)}${anyOf('ayah aya ayat verse آية')}${some(START, NUMBER)}`),
  serial: whole(`${NUMBER}|${anyOf('sn serial id م ت مسلسل تسلسل')}`),
};

export type Column = keyof typeof HEADINGS;

export const HEADER_WITHIN = 50;
const HEADING_LENGTH = 60;

/** A heading may carry a remark in brackets, or say the same in two languages. */
export function columnOf(heading: string): Column | undefined {
  if (!heading || heading.length > HEADING_LENGTH) return undefined;
  const inEachScript = [heading.replace(/\p{Script=Arabic}/gu, ''), heading.replace(/[a-z]/gi, '')];
  const readings = [heading, heading.replace(/\(.*\)/, ''), ...(/[a-z]/i.test(heading) ? inEachScript : [])];
  return readings.map((reading) => meaningOf(reading, HEADINGS)).find(Boolean);
}

export interface Header {
  row: SheetRow;
  columns: (Column | undefined)[];
  /** How many of its headings mean something. */
  known: number;
}

function headerAt(row: SheetRow): Header {
  const columns = row.cells.map(columnOf);
  // With no surah beside it, "Ayah" is the Indonesian for father.
  if (!columns.includes('surah')) {
    row.cells.forEach((cell, index) => /^ayah$/i.test(cell) && (columns[index] = 'parentName'));
  }
  return { row, columns, known: new Set(columns.filter(Boolean)).size };
}

const filled = ({ row }: Header) => row.cells.filter(Boolean).length;

/** Of the rows near the top that head a column of names, the one that says most. */
export function findHeader(rows: SheetRow[]): Header | undefined {
  return rows
    .slice(0, HEADER_WITHIN)
    .map(headerAt)
    .filter(({ columns }) => columns.includes('name') || columns.includes('firstName'))
    .sort((a, b) => b.known - a.known || filled(b) - filled(a))[0];
}
