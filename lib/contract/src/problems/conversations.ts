import { invalid, type Wording } from './wording';

export const conversationProblems = {
  message_empty: invalid('Type a message first.', '[اكتب|اكتبي] الرسالة أولًا.'),
  message_length: invalid('A message has at most 2,000 characters.', 'الرسالة لا تزيد على 2000 حرف.'),
} satisfies Record<string, Wording>;
