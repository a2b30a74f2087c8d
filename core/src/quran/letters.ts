import { rewrite, type Rule } from './rewrite';

const FOLDS: Rule[] = [
  // Latin accents, vowels, Quranic marks and tatweel
  [/[\u0300-\u036F\u0610-\u061A\u064B-\u065F\u0670\u06D6-\u06ED\u08D3-\u08FF\u0640]/g, ''],
  // Spaces, and the joiners and direction marks that keyboards and pasting leave behind
  [/[\s\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g, ''],
  // Punctuation, such as the full stop that a double space adds
  [/[!-/:-@[-`{-~«»\u060C\u061B\u061F\u06D4\u2010-\u2027\uFD3E\uFD3F]/g, ''],
  [/[\u0671-\u0673]/g, 'ا'],
  [/[\u0649\u06CC\u06D2]/g, 'ي'], // alef maqsura; Persian and Urdu ya
  [/[\u06A9\u06AA]/g, 'ك'],
  [/[\u0629\u06BE\u06C1\u06C3\u06D5]/g, 'ه'], // ta marbuta; Persian and Urdu ha
  [/\u06BA/g, 'ن'],
];

/**
 * Text as its bare letters, whichever keyboard typed it. NFKD undoes presentation forms and parts
 * each hamza from its seat, so أ إ آ ؤ ئ become ا و ي. For comparing only, never for display.
 */
export function bareLetters(text: string): string {
  return rewrite(text.normalize('NFKD'), FOLDS);
}
