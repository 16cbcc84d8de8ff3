export const spacing = {
  xs: 4,
  tight: 6,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
} as const;

export const radii = { tile: 10, control: 14, card: 18, sheet: 22, full: 999 } as const;

export const sizes = {
  touchTarget: 48,
  control: 52,
  controlSmall: 36,
  /** Bottom padding that lets the last row of a list scroll clear of the FAB. */
  listEndPadding: 88,
} as const;

export const shadows = {
  hero: { boxShadow: '0 8px 20px rgba(52, 62, 214, 0.24)' },
  fab: { boxShadow: '0 6px 16px rgba(52, 62, 214, 0.34)' },
  raised: { boxShadow: '0 1px 3px rgba(12, 15, 27, 0.14)' },
  floating: { boxShadow: '0 6px 18px rgba(12, 15, 27, 0.12)' },
  sheet: { boxShadow: '0 -6px 24px rgba(12, 15, 27, 0.16)' },
} as const;

/** Suppresses the focus outline of a container, or of a control that draws its own. */
export const noOutline = { outlineStyle: 'solid', outlineWidth: 0 } as const;

/** Durations are in milliseconds. */
export const motion = {
  pressScale: 0.97,
  pressDuration: 100,
  toggleDuration: 150,
  enterDuration: 200,
  enterOffset: 8,
  exitDuration: 180,
  sheetDuration: 300,
  skeletonDelay: 200,
  skeletonPeriod: 1200,
  ringPeriod: 1600,
  toastDuration: 3000,
} as const;

/** Returns the `hitSlop` that extends a control of `size` points to the minimum touch target. */
export function getHitSlop(size: number): number {
  return Math.max(0, (sizes.touchTarget - size) / 2);
}
