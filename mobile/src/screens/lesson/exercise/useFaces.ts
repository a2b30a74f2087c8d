import { usePreferences } from '../../../hooks/useStores';

/** What an option or tile shows, and what a screen reader says for it. */
export interface Face {
  word: string;
  reading?: string;
  label: string;
}

export function useFaces(words: string[], readings: string[]): Face[] {
  const { showTransliteration } = usePreferences();
  return words.map((word, place) => {
    const reading = showTransliteration ? readings[place] : undefined;
    return { word, reading, label: reading ? `${word} ${reading}` : word };
  });
}

const SPACE = '\u00A0';

/** An empty face as tall as the others, to hold room for one of them. */
export const blankLike = ([face]: Face[]): Face => ({
  word: SPACE,
  reading: face?.reading && SPACE,
  label: '',
});
