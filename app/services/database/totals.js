// Reads for figures. None of them touches report rows.
import { METRICS } from '../../domain/metrics';

const SPAN_COLUMNS = `unixepoch(start_date) / 86400 AS firstDay, unixepoch(end_date) / 86400 AS lastDay`;

// Adds `rate`, from USD to $currency in each report's own rate table.
const JOIN_RATE =
  'CROSS JOIN rates ON rates.rate_date = reports.rate_date AND currency = $currency';

/** Lists the stored reports as `selectReports` takes them. */
export function listReportSpans(connection) {
  return connection.getAllAsync(
    `SELECT id, ${SPAN_COLUMNS}, units, row_count > 0 AS hasRows FROM reports`,
  );
}

export function listExpiredSpans(connection) {
  return connection.getAllAsync(`SELECT ${SPAN_COLUMNS} FROM requests WHERE state = 'expired'`);
}

/** Returns a Map from each report's id to its totals for `scope`, in `currency`. */
export async function getReportTotals(connection, { scope, currency }) {
  const rows = await connection.getAllAsync(
    `SELECT report_id AS id, downloads, gross * rate AS gross, proceeds * rate AS proceeds,
            refunded_downloads AS refundedDownloads,
            refunded_gross * rate AS refundedGross,
            refunded_proceeds * rate AS refundedProceeds,
            updates, redownloads
     FROM report_totals CROSS JOIN reports ON reports.id = report_id ${JOIN_RATE}
     WHERE scope = $scope`,
    { $scope: scope, $currency: currency },
  );
  return new Map(rows.map((row) => [row.id, row]));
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
export function listBreakdownTotals(connection, { metric, dimension, reportIds, scope, currency }) {
  // Only a known metric id, which is also its column name, reaches the SQL text.
  const value = METRICS[metric].unit === 'money' ? `${metric} * rate` : metric;
  return connection.getAllAsync(
    `SELECT totals.key, total(${value}) AS value
     FROM json_each($ids) AS selected CROSS JOIN reports ON reports.id = selected.value ${JOIN_RATE}
     CROSS JOIN breakdown_totals AS totals
       ON report_id = reports.id AND scope = $scope AND dimension = $dimension
     GROUP BY totals.key HAVING abs(total(${value})) > 1e-9 ORDER BY 2 DESC, 1`,
    { $ids: JSON.stringify(reportIds), $scope: scope, $currency: currency, $dimension: dimension },
  );
}

export function listProducts(connection) {
  return connection.getAllAsync(
    'SELECT product_key AS key, app_sku AS appSku, kind, title FROM products',
  );
}
