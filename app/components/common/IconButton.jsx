import { SIZES } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `variant` is 'fill', 'primary' or 'plain'. */
export function IconButton({ label, icon, variant = 'fill', onPress }) {
  const styles = useStyles();
  const color = { fill: 'text', primary: 'onAccent', plain: 'secondaryText' }[variant];
  return (
    <Touchable label={label} onPress={onPress} style={[styles.button, styles[variant]]}>
      <Icon name={icon} size={variant === 'plain' ? 18 : 20} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: SIZES.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  fill: { backgroundColor: colors.fill },
  primary: { backgroundColor: colors.accent },
  plain: {},
}));
