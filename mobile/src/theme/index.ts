export { fonts } from './fonts';
export type { Colour, Ground, Tone } from './palette';
export type { Theme } from './theme';
export { ThemeProvider, themedStyles, useTheme, type ThemeChoice } from './ThemeProvider';
export type { ArabicSize, TypeVariant } from './typography';
export { useNativeAppearance } from './useNativeAppearance';
