import type { ReactNode, Ref } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { themedStyles, useTheme, type Theme } from '../theme';

interface Props extends ViewProps {
  gap?: keyof Theme['space'] | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that its neighbours leave. */
  fill?: boolean;
  ref?: Ref<View>;
}

/** Children one below another. */
export function Stack({ gap = 'md', align, justify, fill, style, ...rest }: Props): ReactNode {
  const styles = useStyles();
  const { space } = useTheme();
  const flow = {
    gap: gap === 'none' ? undefined : space[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...rest} style={[flow, fill && styles.fill, style]} />;
}

/** Children side by side. */
export function Row({
  align = 'center',
  wrap,
  style,
  ...rest
}: Props & { wrap?: boolean }): ReactNode {
  const styles = useStyles();
  return <Stack {...rest} align={align} style={[styles.row, wrap && styles.wrap, style]} />;
}

// `row-reverse` would flip back on a phone set to Arabic; a stated direction never does.
// It stays out of the style sheet, from which react-native-web drops it.
const RIGHT_TO_LEFT = { direction: 'rtl' } as const;

/** Children that fill and wrap from the right, whatever the phone's language. */
export function RtlRow({ style, ...rest }: Props): ReactNode {
  return <Row wrap gap="sm" align="flex-start" {...rest} style={[RIGHT_TO_LEFT, style]} />;
}

/** The centred column, with gutters, that a screen's content keeps to. */
export function Column({ style, ...rest }: Props): ReactNode {
  return <Stack {...rest} style={[useStyles().column, style]} />;
}

const useStyles = themedStyles(({ size, space }) => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  column: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
  },
}));
