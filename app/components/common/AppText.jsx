import { Text } from 'react-native';

import { FONTS, TEXT_STYLES } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

/** Returns a text style with Dynamic Type applied. Use it with `allowFontScaling={false}`. */
export function useTextStyle({ variant = 'body', weight, color = 'text', maxScale }) {
  const { colors, fontScale } = useTheme();
  const preset = TEXT_STYLES[variant];
  const scale = Math.min(fontScale, maxScale ?? preset.maxScale);
  return {
    color: colors[color],
    fontFamily: FONTS[weight ?? preset.weight],
    fontSize: preset.size * scale,
    lineHeight: preset.lineHeight * scale,
  };
}

/** `variant` is a key of TEXT_STYLES, `weight` of FONTS and `color` of the theme's colours. */
export function AppText({ variant, weight, color, maxScale, isCentered, style, ...textProps }) {
  const textStyle = useTextStyle({ variant, weight, color, maxScale });
  return (
    <Text
      allowFontScaling={false}
      style={[textStyle, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}
