import { View } from 'react-native';

import { RADII } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';

import { AppText } from './AppText';

/** A strip of `{ label, valueText }` figures. With large text they stack. */
export function StatTiles({ tiles }) {
  const styles = useStyles();
  const { isLargeText, isNarrow } = useTheme();
  return (
    <View style={[styles.strip, !isLargeText && styles.row]}>
      {tiles.map(({ label, valueText }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${valueText}`}
          style={!isLargeText && styles.tile}
        >
          <AppText
            variant={isNarrow ? 'section' : 'figure'}
            weight="bold"
            isCentered
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {valueText}
          </AppText>
          <AppText variant="caption" color="secondaryText" isCentered>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: {
    gap: 8,
    paddingVertical: 10,
    paddingHorizontal: 8,
    borderRadius: RADII.field,
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row' },
  tile: { flex: 1 },
}));
