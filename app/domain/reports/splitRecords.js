import Papa from 'papaparse';

import { yieldToEventLoop } from '../../utils/async';

import { detectDelimiter } from './layout';
import { createLineError } from './ReportFileError';

const BATCH_LENGTH = 256 * 1024;
const QUOTED_CELL_PATTERN = /^"((?:[^"]|"")*)"\s*$/;

function unquoteCell(cell) {
  return QUOTED_CELL_PATTERN.exec(cell)?.[1].replaceAll('""', '"') ?? cell;
}

// Apple does not quote, so a title such as `"Best" App` must not open a quoted cell. A spreadsheet
// that saves tab-separated text does quote such a title as a whole.
function splitTabSeparated(batch) {
  const records = batch.split('\n').map((line) => {
    const cells = line.split('\t');
    return line.includes('"') ? cells.map(unquoteCell) : cells;
  });
  return { records };
}

function splitQuoted(batch, delimiter) {
  const { data, errors } = Papa.parse(batch, { delimiter, newline: '\n' });
  return { records: data, errorIndex: errors[0]?.row };
}

/** Returns the index of the line break that ends the batch at `startIndex`, outside any quotes. */
function findBatchEnd(text, startIndex, isQuoteAware) {
  const findLineEnd = (index) => {
    const lineEnd = text.indexOf('\n', index);
    return lineEnd === -1 ? text.length : lineEnd;
  };
  const endIndex = findLineEnd(startIndex + BATCH_LENGTH);
  const isInsideQuotes =
    isQuoteAware && text.slice(startIndex, endIndex).split('"').length % 2 === 0;
  return isInsideQuotes ? findLineEnd(text.indexOf('"', endIndex) + 1 || text.length) : endIndex;
}

/** Calls `onRecord(cells, lineNumber, isLastLine)` for each line, yielding between batches. */
export async function splitRecords(rawText, onRecord, signal) {
  const text = rawText.includes('\r') ? rawText.replace(/\r+\n|\r/g, '\n') : rawText;
  const { delimiter, isQuoted } = detectDelimiter(text);
  const isQuoteAware = delimiter !== '\t' || isQuoted;

  let firstLineNumber = 1;
  for (let startIndex = 0; startIndex < text.length;) {
    if (startIndex > 0) await yieldToEventLoop(signal);
    const endIndex = findBatchEnd(text, startIndex, isQuoteAware);
    const batch = text.slice(startIndex, endIndex);
    const { records, errorIndex } = isQuoteAware
      ? splitQuoted(batch, delimiter)
      : splitTabSeparated(batch);
    if (errorIndex !== undefined) {
      throw createLineError(firstLineNumber + errorIndex, 'a quotation mark is not closed.');
    }
    const lastLineIndex = endIndex === text.length ? records.length - 1 : -1;
    records.forEach((cells, index) =>
      onRecord(cells, firstLineNumber + index, index === lastLineIndex),
    );
    firstLineNumber += records.length;
    startIndex = endIndex + 1;
  }
}
