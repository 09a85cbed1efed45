import { parseSalesReport } from '../../app/domain/reports/parseSalesReport';

import { CLEAN_TEXT, getTable, joinTable, mapColumns, respellDates, saveAsCsv } from './reportText';

/** Returns the clean text with one column's cell on line 3 replaced. */
const replaceCell = (header, text) =>
  joinTable(mapColumns([header], (cell, rowIndex) => (rowIndex === 1 ? text : cell)));

test.each([
  ['subscriber', 'Event Date\tSubscriber ID\tUnits\tDeveloper Proceeds\tCustomer Price'],
  ['subscription', 'App Name\tCustomer Price\tDevice\tActive Standard Price Subscriptions'],
  ['subscription event', 'Event Date\tEvent\tApp Name\tQuantity'],
  ['pre-order', 'Provider\tSKU\tTitle\tBegin Date\tEnd Date\tOrdered'],
  ['financial', 'Start Date\tEnd Date\tVendor Identifier\tQuantity\tPartner Share'],
])('a %s report is named as such', async (name, header) => {
  await expect(parseSalesReport(`${header}\n`)).rejects.toThrow(`This is a ${name} report.`);
});

test.each([
  ['is empty', ' \n', 'The file is empty.'],
  ['is other text', 'Dear diary', 'This isn’t a Sales summary report'],
  ['has only a header', joinTable(getTable().slice(0, 1)), 'a header but no rows'],
  [
    'lacks a required column',
    CLEAN_TEXT.replace('Units', 'Count'),
    'Line 1: the header has no column for Units.',
  ],
  [
    'has a column twice',
    CLEAN_TEXT.replace('CMB', 'Units'),
    'Line 1: the header has two Units columns.',
  ],
  [
    'was sorted with its header',
    joinTable(getTable().reverse()),
    'Line 1: this row comes before the header.',
  ],
  [
    'holds two versions of one report',
    CLEAN_TEXT + replaceCell('Units', '-6'),
    'Line 7: this is another version of the report that starts on line 2.',
  ],
  ['is cut off in a row', CLEAN_TEXT.slice(0, -30), /^Line 5: the row has \d+ columns.*cut off/],
  [
    'has a row with a cell missing',
    CLEAN_TEXT.replace('\t-0.99\t ', '\t-0.99'),
    'Line 3: the row has 27 columns, but the header has 28.',
  ],
  [
    'has an unclosed quote',
    saveAsCsv(getTable()).replace('Pocket Tides', '"Pocket Tides'),
    'Line 2: a quotation mark is not closed.',
  ],
  ['has text for units', replaceCell('Units', 'n/a'), 'Line 3: Units “n/a” isn’t a number.'],
  ['has an empty amount', replaceCell('Customer Price', ''), 'Line 3: Customer Price is empty.'],
  [
    'has a number rounded to an exponent',
    replaceCell('Units', '1.23E+05'),
    'Line 3: Units “1.23E+05” was rounded by a spreadsheet',
  ],
  [
    'has an SKU rounded to an exponent',
    replaceCell('SKU', '1.23457E+11'),
    'Line 3: a spreadsheet rounded the SKU',
  ],
  [
    'mixes decimal separators',
    replaceCell('Developer Proceeds', '0,70'),
    'Line 3: Developer Proceeds “0,70” has another decimal separator',
  ],
  [
    'has an amount with no currency',
    replaceCell('Currency of Proceeds', ''),
    'Line 3: Developer Proceeds “.70” has no currency.',
  ],
  [
    'has a bad currency code',
    replaceCell('Customer Currency', 'Dollar'),
    'Line 3: “DOLLAR” isn’t a currency code.',
  ],
  ['has no SKU in a row', replaceCell('SKU', ''), 'Line 3: SKU is empty.'],
  [
    'has an impossible date',
    respellDates('02/30/2026'),
    'Line 2: Begin Date “02/30/2026” isn’t a date.',
  ],
  [
    'spans no report period',
    replaceCell('End Date', '10/07/2026'),
    'Line 3: 10/05/2026 to 10/07/2026 isn’t a day, week, month or year.',
  ],
  [
    'has a date that reads both ways',
    respellDates('05.10.2026'),
    'Line 2: the date “05.10.2026” is ambiguous',
  ],
  [
    'has a number that reads both ways',
    joinTable(
      mapColumns(['Units', 'Developer Proceeds', 'Customer Price'], () => '1,200').slice(0, 2),
    ),
    'Line 2: Units “1,200” is ambiguous',
  ],
])('a file that %s is refused with the cause', async (_, text, expectedMessage) => {
  await expect(parseSalesReport(text)).rejects.toThrow(expectedMessage);
});
