import type { ViewStyle } from 'react-native';
import { motion, radius, size, space } from './measures';
import { palettes, type Palette, type Scheme } from './palette';
import { quranFaces, type, type ArabicSize, type QuranFaces } from './typography';

interface Conditions {
  scheme: Scheme;
  arabicSize: ArabicSize;
  /** The phone's text size, where 1 is the default. */
  fontScale: number;
  reducedMotion: boolean;
}

export interface Theme extends Conditions {
  colours: Palette;
  space: typeof space;
  radius: typeof radius;
  size: typeof size;
  motion: typeof motion;
  type: typeof type;
  quran: QuranFaces;
  lift: Record<'card' | 'button', ViewStyle>;
  /** Text is large enough that side-by-side layouts should stack. */
  largeText: boolean;
}

const LARGE_TEXT = 1.3;

export function buildTheme(conditions: Conditions): Theme {
  const colours = palettes[conditions.scheme];
  // A shadow cannot be seen on a dark ground, so an outline does its job there.
  const outline = { borderWidth: size.hairline, borderColor: colours.rule };
  return {
    ...conditions,
    colours,
    space,
    radius,
    size,
    motion,
    type,
    quran: quranFaces(conditions.arabicSize),
    lift:
      conditions.scheme === 'dark'
        ? { card: outline, button: outline }
        : {
            card: { boxShadow: '0 2px 8px #0000000F' },
            button: { boxShadow: `0 4px 10px ${colours.action}4D` },
          },
    largeText: conditions.fontScale >= LARGE_TEXT,
  };
}
