import { createRowCollector } from './createRowCollector';
import { splitRecords } from './splitRecords';

/**
 * Parses the text of one or more Summary Sales Reports into `{ startDate, endDate, rows }[]`.
 * Throws ReportFileError for the whole file if any line is invalid. `fileName` settles the order
 * of day and month where the dates do not.
 */
export async function parseSalesReport(text, { fileName = '', signal } = {}) {
  const collector = createRowCollector(fileName);
  await splitRecords(text, collector.addRecord, signal);
  return collector.finish();
}
