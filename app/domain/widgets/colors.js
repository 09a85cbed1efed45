import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';

import { WIDGET_TEXT_COLORS } from '../../constants/widgetPalettes';

extend([a11yPlugin, mixPlugin]);

const HEX_PATTERN = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/i;
export const HEX_COLOR_ERROR = 'Use 6 hex digits, such as #34D399.';

const MIN_TEXT_CONTRAST = 4.5;
const SECONDARY_TEXT_FADE = 0.28;

/** Returns `text` as `#RRGGBB`, or null if it is not a 3- or 6-digit hex colour. */
export function parseHexColor(text) {
  const digits = HEX_PATTERN.exec(text.trim())?.[1];
  return digits ? colord(`#${digits}`).toHex().toUpperCase() : null;
}

/** Returns whether text in `color` meets WCAG AA on `background`. */
export function isReadable(color, background) {
  return colord(color).contrast(background) >= MIN_TEXT_CONTRAST;
}

/** Derives a widget's text colours from its background. */
export function buildWidgetColors({ background, accent }) {
  const text = WIDGET_TEXT_COLORS.find((color) => isReadable(color, background));
  const fadedText = colord(text).mix(background, SECONDARY_TEXT_FADE).toHex().toUpperCase();
  return {
    background,
    accent,
    text,
    secondaryText: isReadable(fadedText, background) ? fadedText : text,
  };
}
