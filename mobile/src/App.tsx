import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { iconFont, SystemBars } from './components';
import { StoresProvider, usePreferences, useSlice } from './hooks/useStores';
import './i18n/setup';
import { RootNavigator } from './navigation/RootNavigator';
import { useInvite } from './navigation/useInvite';
import { CrashBoundary } from './screens/faults/CrashBoundary';
import { StorageNotice, StorageUnreadable } from './screens/faults/StorageFaults';
import type { Services } from './services/services';
import { fonts, ThemeProvider, useNativeAppearance, useTheme } from './theme';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  return (
    <StoresProvider services={services}>
      <WhenLoaded />
    </StoresProvider>
  );
}

/** Draws nothing, and so leaves the splash up, until the first frame can be the right one. */
function WhenLoaded(): ReactNode {
  const [fontsLoaded, fontError] = useFonts({ ...fonts, ...iconFont });
  const { theme, arabicSize } = usePreferences();
  const statuses = [
    useSlice('preferences', state => state.status),
    useSlice('account', state => state.status),
  ];
  if (statuses.includes('starting') || !(fontsLoaded || fontError)) return null;
  return (
    <ThemeProvider choice={theme} arabicSize={arabicSize}>
      <Shell readable={!statuses.includes('unreadable')} />
    </ThemeProvider>
  );
}

function Shell({ readable }: { readable: boolean }): ReactNode {
  const { colours, scheme } = useTheme();
  const invite = useInvite();
  useNativeAppearance(usePreferences().theme);
  useEffect(() => SplashScreen.hide(), []);
  return (
    // The interface is in English, so it is not mirrored on a phone set to Arabic.
    <SafeAreaProvider style={{ backgroundColor: colours.canvas, direction: 'ltr' }}>
      <SystemBars ground={scheme} />
      <StorageNotice />
      {/* Measures the safe area again, for when the notice has taken the top of the screen. */}
      <SafeAreaProvider>
        <CrashBoundary>
          {readable ? <RootNavigator invite={invite} /> : <StorageUnreadable />}
        </CrashBoundary>
      </SafeAreaProvider>
    </SafeAreaProvider>
  );
}
