import { createContext, useContext, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { themedStyles, useTheme, type Tone, type TypeVariant } from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  tone?: Tone;
  centred?: boolean;
  /** Makes this a heading for screen readers. A screen has one of level 1. */
  heading?: 1 | 2 | 3;
}

/** Display sizes grow less than body text, as the platforms' own do, so that words stay whole. */
const DISPLAY_GROWTH: Partial<Record<TypeVariant, number>> = {
  figure: 1.4,
  title: 1.5,
  heading: 1.7,
};

const PINNED_GROWTH = 1.3;
export const GrowthLimit = createContext<number | undefined>(undefined);

/** Text inside stays on screen, so it grows less than the content that it would crowd out. */
export function Pinned({ children }: { children: ReactNode }): ReactNode {
  return <GrowthLimit value={PINNED_GROWTH}>{children}</GrowthLimit>;
}

export function Text({
  variant = 'reading',
  tone = 'ink',
  centred,
  heading,
  style,
  ...rest
}: TextProps): ReactNode {
  const styles = useStyles();
  const { colours } = useTheme();
  const growthLimit = useContext(GrowthLimit) ?? DISPLAY_GROWTH[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={growthLimit}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...(variant === 'naskh' && ARABIC)}
      {...rest}
      style={[
        variant !== 'naskh' && styles.english,
        styles[variant],
        { color: colours[tone] },
        centred && styles.centred,
        style,
      ]}
    />
  );
}

/** Tells screen readers, on a phone and on the web, to use an Arabic voice. */
export const ARABIC = { accessibilityLanguage: 'ar', lang: 'ar' };

const useStyles = themedStyles(({ type }) => ({
  ...type,
  // Keeps a line that opens with an Arabic name from turning right to left.
  english: { writingDirection: 'ltr' },
  centred: { textAlign: 'center' },
}));
