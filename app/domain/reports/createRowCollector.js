// The one row validator. It takes arrays of cells, however they were split.
import { formatQuantity } from '../../utils/formatNumbers';

import { REQUIRED_FIELDS } from './columns';
import { readHeader, resolveDateRanges } from './layout';
import { mergeGroups } from './mergeGroups';
import { EXPONENT_PATTERN, resolveNumbers } from './numbers';
import { createLineError, quoteCell, ReportFileError } from './ReportFileError';

const CURRENCY_PATTERN = /^[A-Z]{3}$/;
const NON_ZERO_PATTERN = /[1-9]/;
const TOTAL_LABEL_PATTERN = /^\s*(grand )?(totals?|sum):?\s*$/i;

function isBlank(cell) {
  return cell.trim() === '';
}

/** Sorting a whole sheet moves its header down among the rows, and those above it are not titles. */
function assertIsTitle(cells, lineNumber) {
  if (cells.filter((cell) => !isBlank(cell)).length < REQUIRED_FIELDS.length) return;
  throw createLineError(
    lineNumber,
    'this row comes before the header. Move the header to the top.',
  );
}

function assertCellCount(cells, header, lineNumber, isLastLine) {
  const { columnCount, lastFieldIndex } = header;
  // An editor that trims trailing whitespace removes Apple's blank last cells, and only those.
  const isTrimmed = cells.length > lastFieldIndex && !isBlank(cells.at(-1)) && !isLastLine;
  const isValid = cells.length < columnCount ? isTrimmed : cells.slice(columnCount).every(isBlank);
  if (isValid) return;
  const hint = isLastLine && cells.length < columnCount ? ' The file looks cut off.' : '';
  throw createLineError(
    lineNumber,
    `the row has ${formatQuantity(cells.length, 'column')}, but the header has ${columnCount}.${hint}`,
  );
}

/** Numbers stay text here, because their spelling is known only at the end of the file. */
function readRow(cells, indexes) {
  const sku = cells[indexes.sku].trim();
  return {
    sku,
    appSku: cells[indexes.parentSku]?.trim() || sku,
    appleId: cells[indexes.appleId]?.trim() ?? '',
    title: cells[indexes.title]?.trim() ?? '',
    version: cells[indexes.version]?.trim() ?? '',
    productType: cells[indexes.productType].trim().toUpperCase(),
    units: cells[indexes.units].trim(),
    proceeds: cells[indexes.proceeds].trim(),
    proceedsCurrency: cells[indexes.proceedsCurrency].trim().toUpperCase(),
    customerPrice: cells[indexes.customerPrice].trim(),
    customerCurrency: cells[indexes.customerCurrency].trim().toUpperCase(),
    country: cells[indexes.country]?.trim().toUpperCase() ?? '',
    device: cells[indexes.device]?.trim() ?? '',
    promoCode: cells[indexes.promoCode]?.trim() ?? '',
    subscription: cells[indexes.subscription]?.trim() ?? '',
    subscriptionPeriod: cells[indexes.subscriptionPeriod]?.trim() ?? '',
  };
}

/** Pass each line's cells to `addRecord`, then call `finish` for `{ startDate, endDate, rows }[]`. */
export function createRowCollector(fileName) {
  let header = null;
  // A group holds the rows that share one header row and one pair of date cells.
  const groups = [];
  let groupsByDates = new Map();
  let group = null;
  const numberOccurrences = new Map();
  const validCurrencies = new Set();

  function selectGroup(startText, endText, lineNumber) {
    if (group?.startText === startText && group.endText === endText) return;
    const datesKey = `${startText}\t${endText}`;
    if (!groupsByDates.has(datesKey)) {
      groups.push({ startText, endText, lineNumber, rows: [] });
      groupsByDates.set(datesKey, groups.at(-1));
    }
    group = groupsByDates.get(datesKey);
  }

  function addAmount(text, currency, lineNumber, column) {
    if (!numberOccurrences.has(text)) numberOccurrences.set(text, { lineNumber, column });
    if (validCurrencies.has(currency)) return;
    if (CURRENCY_PATTERN.test(currency)) {
      validCurrencies.add(currency);
    } else if (currency !== '') {
      throw createLineError(lineNumber, `${quoteCell(currency)} isn’t a currency code.`);
    } else if (NON_ZERO_PATTERN.test(text)) {
      throw createLineError(lineNumber, `${column} ${quoteCell(text)} has no currency.`);
    }
  }

  function validateRow(row, lineNumber) {
    if (row.sku === '') throw createLineError(lineNumber, 'SKU is empty.');
    if (row.productType === '')
      throw createLineError(lineNumber, 'Product Type Identifier is empty.');
    if (EXPONENT_PATTERN.test(row.appSku)) {
      throw createLineError(lineNumber, `a spreadsheet rounded the SKU to ${row.appSku}.`);
    }
    if (!numberOccurrences.has(row.units))
      numberOccurrences.set(row.units, { lineNumber, column: 'Units' });
    addAmount(row.proceeds, row.proceedsCurrency, lineNumber, 'Developer Proceeds');
    addAmount(row.customerPrice, row.customerCurrency, lineNumber, 'Customer Price');
  }

  /** Consumes a blank line, a title or a header. Returns false for anything else. */
  function consumeNonRow(cells, lineNumber) {
    if (cells.every(isBlank)) return true;
    const nextHeader = readHeader(cells, lineNumber);
    if (nextHeader) {
      header = nextHeader;
      groupsByDates = new Map();
      group = null;
      return true;
    }
    if (header) return false;
    assertIsTitle(cells, lineNumber);
    return true;
  }

  function addRecord(cells, lineNumber, isLastLine) {
    // Nearly every line has a digit in its Units cell, and so needs no further look to be a row.
    const hasUnits = header && /\d/.test(cells[header.indexes.units] ?? '');
    if (!hasUnits && consumeNonRow(cells, lineNumber)) return;
    if (cells.length !== header.columnCount) assertCellCount(cells, header, lineNumber, isLastLine);

    const { indexes } = header;
    const row = readRow(cells, indexes);
    if (row.productType === '' && cells.some((cell) => TOTAL_LABEL_PATTERN.test(cell))) return;
    selectGroup(cells[indexes.startDate].trim(), cells[indexes.endDate].trim(), lineNumber);
    // An export marks a report with no sales by one row with no SKU and zero units.
    if (row.sku === '' && row.units === '0') return;
    validateRow(row, lineNumber);
    group.rows.push(row);
  }

  function finish() {
    if (groups.length === 0) throw new ReportFileError('The file has a header but no rows.');
    const values = resolveNumbers(numberOccurrences);
    const ranges = resolveDateRanges(groups, fileName);
    for (const { rows } of groups) {
      rows.forEach((row) => {
        row.units = values.get(row.units);
        row.proceeds = values.get(row.proceeds);
        row.customerPrice = values.get(row.customerPrice);
      });
    }
    return mergeGroups(groups, ranges);
  }

  return { addRecord, finish };
}
