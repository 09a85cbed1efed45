// Writes reports as the tab-separated text that `parseSalesReport` reads.
import { COLUMN_HEADERS } from './columns';

const FIELDS = Object.keys(COLUMN_HEADERS);
const NO_SALES_ROW = { title: 'No sales', units: 0, proceeds: 0, customerPrice: 0 };
const FORMULA_START_PATTERN = /^[=+\-@]/;

export const REPORT_HEADER_LINE = `${FIELDS.map((field) => COLUMN_HEADERS[field][0]).join('\t')}\n`;

function formatCell(value = '') {
  if (typeof value === 'number') return String(value);
  const text = value.replace(/[\t\r\n]/g, ' ');
  // A leading space keeps a spreadsheet from running the cell as a formula. The parser trims it.
  return FORMULA_START_PATTERN.test(text) ? ` ${text}` : text;
}

/** Returns the lines of one report, without the header. A report with no rows gets a marker row. */
export function formatReportLines({ startDate, endDate, rows }) {
  return (rows.length > 0 ? rows : [NO_SALES_ROW])
    .map((row) => {
      const parentSku = row.appSku === row.sku ? '' : row.appSku;
      const record = { ...row, startDate, endDate, parentSku };
      return `${FIELDS.map((field) => formatCell(record[field])).join('\t')}\n`;
    })
    .join('');
}
