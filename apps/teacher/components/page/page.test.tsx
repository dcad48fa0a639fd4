import { readFileSync } from 'node:fs';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderRouter } from 'expo-router/testing-library';
import { useState } from 'react';
import { AccountContext } from '@/contexts/SessionContext';
import { setLanguage } from '@/services/i18n';
import { PAGES, QuranText } from '@/services/quran/text';
import { act, openAppAs, press, router, screen, seedCircle, server } from '@/testing/screens';
import { JuzMap, RecitingPage, WeakWords } from '.';

const text = new QuranText(readFileSync(`${__dirname}/../../assets/quran/pages.txt`, 'utf8'));
const at = (surah, ayah) => ({ surah, ayah });
const wordAt = (surah, ayah, word) => text.wordsOf({ surah, ayah })[word - 1].text;
const isOpen = (page) => screen.findByLabelText(`Page ${page}`);
const button = (name) => screen.queryByRole('button', { name });

async function show(element) {
  await setLanguage('en');
  const values = new Map();
  const account = {
    store: { values: { get: (key) => values.get(key), setAtOnce: async (...entry) => values.set(...entry) } },
  };
  const client = new QueryClient();
  const index = () => (
    <QueryClientProvider client={client}>
      <AccountContext value={account}>{element}</AccountContext>
    </QueryClientProvider>
  );
  await renderRouter({ index });
  jest.useRealTimers();
}

/** Gives a function that tells what the lesson's form would now hold. */
async function recite(portion, weak, marks = []) {
  const changed = jest.fn();
  function Lesson() {
    const [state, setState] = useState({ to: portion.to, marks });
    const change = (next) => [setState(next), changed(next)];
    return (
      <RecitingPage
        portion={{ ...portion, to: state.to }}
        marks={state.marks}
        weak={weak}
        onMarks={(marks) => change({ ...state, marks })}
        onEnd={(to, marks) => change({ to, marks })}
      />
    );
  }
  await show(<Lesson />);
  return () => changed.mock.lastCall[0];
}

test('taps on a word go round the three marks, and Undo takes one back', async () => {
  const held = await recite({ from: at(67, 1), to: at(67, 5) }, [{ ...at(67, 1), words: [3] }]);
  const word = wordAt(67, 1, 1);
  await press(word);
  expect(held().marks).toEqual([{ ...at(67, 1), word: 1, kind: 'mistake' }]);
  await press(/, Mistake$/);
  await press(/, Hesitation$/);
  await press(/, Tajweed$/);
  expect(held().marks).toEqual([]);
  await press('Undo');
  expect(held().marks).toEqual([{ ...at(67, 1), word: 1, kind: 'tajweed' }]);
  expect(button(/, Weak place$/)).toHaveTextContent(wordAt(67, 1, 3));
});

test("a tap on an ayah's number moves the end, and only words of the portion take marks", async () => {
  const held = await recite({ from: at(67, 2), to: at(67, 5) });
  await press(wordAt(67, 5, 2));
  expect(button(wordAt(67, 1, 1))).toBeNull();
  await press('End at ayah 3');
  expect(held()).toEqual({ to: at(67, 3), marks: [] });
  expect(button(wordAt(67, 4, 4))).toBeNull();
  await press('End at ayah 1');
  expect(held().to).toEqual(at(67, 3));
  await press('Undo');
  expect(held()).toEqual({ to: at(67, 5), marks: [{ ...at(67, 5), word: 2, kind: 'mistake' }] });
});

test('a recitation takes no mark past its limit', async () => {
  const marks = PAGES.slice(0, 199).map((ayah) => ({ ...at(2, ayah), word: 1, kind: 'tajweed' }));
  const held = await recite({ from: at(1, 1), to: at(2, 286) }, [], marks);
  await press(wordAt(1, 2, 1));
  await press(wordAt(1, 2, 2));
  expect(held().marks).toHaveLength(200);
});

test('a backward portion turns surah by surah, and keeps the chosen text size', async () => {
  await recite({ from: at(79, 1), to: at(78, 40) });
  await isOpen(583);
  // The presets' phone has large text, so the page opens in it.
  await press('Printed lines');
  for (const page of [584, 582, 583]) {
    await press('Next page');
    await isOpen(page);
  }
  expect(button(/^An-Naba.* · Page 583 · 4\/4/)).toBeOnTheScreen();
  expect(button('Larger text')).toBeOnTheScreen();
});

test('the map opens a page of a juz, and a weak place shows its words', async () => {
  const onOpenPage = jest.fn();
  const pages = PAGES.map((page) => ({ memorised: page > 581 ? 1 : 0, daysSinceHeard: 3, weak: page === 590 }));
  await show(
    <>
      <JuzMap pages={pages} onOpenPage={onOpenPage} />
      <WeakWords place={{ ...at(67, 1), words: [3] }} />
    </>,
  );
  await press('Juz 30 · Heard within 7 days: 22 · Has a weak place: 1');
  await press('Page 590 · Has a weak place · Last heard 3 days ago');
  expect(onOpenPage).toHaveBeenCalledWith(590);
  expect(await screen.findByLabelText(/, Weak place$/)).toHaveTextContent(wordAt(67, 1, 3));
  expect([1, 2, 4, 5].map((word) => !!screen.queryByText(wordAt(67, 1, word)))).toEqual([false, true, true, false]);
});

test('any page opens by its number, to be read', async () => {
  await openAppAs((await seedCircle(server, { students: [] })).teacher);
  await act(() => router.push('/page/187'));
  expect(await screen.findByRole('heading', { name: 'سورة التوبة' })).toBeOnTheScreen();
  expect(screen.queryByText(text.basmala)).toBeNull();
  expect(button(wordAt(9, 1, 1))).toBeNull();
  await press(/About the page$/);
  expect(await screen.findByText('Quran text: Tanzil Project')).toBeOnTheScreen();
  await act(() => router.push('/page/605'));
  expect(await screen.findByText('Not available')).toBeOnTheScreen();
});
