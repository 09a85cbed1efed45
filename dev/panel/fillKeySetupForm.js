import { FIELD_GUIDES } from '../../app/screens/KeySetup/fieldGuides';
import { sleep } from '../../app/utils/async';
import { TEST_CREDENTIAL } from '../appStoreConnect/testKey';

const POLL_INTERVAL_MS = 50;
const MAX_POLL_COUNT = 100;

/** Resolves to the first control that has one of `labels`, or to null if none appears. */
async function waitForControl(...labels) {
  for (let count = 0; count < MAX_POLL_COUNT; count += 1) {
    await sleep(POLL_INTERVAL_MS);
    const control = labels
      .map((label) => document.querySelector(`[aria-label="${label}"]`))
      .find(Boolean);
    if (control) return control;
  }
  return null;
}

/** Opens Key Setup's manual form and types the test key into it, as a user in a browser would. */
export async function fillKeySetupForm() {
  (await waitForControl('Manual', 'Connect account'))?.click();
  (await waitForControl('Manual'))?.click();
  for (const [name, { label }] of Object.entries(FIELD_GUIDES)) {
    const input = await waitForControl(label);
    if (!input) return;
    input.focus();
    input.select();
    document.execCommand('insertText', false, TEST_CREDENTIAL[name]);
  }
}
