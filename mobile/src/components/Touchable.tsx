import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { themedStyles } from '../theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'role' | 'onPress'> {
  /** What a screen reader says. It should hold the visible words. */
  label: string;
  onPress: () => void;
  role?: 'button' | 'link' | 'radio' | 'checkbox' | 'switch' | 'tab';
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

interface KeyPress {
  key?: string;
  preventDefault: () => void;
}

/** The base of every control: a labelled target of at least 48 that shows a press and focus. */
export function Touchable({
  label,
  onPress,
  role = 'button',
  style,
  ...rest
}: TouchableProps): ReactNode {
  const styles = useStyles();
  // A browser presses only buttons with Space; people expect it of ticks and switches too.
  const onKeyDown = (event: KeyPress): void => {
    if (event.key !== ' ' || rest.disabled) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      {...(role !== 'button' && { onKeyDown })}
      {...rest}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const useStyles = themedStyles(({ colours, motion, reducedMotion, size }) => ({
  target: { minHeight: size.target, minWidth: size.target, outlineColor: colours.actionInk },
  pressed: reducedMotion
    ? { opacity: motion.pressOpacity }
    : { transform: [{ scale: motion.pressScale }] },
}));
