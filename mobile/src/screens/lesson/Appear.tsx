import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';
import { useTheme } from '../../theme';
import { space } from '../../theme/measures';

const ENTRANCES = {
  fade: { from: { opacity: 0 } },
  slide: { from: { opacity: 0, transform: [{ translateX: space.gutter }] } },
  rise: { from: { transform: [{ translateY: space.xxl }] } },
};

/** Brings its children in once, when it mounts. With reduced motion every entrance is a fade. */
export function Appear({
  by,
  style,
  ...rest
}: ViewProps & { by: keyof typeof ENTRANCES }): ReactNode {
  const { motion, reducedMotion } = useTheme();
  const entrance = {
    animationName: ENTRANCES[reducedMotion ? 'fade' : by],
    animationDuration: motion.slide,
    animationTimingFunction: 'ease-out',
  } as const;
  return <Animated.View {...rest} style={[style, entrance]} />;
}
