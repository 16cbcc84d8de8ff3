export * from './appearanceStore';
export * from './colors';
export * from './metrics';
export * from './typography';
export * from './useAppFonts';
export * from './useFontScale';
export * from './useTheme';
