import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ReminderListeners } from '@/components/reminder/reminder-listeners';
import { OverlayHost } from '@/components/ui/overlay';
import { useAppState } from '@/hooks/use-app-state';
import { RecoveryScreen } from '@/screens/recovery-screen';
import { useTheme } from '@/theme/theme';

import { RootNavigator } from './root-navigator';
import type { StackParameters } from './routes';

/** Shows the navigator once the data has loaded, or the recovery screen if it could not. */
export function AppContent(): ReactNode {
  const { scheme, colors } = useTheme();
  const isLoaded = useAppState((state) => state.loadStatus === 'ready');
  const [isNavigatorReady, setIsNavigatorReady] = useState(false);
  const navigationRef = useNavigationContainerRef<StackParameters>();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const { background, primary } = colors;

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background, primary } }}
      onReady={() => setIsNavigatorReady(true)}
    >
      <OverlayHost>
        {isLoaded ? <RootNavigator /> : <RecoveryScreen />}
        {isLoaded && isNavigatorReady && <ReminderListeners navigation={navigationRef} />}
      </OverlayHost>
    </NavigationContainer>
  );
}
