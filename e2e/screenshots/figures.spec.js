import { expect, test } from './fixtures';

test('demo figures', async ({ app, capture, scrollDown }) => {
  await app.launch();
  await app.startDemo();
  await app.waitUntilSynced();
  await capture('stats-demo');
  await scrollDown();
  await capture('stats-demo-end');
  for (const period of ['Yesterday', '1 year', 'Lifetime']) {
    await app.choose(period);
    await capture(`stats-${period.toLowerCase().replace(' ', '-')}`);
  }
  await app.choose('30 days');
  await app.press(/^Scope/);
  await capture('app-picker');
  await app.fill('Search apps', 'zzz');
  await capture('app-picker-empty');
  await app.press('Close');

  await app.getCard('Proceeds').click();
  await capture('detail');
  await app.getByRole('slider', /^Proceeds by day/).click({ position: { x: 150, y: 80 } });
  await capture('detail-scrubbed');
  await app.choose('Accumulative');
  await app.choose('Countries');
  await capture('detail-accumulative');
  await app.choose('Products');
  await scrollDown(520);
  await capture('detail-products');
  await app.press('Back');
  await app.getCard('Downloads').click();
  await app.choose('Countries');
  await scrollDown(380);
  await capture('detail-downloads');
  await app.press('Back');
  await app.getCard('Average rating').click();
  await capture('detail-rating');
});

test('live figures', async ({ app, capture, pressDev }) => {
  await app.launch();
  await app.connect();
  await capture('stats-live');
  await app.choose('6 months');
  await pressDev('Offline');
  await capture('stats-offline-partial');
  await app.press('Partial: see what is missing');
  await capture('stats-partial-sheet');
  await app.press('Close');
  await app.getCard('Proceeds').click({ position: { x: 150, y: 20 } });
  await capture('detail-offline-partial');
  await app.press('Back');
  await pressDev('Offline');
  await app.getCard('Active devices').click();
  await capture('detail-unavailable');
  await app.press('Back');

  await app.choose('30 days');
  await pressDev('401');
  await app.press(/^Refresh/);
  await app.getText('Key rejected').scrollIntoViewIfNeeded();
  await capture('stats-key-rejected');
  await pressDev('429');
  await app.press(/^Refresh/);
  await app.getText(/Resuming in/).scrollIntoViewIfNeeded();
  await capture('stats-rate-limited');
  await app.restart({ failure: null, credential: null });
  await expect(app.getText('Your key isn’t on this device')).toBeVisible();
  await capture('stats-no-key');
});

test('loading, empty and unpublished', async ({ app, capture, pressDev, scrollDown }) => {
  await app.launch({ now: new Date('2027-01-11T10:00:00Z'), failure: 'timeout' });
  await pressDev('Connect test key');
  await expect(app.page.getByLabel('Loading figures')).toBeVisible();
  await capture('stats-loading');
  await app.restart({ failure: null, isOffline: true });
  await expect(app.getText('You’re offline')).toBeVisible();
  await capture('stats-nothing-loaded');
  await app.restart({ isOffline: false, failure: 'noSales' });
  await app.waitUntilSynced();
  await capture('stats-no-sales');
  await app.getCard('Proceeds').click();
  await scrollDown();
  await capture('detail-no-sales');
});

test('long names and large figures', async ({ app, capture, scrollDown }) => {
  await app.launch({ hasExtremeValues: true });
  await app.connect();
  await app.openTab('Settings');
  await app.press(/^Currency/);
  await app.fill('Search currencies', 'VND');
  await app.choose(/^Vietnamese/);
  await app.openTab('Stats');
  await scrollDown();
  await capture('extreme-stats-end');
  await app.press(/^Pocket Tides/);
  await app.choose('30 days');
  await capture('extreme-stats');
  await app.press(/^Scope/);
  await capture('extreme-app-picker');
  await app.press('Close');
  await app.getCard('Proceeds').click({ position: { x: 150, y: 20 } });
  await capture('extreme-detail');
  await app.choose('Products');
  await scrollDown(480);
  await capture('extreme-detail-products');
  await app.press('Back');
  await app.openTab('Widgets');
  await capture('extreme-widgets');
  await app.openTab('Stats');
  await app.press(/^Scope/);
  await app.choose(/^Sourdough/);
  await app.choose('7 days');
  await capture('extreme-negative');
});

test('largest text', async ({ app, capture, scrollDown }) => {
  await app.launch({ fontScale: 3.57 });
  await expect(app.getByRole('button', 'Try demo')).toBeVisible();
  await capture('large-text-onboarding');
  await app.press('Connect account');
  await capture('large-text-setup');
  await app.press('Back');
  await app.startDemo();
  await app.waitUntilSynced();
  await capture('large-text-stats');
  await scrollDown(620);
  await capture('large-text-stats-cards');
  await app.getCard('Downloads').click();
  await scrollDown(200);
  await capture('large-text-detail');
  await app.press('Back');
  for (const tab of ['Import', 'Settings', 'Widgets']) {
    await app.openTab(tab);
    await scrollDown(150);
    await capture(`large-text-${tab.toLowerCase()}`);
  }
  await app.press('New widget');
  await scrollDown(260);
  await capture('large-text-editor');
});
