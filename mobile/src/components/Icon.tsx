import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, type Colour, type Tone } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const iconFont = Ionicons.font;

interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: 'iconSmall' | 'icon' | 'iconLarge';
}

/** Decoration: the control or text beside an icon carries its meaning. */
export function Icon({ name, tone = 'ink', size = 'icon' }: IconProps): ReactNode {
  const theme = useTheme();
  return <Ionicons aria-hidden name={name} size={theme.size[size]} color={theme.colours[tone]} />;
}

const ICON_IN = {
  tick: 'iconSmall',
  avatar: 'icon',
  disc: 'icon',
  discLarge: 'iconLarge',
} as const;

interface IconDiscProps {
  name: IconName;
  tone?: Tone;
  fill?: Colour;
  size?: keyof typeof ICON_IN;
}

export function IconDisc({
  name,
  tone = 'actionInk',
  fill = 'actionWash',
  size = 'disc',
}: IconDiscProps): ReactNode {
  const theme = useTheme();
  const side = theme.size[size];
  const shape = { width: side, height: side, borderRadius: theme.radius.round };
  return (
    <View style={[styles.disc, shape, { backgroundColor: theme.colours[fill] }]}>
      <Icon name={name} tone={tone} size={ICON_IN[size]} />
    </View>
  );
}

const styles = StyleSheet.create({ disc: { alignItems: 'center', justifyContent: 'center' } });
