export { fonts } from './fonts';
export type { Colour, Ground, Tone } from './palette';
export type { Theme } from './theme';
export { ThemeProvider, themedStyles, useTheme } from './ThemeProvider';
export type { TypeVariant } from './typography';
export { useNativeAppearance } from './useNativeAppearance';
