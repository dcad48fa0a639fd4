import type { Gender } from '@tasmee/rules';
import { namesStudent, type Headed } from './header';
import { isParents, type Column } from './headings';
import { memorisedIn } from './learning';
import type { SheetRow } from './sheet';
import { genderIn } from './words';

const NAME_PARTS: readonly (Column | undefined)[] = ['name', 'firstName', 'secondName', 'thirdName', 'lastName'];

/** Which columns say what of the student. */
export interface Layout {
  /** The parts of the student's name. */
  name: Headed[];
  /** Each parent's columns of name, in the order that the sheet has them. */
  parents: Headed[][];
  /** The best to call first. */
  phones: Headed[];
  /** Columns headed "Male" and "Female", of which one is ticked. */
  ticks: (Headed & { gender: Gender })[];
  /** The rest: one column for each thing. */
  single: Partial<Record<Column, Headed>>;
}

const isNumber = (cell: string) => /^\p{Nd}+$/u.test(cell);
const isNamePart = ({ column }: Headed) => NAME_PARTS.includes(column);

/** In a form that a parent fills in, "Name" beside "Child's name" is the parent's own. */
function studentNameColumns(columns: Headed[]): Headed[] {
  const parts = columns.filter((each) => isNamePart(each) && !isParents(each));
  const givenBy = (owner?: 'student') => parts.some((each) => namesStudent(each) && each.owner === owner);
  return givenBy('student') && givenBy() ? parts.filter(({ owner }) => owner === 'student') : parts;
}

/** A father's name between the student's first and last, or beside a grandfather's, is a part of the student's. */
function patronymicIn(columns: Headed[], name: Headed[]): Headed | undefined {
  const father = columns.find(({ column, owner }) => owner === 'father' && column === 'name');
  if (!father || name.some(({ column }) => column === 'secondName')) return undefined;
  const given = name.find(namesStudent)!;
  const follows = ({ column, index }: Headed) =>
    column === 'thirdName' || (column === 'lastName' && index > father.index !== given.index > father.index);
  return name.some(follows) ? father : undefined;
}

/** What a heading leaves open, the cells under it may settle. */
function settledBy(rows: SheetRow[], columns: Headed[]): Headed[] {
  const hasSurah = columns.some(({ column }) => column === 'surah');
  return columns.map((each): Headed => {
    const cells = () => rows.flatMap(({ cells }) => cells[each.index] || []);
    const allAre = (fits: (cell: string) => unknown) => cells().length > 0 && cells().every(fits);
    if (/^ayah$/i.test(each.label) && (!hasSurah || allAre((cell) => !/\p{Nd}/u.test(cell))))
      return { ...each, column: 'name', owner: 'father' };
    // "Memorised" also heads counts and "Order" the students' own, which are left unread.
    const isCount = each.column === 'memorised' ? (cell: string) => !memorisedIn(cell) : isNumber;
    if ((each.column === 'memorised' || each.column === 'order') && allAre(isCount))
      return { ...each, column: undefined };
    if (each.column || (each.owner && each.owner !== 'student')) return each;
    // One letter could as well be a size or an attendance mark.
    return allAre((cell) => cell.length > 2 && genderIn(cell)) ? { ...each, column: 'gender' } : each;
  });
}

function parentsIn(columns: Headed[]): Headed[][] {
  const parents: Headed[][] = [];
  for (const part of columns.filter((each) => isNamePart(each) && isParents(each))) {
    const same = parents.findLast(([first]) => first!.owner === part.owner);
    if (same?.every(({ column }) => column !== part.column)) same.push(part);
    else parents.push([part]);
  }
  return parents;
}

const phoneRank = (phone: Headed) =>
  (isParents(phone) ? 0 : phone.owner === 'student' ? 4 : 2) + Number(phone.column === 'landline');

export function layoutOf(headed: Headed[], rows: SheetRow[]): Layout {
  const columns = settledBy(rows, headed);
  const name = studentNameColumns(columns);
  const patronymic = patronymicIn(columns, name);
  const ticks = columns.flatMap((each) => {
    const gender = genderIn(each.label);
    return gender && !each.column ? { ...each, gender } : [];
  });
  const single: Layout['single'] = {};
  // "Child's gender" goes before "Gender", which may be that of whoever filled in the form.
  for (const owner of ['student', undefined]) {
    for (const each of columns) if (each.column && each.owner === owner) single[each.column] ??= each;
  }
  return {
    name: patronymic ? [...name, { ...patronymic, column: 'secondName' }] : name,
    parents: parentsIn(columns.filter((each) => each !== patronymic)),
    phones: columns
      .filter(({ column }) => column === 'phone' || column === 'landline')
      .sort((a, b) => phoneRank(a) - phoneRank(b)),
    ticks: new Set(ticks.map(({ gender }) => gender)).size === 2 && ticks.length === 2 ? ticks : [],
    single,
  };
}

/** A name from its parts. Where "Name" is the whole name already, the other parts repeat it. */
export function joinedName(columns: Headed[], cellOf: (column: Headed) => string): string {
  const [whole = '', first = '', ...rest] = NAME_PARTS.map((part) =>
    columns.reduce((found, each) => found || (each.column === part ? cellOf(each) : ''), ''),
  );
  if (whole && first) return whole;
  return [whole || first, ...rest.filter((part) => !`${whole} `.includes(` ${part} `))].filter(Boolean).join(' ');
}
