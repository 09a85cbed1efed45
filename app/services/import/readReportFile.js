import { hashVendorNumber } from '../../domain/credential';
import { getReportCalendar } from '../../domain/reportCalendar';
import { assertReportSize, decodeReport } from '../../domain/reports/decodeReport';
import { parseReportFileName } from '../../domain/reports/fileName';
import { parseSalesReport } from '../../domain/reports/parseSalesReport';
import { ReportFileError } from '../../domain/reports/ReportFileError';
import { formatDate } from '../../utils/formatDates';

/**
 * Parses a picked `{ name, size, readBytes }` file, or throws ReportFileError. `vendorHash` is that
 * of the target database; the demo database has none and accepts any vendor.
 */
export async function readReportFile(file, { vendorHash, signal }) {
  const { vendorNumber } = parseReportFileName(file.name);
  if (vendorHash && vendorNumber && hashVendorNumber(vendorNumber) !== vendorHash) {
    throw new ReportFileError(
      `This report is for vendor ${vendorNumber}, which isn’t the connected account.`,
    );
  }
  assertReportSize(file.size);
  const bytes = await file.readBytes().catch(() => {
    throw new ReportFileError('The file couldn’t be opened. Choose it again.');
  });
  const text = await decodeReport(bytes, { signal });
  const reports = await parseSalesReport(text, { fileName: file.name, signal });

  const { yesterday } = getReportCalendar(Date.now());
  const futureReport = reports.find((report) => report.endDate > yesterday);
  if (futureReport) {
    throw new ReportFileError(
      `The report runs to ${formatDate(futureReport.endDate)}, which isn’t over yet. Check the dates in the file.`,
    );
  }
  return reports;
}
