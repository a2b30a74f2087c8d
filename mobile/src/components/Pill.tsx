import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles, type Tone } from '../theme';
import { useChoiceStyle } from './Choice';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = {
  plain: 'inkSoft',
  action: 'actionInk',
  reward: 'rewardInk',
  slip: 'slipInk',
  shine: 'shine',
} as const satisfies Record<string, Tone>;

export type PillKind = keyof typeof TONES;

interface PillProps {
  text: string;
  icon?: IconName;
  /** `shine` is the gold outline for brand fills. */
  kind?: PillKind;
  /** What a screen reader says, where the icon carries part of the meaning. */
  label?: string;
}

/** A small fact: a streak, a state, a count. */
export function Pill({ text, icon, kind = 'plain', label }: PillProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      {...(label !== undefined && { accessible: true, role: 'img', 'aria-label': label })}
      style={[styles.pill, styles.fact, styles[kind]]}
    >
      {icon && <Icon name={icon} tone={TONES[kind]} size="iconSmall" />}
      <Text variant="tag" tone={TONES[kind]} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

interface ChoicePillProps extends Pick<TouchableProps, 'label' | 'onPress' | 'disabled' | 'style'> {
  chosen: boolean;
  /** Radios go inside a `ChoiceGroup`. */
  role?: 'radio' | 'checkbox' | 'switch';
  /** Shorter words to show in place of the label. */
  text?: string;
}

export function ChoicePill({
  chosen,
  role = 'radio',
  text,
  style,
  ...rest
}: ChoicePillProps): ReactNode {
  const styles = useStyles();
  const choice = useChoiceStyle(chosen);
  return (
    <Touchable {...rest} role={role} aria-checked={chosen} style={[styles.pill, choice, style]}>
      {chosen && <Icon name="checkmark-sharp" tone="actionInk" size="iconSmall" />}
      <Text variant="tag" tone={chosen ? 'actionInk' : 'ink'} style={styles.text}>
        {text ?? rest.label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colours, radius, size, space }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
  fact: { minHeight: size.pill },
  text: { flexShrink: 1 },
  plain: { backgroundColor: colours.well },
  action: { backgroundColor: colours.actionWash },
  reward: { backgroundColor: colours.rewardWash },
  slip: { backgroundColor: colours.slipWash },
  shine: { borderWidth: size.hairline, borderColor: colours.shine },
}));
