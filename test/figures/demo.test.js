import { sum } from 'd3-array';

import { DIMENSIONS } from '../../app/domain/breakdown';
import { PERIOD_IDS } from '../../app/domain/periods';
import { ACCOUNT_SCOPE } from '../../app/domain/scopes';
import { accumulateSeries } from '../../app/domain/series';
import { generateSampleRows } from '../../app/services/demo/generateSampleRows';
import { SAMPLE_APPS } from '../../app/services/demo/sampleCatalog';
import { bundledRatesSource } from '../../app/services/rates/bundledRatesSource';
import { enterDemoMode } from '../../app/store/accountThunks';
import { createTestDevice } from '../support/createTestDevice';
import { launchApp } from '../support/launchApp';
import { NOW, YESTERDAY } from '../support/reportData';

const SCOPES = [ACCOUNT_SCOPE, ...SAMPLE_APPS.map((app) => app.sku)];
const QUERIES = PERIOD_IDS.flatMap((period) =>
  SCOPES.map((scope) => ({ period, scope, currency: 'EUR' })),
);
const SALES_METRICS = ['proceeds', 'gross', 'downloads'];

let app;

beforeAll(async () => {
  jest.useFakeTimers({ now: NOW, advanceTimers: 1, doNotFake: ['nextTick', 'setImmediate'] });
  app = await launchApp(createTestDevice({ rateTables: bundledRatesSource.listTables() }));
  await app.dispatch(enterDemoMode());
});

test('the demo makes no request', () => {
  expect(app.device.fetch).not.toHaveBeenCalled();
});

test('the demo creates no live database', () => {
  expect([...app.device.sqlite.files.keys()]).toEqual(['settings.db', 'demo.db']);
});

test('the demo has three complete years ending yesterday', async () => {
  expect(await app.getFigures({ period: 'lifetime' })).toMatchObject({
    range: { startDate: '2024-01-11', endDate: YESTERDAY },
    isPartial: false,
  });
});

test('a date always gives the same sample rows', () => {
  expect(generateSampleRows(YESTERDAY)).toEqual(generateSampleRows(YESTERDAY));
});

test('a sample rating is a mean over the period', async () => {
  const { value, series } = (await app.getFigures()).metrics.rating;
  expect(value).toBeCloseTo(sum(series, (point) => point.value) / 30, 9);
});

describe.each(QUERIES)('for period $period and scope "$scope"', (query) => {
  test('each running total ends at the Stats headline', async () => {
    const { metrics } = await app.getFigures(query);
    for (const metric of SALES_METRICS) {
      expect(accumulateSeries(metrics[metric].series).at(-1).value).toBeCloseTo(
        metrics[metric].value,
        5,
      );
    }
  });

  test('each breakdown sums to the Stats headline', async () => {
    const { metrics } = await app.getFigures(query);
    for (const metric of SALES_METRICS) {
      for (const dimension of Object.keys(DIMENSIONS)) {
        const { items } = await app.getBreakdown({ ...query, metric, dimension });
        expect(sum(items, (item) => item.value)).toBeCloseTo(metrics[metric].value, 5);
      }
    }
  });
});
