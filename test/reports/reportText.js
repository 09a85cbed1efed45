import Papa from 'papaparse';

import { formatAppleReport } from '../../dev/appStoreConnect/formatAppleReport';
import { createDailyReport } from '../support/reportData';

export const FILE_NAME = 'S_D_80012345_20261005.txt';

export const CLEAN_REPORT = createDailyReport(
  '2026-10-05',
  { units: 1200, customerPrice: 0.99 },
  { units: -5, customerPrice: -0.99 },
  {
    sku: 'INKWELL',
    title: '"Inkwell" Notes, Café',
    proceeds: 0,
    proceedsCurrency: '',
    customerPrice: 0,
  },
  {
    sku: 'inkwell.pro',
    appSku: 'INKWELL',
    productType: 'IAY',
    proceeds: 69300,
    proceedsCurrency: 'VND',
    customerPrice: 99000,
    customerCurrency: 'VND',
  },
);

export const CLEAN_TEXT = formatAppleReport(CLEAN_REPORT);

/** Returns the clean report as rows of cells, the header first. */
export function getTable() {
  return CLEAN_TEXT.slice(0, -1)
    .split('\n')
    .map((line) => line.split('\t'));
}

export function joinTable(table) {
  return `${table.map((cells) => cells.join('\t')).join('\n')}\n`;
}

export function saveAsCsv(table, options) {
  return `${Papa.unparse(table, options)}\r\n`;
}

/** Returns the clean table with `transform(cell, rowIndex)` applied to the data of the named columns. */
export function mapColumns(headers, transform) {
  const [headerCells, ...rows] = getTable();
  const mapCells = (cells, rowIndex) =>
    cells.map((cell, index) =>
      headers.includes(headerCells[index]) ? transform(cell, rowIndex) : cell,
    );
  return [headerCells, ...rows.map(mapCells)];
}

export function respellDates(text) {
  return joinTable(mapColumns(['Begin Date', 'End Date'], () => text));
}
