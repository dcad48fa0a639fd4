import type { Wording } from './wording';

export const generalProblems = {
  unauthorized: { status: 401, en: 'Sign in again.', ar: 'يلزم تسجيل الدخول من جديد.' },
  forbidden: { status: 403, en: 'Only an admin can do this.', ar: 'هذا الإجراء لإدارة الجهة فقط.' },
  cover_only: {
    status: 403,
    code: 'forbidden',
    en: 'A cover teacher or an assistant cannot do this.',
    ar: 'هذا الإجراء خارج صلاحيات النيابة والمساعدة.',
  },
  not_found: { status: 404, en: 'Not found.', ar: 'غير موجود.' },
  no_facility: {
    status: 404,
    en: 'Join or create a facility first.',
    ar: '[انضم|انضمي] إلى جهة أو [أنشئ|أنشئي] جهة أولًا.',
  },
  body_too_large: {
    status: 413,
    code: 'too_large',
    en: 'A request is at most 2 MB.',
    ar: 'لا يزيد الطلب على 2 ميغابايت.',
  },
  // These two are also read before signing in, so their Arabic needs no gender.
  failed: { status: 500, en: 'The server failed. Try again.', ar: 'حدث خلل في الخادم. يمكن تكرار المحاولة.' },
  unavailable: {
    status: 503,
    en: 'The server’s database is not answering. Try again shortly.',
    ar: 'قاعدة بيانات الخادم لا تستجيب. يمكن تكرار المحاولة بعد قليل.',
  },
} satisfies Record<string, Wording>;
