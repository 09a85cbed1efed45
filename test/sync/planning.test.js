import { listDates } from '../../app/domain/dates';
import { refreshIfStale } from '../../app/store/syncThunks';
import { launchConnected, launchSynced, runTimersUntil } from '../support/launchApp';
import {
  createDailyReport,
  createReportFile,
  createRow,
  listTestRows,
  NOW,
  YESTERDAY,
} from '../support/reportData';

const DAY_MS = 86_400_000;
const BEFORE_PUBLICATION = Date.parse('2027-01-11T12:00:00Z');

const failOn =
  (date, failure) =>
  ({ reportDate }) =>
    reportDate === date && failure;
const getDownloads = async (app, period) =>
  (await app.getFigures({ period })).metrics.downloads.value;

describe('the first sync', () => {
  test('requests exactly the last 30 days', async () => {
    const app = await launchConnected();
    await app.refresh();
    expect(app.device.requestedDates.sort()).toEqual(
      listDates({ startDate: '2026-12-12', endDate: YESTERDAY }),
    );
  });

  test('loads 30 published days while yesterday is unpublished', async () => {
    jest.setSystemTime(BEFORE_PUBLICATION);
    expect(await (await launchSynced()).getFigures()).toMatchObject({
      range: { startDate: '2026-12-11', endDate: '2027-01-09' },
      isPartial: false,
      isYesterdayPending: true,
    });
  });

  test('ends ranges a day earlier while yesterday’s report is late', async () => {
    const app = await launchSynced({ getFailure: failOn(YESTERDAY, 'notYetAvailable') });
    expect(await app.getFigures()).toMatchObject({
      range: { endDate: '2027-01-09' },
      isPartial: false,
    });
  });
});

describe('a later refresh', () => {
  test('requests missing recent days, corrections, older days oldest first, then years', async () => {
    const app = await launchSynced();
    jest.setSystemTime(NOW + DAY_MS);
    await app.refresh();
    expect(app.device.requestedDates).toEqual([
      '2027-01-11',
      '2027-01-10',
      '2027-01-09',
      ...listDates({ startDate: '2026-01-12', endDate: '2026-12-11' }),
      ...['2026', '2025', '2024', '2023', '2022', '2021', '2020', '2019', '2018', '2017'],
    ]);
  });

  test('requests only the last three days once history is loaded', async () => {
    const app = await launchSynced({ getFailure: failOn('2026-01-11', 'expired') });
    await app.refresh();
    app.device.requestedDates = [];
    await app.refresh();
    expect(app.device.requestedDates).toEqual(['2027-01-10', '2027-01-09', '2027-01-08']);
  });

  test('takes Apple’s correction of a recent day', async () => {
    const app = await launchSynced();
    app.device.listRows = () => [createRow({ units: 99 })];
    await app.refresh();
    expect(await getDownloads(app, 'yesterday')).toBe(99);
  });

  test('replaces an imported day with Apple’s', async () => {
    const app = await launchConnected();
    await app.importFiles([
      createReportFile(createDailyReport(YESTERDAY, { sku: 'OLD', units: 500 })),
    ]);
    await app.refresh();
    expect(await getDownloads(app, 'yesterday')).toBe(listTestRows(YESTERDAY)[0].units);
  });

  test('resumes on opening if the connection dropped', async () => {
    const app = await launchSynced({ getFailure: failOn('2026-06-01', 'offline') });
    await app.refresh();
    app.device.getFailure = () => null;
    await app.dispatch(refreshIfStale());
    expect((await app.getFigures({ period: 'lastYear' })).isPartial).toBe(false);
  });

  test('runs four requests at once, and no more', async () => {
    const app = await launchConnected({ latencyMs: 50 });
    const fetchFake = app.device.fetch.getMockImplementation();
    const counts = { active: 0, max: 0 };
    app.device.fetch.mockImplementation((...args) => {
      counts.active += 1;
      counts.max = Math.max(counts.max, counts.active);
      return fetchFake(...args).finally(() => (counts.active -= 1));
    });
    await runTimersUntil(app.refresh());
    expect(counts.max).toBe(4);
  });

  test.each([
    ['is skipped on opening after 5 hours', 5, false],
    ['starts on opening after 7 hours', 7, true],
  ])('%s', async (_, hourCount, isRequested) => {
    const app = await launchSynced();
    jest.setSystemTime(NOW + hourCount * 3_600_000);
    await app.dispatch(refreshIfStale());
    expect(app.device.requestedDates.length > 0).toBe(isRequested);
  });
});

describe('"no sales"', () => {
  test('before the publication time is not a zero day', async () => {
    jest.setSystemTime(BEFORE_PUBLICATION);
    const app = await launchSynced({ getFailure: failOn(YESTERDAY, 'noSales') });
    expect((await app.getFigures()).range.endDate).toBe('2027-01-09');
  });

  test('after the publication time is a loaded day with zero', async () => {
    const app = await launchSynced({ getFailure: failOn(YESTERDAY, 'noSales') });
    expect(await getDownloads(app, 'yesterday')).toBe(0);
  });

  test('within three days of its date is requested again, however much later', async () => {
    const app = await launchSynced({ getFailure: failOn('2027-01-09', 'noSales') });
    jest.setSystemTime(NOW + 400 * DAY_MS);
    await app.refresh();
    expect(app.device.requestedDates).toContain('2027-01-09');
  });

  test('for a year that was only just due is requested again', async () => {
    jest.setSystemTime(Date.parse('2027-01-06T18:00:00Z'));
    const app = await launchSynced({ getFailure: failOn('2026', 'noSales') });
    await app.refresh();
    app.device.requestedDates = [];
    await app.refresh();
    expect(app.device.requestedDates).toContain('2026');
  });

  test('three days after its date is final', async () => {
    const app = await launchSynced({ getFailure: failOn('2027-01-08', 'noSales') });
    jest.setSystemTime(NOW + DAY_MS);
    await app.refresh();
    expect(app.device.requestedDates).not.toContain('2027-01-08');
  });

  test.each(['noSales', 'notYetAvailable', 'expired'])(
    'or %s never replaces loaded rows',
    async (failure) => {
      const app = await launchSynced();
      app.device.getFailure = failOn(YESTERDAY, failure);
      await app.refresh();
      expect(await getDownloads(app, 'yesterday')).toBe(listTestRows(YESTERDAY)[0].units);
    },
  );
});
