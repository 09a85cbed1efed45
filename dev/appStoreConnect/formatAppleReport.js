// Writes rows in Apple's current 28-column layout. It shares no code with the app's parser.

function formatAppleDate(date) {
  const [year, month, day] = date.split('-');
  return `${month}/${day}/${year}`;
}

const COLUMNS = {
  Provider: () => 'APPLE',
  'Provider Country': () => 'US',
  SKU: (row) => row.sku,
  Developer: () => 'Example Ltd',
  Title: (row) => row.title,
  Version: (row) => row.version,
  'Product Type Identifier': (row) => row.productType,
  Units: (row) => String(row.units),
  'Developer Proceeds': (row) => row.proceeds.toFixed(2).replace(/^0(?=\.[1-9])/, ''),
  'Begin Date': (row, report) => formatAppleDate(report.startDate),
  'End Date': (row, report) => formatAppleDate(report.endDate),
  'Customer Currency': (row) => row.customerCurrency,
  'Country Code': (row) => row.country,
  'Currency of Proceeds': (row) => row.proceedsCurrency,
  'Apple Identifier': (row) => row.appleId,
  'Customer Price': (row) => row.customerPrice.toFixed(2),
  'Promo Code': (row) => row.promoCode,
  'Parent Identifier': (row) => (row.appSku === row.sku ? '' : row.appSku),
  Subscription: (row) => row.subscription,
  Period: (row) => row.subscriptionPeriod,
  Category: () => 'Lifestyle',
  CMB: () => '',
  Device: (row) => row.device,
  'Supported Platforms': () => 'iOS',
  'Proceeds Reason': () => '',
  'Preserved Pricing': () => '',
  Client: () => '',
  'Order Type': () => '',
};

export function formatAppleReport(report) {
  const getters = Object.values(COLUMNS);
  const lines = report.rows.map((row) =>
    getters.map((getCell) => getCell(row, report) || ' ').join('\t'),
  );
  return `${[Object.keys(COLUMNS).join('\t'), ...lines].join('\n')}\n`;
}

/** Merges rows that differ only in units, as Apple's longer reports do. Refunds stay separate. */
export function mergeRows(rows) {
  const rowsByKey = new Map();
  for (const row of rows) {
    const key = Object.values({ ...row, units: Math.sign(row.units) }).join('\t');
    rowsByKey.set(key, { ...row, units: (rowsByKey.get(key)?.units ?? 0) + row.units });
  }
  return [...rowsByKey.values()];
}
