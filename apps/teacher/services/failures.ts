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

export type StorageReason =
  | 'insecure_page'
  | 'storage_blocked'
  | 'other_tab'
  | 'newer_data'
  | 'no_room'
  | 'damaged'
  | 'cannot_open'
  | 'cannot_write';

/** The phone's own database could not be opened or written. */
export class StorageFailure extends Error {
  readonly reason: StorageReason;

  constructor(reason: StorageReason, cause?: unknown) {
    super(reason, { cause });
    // SQLite's codes reach us only in its words.
    if (/malformed|not a database/.test(String(cause))) this.reason = 'damaged';
    else this.reason = reason === 'cannot_open' && /disk is full|quota/i.test(String(cause)) ? 'no_room' : reason;
  }
}
