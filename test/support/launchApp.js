// Drives the app through its store, without rendering it.
import { ACCOUNT_SCOPE } from '../../app/domain/scopes';
import { saveReports } from '../../app/services/database/reports';
import { loadBreakdown } from '../../app/services/figures/loadBreakdown';
import { loadFigures, loadHistory } from '../../app/services/figures/loadFigures';
import { connectKey, startApp } from '../../app/store/accountThunks';
import { createAppStore } from '../../app/store/createAppStore';
import { confirmImport } from '../../app/store/importThunks';
import { requestRefresh } from '../../app/store/syncThunks';
import { TEST_CREDENTIAL } from '../../dev/appStoreConnect/testKey';

import { createTestDevice } from './createTestDevice';

const DEFAULT_QUERY = { scope: ACCOUNT_SCOPE, period: 'last30Days', currency: 'USD' };

export async function launchApp(device = createTestDevice()) {
  const services = device.launch();
  const { dispatch, getState, subscribe } = createAppStore(services);
  await dispatch(startApp());

  const read = (task) => services.storage.read(getState().settings.mode, task);
  const createLoader = (load) => (query) =>
    read(async (connection) =>
      load(connection, await loadHistory(connection), {
        ...DEFAULT_QUERY,
        mode: getState().settings.mode,
        ...query,
      }),
    );

  return {
    device,
    services,
    dispatch,
    getState,
    subscribe,
    read,
    refresh: () => dispatch(requestRefresh()),
    getFigures: createLoader(loadFigures),
    getBreakdown: createLoader(loadBreakdown),
    importFiles: (files, options) =>
      dispatch(confirmImport(files, { onProgress() {}, ...options })),
    saveReports: (reports, source = 'api') =>
      services.storage.write('live', (connection) => saveReports(connection, reports, { source })),
  };
}

/** A live account with the test key and no reports yet. */
export async function launchConnected(deviceOverrides) {
  const app = await launchApp(createTestDevice(deviceOverrides));
  await app.dispatch(connectKey(TEST_CREDENTIAL));
  return app;
}

/** A live account after its first sync, with an empty request log. */
export async function launchSynced(deviceOverrides) {
  const app = await launchConnected(deviceOverrides);
  await app.refresh();
  app.device.requestedDates = [];
  return app;
}

export async function launchWithReports(reports, deviceOverrides) {
  const app = await launchConnected(deviceOverrides);
  await app.saveReports(reports);
  return app;
}

/** Advances the clock from timer to timer until `promise` settles, and returns its result. */
export async function runTimersUntil(promise) {
  let isSettled = false;
  Promise.allSettled([promise]).then(() => (isSettled = true));
  while (!isSettled) {
    await new Promise(setImmediate);
    if (!isSettled) await jest.advanceTimersToNextTimerAsync();
  }
  return promise;
}
