import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { TONES } from '../../constants/theme';

const ICONS = { negative: 'alert-circle', warning: 'alert-triangle', neutral: 'info' };

/** A line of explanation beside an icon. A negative one is announced as an alert. */
export function Notice({ tone = 'neutral', children }) {
  const color = TONES[tone].foreground;
  return (
    <View style={styles.notice} role={tone === 'negative' ? 'alert' : undefined}>
      <View style={styles.icon}>
        <Icon name={ICONS[tone]} size={14} color={color} />
      </View>
      <AppText variant="caption" color={color} style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});
