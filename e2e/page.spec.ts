import { expect, goOffline, seedCircle, signIn, tap, test } from './support';

const leaf = (page, name) => page.getByRole('group', { name, exact: true });

/** Runs in the browser. Turns through the whole mushaf, and names each row that is set wrongly. */
async function findBadRows() {
  const faults = [];
  const range = document.createRange();
  const pen = new OffscreenCanvas(1, 1).getContext('2d');
  const next = document.querySelector('[aria-label="Next page"]');
  for (let number = 1; number <= 604; number++) {
    const leaf = document.querySelector(`[role=group][aria-label="Page ${number}"]`);
    const frame = leaf.getBoundingClientRect();
    const rows = [...leaf.children];
    if (rows.length !== (number <= 2 ? 8 : 15)) faults.push(`${number} has ${rows.length} rows`);
    if (frame.height > leaf.parentElement.parentElement.clientHeight + 1) faults.push(`${number} does not fit`);
    const { fontSize, fontFamily } = getComputedStyle(leaf.querySelector('span'));
    pen.font = `${fontSize} ${fontFamily}`;
    rows.forEach((row, line) => {
      const fault = (what) => faults.push(`${number}:${line + 1} ${what}`);
      const words = [...row.querySelectorAll('span, .words')];
      const boxes = words.map((word) => (range.selectNodeContents(word), range.getBoundingClientRect()));
      if (boxes.some((box) => box.height > 3 * parseFloat(pen.font))) fault('wraps');
      if (boxes[0].right > frame.right - 6 || boxes.at(-1).left < frame.left + 6) fault('overflows');
      if (boxes.some((box, index) => index > 0 && box.right >= boxes[index - 1].left)) fault('overlaps');
      if (Math.abs(frame.right - boxes[0].right - (boxes.at(-1).left - frame.left)) > 3) fault('is uneven');
      if (line > 0 && line < rows.length - 1) return;
      const ink = pen.measureText(row.textContent);
      const baseline = boxes[0].top + ink.fontBoundingBoxAscent;
      const [top, bottom] = [baseline - ink.actualBoundingBoxAscent, baseline + ink.actualBoundingBoxDescent];
      if (top < frame.top || bottom > frame.bottom) fault('is clipped');
    });
    next.click();
    await Promise.resolve();
  }
  return faults;
}

for (const viewport of [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
]) {
  test(`no line of the 604 pages wraps, overflows or is clipped at ${viewport.width}`, async ({
    newDevice,
    server,
  }) => {
    const page = await newDevice({ viewport, deviceScaleFactor: 2, serviceWorkers: 'block' });
    await signIn(page, (await seedCircle(server, { students: [] })).teacher);
    await page.goto('/app/page/1');
    await expect(leaf(page, 'Page 1')).toBeVisible();
    expect(await page.evaluate(findBadRows)).toEqual([]);
  });
}

test('the start loads no Quran; later the page opens offline, and turns as an Arabic book', async ({
  page,
  server,
}) => {
  const asked = [];
  page.on('request', (request) => asked.push(request.url()));
  await signIn(page, (await seedCircle(server, { students: [] })).teacher);
  await goOffline(page);
  expect(asked.filter((url) => url.includes('/quran/'))).toEqual([]);

  await page.goto('/app/page/562');
  await expect(page.getByRole('heading', { name: 'سورة الملك' })).toBeVisible();
  expect(asked.filter((url) => url.includes('/quran/'))).toHaveLength(2);

  const touch = await page.context().newCDPSession(page);
  async function swipe(from, step) {
    for (let moves = 0; moves <= 8; moves++) {
      const touchPoints = [{ x: from + moves * step, y: 300 }];
      await touch.send('Input.dispatchTouchEvent', { type: moves ? 'touchMove' : 'touchStart', touchPoints });
    }
    await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
  await swipe(100, 20);
  await expect(leaf(page, 'Page 563')).toBeVisible();
  await swipe(300, -20);
  await expect(leaf(page, 'Page 562')).toBeVisible();

  await tap(page, 'Larger text');
  await expect.poll(() => leaf(page, 'Page 562').locator('> *').count()).toBeGreaterThan(15);
});
