import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

// axe cannot measure the contrast of text under another element, even a transparent one.
const COLLAPSED_TOAST_HOST_CSS = '[data-testid="toast-host"] { top: auto !important }';

/** seriousViolations has one line for each element with a serious or critical violation. */
export async function runAxe(page: Page) {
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
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
  return { seriousViolations, passedRuleIds: passes.map(rule => rule.id) };
}
