// Recognises how a report file is laid out: its delimiter, its header and its date spelling.
import { greatest } from 'd3-array';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import Papa from 'papaparse';

import { addDays, getDayRange, getRangeKey } from '../dates';
import { getReportFrequency } from '../reportCalendar';

import { COLUMN_HEADERS, OTHER_REPORT_TYPES, REQUIRED_FIELDS } from './columns';
import { parseReportFileName } from './fileName';
import { createLineError, quoteCell, ReportFileError } from './ReportFileError';

const DELIMITERS = ['\t', ',', ';', '|'];
const HEADER_SEARCH_LENGTH = 20_000;
const MIN_KNOWN_HEADER_COUNT = 4;
const FIRST_APP_STORE_YEAR = 2008;
// date-fns resolves a two-digit year to within 50 years of this date.
const REFERENCE_DATE = new Date(2050, 0, 1);

const APPLE_DATE_PATTERN = /^\d{2}\/\d{2}\/\d{4}$/;
const TIME_SUFFIX_PATTERN = /[T ]\d{1,2}:\d{2}.*$/;
const SPREADSHEET_SERIAL_PATTERN = /^[3-6]\d{4}$/;
const SPREADSHEET_EPOCH_DATE = '1899-12-30';
// date-fns formats, applied after separators are replaced by spaces.
const UNAMBIGUOUS_FORMATS = ['yyyy M d', 'yyyyMMdd', 'd MMMM yy', 'd MMMM yyyy', 'MMMM d yyyy'];
const MONTH_FIRST_FORMATS = ['M d yy', 'M d yyyy', ...UNAMBIGUOUS_FORMATS];
const DAY_FIRST_FORMATS = ['d M yy', 'd M yyyy', ...UNAMBIGUOUS_FORMATS];

function normalizeHeader(header) {
  return header.toLowerCase().replace(/[^a-z]/g, '');
}

const FIELD_BY_HEADER = new Map(
  Object.entries(COLUMN_HEADERS).flatMap(([field, headers]) =>
    headers.map((header) => [normalizeHeader(header), field]),
  ),
);

/**
 * Returns the column index of each field if `cells` is a header row, else null. Throws if it is
 * the header of another report type or lacks a required column.
 */
export function readHeader(cells, lineNumber) {
  const headers = cells.map(normalizeHeader);
  const fields = headers.map((header) => FIELD_BY_HEADER.get(header));
  const missingFields = REQUIRED_FIELDS.filter((field) => !fields.includes(field));

  const otherType = OTHER_REPORT_TYPES.find(({ header }) =>
    headers.includes(normalizeHeader(header)),
  );
  if (otherType && missingFields.length > 0 && cells.length >= MIN_KNOWN_HEADER_COUNT) {
    throw new ReportFileError(
      `This is a ${otherType.name} report. Choose a Sales summary report instead.`,
    );
  }
  if (fields.filter(Boolean).length < MIN_KNOWN_HEADER_COUNT) return null;
  if (missingFields.length > 0) {
    const names = missingFields.map((field) => COLUMN_HEADERS[field][0]).join(', ');
    throw createLineError(lineNumber, `the header has no column for ${names}.`);
  }
  const repeatedField = fields.find((field, index) => field && fields.indexOf(field) !== index);
  if (repeatedField) {
    const name = COLUMN_HEADERS[repeatedField][0];
    throw createLineError(lineNumber, `the header has two ${name} columns.`);
  }
  return {
    columnCount: headers.findLastIndex(Boolean) + 1,
    lastFieldIndex: fields.findLastIndex(Boolean),
    indexes: Object.fromEntries(
      Object.keys(COLUMN_HEADERS).map((field) => [field, fields.indexOf(field)]),
    ),
  };
}

