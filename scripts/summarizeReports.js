import { max, min, sort } from 'd3-array';
import { Decimal } from 'decimal.js';

import { PRODUCT_TYPES } from '../app/domain/productTypes';

/** Sums units × |amount| by currency in exact decimals. Currencies that sum to zero are left out. */
function sumByCurrency(rows, amountField, currencyField) {
  const totals = new Map();
  for (const row of rows) {
    const amount = new Decimal(row[amountField]).abs().times(row.units);
    totals.set(row[currencyField], amount.plus(totals.get(row[currencyField]) ?? 0));
  }
  return Object.fromEntries(
    sort(totals, ([currency]) => currency)
      .filter(([, total]) => !total.isZero())
      .map(([currency, total]) => [currency, total.toNumber()]),
  );
}

function sumProceeds(rows) {
  return sumByCurrency(rows, 'proceeds', 'proceedsCurrency');
}

/** Totals parsed reports in their source currencies, independently of the app's SQL. */
export function summarizeReports(reports) {
  const rows = reports.flatMap((report) => report.rows);
  const appSkus = sort(new Set(rows.map((row) => row.appSku)));
  return {
    rowCount: rows.length,
    startDate: min(reports, (report) => report.startDate),
    endDate: max(reports, (report) => report.endDate),
    downloadCount: rows
      .filter((row) => PRODUCT_TYPES.download.includes(row.productType))
      .reduce((total, row) => total.plus(row.units), new Decimal(0))
      .toNumber(),
    grossByCurrency: sumByCurrency(rows, 'customerPrice', 'customerCurrency'),
    proceedsByCurrency: sumProceeds(rows),
    proceedsByAppSku: Object.fromEntries(
      appSkus
        .map((appSku) => [appSku, sumProceeds(rows.filter((row) => row.appSku === appSku))])
        .filter(([, totals]) => Object.keys(totals).length > 0),
    ),
  };
}
