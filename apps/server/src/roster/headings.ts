import { DAILY, dictionary, meaningsIn, STUDENT, UNITS } from './words';

/** Every word that a heading may be made of, by what it says. */
const WORDS = dictionary({
  student: STUDENT,
  parent: `guardians guardian parents parent carer ولي ولية أمر أولياء أمور wali orangtua ortu penjaga waris ibubapa`,
  father: 'fathers father dad أب والد bapa bapak',
  mother: 'mothers mother mum mom أم والدة ibu bunda',
  other: `teachers teacher school class doctor to end معلم معلمة محفظ محفظة مدرسة حلقة إلى نهاية guru ustadz ustadzah
    sekolah kelas sampai`,
  filler: `full of the s your what is or and in data details information info value emergency preferred primary main
    arabic english ه ة كامل بالكامل ثلاثي رباعي ثلاثيا رباعيا بيانات معلومات أو طوارئ lengkap penuh maklumat atau aktif
    calon already previously has سابق سابقة سابقا sudah telah yang`,
  digit: '1 2 3 4',
  name: 'names name اسم أسماء nama',
  first: 'first given fore أول depan pertama',
  second: 'middle second additional ثاني أوسط tengah',
  third: 'third grandfather grandfathers ثالث جد',
  last: 'last family fourth أخير رابع belakang akhir',
  surname: 'surname عائلة لقب كنية نسبة شهرة قبيلة marga keluarga',
  phone: `telephone phone mobile cell tel contact whatsapp wa جوال هاتف موبايل تلفون تليفون محمول واتساب واتس تواصل
    للتواصل اتصال telepon telefon telpon telp tlp handphone ponsel bimbit hp kontak`,
  landline: 'home business work office منزل عمل rumah pejabat kantor',
  number: 'number num no رقم وسيلة nomor nomer nombor',
  gender: 'gender sex m/f f/m جنس نوع jeniskelamin kelamin jantina jk l/p',
  male: 'boy male ذكر ولد lelaki laki-laki',
  female: 'girl female أنثى بنت perempuan',
  level: 'level stage مستوى tingkat jenjang tahap peringkat',
  plan: 'plantype plan unit نوعالخطة خطة وحدة jenisrencana rencana satuan pelan',
  amount: 'amount target portion مقدار كمية ورد مقرر sasaran',
  count: 'عدد jumlah bilangan',
  lesson: 'lesson learning memorisation memorization hifz sabaq new حفظ جديد setoran ziyadah',
  daily: DAILY,
  ...UNITS,
  // Both the Indonesian for father, and a verse.
  ayah: 'ayah',
  start: `starting start starts current currently next from position reached at بداية حالية حالي من موضع awal mulai mula
    dari posisi sekarang semasa`,
  surah: 'surah sura surat سورة',
  memorised: `memorised memorized known knows completed محفوظ محفوظة محفوظات hafalan hafazan hafal dihafal dihafaz`,
  several: 'surahs suras ajza paras سور أجزاء',
  order: 'order direction path ترتيب اتجاه مسار urutan arah susunan',
  juz: 'juz juzz juzuk juzu para parah sipara جزء',
});

type Word = typeof WORDS extends Map<string, infer Meaning> ? Meaning : never;

const OWNERS = ['other', 'father', 'mother', 'parent', 'student'] as const;
type Owner = (typeof OWNERS)[number];

