import { gzip } from 'pako';

import { addDays, getDayRange, getYearRange } from '../../app/domain/dates';
import { getReportCalendar, listRetainedYears } from '../../app/domain/reportCalendar';
import { sleep } from '../../app/utils/async';

import { ERRORS } from './errors';
import { formatAppleReport, mergeRows } from './formatAppleReport';
import { isValidToken } from './isValidToken';

const ORIGIN = 'https://api.appstoreconnect.apple.com';
const APP_PAGE_SIZE = 3;
const RETENTION_DAYS = 365;
const HANG_MS = 24 * 3_600_000;
// These failures hit the app list too. The others hit report requests only.
const ACCOUNT_FAILURES = ['unauthorized', 'agreementRequired', 'offline', 'timeout'];

/** The part of the Response interface that expo/fetch and a browser share and the client reads. */
function createResponse(status, bytes, headers = {}) {
  return {
    status,
    ok: status < 300,
    headers: { get: (name) => headers[name] ?? null },
    arrayBuffer: async () => bytes.slice().buffer,
  };
}

export function createJsonResponse(status, body, headers) {
  return createResponse(status, new TextEncoder().encode(JSON.stringify(body)), headers);
}

export function createErrorResponse(name, headers) {
  const [status, code, detail] = ERRORS[name];
  const errors = [{ status: String(status), code, title: detail, detail }];
  return createJsonResponse(status, { errors }, headers);
}

export function createBytesResponse(bytes, status = 200) {
  return createResponse(status, bytes, { 'Content-Encoding': 'agzip' });
}

async function respondWithApps(query, salesApi) {
  const apps = await salesApi.listApps();
  const offset = Number(query.get('cursor') ?? 0);
  const nextOffset = offset + APP_PAGE_SIZE;
  return createJsonResponse(200, {
    data: apps
      .slice(offset, nextOffset)
      .map(({ id, ...attributes }) => ({ type: 'apps', id, attributes })),
    links: nextOffset < apps.length ? { next: `${ORIGIN}/v1/apps?cursor=${nextOffset}` } : {},
  });
}

function getAvailabilityError(isYearly, reportDate) {
  const calendar = getReportCalendar(Date.now());
  const years = listRetainedYears(calendar);
  const [oldest, newest] = isYearly
    ? [String(years[0]), String(years.at(-1))]
    : [addDays(calendar.today, -RETENTION_DAYS), calendar.lastDueDate];
  if (reportDate < oldest) return 'expired';
  return reportDate > newest ? 'notYetAvailable' : null;
}

async function respondWithReport({ query, accept, vendors, failure }) {
  const getFilter = (name) => query.get(`filter[${name}]`);
  const salesApi = vendors[getFilter('vendorNumber')];
  const reportDate = getFilter('reportDate');
  const isYearly = getFilter('frequency') === 'YEARLY';
  const isValidQuery =
    getFilter('reportType') === 'SALES' &&
    getFilter('reportSubType') === 'SUMMARY' &&
    /^1_[01]$/.test(getFilter('version')) &&
    (isYearly ? /^\d{4}$/ : /^\d{4}-\d\d-\d\d$/).test(reportDate);
  if (accept !== 'application/a-gzip') return createErrorResponse('notAcceptable');
  if (!isValidQuery) return createErrorResponse('invalidParameter');
  if (!salesApi) return createErrorResponse('invalidVendor');
  const availabilityError = getAvailabilityError(isYearly, reportDate);
  if (availabilityError) return createErrorResponse(availabilityError);

  const rows = isYearly
    ? mergeRows(await salesApi.getYear(Number(reportDate)))
    : await salesApi.getDay(reportDate);
  if (rows.length === 0) return createErrorResponse('noSales');
  const dateRange = isYearly ? getYearRange(reportDate) : getDayRange(reportDate);
  const bytes = gzip(formatAppleReport({ ...dateRange, rows }));
  return createBytesResponse(failure === 'truncated' ? bytes.slice(0, -20) : bytes);
}

/**
 * Returns a `fetch` that behaves as App Store Connect does for the test key.
 *
 * @param vendors A SalesApi for each vendor number. The first one supplies the app list.
 * @param getFailure `({ path, reportDate }) =>` a key of ERRORS, 'offline', 'timeout' or
 *   'truncated', or a falsy value for none. It is called once for each request.
 */
export function createFakeAppStoreConnect({ vendors, getFailure = () => null, latencyMs = 0 }) {
  return async function fetchFake(url, { headers, signal }) {
    const { origin, pathname: path, searchParams: query } = new URL(url);
    if (origin !== ORIGIN) throw new TypeError(`The fake serves ${ORIGIN} only, not ${origin}.`);
    const isReport = path === '/v1/salesReports';
    const requestedFailure = getFailure({ path, reportDate: query.get('filter[reportDate]') });
    const failure =
      isReport || ACCOUNT_FAILURES.includes(requestedFailure) ? requestedFailure : null;

    if (failure === 'offline') throw new TypeError('Network request failed.');
    if (failure === 'timeout') await sleep(HANG_MS, signal);
    if (latencyMs > 0) await sleep(latencyMs, signal);
    if (ERRORS[failure]) return createErrorResponse(failure);
    if (!isValidToken(headers.Authorization.replace('Bearer ', ''))) {
      return createErrorResponse('unauthorized');
    }
    if (isReport) return respondWithReport({ query, accept: headers.Accept, vendors, failure });
    return path === '/v1/apps'
      ? respondWithApps(query, Object.values(vendors)[0])
      : createErrorResponse('unknownPath');
  };
}
