import { hashVendorNumber } from '../../domain/credential';
import { getReportCalendar } from '../../domain/reportCalendar';
import { assertReportSize, decodeReport } from '../../domain/reports/decodeReport';
import { isOtherVendorExport, parseReportFileName } from '../../domain/reports/fileName';
import { parseSalesReport } from '../../domain/reports/parseSalesReport';
import { ReportFileError } from '../../domain/reports/ReportFileError';
import { restoreNumericSkus } from '../../domain/reports/restoreNumericSkus';
import { formatDate } from '../../utils/formatDates';
import { listApps } from '../database/apps';
import { getProperties } from '../database/properties';

function assertSameVendor(fileName, vendorHash) {
  const { vendorNumber } = parseReportFileName(fileName);
  if (vendorNumber && hashVendorNumber(vendorNumber) !== vendorHash) {
    throw new ReportFileError(
      `This report is for vendor ${vendorNumber}, which isn’t the connected account.`,
    );
  }
  if (isOtherVendorExport(fileName, vendorHash)) {
    throw new ReportFileError('This history was exported from another vendor’s account.');
  }
}

/** Parses a picked `{ name, size, readBytes }` file for `database`, or throws ReportFileError. */
export async function readReportFile(file, { database, signal }) {
  // The demo database has no vendor, and accepts any.
  const { vendorHash } = await database.read(getProperties);
  if (vendorHash) assertSameVendor(file.name, vendorHash);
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
  const apps = await database.read(listApps);
  return restoreNumericSkus(
    reports,
    apps.map((app) => app.sku),
  );
}
