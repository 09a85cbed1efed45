import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator, TransitionPresets } from '@react-navigation/stack';
import { useSelector } from 'react-redux';

import { SPACING } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { AppPickerScreen } from '../screens/AppPicker';
import { CurrencyPickerScreen } from '../screens/CurrencyPicker';
import { FigureNotesScreen } from '../screens/FigureNotes';
import { KeySetupScreen } from '../screens/KeySetup';
import { MetricDetailScreen } from '../screens/MetricDetail';
import { OnboardingScreen } from '../screens/Onboarding';
import { WidgetEditorScreen } from '../screens/WidgetEditor';

import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator();

const MODAL_OPTIONS = { ...TransitionPresets.ModalSlideFromBottomIOS, gestureEnabled: false };

export function RootNavigator() {
  const { scheme, colors, isMotionReduced } = useTheme();
  const hasMode = useSelector((state) => state.settings.mode !== null);
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
  };
  const screenOptions = {
    ...TransitionPresets.SlideFromRightIOS,
    headerShown: false,
    animation: isMotionReduced ? 'none' : 'default',
    cardStyle: { flex: 1 },
    // The back gesture starts left of a chart, so that scrubbing never triggers it.
    gestureResponseDistance: 2 * SPACING.gutter,
  };

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={screenOptions}>
        {hasMode ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="MetricDetail" component={MetricDetailScreen} />
            <Stack.Screen name="CurrencyPicker" component={CurrencyPickerScreen} />
            <Stack.Screen name="FigureNotes" component={FigureNotesScreen} />
            <Stack.Screen name="AppPicker" component={AppPickerScreen} options={MODAL_OPTIONS} />
            <Stack.Screen
              name="WidgetEditor"
              component={WidgetEditorScreen}
              options={MODAL_OPTIONS}
            />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        <Stack.Screen name="KeySetup" component={KeySetupScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
