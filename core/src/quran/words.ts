/** What stands beside a word in the mushaf: ۞ before it; a pause sign or ۩ after it. */
export interface WordSigns {
  before: string;
  after: string;
}

const HIZB_SIGN = '\u06DE';
const SIGN = /^[\u06D6-\u06DC\u06DE\u06E9]/;

/** Parts a verse into its words and the signs that stand alone between them. */
export function splitVerse(arabic: string): { words: string[]; signs: WordSigns[] } {
  const words: string[] = [];
  const signs: WordSigns[] = [];
  let before = '';
  for (const token of arabic.split(' ')) {
    const previous = signs[signs.length - 1];
    if (token === HIZB_SIGN) {
      before = token;
    } else if (previous && SIGN.test(token)) {
      previous.after = `${previous.after} ${token}`.trimStart(); // 36:52 has two in a row
    } else {
      words.push(token);
      signs.push({ before, after: '' });
      before = '';
    }
  }
  return { words, signs };
}

const OPENING_SHADDA = /^(.)\u0651/;
const RECITATION_MARKS = /[\u0640\u0652\u0653\u06D6-\u06ED]/g;
// عَلَىٰ is written عَلَى before a joining alef.
const CLOSING_DAGGER_ALEF = /\u0670$/;

/**
 * A word without the marks that its neighbours give it in recitation, so that مِن, مِنْ and مِّنۢ
 * compare equal while every vowel still counts. For comparing only, never for display.
 */
export function heardAs(word: string): string {
  return word
    .replace(OPENING_SHADDA, '$1')
    .replace(RECITATION_MARKS, '')
    .replace(CLOSING_DAGGER_ALEF, '');
}
