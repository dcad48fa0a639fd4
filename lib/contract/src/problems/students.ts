import { invalid, refusal, type Wording } from './wording';

export const studentProblems = {
  not_for_audience: refusal(
    '{name} cannot be in {circle}, which is for students of the other gender.',
    '<لا يُسجَّل|لا تُسجَّل> {name} في {circle}، فهي <للإناث|للذكور> فقط.',
  ),
  circle_full: refusal('A circle holds at most 500 students.', 'لا تتسع الحلقة لأكثر من 500.'),
  circle_is_closed: refusal('That circle is closed. Choose another.', 'تلك الحلقة مغلقة. [اختر|اختاري] غيرها.'),
  level_is_gone: refusal('That level was deleted. Choose another.', 'حُذف ذلك المستوى. [اختر|اختاري] غيره.'),
  level_unfinished: refusal('{name} has not finished this level yet.', '<لم يُتمّ|لم تُتمّ> {name} هذا المستوى بعد.'),
  last_level: refusal('{name} is on the last level.', '{name} في المستوى الأخير.'),
  is_archived: refusal(
    '{name} is archived. Restore them first.',
    '{name} في الأرشيف. [استعد|استعيدي] <سجله|سجلها> أولًا.',
  ),
  below_zero: refusal('That correction would take {name} below 0 pages.', 'هذا التصحيح يُنزل موضع {name} عن الصفر.'),
  too_many_ranges: invalid(
    'What is memorised is listed in at most 1,000 ranges.',
    'لا يزيد المحفوظ على 1000 مقطع في المرة الواحدة.',
  ),
  not_archived: refusal('Archive {name} before erasing them.', '[أرشف|أرشفي] {name} قبل المحو النهائي.'),
} satisfies Record<string, Wording>;
