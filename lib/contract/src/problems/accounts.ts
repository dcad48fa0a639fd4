import { invalid, refusal, type Wording } from './wording';

// Most are read before signing in, when the teacher's gender is unknown, so their Arabic needs none.
export const accountProblems = {
  wrong_credentials: {
    status: 401,
    en: 'The email or password is wrong.',
    ar: 'البريد أو كلمة المرور غير صحيحة.',
  },
  wrong_password: invalid('The password is wrong.', 'كلمة المرور غير صحيحة.'),
  email_taken: refusal(
    'This email already has an account. Sign in instead.',
    'لهذا البريد حساب من قبل. يمكن تسجيل الدخول به.',
  ),
  reset_link_spent: invalid(
    'This link has expired or was already used. Ask for a new one.',
    'انتهت صلاحية الرابط أو استُخدم من قبل. يلزم طلب رابط جديد.',
  ),
  too_many_attempts: {
    status: 429,
    en: 'Too many attempts. Try again in 15 minutes.',
    ar: 'محاولات كثيرة. يمكن تكرار المحاولة بعد 15 دقيقة.',
  },
  too_many_sign_ups: {
    status: 429,
    en: 'Too many accounts were created from this connection. Try again in an hour.',
    ar: 'أُنشئت حسابات كثيرة من هذا الاتصال. يمكن تكرار المحاولة بعد ساعة.',
  },
  too_much_stored: {
    status: 429,
    en: 'An account stores at most {megabytes} MB an hour. The rest can be sent within the hour.',
    ar: 'حدّ الحساب {megabytes} ميغابايت في الساعة. يمكن إرسال الباقي خلال ساعة.',
  },
  facilities_closed: {
    status: 403,
    en: 'This server takes no new facilities. Join one with its invite code.',
    ar: 'هذا الخادم لا يقبل جهات جديدة. يمكن الانضمام إلى جهة برمز دعوتها.',
  },
} satisfies Record<string, Wording>;
