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

for (const language of ['en', 'ar'] as const) {
  for (const colorScheme of ['light', 'dark'] as const) {
    // The dark tour doubles as the cramped one: the smallest phone, and the longest names. The light one has large text too.
    const cramped = colorScheme === 'dark';
    test(`every screen passes axe and fits its width, in ${language}, ${colorScheme}`, async ({
      server,
      newDevice,
    }, info) => {
      const viewport = cramped ? { width: 320, height: 640 } : { width: 390, height: 844 };
      const page = await newDevice({
        locale: language,
        colorScheme,
        viewport,
        deviceScaleFactor: process.env.SCREENSHOTS ? 2 : 1,
        serviceWorkers: 'block',
      });
      const faults: string[] = [];
      async function look(screen: string) {
        if (process.env.SCREENSHOTS) await page.screenshot({ path: info.outputPath(`${screen}.png`) });
        // What a sheet covers was checked when it was in front.
        const front = (await page.locator('[role=dialog]').count()) > 0 ? '[role=dialog]' : 'html';
        const { violations } = await new AxeBuilder({ page })
          .include(front)
          .setLegacyMode()
          .options({ resultTypes: ['violations'] })
          .analyze();
        for (const { id, nodes } of violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')) {
          // An ayah's ornament is a picture, and no label.
          const node = nodes.find(({ html }) => id !== 'label-content-name-mismatch' || !html.includes('۝'));
          if (node)
            faults.push(`${screen}: ${id} at ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`);
        }
        const spilling = async (when) =>
          faults.push(
            ...(await page.evaluate(findSpilling)).map((words) => `${screen}${when}: “${words}” leaves the screen`),
          );
        await spilling('');
        if (cramped) return;
        await page.evaluate(scaleText, 2);
        if (process.env.SCREENSHOTS) await page.screenshot({ path: info.outputPath(`large/${screen}.png`) });
        await spilling(' at 200% text');
        await page.evaluate(scaleText, 1 / 2);
      }
      await tour(page, server, language, look, cramped ? LONGEST_NAME[language] : undefined);
      expect(faults).toEqual([]);
    });
  }
}
