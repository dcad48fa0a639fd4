import { problemOfIssue, type ProblemDetails, type ProblemKey } from '@tasmee/contract';
import type { ZodType } from 'zod';

/** Thrown to answer with a problem, in the caller's language. */
export class Refusal extends Error {
  constructor(
    readonly key: ProblemKey,
    readonly details: ProblemDetails = {},
  ) {
    super(key);
  }
}

/** What is out of reach answers exactly as what does not exist. */
export function found<Thing>(thing: Thing | null | undefined): Thing {
  if (thing === null || thing === undefined) throw new Refusal('not_found');
  return thing;
}

export function parsed<Output>(schema: ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new Refusal(...problemOfIssue(result.error.issues[0]!));
}
