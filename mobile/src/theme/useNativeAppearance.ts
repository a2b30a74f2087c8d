import { setBackgroundColorAsync } from 'expo-system-ui';
import { useLayoutEffect } from 'react';
import { Appearance, Platform } from 'react-native';
import { useTheme, type ThemeChoice } from './ThemeProvider';

/** Carries the theme to what the system draws: the root view, scroll bars and the share sheet. */
export function useNativeAppearance(choice: ThemeChoice): void {
  const { canvas } = useTheme().colours;
  useLayoutEffect(() => {
    if (Platform.OS === 'web') return;
    Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  }, [choice]);
  useLayoutEffect(() => void setBackgroundColorAsync(canvas), [canvas]);
}
