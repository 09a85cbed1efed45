import { object, string } from 'yup';

import { WIDGET_PALETTES } from '../../constants/widgetPalettes';
import { METRIC_IDS } from '../metrics';
import { PERIOD_IDS } from '../periods';
import { ACCOUNT_SCOPE } from '../scopes';
import { getAccumulativeRestriction, SERIES_LABELS } from '../series';

import { HEX_COLOR_ERROR, parseHexColor } from './colors';

export const FAMILIES = {
  small: { label: 'Small', isLockScreen: false },
  medium: { label: 'Medium', isLockScreen: false },
  large: { label: 'Large', isLockScreen: false },
  circular: { label: 'Circular', isLockScreen: true },
  rectangular: { label: 'Rectangular', isLockScreen: true },
  inline: { label: 'Inline', isLockScreen: true },
};
export const STYLE_LABELS = { summary: 'Summary', chart: 'Chart' };

/** Returns why `config` cannot have the Chart style, or null if it can. */
export function getChartRestriction({ family }) {
  return FAMILIES[family]?.isLockScreen ? 'Lock Screen widgets are too small for a chart.' : null;
}

/** Applies `changes`, then resets the style or series if the result no longer allows it. */
export function applyConfigChanges(config, changes) {
  const changed = { ...config, ...changes };
  return {
    ...changed,
    style: getChartRestriction(changed) ? 'summary' : changed.style,
    series: getAccumulativeRestriction(changed) ? 'periodic' : changed.series,
  };
}

function createRestrictionTest(restrictedValue, getRestriction) {
  return (value, { parent, createError }) => {
    const message = value === restrictedValue && getRestriction(parent);
    return message ? createError({ message }) : true;
  };
}

const hexColorSchema = string()
  .transform((text) => parseHexColor(text) ?? text)
  .matches(/^#[0-9A-F]{6}$/, HEX_COLOR_ERROR)
  .defined();

/** Validates a WidgetConfig before it is stored. `cast` normalises the colours. */
export const widgetConfigSchema = object({
  id: string(),
  family: string().oneOf(Object.keys(FAMILIES)).required(),
  metric: string().oneOf(METRIC_IDS).required(),
  period: string().oneOf(PERIOD_IDS).required(),
  scope: string().defined(),
  style: string()
    .oneOf(Object.keys(STYLE_LABELS))
    .required()
    .test(createRestrictionTest('chart', getChartRestriction)),
  series: string()
    .oneOf(Object.keys(SERIES_LABELS))
    .required()
    .test(createRestrictionTest('accumulative', getAccumulativeRestriction)),
  background: hexColorSchema,
  accent: hexColorSchema,
});

/** Returns an unsaved config, which has no id yet. */
export function createWidgetConfig({ paletteIndex = 0, ...overrides } = {}) {
  const { background, accent } = WIDGET_PALETTES[paletteIndex];
  return {
    family: 'medium',
    metric: 'proceeds',
    period: 'last30Days',
    scope: ACCOUNT_SCOPE,
    style: 'chart',
    series: 'periodic',
    background,
    accent,
    ...overrides,
  };
}

export const STARTER_CONFIGS = [
  createWidgetConfig({ family: 'small', period: 'yesterday', style: 'summary', paletteIndex: 1 }),
  createWidgetConfig({
    family: 'small',
    metric: 'downloads',
    period: 'last7Days',
    paletteIndex: 2,
  }),
  createWidgetConfig({ series: 'accumulative' }),
  createWidgetConfig({ family: 'rectangular', style: 'summary' }),
];
