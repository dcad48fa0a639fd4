import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support';
import { tour } from './support/tour';

test.describe.configure({ mode: 'parallel', timeout: 400_000 });

const LONGEST_NAME = {
  en: 'Abdurrahman Abdulaziz Muhammad Ibrahim Al-Khwarizmi Al-Hasan',
  ar: 'أم كلثوم بنت عبد الرحمن بن عبد العزيز بن محمد بن إبراهيم حسن',
};

const findSpilling = () =>
  [...document.querySelectorAll('[role=button], [role=radio], div:not(:empty, :has(*))')]
    .filter((element) => {
      // A table scrolls sideways within its frame.
      if (element.closest('[role=table]')) return false;
      const { left, right } = element.getBoundingClientRect();
      return left < -1 || right > innerWidth + 1;
    })
    .map((element) => element.textContent);

/** As a phone's text size setting does: words grow, and icons and boxes do not. */
async function scaleText(factor) {
  const texts = [...document.querySelectorAll('div:not(:empty, :has(*), [aria-hidden]), input, textarea')];
  const sizes = texts.map((text) =>
    ['fontSize', 'lineHeight'].map((name) => [name, `${parseFloat(getComputedStyle(text)[name]) * factor}px`]),
  );
  texts.forEach((text, index) => Object.assign(text.style, Object.fromEntries(sizes[index])));
  await new Promise((resolve) => setTimeout(resolve, 100));
}

async function seriousFaults(page) {
  // What a sheet covers was checked when it was in front.
  const front = (await page.locator('[role=dialog]').count()) > 0 ? '[role=dialog]' : 'html';
  const axe = new AxeBuilder({ page }).include(front).setLegacyMode();
  const { violations } = await axe.options({ resultTypes: ['violations'] }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => {
      // An ayah's ornament is a picture, and no label.
      const node = nodes.find(({ html }) => id !== 'label-content-name-mismatch' || !html.includes('۝'));
      return node ? `${id} at ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}` : [];
    });
}

const [NARROW, USUAL] = [
  { width: 320, height: 844 },
  { width: 390, height: 844 },
];

// Contrast goes by the theme and fit by the language, so two tours cover both of each.
for (const [language, colorScheme] of [
  ['en', 'light'],
  ['ar', 'dark'],
] as const) {
  test(`every screen passes axe and fits its width, in ${language}, ${colorScheme}`, async ({
    server,
    newDevice,
  }, info) => {
    const pictured = !!process.env.SCREENSHOTS;
    const page = await newDevice({
      locale: language,
      colorScheme,
      viewport: USUAL,
      deviceScaleFactor: pictured ? 2 : 1,
      serviceWorkers: 'block',
    });
    const faults: string[] = [];
    async function look(screen: string) {
      async function measure(size: string) {
        if (pictured) await page.screenshot({ path: info.outputPath(`${size}/${screen}.png`) });
        const spilling = await page.evaluate(findSpilling);
        faults.push(...spilling.map((words) => `${screen}, ${size}: “${words}” leaves the screen`));
      }
      await measure('usual');
      faults.push(...(await seriousFaults(page)).map((fault) => `${screen}: ${fault}`));
      await page.evaluate(scaleText, 2);
      await measure('large-text');
      await page.evaluate(scaleText, 1 / 2);
      await page.setViewportSize(NARROW);
      // A list measures itself again.
      await page.waitForTimeout(200);
      await measure('narrow');
      await page.setViewportSize(USUAL);
    }
    await tour(page, server, language, look, pictured ? undefined : LONGEST_NAME[language]);
    expect(faults).toEqual([]);
  });
}
