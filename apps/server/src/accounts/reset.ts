import { phrase, type Teacher } from '@tasmee/contract';
import { passwordResets, signIns, teachers, type Session } from '@tasmee/db';
import { and, eq, gt, lte } from 'drizzle-orm';
import { announceRights } from '../access/rights';
import type { Services } from '../services';
import { spend } from './attempts';
import { sendMail } from './mail';
import { digestOf, hashPassword, newToken } from './secrets';
import { findAccount } from './teachers';

const LIFETIME_MS = 30 * 60_000;

const MAIL = {
  en: {
    subject: 'Reset your Tasmee password',
    text: 'Open this link to choose a new password. It works once, for 30 minutes.\n\n{link}\n\nIf you did not ask for it, ignore this message: your password stays as it is.',
  },
  ar: {
    subject: 'تعيين كلمة مرور جديدة في تسميع',
    text: '[افتح|افتحي] هذا الرابط لاختيار كلمة مرور جديدة. يعمل مرة واحدة خلال 30 دقيقة.\n\n{link}\n\nإن لم [تطلبه فتجاهل|تطلبيه فتجاهلي] هذه الرسالة، وستبقى كلمة المرور كما هي.',
  },
};

async function linkFor({ orm }: Session, { id }: Pick<Teacher, 'id'>, publicUrl: string, now: number) {
  const token = newToken();
  await orm.delete(passwordResets).where(lte(passwordResets.expiresAt, new Date(now)));
  await orm
    .insert(passwordResets)
    .values({ hash: digestOf(token), teacherId: id, expiresAt: new Date(now + LIFETIME_MS) });
  return `${publicUrl}/app/reset-password?token=${token}`;
}

/** A single-use link with which the account's owner sets a new password, or null if there is no such account. */
export async function createResetLink(database: Session, email: string, publicUrl: string): Promise<string | null> {
  const account = await findAccount(database, email.trim().toLowerCase());
  return account ? linkFor(database, account, publicUrl, Date.now()) : null;
}

export async function mailResetLink(services: Services, smtpUrl: string, email: string) {
  const { database, publicUrl, now } = services;
  const account = await findAccount(database, email);
  if (!account || !(await spend(services, 'mail', email))) return;
  const link = await linkFor(database, account, publicUrl, now());
  const { subject, text } = MAIL[account.locale];
  await sendMail(smtpUrl, publicUrl, { to: account.email, subject, text: phrase(text, account, { values: { link } }) });
}

/** Gives the teacher's id, or null if the link is unknown, used or expired. */
export async function resetPassword({ database, now }: Services, token: string, password: string) {
  const isLive = and(eq(passwordResets.hash, digestOf(token)), gt(passwordResets.expiresAt, new Date(now())));
  const [link] = await database.orm.select().from(passwordResets).where(isLive);
  if (!link) return null;
  const { teacherId } = link;
  const passwordHash = await hashPassword(password);
  return database.transaction(async (tx) => {
    const [account] = await tx.orm.select().from(teachers).where(eq(teachers.id, teacherId)).for('no key update');
    if (!account || (await tx.orm.$count(passwordResets, isLive)) === 0) return null;
    await tx.orm.update(teachers).set({ passwordHash }).where(eq(teachers.id, teacherId));
    await tx.orm.delete(passwordResets).where(eq(passwordResets.teacherId, teacherId));
    await tx.orm.delete(signIns).where(eq(signIns.teacherId, teacherId));
    await announceRights(tx, account.facilityId);
    return teacherId;
  });
}
