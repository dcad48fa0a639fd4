import type { Reader } from '@tasmee/contract';
import { localeOf, LOCALES } from '@tasmee/rules';
import type { Request } from 'express';
import type { Caller } from '../accounts/caller';

/** The app names the language that it is showing. */
export const shownLocale = (request: Request) => LOCALES.find((locale) => locale === request.headers['x-locale']);

/** Other callers get the teacher's own language, or their browser's. */
export function readerOf(request: Request, caller: Caller | null): Reader {
  const shown = shownLocale(request);
  if (caller) return { locale: shown ?? caller.teacher.locale, gender: caller.teacher.gender };
  return { locale: shown ?? localeOf(request.acceptsLanguages('en', ...LOCALES) || null) };
}
