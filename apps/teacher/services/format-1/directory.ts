import type { Directory } from '@tasmee/contract';
import { addDays } from '@tasmee/rules';

/** Fills in what a directory of format 1 lacks. */
export const upgradeDirectory = ({ facility, levels, branches, circles, ...rest }: Directory): Directory => ({
  ...rest,
  facility: facility && { ...facility, juzOrder: [], reviewGradePages: 1 },
  levels: levels.map((level) => ({ ...level, juz: null, primer: false })),
  branches: branches.map((branch) => ({ ...branch, supervisorIds: [] })),
  circles: circles.map(({ cover, ...circle }) => ({
    ...circle,
    assistantIds: [],
    cover: cover && { ...cover, endsAt: new Date(`${addDays(cover.until, 1)}T00:00:00`).toISOString() },
  })),
});
