import { LANGUAGES, localeOf, type Gender, type GradeBand, type Locale, type PlanType } from '@tasmee/rules';

type Forms = Partial<Record<Intl.LDMLPluralRule, string>> & { other: string };

const counted = (language: Locale, forms: Forms) => (count: number) =>
  (forms[LANGUAGES[language].pluralOf(count)] ?? forms.other).replace('#', String(count));

/** The same word, whoever the student. */
const either = (word: string): Record<Gender, string> => ({ male: word, female: word });

const en = {
  title: 'Tasmee',
  progress: 'Progress',
  parent: 'Teacher',
  circle: 'Circle group',
  unread: 'new messages',
  message: 'Message',
  send: 'Send',
  sending: 'Sending…',
  earlier: 'Earlier messages',
  vacant: 'No messages yet. Write the first one below.',
  connecting: 'Connecting…',
  offline: "You're offline",
  revoked: 'This link no longer works. Ask the teacher for a new one.',
  formerTeacher: 'A former teacher',
  parentOf: (name: string) => `Parent of ${name}`,

  lastLesson: 'Last lesson',
  noLesson: 'Nothing has been heard yet.',
  earlierLessons: 'Earlier lessons',
  homework: 'Homework',
  noHomework: 'No homework is set.',
  weakPlaces: 'Weak places',
  parts: { lesson: 'New lesson', recent: 'Recent review', older: 'Older review' },
  primerPages: (first: number, last: number) => (first < last ? `Pages ${first}–${last}` : `Page ${first}`),
  repeat: 'To be repeated',
  unprepared: either('Not prepared'),
  grade: (grade: number, band: string) => `Grade ${grade} (${band})`,
  bands: { excellent: 'Excellent', veryGood: 'Very good', good: 'Good', fair: 'Fair', weak: 'Weak' } satisfies Record<
    GradeBand,
    string
  >,
  ofPlan: (share: string) => `${share} of plan`,
  units: {
    pages: counted('en', { one: '# page', other: '# pages' }),
    lines: counted('en', { one: '# line', other: '# lines' }),
    verses: counted('en', { one: '# verse', other: '# verses' }),
  } satisfies Record<PlanType, unknown>,
  juz: counted('en', { other: '# juz' }),
  memorised: (amounts: string[]) => `Memorised: ${amounts.join(' and ')}`,
  round: 'Review round',
  stages: { reviewOnly: either('Review only'), levelDone: either('Level finished'), completed: either('Completed') },
  daysLeft: counted('en', { one: '# study day left', other: '# study days left' }),
  finish: (date: string) => `On plan, it ends on ${date}`,
  attendance: 'Attendance in the last 30 days',
  statuses: { present: either('Present'), late: either('Late'), absent: either('Absent'), excused: either('Excused') },
};

// The reader's gender is unknown, so nothing here addresses them.
const ar: typeof en = {
  title: 'تسميع',
  progress: 'المتابعة',
  parent: 'محادثة خاصة',
  circle: 'مجموعة الحلقة',
  unread: 'رسائل جديدة',
  message: 'الرسالة',
  send: 'إرسال',
  sending: 'جارٍ الإرسال…',
  earlier: 'رسائل أقدم',
  vacant: 'لا رسائل بعد. يمكن كتابة أول رسالة في الأسفل.',
  connecting: 'جارٍ الاتصال…',
  offline: 'لا يوجد اتصال',
  revoked: 'هذا الرابط لم يعد يعمل. يمكن طلب رابط جديد من الحلقة.',
  formerTeacher: 'حساب سابق',
  parentOf: (name) => `ولي أمر ${name}`,

  lastLesson: 'آخر تسميع',
  noLesson: 'لم يُسجَّل تسميع بعد.',
  earlierLessons: 'التسميع السابق',
  homework: 'الواجب',
  noHomework: 'لا واجب الآن.',
  weakPlaces: 'مواضع الضعف',
  parts: { lesson: 'الحفظ الجديد', recent: 'المراجعة الصغرى', older: 'المراجعة الكبرى' },
  primerPages: (first, last) => (first < last ? `الصفحات ${first}–${last}` : `صفحة ${first}`),
  repeat: 'إعادة',
  unprepared: { male: 'لم يحفظ', female: 'لم تحفظ' },
  grade: (grade, band) => `الدرجة ${grade} (${band})`,
  bands: { excellent: 'ممتاز', veryGood: 'جيد جدًا', good: 'جيد', fair: 'مقبول', weak: 'ضعيف' },
  ofPlan: (share) => `${share} من المقرر`,
  units: {
    pages: counted('ar', { one: 'صفحة واحدة', two: 'صفحتان', few: '# صفحات', other: '# صفحة' }),
    lines: counted('ar', { one: 'سطر واحد', two: 'سطران', few: '# أسطر', many: '# سطرًا', other: '# سطر' }),
    verses: counted('ar', { one: 'آية واحدة', two: 'آيتان', few: '# آيات', other: '# آية' }),
  },
  juz: counted('ar', { one: 'جزء واحد', two: 'جزآن', few: '# أجزاء', other: '# جزءًا' }),
  memorised: (amounts) => `المحفوظ: ${amounts.join(' و')}`,
  round: 'ختمة المراجعة',
  stages: {
    reviewOnly: either('مراجعة فقط'),
    levelDone: { male: 'أتمّ المستوى', female: 'أتمّت المستوى' },
    completed: { male: 'أتمّ المستويات', female: 'أتمّت المستويات' },
  },
  daysLeft: counted('ar', {
    one: 'بقي يوم دراسي واحد',
    two: 'بقي يومان دراسيان',
    few: 'بقيت # أيام دراسية',
    many: 'بقي # يومًا دراسيًا',
    other: 'بقي # يوم دراسي',
  }),
  finish: (date) => `موعد الإتمام حسب الخطة: ${date}`,
  attendance: 'الحضور في آخر 30 يومًا',
  statuses: {
    present: { male: 'حاضر', female: 'حاضرة' },
    late: { male: 'متأخر', female: 'متأخرة' },
    absent: { male: 'غائب', female: 'غائبة' },
    excused: { male: 'مستأذن', female: 'مستأذنة' },
  },
};

const TEXTS: Record<Locale, typeof en> = { en, ar };

export const locale = localeOf(new URLSearchParams(location.search).get('lang') ?? navigator.language);
export const words = TEXTS[locale];

export const datesAs = (options: Intl.DateTimeFormatOptions) =>
  new Intl.DateTimeFormat(`${locale}-u-nu-latn-ca-gregory`, options);
