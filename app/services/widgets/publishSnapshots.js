import { listWidgetConfigs } from '../database/widgetConfigs';
import { loadSettings } from '../settings';

import { loadSnapshots } from './loadSnapshots';

/** Replaces the widget store's contents. Calls are queued, so the newest state is written last. */
export function publishSnapshots(services) {
  const { storage, widgetStore, enqueueSnapshotWrite } = services;
  return enqueueSnapshotWrite(async () => {
    const { mode, displayCurrency: currency } = await loadSettings(services);
    const configs = await storage.read('settings', listWidgetConfigs);
    const snapshots =
      mode === null || configs.length === 0
        ? []
        : await storage.read(mode, (connection) =>
            loadSnapshots(connection, { configs, mode, currency }),
          );
    widgetStore.saveSnapshots(JSON.stringify(snapshots));
  });
}
