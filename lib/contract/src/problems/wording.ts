/** One thing that can be wrong, in both languages. `{name}` and the like are filled in. */
export interface Wording {
  status: 400 | 401 | 403 | 404 | 409 | 413 | 429 | 500 | 503;
  /** The API's `code`, where it is not the problem's key. Every 400 is `invalid` and every 404 `not_found`. */
  code?: string;
  en: string;
  /** `[masculine|feminine]` follows the teacher addressed, and `<masculine|feminine>` the person named. */
  ar: string;
}

export const invalid = (en: string, ar: string): Wording => ({ status: 400, en, ar });
export const refusal = (en: string, ar: string): Wording => ({ status: 409, en, ar });
