import { expect, test } from '../support/fixtures';
import { getSamplePath, scanBarcode } from '../support/transferSteps';

test('a loose list is imported with its questions answered', async ({ app, page }) => {
  await app.launchSignedIn();
  await app.openSettingsPage('Import');

  await app.chooseFiles('Choose a file', getSamplePath('pasted-list.txt'));
  await page.getByRole('radio', { name: 'Acrylic' }).first().click();
  await page.getByRole('radio', { name: 'Enamel' }).last().click();
  await page.getByRole('radio', { name: '70.904' }).click();
  await app.getButton('Add 6 paints to my stash').click();

  await app.openSettingsPage('Export');
  const csv = await app.captureSharedText(() => app.getButton(/^Paints/).click());
  const codes = csv.split('\n').map(line => line.split('","')[1]);
  expect(codes).toEqual(['Code', '70.950', '70.904', 'XF-1', 'XF-2', 'X-11', '33']);
});

test('one Undo reverts an import', async ({ app }) => {
  await app.launchSignedIn();
  await app.openSettingsPage('Import');
  await app.chooseFiles('Choose a file', getSamplePath('paintrack.csv'));
  await app.getButton('Add 5 paints to my stash').click();
  await expect(app.getText('G-7 Engine Soot')).toBeVisible();

  await app.getButton('Undo').click();

  await expect(app.getButton('Import a list')).toBeVisible();
});

test('a workbook is imported, and undone later from the Import screen', async ({ app }) => {
  await app.launchSignedIn();
  await app.openSettingsPage('Import');
  await app.chooseFiles('Choose a file', getSamplePath('sheet-per-brand.xlsx'));
  await app.page.getByRole('radio', { name: 'Acrylic' }).click();
  await app.getButton('Add 2 paints to my stash').click();
  await expect(app.getText('Imported 2 paints')).toBeVisible();

  await app.openSettingsPage('Import');
  await app.getButton(/^Undo the last import/).click();
  await app.getButton('Undo import').click();

  await app.getButton('Back').click();
  await app.openSettingsPage('Export');
  await expect(app.getButton(/^Paints/)).toBeDisabled();
});

test('a barcode is looked up offline', async ({ app }) => {
  await app.launchSignedIn();
  await app.setDevControls({ network: 'offline' });
  await app.getButton('Scan a barcode').click();

  await scanBarcode(app, '8429551709507');

  await expect(app.getText('70.950 Black')).toBeVisible();
});
