import { SECOND_VENDOR_NUMBER, TEST_CREDENTIAL } from '../../dev/appStoreConnect/testKey';

import { expect, test } from './fixtures';

test('onboarding and key setup', async ({ app, capture, pressDev }) => {
  await app.launch({ latencyMs: 900 });
  await expect(app.getByRole('button', 'Try demo')).toBeVisible();
  await capture('onboarding');
  await app.press('Connect account');
  await app.fill('Issuer ID', TEST_CREDENTIAL.keyId);
  await capture('setup-invalid-issuer');
  // A browser has no on-screen keyboard. Shrinking the window takes the same space.
  const viewport = app.page.viewportSize();
  await app.page.setViewportSize({ ...viewport, height: Math.round(viewport.height * 0.58) });
  await capture('setup-keyboard');
  await app.page.setViewportSize(viewport);
  await app.fill('Issuer ID', TEST_CREDENTIAL.issuerId);
  await app.press('Next');
  await app.fill('Key ID', TEST_CREDENTIAL.keyId);
  await app.press('Next');
  await capture('setup-vendor');
  await app.fill('Vendor number', TEST_CREDENTIAL.vendorNumber);
  await app.press('Next');
  await capture('setup-key');
  await app.pickFiles('Choose .p8 file', [
    { name: `AuthKey_${TEST_CREDENTIAL.keyId}.p8`, bytes: TEST_CREDENTIAL.privateKeyPem },
  ]);
  await capture('setup-key-file');
  await pressDev('401');
  await app.press('Test');
  await expect(app.getText('Key rejected')).toBeVisible();
  await capture('setup-rejected');
  await app.press('Back');
  await capture('setup-leave');
  await app.press('Keep editing');
  await pressDev('401');
  await app.press('Test');
  await expect(app.getText(/of 30/)).toBeVisible();
  await capture('setup-first-sync');
  await app.press('Continue while it loads');
  await capture('stats-syncing');
});

test('settings', async ({ app, capture, pressDev }) => {
  await app.launch({ isNotificationDenied: true });
  await app.connect();
  await app.openTab('Settings');
  await app.getByRole('switch', 'Daily reminder').click();
  await capture('settings-denied');
  await pressDev('Deny notifications');
  await app.getByRole('switch', 'Daily reminder').click();
  await capture('settings');
  await app.press(/^Currency/);
  await capture('currency');
  await app.fill('Search currencies', 'zzz');
  await capture('currency-empty');
  await app.press('Back');
  await app.press('How figures are worked out');
  await capture('figure-notes');
  await app.press('Back');
  await app.press('Remove key');
  await capture('settings-remove-key');
  await app.press('Cancel');
  await app.press(/^Replace key/);
  await app.fillKeyForm({ vendorNumber: SECOND_VENDOR_NUMBER });
  await app.press('Test');
  await expect(app.getText('Switch to another vendor?')).toBeVisible();
  await capture('setup-other-vendor');
});

test('recovery', async ({ app, capture, pressDev }) => {
  await app.launch();
  await app.connect();
  await pressDev('Newer database');
  await app.page.waitForTimeout(500);
  await app.restart();
  await expect(app.getText('Update Takings to continue')).toBeVisible();
  await capture('recovery');
});
