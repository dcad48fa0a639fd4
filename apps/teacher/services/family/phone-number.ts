import { westernDigits, withoutDirectionMarks } from '@tasmee/rules';

const NUMBER = /\+?\d(?:[ ().-]{0,3}\d)+/g;

/** The first number to dial in a contact, which is free text: it may hold names, an email or two numbers. */
export function phoneNumberIn(contact: string): string | null {
  const text = westernDigits(withoutDirectionMarks(contact))
    .replace(/\S*@\S*/g, '')
    // Abroad, the 0 of "+44 (0)20" is not dialled.
    .replace(/(\+\d+ ?)\(0\)/, '$1')
    // Nine digits in a row are a whole number, so what follows is another.
    .replace(/(\d{9})[ -]+/g, '$1,');
  const numbers = (text.match(NUMBER) ?? []).map((written) => written.replace(/[^+\d]/g, ''));
  return numbers.find((number) => /^\+?\d{7,15}$/.test(number)) ?? null;
}
