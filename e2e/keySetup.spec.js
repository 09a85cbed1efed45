import { SECOND_VENDOR_NUMBER, TEST_CREDENTIAL } from '../dev/appStoreConnect/testKey';

import { expect, test } from './fixtures';

const KEY_FILE = {
  name: `AuthKey_${TEST_CREDENTIAL.keyId}.p8`,
  bytes: `${TEST_CREDENTIAL.privateKeyPem}\n`,
};

test.beforeEach(({ app }) => app.launch());

async function completeGuidedSteps(app, overrides) {
  const { issuerId, keyId, vendorNumber } = { ...TEST_CREDENTIAL, ...overrides };
  await app.press('Connect account');
  for (const [label, text] of [
    ['Issuer ID', issuerId],
    ['Key ID', keyId],
    ['Vendor number', vendorNumber],
  ]) {
    await app.fill(label, ` ${text} `);
    await app.press('Next');
  }
  await app.pickFiles('Choose .p8 file', [KEY_FILE]);
  await expect(app.getText(KEY_FILE.name)).toBeVisible();
  await app.press('Test');
}

async function startReplacingKey(app, overrides) {
  await app.connect();
  await app.openTab('Settings');
  await app.press(/^Replace key/);
  await app.fillKeyForm(overrides);
  await app.press('Test');
}

test('the guided steps connect a key, taking its ID from the file name', async ({ app }) => {
  await completeGuidedSteps(app, { keyId: 'MISTYPED00' });
  await app.waitUntilSynced();
  expect((await app.getDevState()).credential).toMatchObject(TEST_CREDENTIAL);
});

test('a wrong vendor number returns to its step with the error', async ({ app }) => {
  await completeGuidedSteps(app, { vendorNumber: '1234' });
  await expect(app.getText('Step 3 of 4')).toBeVisible();
  await expect(app.getText('Vendor number not recognised')).toBeVisible();
});

test('a key without the Sales role is named as such', async ({ app }) => {
  await app.press('Dev: 403 role');
  await completeGuidedSteps(app);
  await expect(app.getText('Key lacks the Sales role')).toBeVisible();
});

test('the dev panel fills in the test key', async ({ app }) => {
  await app.press('Dev: Fill test key');
  await expect(app.getByRole('textbox', 'Private key')).toHaveValue(TEST_CREDENTIAL.privateKeyPem);
  await app.press('Test');
  await expect(app.getCard('Proceeds')).toContainText('$');
});

test('a field and its error stay in view when the keyboard takes half the screen', async ({
  app,
  page,
}) => {
  await app.press('Connect account');
  await app.fill('Issuer ID', 'not-a-uuid');
  await page.setViewportSize({ width: 393, height: 430 });
  await expect(app.getText('An issuer ID has 36 characters')).toBeInViewport({ ratio: 1 });
});

test('the old key stays when a new one fails its test', async ({ app }) => {
  await startReplacingKey(app, { keyId: 'WRONGKEY00' });
  await expect(app.getText('Key rejected, check IDs')).toBeVisible();
  expect((await app.getDevState()).credential).toMatchObject(TEST_CREDENTIAL);
});

test('another vendor’s key is stored only after a confirmation', async ({ app }) => {
  await startReplacingKey(app, { vendorNumber: SECOND_VENDOR_NUMBER });
  await expect(app.getText('Switch to another vendor?')).toBeVisible();
  expect((await app.getDevState()).credential).toMatchObject(TEST_CREDENTIAL);
  await app.press('Delete history and connect');
  await app.waitUntilSynced();
  expect((await app.getDevState()).credential.vendorNumber).toBe(SECOND_VENDOR_NUMBER);
});

test('a key that is discarded during its test is not stored', async ({ app, page }) => {
  await app.restart({ latencyMs: 5000 });
  await app.press('Connect account');
  await app.fillKeyForm();
  await app.press('Test');
  await app.press('Back');
  await app.press('Discard');
  await expect(app.getByRole('button', 'Test')).toBeHidden();
  await page.clock.runFor(20_000);
  expect(await app.listRequests()).toHaveLength(1);
  expect((await app.getDevState()).credential).toBeNull();
});
