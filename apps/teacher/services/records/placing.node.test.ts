import { holdsAll, juzLevels, juzSpan, NAMED_PATHS, surahSpan, union, without } from '@tasmee/rules';
import { expect, test } from 'vitest';
import { NO_TICKS, placeNew, ticksAfter } from './placing';

const curriculum = {
  levels: juzLevels('backward').map((level) => ({ ...level, id: `${level.juz}`, name: '', primer: false })),
  levelsFollow: 'backward',
  juzOrder: [],
};
const place = (wish, ticks) => placeNew(wish, ticks, { planType: 'pages', dailyAmount: 1 }, curriculum).after;
const at = (surah) => ({ start: { surah, ayah: 1 } });

test('ticks outlast a change of start or order, and what only the old start implied goes', () => {
  const shown = place(at(67), NO_TICKS).tally.memorised;
  const ticks = ticksAfter(NO_TICKS, shown, without(union(shown, [surahSpan(36)]), [surahSpan(112)]));
  const { memorised } = place({ ...at(78), ...NAMED_PATHS.lastJuzFirst }, ticks).tally;
  expect([36, 112, 113, 68].map((surah) => holdsAll(memorised, [surahSpan(surah)]))).toEqual([
    true,
    false,
    true,
    false,
  ]);
});

test('a tick that is taken back leaves nothing behind', () => {
  const ticked = ticksAfter(NO_TICKS, [], [juzSpan(30)]);
  expect(ticksAfter(ticked, [juzSpan(30)], [])).toEqual(NO_TICKS);
});

test('ticking the whole of the chosen level moves the student past it', () => {
  expect(place({ levelId: '30' }, { added: [juzSpan(30)], removed: [] }).level.juz).toBe(29);
});
