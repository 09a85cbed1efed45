import { pairs } from 'd3-array';
import { randomInt, randomLcg } from 'd3-random';

import { PERIOD_IDS } from '../../app/domain/periods';
import { enterDemoMode, enterLiveMode, removeKey } from '../../app/store/accountThunks';
import { createErrorResponse } from '../../dev/appStoreConnect/createFakeAppStoreConnect';
import { launchApp, launchConnected, launchSynced, runTimersUntil } from '../support/launchApp';
import { listTestRows, NOW } from '../support/reportData';

const FAULT_REQUEST_COUNT = 40;

/** Applies `getFailure` from the middle of the next sync on. */
function failMidway(device, getFailure) {
  device.getFailure = () => device.requestedDates.length > FAULT_REQUEST_COUNT && getFailure();
}

/** Resolves in the middle of the next sync. */
function waitForMidway(device) {
  return new Promise((resolve) => failMidway(device, () => void resolve()));
}

const listAllFigures = (app) => Promise.all(PERIOD_IDS.map((period) => app.getFigures({ period })));

async function listCleanFigures() {
  const app = await launchSynced();
  await app.refresh();
  return listAllFigures(app);
}

/** Lists the stored days whose units are not those that Apple has. */
async function listWrongDays(app) {
  const days = await app.read((connection) =>
    connection.getAllAsync(
      `SELECT start_date AS date, total(downloads) AS downloads FROM reports
       LEFT JOIN report_totals ON report_id = id AND scope = '' WHERE start_date = end_date GROUP BY id`,
    ),
  );
  return days.filter(({ date, downloads }) => downloads !== listTestRows(date)[0].units);
}

describe.each([
  ['unauthorized', 'unauthorized'],
  ['missingRole', 'missingRole'],
  ['agreementRequired', 'agreementRequired'],
  ['serverError', 'serverError'],
  ['timeout', 'timeout'],
  ['offline', 'offline'],
  ['truncated', 'invalidResponse'],
])('%s in the middle of a sync', (failure, expectedKind) => {
  let app;
  let figuresBefore;
  beforeEach(async () => {
    app = await launchSynced();
    figuresBefore = await app.getFigures();
    failMidway(app.device, () => failure);
    await runTimersUntil(app.refresh());
  });

  test('is reported, and stops the sync', () => {
    expect(app.getState().sync.error.kind).toBe(expectedKind);
    expect(app.device.requestedDates.length).toBeLessThan(FAULT_REQUEST_COUNT + 20);
  });

  test('loses no loaded day and stores no wrong one', async () => {
    expect(await app.getFigures()).toEqual(figuresBefore);
    expect(await listWrongDays(app)).toEqual([]);
  });

  test('is recovered from by the next refresh', async () => {
    app.device.getFailure = () => null;
    await app.refresh();
    expect(await listAllFigures(app)).toEqual(await listCleanFigures());
  });
});

test('one report that keeps failing blocks no other', async () => {
  const app = await launchSynced();
  app.device.getFailure = ({ reportDate }) => reportDate === '2026-02-01' && 'serverError';
  await app.refresh();
  expect((await app.getFigures({ period: 'lastYear' })).missingRanges).toEqual([
    { startDate: '2026-02-01', endDate: '2026-02-01' },
  ]);
});

describe('429', () => {
  /** Rate-limits the middle of a sync for `pauseCount` pauses. Resolves to each pause's seconds. */
  async function measurePauses(app, pauseCount) {
    const pauses = new Map();
    app.subscribe(() => {
      const { pausedUntil } = app.getState().sync;
      if (pausedUntil && !pauses.has(pausedUntil))
        pauses.set(pausedUntil, Math.round((pausedUntil - Date.now()) / 1000));
    });
    failMidway(app.device, () => pauses.size < pauseCount && 'rateLimited');
    await runTimersUntil(app.refresh());
    return [...pauses.values()];
  }

  test('pauses for 30 s, doubling to 5 min, and shows each wait', async () => {
    expect(await measurePauses(await launchSynced(), 6)).toEqual([30, 60, 120, 240, 300, 300]);
  });

  test('loses no report', async () => {
    const app = await launchSynced();
    await measurePauses(app, 2);
    expect(await listAllFigures(app)).toEqual(await listCleanFigures());
  });

  test('pauses every request, not only the limited one', async () => {
    const app = await launchSynced();
    const requestTimes = [];
    app.device.getFailure = () => requestTimes.push(Date.now()) === 10 && 'rateLimited';
    await runTimersUntil(app.refresh());
    const pauseIndex = pairs(requestTimes).findIndex(([before, after]) => after - before > 29_000);
    expect(pauseIndex).toBeGreaterThanOrEqual(9);
    expect(pauseIndex).toBeLessThan(9 + 4 + 1);
  });

  test('honours Retry-After', async () => {
    const app = await launchSynced();
    app.device.fetch.mockResolvedValueOnce(
      createErrorResponse('rateLimited', { 'Retry-After': '7' }),
    );
    expect(await measurePauses(app, 0)).toEqual([7]);
  });
});

