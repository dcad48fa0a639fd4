import { button, expect, input, openCircle, recite, row, seedCircle, signIn, tap, test } from './support';

/** Real touches at one spot, which wait for nothing. The finger strays a little, as it does. */
async function tapTwice(page, target, gapMs) {
  await target.tap({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  const spot = { x: x + width / 2, y: y + height / 2 };
  const devtools = await page.context().newCDPSession(page);
  const touch = (point) => [
    devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] }),
    devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  ];
  const first = touch(spot);
  await new Promise((resolve) => setTimeout(resolve, gapMs));
  await Promise.all([...first, ...touch({ x: spot.x + 5, y: spot.y - 4 })]);
  await expect(page.locator('.shield')).toBeHidden();
}

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

test('the second touch of a double tap acts on nothing that the first brought up', async ({ page, server }) => {
  const students = ['Ahmad', 'Bilal', 'Dawud', 'Hamza', 'Idris', 'Khalid'];
  const { teacher } = await seedCircle(server, { students });
  await signIn(page, teacher);

  await test.step('the tab bar', async () => {
    await tap(page, 'Take attendance');
    await tap(page, 'All present');
    await tapTwice(page, button(page, 'Save'), 250);
    await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
  });

  await test.step('a screen: whichever button comes up under a row', async () => {
    await openCircle(page);
    for (const name of students.slice(0, 5)) {
      await tapTwice(page, row(page, name), 150);
      await expect(heading(page, name)).toBeVisible();
      await tap(page, 'Back');
    }
  });

  await test.step('the next student', async () => {
    await row(page, 'Ahmad').click();
    await tapTwice(page, button(page, 'Save and next'), 550);
    await expect(heading(page, 'Bilal')).toBeVisible();
    await tap(page, 'Back');
  });

  await test.step('a button that stays under the finger', async () => {
    await recite(page, 'Bilal', '2');
    await row(page, 'Bilal').click();
    await tapTwice(page, button(page, 'Add more'), 150);
    await expect(input(page, /^Amount recited/)).toHaveValue('3');
  });

  await test.step('a counter counts both', async () => {
    await tapTwice(page, button(page, /^Mistakes: add one/), 120);
    await expect(button(page, /^Mistakes: add one/)).toHaveAccessibleName(/Now 2/);
    await tap(page, 'Save');
  });

  await test.step('the screen before: one step back, not two', async () => {
    await row(page, 'Hamza').click();
    await tapTwice(page, button(page, 'Back'), 200);
    await expect(row(page, 'Hamza')).toBeVisible();
  });
});
