import { getMonthRange } from '../../app/domain/dates';
import { describeUnconvertedAmounts } from '../../app/domain/figureText';
import { launchApp, launchWithReports } from '../support/launchApp';
import { createDailyReport, createRow, FIXED_RATE_TABLES, YESTERDAY } from '../support/reportData';

const EURO_SALE = { proceeds: 4, proceedsCurrency: 'EUR' };

async function getMetrics(rowOverrides, query) {
  const app = await launchWithReports([createDailyReport(YESTERDAY, ...rowOverrides)]);
  return (await app.getFigures({ period: 'yesterday', ...query })).metrics;
}

async function getLifetimeProceeds(app, currency = 'USD') {
  return (await app.getFigures({ period: 'lifetime', currency })).metrics.proceeds.value;
}

describe('amounts', () => {
  test('proceeds are units times the per-unit amount', async () => {
    expect((await getMetrics([{ units: 12, proceeds: 2.5 }])).proceeds.value).toBe(30);
  });

  test('a refund with a negative price is subtracted from gross revenue', async () => {
    const { gross } = await getMetrics([
      { units: 10, customerPrice: 2 },
      { units: -3, customerPrice: -2 },
    ]);
    expect(gross).toMatchObject({ value: 14, refunds: 6 });
  });

  test.each([2, -2])(
    'a refund with proceeds of %d is subtracted from proceeds',
    async (proceeds) => {
      expect((await getMetrics([{ units: -3, proceeds }])).proceeds.value).toBe(-6);
    },
  );

  test('a partial refund, which has zero units, counts as zero', async () => {
    expect((await getMetrics([{ units: 0, customerPrice: -1.71 }])).gross.value).toBe(0);
  });
});

describe('downloads', () => {
  const createRows = (productTypes) => productTypes.map((productType) => ({ productType }));

  test('every first-download type counts', async () => {
    const rows = createRows(['1', '1F', '1T', 'F1', '1E', '1EP', '1EU', '1-B', 'F1-B']);
    expect((await getMetrics(rows)).downloads.value).toBe(9);
  });

  test('purchases and unknown types do not count', async () => {
    expect((await getMetrics(createRows(['IA1', 'IAY', 'IA3', 'FI1', '1X']))).downloads.value).toBe(
      0,
    );
  });

  test('updates and re-downloads are counted apart from the headline', async () => {
    const { downloads } = await getMetrics(createRows(['7', '7F', 'F7', '3', '3T']));
    expect(downloads).toMatchObject({ value: 0, updates: 3, redownloads: 2 });
  });
});

describe('scope', () => {
  const rows = [
    { proceeds: 1 },
    { sku: 'tides.pro', appSku: 'TIDES', productType: 'IAY', proceeds: 10 },
    { sku: 'REMOVED', productType: '1X', proceeds: 100 },
  ];

  test('an app includes its purchases', async () => {
    expect((await getMetrics(rows, { scope: 'TIDES' })).proceeds.value).toBe(11);
  });

  test('the account includes removed apps and unknown product types', async () => {
    expect((await getMetrics(rows)).proceeds.value).toBe(111);
  });

  test('a SKU with SQL in it stays text', async () => {
    const sku = `x'); DROP TABLE reports; --`;
    expect((await getMetrics([{ sku, proceeds: 3 }], { scope: sku })).proceeds.value).toBe(3);
  });
});

describe('conversion', () => {
  test.each([
    ['the table of its own date', '2027-01-05', 5],
    ['the nearest earlier table', '2027-01-04', 8],
    ['the earliest table if it is older than all', '2020-01-01', 8],
  ])('a sale uses %s', async (_, date, expectedValue) => {
    const app = await launchWithReports([createDailyReport(date, EURO_SALE)]);
    expect(await getLifetimeProceeds(app)).toBe(expectedValue);
  });

  test('the display currency uses each report’s own table', async () => {
    const app = await launchWithReports([
      createDailyReport('2027-01-04', EURO_SALE),
      createDailyReport('2027-01-05', { proceeds: 1 }),
    ]);
    expect(await getLifetimeProceeds(app, 'JPY')).toBe(800 + 160);
  });

  test('a longer report uses the table of its midpoint', async () => {
    const rateTables = [
      ['2026-09-01', 1],
      ['2026-09-10', 2],
      ['2026-09-20', 4],
    ].map(([date, EUR]) => ({ date, rates: { USD: 1, EUR } }));
    const app = await launchWithReports(
      [{ ...getMonthRange('2026-09-01'), rows: [createRow(EURO_SALE)] }],
      { rateTables },
    );
    expect(await getLifetimeProceeds(app)).toBe(2);
  });

  test('gross revenue and proceeds each use their own currency', async () => {
    const { gross, proceeds } = await getMetrics([
      { ...EURO_SALE, customerPrice: 1600, customerCurrency: 'JPY' },
    ]);
    expect([gross.value, proceeds.value]).toEqual([10, 5]);
  });

  test('an amount with no rate is named and left out of the total', async () => {
    const { proceeds } = await getMetrics([
      { proceeds: 1 },
      { units: 2, proceeds: 25, proceedsCurrency: 'XAU' },
    ]);
    expect(proceeds.value).toBe(1);
    expect(describeUnconvertedAmounts(proceeds)).toMatch(
      /^Excludes XAU\s50\.00: no exchange rate$/,
    );
  });

  test.each([
    [
      'adds a nearer table',
      [...FIXED_RATE_TABLES, { date: '2027-01-09', rates: { USD: 1, EUR: 2 } }],
    ],
    [
      'corrects a table',
      [FIXED_RATE_TABLES[0], { ...FIXED_RATE_TABLES[1], rates: { USD: 1, EUR: 2 } }],
    ],
  ])('totals are rebuilt when an update %s', async (_, rateTables) => {
    const { device } = await launchWithReports([createDailyReport(YESTERDAY, EURO_SALE)]);
    device.rateTables = rateTables;
    expect(await getLifetimeProceeds(await launchApp(device))).toBe(2);
  });
});

test('reading figures touches no report row', async () => {
  const app = await launchWithReports([createDailyReport(YESTERDAY, {})]);
  const statements = [];
  app.device.sqlite.onStatement = (sql) => statements.push(sql);
  await app.getFigures();
  await app.getBreakdown({ metric: 'proceeds', dimension: 'product' });
  expect(statements.join()).not.toContain('report_rows');
});
