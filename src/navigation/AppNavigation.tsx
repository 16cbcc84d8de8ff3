import {
  createStaticNavigation,
  DarkTheme,
  DefaultTheme,
  useNavigationContainerRef,
  type InitialState,
} from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { OverlayHost } from '../components/ui';
import { useTheme } from '../theme';
import { RootStack } from './RootStack';
import { usePushNavigation } from './usePushNavigation';

const Navigation = createStaticNavigation(RootStack);

export function AppNavigation({ initialState }: { initialState?: InitialState }) {
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.background },
      isMotionReduced,
    };
  }, [colors, isDark, isMotionReduced]);
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  usePushNavigation(navigationRef, isReady);

  return (
    <>
      <Navigation
        ref={navigationRef}
        onReady={() => setIsReady(true)}
        theme={navigationTheme}
        initialState={initialState}
        documentTitle={{ enabled: false }}
      />
      <OverlayHost />
    </>
  );
}
