// The figures of one scope and period. Stats, the metric detail and widgets all read these.
import { fsum, greatest, mean, range } from 'd3-array';

import { addDays, countSpanDays, fromEpochDay, fromSpan } from './dates';
import { selectPeriod, selectRange } from './history';
import { METRIC_IDS, METRICS } from './metrics';
import { listGaps } from './selectReports';
import { averageSeries, buildSeries, splitIntoBuckets } from './series';

const CONTEXT_DAY_COUNT = 6;
const ZERO_TOLERANCE = 1e-6;

const REFUND_FIELDS = {
  proceeds: 'refundedProceeds',
  gross: 'refundedGross',
  downloads: 'refundedDownloads',
};

const UNAVAILABLE_FIGURE = {
  isAvailable: false,
  value: null,
  previousValue: null,
  change: null,
  noChangeReason: null,
  series: [],
  contextSeries: [],
  unconvertedAmounts: [],
};

/**
 * Selects the reports that the figures of `period` need. `context` is the days before a one-day
 * period, drawn beside its single bar.
 */
export function selectFigureReports(history, period) {
  const context =
    period === 'yesterday'
      ? selectRange(history, {
          startDate: addDays(history.endDate, -CONTEXT_DAY_COUNT),
          endDate: addDays(history.endDate, -1),
        })
      : null;
  return { ...selectPeriod(history, period), context };
}

function getNoChangeReason({ current, previous }, previousValue) {
  if (!previous) return 'lifetime';
  if (current.isPartial) return 'partial';
  if (previous.isPartial) return 'previousPartial';
  return previousValue > ZERO_TOLERANCE ? null : 'previousNotPositive';
}

function compareWithPrevious(selections, aggregateSelection) {
  const { current, previous } = selections;
  const value = current.loadedDayCount > 0 ? aggregateSelection(current) : null;
  const previousValue = previous && !previous.isPartial ? aggregateSelection(previous) : null;
  const noChangeReason = getNoChangeReason(selections, previousValue);
  const change = noChangeReason ? null : value / previousValue - 1;
  return { value, previousValue, change, noChangeReason };
}

function findBestDay(reports, getValue) {
  const dailyReports = reports.filter((report) => countSpanDays(report) === 1);
  const best = greatest(dailyReports, getValue);
  if (!best || getValue(best) <= 0) return null;
  return { date: fromEpochDay(best.firstDay), value: getValue(best) };
}

function buildSalesFigure(metric, { selections, buildAllSeries, totals, unconvertedAmounts }) {
  const { current } = selections;
  const createGetter = (field) => (report) => totals.get(report.id)?.[field] ?? 0;
  const sumField = (field) => fsum(current.reports, createGetter(field));
  const getValue = createGetter(metric);
  const comparison = compareWithPrevious(selections, ({ reports }) => fsum(reports, getValue));
  return {
    isAvailable: true,
    ...comparison,
    ...buildAllSeries(getValue),
    dailyAverage: comparison.value === null ? null : comparison.value / current.loadedDayCount,
    bestDay: findBestDay(current.reports, getValue),
    refunds: sumField(REFUND_FIELDS[metric]),
    unconvertedAmounts: unconvertedAmounts.filter((amount) => amount.metric === metric),
    ...(metric === 'downloads' && {
      updates: sumField('updates'),
      redownloads: sumField('redownloads'),
    }),
  };
}

function buildSampleFigure(metric, { selections, buildAllSeries, getSampleValue }) {
  if (!getSampleValue) return UNAVAILABLE_FIGURE;
  const listValues = ({ firstDay, lastDay }) =>
    range(firstDay, lastDay + 1).map((day) => getSampleValue(metric, day));
  const { series, contextSeries } = buildAllSeries((report) => fsum(listValues(report)));
  return {
    isAvailable: true,
    ...compareWithPrevious(selections, ({ span }) => mean(listValues(span))),
    series: averageSeries(series),
    contextSeries,
    unconvertedAmounts: [],
  };
}

/**
 * @param sources.selections The result of `selectFigureReports`.
 * @param sources.totals Map from report id to its totals for the scope, in the display currency.
 * @param sources.unconvertedAmounts `{ metric, currency, amount }` for each currency that has no rate.
 * @param sources.getSampleValue `(metric, epochDay) => number` in demo mode, else null.
 */
export function buildFigures(sources) {
  const { current, context } = sources.selections;
  const { unit, buckets } = splitIntoBuckets(current);
  const contextBuckets = context ? splitIntoBuckets(context).buckets : [];
  const buildAllSeries = (getValue) => ({
    series: buildSeries(buckets, current.reports, getValue),
    contextSeries: buildSeries(contextBuckets, context?.reports, getValue),
  });
  const inputs = { ...sources, buildAllSeries };

  return {
    range: fromSpan(current.span),
    dayCount: current.dayCount,
    loadedDayCount: current.loadedDayCount,
    isPartial: current.isPartial,
    missingRanges: listGaps(current.span, current.reports).map(fromSpan),
    bucketUnit: unit,
    metrics: Object.fromEntries(
      METRIC_IDS.map((metric) => [
        metric,
        METRICS[metric].isSampleOnly
          ? buildSampleFigure(metric, inputs)
          : buildSalesFigure(metric, inputs),
      ]),
    ),
  };
}
