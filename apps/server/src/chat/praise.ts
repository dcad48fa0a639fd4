import { phrase } from '@tasmee/contract';
import type { Session } from '@tasmee/db';
import {
  creditedPages,
  earnsPraise,
  isSameValue,
  passedReviews,
  rangeLabel,
  rangeOf,
  type Day,
  type Gender,
  type Locale,
  type Passage,
  type StudentDay,
} from '@tasmee/rules';
import { createHash } from 'node:crypto';
import type { Member } from '../accounts/caller';
import { loggable } from '../http/errors';
import type { Services } from '../services';
import { teacherAsMember } from './members';
import { MESSAGE_CHANNEL, postMessage, roomOf } from './messages';
import { localPushSender } from './push';

interface Praise {
  teacherId: string;
  range: Passage | null;
}

/** It names the lesson or, where only a review was passed, that review. */
function praiseOn(day: StudentDay): Praise | null {
  if (!earnsPraise(day)) return null;
  const passed = creditedPages(day) > 0 ? day.recitation! : passedReviews(day)[0]!;
  return { teacherId: day.recitation!.teacherId, range: rangeOf(passed) };
}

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

function wordPraise(locale: Locale, { name, gender }: { name: string; gender: Gender }, { range }: Praise) {
  const values = { name, portion: range ? rangeLabel(range, locale) : '' };
  return phrase(WORDING[locale][range ? 'named' : 'plain'], { locale }, { about: gender, values });
}

/** One id for a student's day, whoever sends the record and however often, so the table holds its praise once. */
const praiseId = (studentId: string, date: Day) =>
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

const PEOPLE = `
  select s.name, s.gender, (select locale from teachers where id = $3) as locale,
    exists (select from member_links l where l.facility_id = $1 and l.student_id = s.id and l.member = 'parent'
      and l.push_token is not null) as reachable
  from students s where s.facility_id = $1 and s.id = $2`;

// Open threads hear of these as of a new message, and read what now stands under its id.
const announced = (statement: string) =>
  `with changed as (${statement} where id = $1 returning id) select pg_notify('${MESSAGE_CHANNEL}', $2) from changed`;
const CORRECT = announced('update messages set text = $3, sender_id = $4');
const WITHDRAW = announced('delete from messages');

/**
 * Writes, corrects or withdraws each day's praise, to follow its records. Call it in their own transaction, and pass
 * what it gives to `pushPraise` after the commit.
 */
export async function keepPraise(
  tx: Session,
  caller: Member,
  days: readonly { studentId: string; before: StudentDay; after: StudentDay }[],
): Promise<Notification[]> {
  const notifications: Notification[] = [];
  for (const { studentId, before, after } of days) {
    const praise = praiseOn(after);
    if (isSameValue(praise, praiseOn(before))) continue;
    const id = praiseId(studentId, after.date);
    const notice = `${roomOf(caller.facility.id, studentId)}/${id}`;
    if (!praise) {
      await tx.query(WITHDRAW, [id, notice]);
      continue;
    }
    const [people] = await tx.query<{ name: string; gender: Gender; locale: Locale | null; reachable: boolean }>(
      PEOPLE,
      [caller.facility.id, studentId, praise.teacherId],
    );
    const isOwn = praise.teacherId === caller.teacher.id;
    const text = wordPraise((!isOwn && people!.locale) || caller.teacher.locale, people!, praise);
    const sender = { ...teacherAsMember(caller), senderId: praise.teacherId };
    const isNew = await postMessage(tx, sender, { id, conversationId: studentId, text });
    if (!isNew) await tx.query(CORRECT, [id, notice, text, praise.teacherId]);
    else if (isOwn && people!.reachable) notifications.push({ studentId, text });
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
