import { FIELD_GUIDES } from '../../app/screens/KeySetup/fieldGuides';
import { sleep } from '../../app/utils/async';
import { TEST_CREDENTIAL } from '../appStoreConnect/testKey';

const RENDER_DELAY_MS = 100;

function findControl(label) {
  return document.querySelector(`[aria-label="${label}"]`);
}

async function clickIfPresent(label) {
  findControl(label)?.click();
  await sleep(RENDER_DELAY_MS);
}

/** Opens Key Setup's manual form and types the test key into it, as a user in a browser would. */
export async function fillKeySetupForm() {
  if (!findControl('Manual')) await clickIfPresent('Connect account');
  await clickIfPresent('Manual');
  await clickIfPresent('Remove key file');
  for (const [name, { label }] of Object.entries(FIELD_GUIDES)) {
    const input = findControl(label);
    if (!input) return;
    input.focus();
    input.select();
    document.execCommand('insertText', false, TEST_CREDENTIAL[name]);
    await sleep(RENDER_DELAY_MS);
  }
}
