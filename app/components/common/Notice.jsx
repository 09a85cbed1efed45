import { StyleSheet, View } from 'react-native';

import { TONES } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';

import { AppText } from './AppText';
import { Icon } from './Icon';

const ICONS = { negative: 'alert-circle', warning: 'alert-triangle', neutral: 'info' };

/** A line of explanation beside an icon. A negative one is announced. */
export function Notice({ tone = 'neutral', children }) {
  const { isLargeText } = useTheme();
  const color = TONES[tone].foreground;
  useAnnouncement(tone === 'negative' && children);
  return (
    <View style={styles.notice}>
      {!isLargeText && (
        <View style={styles.icon}>
          <Icon name={ICONS[tone]} size={14} color={color} />
        </View>
      )}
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
