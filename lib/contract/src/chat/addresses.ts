import { tokenize } from 'linkifyjs';

/** The library would take Arabic punctuation, and the direction marks that messengers add, as part of an address. */
const ENDS_ADDRESS = /([،؛؟«»\u200e\u200f\u202a-\u202e\u2066-\u2069])/;

/** A message's text in pieces, of which the web addresses have an `href`. No other kind of address is opened. */
export const piecesOf = (message: string): { text: string; href?: string }[] =>
  message
    .split(ENDS_ADDRESS)
    .flatMap((run) => tokenize(run))
    .map((token) => {
      const href = token.t === 'url' ? token.toHref('https') : '';
      return { text: token.toString(), ...(/^https?:\/\//i.test(href) && { href }) };
    });
