import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { tourMainScreens } from '../support/tourMainScreens';

async function applyColorScheme(page: Page, colorScheme: 'dark' | 'light') {
  await page.emulateMedia({ colorScheme });
  // The change event fires in the next frame, and the app has rendered it once the page is idle.
  await page.evaluate(() => new Promise(resolve => requestAnimationFrame(resolve)));
  await page.evaluate(
    () => new Promise(resolve => requestIdleCallback(resolve, { timeout: 1000 })),
  );
}

async function findSeriousViolations(page: Page) {
  // axe cannot measure the contrast of text under another element, even a transparent one.
  await page.getByTestId('toast-host').evaluate(host => host.style.setProperty('display', 'none'));
  // Legacy mode runs axe in the page itself, which is enough without cross-origin frames.
  const { passes, violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  expect.soft(passes.map(rule => rule.id)).toContain('color-contrast');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
}

test('the main screens have no serious accessibility violation', async ({ app, page }) => {
  test.slow();
  const violations: string[] = [];

  await tourMainScreens(app, 'en', async screenName => {
    for (const colorScheme of ['dark', 'light'] as const) {
      await applyColorScheme(page, colorScheme);
      const screenViolations = await findSeriousViolations(page);
      violations.push(...screenViolations.map(text => `${screenName}, ${colorScheme}: ${text}`));
    }
  });

  expect(violations).toEqual([]);
});
