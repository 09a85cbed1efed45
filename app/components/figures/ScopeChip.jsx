import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { RADII, SIZES } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useScopeName } from '../../hooks/useFigures';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export function ScopeChip() {
  const styles = useStyles();
  const navigation = useNavigation();
  const scopeName = useScopeName(useSelector((state) => state.settings.scope));
  return (
    <Touchable
      label={`Scope: ${scopeName}`}
      onPress={() => navigation.navigate('AppPicker')}
      style={styles.chip}
    >
      <Icon name="layers" size={16} color="accentText" />
      <AppText
        variant="secondary"
        weight="semiBold"
        maxScale={1.4}
        numberOfLines={1}
        style={styles.name}
      >
        {scopeName}
      </AppText>
      <Icon name="chevron-down" size={16} color="text" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexShrink: 1,
    maxWidth: 320,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.surface,
  },
  name: { flexShrink: 1 },
}));
