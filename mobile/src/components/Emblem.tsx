import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme';
import { EMBLEM, ORNAMENT_BOX, STAR } from '../theme/ornament';

export function Emblem({
  size = 'emblem',
}: {
  size?: 'disc' | 'emblem' | 'emblemLarge';
}): ReactNode {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <Svg width={theme.size[size]} height={theme.size[size]} viewBox={ORNAMENT_BOX}>
        <Path d={STAR} fill={theme.colours.forest} transform="translate(5 5) scale(0.9)" />
        <Path d={EMBLEM} fill={theme.colours.shine} fillRule="evenodd" />
      </Svg>
    </View>
  );
}
