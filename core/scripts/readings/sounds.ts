// Turns a vowelled Uthmani word into a string of sounds, one character each, so that the rules of
// recitation can be written as patterns. Beside consonants and vowels, such a string holds:
//
//   W  the joining alef (wasl)     T  ta marbuta            N  the n of tanwin
//   ~  shadda                      °  sukun                 -  the end of the article
//   !  after an ā that is long only at a stop               +  after the pronoun's long ū or ī
//
// A consonant with neither a vowel nor a sukun is "bare": the mushaf's sign that it merges with
// or hides in the next one.
import { rewrite, type Rule } from '../../src/quran/rewrite';

// prettier-ignore
const SYMBOLS: Record<string, string> = {
  'ء': 'ʾ', 'أ': 'ʾ', 'ؤ': 'ʾ', 'إ': 'ʾ', 'ئ': 'ʾ', 'ا': 'A', 'ٱ': 'W', 'ب': 'b', 'ة': 'T',
  'ت': 't', 'ث': 'ṯ', 'ج': 'j', 'ح': 'ḥ', 'خ': 'ḫ', 'د': 'd', 'ذ': 'ḏ', 'ر': 'r', 'ز': 'z',
  'س': 's', 'ش': 'š', 'ص': 'ṣ', 'ض': 'ḍ', 'ط': 'ṭ', 'ظ': 'ẓ', 'ع': 'ʿ', 'غ': 'ġ', 'ف': 'f',
  'ق': 'q', 'ك': 'k', 'ل': 'l', 'م': 'm', 'ن': 'n', 'ه': 'h', 'و': 'w', 'ى': 'y', 'ي': 'y',
  '\u064B': 'aN', '\u064C': 'uN', '\u064D': 'iN', '\u064E': 'a', '\u064F': 'u', '\u0650': 'i',
  '\u0651': '~', '\u0652': '°',
  '\u0640': '', // tatweel, which only carries marks
  '\u0653': '', // madd
  '\u0654': 'ʾ', // hamza without a seat
  '\u0670': 'D', // dagger alef
  '\u06DC': 'S', // small sin above a sad, read in its place
  '\u06DF': '×', // the letter is silent
  '\u06E0': '!',
  '\u06E2': '', '\u06ED': '', // small mim; the b that follows says the same
  '\u06E3': '', // small sin below a sad, where the sad is preferred
  '\u06E5': 'U', '\u06E6': 'I', '\u06E7': 'I', // small waw and ya
  '\u06E8': 'n', // small nun
  '\u06EA': 'ē', // imala
  '\u06EB': '', // ishmam, which is seen on the lips and not heard
  '\u06EC': 'E', // eased hamza
};

function symbolOf(character: string): string {
  const symbol = SYMBOLS[character];
  if (symbol === undefined) {
    throw new Error(`No reading rule covers U+${character.charCodeAt(0).toString(16)}`);
  }
  return symbol;
}

const SPELLING: Rule[] = [
  [/.×/g, ''],
  [/^(.)~/, '$1'], // an opening shadda belongs to the word before
  [/^l°/, 'Wl°'], // 26:176 and 38:13 leave the article's alef out
  [/ḥ°yi$/, 'ḥ°yī'], // yuḥyī loses its small ya before a joining alef
  [/ṣS/, 's'], // 2:245, 7:69
  [/ēyD/, 'ē'], // 11:41
  [/AE/, 'ʾa'], // 41:44
  [/Dʾ°/, 'ʾ°'], // in 2:72 the dagger alef only seats the hamza
  [/(Wl|ʾaAl|^(?:[wf]a)?li)l~a(?=h[aiu]$|hum~a$)/, '$1l~ā'], // Allah's long vowel is unwritten
  [/ll~āh(?=[aiu]$|um~a$)/, 'l~āh'], // and the name takes no hyphen
];

const LONG_VOWELS: Rule[] = [
  [/aN[Ay]/, 'aN'],
  [/a[wy]?D|aA|ay$/g, 'ā'],
  [/huU$/, 'hū+'],
  [/hiI$/, 'hī+'],
  [/U/g, 'w'],
  [/I/g, 'y'],
  [/uw(?![aiuā~°])/g, 'ū'],
  [/iy(?![aiuāū~°])/g, 'ī'],
];

// The article follows a joining alef, the question's ā, or li and la, which swallow its alef.
const BEFORE_ARTICLE = '(?<=W|^ʾā|^(?:[wf]a)?l[ia])';
// Verbs whose own first letter is l: iltaqā and its kin, ilʿan (33:68) and ilghaw (41:26).
const NOT_A_VERB = '(?!t|ʿan°hum|ġaw°$)';

const ARTICLE: Rule[] = [
  [new RegExp(`${BEFORE_ARTICLE}l°${NOT_A_VERB}`), 'l-'],
  [new RegExp(`${BEFORE_ARTICLE}l(.)~`), '$1-$1'],
  [/Wl~(?=ay°l)/, 'Wl-l'], // "the night" is written with one lam
];

export const lettersOf = (word: string): string => [...word].map(symbolOf).join('');

export const soundsOf = (word: string): string =>
  rewrite(lettersOf(word), [...SPELLING, ...LONG_VOWELS, ...ARTICLE]);

const LATIN: Rule[] = [
  [/(.)~/g, '$1$1'],
  [/[W°!+]/g, ''],
  [/T/, 't'],
  [/N/, 'n'],
  [/-ʾ/, '-'],
  [/([tdsk])h/g, '$1-h'], // jāʾat-hum has a t and an h, and no th
  [/ṯ/g, 'th'],
  [/ḏ/g, 'dh'],
  [/š/g, 'sh'],
  [/ḫ/g, 'kh'],
  [/ġ/g, 'gh'],
];

export const inLatin = (sounds: string): string => rewrite(sounds, LATIN);
