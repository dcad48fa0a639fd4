import type { ListedStudent } from '@tasmee/contract';
import { juzOf, rangeLabel, withListDefaults, type Curriculum, type Locale } from '@tasmee/rules';
import { Refusal } from '../http/refusal';
import type { Skip } from './read';
import { juzIn } from './start';

/** Says so where a row's level disagrees with its start. A facility's own level can only disagree by its name. */
export function levelWarning(student: ListedStudent, curriculum: Curriculum, locale: Locale): Skip | [] {
  const { row, start, levelId } = student;
  if (!start || !levelId) return [];
  const nameOf = (id?: string) => curriculum.levels.find((level) => level.id === id)!.name;
  const [level, placed] = [nameOf(levelId), nameOf(withListDefaults(student, {}, curriculum).levelId)];
  const values = { level, placed, start: rangeLabel({ from: start, to: start }, locale) };
  if (placed !== level) return { row, skip: new Refusal('row_placed_by_start', { values }) };
  const isApart = !curriculum.levelsFollow && (juzIn(level) ?? juzOf(start)) !== juzOf(start);
  return isApart ? { row, skip: new Refusal('row_level_apart', { values }) } : [];
}
