import type { ReactNode } from 'react';
import { themedStyles, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const FILLED = {
  main: 'onSolid',
  secondary: 'ink',
  reward: 'onReward',
  danger: 'onSolid',
} as const satisfies Record<string, Tone>;

/** A button's words and what it does, for components that place the button themselves. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Shows a spinner and ignores presses, while keeping its place and the focus. */
  busy?: boolean;
  disabled?: boolean;
}

type Props = Action & Pick<TouchableProps, 'style' | 'ref' | 'testID' | 'aria-label'>;

function Labelled({ icon, busy, onPress, tone, ...rest }: Props & { tone: Tone }): ReactNode {
  const styles = useStyles();
  const shown = rest.disabled ? 'inkSoft' : tone;
  return (
    <Touchable
      {...rest}
      aria-busy={busy}
      onPress={() => {
        if (!busy) onPress();
      }}
      style={[styles.row, rest.style]}
    >
      {busy ? <Spinner tone={shown} /> : icon && <Icon name={icon} tone={shown} />}
      <Text variant="button" tone={shown} centred style={styles.label}>
        {rest.label}
      </Text>
    </Touchable>
  );
}

export function Button({
  kind = 'main',
  style,
  ...rest
}: Props & { kind?: keyof typeof FILLED }): ReactNode {
  const styles = useStyles();
  const fill = rest.disabled ? styles.disabled : styles[kind];
  return <Labelled {...rest} tone={FILLED[kind]} style={[styles.filled, fill, style]} />;
}

/** A button that is only its words, for the lesser choice. */
export function TextButton({ tone = 'actionInk', ...rest }: Props & { tone?: Tone }): ReactNode {
  return <Labelled {...rest} tone={tone} />;
}

const useStyles = themedStyles(({ colours, lift, radius, size, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1 },
  filled: { minHeight: size.button, paddingHorizontal: space.lg, paddingVertical: space.sm },
  main: { backgroundColor: colours.action, ...lift.button },
  secondary: {
    backgroundColor: colours.panel,
    borderWidth: size.outline,
    borderColor: colours.edge,
  },
  reward: { backgroundColor: colours.reward },
  danger: { backgroundColor: colours.slip },
  disabled: { backgroundColor: colours.well },
}));
