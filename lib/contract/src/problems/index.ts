import type { Gender, Locale } from '@tasmee/rules';
import { accountProblems } from './accounts';
import { conversationProblems } from './conversations';
import { facilityProblems } from './facility';
import { fieldProblems } from './fields';
import { generalProblems } from './general';
import { recordProblems } from './records';
import { rosterProblems } from './roster';
import { studentProblems } from './students';
import type { Wording } from './wording';

export const PROBLEMS = {
  ...generalProblems,
  ...fieldProblems,
  ...accountProblems,
  ...facilityProblems,
  ...studentProblems,
  ...recordProblems,
  ...conversationProblems,
  ...rosterProblems,
};

export type ProblemKey = keyof typeof PROBLEMS;

export const isProblemKey = (text: string): text is ProblemKey => Object.hasOwn(PROBLEMS, text);

export interface Reader {
  locale: Locale;
  gender?: Gender;
}

export interface ProblemDetails {
  /** The gender of the person named. */
  about?: Gender;
  /** The request's field at fault. */
  field?: string;
  values?: Record<string, string | number>;
}

export interface Problem {
  code: string;
  message: string;
  field?: string;
}

/** Picks the gendered forms of a template, then fills it in. The values stay text, whatever they hold. */
export function phrase(template: string, reader: Reader, { about, field, values }: ProblemDetails = {}): string {
  const filling: Record<string, string | number | undefined> = { field, ...values };
  return template
    .replace(/\[([^|\]]*)\|([^\]]*)\]/g, reader.gender === 'female' ? '$2' : '$1')
    .replace(/<([^|>]*)\|([^>]*)>/g, about === 'female' ? '$2' : '$1')
    .replace(/\{(\w+)\}/g, (_, key: string) => String(filling[key] ?? ''));
}

const CODE_OF_STATUS: Partial<Record<Wording['status'], string>> = { 400: 'invalid', 404: 'not_found' };

export function describeProblem(key: ProblemKey, reader: Reader, details: ProblemDetails = {}): Problem {
  const wording: Wording = PROBLEMS[key];
  return {
    code: wording.code ?? CODE_OF_STATUS[wording.status] ?? key,
    message: phrase(wording[reader.locale], reader, details),
    ...(details.field && { field: details.field }),
  };
}

/** The problem behind a schema's issue. */
export function problemOfIssue(issue: { message: string; path: PropertyKey[] }): [ProblemKey, ProblemDetails] {
  const field = issue.path.map(String).join('.');
  const fallback = field ? 'invalid_field' : 'invalid';
  return [isProblemKey(issue.message) ? issue.message : fallback, { field }];
}
