import { range } from 'd3-array';
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

/** The widths of the headline card and the top list, side by side above the grid. */
export const WIDE_COLUMN_WEIGHTS = [5, 3.4];

/** Equal-width cards: four across in a wide window, two on a phone, and half that with large text. */
export function CardGrid({ children }) {
  const { isWide, isLargeText } = useTheme();
  const cards = Children.toArray(children);
  const columnCount = (isWide ? 4 : 2) / (isLargeText ? 2 : 1);
  return range(0, cards.length, columnCount).map((startIndex) => (
    <View key={startIndex} style={[styles.row, isWide && styles.wideRow]}>
      {cards.slice(startIndex, startIndex + columnCount).map((card) => (
        <View key={card.key} style={styles.cell}>
          {card}
        </View>
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.gap },
  wideRow: { gap: SPACING.gutter },
  cell: { flex: 1 },
});
