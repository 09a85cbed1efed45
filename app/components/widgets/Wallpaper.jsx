import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { WALLPAPERS } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

/** A gradient backdrop for widget previews. Lock Screen widgets are white, so theirs is dark. */
export function Wallpaper({ isLockScreen = false, style, children, ...viewProps }) {
  const gradientId = useId();
  const { scheme } = useTheme();
  const [startColor, endColor] = WALLPAPERS[isLockScreen ? 'lockScreen' : scheme];
  return (
    <View style={[styles.wallpaper, style]} {...viewProps}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={startColor} />
              <Stop offset="1" stopColor={endColor} />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  wallpaper: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
    overflow: 'hidden',
  },
});
