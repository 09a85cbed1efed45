import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';

import { AppText } from './AppText';

/** The left-aligned title of a tab, with an optional control on the right. */
export function TabHeader({ title, subtitle, trailing }) {
  const { isNarrow } = useTheme();
  const subtitleText = (
    <AppText variant="secondary" color="secondaryText" maxScale={1.5} numberOfLines={2}>
      {subtitle}
    </AppText>
  );
  return (
    <View>
      <View style={styles.row}>
        <View style={[styles.texts, !trailing && styles.shrinkable]}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {!isNarrow && subtitleText}
        </View>
        {trailing}
      </View>
      {isNarrow && subtitleText}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flexGrow: 1 },
  shrinkable: { flexShrink: 1 },
});
