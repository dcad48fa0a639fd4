import { describeProblem, type Reader } from '@tasmee/contract/problems';
import type { Gender, Locale } from '@tasmee/rules';
import { createContext, use } from 'react';
import { Refused, StorageFailure, Unreachable } from '@/services/failures';
import { formatsFor } from '@/services/i18n/format';
import { translatorFor } from '@/services/i18n/translate';

export function textFor(locale: Locale, gender: Gender) {
  const reader: Reader = { locale, gender };
  const t = translatorFor(reader);
  return {
    t,
    locale,
    format: formatsFor(t, locale),
    /** A problem of the contract, worded as the server would word it. */
    problem: (...[key, details]: [Parameters<typeof describeProblem>[0], Parameters<typeof describeProblem>[2]?]) =>
      describeProblem(key, reader, details).message,
    /** What to tell the teacher of anything that was thrown. */
    failure(error: unknown): string {
      if (error instanceof Refused) return error.message;
      if (error instanceof StorageFailure) return t(`common.${error.reason}`);
      return t(error instanceof Unreachable ? 'common.unreachable' : 'common.unexpected');
    },
  };
}

export type Wording = ReturnType<typeof textFor>;

export const TextContext = createContext<Wording>(textFor('en', 'male'));

/** Text in the current language, addressed to the signed-in teacher. */
export const useText = (): Wording => use(TextContext);
