import { looseText, type Gender, type PlanType } from '@tasmee/rules';

/** A pattern for any of the words, as `looseText` spells them, the Arabic ones with or without their article. */
export const anyOf = (words: string): string => `(?:(?:ال)?(?:${words.split(' ').map(looseText).join('|')}))`;

export const whole = (pattern: string): RegExp => new RegExp(`^(?:${pattern})$`, 'u');

/** The first of `meanings` whose pattern the text fits. */
export function meaningOf<Meaning extends string>(
  text: string,
  meanings: Record<Meaning, RegExp>,
): Meaning | undefined {
  const loose = looseText(text);
  return (Object.keys(meanings) as Meaning[]).find((meaning) => meanings[meaning].test(loose));
}

export const STUDENT = anyOf(
  'students student pupils pupil child learner طالب طالبة طلاب طالبات طلبة تلميذ تلميذة دارس دارسة santri santriwati siswa siswi murid peserta didik anak',
);

export const DAILY = anyOf('daily perday aday day يومي يومية يوميا فياليوم harian perhari');

export const UNITS: Record<PlanType, string> = {
  pages: anyOf('pages page صفحة صفحات بالصفحات وجه أوجه بالأوجه halaman hal'),
  lines: anyOf('lines line سطر أسطر سطور بالأسطر baris'),
  verses: anyOf('verses verse ayahs ayah ayat آية آيات بالآيات'),
};

const GENDER_WORDS: Record<Gender, RegExp> = {
  male: whole(anyOf('m male boy man ذكر ذكور ذ ولد بنين رجل l lk laki laki-laki pria putra ikhwan')),
  female: whole(anyOf('f female girl woman أنثى إناث أ ث بنت بنات امرأة p pr perempuan wanita putri akhwat')),
};

export const genderIn = (text: string): Gender | undefined => meaningOf(text, GENDER_WORDS);

const TOTAL = whole(
  `(?:${anyOf('total totals subtotal grand sum count number of مجموع إجمالي كلي عدد jumlah')}+${STUDENT}*)\\d*${STUDENT}?`,
);

export const isTotal = (text: string): boolean => text.length < 40 && TOTAL.test(looseText(text));
