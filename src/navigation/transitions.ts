import type { Theme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

declare module '@react-navigation/core' {
  interface Theme {
    /** The native stack ignores Reduce Motion, and screen options can read only the theme. */
    isMotionReduced?: boolean;
  }
}

/** The options of a screen that the platform slides in from the side. */
export function getPushOptions({ theme }: { theme: Theme }): NativeStackNavigationOptions {
  return { animation: theme.isMotionReduced ? 'fade' : 'default' };
}

/** The options of a form or another self-contained task, which rises from the bottom. */
export function getModalOptions({ theme }: { theme: Theme }): NativeStackNavigationOptions {
  return { animation: theme.isMotionReduced ? 'fade' : 'slide_from_bottom' };
}
