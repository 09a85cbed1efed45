import { readFile } from 'node:fs/promises';

import { expect, test } from './fixtures';

test.beforeEach(async ({ app }) => {
  await app.launch();
  await app.connect();
});

test('period and scope survive a restart', async ({ app }) => {
  await app.choose('7 days');
  await app.press('Scope: Account');
  await app.fill('Search apps', 'LIFT');
  await app.choose(/^Lift Log/);
  await expect(app.getText('Top countries')).toBeVisible();
  await app.restart();
  await expect(app.getByRole('button', 'Scope: Lift Log')).toBeVisible();
  await expect(app.getByRole('radio', '7 days')).toBeChecked();
});

test('dragging across the detail chart reads each day, until release', async ({ app, page }) => {
  await app.getCard('Proceeds').click();
  const chart = app.getByRole('slider', /^Proceeds by day/);
  await chart.hover();
  const { x, y, height } = await chart.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 2, y + height / 2, { steps: 12 });
  await expect(app.getText('Saturday 12 December')).toBeVisible();
  await page.mouse.up();
  await expect(app.getText('12 Dec – 10 Jan')).toBeVisible();
});

test('tapping an app in a breakdown scopes to it', async ({ app }) => {
  await app.getCard('Downloads').click();
  await app.press(/^Star Atlas/);
  await expect(app.getByRole('button', 'Downloads. Scope: Star Atlas')).toBeVisible();
});

test('the shown breakdown is shared as CSV', async ({ app, page }) => {
  await app.getCard('Proceeds').click();
  await app.choose('Countries');
  await expect(app.getText('United States')).toBeVisible();
  const download = page.waitForEvent('download');
  await app.press('Share as CSV');
  const text = await readFile(await (await download).path(), 'utf8');
  expect(text).toMatch(/^\uFEFFCountry,Proceeds \(USD\),.*\r\nUnited States,\d/);
});
