import { invalid, type Wording } from './wording';

const tooLarge = (en: string, ar: string): Wording => ({ status: 413, code: 'too_large', en, ar });

/** Why a whole list is refused. */
const listProblems = {
  roster_empty: invalid('There are no names in this list.', 'لا توجد أسماء في هذه القائمة.'),
  roster_file_size: tooLarge('A class list is at most 2 MB.', 'لا يزيد ملف القائمة على 2 ميغابايت.'),
  roster_unpacked_size: tooLarge(
    'This workbook holds over 20 MB once unpacked. Copy the list into a new one.',
    'حجم هذا الملف بعد فكّه يزيد على 20 ميغابايت. [انسخ|انسخي] القائمة إلى ملف جديد.',
  ),
  roster_too_long: tooLarge(
    'A sheet here has over 10,000 rows, and a class list has at most 500 students. Copy the list into a new file.',
    'في الملف أكثر من 10000 صف، والقائمة لا تزيد على 500 اسم. [انسخ|انسخي] القائمة إلى ملف جديد.',
  ),
  roster_too_many: tooLarge('A class list has at most 500 students.', 'لا تزيد القائمة على 500 اسم.'),
  roster_old_excel: invalid(
    'This is an old Office file (.xls), or one with a password. Save it as .xlsx or CSV, with no password.',
    'هذا ملف أوفيس قديم (xls) أو محمي بكلمة مرور. [احفظه|احفظيه] بصيغة xlsx أو CSV بلا كلمة مرور.',
  ),
  roster_format: invalid(
    'This file is not an Excel workbook (.xlsx), CSV or plain text. Save it as one of those, or paste the names.',
    'هذا الملف ليس بصيغة إكسل (xlsx) ولا CSV ولا نصًّا. [احفظه|احفظيه] بإحداها، أو [الصق|الصقي] الأسماء.',
  ),
  roster_damaged: invalid(
    'This workbook could not be read. Open it, save it again as .xlsx or CSV, and try that.',
    'تعذّرت قراءة الملف. [افتحه واحفظه|افتحيه واحفظيه] من جديد بصيغة xlsx أو CSV.',
  ),
  roster_quote: invalid(
    'Row {row} has a quotation mark (") that is not closed, or is out of place.',
    'في الصف {row} علامة تنصيص (") غير مغلقة أو في غير موضعها.',
  ),
  roster_no_names: invalid(
    'No column of names was found. Head it “Name”, or put one name on each line.',
    'لم يُعثر على عمود للأسماء. [اجعل|اجعلي] عنوانه «الاسم»، أو [اكتب|اكتبي] كل اسم في سطر.',
  ),
  roster_row: invalid('Row {row}: {message}', 'الصف {row}: {message}'),
};

/** Why one row is skipped or doubted. */
const rowProblems = {
  row_no_name: invalid('It has no name.', 'ليس فيه اسم.'),
  row_not_a_name: invalid('“{value}” is not one student’s name.', '«{value}» ليس اسم شخص واحد.'),
  row_title: invalid('“{value}” was taken for a heading or a greeting.', 'عُدّ «{value}» عنوانًا أو تحية.'),
  row_total: invalid('It is a total.', 'هذا صف مجموع.'),
  row_extra_cells: invalid(
    'It has more cells than there are headings. Put a name that holds a comma in quotation marks.',
    'خاناته أكثر من العناوين. [ضع|ضعي] الاسم الذي فيه فاصلة بين علامتي تنصيص.',
  ),
  row_garbled: invalid(
    '“{value}” lost its letters when the file was saved. Save it as .xlsx or “CSV UTF-8”.',
    'تلفت حروف «{value}» عند حفظ الملف. [احفظه|احفظيه] بصيغة xlsx أو CSV UTF-8.',
  ),
  row_gender: invalid('“{value}” is neither male nor female.', '«{value}» ليس ذكرًا ولا أنثى.'),
  row_rounded_phone: invalid(
    'The phone number was saved as {value}, without its last digits. Format the column as text and type it again.',
    'سُجِّل رقم الهاتف هكذا {value} وضاعت أرقامه الأخيرة. [اجعل|اجعلي] تنسيق العمود نصًّا ثم [اكتبه|اكتبيه] من جديد.',
  ),
  row_level: invalid('There is no level named “{value}”.', 'لا يوجد مستوى باسم «{value}».'),
  row_plan: invalid(
    '“{value}” is not a plan of pages, lines or verses.',
    '«{value}» ليس خطة بالصفحات أو الأسطر أو الآيات.',
  ),
  row_surah: invalid(
    '“{value}” does not name one surah. Give its number.',
    '«{value}» لا يدل على سورة بعينها. [اكتب|اكتبي] رقمها.',
  ),
  row_unit: invalid(
    'Its daily amount, {value}, needs a unit: pages, lines or verses.',
    'المقدار اليومي {value} بلا وحدة: صفحات أو أسطر أو آيات.',
  ),
  row_juz: invalid('“{value}” is not a juz from 1 to 30.', '«{value}» ليس جزءًا من 1 إلى 30.'),
  row_order: invalid(
    '“{value}” is not an order of learning, such as “from An-Nas” or “30, 29, 1”.',
    '«{value}» ليس ترتيبًا للحفظ، مثل «من الناس إلى البقرة» أو «30، 29، 1».',
  ),
  row_memorised: invalid(
    '“{value}” does not name what is memorised, as “Juz 30, Ya-Sin” does.',
    '«{value}» لا يعيّن المحفوظ. [اكتبه|اكتبيه] هكذا: «جزء 30، يس».',
  ),
  row_ayah_alone: invalid('It has an ayah and no surah.', 'فيه آية بلا سورة.'),
  row_males_only: invalid('{name} is female, and this circle is for males.', '{name} طالبة، وهذه الحلقة للذكور.'),
  row_females_only: invalid('{name} is male, and this circle is for females.', '{name} طالب، وهذه الحلقة للإناث.'),
  row_enrolled: invalid('{name} is already in this circle.', '{name} <مسجَّل|مسجَّلة> في الحلقة من قبل.'),
  row_archived: invalid(
    '{name} is in this circle’s archive, and can be restored from there.',
    '{name} في أرشيف الحلقة، ويمكن <إعادته|إعادتها> منه.',
  ),
  row_placed_by_start: invalid(
    'The list says {level}, but {start} is in {placed}. The start is used.',
    'في القائمة «{level}»، وموضع البداية ({start}) في «{placed}». اعتُمد موضع البداية.',
  ),
  row_level_apart: invalid(
    'The list says {level}, but {start} is not in that juz.',
    'في القائمة «{level}»، وموضع البداية ({start}) ليس في هذا الجزء.',
  ),
  row_repeated: invalid('{name} is already in row {row}.', 'سبق اسم {name} في الصف {row}.'),
};

export const rosterProblems = { ...listProblems, ...rowProblems } satisfies Record<string, Wording>;
