import { createWidgetConfig } from '../../app/domain/widgets/widgetConfig';
import { saveSettings } from '../../app/services/settings';
import { runBackgroundRefresh } from '../../app/services/sync/runBackgroundRefresh';
import { saveWidget } from '../../app/store/widgetThunks';
import { launchSynced } from '../support/launchApp';
import { NOW } from '../support/reportData';

const HOUR_MS = 3_600_000;

let device;

/** Runs the task as iOS does after a cold launch: with new services, and no store or React tree. */
const runTask = () => runBackgroundRefresh(device.launch());

function captureStoredState() {
  const dumpTable = (database, name) => database.exec(`SELECT * FROM ${name}`);
  const tables = [...device.sqlite.files.values()].map((database) =>
    database
      .exec("SELECT name FROM sqlite_schema WHERE type = 'table'")[0]
      .values.map(([name]) => dumpTable(database, name)),
  );
  return { tables, snapshotsJson: device.snapshotsJson };
}

beforeEach(async () => {
  const app = await launchSynced();
  await app.dispatch(saveWidget(createWidgetConfig()));
  device = app.device;
  jest.setSystemTime(NOW + 48 * HOUR_MS);
});

test('it requests recent days only', async () => {
  await runTask();
  expect(device.requestedDates).toEqual(['2027-01-12', '2027-01-11', '2027-01-10']);
});

test('it rebuilds the snapshots', async () => {
  await runTask();
  expect(JSON.parse(device.snapshotsJson)[0]).toMatchObject({
    dateText: 'to 12 Jan',
    partial: false,
  });
});

test.each([
  ['does not run again the same day', 12, false],
  ['runs again the next day', 24, true],
])('it %s', async (_, hourCount, isRequested) => {
  await runTask();
  device.requestedDates = [];
  jest.setSystemTime(Date.now() + hourCount * HOUR_MS);
  await runTask();
  expect(device.requestedDates.length > 0).toBe(isRequested);
});

test.each(['unauthorized', 'rateLimited', 'serverError', 'offline', 'truncated'])(
  'it changes nothing if one request gets %s',
  async (failure) => {
    const stateBefore = captureStoredState();
    device.getFailure = ({ reportDate }) => reportDate === '2027-01-10' && failure;
    await expect(runTask()).rejects.toThrow('request failed');
    expect(captureStoredState()).toEqual(stateBefore);
  },
);

test('it changes nothing if iOS ends it early', async () => {
  const stateBefore = captureStoredState();
  const services = device.launch();
  device.getFailure = ({ reportDate }) =>
    reportDate === '2027-01-10' && services.syncLock.abortSync();
  await expect(runBackgroundRefresh(services)).rejects.toThrow('aborted');
  expect(captureStoredState()).toEqual(stateBefore);
});

test('it makes no request in demo mode', async () => {
  await saveSettings(device.launch(), { mode: 'demo' });
  await runTask();
  expect(device.requestedDates).toEqual([]);
});
