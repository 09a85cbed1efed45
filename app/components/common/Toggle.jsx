import { Switch } from 'react-native';

import { WHITE } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

export function Toggle({ label, value, onChange }) {
  const { colors } = useTheme();
  return (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      thumbColor={WHITE}
      trackColor={{ false: colors.mutedFill, true: colors.accent }}
      style={{ alignSelf: 'center' }}
    />
  );
}
