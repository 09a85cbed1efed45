import { createWidgetConfig } from '../../app/domain/widgets/widgetConfig';
import { switchMode } from '../../app/services/account';
import { connectKey, enterLiveMode, removeKey } from '../../app/store/accountThunks';
import { updateReminder, updateSettings } from '../../app/store/settingsThunks';
import { saveWidget } from '../../app/store/widgetThunks';
import { SECOND_VENDOR_NUMBER, TEST_CREDENTIAL } from '../../dev/appStoreConnect/testKey';
import { createTestDevice } from '../support/createTestDevice';
import { launchApp, launchSynced } from '../support/launchApp';

const OTHER_VENDOR_CREDENTIAL = { ...TEST_CREDENTIAL, vendorNumber: SECOND_VENDOR_NUMBER };

describe('replacing the key', () => {
  test('for the same vendor keeps the history', async () => {
    const app = await launchSynced();
    await app.dispatch(connectKey({ ...TEST_CREDENTIAL, keyId: 'NEWKEY1234' }));
    expect((await app.getFigures()).loadedDayCount).toBe(30);
  });

  test('for another vendor leaves only that vendor’s sales', async () => {
    const app = await launchSynced();
    await app.refresh();
    await app.dispatch(connectKey(OTHER_VENDOR_CREDENTIAL));
    await app.refresh();
    expect((await app.getFigures({ period: 'lifetime' })).metrics.downloads.value).toBe(30 * 100);
  });

  test('for another vendor during a sync stores nothing more from the old one', async () => {
    const app = await launchSynced();
    const replacement = new Promise((resolve) => {
      app.device.getFailure = ({ reportDate }) =>
        reportDate === '2026-03-01' && resolve(app.dispatch(connectKey(OTHER_VENDOR_CREDENTIAL)));
    });
    await Promise.all([app.refresh(), replacement]);
    expect((await app.getFigures({ period: 'lifetime' })).loadedDayCount).toBe(0);
  });
});

test('removing the key wipes the credential, the reports, the snapshots and the reminder', async () => {
  const app = await launchSynced();
  await app.dispatch(saveWidget(createWidgetConfig()));
  await app.dispatch(updateReminder({ isReminderOn: true }));
  await app.dispatch(removeKey());
  expect(app.device).toMatchObject({ credential: null, snapshotsJson: '[]', reminderTime: null });
  expect([...app.device.sqlite.files.keys()]).toEqual(['settings.db']);
  expect(app.getState().settings).toMatchObject({ mode: null, isReminderOn: false });
});

test('leaving the demo deletes its database and leaves live figures as they were', async () => {
  const liveApp = await launchSynced();
  const expectedFigures = await liveApp.getFigures();
  await switchMode(liveApp.services, 'demo');
  const app = await launchApp(liveApp.device);
  await app.dispatch(enterLiveMode());
  expect(app.device.sqlite.files.has('demo.db')).toBe(false);
  expect(await app.getFigures()).toEqual(expectedFigures);
});

test('a reinstall wipes a leftover keychain item', async () => {
  const app = await launchApp(createTestDevice({ credential: TEST_CREDENTIAL }));
  expect(app.device.credential).toBeNull();
});

describe('a restored backup with no key', () => {
  async function launchRestored() {
    const { device } = await launchSynced();
    device.credential = null;
    return launchApp(device);
  }

  test('keeps its figures through a refresh', async () => {
    const app = await launchRestored();
    await app.refresh();
    expect((await app.getFigures()).loadedDayCount).toBe(30);
  });

  test('is not mixed with another vendor’s sales', async () => {
    const app = await launchRestored();
    await app.dispatch(connectKey(OTHER_VENDOR_CREDENTIAL));
    expect((await app.getFigures()).loadedDayCount).toBe(0);
  });
});

test('the credential is in neither the store nor any database', async () => {
  const app = await launchSynced();
  const fileTexts = [...app.device.sqlite.files.values()].map((database) =>
    Buffer.from(database.export()).toString('latin1'),
  );
  const storedText = [JSON.stringify(app.getState()), ...fileTexts].join();
  const secrets = Object.values(TEST_CREDENTIAL).flatMap((value) => value.split('\n'));
  expect(secrets.filter((secret) => storedText.includes(secret))).toEqual([]);
});

describe('settings', () => {
  test('period and scope survive a restart', async () => {
    const app = await launchSynced();
    await app.dispatch(updateSettings({ period: 'lastYear', scope: 'TIDES' }));
    expect((await launchApp(app.device)).getState().settings).toMatchObject({
      period: 'lastYear',
      scope: 'TIDES',
    });
  });

  test.each([
    ['SEK', 'SEK'],
    ['ISK', 'USD'],
    [null, 'USD'],
  ])('a device currency of %s displays %s', async (currency, expectedCurrency) => {
    expect(
      (await launchApp(createTestDevice({ currency }))).getState().settings.displayCurrency,
    ).toBe(expectedCurrency);
  });

  test('an invalid stored value gets its default', async () => {
    const app = await launchSynced();
    await app.dispatch(updateSettings({ period: 'fortnight' }));
    expect((await launchApp(app.device)).getState().settings.period).toBe('last30Days');
  });

  test('a setting that cannot be stored is undone, with a message', async () => {
    const app = await launchSynced();
    app.device.sqlite.onStatement = () => {
      throw new Error('database or disk is full');
    };
    await app.dispatch(updateSettings({ displayCurrency: 'EUR' }));
    expect(app.getState()).toMatchObject({
      settings: { displayCurrency: 'USD' },
      session: { toast: { isError: true } },
    });
  });

  test('a restored reminder is scheduled again at launch', async () => {
    const { device, dispatch } = await launchSynced();
    await dispatch(updateReminder({ isReminderOn: true }));
    device.reminderTime = null;
    await launchApp(device);
    expect(device.reminderTime).toBe('09:00');
  });

  test('a new reminder time reschedules the notification', async () => {
    const app = await launchSynced();
    await app.dispatch(updateReminder({ isReminderOn: true }));
    await app.dispatch(updateReminder({ reminderTime: '17:30' }));
    expect(app.device.reminderTime).toBe('17:30');
  });
});
