import { getMonthRange } from '../../app/domain/dates';
import { parseSalesReport } from '../../app/domain/reports/parseSalesReport';
import { formatAppleReport } from '../../dev/appStoreConnect/formatAppleReport';
import { createDailyReport, createRow } from '../support/reportData';

import {
  CLEAN_REPORT,
  CLEAN_TEXT,
  FILE_NAME,
  getTable,
  joinTable,
  mapColumns,
  respellDates,
  saveAsCsv,
} from './reportText';

const NUMBER_HEADERS = ['Units', 'Developer Proceeds', 'Customer Price'];
const [HEADER_LINE, ...ROW_LINES] = CLEAN_TEXT.slice(0, -1).split('\n');

const formatNumbers = (locale, options) =>
  mapColumns(NUMBER_HEADERS, (cell) =>
    Number(cell)
      .toLocaleString('en', options)
      .replace(/[.,]/g, (mark) => (locale === 'de' ? { '.': ',', ',': '.' }[mark] : mark)),
  );

describe('a file as people save it gives the clean result', () => {
  test.each([
    ['as Apple sends it', CLEAN_TEXT],
    ['with CRLF line ends', CLEAN_TEXT.replaceAll('\n', '\r\n')],
    ['with CR line ends', CLEAN_TEXT.replaceAll('\n', '\r')],
    ['with no final line break', CLEAN_TEXT.slice(0, -1)],
    ['with trailing whitespace trimmed', CLEAN_TEXT.replace(/[ \t]+$/gm, '')],
    ['with commas and quotes', saveAsCsv(getTable())],
    ['with semicolons', saveAsCsv(getTable(), { delimiter: ';' })],
    ['with tabs and every cell quoted', saveAsCsv(getTable(), { delimiter: '\t', quotes: true })],
    [
      'with tabs and one title quoted',
      CLEAN_TEXT.replace('"Inkwell" Notes, Café', '"""Inkwell"" Notes, Café"'),
    ],
    [
      'with decimal commas',
      saveAsCsv(formatNumbers('de', { useGrouping: false }), { delimiter: ';' }),
    ],
    ['with decimal commas and thousands dots', saveAsCsv(formatNumbers('de'), { delimiter: ';' })],
    ['with thousands commas', saveAsCsv(formatNumbers('en'))],
    [
      'with negative numbers in parentheses',
      joinTable(mapColumns(NUMBER_HEADERS, (cell) => cell.replace(/^-(.*)/, '($1)'))),
    ],
    ['with reordered columns', joinTable(getTable().map((cells) => cells.reverse()))],
    ['with an upper-case header', CLEAN_TEXT.replace(HEADER_LINE, HEADER_LINE.toUpperCase())],
    [
      'with lower-case codes',
      joinTable(
        mapColumns(['Product Type Identifier', 'Customer Currency'], (cell) => cell.toLowerCase()),
      ),
    ],
    ['with empty rows', CLEAN_TEXT.replaceAll('\n', '\n\n\t\t\n')],
    ['with a title above the header', `Sales for 5 October 2026\n\n${CLEAN_TEXT}`],
    [
      'with a repeated header',
      [HEADER_LINE, ROW_LINES[0], HEADER_LINE, ...ROW_LINES.slice(1), ''].join('\n'),
    ],
    ['with a total row', `${CLEAN_TEXT}Total${'\t'.repeat(7)}1197${'\t'.repeat(20)}\n`],
    ['pasted twice into one file', CLEAN_TEXT + CLEAN_TEXT],
    [
      'pasted twice in two row orders',
      CLEAN_TEXT + [HEADER_LINE, ...[...ROW_LINES].reverse(), ''].join('\n'),
    ],
    [
      'with the per-unit proceeds header',
      CLEAN_TEXT.replace('Developer Proceeds', 'Developer Proceeds (per unit)'),
    ],
  ])('%s', async (_, text) => {
    expect(await parseSalesReport(text)).toEqual([CLEAN_REPORT]);
  });

  test.each([
    '2026-10-05',
    '2026/10/05',
    '20261005',
    '2026-10-05 00:00:00',
    '5 Oct 2026',
    '05-Oct-26',
    'October 5, 2026',
    '46300',
  ])('with the date spelled %s', async (dateText) => {
    expect(await parseSalesReport(respellDates(dateText))).toEqual([CLEAN_REPORT]);
  });

  test.each(['10/5/26', '5/10/2026', '05.10.2026', '05/10/2026', '2026-05-10', '10-May-26'])(
    'with the date spelled %s and Apple’s file name',
    async (dateText) => {
      expect(await parseSalesReport(respellDates(dateText), { fileName: FILE_NAME })).toEqual([
        CLEAN_REPORT,
      ]);
    },
  );
});

test('a day above 12 settles the date order for the whole file', async () => {
  const table = mapColumns(['Begin Date', 'End Date'], (_, rowIndex) =>
    rowIndex === 0 ? '13/10/2026' : '05/10/2026',
  );
  const reports = await parseSalesReport(joinTable(table));
  expect(reports.map((report) => report.startDate)).toEqual(['2026-10-13', '2026-10-05']);
});

test('the length of a week settles the date order', async () => {
  const table = mapColumns(['Begin Date', 'End Date'], () => '05/10/2026');
  table.slice(1).forEach((cells) => (cells[10] = '11/10/2026'));
  expect(await parseSalesReport(joinTable(table))).toMatchObject([
    { startDate: '2026-10-05', endDate: '2026-10-11' },
  ]);
});

test('several reports in one file are split by their dates', async () => {
  const reports = [
    createDailyReport('2026-10-05', {}),
    { ...getMonthRange('2026-09-01'), rows: [createRow()] },
  ];
  expect(await parseSalesReport(reports.map(formatAppleReport).join(''))).toEqual(reports);
});

test('a 20-column layout has no device', async () => {
  const [report] = await parseSalesReport(joinTable(getTable().map((cells) => cells.slice(0, 20))));
  expect(report.rows).toEqual(CLEAN_REPORT.rows.map((row) => ({ ...row, device: '' })));
});

test('the column names from before September 2010 are read', async () => {
  const text = respellDates('20100105')
    .replace('SKU', 'Vendor Identifier')
    .replace('Title', 'Title / Episode / Season')
    .replace('Developer Proceeds', 'Royalty Price')
    .replace('Currency of Proceeds', 'Royalty Currency');
  expect(await parseSalesReport(text)).toEqual([
    { ...CLEAN_REPORT, startDate: '2010-01-05', endDate: '2010-01-05' },
  ]);
});

test('a title with one quotation mark does not merge rows', async () => {
  const report = createDailyReport('2026-10-05', { title: '"Best App' }, { title: '12" Ruler' });
  expect(await parseSalesReport(formatAppleReport(report))).toEqual([report]);
});

test('a row belongs to its trimmed Parent Identifier', async () => {
  const [report] = await parseSalesReport(
    joinTable(mapColumns(['Parent Identifier'], () => ' INKWELL ')),
  );
  expect(report.rows[0].appSku).toBe('INKWELL');
});

test('quoted line breaks survive the batches of a large file', async () => {
  const [header, cells] = mapColumns(['Title'], () => 'Two\nlines');
  const [report] = await parseSalesReport(saveAsCsv([header, ...Array(9000).fill(cells)]));
  expect(report.rows.filter((row) => row.title === 'Two\nlines')).toHaveLength(9000);
});
