import { describeProblem, PROBLEMS, type Reader } from '@tasmee/contract';
import { isDatabaseUnavailable, isDiskFull, StorageError } from '@tasmee/db';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { readerOf } from './reader';
import { Refusal } from './refusal';

/** A database error's message can quote the row, so a log gets its kind and its place in the code alone. */
export function loggable(error: unknown): object {
  if (!(error instanceof Error)) return { kind: typeof error };
  const frames = error.stack?.split('\n').filter((line) => /^\s+at .*:\d+:\d+\)?$/.test(line));
  const code = 'code' in error ? error.code : undefined;
  const reason = error instanceof StorageError ? error.message : isDiskFull(error) ? 'The disk is full.' : undefined;
  return { kind: error.constructor.name, code, reason, frames, cause: error.cause ? loggable(error.cause) : undefined };
}

function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (isDatabaseUnavailable(error) || isDiskFull(error)) return new Refusal('unavailable');
  // Express and its body parsers mark the caller's mistakes with a status.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return new Refusal('body_too_large');
  return new Refusal(status >= 400 && status < 500 ? 'invalid' : 'failed');
}

export function answerErrors(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) return next(error);
    const { key, details } = refusalFor(error);
    const { status } = PROBLEMS[key];
    const { reader, route, teacherId } = response.locals as { reader?: Reader; route?: string; teacherId?: string };
    if (status >= 500) logger.error({ route, teacherId, error: loggable(error) }, 'request failed');
    response.status(status).json(describeProblem(key, reader ?? readerOf(request, null), details));
  };
}
