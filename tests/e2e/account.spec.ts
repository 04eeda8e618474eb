import { expect, test } from '../support/fixtures';
import { getCheckbox, openList, togglePaints } from '../support/listSteps';
import type { TinletApp } from '../support/TinletApp';

const EXPIRED_TITLE = /Subscribe to\s+keep editing/;

async function expireTrial(app: TinletApp) {
  await app.setEntitlement({ status: 'expired' });
  await expect(app.getText(EXPIRED_TITLE)).toBeVisible();
}

async function chooseAccountAction(app: TinletApp, label: string, confirmLabel: string) {
  await app.openSettingsPage('Account');
  await app.getButton(label).click();
  await app.page.getByRole('dialog').getByRole('button', { name: confirmLabel }).click();
}

test('acceptance 10: editing a model after the trial opens the Paywall and saves nothing', async ({
  app,
}) => {
  await app.launchSignedIn('demo');
  await app.getTab('Models').click();
  await app.getButton(/^Yamato/).click();
  await app.getButton('Edit model').click();
  await app.getField('Name').fill('Musashi');
  await expireTrial(app);
  await app.getButton('Close').click();

  await app.getButton('Save').click();

  await expect(app.getText(EXPIRED_TITLE)).toBeVisible();
  await app.restart();
  await app.getButton('Close').click();
  await app.getTab('Models').click();
  await expect(app.getText('Yamato')).toBeVisible();
});

test('subscribing after the trial allows edits again', async ({ app }) => {
  await app.launchSignedIn();
  await expireTrial(app);

  await app.getButton('Subscribe').click();
  await togglePaints(app, 'Owned', ['XF-3']);

  await openList(app, 'Stash');
  await expect(getCheckbox(app, 'Owned: XF-3 ')).toBeChecked();
});

test('restoring an earlier purchase after the trial reactivates the account', async ({ app }) => {
  await app.launchSignedIn('fresh', { hasRestorablePurchase: true });
  await expireTrial(app);

  await app.getButton('Restore purchases').click();

  await app.getTab('Settings').click();
  await expect(app.getText('Subscribed')).toBeVisible();
});

test('another account on the same device sees none of the collection', async ({ app }) => {
  await app.launchSignedIn('demo');
  await expect(app.getText('Favorite paints')).toBeVisible();
  await chooseAccountAction(app, 'Sign out', 'Sign out');

  await app.getButton('Get started').click();
  await app.signIn('fresh');

  await expect(app.getText('Mark paints as owned to build your stash.')).toBeVisible();
});

test('an unsynced edit survives a 401 and the next sign-in', async ({ app, page }) => {
  await app.launchSignedIn();
  await app.setDevControls({ network: 'offline' });
  await togglePaints(app, 'Owned', ['XF-3']);
  await page.route('**/entitlements/verify', route => route.fulfill({ status: 401 }), { times: 1 });
  await page.route('**/snapshot/patches', route => route.abort());

  await app.setDevControls({ network: 'online' });
  await app.signIn('fresh');

  await openList(app, 'Stash');
  await expect(getCheckbox(app, 'Owned: XF-3 ')).toBeChecked();
});

test('a deleted account comes back empty', async ({ app }) => {
  await app.launchSignedIn();
  await togglePaints(app, 'Owned', ['XF-3']);

  await chooseAccountAction(app, 'Delete account', 'Delete');
  await app.getButton(/Fresh account/).click();

  await app.getButton('Get started').click();
  await app.signIn('fresh');
  await expect(app.getText('Mark paints as owned to build your stash.')).toBeVisible();
});

test('another device says that the account was deleted and erases its copy', async ({
  app: phone,
  openDevice,
}) => {
  await phone.launchSignedIn();
  const tablet = await openDevice();
  await tablet.launchSignedIn();
  await togglePaints(tablet, 'Owned', ['XF-3']);

  await chooseAccountAction(phone, 'Delete account', 'Delete');
  await phone.getButton(/Fresh account/).click();

  await expect(tablet.getText(/^Your account was deleted/)).toBeVisible();
  const listAccountKeys = () =>
    Object.keys(localStorage).filter(key => key.startsWith('accounts/'));
  await expect.poll(() => tablet.page.evaluate(listAccountKeys)).toEqual([]);
});

test('Restore purchases, Terms and Privacy are in view at 360x740', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await app.launchSignedIn();

  await expireTrial(app);

  for (const label of ['Restore purchases', 'Terms', 'Privacy']) {
    await expect(app.getText(label)).toBeInViewport({ ratio: 1 });
  }
});
