import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { useTheme, type Colour } from '../theme';

interface Props {
  /** From 0 to 1. */
  share: number;
  /** Null where text beside the bar, or the button around it, already gives the figure. */
  label: string | null;
  fill?: Colour;
  track?: Colour;
  thin?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  share,
  label,
  fill = 'action',
  track = 'well',
  thin,
  style,
}: Props): ReactNode {
  const { colours, motion, radius, reducedMotion, size } = useTheme();
  const percent = Math.min(Math.max(share, 0), 1) * 100;
  const height = thin ? size.barThin : size.bar;
  const shape = { height, borderRadius: radius.round };
  return (
    <View
      {...(label === null
        ? { 'aria-hidden': true }
        : {
            accessible: true,
            role: 'progressbar',
            'aria-label': label,
            'aria-valuemin': 0,
            'aria-valuemax': 100,
            'aria-valuenow': Math.round(percent),
          })}
      style={[shape, { backgroundColor: colours[track] }, style]}
    >
      <Animated.View
        style={{
          ...shape,
          width: `${percent}%`,
          minWidth: percent > 0 ? height : 0,
          backgroundColor: colours[fill],
          transitionProperty: 'width',
          transitionDuration: reducedMotion ? 0 : motion.fill,
        }}
      />
    </View>
  );
}
