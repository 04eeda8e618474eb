import { runAxe } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { waitUntilRendered } from '../support/rendering';
import { tourMainScreens } from '../support/tourMainScreens';

// The screenshot run checks every other state, and the dark theme.
test('the main screens have no serious accessibility violation', async ({ app, page }) => {
  test.slow();

  await tourMainScreens(app, 'en', async screenName => {
    await waitUntilRendered(page);
    const { seriousViolations, passedRuleIds } = await runAxe(page);
    expect.soft(seriousViolations, screenName).toEqual([]);
    // The transparent container of the map's sheet covers the text, so axe cannot measure it.
    if (screenName !== 'color-map') expect.soft(passedRuleIds).toContain('color-contrast');
  });
});