/** Each column, with the words that its heading needs and those that it may also have. The first that fits counts. */
const COLUMNS = [
  ['name', ['name'], []],
  ['firstName', ['first', 'name'], []],
  ['secondName', ['second', 'name'], []],
  ['thirdName', ['third'], ['name']],
  ['lastName', ['last', 'name'], ['surname']],
  ['lastName', ['surname'], ['name']],
  ['landline', ['phone', 'landline'], ['number']],
  ['phone', ['phone'], ['number']],
  ['gender', ['gender'], ['male', 'female']],
  ['gender', ['male', 'female'], []],
  ['level', ['level'], ['start', 'first', 'name', 'lesson']],
  ['plan', ['plan'], ['daily', 'lesson']],
  // "Pages" alone could as well be those already memorised.
  ...(['pages', 'lines', 'verses'] as const).flatMap((unit) => [
    [unit, [unit, 'daily'], ['amount', 'count', 'number', 'lesson', 'plan']] as const,
    [unit, [unit, 'amount'], ['lesson']] as const,
  ]),
  ['amount', ['amount'], ['daily', 'lesson']],
  ['amount', ['amount', 'daily', 'memorised'], []],
  ['amount', ['daily', 'count'], ['lesson']],
  ['amount', ['daily', 'lesson'], []],
  ['surah', ['surah'], ['start', 'first', 'name', 'number', 'lesson', 'verses']],
  ['ayah', ['verses'], ['start', 'first', 'number', 'lesson']],
  ['juz', ['juz'], ['start', 'number', 'lesson']],
  ['surah', ['start'], ['lesson']],
  ['order', ['order'], ['lesson', 'memorised']],
  ['memorised', ['memorised'], ['several', 'surah', 'juz']],
] as const satisfies readonly (readonly [string, readonly Word[], readonly Word[]])[];

export type Column = (typeof COLUMNS)[number][0] | 'serial';

/** What a heading says. One that is understood may still head nothing that is read, as "Teacher's name" does. */
export interface Heading {
  column?: Column;
  owner?: Owner;
}

export const isParents = ({ owner }: Heading): boolean =>
  owner === 'father' || owner === 'mother' || owner === 'parent';

const SERIAL = /^(#|no?\.?|s\.? ?no?\.?|s\/n|sr\.? ?no\.?|serial|bil\.?|num(ber)?|nomor|م|ت|(ال)?(رقم|تسلسل)|مسلسل)$/i;

function columnFor(said: Word[], heading: Heading): Column | undefined {
  if (heading.owner === 'other') return undefined;
  if (said.length === 0) return heading.owner && 'name';
  if (isParents(heading) && said.every((word) => word === 'number')) return 'phone';
  const fits = ([, needs, allows]: readonly [string, readonly Word[], readonly Word[]]) =>
    needs.every((word) => said.includes(word)) && said.every((word) => needs.includes(word) || allows.includes(word));
  return COLUMNS.find(fits)?.[0];
}

function headingIn(written: Word[]): Heading {
  const isOfPerson = written.some((word) => ['name', 'phone', 'filler', 'parent'].includes(word));
  const isVerse = !isOfPerson || written.some((word) => word === 'surah' || word === 'start' || word === 'amount');
  const words = written.map((word) => (word === 'ayah' ? (isVerse ? 'verses' : 'father') : word));
  const owner = OWNERS.find((each) => words.includes(each));
  // "Phone 2" and "Parent 1" are headings, and "Student 1" is a name.
  const isNumbered = words.includes('phone') || isParents({ owner });
  const silent: Word[] = [...OWNERS, 'filler', ...(isNumbered ? ['digit' as const] : [])];
  const said = words.filter((word) => !silent.includes(word));
  return { owner, column: columnFor(said, { owner }) };
}

const HEADING_LENGTH = 80;

/** Nothing, where the text has words that no heading has. It may carry a remark in brackets, or be in two scripts. */
export function headingOf(text: string): Heading | undefined {
  // Both are also names.
  if (!text || text.length > HEADING_LENGTH || /^(طالب|[أا]سماء)$/.test(text)) return undefined;
  if (SERIAL.test(text)) return { column: 'serial' };
  const inEachScript = [text.replace(/\p{Script=Arabic}/gu, ''), text.replace(/[a-z]/gi, '')];
  const readings = [text, text.replace(/\(.*\)/, ''), ...inEachScript.filter((each) => /\p{L}/u.test(each))];
  for (const reading of new Set(readings)) {
    const words = meaningsIn(reading, WORDS);
    if (words?.length) return headingIn(words);
  }
  return undefined;
}