/** Finds the header row, below any title lines, and returns its delimiter and whether it is quoted. */
export function detectDelimiter(text) {
  const lines = text.slice(0, HEADER_SEARCH_LENGTH).split('\n');
  for (const [index, line] of lines.entries()) {
    const delimiter = greatest(DELIMITERS, (candidate) => line.split(candidate).length);
    const [cells = []] = Papa.parse(line, { delimiter }).data;
    if (readHeader(cells, index + 1)) return { delimiter, isQuoted: line.includes('"') };
  }
  throw new ReportFileError(
    text.trim() === ''
      ? 'The file is empty.'
      : 'This isn’t a Sales summary report: it has no header row with SKU, Units and Developer Proceeds.',
  );
}

function parseDate(text, formats) {
  if (SPREADSHEET_SERIAL_PATTERN.test(text)) {
    return addDays(SPREADSHEET_EPOCH_DATE, Number(text));
  }
  const words = text
    .replace(TIME_SUFFIX_PATTERN, '')
    .replace(/[-/., ]+/g, ' ')
    .trim();
  for (const format of formats) {
    const date = parse(words, format, REFERENCE_DATE);
    if (isValid(date) && date.getFullYear() >= FIRST_APP_STORE_YEAR) {
      return formatISO(date, { representation: 'date' });
    }
  }
  return null;
}

/** Reads every group's dates with `formats`. Returns the ranges, or the first error. */
function readDateRanges(groups, formats) {
  const ranges = [];
  for (const { startText, endText, lineNumber } of groups) {
    const startDate = parseDate(startText, formats);
    const endDate = endText === startText ? startDate : parseDate(endText, formats);
    if (!startDate || !endDate) {
      const [column, text] = startDate ? ['End Date', endText] : ['Begin Date', startText];
      return { error: createLineError(lineNumber, `${column} ${quoteCell(text)} isn’t a date.`) };
    }
    if (!getReportFrequency({ startDate, endDate })) {
      const problem = `${startText} to ${endText} isn’t a day, week, month or year.`;
      return { error: createLineError(lineNumber, problem) };
    }
    ranges.push({ startDate, endDate });
  }
  return { ranges };
}

/**
 * One order of day and month applies to the whole file. It is settled by the dates themselves, then
 * by the file name's `dateDigits`, then by Apple's own spelling, MM/DD/YYYY. Otherwise it throws.
 */
function chooseDateOrder(groups, dateDigits) {
  const monthFirst = readDateRanges(groups, MONTH_FIRST_FORMATS);
  const dayFirst = readDateRanges(groups, DAY_FIRST_FORMATS);
  if (monthFirst.error && dayFirst.error) throw monthFirst.error;
  if (monthFirst.error || dayFirst.error) return monthFirst.ranges ?? dayFirst.ranges;

  const ambiguousGroup = groups.find(
    (_, index) => getRangeKey(monthFirst.ranges[index]) !== getRangeKey(dayFirst.ranges[index]),
  );
  if (!ambiguousGroup) return monthFirst.ranges;

  const namedReading = [monthFirst, dayFirst].find(({ ranges }) =>
    ranges.some(({ endDate }) => endDate.replaceAll('-', '') === dateDigits),
  );
  if (namedReading) return namedReading.ranges;
  if (APPLE_DATE_PATTERN.test(ambiguousGroup.startText)) return monthFirst.ranges;
  throw createLineError(
    ambiguousGroup.lineNumber,
    `the date ${quoteCell(ambiguousGroup.startText)} is ambiguous: it could be day or month first. Keep Apple’s file name, or choose the report as Apple sent it.`,
  );
}

/** Returns the date range of each `{ startText, endText, lineNumber }` in `groups`. */
export function resolveDateRanges(groups, fileName) {
  const { dateDigits } = parseReportFileName(fileName);
  const ranges = chooseDateOrder(groups, dateDigits);

  // A day-first spreadsheet takes Apple's 10/05/2026 for 10 May, and may save that in any spelling.
  const [year, month, day] = ranges[0].startDate.split('-');
  const isSwapped =
    dateDigits === year + day + month &&
    ranges.every((range) => getRangeKey(range) === getRangeKey(getDayRange(ranges[0].startDate)));
  return isSwapped ? ranges.map(() => getDayRange(`${year}-${day}-${month}`)) : ranges;
}
