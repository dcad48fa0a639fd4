import { invalid, refusal, type Wording } from './wording';

export const recordProblems = {
  batch_too_large: {
    status: 413,
    code: 'too_large',
    en: 'A sync holds at most 500 records.',
    ar: 'لا تزيد الدفعة على 500 سجل.',
  },
  unknown_change: refusal(
    'The server does not know this kind of change. It needs updating.',
    'لا يعرف الخادم هذا النوع من التعديل، ويلزم تحديثه.',
  ),
  no_such_word: invalid('There is no such word in that ayah.', 'لا توجد كلمة بهذا الرقم في الآية.'),
  word_marked_twice: invalid('A word takes one mark.', 'للكلمة الواحدة علامة واحدة.'),
  too_many_marks: invalid('A hearing holds at most 200 marks.', 'لا تزيد علامات التسميع الواحد على 200 علامة.'),
  clock_ahead: refusal(
    'This phone’s clock is ahead. Set it to the right time.',
    'ساعة الهاتف متقدمة. [اضبطها|اضبطيها] على الوقت الصحيح.',
  ),
  clock_behind: refusal(
    'This phone’s clock has gone back. Give today’s date first.',
    'رجعت ساعة الهاتف إلى الوراء. [حدّد|حدّدي] تاريخ اليوم أولًا.',
  ),
  future_day: refusal('A day that has not come can only be excused.', 'لا يُسجَّل ليوم قادم إلا الاستئذان.'),
  too_far_ahead: refusal('A student can be excused up to 60 days ahead.', 'الاستئذان المسبق حتى 60 يومًا فقط.'),
  too_old: refusal('A day can be recorded up to 60 days back.', 'يمكن التسجيل عن آخر 60 يومًا فقط.'),
  same_day_only: refusal(
    'A recitation can be edited only on the day it was entered. Correct the position instead.',
    'لا يُعدَّل التسميع إلا في يوم تسجيله. [استخدم|استخدمي] تصحيح الموضع.',
  ),
  not_attending: refusal(
    'This student is marked absent or excused that day. Mark them present or late first.',
    '<الطالب غائب أو مستأذن|الطالبة غائبة أو مستأذنة> في هذا اليوم. [سجّل|سجّلي] <حضوره|حضورها> أولًا.',
  ),
} satisfies Record<string, Wording>;
