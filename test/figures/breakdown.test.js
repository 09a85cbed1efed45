import { formatBreakdownCsv } from '../../app/domain/formatBreakdownCsv';
import { launchWithReports } from '../support/launchApp';
import { createDailyReport, YESTERDAY } from '../support/reportData';

async function loadBreakdown(dimension, ...rows) {
  const app = await launchWithReports([createDailyReport(YESTERDAY, ...rows)]);
  const query = { period: 'yesterday', metric: 'proceeds', dimension };
  return { breakdown: await app.getBreakdown(query), figures: await app.getFigures(query) };
}

async function listCsvLines(...rows) {
  const { breakdown, figures } = await loadBreakdown('app', ...rows);
  return formatBreakdownCsv(breakdown, figures).split('\r\n');
}

test('countries are ranked, with a name, a flag and a share', async () => {
  const { breakdown } = await loadBreakdown(
    'country',
    { proceeds: 1 },
    { country: 'JP', proceeds: 3 },
  );
  expect(breakdown.items).toMatchObject([
    { name: 'Japan', flag: '🇯🇵', share: 0.75 },
    { name: 'United States', flag: '🇺🇸', share: 0.25 },
  ]);
});

test('products separate the app, each purchase and each subscription', async () => {
  const { breakdown } = await loadBreakdown(
    'product',
    { proceeds: 3 },
    { sku: 'charts', appSku: 'TIDES', title: 'Charts', productType: 'IA1', proceeds: 2 },
    { sku: 'pro', appSku: 'TIDES', title: 'Pro', productType: 'IAY', proceeds: 1 },
  );
  expect(breakdown.items.map(({ name, detail }) => `${name}: ${detail}`)).toEqual([
    'Pocket Tides: App',
    'Charts: In-app purchase · Pocket Tides',
    'Pro: Subscription · Pocket Tides',
  ]);
});

test('rows with no device are listed as unknown', async () => {
  expect((await loadBreakdown('device', { device: '' })).breakdown.items[0].name).toBe(
    'Unknown device',
  );
});

test('an app known only from its purchases is named by its SKU', async () => {
  const { breakdown } = await loadBreakdown('app', {
    sku: 'plans',
    appSku: 'LIFTLOG',
    productType: 'IA1',
  });
  expect(breakdown.items[0].name).toBe('LIFTLOG');
});

test('a title that looks like a formula stays text in the CSV', async () => {
  expect((await listCsvLines({ title: '=SUM(A1)' }))[1]).toMatch(/^"'=SUM\(A1\)",0\.7,100,/);
});

test('a negative amount stays a number in the CSV', async () => {
  expect((await listCsvLines({ units: -1, proceeds: 3 }))[1]).toBe(
    'Pocket Tides,-3,,2027-01-10,2027-01-10,Complete',
  );
});
