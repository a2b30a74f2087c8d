import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { useTheme } from '../theme';
import { STAR } from '../theme/ornament';

const TILE = 56;
const OPACITY = 0.06;

/** Tiles the star faintly over its parent. It belongs on brand fills, never behind a verse. */
export function StarPattern(): ReactNode {
  const id = useId();
  const { colours } = useTheme();
  return (
    <View aria-hidden style={styles.cover}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={id} width={TILE} height={TILE} patternUnits="userSpaceOnUse">
            <Path
              d={STAR}
              transform={`scale(${TILE / 100})`}
              fill="none"
              stroke={colours.onBrand}
              strokeWidth={2.5}
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} opacity={OPACITY} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
