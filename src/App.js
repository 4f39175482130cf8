import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogProvider } from './components/DialogProvider.js';
import { ErrorBoundary } from './components/ErrorBoundary.js';
import { ToastProvider } from './components/ToastProvider.js';
import { TodayProvider } from './hooks/useToday.js';
import { LanguageProvider } from './i18n/LanguageProvider.js';
import { RootNavigator } from './navigation/RootNavigator.js';
import { ServicesContext } from './services/ServicesContext.js';
import { fontAssets } from './theme/fontAssets.js';
import { colors } from './theme/tokens.js';

SplashScreen.preventAutoHideAsync();

export function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const areFontsReady = areFontsLoaded || Boolean(fontError);

  useEffect(() => {
    if (areFontsReady) {
      SplashScreen.hide();
    }
  }, [areFontsReady]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        <ServicesContext value={services}>
          <LanguageProvider>
            <TodayProvider>
              <ToastProvider>
                <DialogProvider>
                  <ErrorBoundary>
                    <RootNavigator areFontsReady={areFontsReady} />
                  </ErrorBoundary>
                </DialogProvider>
              </ToastProvider>
            </TodayProvider>
          </LanguageProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
