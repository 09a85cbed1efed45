import { gzipSync } from 'node:zlib';

import { getDayRange, getMonthRange, listDates } from '../app/domain/dates';
import { generateSampleRows } from '../app/services/demo/generateSampleRows';
import { formatAppleReport, mergeRows } from '../dev/appStoreConnect/formatAppleReport';
import { TEST_CREDENTIAL } from '../dev/appStoreConnect/testKey';

export function listSampleRows(dateRange) {
  return listDates(dateRange).flatMap(generateSampleRows);
}

function createFile(frequencyLetter, date, dateRange) {
  const rows = mergeRows(listSampleRows(dateRange));
  return {
    name: `S_${frequencyLetter}_${TEST_CREDENTIAL.vendorNumber}_${date.replaceAll('-', '')}.txt.gz`,
    bytes: gzipSync(formatAppleReport({ ...dateRange, rows })),
  };
}

/** Returns the test vendor's monthly report for `month` (YYYY-MM), as Apple's site downloads it. */
export function createMonthlyFile(month) {
  return createFile('M', month, getMonthRange(`${month}-01`));
}

export function createDailyFile(date) {
  return createFile('D', date, getDayRange(date));
}

export const SUBSCRIBER_FILE = {
  name: 'Subscriber_20250930.txt',
  bytes:
    'Event Date\tApp Name\tSubscriber ID\tDeveloper Proceeds\tUnits\n2025-09-30\tTides\t1\t0.70\t1\n',
};
