// Where wrong options and decoys come from.
import roles from '../../data/roles.json' with { type: 'json' };
import { wordsOf } from '../quran';
import { refOf, scopeSpan, SURAH_COUNT, VERSE_COUNT, verseId } from '../quran/structure';
import { lessonAt, versesOf } from './lessons';
import { indexesOf } from './spans';
import { lettersOf, tokenAt, tokensOf, type Token } from './tokens';

/** The words of one lesson. */
export interface Pool {
  verses: number[];
  surah: { first: number; last: number };
  /** For each role, the words that have it here or are at home in it elsewhere. */
  canPlay: Record<Token['role'], Token[]>;
  /** How often each word occurs, by its letters. */
  uses: Map<string, number>;
}

const OPENERS = new Set(roles.opening);
const CLOSERS = new Set(roles.ending);

const closesVerse = ({ verse, index }: Token): boolean => index === wordsOf(verse).length - 1;

const fitsInside = ({ role, text }: Token): boolean =>
  role === 'middle' || (role === 'opening' ? OPENERS : CLOSERS).has(text);

let latest: Pool | undefined;

export function poolAround({ verse }: Token): Pool {
  if (latest?.verses.includes(verse)) return latest;
  const lesson = lessonAt(refOf(verse));
  const verses = versesOf(lesson).map(verseId);
  const tokens = verses.flatMap(tokensOf);
  const uses = new Map<string, number>();
  for (const letters of tokens.map(lettersOf)) uses.set(letters, (uses.get(letters) ?? 0) + 1);
  latest = {
    verses,
    uses,
    surah: scopeSpan({ type: 'surah', number: lesson.surah }),
    canPlay: {
      opening: tokens.filter(token => token.role === 'opening' || OPENERS.has(token.text)),
      middle: tokens.filter(fitsInside),
      ending: tokens.filter(token => closesVerse(token) || CLOSERS.has(token.text)),
    },
  };
  return latest;
}

function inRole(verse: number, role: Token['role']): Token[] {
  if (role === 'middle') return tokensOf(verse).slice(1, -1);
  return [tokenAt(verse, role === 'opening' ? 0 : wordsOf(verse).length - 1)];
}

/** The words in the same role, up to `reach` verses either way. */
export const nearby = ({ verse, role }: Token, reach: number): Token[] =>
  indexesOf({
    from: Math.max(0, verse - reach),
    to: Math.min(VERSE_COUNT - 1, verse + reach),
  }).flatMap(other => inRole(other, role));

export const surahOpenings = (): Token[] =>
  indexesOf({ from: 1, to: SURAH_COUNT }).map(surah => tokenAt(verseId({ surah, ayah: 1 }), 0));
