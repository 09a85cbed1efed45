const NUMERIC_PATTERN = /^\d{1,15}(\.\d+)?$/;

/**
 * A spreadsheet saves the SKU 001 as 1, which would make a second app. This gives each unknown
 * numeric SKU the spelling of the known app with the same number.
 */
export function restoreNumericSkus(reports, knownSkus) {
  const skusByNumber = new Map(
    knownSkus.filter((sku) => NUMERIC_PATTERN.test(sku)).map((sku) => [Number(sku), sku]),
  );
  if (skusByNumber.size === 0) return reports;

  const restoreSku = (sku) =>
    NUMERIC_PATTERN.test(sku) && !knownSkus.includes(sku)
      ? (skusByNumber.get(Number(sku)) ?? sku)
      : sku;
  const restoreRow = (row) => {
    const appSku = restoreSku(row.appSku);
    return { ...row, appSku, sku: row.sku === row.appSku ? appSku : row.sku };
  };
  return reports.map((report) => ({ ...report, rows: report.rows.map(restoreRow) }));
}
