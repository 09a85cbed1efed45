// The one write path for reports: sync, import and demo all call `saveReports`.
import { getRangeKey } from '../../domain/dates';
import { findRateTable, getConversionDate } from '../../domain/rates';

import { listRateDates } from './rates';
import { rebuildTotals } from './rebuildTotals';

const INSERT_BATCH_SIZE = 2000;

const ROW_COLUMNS = {
  sku: 'sku',
  appSku: 'app_sku',
  appleId: 'apple_id',
  title: 'title',
  version: 'version',
  productType: 'product_type',
  units: 'units',
  proceeds: 'proceeds',
  proceedsCurrency: 'proceeds_currency',
  customerPrice: 'customer_price',
  customerCurrency: 'customer_currency',
  country: 'country',
  device: 'device',
  promoCode: 'promo_code',
  subscription: 'subscription',
  subscriptionPeriod: 'subscription_period',
};
const ROW_FIELDS = Object.keys(ROW_COLUMNS);

// The parameter is a JSON array of [report id, ...row values]. Converting each element to JSONB
// once is three times faster than reading its values from text.
const INSERT_COLUMNS = ['report_id', ...Object.values(ROW_COLUMNS)];
const INSERT_ROWS = `
  WITH incoming AS MATERIALIZED (SELECT jsonb(value) AS cells FROM json_each(?))
  INSERT INTO report_rows (${INSERT_COLUMNS.join(', ')})
  SELECT ${INSERT_COLUMNS.map((_, index) => `cells ->> '$[${index}]'`).join(', ')} FROM incoming`;

/** Returns the range keys of the reports that an import must skip, because Apple's copy wins. */
export async function listApiRangeKeys(connection) {
  const reports = await connection.getAllAsync(
    `SELECT start_date AS startDate, end_date AS endDate
     FROM reports LEFT JOIN requests USING (start_date, end_date)
     WHERE source = 'api' AND (row_count > 0 OR state = 'loaded')`,
  );
  return new Set(reports.map(getRangeKey));
}

/** Returns the reports that may be written. A "no sales" answer never replaces stored rows. */
async function filterWritableReports(connection, reports, source) {
  if (source === 'import') {
    const apiRangeKeys = await listApiRangeKeys(connection);
    return reports.filter((report) => !apiRangeKeys.has(getRangeKey(report)));
  }
  if (reports.every((report) => report.rows.length > 0)) return reports;
  const reportsWithRows = await connection.getAllAsync(
    'SELECT start_date AS startDate, end_date AS endDate FROM reports WHERE row_count > 0',
  );
  const rangeKeys = new Set(reportsWithRows.map(getRangeKey));
  return reports.filter((report) => report.rows.length > 0 || !rangeKeys.has(getRangeKey(report)));
}

async function upsertReports(connection, reports, source) {
  const rateDates = await listRateDates(connection);
  const values = reports.map((report) => [
    report.startDate,
    report.endDate,
    findRateTable(rateDates, getConversionDate(report)).date,
  ]);
  const storedReports = await connection.getAllAsync(
    `INSERT INTO reports (start_date, end_date, rate_date, source)
     SELECT value ->> 0, value ->> 1, value ->> 2, ? FROM json_each(?) WHERE true
     ON CONFLICT (start_date, end_date) DO UPDATE SET source = excluded.source
     RETURNING id, start_date AS startDate, end_date AS endDate`,
    [source, JSON.stringify(values)],
  );
  const ids = new Map(storedReports.map((report) => [getRangeKey(report), report.id]));
  return reports.map((report) => ({ ...report, id: ids.get(getRangeKey(report)) }));
}

/** An import replaces the rows of the apps it contains. Any other source replaces every row. */
function deleteReplacedRows(connection, reports, source) {
  if (source !== 'import') {
    return connection.runAsync(
      'DELETE FROM report_rows WHERE report_id IN (SELECT value FROM json_each(?))',
      [JSON.stringify(reports.map((report) => report.id))],
    );
  }
  const pairs = reports.flatMap(({ id, rows }) =>
    [...new Set(rows.map((row) => row.appSku))].map((appSku) => [id, appSku]),
  );
  return connection.runAsync(
    `DELETE FROM report_rows
     WHERE report_id IN (SELECT value ->> 0 FROM json_each(?1))
       AND (report_id, app_sku) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?1))`,
    [JSON.stringify(pairs)],
  );
}

async function insertRows(connection, reports, onBatchEnd) {
  let batch = [];
  for (const { id, rows } of reports) {
    for (const row of rows) {
      batch.push([id, ...ROW_FIELDS.map((field) => row[field])]);
      if (batch.length < INSERT_BATCH_SIZE) continue;
      await connection.runAsync(INSERT_ROWS, [JSON.stringify(batch)]);
      await onBatchEnd?.();
      batch = [];
    }
  }
  await connection.runAsync(INSERT_ROWS, [JSON.stringify(batch)]);
}

/**
 * Stores `{ startDate, endDate, rows }` reports and their totals. Call it inside a transaction.
 * @param source 'api', 'import' or 'demo'.
 * @param onBatchEnd Awaited between batches of rows.
 */
export async function saveReports(connection, reports, { source, onBatchEnd }) {
  const writableReports = await filterWritableReports(connection, reports, source);
  if (writableReports.length === 0) return;
  const storedReports = await upsertReports(connection, writableReports, source);
  await deleteReplacedRows(connection, storedReports, source);
  await insertRows(connection, storedReports, onBatchEnd);
  await rebuildTotals(
    connection,
    storedReports.map((report) => report.id),
  );
}

export function listStoredReports(connection) {
  return connection.getAllAsync(
    'SELECT id, start_date AS startDate, end_date AS endDate FROM reports ORDER BY 2, 3',
  );
}

export function listReportRows(connection, reportId) {
  const columns = ROW_FIELDS.map((field) => `${ROW_COLUMNS[field]} AS ${field}`);
  return connection.getAllAsync(
    `SELECT ${columns.join(', ')} FROM report_rows WHERE report_id = ? ORDER BY rowid`,
    [reportId],
  );
}
