import { View } from 'react-native';

import { RADII, SHADOWS, SIZES } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { useSelectionHaptic } from '../../hooks/useSelectionHaptic';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A single choice. `labels` maps each value to its label; `disabledValue` cannot be chosen. */
export function SegmentedControl({ label, labels, value, disabledValue, onChange }) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const playHaptic = useSelectionHaptic();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, !isLargeText && styles.row]}>
      {Object.entries(labels).map(([optionValue, optionLabel]) => {
        const isSelected = optionValue === value;
        const isDisabled = optionValue === disabledValue;
        return (
          <Touchable
            key={optionValue}
            role="radio"
            label={optionLabel}
            aria-checked={isSelected}
            isDisabled={isDisabled}
            style={[styles.target, !isLargeText && styles.rowTarget, isDisabled && styles.disabled]}
            onPress={() => {
              playHaptic();
              onChange(optionValue);
            }}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="secondary"
                weight="semiBold"
                color={isSelected ? 'text' : 'secondaryText'}
              >
                {optionLabel}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: RADII.field, backgroundColor: colors.fill },
  row: { flexDirection: 'row' },
  target: { minHeight: SIZES.touchTarget, padding: 3 },
  rowTarget: { flex: 1 },
  disabled: { opacity: 0.4 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field - 3,
  },
  selectedSegment: { backgroundColor: colors.raisedSurface, boxShadow: SHADOWS.control },
}));
