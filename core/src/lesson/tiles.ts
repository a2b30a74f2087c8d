import type { Level } from '../progress';
import type { Draft } from './draft';
import { shuffled, type Random } from './random';
import { rivalsOf } from './rivals';
import { lettersOf, type Token } from './tokens';
import { isSameWord } from './twins';

const DECOYS: Record<Level, number> = { beginner: 1, intermediate: 2, maintaining: 3 };
const MOST_TILES = 10;
/** So that a one-word phrase is no easier to guess than a gap. */
const FEWEST_TILES = 4;

/** A decoy stands against a missed word first, then against the rhyme, then against any word. */
function decoysFor(words: Token[], count: number, draft: Draft): Token[] {
  const { aim, random, twinOf } = draft;
  const targets = new Set([
    ...aim.filter(token => words.includes(token)),
    ...words.filter(token => token.role === 'ending'),
    ...shuffled(words, random),
  ]);
  const decoys: Token[] = [];
  const taken = new Set(draft.inView);
  const add = (decoy: Token | undefined): void => {
    if (!decoy) return;
    taken.add(lettersOf(decoy));
    if (![...words, ...decoys].some(tile => isSameWord(tile, decoy))) decoys.push(decoy);
  };

  for (const target of targets) if (decoys.length < count) add(twinOf(target));
  while (decoys.length < count) {
    for (const target of targets) {
      if (decoys.length < count) add(rivalsOf(target, 1, taken, random)[0]);
    }
  }
  return decoys;
}

/** Shuffles until the tiles do not begin with the answer. One tile may lie anywhere, or it would tell. */
function unsolved(words: Token[], decoys: Token[], random: Random): Token[] {
  const tiles = shuffled([...words, ...decoys], random);
  const isSolved = words.every((word, place) => tiles[place]?.shape.letters === lettersOf(word));
  return isSolved && words.length > 1 ? unsolved(words, decoys, random) : tiles;
}

export function tilesFor(words: Token[], draft: Draft): Token[] {
  const tiles = Math.min(MOST_TILES, Math.max(FEWEST_TILES, words.length + DECOYS[draft.level]));
  return unsolved(words, decoysFor(words, tiles - words.length, draft), draft.random);
}
