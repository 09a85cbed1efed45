import { describeBreakdown } from '../../domain/breakdown';
import { selectPeriod } from '../../domain/history';
import { listApps } from '../database/apps';
import { listBreakdownTotals, listProducts } from '../database/totals';

import { listReportIds } from './loadFigures';

/**
 * Ranks a sales `metric` by `dimension`, over the same reports as the headline figure. The result
 * repeats the query, so that a screen never labels its `items` with a newer one.
 */
export async function loadBreakdown(connection, history, { period, ...query }) {
  const reportIds = listReportIds(selectPeriod(history, period).current);
  const items = describeBreakdown({
    dimension: query.dimension,
    totals: await listBreakdownTotals(connection, { ...query, reportIds }),
    apps: await listApps(connection),
    products: query.dimension === 'product' ? await listProducts(connection) : [],
  });
  return { ...query, period, items };
}
