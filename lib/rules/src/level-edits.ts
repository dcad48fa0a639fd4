// What a change to a facility's list of levels does to it. The server applies these, and the app warns by them.
import { toUnits } from './amounts';

interface ListedLevel {
  id: string;
  sizePages: number;
  juz: number | null;
  primer: boolean;
}

/** Whether the 30 juz, if any, stand as they did: whole, together, and after nothing but primers. */
export function keepsJuz(before: readonly ListedLevel[], after: readonly ListedLevel[]): boolean {
  const first = after.findIndex(({ primer }) => !primer);
  return before
    .filter(({ juz }) => juz !== null)
    .every(({ id, sizePages }, index) => {
      const level = after[first + index];
      return level?.id === id && !level.primer && toUnits(level.sizePages) === toUnits(sizePages);
    });
}

/** Whether the levels still trace the mushaf. They do when one comes or goes at the end, and wherever a primer does. */
export function keepsMushafOrder(before: readonly ListedLevel[], after: readonly ListedLevel[]): boolean {
  const stretches = (list: readonly ListedLevel[]) => list.filter(({ primer }) => !primer).map(({ id }) => id);
  const [was, now] = [stretches(before), stretches(after)];
  return was.length === 0 || (now.length > 0 && now.slice(0, was.length).every((id, index) => id === was[index]));
}
