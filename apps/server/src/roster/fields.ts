import { name, studentFields, type ListedStudent } from '@tasmee/contract';
import { looseText, westernDigits, pathFor, type Curriculum, type LevelFacts } from '@tasmee/rules';
import { parsed } from '../http/refusal';
import { refuse, type Fields } from './entry';
import { memorisedIn, orderIn } from './learning';
import { planOf } from './plan';
import { juzIn, startOf } from './start';
import { genderIn } from './words';

/** What is left of Arabic that was saved in, or read as, another encoding. */
const GARBLED = /\ufffd|\?\?|[\u00a1-\u00ff]{3}|[ØÙ][\u0080-\u00bf]|[a-z]\p{Script=Arabic}|\p{Script=Arabic}[a-z]/u;

function personIn(text: string): string {
  if (GARBLED.test(text)) refuse('row_garbled', text);
  return parsed(name, text);
}

function studentNameIn(text: string): string {
  if (!GARBLED.test(text) && (!/\p{L}/u.test(text) || /[:،<>]|,.*,/.test(text))) refuse('row_not_a_name', text);
  return personIn(text);
}

/** Spreadsheets guard a phone number as '0500 or ="0500", and spoil one as 9.66E+11. Contacts join two by :::. */
function contactIn(text: string): string {
  const contact = westernDigits(text).replace(/^'| ?:::.*|^="(.*)"$|(?<=^\d+)[.,]0+$/g, '$1');
  if (/^\d([.,]\d+)?e\+?\d+$/i.test(contact)) refuse('row_rounded_phone', contact);
  return parsed(studentFields.shape.parentContact, contact) ?? '';
}

/** By its name, or by the number in its name: 30 or "جزء عم" for "Juz 30". */
function levelIn(text: string, levels: readonly LevelFacts[]): string {
  const wanted = looseText(text);
  const named = levels.filter((level) => looseText(level.name) === wanted);
  const number = String(juzIn(text) ?? wanted);
  const numberOf = ({ name }: LevelFacts) =>
    juzIn(name)?.toString() ?? (juzIn(text) ? null : /\d+/.exec(looseText(name))?.[0]);
  const matches = named.length > 0 ? named : levels.filter((level) => numberOf(level) === number);
  return matches.length === 1 ? matches[0]!.id : refuse('row_level', text);
}

/** Throws the reason where the row cannot be a student. */
export function studentOf(row: number, fields: Fields, curriculum: Curriculum): ListedStudent {
  const { gender, parentName, parentContact, level, memorised } = fields;
  const path = fields.order ? orderIn(fields.order) : undefined;
  return {
    row,
    name: studentNameIn(fields.name ?? ''),
    gender: gender ? (genderIn(gender) ?? refuse('row_gender', gender)) : undefined,
    parentName: parentName ? personIn(parentName) : undefined,
    parentContact: parentContact ? contactIn(parentContact) : undefined,
    levelId: level ? levelIn(level, curriculum.levels) : undefined,
    ...planOf(fields),
    start: startOf(fields, path ?? pathFor({}, undefined, curriculum)),
    direction: path?.direction,
    juzOrder: path && [...path.juzOrder],
    memorised: memorised ? (memorisedIn(memorised) ?? refuse('row_memorised', memorised)) : undefined,
  };
}
