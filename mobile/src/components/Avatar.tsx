import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles, useTheme } from '../theme';
import { initialsOf } from './initials';
import { Text } from './Text';

const LOOKS = [
  { fill: 'grove', tone: 'onBrand' },
  { fill: 'reward', tone: 'onReward' },
  { fill: 'action', tone: 'onSolid' },
] as const;

interface Props {
  name: string;
  size?: 'pill' | 'avatar' | 'row';
  style?: StyleProp<ViewStyle>;
}

/** A person's initials, in a colour that their name always gets. */
export function Avatar({ name, size = 'avatar', style }: Props): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  const { fill, tone } = LOOKS[sum % LOOKS.length] ?? LOOKS[0];
  const side = theme.size[size];
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: side, height: side, backgroundColor: theme.colours[fill] },
        style,
      ]}
    >
      <Text variant={size === 'row' ? 'heading' : 'tag'} tone={tone} allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ radius }) => ({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
}));
