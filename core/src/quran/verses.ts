import text from '../../data/verses.json' with { type: 'json' };
import { juzOf, verseId, type VerseRef } from './structure';
import { splitVerse, type WordSigns } from './words';

export interface Verse extends VerseRef {
  juz: number;
  /** Tanzil's Uthmani text, unchanged. */
  arabic: string;
  words: string[];
  /** One per word. */
  signs: WordSigns[];
  /** Each word in Latin letters, as it is read alone. */
  readings: string[];
  /** The verse in Latin letters, as it is recited. */
  transliteration: string;
  translation: string;
}

export const TANZIL_NOTICE: string = text.notice;

const parsed = new Map<number, Verse>();

/** Parses a verse on first use. Callers share the result, and must not change it. */
export function getVerse(surah: number, ayah: number): Verse {
  const id = verseId({ surah, ayah });
  let verse = parsed.get(id);
  if (!verse) {
    const arabic = text.arabic[id] ?? '';
    verse = {
      surah,
      ayah,
      juz: juzOf({ surah, ayah }),
      arabic,
      ...splitVerse(arabic),
      readings: getReadings(id),
      transliteration: text.transliterations[id] ?? '',
      translation: text.translations[id] ?? '',
    };
    parsed.set(id, verse);
  }
  return verse;
}

const wordLists = new Map<number, string[]>();

/** A verse's words alone, for searching through many verses. */
export function wordsOf(id: number): string[] {
  let words = wordLists.get(id);
  if (!words) {
    words = splitVerse(text.arabic[id] ?? '').words;
    wordLists.set(id, words);
  }
  return words;
}

const readingLists = new Map<number, string[]>();

/** Returns one reading for each word of the verse with this `id`, without parsing its Arabic. */
export function getReadings(id: number): string[] {
  let readings = readingLists.get(id);
  if (!readings) {
    readings = text.readings[id]?.split('|') ?? [];
    readingLists.set(id, readings);
  }
  return readings;
}

/** The reading of a word written exactly as in the mushaf. Other text has none. */
export function readingOf(word: string): string | undefined {
  const id = text.arabic.findIndex(
    (arabic, place) => arabic.includes(word) && wordsOf(place).includes(word),
  );
  return id < 0 ? undefined : getReadings(id)[wordsOf(id).indexOf(word)];
}

// Every pause sign but ۙ, which means "do not stop".
const STOP_SIGN = /[\u06D6-\u06D8\u06DA-\u06DC]/;

export function pausesAfter({ signs }: Verse, wordIndex: number): boolean {
  return STOP_SIGN.test(signs[wordIndex]?.after ?? '');
}

/** The heading above a surah. Al-Fatihah counts it as verse 1, and At-Tawbah has none. */
export function basmalaOf(surah: number): Verse | undefined {
  return surah === 1 || surah === 9 ? undefined : getVerse(1, 1);
}
