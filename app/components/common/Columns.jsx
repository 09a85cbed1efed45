import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

/** Puts each child in its own column in a wide window. Otherwise, or with large text, they stack. */
export function Columns({ weights = [], children }) {
  const { isWide, isLargeText } = useTheme();
  const isRow = isWide && !isLargeText;
  return (
    <View style={[styles.stack, isRow && styles.row]}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={[styles.stack, isRow && { flex: weights[index] ?? 1 }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

/** A vertical group with the standard gap. */
export function Stack({ children }) {
  return <View style={styles.stack}>{children}</View>;
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.gap },

  row: { flexDirection: 'row', gap: SPACING.gutter },
});
