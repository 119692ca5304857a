import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ThemeProvider } from '@/components/ui/theme-provider';
import { ToastHost } from '@/components/ui/toast';
import { StoreContext } from '@/hooks/use-app-state';
import { ServicesContext } from '@/hooks/use-services';
import { AppContent } from '@/navigation/app-content';
import { ErrorScreen } from '@/screens/error-screen';
import type { Services } from '@/services/services';
import { AppStore } from '@/store/app-store';
import { FONT_ASSETS } from '@/theme/typography';

export function App({ services }: { services: Services }): ReactNode {
  const [store] = useState(() => new AppStore(services));
  const isLoading = useStore(store.state, (state) => state.loadStatus === 'loading');
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // After a font error, text falls back to the system font.
  const isReady = !isLoading && (areFontsLoaded || fontError !== null);

  useEffect(() => store.start(), [store]);
  useEffect(() => void services.files.deleteCachedFiles(), [services]);
  useEffect(() => {
    if (isReady) services.system.hideSplashScreen();
  }, [isReady, services]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreContext value={store}>
              <ThemeProvider>
                <ErrorBoundary FallbackComponent={ErrorScreen}>
                  <AppContent />
                </ErrorBoundary>
                <ToastHost />
              </ThemeProvider>
            </StoreContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
