// A snapshot is all that a widget receives. Its shape must match `Snapshot` in
// targets/widget/Snapshot.swift: real booleans, finite numbers, and null only where Swift has `?`.
import { formatDate } from '../../utils/formatDates';
import { addDays } from '../dates';
import { createValueFormatter, describeChange } from '../figureText';
import { buildStatsUrl } from '../links';
import { METRICS, UNAVAILABLE_TEXT } from '../metrics';
import { PERIODS } from '../periods';
import { getPublicationTime } from '../reportCalendar';
import { ACCOUNT_SCOPE } from '../scopes';

import { buildSnapshotChart } from './buildSnapshotChart';
import { buildSnapshotRows } from './buildSnapshotRows';
import { buildWidgetColors } from './colors';
import { FAMILIES, getChartRestriction, STYLE_LABELS } from './widgetConfig';

// Figures are out of date once two newer reports are due. One is normal between daily refreshes.
const STALE_REPORT_COUNT = 2;
const STALE_MARK = 'Out of date';
const CHANGE_PREFIXES = { up: '▲ ', down: '▼ ', flat: '' };

const SYMBOL_NAMES = {
  proceeds: 'banknote',
  downloads: 'arrow.down.to.line',
  gross: 'bag',
  activeDevices: 'iphone',
  rating: 'star',
};

function getMessage({ figure, scopeName }) {
  if (scopeName === null)
    return { text: 'This app isn’t in the current account', shortText: 'No app' };
  if (!figure.isAvailable) return { text: UNAVAILABLE_TEXT, shortText: 'Unavailable' };
  return figure.value === null ? { text: 'Open app to load figures', shortText: 'No data' } : null;
}

/** Builds the texts that name the marks (sample, out of date, partial) qualifying the figure. */
function buildStatus(marks, { inlineText, spokenText }) {
  const shortMarks = marks.map((mark) => (mark === STALE_MARK ? 'Old' : mark)).slice(0, 2);
  return {
    text: marks.join(' · '),
    shortText: shortMarks.join(' · '),
    // The marks come first, so that truncation never hides them.
    inlineText: [...shortMarks, inlineText].join(' · '),
    accessibilityText: [spokenText, ...marks].join(', '),
  };
}

function formatHeadline(value, family, format) {
  if (family === 'circular') return format(value, 'tiny');
  const text = format(value);
  const maxLength = family === 'medium' || family === 'large' ? 12 : 8;
  return text.length > maxLength ? format(value, 'compact') : text;
}

function buildTexts({ config, figures, scopeName }) {
  const { label } = METRICS[config.metric];
  const period = PERIODS[config.period];
  const scopeText = scopeName ?? config.scope;
  const { endDate } = figures.range;
  const dateText = formatDate(endDate, 'd MMM');
  // "Yesterday" would turn false on a widget that is not refreshed, so the date stands in for it.
  const isOneDay = config.period === 'yesterday';
  const isAccumulative = config.style === 'chart' && config.series === 'accumulative';
  return {
    title: `${label} · ${period.label}`,
    subtitle: [
      config.scope !== ACCOUNT_SCOPE && scopeText,
      FAMILIES[config.family].label,
      isAccumulative ? 'Running total' : STYLE_LABELS[config.style],
    ]
      .filter(Boolean)
      .join(' · '),
    label,
    scopeText,
    periodText: isOneDay ? dateText : period.label,
    shortPeriodText: period.shortLabel,
    dateText: isOneDay ? formatDate(endDate, 'EEE d MMM') : `to ${dateText}`,
    rangeText: isOneDay ? formatDate(endDate, 'EEE d MMM') : `${period.label} to ${dateText}`,
  };
}

/**
 * @param figures The figures for the config's scope and period.
 * @param topApps The metric's breakdown by app, or an empty list.
 * @param scopeName The name of the config's scope, or null if the account lacks that app.
 */
export function buildSnapshot({ config, figures, topApps, scopeName, isSample, now }) {
  if (config.style === 'chart' && getChartRestriction(config)) {
    throw new Error(`style "chart" is not allowed for family "${config.family}".`);
  }
  const figure = figures.metrics[config.metric];
  const format = createValueFormatter(config.metric, figures.currency);
  const texts = buildTexts({ config, figures, scopeName });
  const message = getMessage({ figure, scopeName });
  const value = message ? null : figure.value;
  const change = message ? null : describeChange(config.metric, figure);
  const isPartial = !message && (figures.isPartial || figure.unconvertedAmounts.length > 0);
  const rows = message
    ? { details: [], topApps: [] }
    : buildSnapshotRows({ config, figures, topApps, format });
  // A large Summary with no top apps fills their space with a chart.
  const hasChart =
    !message &&
    (config.style === 'chart' || (config.family === 'large' && rows.topApps.length === 0));
  const valueText = formatHeadline(value, config.family, format);
  const statusParts = {
    inlineText: message
      ? `${texts.label}: ${message.shortText}`
      : `${texts.label} ${valueText} ${texts.dateText}`,
    spokenText: [
      texts.label,
      texts.scopeText,
      texts.rangeText,
      message?.text ?? format(value),
      change?.spokenText,
    ]
      .filter(Boolean)
      .join(', '),
  };
  const listMarks = (isStale) =>
    [isSample && 'Sample', isStale && STALE_MARK, isPartial && 'Partial'].filter(Boolean);

  return {
    configId: config.id ?? '',
    family: config.family,
    style: config.style,
    metric: config.metric,
    url: buildStatsUrl(config),
    symbolName: SYMBOL_NAMES[config.metric],
    colors: buildWidgetColors(config),
    ...texts,
    valueText,
    deltaText: change ? CHANGE_PREFIXES[change.direction] + change.text : '',
    message,
    partial: isPartial,
    unavailable: message !== null,
    status: buildStatus(listMarks(false), statusParts),
    staleStatus: buildStatus(listMarks(!message), statusParts),
    chart: hasChart
      ? buildSnapshotChart({
          figure,
          seriesKind: config.style === 'chart' ? config.series : 'periodic',
          bucketUnit: figures.bucketUnit,
          isAverage: METRICS[config.metric].isSampleOnly,
        })
      : null,
    ...rows,
    generatedAt: now,
    staleAt: getPublicationTime(addDays(figures.range.endDate, STALE_REPORT_COUNT)),
  };
}
