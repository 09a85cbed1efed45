// The link that a widget opens: takings://stats?period=last30Days&scope=SKU
import { PERIOD_IDS } from './periods';

const STATS_URL = 'takings://stats';

export function buildStatsUrl({ period, scope }) {
  return `${STATS_URL}?period=${period}&scope=${encodeURIComponent(scope)}`;
}

/** Returns the link's `{ period, scope }`, or null if it is malformed. */
export function parseStatsUrl(url) {
  if (!url.startsWith(`${STATS_URL}?`)) return null;
  const query = new URLSearchParams(url.slice(STATS_URL.length + 1));
  const [period, scope] = [query.get('period'), query.get('scope')];
  return PERIOD_IDS.includes(period) && scope !== null ? { period, scope } : null;
}
