import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, TONES } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A tinted message with an optional `{ label, onPress }` action.  */
export function Banner({ tone, icon, title, text, action }) {
  const { colors, isLargeText } = useTheme();
  const { foreground, background } = TONES[tone];
  useAnnouncement(tone === 'negative' && title);
  const isActionBelow = isLargeText || Boolean(text);
  const actionButton = action && (
    <Touchable
      label={action.label}
      onPress={action.onPress}
      style={[
        styles.action,
        isActionBelow && (isLargeText ? styles.largeAction : styles.actionBelow),
      ]}
    >
      <AppText variant="secondary" weight="semiBold" color={foreground}>
        {action.label}
      </AppText>
    </Touchable>
  );
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      {!isLargeText && (
        <View style={styles.icon}>
          <Icon name={icon} size={16} color={foreground} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="secondary" weight={text ? 'semiBold' : 'medium'} color={foreground}>
          {title}
        </AppText>
        {text ? (
          <AppText variant="caption" color={foreground}>
            {text}
          </AppText>
        ) : null}

        {isActionBelow && actionButton}
      </View>
      {!isActionBelow && actionButton}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: RADII.field,
  },
  icon: { height: SIZES.touchTarget, justifyContent: 'center' },
  texts: { flex: 1, justifyContent: 'center', paddingVertical: 12 },
  action: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, justifyContent: 'center' },
  largeAction: { alignSelf: 'flex-start', marginTop: 4 },
  actionBelow: { alignSelf: 'flex-start', marginTop: -6, marginBottom: -12 },
});
