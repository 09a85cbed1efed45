// A preview keeps no rows. Confirming parses each file again, so memory holds one file at a time.
import { summarizeReport } from '../../domain/importPreview';
import { ReportFileError } from '../../domain/reports/ReportFileError';
import { yieldToEventLoop } from '../../utils/async';
import { listApiRangeKeys, saveReports } from '../database/reports';

import { readReportFile } from './readReportFile';

/** Resolves to one `{ file, reports, errorMessage }` for each of `files`. Stores nothing. */
export async function previewFiles({ database, files, signal, onProgress }) {
  const apiRangeKeys = await database.read(listApiRangeKeys);
  const filePreviews = [];
  for (const file of files) {
    await yieldToEventLoop(signal);
    try {
      const reports = await readReportFile(file, { database, signal });
      const summaries = reports.map((report) => summarizeReport(report, apiRangeKeys));
      filePreviews.push({ file, reports: summaries, errorMessage: null });
    } catch (error) {
      if (!(error instanceof ReportFileError)) throw error;
      filePreviews.push({ file, reports: [], errorMessage: error.message });
    }
    onProgress({ completedCount: filePreviews.length, totalCount: files.length });
  }
  return filePreviews;
}

/**
 * Stores each file in its own transaction, and resolves to `{ importedCount, failures }`. If
 * `signal` aborts, the file in progress rolls back and the earlier ones stay.
 */
export async function importFiles({ database, files, signal, onProgress }) {
  const yieldOrAbort = () => yieldToEventLoop(signal);
  const failures = [];
  let importedCount = 0;
  for (const file of files) {
    try {
      await yieldOrAbort();
      const reports = await readReportFile(file, { database, signal });
      await database.write(
        (connection) =>
          saveReports(connection, reports, { source: 'import', onBatchEnd: yieldOrAbort }),
        signal,
      );
      importedCount += 1;
    } catch (error) {
      if (signal?.aborted) break;
      const errorMessage =
        error instanceof ReportFileError
          ? error.message
          : 'The file couldn’t be saved. Free up some storage and try again.';
      failures.push({ file, reports: [], errorMessage });
    }
    onProgress({ completedCount: importedCount + failures.length, totalCount: files.length });
  }
  return { importedCount, failures };
}
