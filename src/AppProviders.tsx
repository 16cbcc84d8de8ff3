import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CallProvider } from './calling/useCall';
import { SessionGate } from './components/auth/SessionGate';
import type { Services } from './services/services';
import { ServicesContext } from './services/useServices';
import { ThemeContext, useAppearanceStore, usePreferredTheme } from './theme';

/** Everything that a screen needs above it, except the navigator. */
export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  const theme = usePreferredTheme();
  const appearance = useAppearanceStore((state) => state.appearance);

  useEffect(() => services.system.setAppearance(appearance), [services, appearance]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style={theme.isDark ? 'light' : 'dark'} />
          <ServicesContext value={services}>
            <ThemeContext value={theme}>
              <SessionGate>
                <CallProvider>{children}</CallProvider>
              </SessionGate>
            </ThemeContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
