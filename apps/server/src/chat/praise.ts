import { phrase, type RecitationRecord } from '@tasmee/contract';
import type { Session } from '@tasmee/db';
import { rangeLabel, type Gender, type Locale } from '@tasmee/rules';
import { createHash } from 'node:crypto';
import type { Member } from '../accounts/caller';
import { loggable } from '../http/errors';
import type { Services } from '../services';
import { teacherAsMember } from './members';
import { postMessage } from './messages';
import { localPushSender } from './push';

type Praise = Pick<RecitationRecord, 'studentId' | 'date' | 'from' | 'to'>;

// Praise may arrive days after the lesson, so it never says "today".
const WORDING: Record<Locale, { named: string; plain: string }> = {
  en: {
    named: 'Well done, {name}, on reciting {portion}! May Allah bless you.',
    plain: 'Well done, {name}, on your recitation! May Allah bless you.',
  },
  ar: {
    named: '<أحسنتَ|أحسنتِ> يا {name} في تسميع {portion}! بارك الله <فيكَ|فيكِ>.',
    plain: '<أحسنتَ|أحسنتِ> يا {name} في التسميع! بارك الله <فيكَ|فيكِ>.',
  },
};

function wordPraise(locale: Locale, { name, gender }: { name: string; gender: Gender }, { from, to }: Praise) {
  const range = from && to && { from, to };
  const values = { name, portion: range ? rangeLabel(range, locale) : '' };
  return phrase(WORDING[locale][range ? 'named' : 'plain'], { locale }, { about: gender, values });
}

/** One id for a student's day, whoever sends the record and however often, so the table holds its praise once. */
const praiseId = ({ studentId, date }: Praise) =>
  createHash('sha256')
    .update(`praise ${studentId} ${date}`)
    .digest('hex')
    .slice(0, 32)
    .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

/** Praise that is new to its thread, and whose parent has a push token. */
export interface Notification {
  studentId: string;
  text: string;
}

/** Call it in the records' own transaction, and pass what it gives to `pushPraise` after the commit. */
export async function writePraise(tx: Session, caller: Member, praises: Praise[]): Promise<Notification[]> {
  if (praises.length === 0) return [];
  const students = await tx.query<{ id: string; name: string; gender: Gender; reachable: boolean }>(
    `select id, name, gender, exists (select from member_links l where l.facility_id = $1 and l.student_id = s.id
       and l.member = 'parent' and l.push_token is not null) as reachable
     from students s where facility_id = $1 and id = any($2::uuid[])`,
    [caller.facility.id, praises.map(({ studentId }) => studentId)],
  );
  const byId = new Map(students.map((student) => [student.id, student]));
  const notifications: Notification[] = [];
  for (const praise of praises) {
    const student = byId.get(praise.studentId)!;
    const text = wordPraise(caller.teacher.locale, student, praise);
    const draft = { id: praiseId(praise), conversationId: student.id, text };
    const isNew = await postMessage(tx, teacherAsMember(caller), draft);
    if (isNew && student.reachable) notifications.push({ studentId: student.id, text });
  }
  return notifications;
}

/** A teacher without a token has notifications off. A failed push is only logged: the praise is already in the chat. */
export async function pushPraise(
  call: Pick<Services, 'database' | 'logger'> & { caller: Member },
  notifications: Notification[],
): Promise<void> {
  const { caller, logger } = call;
  if (!caller.teacher.pushToken) return;
  for (const { studentId, text } of notifications) {
    await localPushSender(call, teacherAsMember(caller))
      .send(studentId, caller.teacher.name, text)
      .catch((error: unknown) => logger.error({ error: loggable(error) }, 'push failed'));
  }
}
