import { ActivityIndicator } from 'react-native';

import { RADII, SIZES } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  destructive: 'negative',

  disabled: 'secondaryText',
};

/** `variant` is 'primary', 'secondary' or 'destructive'. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isDisabled,
  isBusy,
  onPress,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const appearance = isDisabled ? 'disabled' : variant;
  const color = LABEL_COLORS[appearance];
  return (
    <Touchable
      label={label}
      isDisabled={Boolean(isDisabled || isBusy)}
      aria-busy={isBusy}
      onPress={onPress}
      style={[styles.button, styles[appearance], isCompact && styles.compact]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText
        variant={isCompact ? 'body' : 'section'}
        weight="semiBold"
        color={color}
        maxScale={1.6}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 6,
    borderRadius: RADII.pill,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: 16 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.strongBorder },
  destructive: { backgroundColor: colors.negativeTint },

  disabled: { backgroundColor: colors.strongBorder },
}));
