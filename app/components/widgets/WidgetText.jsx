import { Text } from 'react-native';

import { FONTS } from '../../constants/theme';

/** Widget text has a fixed size, as the widget does. */
export function WidgetText({ size, weight = 'medium', color, lineCount = 1, style, children }) {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={lineCount}
      style={[
        {
          color,
          fontFamily: FONTS[weight],
          fontSize: size,
          lineHeight: Math.round(size * 1.32),
          flexShrink: 1,
        },
        style,
      ]}
    >
      {children}
    </Text>
  );
}
