import { nameLength } from '@ayah-grove/core/input';
import { useContext, useRef, useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { themedStyles, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { KeepInView } from './Scroller';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Leaves the label to screen readers, where an icon or a heading already says it. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  /** Shows a counter. Typing past it is allowed, so that nothing is cut off unseen. */
  limit?: number;
  /** `code` is large, spaced and centred; `arabic` runs from the right. Neither autocorrects. */
  kind?: 'plain' | 'code' | 'arabic';
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** Eight spaced capitals fit a small phone up to this size. */
const CODE_GROWTH = 1.4;

/** The keyboard, caret, selection and placeholder of a text input, in the theme's colours. */
export function useInputColours(): TextInputProps {
  const { colours, scheme } = useTheme();
  return {
    keyboardAppearance: scheme,
    placeholderTextColor: colours.inkSoft,
    cursorColor: colours.action,
    selectionHandleColor: colours.action,
    // iOS thins this colour itself and draws the caret with it; Android paints it as given.
    selectionColor: Platform.OS === 'android' ? colours.selection : colours.action,
  };
}

export function Field({
  label,
  hideLabel,
  error,
  hint,
  limit,
  kind = 'plain',
  icon,
  trailing,
  ...input
}: Props): ReactNode {
  const styles = useStyles();
  const inputColours = useInputColours();
  const [focused, setFocused] = useState(false);
  const whole = useRef<View>(null);
  const keepInView = useContext(KeepInView);
  const length = nameLength(input.value);
  return (
    <Stack ref={whole} gap="sm" onLayout={() => focused && keepInView(whole.current)}>
      {!hideLabel && (
        <Text aria-hidden variant="tag" tone="inkSoft">
          {label}
        </Text>
      )}
      <View style={[styles.box, focused && styles.focused, error !== undefined && styles.wrong]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} tone="inkSoft" />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          accessibilityHint={error ?? hint}
          {...inputColours}
          {...(kind !== 'plain' && { autoCorrect: false, spellCheck: false })}
          {...(kind === 'code' && { maxFontSizeMultiplier: CODE_GROWTH })}
          {...input}
          onFocus={event => {
            setFocused(true);
            keepInView(whole.current);
            input.onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            keepInView(null);
            input.onBlur?.(event);
          }}
          style={[styles.input, styles[kind]]}
        />
        {trailing}
      </View>
      {(error ?? hint ?? limit) !== undefined && (
        <Row align="flex-start">
          <Stack fill>
            {error !== undefined ? (
              <FieldError message={error} />
            ) : (
              <Text variant="note" tone="inkSoft">
                {hint}
              </Text>
            )}
          </Stack>
          {limit !== undefined && (
            <Text variant="note" tone={length > limit ? 'slipInk' : 'inkSoft'}>
              {`${length}/${limit}`}
            </Text>
          )}
        </Row>
      )}
    </Stack>
  );
}

export function FieldError({ message }: { message: string }): ReactNode {
  const styles = useStyles();
  const line = useRef<View>(null);
  const keepInView = useContext(KeepInView);
  useAnnouncement(message);
  return (
    <Row
      ref={line}
      onLayout={() => keepInView(line.current)}
      role="alert"
      gap="xs"
      align="flex-start"
    >
      <Icon name="alert-circle" tone="slipInk" size="iconSmall" />
      <Text variant="tag" tone="slipInk" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles(({ colours, radius, size, space, type }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.option,
    borderWidth: size.outline,
    borderColor: colours.edge,
    backgroundColor: colours.panel,
  },
  focused: {
    borderColor: colours.action,
    outlineColor: colours.action,
    outlineStyle: 'solid',
    outlineWidth: size.hairline,
  },
  wrong: { borderColor: colours.slip, outlineColor: colours.slip },
  icon: { marginStart: space.lg, marginEnd: -space.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.button - 2 * size.outline,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    color: colours.ink,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // A line height would push an input's text off centre on iOS, so these take only face and size.
  plain: { fontFamily: type.reading.fontFamily, fontSize: type.reading.fontSize },
  code: {
    fontFamily: type.title.fontFamily,
    fontSize: type.heading.fontSize,
    letterSpacing: space.xs,
    textAlign: 'center',
  },
  arabic: {
    fontFamily: type.naskh.fontFamily,
    fontSize: type.naskh.fontSize,
    textAlign: 'right',
    writingDirection: 'rtl',
  },
  message: { flex: 1 },
}));
