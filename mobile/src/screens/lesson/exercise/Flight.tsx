import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../../../theme';

interface Props {
  /** Finds the view to fly in from, when this one mounts. Without one it simply appears. */
  from: () => View | null | undefined;
  children: ReactNode;
}

export function Flight({ from, children }: Props): ReactNode {
  const { motion, reducedMotion } = useTheme();
  const landing = useRef<View>(null);
  const [origin] = useState(() => (reducedMotion ? null : from()));
  const offset = useSharedValue(origin ? undefined : { x: 0, y: 0 });
  const toGo = useSharedValue(1);

  useLayoutEffect(() => {
    origin?.measureInWindow((fromX, fromY, fromWidth) =>
      landing.current?.measureInWindow((x, y, width) => {
        offset.set({ x: fromX - x + (fromWidth - width) / 2, y: fromY - y });
        toGo.set(withTiming(0, { duration: motion.slide, easing: Easing.out(Easing.cubic) }));
      }),
    );
  }, [origin, offset, toGo, motion]);

  const flying = useAnimatedStyle(() => {
    const { x = 0, y = 0 } = offset.get() ?? {};
    return {
      opacity: offset.get() ? 1 : 0,
      transform: [{ translateX: x * toGo.get() }, { translateY: y * toGo.get() }],
    };
  });

  return (
    <View ref={landing} collapsable={false} style={styles.untouchable}>
      <Animated.View style={flying}>{children}</Animated.View>
    </View>
  );
}

// A tile in flight passes over others, and must not take their taps.
const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
