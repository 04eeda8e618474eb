import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

// axe cannot measure the contrast of text under another element, even a transparent one.
const COLLAPSED_TOAST_HOST_CSS = '[data-testid="toast-host"] { top: auto !important }';

/** Returns one line for each element in which axe finds a serious or critical violation. */
export async function findSeriousViolations(page: Page) {
  await page.evaluate(css => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(css);
    document.adoptedStyleSheets = [styleSheet];
  }, COLLAPSED_TOAST_HOST_CSS);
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
