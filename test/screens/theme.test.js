import { AVATAR_COLORS, COLORS, TONES, WALLPAPERS, WHITE } from '../../app/constants/theme';
import { isReadable } from '../../app/domain/widgets/colors';

const TEXT_PAIRS = [
  ...['background', 'surface', 'fill'].flatMap((background) =>
    ['text', 'secondaryText', 'accentText', 'negative', 'warning'].map((text) => [
      text,
      background,
    ]),
  ),
  ...Object.values(TONES).map(({ foreground, background }) => [foreground, background]),
  ['onAccent', 'accent'],
  ['text', 'raisedSurface'],
  ['secondaryText', 'strongBorder'],
  ['background', 'text'],
];

describe.each(Object.entries(COLORS))('the %s theme', (_, colors) => {
  test.each(TEXT_PAIRS)('%s on %s meets WCAG AA', (text, background) => {
    expect(isReadable(colors[text], colors[background])).toBe(true);
  });
});

test.each([...AVATAR_COLORS, ...WALLPAPERS.lockScreen])(
  'white on %s meets WCAG AA',
  (background) => {
    expect(isReadable(WHITE, background)).toBe(true);
  },
);
