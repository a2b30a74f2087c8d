import type { ReactNode } from 'react';
import { Text, type StyleProp, type TextStyle } from 'react-native';
import { useTheme, type Theme } from '../theme';
import { ARABIC } from './Text';

export type QuranSize = keyof Theme['quran'];

/** How far, in ems, the font's ink can reach outside its line. A phone clips what lies outside. */
export const OVERHANG = { below: 0.36, beside: 0.16 };
/** The script sits low on its line. This much below centres it in a tile. */
const TILE_FOOT = 0.5;
/** Past this size the longest words would no longer fit one line of a small phone. */
const LARGEST = 56;

/** The size at which Quran text is drawn, once the phone's text size has had its say. */
export function useQuranEm(size: QuranSize): number {
  const { fontScale, quran } = useTheme();
  return Math.min(quran[size].fontSize * fontScale, LARGEST);
}

interface Props {
  /** Whole words only: a style boundary inside a word would break its joins. */
  children: string;
  size?: QuranSize;
  style?: StyleProp<Pick<TextStyle, 'opacity' | 'marginBottom' | 'marginHorizontal'>>;
}

/** The one component that draws Quran text. It is never bold, spaced, cut short or recoloured. */
export function QuranText({ children, size = 'verse', style }: Props): ReactNode {
  const { colours, quran } = useTheme();
  const em = useQuranEm(size);
  return (
    <Text
      {...ARABIC}
      maxFontSizeMultiplier={LARGEST / quran[size].fontSize}
      style={[
        quran[size],
        {
          color: colours.ink,
          writingDirection: 'rtl',
          textAlign: 'center',
          paddingHorizontal: em * OVERHANG.beside,
          paddingBottom: em * (size === 'tile' ? TILE_FOOT : OVERHANG.below),
        },
        style,
      ]}
    >
      {children}
    </Text>
  );
}
