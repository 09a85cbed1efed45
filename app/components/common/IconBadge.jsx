import { StyleSheet, View } from 'react-native';

import { TONES } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

import { Icon } from './Icon';

export function IconBadge({ icon, tone = 'accent', size = 34, isRound = false }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const shape = { width: size, height: size, borderRadius: isRound ? size / 2 : size * 0.3 };
  return (
    <View style={[styles.badge, shape, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={Math.round(size * 0.5)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
