import { useEffect, useState } from 'react';
import { Animated } from 'react-native';

import { useTheme } from '../../context/ThemeContext';

/** A pulsing placeholder for content that is loading. */
export function Skeleton({ width = '100%', height, radius = 8 }) {
  const { colors, isMotionReduced } = useTheme();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const fadeTo = (toValue) =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: true });
    const animation = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      style={{ width, height, opacity, borderRadius: radius, backgroundColor: colors.fill }}
    />
  );
}
