import { METRICS } from '../../domain/metrics';
import { ACCOUNT_SCOPE, getScopeName } from '../../domain/scopes';
import { buildSnapshot } from '../../domain/widgets/buildSnapshot';
import { hasTopAppRows } from '../../domain/widgets/buildSnapshotRows';
import { listApps } from '../database/apps';
import { listWidgetConfigs } from '../database/widgetConfigs';
import { loadBreakdown } from '../figures/loadBreakdown';
import { loadFigures, loadHistory } from '../figures/loadFigures';
import { loadSettings } from '../settings';

/** Builds a snapshot for each of `configs`. The previews and the extension both show these. */
export async function loadSnapshots(connection, { configs, mode, currency }) {
  const history = await loadHistory(connection);
  const apps = await listApps(connection);
  const snapshots = [];
  for (const config of configs) {
    const { metric, period, scope } = config;
    const query = { mode, scope, period, currency };
    const hasTopApps =
      scope === ACCOUNT_SCOPE && !METRICS[metric].isSampleOnly && hasTopAppRows(config);
    snapshots.push(
      buildSnapshot({
        config,
        figures: await loadFigures(connection, history, query),
        topApps: hasTopApps
          ? (await loadBreakdown(connection, history, { ...query, metric, dimension: 'app' })).items
          : [],
        scopeName: getScopeName(scope, apps),
        isSample: mode === 'demo',
        now: Date.now(),
      }),
    );
  }
  return snapshots;
}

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
