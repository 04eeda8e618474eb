import { replaceResponse } from './apiRoutes';
import { expect, test } from './fixtures';
import { buildLargeSnapshot } from './largeInventory';
import { openList } from '../support/listSteps';

test.beforeEach(async ({ app }) => {
  await replaceResponse(app, '/snapshot', { content: JSON.stringify(buildLargeSnapshot()) });
  await app.launchSignedIn('demo');
  await expect(app.getButton('See all')).toBeVisible();
});

test('paints and lists with many items and long text', async ({ app }) => {
  await app.saveScreenshots('large/home');
  await app.getButton('Color map').click();
  await app.saveScreenshots('large/color-map');
  await app.getButton('Back').click();

  await app.getTab('Lists').click();
  await app.saveScreenshots('large/lists');
  await openList(app, 'To-buy');
  await app.page.getByRole('radio', { name: 'By model' }).click();
  await app.saveScreenshots('large/to-buy');
  await openList(app, 'Luftwaffe .* band 1');
  await app.saveScreenshots('large/list');

  await app.getButton(/^MIX-2026/).click();
  await app.saveScreenshots('large/paint');
  await app.getButton('Add to…').click();
  await app.getButton('Add to a list').click();
  await app.saveScreenshots('large/add-to-list');
  await app.getButton('Close').click();
  await app.getButton('Mix').click();
  await app.saveScreenshots('large/mix');
  await app.getButton('Back').click();
  await app.getText('Needed for').scrollIntoViewIfNeeded();
  await app.saveScreenshots('large/paint-scrolled');
});

test('models with many items and long text', async ({ app }) => {
  await app.getTab('Models').click();
  await app.saveScreenshots('large/models');
  await app.getField('Name, shop, paint or note').fill('vehicle 100');
  await app.getButton(/vehicle 100/).click();
  await app.saveScreenshots('large/model');
  await app.getButton(/^MIX-2026/).click();
  await app.saveScreenshots('large/requirement');
  await app.getButton('Close').click();
  await app.getTab('Diary').click();
  await app.getButton(/Edit entry of .*29/).scrollIntoViewIfNeeded();
  await app.saveScreenshots('large/diary');
  await app.getTab('Details').click();
  await app.saveScreenshots('large/details');
  await app.getButton('Delete model').click();
  await app.saveScreenshots('large/delete-model');
});
