import { invalid, refusal, type Wording } from './wording';

const coded = (code: string, en: string, ar: string): Wording => ({ ...refusal(en, ar), code });

export const facilityProblems = {
  code_not_found: { status: 404, en: 'Code not found', ar: 'الرمز غير موجود' },
  already_member: refusal(
    'You already belong to a facility. Leave it first.',
    '[أنت منضم|أنتِ منضمة] إلى جهة. [غادرها|غادريها] أولًا.',
  ),
  last_admin: refusal(
    '{name} is the only admin. Make another teacher an admin first.',
    '{name} <هو المدير الوحيد|هي المديرة الوحيدة>. [أسند|أسندي] الإدارة إلى <غيره|غيرها> أولًا.',
  ),
  only_teacher: refusal(
    'You are the only teacher, so nobody could open the students’ records again. First invite another teacher and make them an admin, or archive and erase the students.',
    '[أنت المعلم الوحيد|أنتِ المعلمة الوحيدة]، ولن يصل أحد إلى سجلات الحلقات [بعدك|بعدكِ]. [ادعُ معلمًا آخر وأسند إليه|ادعي معلمة أخرى وأسندي إليها] الإدارة، أو [أرشف|أرشفي] كل من في الحلقات ثم [امحُ|امحي] السجلات نهائيًا.',
  ),

  women_only: refusal('A women’s centre is for female teachers only.', 'الدار النسائية للمعلمات فقط.'),
  man_on_staff: coded(
    'women_only',
    'A women’s centre is for female teachers only, and {name} is one of its teachers.',
    'الدار النسائية للمعلمات فقط، و{name} من معلمي الجهة.',
  ),
  boys_circle: coded(
    'women_only',
    '“{circle}” cannot be a boys’ circle in a women’s centre. Boys join a mixed circle there.',
    'لا تكون «{circle}» حلقة بنين في دار نسائية. يُسجَّل البنون فيها في حلقة مختلطة.',
  ),
  man_in_womens_branch: coded(
    'women_only',
    '{name} cannot teach, cover or assist in “{circle}”: a women-only branch has female teachers only.',
    'لا يمكن أن يتولى {name} حلقة «{circle}»: الفرع النسائي للمعلمات فقط.',
  ),
  man_supervises_women: coded(
    'women_only',
    '{name} cannot supervise “{branch}”: a women-only branch has a female supervisor.',
    'لا يمكن أن يشرف {name} على «{branch}»: الفرع النسائي تشرف عليه معلمة.',
  ),
  same_gender: refusal(
    '{name} cannot teach, cover or assist in “{circle}”: here boys have a male teacher and girls a female one.',
    'لا يمكن أن <يتولى|تتولى> {name} حلقة «{circle}»: في هذه الجهة للبنين معلم وللبنات معلمة.',
  ),
  student_outside_audience: coded(
    'audience',
    '{name} is in this circle, and would no longer fit it. Move them first.',
    '{name} <مسجّل|مسجّلة> في الحلقة ولا <تناسبه|تناسبها> هذه الفئة. [انقل|انقلي]<ه|ها> أولًا.',
  ),
  students_outside_audience: coded(
    'audience',
    'Some of this circle’s students would no longer fit it. Ask its teacher to move them first.',
    'لا تناسب هذه الفئة بعض من في الحلقة. [اطلب|اطلبي] من معلمتها إجراء النقل أولًا.',
  ),
  female_admin_needed: coded(
    'women_only',
    '“{branch}” is women-only and has students, so only a female admin can do this.',
    '«{branch}» فرع نسائي فيه طالبات، فهذا الإجراء لمديرة فقط.',
  ),
  womens_meeting_link: coded(
    'women_only',
    'In a women-only branch, the circle’s teacher or a female admin sets the meeting link.',
    'رابط اللقاء في الفرع النسائي تضعه معلمة الحلقة أو إحدى المديرات.',
  ),
  admin_gender_change: coded(
    'women_only',
    'This would open the students of “{branch}” to you. Ask another admin to take your admin role first.',
    'هذا التغيير يفتح لك بيانات طالبات «{branch}». اطلب من مدير آخر إعفاءك من الإدارة أولًا.',
  ),
  no_meeting_day: refusal(
    '“{circle}” would meet on none of the facility’s study days.',
    'لن يوافق أيٌّ من أيام «{circle}» أيام الدراسة في الجهة.',
  ),
  cover_is_teacher: invalid(
    '{name} already teaches this circle. Choose someone else to cover it.',
    '{name} <هو معلم|هي معلمة> الحلقة. [اختر|اختاري] <غيره|غيرها> للنيابة.',
  ),
  too_many_assistants: invalid('A circle has at most 20 assistants.', 'حدّ المساعدة في الحلقة الواحدة 20 اسمًا.'),

  branch_in_use: refusal('Move or close “{circle}” first.', '[انقل|انقلي] حلقة «{circle}» أو [أغلقها|أغلقيها] أولًا.'),
  branch_keeps_archive: coded(
    'women_only',
    '“{branch}” keeps its former students’ records from male admins. A female admin must lift its women-only mark first.',
    'يحجب فرع «{branch}» سجلات طالباته السابقات عن المديرين. يلزم أن ترفع مديرةٌ صفة «نسائي» عنه أولًا.',
  ),
  circle_in_use: refusal('Move or archive its students first.', '[انقل|انقلي] أو [أرشف|أرشفي] كل من في الحلقة أولًا.'),
  level_in_use: refusal('Move students first', '[انقل|انقلي] من في هذا المستوى أولًا'),
  levels_changed: refusal(
    'The list must name each level once. Reload the levels and try again.',
    'يجب أن تضم القائمة كل مستوى مرة واحدة. [حدّث|حدّثي] المستويات ثم [أعد|أعيدي] المحاولة.',
  ),
  levels_exist: refusal(
    'The 30 juz can only start an empty list of levels, or follow primers.',
    'لا تُضاف الأجزاء الثلاثون إلا إلى قائمة مستويات فارغة، أو بعد المستويات التمهيدية.',
  ),
  juz_order: invalid(
    'List each juz once, by its number from 1 to 30.',
    '[اذكر|اذكري] كل جزء مرة واحدة، برقمه من 1 إلى 30.',
  ),
  review_grade_pages: invalid('Enter from 1 to 604 pages.', '[أدخل|أدخلي] من صفحة واحدة إلى 604 صفحات.'),
  too_many_levels: refusal('A facility has at most 1,000 levels.', 'لا تزيد مستويات الجهة على 1000 مستوى.'),
} satisfies Record<string, Wording>;
