import { invalid, refusal, type Wording } from './wording';

// These are read before signing in, when the teacher's gender is unknown, so their Arabic needs none.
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
    ar: 'محاولات كثيرة. تمكن المحاولة بعد 15 دقيقة.',
  },
} satisfies Record<string, Wording>;
