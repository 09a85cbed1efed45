import { getYearRange, listDates } from '../../app/domain/dates';
import { createSampleSalesApi } from '../../app/services/demo/createSampleSalesApi';

import { SECOND_VENDOR_NUMBER, TEST_CREDENTIAL } from './testKey';

const LONG_APP_NAME = 'Pocket Tides – Tide Charts, Moon Phases & Marine Forecast Pro';

/** Builds a SalesApi from `listRows(date)`. Its yearly reports are the sum of its days. */
export function createVendor(apps, listRows) {
  return {
    listApps: async () => apps,
    getDay: async (date) => listRows(date),
    getYear: async (year) =>
      (await Promise.all(listDates(getYearRange(year)).map(listRows))).flat(),
  };
}

/** Sourdough's iPad sales become refunds, which makes some of its days negative. */
function scaleUnits({ appSku, device, units, proceeds }) {
  const isRefunded = appSku === 'SOURDOUGH' && device === 'iPad' && proceeds > 0;
  return isRefunded ? -5 * Math.abs(units) : units * (appSku === 'SOURDOUGH' ? 1 : 400);
}

/**
 * The test key's vendors: the demo's sample data, and a second vendor with one of its apps. With
 * `hasExtremeValues`, one app has a 60-character name, one has negative days, and the others'
 * sales are 400 times as large.
 */
export function createSampleVendors(today, { hasExtremeValues = false } = {}) {
  const sampleApi = createSampleSalesApi(today);
  const mapRows = (transform) => async (date) => transform(await sampleApi.getDay(date));
  const listExtremeApps = async () =>
    (await sampleApi.listApps()).map((app) =>
      app.sku === 'TIDES' ? { ...app, name: LONG_APP_NAME } : app,
    );
  return {
    [TEST_CREDENTIAL.vendorNumber]: hasExtremeValues
      ? createVendor(
          listExtremeApps(),
          mapRows((rows) => rows.map((row) => ({ ...row, units: scaleUnits(row) }))),
        )
      : sampleApi,
    [SECOND_VENDOR_NUMBER]: createVendor(
      [],
      mapRows((rows) => rows.filter((row) => row.appSku === 'LIFTLOG')),
    ),
  };
}
