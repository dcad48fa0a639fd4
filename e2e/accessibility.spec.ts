import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support';
import { tour } from './support/tour';

test.describe.configure({ mode: 'parallel', timeout: 400_000 });

const LONGEST_NAME = {
  en: 'Abdurrahman Abdulaziz Muhammad Ibrahim Al-Khwarizmi Al-Hasan',
  ar: 'أم كلثوم بنت عبد الرحمن بن عبد العزيز بن محمد بن إبراهيم حسن',
};

for (const language of ['en', 'ar'] as const) {
  for (const colorScheme of ['light', 'dark'] as const) {
    // The dark tour doubles as the cramped one: the smallest phone, and the longest names.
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
        const { violations } = await new AxeBuilder({ page })
          .setLegacyMode()
          .options({ resultTypes: ['violations'] })
          .analyze();
        for (const { id, nodes } of violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')) {
          faults.push(`${screen}: ${id} at ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`);
        }
        const overflowing = await page.evaluate(() =>
          [...document.querySelectorAll('[role=button], [role=radio], div[dir]')]
            .filter(
              (element) =>
                element.getBoundingClientRect().left < -1 || element.getBoundingClientRect().right > innerWidth + 1,
            )
            .map((element) => element.textContent),
        );
        faults.push(...overflowing.map((words) => `${screen}: “${words}” leaves the screen`));
      }
      await tour(page, server, language, look, cramped ? LONGEST_NAME[language] : undefined);
      expect(faults).toEqual([]);
    });
  }
}
