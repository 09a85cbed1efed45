import { expect } from '@playwright/test';

import { TEST_CREDENTIAL } from '../dev/appStoreConnect/testKey';

/** 10:00 Pacific time, when the report for 10 January has been published. */
export const NOW = new Date('2027-01-11T18:00:00Z');

const DEV_STATE_KEY = 'takings-dev';

/** Operates the app in a browser as a user would, by roles and labels. */
export class AppDriver {
  constructor(page) {
    this.page = page;
  }

  async launch({ now = NOW, ...devState } = {}) {
    await this.page.clock.install({ time: now });
    await this.page.addInitScript(
      ([key, json]) => localStorage.getItem(key) ?? localStorage.setItem(key, json),
      [DEV_STATE_KEY, JSON.stringify({ latencyMs: 0, ...devState })],
    );
    await this.page.goto('/');
  }

  /** Restarts the app, with `devState` merged into the stand-ins' state. */
  async restart(devState = {}) {
    const json = JSON.stringify({ ...(await this.getDevState()), ...devState });
    await this.page.evaluate((args) => localStorage.setItem(...args), [DEV_STATE_KEY, json]);
    await this.page.reload();
  }

  async getDevState() {
    return JSON.parse(await this.page.evaluate((key) => localStorage.getItem(key), DEV_STATE_KEY));
  }

  /** Lists the report date or path of each request that the fake has received since launch. */
  listRequests() {
    return this.page.evaluate(() => globalThis.takingsRequests ?? []);
  }

  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
  }

  /** Finds text on the current screen. Screens below it stay mounted, hidden from assistive technology. */
  getText(text) {
    const onCurrentScreen = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page.getByText(text).and(onCurrentScreen).filter({ visible: true }).first();
  }

  getCard(label) {
    return this.getByRole('link', new RegExp(`^${label},`));
  }

  press(name) {
    return this.getByRole('button', name).click();
  }

  choose(name) {
    return this.getByRole('radio', name).click();
  }

  openTab(name) {
    return this.getByRole('tab', name).click();
  }

  fill(label, text) {
    return this.getByRole('textbox', label).fill(text);
  }

  async pickFiles(buttonName, files) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.press(buttonName);
    await (
      await chooser
    ).setFiles(
      files.map(({ name, bytes }) => ({
        name,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(bytes),
      })),
    );
  }

  async waitUntilSynced() {
    await expect(this.getByRole('button', /^Refresh\. Updated/)).toBeVisible({ timeout: 90_000 });
  }

  async startDemo() {
    await this.press('Try demo');
    await expect(this.getCard('Proceeds')).toBeVisible();
  }

  async fillKeyForm(overrides = {}) {
    const { issuerId, keyId, vendorNumber, privateKeyPem } = { ...TEST_CREDENTIAL, ...overrides };
    await this.choose('Manual');
    await this.fill('Issuer ID', issuerId);
    await this.fill('Key ID', keyId);
    await this.fill('Vendor number', vendorNumber);
    await this.fill('Private key', privateKeyPem);
  }

  async connect() {
    await this.press('Connect account');
    await this.fillKeyForm();
    await this.press('Test');
    await this.waitUntilSynced();
  }

  async loadHistory() {
    await this.press('Load history');
    await expect(this.getText('Updating…')).toBeVisible();
    await this.waitUntilSynced();
  }

  /** Opens the option sheet of a widget editor row and chooses `option`. */
  async chooseOption(rowTitle, option) {
    await this.press(new RegExp(`^${rowTitle}, `));
    await this.choose(option);
  }
}
