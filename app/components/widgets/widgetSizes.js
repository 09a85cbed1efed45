/** Each family's size in points on a 393 pt iPhone. Previews are laid out at it, then scaled. */
export const WIDGET_SIZES = {
  small: { width: 158, height: 158 },
  medium: { width: 338, height: 158 },
  large: { width: 338, height: 354 },
  circular: { width: 72, height: 72 },
  rectangular: { width: 160, height: 72 },
  inline: { width: 250, height: 26 },
};
