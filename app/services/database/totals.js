// Reads for figures. None of them touches report rows.
import { METRICS } from '../../domain/metrics';

const SPAN_COLUMNS = `unixepoch(start_date) / 86400 AS firstDay, unixepoch(end_date) / 86400 AS lastDay`;

// The reports in $ids, each with the rate from USD to $currency in its own rate table.
const SELECTED_REPORTS = `
  json_each($ids) AS selected
  CROSS JOIN reports ON reports.id = selected.value
  CROSS JOIN rates ON rates.rate_date = reports.rate_date AND rates.currency = $currency`;

const SELECTED_TOTALS = `${SELECTED_REPORTS}
  CROSS JOIN report_totals ON report_id = reports.id AND scope = $scope`;

function getSelectionParams({ reportIds, scope, currency }) {
  return { $ids: JSON.stringify(reportIds), $scope: scope, $currency: currency };
}

/** Returns a number that increases whenever this connection writes a row. */
export async function getChangeCount(connection) {
  return (await connection.getFirstAsync('SELECT total_changes() AS changeCount')).changeCount;
}

/** Lists the stored reports as `selectReports` takes them. */
export function listReportSpans(connection) {
  return connection.getAllAsync(
    `SELECT id, ${SPAN_COLUMNS}, units, row_count > 0 AS hasRows FROM reports`,
  );
}

export function listExpiredSpans(connection) {
  return connection.getAllAsync(`SELECT ${SPAN_COLUMNS} FROM requests WHERE state = 'expired'`);
}

/** Returns a Map from report id to that report's metrics for `scope`, in `currency`. */
export async function getReportTotals(connection, selection) {
  const rows = await connection.getAllAsync(
    `SELECT report_id AS id, downloads, gross * rate AS gross, proceeds * rate AS proceeds
     FROM ${SELECTED_TOTALS}`,
    getSelectionParams(selection),
  );
  return new Map(rows.map((row) => [row.id, row]));
}

/** Sums the refunds, updates and re-downloads of the selected reports. */
export function sumSecondaryTotals(connection, selection) {
  return connection.getFirstAsync(
    `SELECT total(refunded_downloads) AS refundedDownloads,
            total(refunded_gross * rate) AS refundedGross,
            total(refunded_proceeds * rate) AS refundedProceeds,
            total(updates) AS updates, total(redownloads) AS redownloads
     FROM ${SELECTED_TOTALS}`,
    getSelectionParams(selection),
  );
}

/** Lists the amounts, by metric and currency, that have no rate and so are in no total. */
export function listUnconvertedAmounts(connection, { reportIds, scope }) {
  return connection.getAllAsync(
    `SELECT metric, currency, total(amount) AS amount FROM unconverted_totals
     WHERE report_id IN (SELECT value FROM json_each($ids)) AND $scope IN ('', app_sku)
     GROUP BY metric, currency`,
    { $ids: JSON.stringify(reportIds), $scope: scope },
  );
}

/** Lists `{ key, value }` for a sales `metric` along `dimension`, largest first, without zeros. */
export function listBreakdownTotals(connection, { metric, dimension, ...selection }) {
  // Only a known metric id, which is also its column name, reaches the SQL text.
  const value = METRICS[metric].unit === 'money' ? `${metric} * rate` : metric;
  return connection.getAllAsync(
    `SELECT totals.key, total(${value}) AS value
     FROM ${SELECTED_REPORTS}
     CROSS JOIN breakdown_totals AS totals
       ON report_id = reports.id AND scope = $scope AND dimension = $dimension
     GROUP BY totals.key HAVING abs(total(${value})) > 1e-9 ORDER BY 2 DESC, 1`,
    { ...getSelectionParams(selection), $dimension: dimension },
  );
}

export function listProducts(connection) {
  return connection.getAllAsync(
    'SELECT product_key AS key, app_sku AS appSku, kind, title FROM products',
  );
}
