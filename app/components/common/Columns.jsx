import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

/** Puts each child in its own column in a wide window, and stacks them otherwise. */
export function Columns({ weights = [], children }) {
  const { isWide } = useTheme();
  return (
    <View style={[styles.stack, isWide && styles.row]}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={[styles.stack, isWide && { flex: weights[index] ?? 1 }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

/** A vertical group with the standard gap. */
export function Stack({ children }) {
  return <View style={[styles.stack, styles.grow]}>{children}</View>;
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.gap },
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row', gap: SPACING.gutter },
});
