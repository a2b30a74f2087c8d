import type { TextStyle } from 'react-native';
import type { FontName } from './fonts';

export interface Face {
  fontFamily: FontName;
  fontSize: number;
  lineHeight: number;
}

const face = (fontFamily: FontName, fontSize: number, lineHeight: number): Face => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const type = {
  figure: face('Nunito_800ExtraBold', 40, 48),
  title: face('Nunito_800ExtraBold', 28, 36),
  heading: face('Nunito_700Bold', 20, 26),
  button: face('Nunito_700Bold', 16, 22),
  eyebrow: { ...face('Nunito_700Bold', 12, 16), letterSpacing: 1.2, textTransform: 'uppercase' },
  reading: face('Nunito_400Regular', 16, 24),
  note: face('Nunito_400Regular', 13, 18),
  tag: face('Nunito_700Bold', 13, 18),
  tab: face('Nunito_700Bold', 11, 16),
  naskh: face('NotoNaskhArabic_400Regular', 22, 40),
} satisfies Record<string, TextStyle>;

export type TypeVariant = keyof typeof type;

const ARABIC_SCALE = { small: 0.86, medium: 1, large: 1.21, huge: 1.43 };
export type ArabicSize = keyof typeof ARABIC_SCALE;

/** Pause signs ride this many ems above the foot of the line. */
const QURAN_LINE = 2.46;

export type QuranFaces = Record<'verse' | 'tile' | 'cue', Face>;

export function quranFaces(arabicSize: ArabicSize): QuranFaces {
  const scaled = (base: number): Face => {
    const fontSize = Math.round(base * ARABIC_SCALE[arabicSize]);
    return face('AmiriQuran_400Regular', fontSize, Math.round(fontSize * QURAN_LINE));
  };
  return { verse: scaled(28), tile: scaled(24), cue: scaled(20) };
}
