import { METRICS } from '../../domain/metrics';
import { ACCOUNT_SCOPE, getScopeName } from '../../domain/scopes';
import { buildSnapshot } from '../../domain/widgets/buildSnapshot';
import { hasTopAppRows } from '../../domain/widgets/buildSnapshotRows';
import { listApps } from '../database/apps';
import { loadBreakdown } from '../figures/loadBreakdown';
import { loadFigures, loadHistory } from '../figures/loadFigures';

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
        // Until the first sync has listed the apps, none is known to be missing.
        scopeName: getScopeName(scope, apps) ?? (apps.length === 0 ? scope : null),
        isSample: mode === 'demo',
        now: Date.now(),
      }),
    );
  }
  return snapshots;
}
