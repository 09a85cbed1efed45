import { expect, test } from './fixtures';

const listSnapshots = async (app) => JSON.parse((await app.getDevState()).snapshotsJson);

test.beforeEach(async ({ app }) => {
  await app.launch();
  await app.connect();
  await app.openTab('Widgets');
  await expect(app.getText('No widget styles yet')).toBeVisible();
  await app.press(/^Add Downloads · 7 days/);
  await app.press(/^Edit Downloads · 7 days/);
});

test('the preview follows an edit before it is saved', async ({ app }) => {
  await app.chooseOption('Metric', 'Gross revenue');
  await expect(app.getByRole('img', /^Gross revenue, Account, 7 days to 10 Jan, \$/)).toBeVisible();
});

test('bad hex shows an error and blocks Save', async ({ app }) => {
  await app.fill('Accent', '#12');
  await expect(app.getText('Use 6 hex digits')).toBeVisible();
  await expect(app.getByRole('button', 'Save')).toBeDisabled();
});

test('an unreadable accent gets a notice', async ({ app }) => {
  await app.fill('Accent', '#312E90');
  await expect(app.getText('The accent is hard to read')).toBeVisible();
});

test('leaving with unsaved edits asks first', async ({ app }) => {
  await app.choose('Large');
  await app.press('Close');
  await app.press('Discard');
  await expect(app.getByRole('button', /^Edit Downloads · 7 days, Small/)).toBeVisible();
});

test('Duplicate saves a second style', async ({ app }) => {
  await app.press('Duplicate');
  await expect.poll(() => listSnapshots(app)).toHaveLength(2);
});

test('Delete removes the style after a confirmation', async ({ app }) => {
  await app.press('Delete');
  await app.press('Delete style');
  await expect(app.getText('No widget styles yet')).toBeVisible();
  expect(await listSnapshots(app)).toEqual([]);
});

test('tapping a placed widget opens Stats at its scope and period', async ({ app }) => {
  await app.chooseOption('Scope', 'Lift Log');
  await app.press('Save');
  await app.press('Dev: Home Screen');
  await app
    .getByRole('region', 'Simulated Home Screen')
    .getByRole('img', { name: /^Downloads, Lift Log/ })
    .click();
  await expect(app.getByRole('button', 'Scope: Lift Log')).toBeVisible();
  await expect(app.getByRole('radio', '7 days')).toBeChecked();
});
