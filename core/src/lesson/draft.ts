import type { Level } from '../progress';
import type { Random } from './random';
import type { Token } from './tokens';

/** All that is needed to set one question on a verse. */
export interface Draft {
  tokens: Token[];
  level: Level;
  random: Random;
  /** The words missed before, the most missed first. */
  aim: Token[];
  /** Letters that no rival may have: those of the verse itself and of its cue. */
  inView: ReadonlySet<string>;
  /** For each word that was a gap earlier in the run, the options it had. */
  earlier: ReadonlyMap<number, Token[]>;
  /** The word that a look-alike verse has in this word's place, where it is to be offered. */
  twinOf: (token: Token) => Token | undefined;
}
