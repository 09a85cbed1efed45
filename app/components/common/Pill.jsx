import { StyleSheet, View } from 'react-native';

import { RADII, TONES } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';

export function Pill({ text, icon, tone }) {
  const { colors, isLargeText } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={isLargeText ? 20 : 12} color={foreground} />}
      <AppText variant="caption" weight="semiBold" color={foreground}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADII.pill,
  },
});
