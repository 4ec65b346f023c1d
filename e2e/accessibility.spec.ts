import axe from 'axe-core';
import { visitEveryScreen } from './support/every-screen';
import { expect, test } from './support/test';

for (const [colorScheme, width] of [
  ['light', 390],
  ['dark', 320],
  ['light', 1180],
] as const) {
  test.describe(() => {
    test.use({ colorScheme, viewport: { width, height: 700 } });

    test(`axe finds nothing serious on any screen, ${colorScheme} at ${width} points`, async ({ app }) => {
      test.slow();
      const problems = [];
      await visitEveryScreen(app, async (name) => {
        if (!(await app.page.evaluate('window.axe !== undefined'))) await app.page.evaluate(axe.source);
        const { violations } = await app.page.evaluate(() =>
          window.axe.run({ iframes: false, resultTypes: ['violations'] }),
        );
        for (const { id, impact, nodes } of violations) {
          if (impact === 'serious' || impact === 'critical')
            problems.push(`${name}: ${id}: ${nodes[0].html.slice(0, 240)}`);
        }
      });
      expect(problems).toEqual([]);
    });
  });
}
