const en = {
  title: 'Tasmee',
  otherLanguage: 'العربية',
  parent: 'Teacher',
  circle: 'Circle group',
  message: 'Message',
  send: 'Send',
  earlier: 'Earlier messages',
  vacant: 'No messages yet. Write the first one below.',
  connecting: 'Connecting…',
  offline: "You're offline",
  revoked: 'This link no longer works. Ask the teacher for a new one.',
  parentOf: (name: string) => `Parent of ${name}`,
};

// The reader's gender is unknown, so nothing here addresses them.
const ar: typeof en = {
  title: 'تسميع',
  otherLanguage: 'English',
  parent: 'محادثة خاصة',
  circle: 'مجموعة الحلقة',
  message: 'الرسالة',
  send: 'إرسال',
  earlier: 'رسائل أقدم',
  vacant: 'لا رسائل بعد. يمكن كتابة أول رسالة في الأسفل.',
  connecting: 'جارٍ الاتصال…',
  offline: 'لا يوجد اتصال',
  revoked: 'هذا الرابط لم يعد يعمل. يمكن طلب رابط جديد من الحلقة.',
  parentOf: (name) => `ولي أمر ${name}`,
};

const asked = new URLSearchParams(location.search).get('lang') ?? navigator.language;

export const locale = asked.startsWith('ar') ? 'ar' : 'en';
export const words = { en, ar }[locale];
