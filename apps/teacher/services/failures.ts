/** No answer, or one that did not come from our server, such as a captive portal's page. */
export class Unreachable extends Error {}

/** A rule's refusal, from the server or from the same rules on this phone. The message is ready to show. */
export class Refused extends Error {
  constructor(
    readonly problem: { code: string; message: string; field?: string },
    readonly status: number,
  ) {
    super(problem.message);
  }
}

/** The phone's own database could not be opened or written. */
export class StorageFailure extends Error {
  constructor(
    readonly reason: 'insecure_page' | 'cannot_open' | 'newer_data' | 'cannot_write',
    cause?: unknown,
  ) {
    super(reason, { cause });
  }
}
