/** Arabic and Persian digits as 0–9. */
export const westernDigits = (text: string): string =>
  text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) & 0xf));

/** Drops the invisible direction marks that keyboards and pasted text carry. */
export const withoutDirectionMarks = (text: string): string =>
  text.replace(/[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, '');

/** A number as people type it, or null. Empty text is null, never 0. */
export function parseNumber(text: string): number | null {
  const plain = westernDigits(withoutDirectionMarks(text)).trim().replace(/[٫,،]/, '.').replace('−', '-');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : null;
}

export const tidyName = (text: string): string =>
  withoutDirectionMarks(text)
    .trim()
    .replace(/\p{Zs}+/gu, ' ');

/** For matching: no case, diacritics, hamza forms, punctuation or spaces. */
export const looseText = (text: string): string =>
  westernDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]|[ـءʿʾ]/gu, '')
    .replace(/ٱ/g, 'ا')
    .replace(/[ىی]/g, 'ي')
    .replace(/ک/g, 'ك')
    .replace(/ة/g, 'ه');
