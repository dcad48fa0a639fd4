import { problemOfIssue } from '@tasmee/contract/problems';
import { useEffect, useRef, useState } from 'react';
import type { ZodType } from 'zod';
import { Refused } from '@/services/failures';
import { useText } from './useText';

type Contract = typeof import('@tasmee/contract');

const loadContract = () => import('@tasmee/contract');
/** The form has been drawn by then, and the first field is not yet filled in. */
const PRELOAD_MS = 600;

export interface FormOptions<Values, Body> {
  initial: Values;
  /** The server's own schema. The schemas are loaded once a form is open, to keep them out of the app's start. */
  schema: (contract: Contract) => ZodType<Body>;
  /** What was typed, as the request's body. Without it, the values are the body. */
  toBody?: (values: Values) => unknown;
  onDone?: () => void;
  /** The value behind a path into the body, where that is not the path's first step. */
  fieldAt?: (path: PropertyKey[]) => PropertyKey | undefined;
  /** Where to show a refusal that names no field. */
  fieldOf?: (code: string) => keyof Values | undefined;
}

/** A form that both adds and edits gives `send`, and `update` only when it edits. */
type Saving<Body> =
  { send: (body: Body) => Promise<unknown>; update?: Update<Body> } | { send?: undefined; update: Update<Body> };

/**
 * Gets only the fields that differ from when the form opened, so that it undoes nobody else's work, with those that an
 * earlier try may have stored. With none, it is not called.
 */
type Update<Body> = (changes: Partial<Body>) => Promise<unknown>;

const alike = (one: unknown, other: unknown) => JSON.stringify(one) === JSON.stringify(other);

/** Keeps what was typed, whatever fails. An error stands beside the value of the same name, or else in `problem`. */
export function useForm<Values extends object, Body>(options: FormOptions<Values, Body> & Saving<Body>) {
  const text = useText();
  const [opening] = useState(options.initial);
  const [values, setValues] = useState(opening);
  const [errors, setErrors] = useState<Partial<Record<keyof Values | '', string>>>({});
  const [busy, setBusy] = useState(false);
  const sending = useRef(false);
  const changedFields = useRef(new Set<string>());

  useEffect(() => {
    // A failure shows at the submit, which asks again.
    const timer = setTimeout(() => void Promise.allSettled([loadContract()]), PRELOAD_MS);
    return () => clearTimeout(timer);
  }, []);

  const placeOf = (field: PropertyKey | undefined) => {
    const name = String(field).split('.')[0]!;
    return (name in values ? name : '') as keyof Values | '';
  };

  function set(changes: Partial<Values>) {
    setValues((current) => ({ ...current, ...changes }));
    const answered = Object.fromEntries(Object.keys(changes).map((name) => [name, undefined]));
    setErrors((current) => ({ ...current, ...answered, '': undefined }));
  }

  const bodyOf = (typed: Values) => (options.toBody?.(typed) ?? typed) as Record<string, unknown>;

  async function store(body: Body) {
    if (!options.update) return options.send?.(body);
    const [before, now] = [bodyOf(opening), bodyOf(values)];
    for (const name of Object.keys(now)) if (!alike(now[name], before[name])) changedFields.current.add(name);
    const changes = Object.entries(body as object).filter(([name]) => changedFields.current.has(name));
    if (changes.length > 0) await options.update(Object.fromEntries(changes) as Partial<Body>);
  }

  async function check(): Promise<typeof errors> {
    const result = options.schema(await loadContract()).safeParse(bodyOf(values));
    if (result.success) {
      await store(result.data);
      options.onDone?.();
      return {};
    }
    const { fieldAt = (path) => path[0] } = options;
    const found = result.error.issues.map((issue) => [
      placeOf(fieldAt(issue.path)),
      text.problem(...problemOfIssue(issue)),
    ]);
    return Object.fromEntries(found.reverse()) as typeof errors;
  }

  function errorsOf(error: unknown) {
    const field = error instanceof Refused ? (error.problem.field ?? options.fieldOf?.(error.problem.code)) : undefined;
    return { [placeOf(field)]: text.failure(error) } as typeof errors;
  }

  async function submit() {
    if (sending.current) return;
    sending.current = true;
    setBusy(true);
    setErrors(await check().catch(errorsOf));
    setBusy(false);
    sending.current = false;
  }

  return {
    values,
    set,
    errors,
    busy,
    submit,
    dirty: !alike(values, opening),
    problem: errors[''],
    hasFieldErrors: Object.entries(errors).some(([name, error]) => name !== '' && error),
    /** The props that tie a control to a value. */
    bind: <Name extends keyof Values>(name: Name) => ({
      value: values[name],
      error: errors[name],
      onChange: (value: Values[Name]) => set({ [name]: value } as unknown as Partial<Values>),
    }),
  };
}

export type Form<Values extends object> = ReturnType<typeof useForm<Values, unknown>>;
