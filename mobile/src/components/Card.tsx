import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { themedStyles, useTheme, type Ground } from '../theme';
import { StarPattern } from './StarPattern';
import { Touchable } from './Touchable';

type Pressing = { onPress: () => void; label: string } | { onPress?: never; label?: never };
type Props = Pick<ViewProps, 'children' | 'style' | 'onLayout' | 'testID'> & Pressing;

function Surface({ style, ...props }: Props): ReactNode {
  const shape = [useStyles().card, style];
  return props.onPress ? <Touchable {...props} style={shape} /> : <View {...props} style={shape} />;
}

/** With `onPress` the whole card is one button. `parchment` is the gold-edged card for verses. */
export function Card({ ground = 'panel', style, ...rest }: Props & { ground?: Ground }): ReactNode {
  const styles = useStyles();
  const { colours, lift } = useTheme();
  return (
    <Surface
      {...rest}
      style={[
        { backgroundColor: colours[ground] },
        ground === 'panel' && lift.card,
        ground === 'parchment' && styles.parchment,
        style,
      ]}
    />
  );
}

/** A starred green card. Its text is `onBrand` or `shine`. */
export function BrandCard({ children, style, ...rest }: Props): ReactNode {
  return (
    <Surface {...rest} style={[useStyles().brand, style]}>
      <StarPattern />
      {children}
    </Surface>
  );
}

const useStyles = themedStyles(({ colours, radius, size, space }) => ({
  card: { borderRadius: radius.card, padding: space.lg, gap: space.md },
  parchment: { padding: space.gutter, borderWidth: size.outline, borderColor: colours.gilt },
  brand: { padding: space.gutter, backgroundColor: colours.grove, overflow: 'hidden' },
}));
