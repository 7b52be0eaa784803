import axe from 'axe-core';
import { goal, steps } from '../support/records';
import { expect, test } from './fixtures';
import { tourEmpty, tourFull } from './tour';

const WCAG_A_AND_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function violationsOn(page) {
  // Colours are judged as they end up, not half way through a fade.
  await page.addStyleTag({ content: '* { transition: none !important }' });
  const { violations } = await page.evaluate(
    (runOnly) => window.axe.run({ runOnly, resultTypes: ['violations'] }),
    WCAG_A_AND_AA,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}

for (const colorScheme of ['light', 'dark']) {
  for (const [name, tour] of Object.entries({ empty: tourEmpty, full: tourFull })) {
    test(`no ${name} screen breaks WCAG 2 A or AA in ${colorScheme}`, async ({ app, page }) => {
      await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
      await page.addInitScript(axe.source);
      await tour(app, async (screen) => expect.soft(await violationsOn(page), screen).toEqual([]));
    });
  }
}

test('a sheet takes the focus, keeps it, and gives it back', async ({ app, page }) => {
  await app.open({ data: { goals: [goal()], subGoals: steps(1) } });
  await app.tap(/^Run 5k/);
  await app.control('More').press('Enter');
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByRole('heading')).toBeFocused();
  for (let presses = 0; presses < 6; presses += 1) {
    await page.keyboard.press('Tab');
    await expect(page.locator('#root :focus:not([role=dialog] *)')).toHaveCount(0);
  }
  await page.keyboard.press('Escape');
  await expect(app.control('More')).toBeFocused();
});
