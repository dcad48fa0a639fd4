const words = (list) => list.trim().split(/\s+/).join('|');

// Spelt exactly, as vowel marks alone tell سجّل (record!) from سجل (a record) and سُجِّل (was recorded).
const IMPERATIVES = words(`
  أضف ابدأ أنشئ ادعُ ادع اطلب سجّل اختر راجع افتح أغلق أعد حدّث أفرغ جهّز جرّب اكتب أدخل ادخل انسخ الصق اضغط شارك
  حاول غادر أسند أرشف احذف انقل اضبط استخدم احفظ اجعل ضع استعد أرسل فعّل اسمح انتظر اتصل تأكد تحقق تواصل اسحب حدّد
  عدّل غيّر اقرأ انظر اذهب ارجع أكمل تابع ابحث صحّح امحُ أكّد اترك
`);

// These take any vowel marks, an article and an ending: طالب covers للطالبات.
const PEOPLE = words(`
  طالب طلاب معلم مدير مشرف متعثر حاضر متأخر غائب مستأذن جاهز مستبعد منضم بديل أنت ابن بنت
`);

// What is said of a student, spelt exactly.
const DEEDS = words('سمّع سمّعت يسمّع تسمّع غاب غابت حضر حضرت أتمّ أتمّت أعاد أعادت انتقل انتقلت أحسن أحسنت');

const EXACT = new RegExp(`^[وف]?(?:(?:${IMPERATIVES})ي?(?:ه|ها|هم|هن)?|${DEEDS})$`);
const PERSON = new RegExp(
  `^[وف]?(?:[بكل]?(?:ال)?|لل)(?:${PEOPLE})(?:ة|ا|ات|ت|ان|ون|ين|تان|تين|و|ي)?(?:ك|كم|ه|ها|هم|هن)?$`,
);

/** The words of an Arabic text that hold for one gender only. */
export const genderedWords = (text) =>
  (text.match(/[\u0621-\u0652]+/g) ?? []).filter(
    (word) => EXACT.test(word) || PERSON.test(word.replace(/[\u064b-\u0652]/g, '')),
  );
