import type { ReactNode } from 'react';
import { themedStyles, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  tone?: Tone;
  /** `bare` has no disc, for use on cards and brand fills. */
  kind?: 'raised' | 'wash' | 'bare';
}

export function IconButton({ icon, tone, kind = 'raised', style, ...rest }: Props): ReactNode {
  const styles = useStyles();
  const usual = kind === 'wash' ? 'actionInk' : 'ink';
  return (
    <Touchable
      {...rest}
      style={[styles.bare, styles[kind], rest.disabled && styles.disabled, style]}
    >
      <Icon name={icon} tone={tone ?? (rest.disabled ? 'inkSoft' : usual)} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colours, lift, radius }) => ({
  bare: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  raised: { backgroundColor: colours.panel, ...lift.card },
  wash: { backgroundColor: colours.actionWash },
  disabled: { backgroundColor: colours.well },
}));
