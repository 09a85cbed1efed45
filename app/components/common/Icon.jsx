import Feather from '@expo/vector-icons/Feather';

import { useTheme } from '../../context/ThemeContext';

/** A decorative Feather icon. `color` is a theme colour name. */
export function Icon({ name, size = 18, color = 'secondaryText' }) {
  const { colors } = useTheme();
  return <Feather name={name} size={size} color={colors[color]} aria-hidden />;
}
