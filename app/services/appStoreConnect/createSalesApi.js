import { getDayRange, getRangeKey, getYearRange } from '../../domain/dates';
import { decodeReport } from '../../domain/reports/decodeReport';
import { parseSalesReport } from '../../domain/reports/parseSalesReport';
import { ReportFileError } from '../../domain/reports/ReportFileError';

import { createRequester } from './createRequester';
import { parseJsonBody, SalesApiError } from './SalesApiError';

const API_ORIGIN = 'https://api.appstoreconnect.apple.com';

function buildUrl(path, query) {
  return `${API_ORIGIN}${path}?${new URLSearchParams(query)}`;
}

async function parseReportBody(bytes, dateRange, signal) {
  let reports;
  try {
    reports = await parseSalesReport(await decodeReport(bytes, { signal }), { signal });
  } catch (error) {
    if (!(error instanceof ReportFileError)) throw error;
    throw new SalesApiError('invalidResponse', { detail: error.message });
  }
  if (!reports.some((report) => getRangeKey(report) === getRangeKey(dateRange))) {
    throw new SalesApiError('invalidResponse', { detail: 'The report is for other dates.' });
  }
  return reports.flatMap((report) => report.rows);
}

/**
 * The SalesApi for one credential: `listApps()`, `getDay(date)` and `getYear(year)`. The last two
 * resolve to rows. All throw SalesApiError, or AbortError once `signal` aborts.
 */
export function createSalesApi({ credential, fetch, signal }) {
  const requestBytes = createRequester({ credential, fetch, signal });
  let reportVersion = '1_0';

  async function listApps() {
    const apps = [];
    let url = buildUrl('/v1/apps', { 'fields[apps]': 'name,bundleId,sku', limit: 200 });
    while (url) {
      const page = parseJsonBody(await requestBytes(url, 'application/json'));
      url = page?.links?.next;
      // The token must never be sent to another origin.
      if (!Array.isArray(page?.data) || (url && !url.startsWith(`${API_ORIGIN}/`))) {
        throw new SalesApiError('invalidResponse', { detail: 'The app list is unreadable.' });
      }
      page.data.forEach(({ id, attributes: { name, sku, bundleId } }) =>
        apps.push({ id, name, sku, bundleId }),
      );
    }
    return apps;
  }

  async function getReport(frequency, reportDate, dateRange) {
    const requestReport = () =>
      requestBytes(
        buildUrl('/v1/salesReports', {
          'filter[frequency]': frequency,
          'filter[reportType]': 'SALES',
          'filter[reportSubType]': 'SUMMARY',
          'filter[vendorNumber]': credential.vendorNumber,
          'filter[reportDate]': reportDate,
          'filter[version]': reportVersion,
        }),
        'application/a-gzip',
      );
    const bytes = await requestReport().catch((error) => {
      if (error.kind !== 'outdatedVersion') throw error;
      reportVersion = error.version;
      return requestReport();
    });
    return parseReportBody(bytes, dateRange, signal);
  }

  return {
    listApps,
    getDay: (date) => getReport('DAILY', date, getDayRange(date)),
    getYear: (year) => getReport('YEARLY', year, getYearRange(year)),
  };
}
