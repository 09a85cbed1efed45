import { randomUUID } from 'node:crypto';

import { createServices } from '../../app/services/createServices';
import { createFakeAppStoreConnect } from '../../dev/appStoreConnect/createFakeAppStoreConnect';
import { createVendor } from '../../dev/appStoreConnect/createSampleVendors';
import { SECOND_VENDOR_NUMBER, TEST_CREDENTIAL } from '../../dev/appStoreConnect/testKey';
import { createEmitter } from '../../dev/createEmitter';

import { createSqlJsSqlite } from './createSqlJsSqlite';
import { createRow, FIXED_RATE_TABLES, listTestRows, TEST_APPS } from './reportData';

function createDeviceServices(device, fetch) {
  return {
    fetch,
    sqlite: device.sqlite,
    ratesSource: { listTables: () => device.rateTables },
    keychain: {
      getCredential: async () => device.credential,
      saveCredential: async (credential) => Object.assign(device, { credential }),
      deleteCredential: async () => Object.assign(device, { credential: null }),
    },
    widgetStore: { saveSnapshots: (snapshotsJson) => Object.assign(device, { snapshotsJson }) },
    reminders: {
      hasPermission: async () => device.hasNotificationPermission,
      requestPermission: async () => device.hasNotificationPermission,
      schedule: async (reminderTime) => Object.assign(device, { reminderTime }),
      cancel: async () => Object.assign(device, { reminderTime: null }),
      subscribeToTaps(listener) {
        if (device.isLaunchedByReminder) listener();
        return () => {};
      },
    },
    files: { pickFiles: async () => device.pickedFiles, shareFile: jest.fn() },
    network: { subscribe: device.connectivityChanges.subscribe },
    links: {
      subscribe: device.linkOpens.subscribe,
      openUrl: jest.fn(),
      openSystemSettings: jest.fn(),
    },
    locale: { getCurrency: () => device.currency, uses24HourClock: () => true },
    Switch: 'Switch',
    TimePicker: 'TimePicker',
    createId: randomUUID,
    playSelectionHaptic: jest.fn(),
    useFontScale: () => 1,
  };
}

/**
 * A phone and a fake App Store Connect. A test reads and sets the returned object's properties.
 * `launch()` returns new services over the same files and keychain, as a restart would.
 */
export function createTestDevice(overrides = {}) {
  const device = {
    sqlite: createSqlJsSqlite(),
    rateTables: FIXED_RATE_TABLES,
    currency: 'USD',
    credential: null,
    snapshotsJson: '[]',
    reminderTime: null,
    hasNotificationPermission: true,
    isLaunchedByReminder: false,
    pickedFiles: [],
    connectivityChanges: createEmitter(),
    linkOpens: createEmitter(),
    listRows: listTestRows,
    getFailure: () => null,
    latencyMs: 0,
    /** The report date of each report request, in order. */
    requestedDates: [],
    ...overrides,
  };
  const fetch = createFakeAppStoreConnect({
    vendors: {
      [TEST_CREDENTIAL.vendorNumber]: createVendor(TEST_APPS, (date) => device.listRows(date)),
      [SECOND_VENDOR_NUMBER]: createVendor([], () => [createRow({ sku: 'OTHER', units: 100 })]),
    },
    latencyMs: device.latencyMs,
    getFailure(request) {
      if (request.reportDate) device.requestedDates.push(request.reportDate);
      return device.getFailure(request);
    },
  });
  device.fetch = jest.fn(fetch);
  device.launch = () => createServices(createDeviceServices(device, device.fetch));
  return device;
}
