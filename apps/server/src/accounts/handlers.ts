import { signIns, teachers } from '@tasmee/db';
import { and, eq, isNotNull } from 'drizzle-orm';
import { checkCircles, checkOwnGender } from '../facility/arrangement';
import { changeAccount } from '../facility/change';
import { depart } from '../facility/staff';
import { loggable } from '../http/errors';
import type { Handlers } from '../http/handlers';
import { Refusal } from '../http/refusal';
import { addressOf, limitByAddress, limitGuesses, spend } from './attempts';
import { isMember } from './caller';
import { mailResetLink, resetPassword } from './reset';
import { hashPassword, isPassword } from './secrets';
import { endSignIn, rotateTokens, startSignIn } from './sign-ins';
import { findAccount } from './teachers';

async function checkPassword(call: Parameters<typeof limitGuesses>[0], email: string, password: string) {
  const account = await findAccount(call.database, email);
  // Failures count against the password that they missed, so a reset lifts them.
  return limitGuesses(call, `${email} ${account?.passwordHash}`, async () =>
    (await isPassword(account?.passwordHash, password)) ? account! : null,
  );
}

export const accountHandlers = {
  async signUp(call) {
    const { password, ...profile } = call.body;
    const signedIn = await limitByAddress(call, async () => {
      if (!(await spend(call, 'signUp', addressOf(call.request)))) throw new Refusal('too_many_sign_ups');
      const fields = { locale: call.reader.locale, ...profile, passwordHash: await hashPassword(password) };
      return call.database.transaction(async (tx) => {
        const [account] = await tx.orm.insert(teachers).values(fields).onConflictDoNothing().returning();
        return account ? startSignIn(tx, call, account) : null;
      });
    });
    if (!signedIn) throw new Refusal('email_taken', { field: 'email' });
    return signedIn;
  },

  async signIn(call) {
    const checked = await checkPassword(call, call.body.email, call.body.password);
    if (!checked) throw new Refusal('wrong_credentials');
    return call.database.transaction(async (tx) => {
      // A reset that ran while the password was being checked must end this sign-in too.
      const unchanged = and(eq(teachers.id, checked.id), eq(teachers.passwordHash, checked.passwordHash));
      const [account] = await tx.orm.select().from(teachers).where(unchanged).for('share');
      if (!account) throw new Refusal('wrong_credentials');
      return startSignIn(tx, call, account);
    });
  },

  refresh: (call) => rotateTokens(call, call.body.refreshToken),

  signOut: ({ body, ...call }) => endSignIn(call, 'signInId' in body ? body.signInId : body.refreshToken),

  async requestReset(call) {
    const { smtpUrl } = call.options;
    if (!smtpUrl) return;
    if (!(await spend(call, 'address', addressOf(call.request)))) throw new Refusal('too_many_attempts');
    // Not awaited: the time taken would tell which emails have accounts.
    mailResetLink(call, smtpUrl, call.body.email).catch((error: unknown) =>
      call.logger.error({ error: loggable(error) }, 'reset mail failed'),
    );
  },

  async confirmReset(call) {
    const { token, password } = call.body;
    if (!(await limitByAddress(call, () => resetPassword(call, token, password))))
      throw new Refusal('reset_link_spent');
  },

  getProfile: async ({ caller }) => caller.teacher,

  updateProfile: (call) =>
    changeAccount(call, async (tx, caller) => {
      const profile = { ...caller.teacher, ...call.body };
      const { id, name, gender } = profile;
      const { locale } = call.body;
      await tx.orm.update(teachers).set({ name, gender, locale }).where(eq(teachers.id, id));
      // Other devices that have a language of their own keep it.
      const ownLanguage = and(eq(signIns.id, caller.signInId), isNotNull(signIns.locale));
      if (locale) await tx.orm.update(signIns).set({ locale }).where(ownLanguage);
      if (gender !== caller.teacher.gender && isMember(caller)) {
        await checkOwnGender(tx, caller, gender);
        await checkCircles(tx, caller.facility, call.now());
      }
      return profile;
    }),

  async deleteAccount(call) {
    if (!(await checkPassword(call, call.caller.teacher.email, call.body.password)))
      throw new Refusal('wrong_password', { field: 'password' });
    await changeAccount(call, async (tx, caller) => {
      if (isMember(caller)) await depart(tx, caller.facility.id, caller.teacher);
      await tx.orm.delete(teachers).where(eq(teachers.id, caller.teacher.id));
    });
  },
} satisfies Handlers;
