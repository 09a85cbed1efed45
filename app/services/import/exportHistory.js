import { Deflate } from 'pako';

import { MAX_REPORT_BYTES } from '../../domain/reports/decodeReport';
import { formatExportFileName } from '../../domain/reports/fileName';
import { formatReportLines, REPORT_HEADER_LINE } from '../../domain/reports/formatSalesReport';
import { throwIfAborted } from '../../utils/async';
import { getProperties } from '../database/properties';
import { listReportRows, listStoredReports } from '../database/reports';

function createPart() {
  const part = { deflater: new Deflate({ gzip: true }), byteCount: 0 };
  appendBytes(part, new TextEncoder().encode(REPORT_HEADER_LINE));
  return part;
}

function appendBytes(part, bytes) {
  part.deflater.push(bytes);
  part.byteCount += bytes.length;
}

/**
 * Resolves to `{ name, bytes }` gzip files that hold every stored report. Each inflates to at most
 * `maxFileBytes`, so that Import accepts it. A report is never split between files.
 */
export async function exportHistory({
  database,
  today,
  signal,
  onProgress,
  maxFileBytes = MAX_REPORT_BYTES,
}) {
  const reports = await database.read(listStoredReports);
  const parts = [];
  for (const [index, report] of reports.entries()) {
    throwIfAborted(signal);
    const rows = await database.read((connection) => listReportRows(connection, report.id));
    const bytes = new TextEncoder().encode(formatReportLines({ ...report, rows }));
    if (parts.length === 0 || parts.at(-1).byteCount + bytes.length > maxFileBytes) {
      parts.push(createPart());
    }
    appendBytes(parts.at(-1), bytes);
    onProgress({ completedCount: index + 1, totalCount: reports.length });
  }

  const { vendorHash } = await database.read(getProperties);
  return parts.map(({ deflater }, partIndex) => {
    deflater.push(new Uint8Array(), true);
    const name = formatExportFileName({
      date: today,
      vendorHash,
      partIndex,
      partCount: parts.length,
    });
    return { name, bytes: deflater.result };
  });
}
