import { test as base } from '../support/fixtures';

/** A phone's status bar and home indicator. */
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const DEFAULT_FONT_SIZE = 16;

interface Options {
  /** The text size setting, where 2 is 200%. */
  textScale: number;
}

export const test = base.extend<Options>({
  textScale: [Number(process.env.TEXT_SCALE || 1), { option: true }],
  page: async ({ page, textScale }, provide) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    await session.send('Page.enable');
    await session.send('Page.setFontSizes', {
      fontSizes: { standard: DEFAULT_FONT_SIZE * textScale },
    });
    await provide(page);
  },
});

export { expect } from '../support/fixtures';
