import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';

/** Buttons side by side, the last one (the main action) widest. With large text they stack. */
export function ButtonRow({ children }) {
  const { isLargeText } = useTheme();
  const buttons = Children.toArray(children);
  return (
    <View style={isLargeText ? styles.stack : styles.row}>
      {buttons.map((button, index) => (
        <View
          key={button.key}
          style={!isLargeText && { flex: index === buttons.length - 1 ? 3 : 2 }}
        >
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  stack: { flexDirection: 'column-reverse', gap: 10 },
});
