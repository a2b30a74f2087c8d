import type { Outcome, WordMistake } from '../progress';
import { getVerse } from '../quran';
import { isRightWord, outcomeOf } from './marking';
import type { Phrase, TileQuestion } from './question';
import { holds } from './spans';

/** An answer to Complete the Verse, from untouched to marked. */
export interface TileAnswer {
  question: TileQuestion;
  /** Which phrase is being built. */
  part: number;
  /** Places in the phrase's `tiles`, in the order they were laid. */
  tray: number[];
  /** One for each wrong phrase so far. */
  mistakes: WordMistake[];
  /** The phrase is marked and stays on screen: it was wrong, or it was the last. */
  isMarked: boolean;
  outcome?: Outcome;
}

export type TileMove =
  /** Lays a tile in the tray, or takes it back. */
  | { type: 'toggle'; tile: number }
  | { type: 'undo' }
  | { type: 'check' }
  /** Goes on from a wrong phrase to the next. */
  | { type: 'resume' };

export const startTileAnswer = (question: TileQuestion): TileAnswer => ({
  question,
  part: 0,
  tray: [],
  mistakes: [],
  isMarked: false,
});

export function phraseOf({ question, part }: TileAnswer): Phrase {
  const phrase = question.phrases[part];
  if (!phrase) throw new RangeError(`The question has no phrase ${part}`);
  return phrase;
}

export function tilesToGo(answer: TileAnswer): number {
  const { from, to } = phraseOf(answer);
  return to - from + 1 - answer.tray.length;
}

/** The mistake made in one phrase, if any. */
export function mistakeIn(
  { question, mistakes }: TileAnswer,
  part: number,
): WordMistake | undefined {
  const phrase = question.phrases[part];
  return phrase && mistakes.find(({ wordIndex }) => holds(phrase, wordIndex));
}

const nextPhrase = (answer: TileAnswer): TileAnswer => ({
  ...answer,
  part: answer.part + 1,
  tray: [],
  isMarked: false,
});

function mark(answer: TileAnswer): TileAnswer {
  const { question, part, tray } = answer;
  const { from, tiles } = phraseOf(answer);
  const { words } = getVerse(question.surah, question.ayah);
  // One word out of place shifts those after it, so only the first counts against the learner.
  const slip = tray
    .map((tile, place) => ({
      wordIndex: from + place,
      expected: words[from + place] ?? '',
      given: tiles[tile] ?? '',
    }))
    .find(({ given, expected }) => !isRightWord(given, expected));
  const mistakes = slip ? [...answer.mistakes, slip] : answer.mistakes;

  if (part === question.phrases.length - 1) {
    return { ...answer, mistakes, isMarked: true, outcome: outcomeOf(question, mistakes) };
  }
  return slip ? { ...answer, mistakes, isMarked: true } : nextPhrase(answer);
}

export function moveTileAnswer(answer: TileAnswer, move: TileMove): TileAnswer {
  const { tray, isMarked, outcome } = answer;
  if (isMarked) return move.type === 'resume' && !outcome ? nextPhrase(answer) : answer;
  switch (move.type) {
    case 'toggle': {
      const { tile } = move;
      if (tray.includes(tile)) return { ...answer, tray: tray.filter(other => other !== tile) };
      const fits = tilesToGo(answer) > 0 && tile in phraseOf(answer).tiles;
      return fits ? { ...answer, tray: [...tray, tile] } : answer;
    }
    case 'undo':
      return { ...answer, tray: tray.slice(0, -1) };
    case 'check':
      return tilesToGo(answer) === 0 ? mark(answer) : answer;
    case 'resume':
      return answer;
  }
}
