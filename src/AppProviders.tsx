import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CallProvider } from './calling/useCall';
import { SessionGate } from './components/auth/SessionGate';
import type { Services } from './services/services';
import { ServicesContext } from './services/useServices';
import { createThemedStyles, useAppearanceStore, useTheme } from './theme';

/** Everything that a screen needs above it, except the navigator. */
export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const appearance = useAppearanceStore((state) => state.appearance);

  useEffect(() => services.system.setAppearance(appearance), [services, appearance]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style={isDark ? 'light' : 'dark'} />
          <ServicesContext value={services}>
            <SessionGate>
              <CallProvider>{children}</CallProvider>
            </SessionGate>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
