import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';

export function Toggle({ label, value, onChange }) {
  const { Switch } = useServices();
  const { colors } = useTheme();
  return (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}

      trackColor={{ false: colors.mutedFill, true: colors.accent }}
      style={{ alignSelf: 'center' }}
    />
  );
}
