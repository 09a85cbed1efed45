import { gzipSync } from 'node:zlib';

import { getDayRange, toEpochDay } from '../../app/domain/dates';
import { formatAppleReport } from '../../dev/appStoreConnect/formatAppleReport';

/** 10:00 Pacific time on 11 January 2027, when the report for YESTERDAY has been published. */
export const NOW = Date.parse('2027-01-11T18:00:00Z');
export const YESTERDAY = '2027-01-10';

export const TEST_APPS = [
  { id: '1', sku: 'TIDES', name: 'Pocket Tides', bundleId: 'com.example.tides' },
  { id: '2', sku: 'INKWELL', name: 'Inkwell Notes', bundleId: 'com.example.inkwell' },
];

export const FIXED_RATE_TABLES = [
  { date: '2026-01-01', base: 'USD', rates: { USD: 1, EUR: 0.5, JPY: 100 } },
  { date: '2027-01-05', base: 'USD', rates: { USD: 1, EUR: 0.8, JPY: 160 } },
];

/** By default, one first download of TIDES for USD 1.00, with proceeds of USD 0.70. */
export function createRow(overrides = {}) {
  return {
    sku: 'TIDES',
    appSku: overrides.sku ?? 'TIDES',
    appleId: '1',
    title: 'Pocket Tides',
    version: '',
    productType: '1F',
    units: 1,
    proceeds: 0.7,
    proceedsCurrency: 'USD',
    customerPrice: 1,
    customerCurrency: 'USD',
    country: 'US',
    device: 'iPhone',
    promoCode: '',
    subscription: '',
    subscriptionPeriod: '',
    ...overrides,
  };
}

export function createDailyReport(date, ...rowOverrides) {
  return { ...getDayRange(date), rows: rowOverrides.map(createRow) };
}

/** The test vendor's sales: 1 to 7 downloads a day since June 2024, and a subscription in euros. */
export function listTestRows(date) {
  if (date < '2024-06-01') return [];
  return [
    createRow({ units: 1 + (toEpochDay(date) % 7) }),
    createRow({
      sku: 'inkwell.pro',
      appSku: 'INKWELL',
      title: 'Pro Monthly',
      productType: 'IAY',
      proceeds: 2,
      proceedsCurrency: 'EUR',
      customerPrice: 3,
      customerCurrency: 'EUR',
      country: 'DE',
      device: 'iPad',
    }),
  ];
}

/** Returns a file as the device's picker would. `content` is text or bytes. */
export function createPickedFile(name, content) {
  const bytes = new Uint8Array(Buffer.from(content));
  return { name, size: bytes.length, readBytes: async () => bytes, deleteCopy: jest.fn() };
}

export function createReportFile(report, name = 'report.txt.gz') {
  return createPickedFile(name, gzipSync(formatAppleReport(report)));
}
