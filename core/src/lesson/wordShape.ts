/** What can be told about a word from its look, without knowing any verse. */
export interface WordShape {
  /** Its letters alone. Words that share them are too close to be offered against each other. */
  letters: string;
  /** Orders words so that those with the same last vowel and prefixes lie together. */
  form: number;
  size: 'short' | 'medium' | 'long';
  /** Equal for words that rhyme when a reciter stops on them. */
  rhyme: string;
  /** Letters read by name, such as الٓمٓ. */
  isSpelledOut: boolean;
  /** It carries a mark that only its own neighbours in the verse explain. */
  isTied: boolean;
  /** One bit for each clash that its end, and its start, would be half of. */
  endClashes: number;
  startClashes: number;
}

const MARKS = /[\u0640\u064B-\u065F\u0670\u06D6-\u06ED]/g;
const CONJUNCTION = /^[وف]\u064E/;
const ARTICLE = /^[وف]?(?:[بك]?ٱل|لل)/;
const LAST_VOWEL = /[\u064B-\u0650](?=[^\u064B-\u0650]*$)/;

// A shadda on the first letter; a closing madd or small mim; a closing nun or mim left bare.
const TIE = /^.\u0651|(?:\u0653(?:\u0627\u06DF)?|[\u06E2\u06ED][اى]?|[نم])$/;

// Endings and starts that the mushaf never writes side by side: one would be marked otherwise.
const CLASHES: [end: RegExp, start: RegExp][] = [
  [/\u0652$/, /^ٱ/],
  [/ن\u0652$/, /^[^ءأإهعحغخ]/],
  [/م\u0652$/, /^[بم]/],
  [/(?:\u064E[اى]\u0670?|\u0650ى|\u064Fو\u0627\u06DF|[\u06E5\u06E6])$/, /^[ءأإ]/],
  [/\u0653(?:\u0627\u06DF)?$/, /^[^ءأإ]/],
  [/[\u06E2\u06ED][اى]?$/, /^[^ب]/],
  [/(?:[\u064B-\u064D][اى]?|ن)$/, /^[لمنر][^\u0651]/],
  [/[\u064E-\u0652]$/, /^.\u0651/],
];

function clashesOf(word: string, side: 0 | 1): number {
  const edge = side === 0 ? word.slice(-4) : word;
  return CLASHES.reduce((bits, clash) => 2 * bits + Number(clash[side].test(edge)), 0);
}

/** All through the Quran, -ūn, -īn and -īm rhyme with one another. */
const rhymeOf = (letters: string): string => (/[وي][نم]$/.test(letters) ? 'ون' : letters.slice(-1));

function describe(word: string): WordShape {
  const letters = word.replace(MARKS, '');
  const lastVowel = LAST_VOWEL.exec(word)?.[0].charCodeAt(0) ?? 0;
  const traits = [CONJUNCTION.test(word), ARTICLE.test(letters)];
  return {
    letters,
    form: traits.reduce((bits, trait) => 2 * bits + Number(trait), lastVowel),
    size: letters.length < 4 ? 'short' : letters.length < 6 ? 'medium' : 'long',
    rhyme: rhymeOf(letters),
    isSpelledOut: lastVowel === 0,
    isTied: TIE.test(word),
    endClashes: clashesOf(word, 0),
    startClashes: clashesOf(word, 1),
  };
}

const shapes = new Map<string, WordShape>();

export function shapeOf(word: string): WordShape {
  let shape = shapes.get(word);
  if (!shape) {
    shape = describe(word);
    shapes.set(word, shape);
  }
  return shape;
}
