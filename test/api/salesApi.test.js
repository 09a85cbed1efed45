import { gzipSync } from 'node:zlib';

import { createSalesApi } from '../../app/services/appStoreConnect/createSalesApi';
import { testCredential } from '../../app/services/appStoreConnect/testCredential';
import {
  createBytesResponse,
  createErrorResponse,
  createFakeAppStoreConnect,
  createJsonResponse,
} from '../../dev/appStoreConnect/createFakeAppStoreConnect';
import { createSampleVendors } from '../../dev/appStoreConnect/createSampleVendors';
import { formatAppleReport } from '../../dev/appStoreConnect/formatAppleReport';
import { TEST_CREDENTIAL } from '../../dev/appStoreConnect/testKey';
import { createTestDevice } from '../support/createTestDevice';
import { runTimersUntil } from '../support/launchApp';
import { createDailyReport, listTestRows, YESTERDAY } from '../support/reportData';

const createApi = (fetch) => createSalesApi({ credential: TEST_CREDENTIAL, fetch });
const createFailingFetch = (failure) => createTestDevice({ getFailure: () => failure }).fetch;
const createBodyFetch = (body, status) => async () =>
  createBytesResponse(new Uint8Array(Buffer.from(body)), status);

describe('the app list', () => {
  test('follows every page', async () => {
    const fetch = createFakeAppStoreConnect({ vendors: createSampleVendors('2027-01-11') });
    expect(await createApi(fetch).listApps()).toHaveLength(5);
  });

  test('never follows a link to another origin', async () => {
    const next = 'https://api.appstoreconnect.apple.com.example.com/v1/apps';
    const fetch = jest.fn(async () => createJsonResponse(200, { data: [], links: { next } }));
    await expect(createApi(fetch).listApps()).rejects.toMatchObject({ kind: 'invalidResponse' });
    expect(fetch).toHaveBeenCalledTimes(1);
  });
});

describe('a daily report', () => {
  test('is parsed from gzip', async () => {
    expect(await createApi(createTestDevice().fetch).getDay(YESTERDAY)).toEqual(
      listTestRows(YESTERDAY),
    );
  });

  test('is parsed if the system has already inflated it', async () => {
    const report = createDailyReport(YESTERDAY, {});
    expect(await createApi(createBodyFetch(formatAppleReport(report))).getDay(YESTERDAY)).toEqual(
      report.rows,
    );
  });

  test.each([
    ['has a header and no rows', gzipSync(formatAppleReport(createDailyReport(YESTERDAY)))],
    ['is for another date', gzipSync(formatAppleReport(createDailyReport('2027-01-01', {})))],
    ['is a captive portal’s page', '<html>Sign in to Wi-Fi</html>'],
  ])('that %s is a failure', async (_, body) => {
    await expect(createApi(createBodyFetch(body)).getDay(YESTERDAY)).rejects.toMatchObject({
      kind: 'invalidResponse',
    });
  });
});

describe('errors', () => {
  test.each([
    ['invalidVendor', 400],
    ['unauthorized', 401],
    ['missingRole', 403],
    ['agreementRequired', 403],
    ['noSales', 404],
    ['notYetAvailable', 404],
    ['expired', 410],
    ['rateLimited', 429],
    ['serverError', 500],
    ['offline', null],
    ['timeout', null],
  ])('%s has the status %s', async (kind, status) => {
    const request = createApi(createFailingFetch(kind)).getDay(YESTERDAY);
    await expect(runTimersUntil(request)).rejects.toMatchObject({ kind, status });
  });

  test('an unexplained 404 is not taken for a day with no sales', async () => {
    await expect(
      createApi(createFailingFetch('unknownPath')).getDay(YESTERDAY),
    ).rejects.toMatchObject({ kind: 'unexpected' });
  });

  test('a 5xx body need not be JSON', async () => {
    await expect(
      createApi(createBodyFetch('Bad gateway', 502)).getDay(YESTERDAY),
    ).rejects.toMatchObject({ kind: 'serverError' });
  });

  test('one 401 is retried with a new token', async () => {
    const { fetch } = createTestDevice();
    fetch.mockResolvedValueOnce(createErrorResponse('unauthorized'));
    await createApi(fetch).getDay(YESTERDAY);
    expect(new Set(fetch.mock.calls.map(([, { headers }]) => headers.Authorization)).size).toBe(2);
  });

  test('an outdated version is retried with the one that Apple names', async () => {
    const { fetch } = createTestDevice();
    fetch.mockResolvedValueOnce(createErrorResponse('outdatedVersion'));
    await createApi(fetch).getDay(YESTERDAY);
    expect(
      fetch.mock.calls.map(([url]) => new URL(url).searchParams.get('filter[version]')),
    ).toEqual(['1_0', '1_1']);
  });
});

describe('testing a key', () => {
  const testKey = (overrides, fetch = createTestDevice().fetch) =>
    testCredential({ credential: { ...TEST_CREDENTIAL, ...overrides }, fetch });

  test('passes on a day with no sales', async () => {
    await expect(testKey({}, createFailingFetch('noSales'))).resolves.toBeUndefined();
  });

  test('fails for a key that can list apps but not read reports', async () => {
    await expect(testKey({}, createFailingFetch('missingRole'))).rejects.toMatchObject({
      kind: 'missingRole',
    });
  });

  test.each([
    [{ vendorNumber: '12345' }, 'invalidVendor'],
    [{ keyId: 'AAAAAAAAAA' }, 'unauthorized'],
  ])('fails for %j with %s', async (overrides, kind) => {
    await expect(testKey(overrides)).rejects.toMatchObject({ kind });
  });
});
