import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from './typography';

const MIN_LARGE_FONT_SCALE = 1.4;

/** The multiplier that `Text` applies for the phone's text size setting. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** True at the accessibility text sizes, where a layout stacks what otherwise sits side by side. */
export function useIsLargeText(): boolean {
  return useFontScale() >= MIN_LARGE_FONT_SCALE;
}
