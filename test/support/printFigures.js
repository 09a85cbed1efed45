// Prints every period's figures at instants near daylight saving changes, month ends and 29 February.
import { listDates } from '../../app/domain/dates';
import { PERIOD_IDS } from '../../app/domain/periods';
import { parseSalesReport } from '../../app/domain/reports/parseSalesReport';
import { createStorage } from '../../app/services/database/createStorage';
import { saveReports } from '../../app/services/database/reports';
import { loadFigures, loadHistory } from '../../app/services/figures/loadFigures';
import { bundledRatesSource } from '../../app/services/rates/bundledRatesSource';
import { formatPeriodDates } from '../../app/utils/formatDates';
import { formatAppleReport } from '../../dev/appStoreConnect/formatAppleReport';

import { createSqlJsSqlite } from './createSqlJsSqlite';
import { listTestRows } from './reportData';

const INSTANTS = [
  '2027-03-14T10:30:00Z',
  '2027-09-06T03:30:00Z',
  '2027-11-01T06:59:00Z',
  '2028-03-01T23:30:00Z',
];

async function printFigures() {
  const storage = createStorage({ sqlite: createSqlJsSqlite(), ratesSource: bundledRatesSource });
  const text = listDates({ startDate: '2026-08-01', endDate: '2028-02-29' })
    .map((date) => formatAppleReport({ startDate: date, endDate: date, rows: listTestRows(date) }))
    .join('');
  const reports = await parseSalesReport(text);
  await storage.write('live', (connection) => saveReports(connection, reports, { source: 'api' }));

  for (const instant of INSTANTS) {
    Date.now = () => Date.parse(instant);
    for (const period of PERIOD_IDS) {
      const { range, metrics } = await storage.read('live', async (connection) =>
        loadFigures(connection, await loadHistory(connection), {
          scope: '',
          period,
          currency: 'USD',
        }),
      );
      console.log(formatPeriodDates(range), JSON.stringify(metrics.proceeds));
    }
  }
}

printFigures();
