import * as z from 'zod';
import { email, freeText, gender, id, locale, name, newPassword, says } from './fields';

export const teacher = z
  .object({
    id,
    facilityId: id.nullable(),
    email: z.string(),
    name: z.string(),
    gender,
    isAdmin: z.boolean(),
    pushToken: z.string().nullable(),
    locale,
  })
  .meta({ id: 'Teacher' });
export type Teacher = z.infer<typeof teacher>;

const secret = z.string().min(1).max(1000);

export const tokens = z.object({ accessToken: z.string(), refreshToken: z.string() }).meta({ id: 'Tokens' });
export type Tokens = z.infer<typeof tokens>;

export const signedIn = tokens.extend({ teacher }).meta({ id: 'SignedIn' });
export type SignedIn = z.infer<typeof signedIn>;

const typedPassword = z.string(says('password_needed')).min(1, says('password_needed')).max(1000);

export const signUpBody = z.object({ name, gender, email, password: newPassword, locale: locale.optional() });
export const signInBody = z.object({ email, password: typedPassword });
export const refreshBody = z.object({ refreshToken: secret });
/** `signInId` is the `sid` claim of its access tokens. It opens nothing, so a phone may keep it after an offline sign-out. */
export const signOutBody = z.union([refreshBody, z.object({ signInId: id })]);
export const resetBody = z.object({ email });
export const confirmResetBody = z.object({ token: secret, password: newPassword });
export const profileBody = z.object({ name, gender, locale }).partial();
export const pushTokenBody = z.object({ token: freeText(4096, 'invalid').nullable() });
export const deleteAccountBody = z.object({ password: typedPassword });

export const serverInfo = z
  .object({
    status: z.literal('ok'),
    /** Whether a password reset can be mailed. */
    mail: z.boolean(),
    /** The seeded teacher's credentials, on a demo server only. */
    demo: z.object({ email: z.string(), password: z.string() }).nullable(),
  })
  .meta({ id: 'ServerInfo' });
export type ServerInfo = z.infer<typeof serverInfo>;
