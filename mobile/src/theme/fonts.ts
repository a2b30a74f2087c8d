import { AmiriQuran_400Regular } from '@expo-google-fonts/amiri-quran/400Regular';
import { NotoNaskhArabic_400Regular } from '@expo-google-fonts/noto-naskh-arabic/400Regular';
import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';

export const fonts = {
  AmiriQuran_400Regular,
  NotoNaskhArabic_400Regular,
  Nunito_400Regular,
  Nunito_700Bold,
  Nunito_800ExtraBold,
};

export type FontName = keyof typeof fonts;
