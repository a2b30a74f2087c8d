import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Scheme } from './palette';
import { buildTheme, type Theme } from './theme';
import type { ArabicSize } from './typography';

export type ThemeChoice = Scheme | 'system';

const ThemeContext = createContext<Theme | undefined>(undefined);

interface Props {
  choice: ThemeChoice;
  arabicSize: ArabicSize;
  children: ReactNode;
}

export function ThemeProvider({ choice, arabicSize, children }: Props): ReactNode {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? system : choice;
  const { fontScale } = useWindowDimensions();
  const reducedMotion = useReducedMotion();
  const theme = useMemo(
    () => buildTheme({ scheme, arabicSize, fontScale, reducedMotion }),
    [scheme, arabicSize, fontScale, reducedMotion],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) throw new Error('useTheme needs a ThemeProvider above it.');
  return theme;
}

/** Makes a hook that returns a style sheet, built once for each theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}