test('after the app is killed mid-sync, the next sync requests only what is missing', async () => {
  const app = await launchSynced();
  const { device } = app;
  const fetchFake = device.fetch.getMockImplementation();
  // The killed process never receives another response.
  device.fetch.mockImplementation((...args) =>
    device.requestedDates.length < FAULT_REQUEST_COUNT ? fetchFake(...args) : new Promise(() => {}),
  );
  app.refresh();
  await jest.advanceTimersByTimeAsync(1000);
  jest.clearAllTimers();
  device.fetch.mockImplementation(fetchFake);
  const loadedDates = device.requestedDates.splice(0).slice(3);

  const relaunchedApp = await launchApp(device);
  await relaunchedApp.refresh();
  expect(loadedDates.filter((date) => device.requestedDates.includes(date))).toEqual([]);
  expect(await listAllFigures(relaunchedApp)).toEqual(await listCleanFigures());
});

test('a write that fails after deleting a day’s rows leaves that day whole', async () => {
  const app = await launchSynced();
  const figuresBefore = await app.getFigures();
  app.device.sqlite.onStatement = (sql) => {
    if (sql.includes('INSERT INTO report_totals')) throw new Error('database or disk is full');
  };
  await app.refresh();
  expect(app.getState().sync.error.kind).toBe('device');
  expect(await app.getFigures()).toEqual(figuresBefore);
});

test('two refreshes at once make one sync', async () => {
  const app = await launchConnected();
  await Promise.all([app.refresh(), app.refresh()]);
  expect(app.device.requestedDates).toHaveLength(30);
});

test('removing the key during a sync leaves no database behind', async () => {
  const app = await launchSynced();
  const midway = waitForMidway(app.device);
  const sync = app.refresh();
  await midway;
  await Promise.all([app.dispatch(removeKey()), sync]);
  expect([...app.device.sqlite.files.keys()]).toEqual(['settings.db']);
  expect(app.getState().sync.error).toBeNull();
});

test('switching to the demo during a sync stops it, and mixes no data', async () => {
  const app = await launchSynced();
  const midway = waitForMidway(app.device);
  const sync = app.refresh();
  await midway;
  const demoLoad = app.dispatch(enterDemoMode());
  await sync;
  await jest.advanceTimersByTimeAsync(0);
  await Promise.all([app.dispatch(enterLiveMode()), demoLoad]);
  expect(app.device.requestedDates.length).toBeLessThan(FAULT_REQUEST_COUNT + 12);
  expect(await listWrongDays(app)).toEqual([]);
});

test.each([1, 2, 3])(
  'random faults over many syncs end with a clean run’s totals (seed %d)',
  async (seed) => {
    const random = randomLcg(seed / 7);
    const failures = [
      'unauthorized',
      'missingRole',
      'agreementRequired',
      'rateLimited',
      'serverError',
      'timeout',
      'offline',
      'truncated',
      'notYetAvailable',
    ];
    const drawFailureIndex = randomInt.source(random)(failures.length);
    let app = await launchConnected();
    const { device } = app;

    for (let round = 0; round < 25; round += 1) {
      jest.setSystemTime(NOW);
      device.getFailure = () => random() < 0.15 && failures[drawFailureIndex()];
      device.sqlite.onStatement = (sql) => {
        if (sql.includes('INSERT INTO re') && random() < 0.02) throw new Error('disk I/O error');
      };
      const syncs = Promise.all([app.refresh(), random() < 0.3 && app.refresh()]);
      if (random() < 0.2) setTimeout(app.services.syncLock.abortSync, 1000);
      await runTimersUntil(syncs);
      device.sqlite.onStatement = () => {};
      expect(await listWrongDays(app)).toEqual([]);
      if (random() < 0.3) app = await launchApp(device);
    }

    jest.clearAllTimers();
    jest.setSystemTime(NOW);
    device.getFailure = () => null;
    await app.refresh();
    expect(await listAllFigures(app)).toEqual(await listCleanFigures());
  },
);
