import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { RADII, SIZES } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useSelectionHaptic } from '../../hooks/useSelectionHaptic';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

/**
 * A scrolling single choice among `{ value, label }` options, which keeps the chosen one in view.
 * It extends into the screen's gutters, except in a wide layout.
 */
export function ChipRow({ label, options, value, onChange }) {
  const styles = useStyles();
  const { gutter, isWide, isMotionReduced } = useTheme();
  const playHaptic = useSelectionHaptic();
  const scrollRef = useRef(null);
  const [{ width }, onLayout] = useLayoutSize();
  const [centers, setCenters] = useState({});
  const selectedCenter = centers[value];
  const bleed = isWide ? 0 : gutter;

  useEffect(() => {
    if (selectedCenter === undefined || width === 0) return;
    // A chip that is well inside the first screenful needs no scrolling.
    const x = selectedCenter < width - 70 ? 0 : selectedCenter - width * 0.55;
    scrollRef.current.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedCenter, width, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onLayout={onLayout}
      style={[styles.scroll, { marginHorizontal: -bleed }]}
      contentContainerStyle={[styles.content, { paddingHorizontal: bleed }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            style={styles.target}
            onLayout={({ nativeEvent: { layout } }) =>
              setCenters((previous) => ({
                ...previous,
                [option.value]: layout.x + layout.width / 2,
              }))
            }
            onPress={() => {
              playHaptic();
              onChange(option.value);
            }}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <AppText
                variant="secondary"
                weight="semiBold"
                color={isSelected ? 'onAccent' : 'secondaryText'}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scroll: { flexGrow: 0, flexShrink: 0, marginVertical: -4 },
  content: { gap: 6 },
  target: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 7.5,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
