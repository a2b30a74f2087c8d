import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { arabicDigits } from '../i18n';
import { useTheme } from '../theme';
import { ORNAMENT_BOX, STAR } from '../theme/ornament';
import { Text } from './Text';

interface Props {
  value: number;
  /** Arabic-Indic digits, as a mushaf prints them. */
  arabic?: boolean;
  side?: number;
}

/** A number inside the star. Both grow together with the phone's text size. */
export function StarNumber({ value, arabic, side: base }: Props): ReactNode {
  const { colours, fontScale, size } = useTheme();
  const side = (base ?? size.avatar) * Math.min(fontScale, 1.5);
  const fontSize = side * (value < 100 ? 0.35 : 0.29) * (arabic ? 1.42 : 1);
  return (
    <View style={[styles.frame, { width: side, height: side }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={side} height={side} viewBox={ORNAMENT_BOX}>
          <Path d={STAR} fill={colours.rewardWash} stroke={colours.reward} strokeWidth={3} />
        </Svg>
      </View>
      <Text
        variant={arabic ? 'naskh' : 'tag'}
        tone="rewardInk"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: side }}
      >
        {arabic ? arabicDigits(value) : value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center' } });
