// Derives the totals tables from report rows. Money in them is in USD, at the report's rate table.
// The scope '' is the whole account.
import { DIMENSIONS } from '../../domain/breakdown';
import { PRODUCT_TYPES } from '../../domain/productTypes';

/** Writes constants, never user text, as a SQL list. */
function quoteList(constants) {
  return constants.map((constant) => `'${constant}'`).join(', ');
}

function matchProductClass(productClass) {
  return `product_type IN (${quoteList(PRODUCT_TYPES[productClass])})`;
}

const PRODUCT_KIND = `CASE
  WHEN ${matchProductClass('subscription')} THEN 'subscription'
  WHEN ${matchProductClass('purchase')} OR sku <> app_sku THEN 'purchase'
  ELSE 'app' END`;

// Both amounts are per unit. A refund has negative units and may have a negative amount too.
const GROSS_AMOUNT = 'units * abs(customer_price)';
const PROCEEDS_AMOUNT = 'units * abs(proceeds)';

const BREAKDOWN_KEYS = { country: 'country', device: 'device', product: 'product_key' };
const METRIC_SUMS = 'total(downloads), total(gross), total(proceeds)';

function buildScript(ids) {
  // The totals are stored in scope order, for reading. Naming every scope and dimension lets SQLite
  // find one report's totals through that order.
  const isReportTotal = `scope IN (SELECT sku FROM apps UNION SELECT '') AND report_id IN (${ids})`;
  const isBreakdownTotal = `${isReportTotal} AND dimension IN (${quoteList(Object.keys(DIMENSIONS))})`;
  const insertAppBreakdown = ([dimension, key]) => `
    INSERT INTO breakdown_totals
    SELECT report_id, app_sku, '${dimension}', ${key}, ${METRIC_SUMS} FROM converted_rows
    WHERE downloads <> 0 OR gross <> 0 OR proceeds <> 0
    GROUP BY report_id, app_sku, ${key};`;

  return `
    DELETE FROM report_totals WHERE ${isReportTotal};
    DELETE FROM breakdown_totals WHERE ${isBreakdownTotal};
    DELETE FROM unconverted_totals WHERE report_id IN (${ids});

    -- gross and proceeds are null where the currency has no rate.
    CREATE TEMP TABLE converted_rows AS
    SELECT *, kind || ':' || sku AS product_key,
           gross_amount / (SELECT rate FROM rates
             WHERE rate_date = table_date AND currency = customer_currency) AS gross,
           proceeds_amount / (SELECT rate FROM rates
             WHERE rate_date = table_date AND currency = proceeds_currency) AS proceeds
    FROM (
      SELECT report_id, sku, app_sku, apple_id, title, country, device, units,
             customer_currency, proceeds_currency, end_date, table_date,
             ${PRODUCT_KIND} AS kind,
             iif(${matchProductClass('download')}, units, 0) AS downloads,
             iif(${matchProductClass('update')}, units, 0) AS updates,
             iif(${matchProductClass('redownload')}, units, 0) AS redownloads,
             ${GROSS_AMOUNT} AS gross_amount,
             ${PROCEEDS_AMOUNT} AS proceeds_amount
      FROM (SELECT id, end_date, rate_date AS table_date FROM reports WHERE id IN (${ids}))
      CROSS JOIN report_rows ON report_id = id
    );

    INSERT OR IGNORE INTO apps (sku) SELECT DISTINCT app_sku FROM converted_rows;

    UPDATE reports SET (row_count, units) =
      (SELECT count(*), total(units) FROM report_rows WHERE report_id = reports.id)
    WHERE id IN (${ids});

    INSERT INTO report_totals
    SELECT report_id, app_sku, ${METRIC_SUMS},
           -total(downloads) FILTER (WHERE units < 0),
           -total(gross) FILTER (WHERE units < 0),
           -total(proceeds) FILTER (WHERE units < 0),
           total(updates), total(redownloads)
    FROM converted_rows GROUP BY report_id, app_sku;

    INSERT INTO breakdown_totals
    SELECT report_id, scope, 'app', scope, downloads, gross, proceeds
    FROM report_totals WHERE ${isReportTotal};
    ${Object.entries(BREAKDOWN_KEYS).map(insertAppBreakdown).join('')}

    INSERT INTO report_totals
    SELECT report_id, '', ${METRIC_SUMS},
           total(refunded_downloads), total(refunded_gross), total(refunded_proceeds),
           total(updates), total(redownloads)
    FROM report_totals WHERE ${isReportTotal} GROUP BY report_id;

    INSERT INTO breakdown_totals
    SELECT report_id, '', dimension, key, ${METRIC_SUMS}
    FROM breakdown_totals WHERE ${isBreakdownTotal} GROUP BY report_id, dimension, key;

    INSERT INTO unconverted_totals
    SELECT report_id, app_sku, 'gross', customer_currency, total(gross_amount)
    FROM converted_rows WHERE gross IS NULL AND gross_amount <> 0 GROUP BY 1, 2, 4
    UNION ALL
    SELECT report_id, app_sku, 'proceeds', proceeds_currency, total(proceeds_amount)
    FROM converted_rows WHERE proceeds IS NULL AND proceeds_amount <> 0 GROUP BY 1, 2, 4;

    -- With max(), SQLite takes the other columns from the newest row.
    INSERT INTO products
    SELECT product_key, app_sku, kind, iif(title = '', sku, title), apple_id, max(end_date)
    FROM converted_rows WHERE true GROUP BY product_key
    ON CONFLICT DO UPDATE SET title = excluded.title, last_date = excluded.last_date
    WHERE excluded.last_date >= last_date;

    DROP TABLE converted_rows;`;
}

/** Recomputes every derived row of the reports with the integer `reportIds`. */
export function rebuildTotals(connection, reportIds) {
  return connection.execAsync(buildScript(reportIds.join(', ')));
}
