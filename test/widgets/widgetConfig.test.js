import { colord } from 'colord';
import * as fc from 'fast-check';

import { WIDGET_PALETTES } from '../../app/constants/widgetPalettes';
import { parseStatsUrl } from '../../app/domain/links';
import { buildSnapshot } from '../../app/domain/widgets/buildSnapshot';
import { buildWidgetColors, isReadable, parseHexColor } from '../../app/domain/widgets/colors';
import {
  applyConfigChanges,
  createWidgetConfig,
  widgetConfigSchema,
} from '../../app/domain/widgets/widgetConfig';

describe.each(['circular', 'rectangular', 'inline'])('Chart for the %s family', (family) => {
  const config = createWidgetConfig({ family, style: 'chart' });

  test('is refused by the schema', () => {
    expect(() => widgetConfigSchema.validateSync(config)).toThrow('too small for a chart');
  });

  test('is refused by buildSnapshot', () => {
    expect(() => buildSnapshot({ config })).toThrow(`not allowed for family "${family}"`);
  });
});

test('choosing a Lock Screen family resets Chart to Summary', () => {
  expect(
    applyConfigChanges(createWidgetConfig({ style: 'chart' }), { family: 'inline' }).style,
  ).toBe('summary');
});

test('choosing an average resets the accumulative series', () => {
  expect(
    applyConfigChanges(createWidgetConfig({ series: 'accumulative' }), { metric: 'rating' }).series,
  ).toBe('periodic');
});

test.each([
  ['34d399', '#34D399'],
  [' #fff ', '#FFFFFF'],
  ['#12345', null],
  ['green', null],
])('the colour text "%s" parses to %s', (text, expectedColor) => {
  expect(parseHexColor(text)).toBe(expectedColor);
});

test.each(WIDGET_PALETTES)('the $name palette’s accent is readable', ({ accent, background }) => {
  expect(isReadable(accent, background)).toBe(true);
});

test('derived text is readable on any background', () => {
  const channel = fc.nat(255);
  fc.assert(
    fc.property(fc.record({ r: channel, g: channel, b: channel }), (rgb) => {
      const background = colord(rgb).toHex();
      const { text, secondaryText } = buildWidgetColors({ background, accent: background });
      expect([isReadable(text, background), isReadable(secondaryText, background)]).toEqual([
        true,
        true,
      ]);
    }),
    { seed: 20270111, numRuns: 2000 },
  );
});

test.each([
  'takings://stats',
  'takings://stats?period=never&scope=',
  'takings://stats?period=lifetime',
  'takings://other?period=lifetime&scope=',
  '%',
])('the link %s is malformed', (url) => {
  expect(parseStatsUrl(url)).toBeNull();
});
