import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useAppState } from '@/hooks/use-app-state';
import { useServices } from '@/hooks/use-services';
import { ThemeContext, THEMES } from '@/theme/theme';

/** Applies the Appearance setting to the app's components and to native views. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { system } = useServices();
  const appearance = useAppState((state) => state.database.settings.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => system.setAppearance(appearance), [system, appearance]);

  return (
    <ThemeContext value={THEMES[scheme]}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
