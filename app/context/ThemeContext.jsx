import { createContext, use, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import { COLORS, LARGE_TEXT_SCALE, SIZES, SPACING } from '../constants/theme';

import { useServices } from './ServicesContext';

const ThemeContext = createContext(null);

function useIsMotionReduced() {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
}

/** Follows the system's appearance, text size and Reduce Motion, and the window's width. */
export function ThemeProvider({ children }) {
  const { useFontScale } = useServices();
  const fontScale = useFontScale();
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const isMotionReduced = useIsMotionReduced();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;

  const theme = useMemo(() => {
    const isLargeText = fontScale >= LARGE_TEXT_SCALE;
    const hasSidebar = width >= SIZES.sidebarBreakpoint;
    const contentWidth = hasSidebar ? width - SIZES.sidebar : width;
    const isWide = contentWidth >= SIZES.wideBreakpoint;
    return {
      scheme,
      colors: COLORS[scheme],
      fontScale,
      isLargeText,
      isMotionReduced,
      hasSidebar,
      isWide,
      hasTwoPanes: isWide && isLandscape,
      isNarrow: width < SIZES.narrowBreakpoint || isLargeText,
      gutter: width >= SIZES.wideBreakpoint ? SPACING.wideGutter : SPACING.gutter,
    };
  }, [scheme, fontScale, isMotionReduced, width, isLandscape]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return use(ThemeContext);
}

/** Returns a hook that gives the StyleSheet of `getStyles(colors)` for the current appearance. */
export function createThemedStyles(getStyles) {
  const styleSheets = {
    light: StyleSheet.create(getStyles(COLORS.light)),
    dark: StyleSheet.create(getStyles(COLORS.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
