import pLimit from 'p-limit';

import { createStorage } from './database/createStorage';
import { bundledRatesSource } from './rates/bundledRatesSource';
import { createSyncLock } from './sync/createSyncLock';

/**
 * Adds the app's shared state to the device's services. An entry point calls it once, so that the
 * interface and the background task use the same connections and the same sync lock.
 */
export function createServices({ ratesSource = bundledRatesSource, ...deviceServices }) {
  return {
    ...deviceServices,
    ratesSource,
    storage: createStorage({ sqlite: deviceServices.sqlite, ratesSource }),
    syncLock: createSyncLock(),
    enqueueSnapshotWrite: pLimit(1),
  };
}
