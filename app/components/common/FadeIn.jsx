import { useEffect, useState } from 'react';
import { Animated } from 'react-native';

import { useTheme } from '../../context/ThemeContext';

/** Fades and slides its children in when it mounts, unless Reduce Motion is on. */
export function FadeIn({ distance = 10, style, ...viewProps }) {
  const { isMotionReduced } = useTheme();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: 220,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [distance, 0] });
  return (
    <Animated.View
      style={[style, { opacity: progress, transform: [{ translateY }] }]}
      {...viewProps}
    />
  );
}
