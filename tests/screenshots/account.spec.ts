import { stallRequests } from './apiRoutes';
import { expect, test } from './fixtures';

test('onboarding', async ({ app }) => {
  await app.launch({ isDriveAvailable: false });
  await expect(app.getButton('Get started')).toBeVisible();
  await app.saveScreenshots('onboarding/welcome');

  await app.getButton('Get started').click();
  await app.getButton('Retry').click();
  await app.saveScreenshots('onboarding/icloud-off');

  await app.setDevControls({ isDriveAvailable: true, network: 'offline' });
  await app.saveScreenshots('onboarding/sign-in');
  await app.chooseLogin('fresh');
  await app.saveScreenshots('onboarding/sign-in-offline');

  await app.setDevControls({ network: 'online' });
  await app.chooseLogin('fresh');
  await expect(app.getButton('Start using Tinlet')).toBeVisible();
  await app.saveScreenshots('onboarding/trial');
});

test('Google Drive unavailable', async ({ app }) => {
  await app.launch({ isDriveAvailable: false, platform: 'android' });
  await app.getButton('Get started').click();
  await app.chooseLogin('fresh');
  await expect(app.getText('Connect Google Drive')).toBeVisible();
  await app.saveScreenshots('onboarding/google-drive-off');
});

test('unreadable device storage and an expired session', async ({ app, page }) => {
  await app.launchSignedIn();
  await page.route('**/entitlements/verify', route => route.fulfill({ status: 401 }), { times: 1 });
  await app.restart();
  await expect(app.getText(/^Please sign in again/)).toBeVisible();
  await app.saveScreenshots('onboarding/session-expired');
  await app.signIn('fresh');

  await page.addInitScript(() => {
    Storage.prototype.key = () => {
      throw new Error('Storage is unreadable');
    };
  });
  await app.restart();
  await expect(app.getText('Couldn’t open your collection')).toBeVisible();
  await app.saveScreenshots('onboarding/inventory-error');

  await page.addInitScript(() => {
    Storage.prototype.getItem = key => {
      if (key === 'session') throw new Error('Storage is unreadable');
      return localStorage[key] ?? null;
    };
  });
  await app.restart();
  await expect(app.getText('Couldn’t open your account')).toBeVisible();
  await app.saveScreenshots('onboarding/session-error');
});

test('an account that another device deleted', async ({ app, page }) => {
  await app.launchSignedIn();
  const json = { error: { code: 'account_deleted' } };
  await page.route('**/entitlements/verify', route => route.fulfill({ status: 410, json }));
  await app.restart();
  await expect(app.getText(/^Your account was deleted/)).toBeVisible();
  await app.saveScreenshots('onboarding/account-deleted');
});

test('sign-in in progress', async ({ app }) => {
  await stallRequests(app, '/dev/identity-tokens');
  await app.launch();
  await app.getButton('Get started').click();
  await app.chooseLogin('fresh');
  await app.saveScreenshots('onboarding/signing-in');
});

test('settings', async ({ app }) => {
  await app.launchSignedIn();
  await app.getTab('Settings').click();
  await app.saveScreenshots('settings/main');

  await app.getButton('About').click();
  await app.saveScreenshots('settings/about');
  await app.getButton('Back').click();

  await app.getButton('Account').click();
  await app.saveScreenshots('settings/account');
  await app.getButton('Sign out').click();
  await app.saveScreenshots('settings/sign-out');
  await app.getButton('Cancel').click();
  await app.getButton('Delete account').click();
  await app.saveScreenshots('settings/delete-account');
  await app.getButton('Cancel').click();
  await app.getButton('Back').click();

  await app.getButton(/^Language/).click();
  await app.saveScreenshots('settings/language');
  await app.getButton('Close').click();
  await app.getButton(/^Appearance/).click();
  await app.saveScreenshots('settings/appearance');
});

test('paywall', async ({ app }) => {
  await app.launchSignedIn('fresh', { purchaseOutcome: 'unavailable' });
  await app.setEntitlement({ status: 'trial', trialDaysLeft: 3 });
  await app.getTab('Settings').click();
  await app.getButton('Subscribe').click();
  await app.saveScreenshots('paywall/products-unavailable');

  await app.setDevControls({ purchaseOutcome: 'pending' });
  await app.getButton('Retry').click();
  await app.saveScreenshots('paywall/trial');
  await app.getButton('Restore purchases').click();
  await app.saveScreenshots('paywall/nothing-to-restore');

  await app.setEntitlement({ status: 'expired' });
  await app.getButton('Subscribe').click();
  await expect(app.getText(/waiting for approval/)).toBeVisible();
  await app.saveScreenshots('paywall/expired-pending');

  await app.setDevControls({ purchaseOutcome: 'refused' });
  await app.getButton('Subscribe').click();
  await expect(app.getText(/store couldn’t complete/)).toBeVisible();
  await app.saveScreenshots('paywall/refused');

  await app.setDevControls({ purchaseOutcome: 'purchased' });
  await app.getButton('Subscribe').click();
  await expect(app.getText('Subscribed')).toBeVisible();
  await app.saveScreenshots('settings/subscribed');

  await app.setDevControls({ network: 'offline', clockOffsetMs: 400 * 86_400_000 });
  await app.restart();
  await expect(app.getText('Connect to confirm your subscription')).toBeVisible();
  await app.saveScreenshots('paywall/renewal-unconfirmed');
  await app.getButton('Close').click();
  await app.getTab('Settings').click();
  await app.saveScreenshots('settings/renewal-unconfirmed');
});

test('read-only after the trial', async ({ app }) => {
  await app.launchSignedIn('demo');
  await app.setEntitlement({ status: 'expired' });
  await expect(app.getText('Yearly')).toBeVisible();
  await app.saveScreenshots('read-only/paywall');
  await app.getButton('Close').click();
  await app.saveScreenshots('read-only/home');
  await app.getTab('Settings').click();
  await app.saveScreenshots('read-only/settings');
});
