import type { Routes, Student } from '@tasmee/contract';
import type { Session } from '@tasmee/db';
import { looseText, seesStudents } from '@tasmee/rules';
import { circlesInReach } from '../access/reach';
import type { Call } from '../http/handlers';
import { describeStudents } from '../students/read';

const MOST_FOUND = 50;

const NAMES = `
  select id, name from students where facility_id = $1 and circle_id = any($2::uuid[]) and status = 'active'
  order by name, id`;

/** A hamza's seat may be typed as the bare letter (عايشة), or be another seat or none (رؤوف, رئوف, رءوف). */
const spellings = (text: string) => [looseText(text), looseText(text.normalize('NFC').replace(/[ؤئ]/g, ''))];

export async function searchStudents(
  tx: Session,
  { caller, query, now }: Call<Routes['searchStudents']>,
): Promise<Student[]> {
  const words = query.search.split(/\s+/).filter(looseText).map(spellings);
  if (words.length === 0) return [];
  const reached = await circlesInReach(tx, caller, now());
  const circleIds = reached.filter(({ circle }) => seesStudents(circle.access)).map(({ circle }) => circle.id);
  const enrolled = await tx.query<{ id: string; name: string }>(NAMES, [caller.facility.id, circleIds]);

  // A child's own name comes first, so those whom the search names rank above those whose father it names.
  const [leading, others]: [typeof enrolled, typeof enrolled] = [[], []];
  for (const student of enrolled) {
    const spelt = spellings(student.name);
    const has = (word: string[], how: 'includes' | 'startsWith') =>
      word.some((form, index) => form && spelt[index]![how](form));
    if (words.every((word) => has(word, 'includes'))) (has(words[0]!, 'startsWith') ? leading : others).push(student);
  }
  return describeStudents(tx, caller.facility, [...leading, ...others].slice(0, MOST_FOUND));
}
