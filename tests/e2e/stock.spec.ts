import { expect, test } from '../support/fixtures';
import { getCheckbox, openList, saveSheetText, togglePaints } from '../support/listSteps';

async function openToBuyWith(app, codes: string[]) {
  await app.launchSignedIn();
  await togglePaints(app, 'To-buy', codes);
  await openList(app, 'To-buy');
}

test('a double tap on Bought buys one paint', async ({ app }) => {
  await openToBuyWith(app, ['X-7', 'XF-9']);

  await getCheckbox(app, 'Bought: X-7').dblclick({ delay: 80 });

  await openList(app, 'Stash');
  await expect(getCheckbox(app, /^Owned: /)).toHaveAccessibleName('Owned: X-7 Red');
});

test('buying an alternative takes the original off To-buy', async ({ app, page }) => {
  await openToBuyWith(app, ['XF-1']);
  await app.getButton(/^XF-1 /).click();

  await page
    .getByRole('dialog')
    .getByRole('checkbox', { name: /^Bought: / })
    .first()
    .click();

  await expect(app.getText('Nothing to buy')).toBeVisible();
});

test('a shared To-buy has its quantities and supplies below the paints', async ({ app }) => {
  await openToBuyWith(app, ['XF-9']);
  await app.getButton(/^XF-9 /).click();
  await app.getButton('One more Hull red').click();
  await app.getButton('Close').click();
  await app.getButton('Add a supply').click();
  await saveSheetText(app, 'Masking tape');

  const text = await app.captureSharedText(() => app.getButton('Share').click());

  expect(text).toBe('Tamiya – XF-9 – Hull red\n\nMore than one: Tamiya XF-9 × 2\n\nMasking tape');
});
