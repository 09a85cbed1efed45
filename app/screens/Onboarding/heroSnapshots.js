// The illustration on Onboarding. Its figures are artwork, and are hidden from VoiceOver.
import { cumsum } from 'd3-array';

import { WIDGET_PALETTES } from '../../constants/widgetPalettes';
import { buildWidgetColors } from '../../domain/widgets/colors';

const WEEK_VALUES = [4, 7.6, 6, 8.4, 6.6, 8, 8.8];
const MONTH_VALUES = [3, 4, 5, 4, 3, 3, 5, 6, 7, 6, 5, 5, 7, 9, 10, 9, 8, 8, 10, 12];

function createChart(kind, values) {
  const maxValue = Math.max(...values);
  return {
    kind,
    baseline: 0,
    points: values.map((value) => ({ level: value / maxValue, style: 'solid' })),
  };
}

function createSnapshot(paletteIndex, properties) {
  return {
    label: 'Proceeds',
    scopeText: 'Account',
    style: 'chart',
    family: 'small',
    colors: buildWidgetColors(WIDGET_PALETTES[paletteIndex]),
    status: { text: '', shortText: '' },
    ...properties,
  };
}

export const HERO_SNAPSHOTS = {
  left: createSnapshot(1, {
    style: 'summary',
    rangeText: 'Yesterday',
    valueText: '$486',
    deltaText: '▲ 6%',
  }),
  right: createSnapshot(2, {
    label: 'Downloads',
    scopeText: 'Lift Log',
    dateText: 'Last 7 days',
    valueText: '2,318',
    deltaText: '▲ 9%',
    chart: createChart('bars', WEEK_VALUES),
  }),
  bottom: createSnapshot(0, {
    family: 'medium',
    scopeText: 'Pocket Tides',
    rangeText: '30 days',
    valueText: '$5,242',
    deltaText: '▲ 14%',
    chart: createChart('line', [...cumsum(MONTH_VALUES)]),
  }),
};
