import { View } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { RADII, SIZES } from '../constants/theme';
import { createThemedStyles, useTheme } from '../context/ThemeContext';

const TAB_ICONS = {
  Stats: 'bar-chart-2',
  Widgets: 'grid',
  Import: 'download',
  Settings: 'settings',
};

/** Bottom tabs, or a sidebar in a wide window. */
export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const { hasSidebar } = useTheme();
  const barStyle = hasSidebar
    ? [styles.sidebar, { paddingTop: insets.top + 24 }]
    : [styles.bottomBar, { paddingBottom: Math.max(insets.bottom - 6, 4) }];

  return (
    <View role="tablist" style={barStyle}>
      {hasSidebar && (
        <AppText variant="title" maxScale={1.3} style={styles.brand}>
          Takings
        </AppText>
      )}
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accentText' : 'secondaryText';
        return (
          <Touchable
            key={key}
            role="tab"
            label={name}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={name}
            onPress={() => navigation.navigate(name)}
            style={
              hasSidebar ? [styles.sidebarItem, isSelected && styles.selectedItem] : styles.tab
            }
          >
            <Icon name={TAB_ICONS[name]} size={22} color={color} />
            <AppText
              variant={hasSidebar ? 'body' : 'axis'}
              weight="semiBold"
              color={color}
              maxScale={hasSidebar ? 1.6 : 1.2}
            >
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bottomBar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: 4,
  },
  sidebar: {
    width: SIZES.sidebar,
    gap: 2,
    paddingHorizontal: 14,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  brand: { marginLeft: 12, marginBottom: 18 },
  sidebarItem: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    borderRadius: RADII.field,
  },
  selectedItem: { backgroundColor: colors.accentTint },
}));
