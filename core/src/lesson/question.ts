import type { VerseRef } from '../quran/structure';
import type { Span } from './spans';

export interface Gap {
  wordIndex: number;
  /** Four different words, one of them right. */
  options: string[];
  /** One per option. */
  readings: string[];
}

export interface Phrase extends Span {
  /** The phrase's words and some decoys, shuffled. */
  tiles: string[];
  /** One per tile. */
  readings: string[];
}

interface Prompt extends VerseRef {
  /** The words to show of `verseBefore`. None if there is no such verse, or all of it would tell. */
  cue: Span | undefined;
  /** Whether it brings back a word missed earlier in the run. */
  isReplay: boolean;
}

export interface GapQuestion extends Prompt {
  type: 'fill_gap';
  gaps: Gap[];
}

export interface TileQuestion extends Prompt {
  type: 'complete_verse';
  /** In the verse's order. Words in no phrase are given. */
  phrases: Phrase[];
}

export type Question = GapQuestion | TileQuestion;
