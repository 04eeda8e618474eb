import { expect, test } from './fixtures';
import { API_URL } from '../support/environment';
import { chooseListAction, getCheckbox, openList } from '../support/listSteps';

test('offline with an unsynced edit', async ({ app }) => {
  await app.launchSignedIn('demo');
  await expect(app.getButton('See all')).toBeVisible();
  await app.setDevControls({ network: 'offline' });
  await openList(app, 'To-buy');
  await getCheckbox(app, 'Bought: X-8').click();
  await app.getButton('Back').click();
  await expect(app.getButton('Offline')).toBeVisible();
  await app.saveScreenshots('offline/lists');
  await app.getTab('Home').click();
  await app.saveScreenshots('offline/home');
  await app.getTab('Models').click();
  await app.saveScreenshots('offline/models');

  await app.getButton(/^Spitfire/).click();
  await app.getTab('Files').click();
  await app.saveScreenshots('offline/files');
  await app.getButton('reference.jpg').click();
  await app.saveScreenshots('offline/viewer');
  await app.getButton('Close').click();

  await app.openSettingsPage('Account');
  await app.getButton('Sign out').click();
  await app.saveScreenshots('offline/sign-out');
});

test('offline before the first sync', async ({ app, page }) => {
  await page.route(`${API_URL}/snapshot/patches`, route => route.abort());
  await app.launchSignedIn();
  await expect(app.getText('Your collection hasn’t loaded yet')).toBeVisible();
  await app.saveScreenshots('offline/first-sync');
});

test('a model and a list that another device deletes', async ({ app, openDevice }) => {
  await app.launchSignedIn('demo');
  await openList(app, 'Weathering');
  await app.getTab('Models').click();
  await app.getButton(/^Yamato/).click();

  const otherApp = await openDevice();
  await otherApp.launchSignedIn('demo');
  await openList(otherApp, 'Weathering');
  await chooseListAction(otherApp, 'Delete list');
  await otherApp.getTab('Models').click();
  await otherApp.getButton(/^Yamato/).click();
  await otherApp.getTab('Details').click();
  await otherApp.getButton('Delete model').click();
  await otherApp.getButton('Delete').click();

  await expect(app.getText('This model was deleted')).toBeVisible();
  await app.saveScreenshots('model/deleted');
  await app.getTab('Lists').click();
  await app.saveScreenshots('lists/deleted');
});
