import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

/** Keeps the clock and the system's buttons legible on a ground. The one mounted last wins. */
export function SystemBars({ ground }: { ground: 'light' | 'dark' }): ReactNode {
  // Both styles name the colour of the content: so the navigation bar's native code reads its own.
  const content = ground === 'dark' ? 'light' : 'dark';
  return (
    <>
      <StatusBar style={content} />
      <NavigationBar style={content} />
    </>
  );
}
