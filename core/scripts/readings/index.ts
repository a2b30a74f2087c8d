// Latin readings in the recitation of Hafs: of a word alone, and of a verse as it is recited.
import { rewrite, type Rule } from '../../src/quran/rewrite';
import { splitVerse } from '../../src/quran/words';
import { inLatin, lettersOf, soundsOf } from './sounds';

// prettier-ignore
const LETTER_NAMES: Record<string, string> = {
  A: 'alif', l: 'lām', m: 'mīm', ṣ: 'ṣād', r: 'rā', k: 'kāf', h: 'hā',
  y: 'yā', ʿ: 'ʿayn', ṭ: 'ṭā', s: 'sīn', ḥ: 'ḥā', q: 'qāf', n: 'nūn',
};

/** The letters that open 29 surahs are the only words without a vowel, and are read by name. */
function letterNames(word: string): string | undefined {
  const letters = lettersOf(word);
  if (/[aiu]/.test(letters)) return undefined;
  return [...letters].map(letter => LETTER_NAMES[letter]).join(' ');
}

const OPENING_HAMZA = /^ʾ/;

/** Starting on a joining alef gives it a vowel. */
const STARTING: Rule[] = [
  [/^W(?=.-|l[~i])/, 'a'], // the article
  [/^W(?=s°m|b°n|m°ru)/, 'i'], // ism, ibn and imruʾ, whatever their case
  [/^W(?=(q°ḍ|m°[šḍ]|ʾ°t)ū)/, 'i'], // verbs whose ū is only the plural ending
  [/^W(?=[^aiuāīū]+[uū])/, 'u'],
  [/^W/, 'i'],
  [/^iʾ°/, 'ī'], // two hamzas never meet
  [/^uʾ°/, 'ū'],
];

const STOPPING: Rule[] = [
  [/T[aiu]N?$/, 'h'],
  [/([aiu]|[iu]N|[ūī]\+)$/, ''],
  [/aN$/, 'ā'],
  [/iy$/, 'ī'],
  [/uw$/, 'ū'],
];

const BEFORE_JOINING_ALEF: Rule[] = [
  [/ā!?$/, 'a'],
  [/ī\+?$/, 'i'],
  [/ū\+?$/, 'u'],
  [/N$/, 'ni'],
];

const BARE_CONSONANT = '[^aiuāīūēW~°!+-]';
const MERGING_PAIR = new RegExp(`(${BARE_CONSONANT})(.)~`);
const BARE_ENDING = new RegExp(`${BARE_CONSONANT}$`);

/** A word's sounds when the reciter goes on to `next` without a stop. */
function runInto(sounds: string, next: string): string {
  const [first = '', second] = lettersOf(next);
  if (first === 'W') return rewrite(sounds, BEFORE_JOINING_ALEF);
  if (second === '~') return sounds.replace(BARE_ENDING, first);
  // The mushaf writes no shadda where n merges into w or y, because its nasal sound stays.
  if (first === 'w' || first === 'y') sounds = sounds.replace(/[nN]$/, first);
  if (first === 'b') sounds = sounds.replace(/[nN]$/, 'm');
  return sounds.replace(/ā!$/, 'a');
}

/** One word by itself, with its case ending and each consonant as it is spelled. */
export function readWord(word: string): string {
  const sounds = soundsOf(word).replace(OPENING_HAMZA, '').replace(MERGING_PAIR, '$1$2');
  return letterNames(word) ?? inLatin(rewrite(sounds, STARTING));
}

const COMPULSORY_STOP = '\u06D8';

/** A verse in one breath: it stops only at its end, and where the mushaf says that one must. */
export function reciteVerse(arabic: string): string {
  const { words, signs } = splitVerse(arabic);
  const stopsAfter = (index: number): boolean => signs[index]?.after === COMPULSORY_STOP;

  const recite = (word: string, index: number): string => {
    const next = words[index + 1];
    let sounds = soundsOf(word)
      .replace(OPENING_HAMZA, '')
      .replace(MERGING_PAIR, '$2$2')
      .replace('nb', 'mb');
    const starts = index === 0 || stopsAfter(index - 1);
    sounds = starts ? rewrite(sounds, STARTING) : sounds;
    if (next === undefined) return inLatin(rewrite(sounds, STOPPING));
    return stopsAfter(index)
      ? `${inLatin(rewrite(sounds, STOPPING))},`
      : inLatin(runInto(sounds, next));
  };
  return words.map((word, index) => letterNames(word) ?? recite(word, index)).join(' ');
}
