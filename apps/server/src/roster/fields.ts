import { ayah, name, planProblem, studentFields, type Level, type ListedStudent } from '@tasmee/contract';
import { findSurah, looseText, parseNumber, PLAN_TYPES, westernDigits, type Ayah, type PlanType } from '@tasmee/rules';
import { parsed, Refusal } from '../http/refusal';
import type { Fields } from './entries';
import { DAILY, genderIn, meaningOf, UNITS, whole } from './words';

function refuse(key: Refusal['key'], value = ''): never {
  throw new Refusal(key, { values: { value: value.slice(0, 60) } });
}

/** What is left of Arabic that was saved in, or read as, another encoding. */
const GARBLED = /\ufffd|\?\?|[\u00a1-\u00ff]{3}|[ØÙ][\u0080-\u00bf]|[a-z]\p{Script=Arabic}|\p{Script=Arabic}[a-z]/u;

function personIn(text: string): string {
  if (GARBLED.test(text)) refuse('row_garbled', text);
  return parsed(name, text);
}

function studentNameIn(text: string): string {
  if (!GARBLED.test(text) && (!/\p{L}/u.test(text) || /[:،]|,.*,/.test(text))) refuse('row_not_a_name', text);
  return personIn(text);
}

/** Spreadsheets guard a phone number as '0500 or ="0500", and spoil one as 9.66E+11. */
function contactIn(text: string): string {
  const contact = westernDigits(text).replace(/^'|^="(.*)"$|(?<=^\d+)[.,]0+$/, '$1');
  if (/^\d([.,]\d+)?e\+?\d+$/i.test(contact)) refuse('row_rounded_phone', contact);
  return parsed(studentFields.shape.parentContact, contact) ?? '';
}

/** By its name, or by the number in its name: 30 for "Juz 30". */
function levelIn(text: string, levels: Level[]): string {
  const wanted = looseText(text);
  const named = levels.filter((level) => looseText(level.name) === wanted);
  const matches =
    named.length > 0 ? named : levels.filter((level) => looseText(level.name).match(/\d+/)?.[0] === wanted);
  return matches.length === 1 ? matches[0]!.id : refuse('row_level', text);
}

const UNIT_WORDS = {
  pages: whole(`${UNITS.pages}${DAILY}?`),
  lines: whole(`${UNITS.lines}${DAILY}?`),
  verses: whole(`${UNITS.verses}${DAILY}?`),
};

const AMOUNT_WORDS: [RegExp, string][] = [
  [/^(نصف|half( an?)?|setengah|1[/⁄]2)/i, '0.5'],
  [/^(ربع|(a )?quarter|seperempat|1[/⁄]4)/i, '0.25'],
  [/^(صفحتان|صفحتين|وجهان|وجهين)/, '2 صفحة'],
  [/^(صفحة|وجه) واحدة?/, '1 صفحة'],
];

interface Plan {
  planType?: PlanType;
  dailyAmount?: number;
}

/** A unit, an amount or both: "lines", "5", "5 lines", "نصف وجه". */
function planIn(text: string | undefined): Plan {
  if (!text) return {};
  const figured = AMOUNT_WORDS.reduce((each, [words, figure]) => each.replace(words, figure), westernDigits(text));
  const [, figure = '', unit = ''] = /^([\d.,٫]*)\s*(.*)$/.exec(figured)!;
  const planType = unit ? (meaningOf(unit, UNIT_WORDS) ?? refuse('row_plan', text)) : undefined;
  return { planType, dailyAmount: figure ? (parseNumber(figure) ?? refuse('row_plan', text)) : undefined };
}

function planOf(fields: Fields): Plan {
  const headedUnit = PLAN_TYPES.find((unit) => fields[unit]);
  const [amount, plan] = [planIn(fields[headedUnit ?? 'amount']), planIn(fields.plan)];
  const planType = amount.planType ?? headedUnit ?? plan.planType;
  // "صفحة" as the amount is one page.
  const dailyAmount = amount.dailyAmount ?? plan.dailyAmount ?? (amount.planType === 'pages' ? 1 : undefined);
  const problem = planType && dailyAmount !== undefined && planProblem(planType, dailyAmount);
  return problem ? refuse(problem) : { planType, dailyAmount };
}

/** The surah's cell may hold the ayah too: "الملك 5", "67:5". */
function startOf(fields: Fields): Ayah | undefined {
  if (!fields.surah) return fields.ayah ? refuse('row_ayah_alone') : undefined;
  const text = westernDigits(fields.surah).replace(/^(\d+)\.0+$|^\d+[-. ]+(?=\p{L})/u, '$1');
  const [, named = text, verse = '1'] =
    /^(\d+(?= ?:)|(?!(?:sura[ht]?|سورة) \d+$).*\p{L})[\s:,،(-]+(\d+)\)?$/iu.exec(text) ?? [];
  const surah = findSurah(named) ?? refuse('row_surah', fields.surah);
  return parsed(ayah, { surah, ayah: parseNumber(fields.ayah || verse) });
}

/** Throws the reason where the row cannot be a student. */
export function studentOf(row: number, fields: Fields, levels: Level[]): ListedStudent {
  const { gender, parentName, parentContact, level } = fields;
  return {
    row,
    name: studentNameIn(fields.name ?? ''),
    gender: gender ? (genderIn(gender) ?? refuse('row_gender', gender)) : undefined,
    parentName: parentName ? personIn(parentName) : undefined,
    parentContact: parentContact ? contactIn(parentContact) : undefined,
    levelId: level ? levelIn(level, levels) : undefined,
    ...planOf(fields),
    start: startOf(fields),
  };
}
