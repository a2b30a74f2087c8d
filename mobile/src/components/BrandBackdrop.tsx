import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../theme';
import { StarPattern } from './StarPattern';
import { SystemBars } from './SystemBars';

function Glow(): ReactNode {
  const id = useId();
  const { colours } = useTheme();
  return (
    <Svg width="100%" height="100%">
      <Defs>
        <RadialGradient id={id} cx="50%" cy="8%" r="75%">
          <Stop offset={0} stopColor={colours.grove} />
          <Stop offset={1} stopColor={colours.night} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}

/** The starred ground of a screen that is dark in both themes. */
export function BrandBackdrop({ ground }: { ground: 'night' | 'forest' }): ReactNode {
  const { colours } = useTheme();
  const focused = useIsFocused();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {focused && <SystemBars ground="dark" />}
      {ground === 'night' ? (
        <Glow />
      ) : (
        <LinearGradient colors={[colours.forest, colours.grove]} style={StyleSheet.absoluteFill} />
      )}
      <StarPattern />
    </View>
  );
}
