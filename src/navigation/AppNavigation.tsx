import {
  createStaticNavigation,
  DarkTheme,
  DefaultTheme,
  type InitialState,
} from '@react-navigation/native';
import { useMemo } from 'react';

import { OverlayHost } from '../components/ui';
import { useTheme } from '../theme';
import { RootStack } from './RootStack';

const Navigation = createStaticNavigation(RootStack);

export function AppNavigation({ initialState }: { initialState?: InitialState }) {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  return (
    <>
      <Navigation
        theme={navigationTheme}
        initialState={initialState}
        documentTitle={{ enabled: false }}
      />
      <OverlayHost />
    </>
  );
}
