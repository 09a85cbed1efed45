import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useDispatch, useSelector } from 'react-redux';

import { Toast } from './components/common/Toast';
import { FONTS } from './constants/theme';
import { ServicesContext } from './context/ServicesContext';
import { ThemeProvider } from './context/ThemeContext';
import { RootNavigator } from './navigation/RootNavigator';
import { RecoveryScreen } from './screens/Recovery';
import { startApp } from './store/accountThunks';
import { createAppStore } from './store/createAppStore';

const FONT_ASSETS = {
  ...Feather.font,
  [FONTS.regular]: require('../assets/fonts/Poppins-Regular.ttf'),
  [FONTS.medium]: require('../assets/fonts/Poppins-Medium.ttf'),
  [FONTS.semiBold]: require('../assets/fonts/Poppins-SemiBold.ttf'),
  [FONTS.bold]: require('../assets/fonts/Poppins-Bold.ttf'),
};

// The splash screen stays until the first real screen has been drawn under it.
SplashScreen.preventAutoHideAsync();

function AppContent() {
  const dispatch = useDispatch();
  const status = useSelector((state) => state.session.status);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = status !== 'starting' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    dispatch(startApp());
  }, [dispatch]);

  useEffect(() => {
    if (isReady) SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  if (status !== 'ready')
    return <RecoveryScreen reason={status} onRetry={() => dispatch(startApp())} />;
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <RecoveryScreen reason="renderError" onRetry={resetErrorBoundary} />
      )}
    >
      <RootNavigator />
      <Toast />
    </ErrorBoundary>
  );
}

/** The whole app. `services` comes from `createServices`. */
export function App({ services }) {
  const [store] = useState(() => createAppStore(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <Provider store={store}>
            <ThemeProvider>
              <StatusBar style="auto" />
              <AppContent />
            </ThemeProvider>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
