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
