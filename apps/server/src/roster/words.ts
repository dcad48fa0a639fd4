import { looseText, type Gender, type PlanType } from '@tasmee/rules';

/** The words as `looseText` spells them, the Arabic ones with and without their article. */
const spellingsOf = (words: string): string[] =>
  words
    .trim()
    .split(/\s+/)
    .map(looseText)
    .flatMap((word) => (/\p{Script=Arabic}/u.test(word) ? [word, `ال${word}`] : [word]));

/** Finds what a word means, given each meaning's words with spaces between them. */
export function dictionary<Meaning extends string>(words: Record<Meaning, string>): Map<string, Meaning> {
  const meanings = Object.entries<string>(words) as [Meaning, string][];
  return new Map(meanings.flatMap(([meaning, list]) => spellingsOf(list).map((word) => [word, meaning] as const)));
}

const LONGEST_WORD = 20;

/** The meanings of a text's words, which need no spaces between them. Null unless it is all made of known words. */
export function meaningsIn<Meaning>(text: string, known: Map<string, Meaning>): Meaning[] | null {
  const loose = looseText(text);
  const deadEnds = new Set<number>();
  function from(start: number): Meaning[] | null {
    if (start === loose.length) return [];
    if (deadEnds.has(start)) return null;
    for (let end = Math.min(loose.length, start + LONGEST_WORD); end > start; end--) {
      const meaning = known.get(loose.slice(start, end));
      const rest = meaning && from(end);
      if (rest) return [meaning, ...rest];
    }
    deadEnds.add(start);
    return null;
  }
  return from(0);
}

export const wordsOf = (text: string): string[] => text.split(/\s+/).map(looseText).filter(Boolean);

export const STUDENT = `students student pupils pupil child childs kid learner son daughter applicant participant طالب طالبة
  طلاب طالبات طلبة تلميذ تلميذة دارس دارسة طفل طفلة ابن ابنة مشارك مشاركة santri santriwati siswa siswi murid pelajar
  peserta didik anak ananda`;

export const DAILY = 'daily perday aday day يومي يومية يوميا فياليوم يوم harian perhari sehari hari';

export const UNITS: Record<PlanType, string> = {
  pages: 'pages page pg صفحة صفحات بالصفحات وجه أوجه بالأوجه halaman hal hlm mukasurat',
  lines: 'lines line سطر أسطر سطور بالأسطر baris',
  verses: 'verses verse ayahs ayah ayas aya ayat ayats آية آيات بالآيات',
};

const GROUPS = {
  male: 'boys males men brothers بنين بنون أولاد ذكور رجال putra putera ikhwan lelaki laki-laki banin',
  female: 'girls females women sisters بنات إناث نساء فتيات طالبات putri puteri akhwat perempuan banat',
};
const GROUP_GENDERS = dictionary(GROUPS);
const GENDERS = dictionary({
  male: `${GROUPS.male} m male boy man ذكر ذ ولد صبي رجل طالب l lk laki pria`,
  female: `${GROUPS.female} f female girl woman أنثى أ ث بنت فتاة امرأة طالبة p pr wanita`,
});

/** It may be said in two languages: "Male / ذكر". */
export function genderIn(text: string): Gender | undefined {
  const [first, ...others] = text
    .split(/[/()|]/)
    .flatMap((part) => (part.trim() ? [GENDERS.get(looseText(part))] : []));
  return others.every((other) => other === first) ? first : undefined;
}

const TITLE_WORDS = dictionary({
  title: `class group circle list names teacher halaqa halaqah حلقة مجموعة فصل قائمة كشف أسماء طلاب معلم معلمة kelas
    kelompok kumpulan halaqoh daftar senarai`,
});

const GREETING = new RegExp(
  `^(?:${spellingsOf(`assalam asalam salamalaik salamualaik jazak jazaak barakallah bismillah thankyou thanks
    goodmorning السلامعليكم جزاكم جزاكن جزاكالله باركالله بسمالله صباحالخير مساءالخير terimakasih syukron wassalam`).join(
    '|',
  )})`,
);

/** The gender of those whom a subheading such as "Girls" or "Kelas putri" gathers. */
export function groupIn(text: string): Gender | undefined {
  const words = wordsOf(text).filter((word) => !TITLE_WORDS.has(word) && word !== 'santri');
  return words.length === 1 ? GROUP_GENDERS.get(words[0]!) : undefined;
}

/** A greeting or a subheading, by its words. أسماء is also a girl's name. */
export function isTitle(text: string): boolean {
  const [first = '', second = ''] = wordsOf(text);
  const heads = first === 'اسما' ? TITLE_WORDS.has(second) || GROUP_GENDERS.has(second) : TITLE_WORDS.has(first);
  return heads || text.endsWith(':') || GREETING.test(looseText(text)) || groupIn(text) !== undefined;
}

const TOTAL_WORDS = dictionary({
  total: 'total totals subtotal grand sum count number of مجموع إجمالي كلي عدد jumlah',
  student: STUDENT,
});

export const isTotal = (text: string): boolean =>
  text.length < 40 && meaningsIn(text.replace(/\p{Nd}/gu, ''), TOTAL_WORDS)?.[0] === 'total';
