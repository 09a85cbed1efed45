import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useTheme } from '../context/ThemeContext';
import { useAutomaticRefresh } from '../hooks/useAutomaticRefresh';
import { ImportScreen } from '../screens/Import';
import { SettingsScreen } from '../screens/Settings';
import { StatsScreen } from '../screens/Stats';
import { WidgetsScreen } from '../screens/Widgets';

import { TabBar } from './TabBar';
import { useExternalLaunches } from './useExternalLaunches';

const Tabs = createBottomTabNavigator();

export function TabNavigator() {
  const { hasSidebar } = useTheme();
  useAutomaticRefresh();
  useExternalLaunches();
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: hasSidebar ? 'left' : 'bottom' }}
    >
      <Tabs.Screen name="Stats" component={StatsScreen} />
      <Tabs.Screen name="Widgets" component={WidgetsScreen} />
      <Tabs.Screen name="Import" component={ImportScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
