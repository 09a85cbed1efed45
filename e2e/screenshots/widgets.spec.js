import { test } from './fixtures';

test('widget designer', async ({ app, capture, scrollDown }) => {
  await app.launch();
  await app.startDemo();
  await app.waitUntilSynced();
  await app.openTab('Widgets');
  await capture('widgets-empty');
  await app.press('How to add a widget, Put a saved style on your Home or Lock Screen');
  await capture('widgets-guide');
  await app.choose('Lock Screen');
  await capture('widgets-guide-lock');
  await app.press('Close');
  await app.press(/^Add Proceeds · Yesterday/);

  await app.press('New widget');
  await app.choose('Small');
  await app.chooseOption('Metric', 'Downloads');
  await app.chooseOption('Period', 'Last 7 days');
  await app.press(/^Scope, /);
  await capture('editor-scope-sheet');
  await app.choose('Lift Log');
  await app.choose('Indigo palette');
  await app.press('Save');

  await app.press('New widget');
  await app.chooseOption('Scope', 'Pocket Tides');
  await app.choose('Accumulative');
  await app.choose('Medium');
  await capture('editor');
  await app.press('Save');

  await app.press('New widget');
  await app.choose('Large');
  await app.fill('Background', '#12345');
  await app.fill('Accent', '#0B2F1A');
  await scrollDown();
  await capture('editor-color-errors');
  await app.press('Close');
  await capture('editor-discard');
  await app.press('Keep editing');
  await app.choose('Rectangular');
  await capture('editor-lock-screen');
  await app.press('Save');
  await capture('widgets');
  await app.press(/^Edit Downloads/);
  await app.press('Delete');
  await capture('editor-delete');
});
