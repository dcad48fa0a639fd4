import { planProblem } from '@tasmee/contract';
import { looseText, parseNumber, PLAN_TYPES, westernDigits, type PlanType } from '@tasmee/rules';
import { refuse, type Fields } from './entry';
import { DAILY, dictionary, UNITS } from './words';

interface Plan {
  planType?: PlanType;
  dailyAmount?: number;
}

const UNIT_WORDS = dictionary(UNITS);
/** Arabic has one word for two of a thing. */
const PAIRS = dictionary({ pages: 'صفحتان صفحتين وجهان وجهين', lines: 'سطران سطرين', verses: 'آيتان آيتين' });
const NUMBERS = dictionary({
  '0.25': 'quarter ربع seperempat suku',
  '0.5': 'half نصف نص setengah separuh',
  '1': 'one واحد واحدة satu',
  '2': 'two اثنان اثنتان اثنين dua',
  '3': 'three ثلاث ثلاثة tiga',
  '4': 'four أربع أربعة empat',
  '5': 'five خمس خمسة lima',
  '6': 'six ست ستة enam',
  '7': 'seven سبع سبعة tujuh',
  '8': 'eight ثمان ثماني ثمانية delapan lapan',
  '9': 'nine تسع تسعة sembilan',
  '10': 'ten عشر عشرة sepuluh',
});
const SILENT = dictionary({ silent: `${DAILY} a an of and per each every في كل dan` });

const tokensOf = (text: string): string[] =>
  westernDigits(text)
    .replace(/three[ -]quarters|ثلاثة [أا]رباع|tiga ?perempat/i, '3/4')
    .replace(/muka surat/i, 'halaman')
    .replace(/(?<=^|\s)و ?(?=نص|ربع|\d)/, 'and ')
    .match(/\d+[/⁄]\d+|[\d.,٫]*\d|[\p{L}\p{M}]+|[-–+]/gu) ?? [];

function numberIn(token: string): number | null {
  const [above, below] = token.split(/[/⁄]/);
  return below ? Number(above) / Number(below) : parseNumber(NUMBERS.get(looseText(token)) ?? token);
}

/** A unit, an amount or both: "lines", "5", "5 lines", "1 1/2 pages", "وجه ونصف", "سطران". Null if it is none. */
export function planIn(text: string): Plan | null {
  const numbers: number[] = [];
  let planType: PlanType | undefined;
  for (const token of tokensOf(text)) {
    const word = looseText(token);
    const unit = UNIT_WORDS.get(word) ?? PAIRS.get(word);
    const number = PAIRS.has(word) ? 2 : numberIn(token);
    if ((unit && planType) || (!unit && number === null && !SILENT.has(word))) return null;
    // "A page and a half" counts its page without a number.
    if (word === 'and' && planType && numbers.length === 0) numbers.push(1);
    if (number !== null) numbers.push(number);
    planType ??= unit;
  }
  const [first, fraction = 0] = numbers;
  if (numbers.length > 2 || fraction >= 1 || (first === undefined && !planType)) return null;
  return { planType, dailyAmount: first === undefined ? undefined : first + fraction };
}

export function planOf(fields: Fields): Plan {
  const read = (text?: string) => (text ? (planIn(text) ?? refuse('row_plan', text)) : {});
  const headedUnit = PLAN_TYPES.find((unit) => fields[unit]);
  const [amount, plan] = [read(fields[headedUnit ?? 'amount']), read(fields.plan)];
  const planType = amount.planType ?? headedUnit ?? plan.planType;
  // "صفحة" as the amount is one page.
  const dailyAmount = amount.dailyAmount ?? plan.dailyAmount ?? (amount.planType === 'pages' ? 1 : undefined);
  const problem = planType && dailyAmount !== undefined && planProblem(planType, dailyAmount);
  return problem ? refuse(problem) : { planType, dailyAmount };
}
