import type { Session } from '@tasmee/db';
import { looseText, type Gender } from '@tasmee/rules';
import { Refusal } from '../http/refusal';
import type { ClassList } from './read';

interface Person {
  id?: string;
  name: string;
  gender?: Gender;
  parentName?: string | null;
  parentContact?: string | null;
}

type Known = Person & ({ row: number } | { status: 'active' | 'archived' });

/** The end of a phone number is the same with or without its country code. */
const traitsOf = ({ gender, parentName, parentContact }: Person) => [
  gender,
  looseText(parentName ?? ''),
  looseText(parentContact ?? '').slice(-8),
];

/** Two students of one name are told apart by their gender, parent or contact. */
function areNamesakes(a: Person, b: Person): boolean {
  const others = traitsOf(b);
  return traitsOf(a).some((trait, index) => trait && others[index] && trait !== others[index]);
}

function reasonFor(known: Known, name: string): Refusal {
  if ('row' in known) return new Refusal('row_repeated', { values: { name, row: known.row } });
  const key = known.status === 'active' ? 'row_enrolled' : 'row_archived';
  return new Refusal(key, { about: known.gender, values: { name } });
}

/** Skips whoever is in the circle already, or earlier in the list. Those whom an earlier try stored, by their ids, stay. */
export async function newcomersOf<Student extends Person & { row: number }>(
  session: Session,
  circle: { id: string; facilityId: string },
  list: ClassList<Student>,
  withdrawn: string[] = [],
): Promise<ClassList<Student>> {
  const enrolled = await session.query<Known>(
    `select id, name, gender, parent_name as "parentName", parent_contact as "parentContact", status
     from students where facility_id = $1 and circle_id = $2 order by status`,
    [circle.facilityId, circle.id],
  );
  const byName = new Map<string, Known[]>();
  const named = ({ name }: Person) => {
    const key = looseText(name) || name;
    return byName.get(key) ?? byName.set(key, []).get(key)!;
  };
  const own = new Set([...withdrawn, ...list.students.map(({ id }) => id)]);
  for (const student of enrolled) if (!own.has(student.id)) named(student).push(student);

  const skipped = [...list.skipped];
  const students = list.students.filter((student) => {
    const same = named(student).find((known) => !areNamesakes(known, student));
    if (same) skipped.push({ row: student.row, skip: reasonFor(same, student.name) });
    else named(student).push(student);
    return !same;
  });
  return { ...list, students, skipped };
}
