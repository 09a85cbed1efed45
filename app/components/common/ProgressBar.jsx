import { View } from 'react-native';

import { createThemedStyles } from '../../context/ThemeContext';

/** With a `label` it is announced as progress; without one it is decorative. */
export function ProgressBar({ label, fraction, style }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  const accessibilityProps = label && {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  };
  return (
    <View style={[styles.track, style]} {...accessibilityProps}>
      {fraction > 0 && <View style={[styles.fill, { width: `${percent}%` }]} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, borderRadius: 3, backgroundColor: colors.strongBorder },
  fill: { height: 6, minWidth: 6, borderRadius: 3, backgroundColor: colors.accent },
}));
