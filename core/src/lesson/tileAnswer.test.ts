import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  moveTileAnswer,
  nextQuestion,
  phraseOf,
  startTileAnswer,
  tilesToGo,
  type TileAnswer,
  type TileMove,
  type TileQuestion,
} from '.';
import { getVerse } from '../quran';
import { indexesOf } from './spans';
import { anySetting, anyVerse, revisionOf } from './test/runs';

const CHECK = { type: 'check' } as const;

function start(surah: number, ayah: number, seed = 1): TileAnswer {
  const run = revisionOf([{ surah, ayah, asks: 1, missedWords: [] }], seed, 'maintaining');
  return startTileAnswer(nextQuestion(run) as TileQuestion);
}

/** Lays the tiles of these words of the verse, by default the phrase's own, and checks. */
function lay(answer: TileAnswer, indexes = indexesOf(phraseOf(answer)), fromLast = false) {
  const { words } = getVerse(answer.question.surah, answer.question.ayah);
  const laid = indexes.reduce((state, index) => {
    const tile = phraseOf(state).tiles[fromLast ? 'findLastIndex' : 'findIndex'](
      (text, place) => text === words[index] && !state.tray.includes(place),
    );
    return moveTileAnswer(state, { type: 'toggle', tile });
  }, answer);
  return moveTileAnswer(laid, CHECK);
}

const finish = (answer: TileAnswer): TileAnswer => (answer.isMarked ? answer : finish(lay(answer)));

describe('marking tiles', () => {
  it('takes the right order on any verse', () => {
    fc.assert(
      fc.property(anyVerse, anySetting, ({ surah, ayah }, { seed }) => {
        expect(finish(start(surah, ayah, seed)).outcome?.correct).toBe(true);
      }),
      { seed: 7, numRuns: 200 },
    );
  });

  it('takes the two identical tiles of 89:21 in either order', () => {
    const [one, other] = [false, true].map(fromLast => lay(start(89, 21), undefined, fromLast));
    expect(one!.tray).not.toEqual(other!.tray);
    expect([one!.outcome?.correct, other!.outcome?.correct]).toEqual([true, true]);
  });

  it('takes the tiles of 75:16 that differ by a recitation mark in either order', () => {
    const { words } = getVerse(75, 16);
    expect(words[2]).not.toBe(words[5]);
    expect(lay(start(75, 16), [1, 5, 3, 4, 2]).outcome?.correct).toBe(true);
  });

  it('goes through 2:282 by phrases, and counts a mistake from the start of the verse', () => {
    const { words } = getVerse(2, 282);
    const third = lay(lay(start(2, 282)));
    const [first, second, ...rest] = indexesOf(phraseOf(third));
    const slipped = lay(third, [second!, first!, ...rest]);
    expect([slipped.part, slipped.isMarked, slipped.outcome]).toEqual([2, true, undefined]);

    const { outcome } = finish(moveTileAnswer(slipped, { type: 'resume' }));
    expect(first).toBeGreaterThan(8);
    expect(outcome).toMatchObject({
      correct: false,
      mistakes: [{ wordIndex: first, expected: words[first!], given: words[second!] }],
    });
  });
});

describe('handling tiles', () => {
  const anyMove = fc.oneof(
    { weight: 5, arbitrary: fc.nat(11).map((tile): TileMove => ({ type: 'toggle', tile })) },
    fc.constantFrom<TileMove>({ type: 'undo' }, { type: 'resume' }, CHECK),
  );

  it('never loses or doubles a tile, and never marks an answer twice', () => {
    fc.assert(
      fc.property(fc.array(anyMove, { maxLength: 200, size: 'max' }), moves => {
        moves.reduce(
          (before, move) => {
            const after = moveTileAnswer(before, move);
            if (before.outcome) expect(after).toBe(before);
            expect(after.tray).toEqual(
              [...new Set(after.tray)].filter(t => t in phraseOf(after).tiles),
            );
            expect(tilesToGo(after)).toBeGreaterThanOrEqual(0);
            return after;
          },
          start(112, 1),
        );
      }),
      { seed: 8, numRuns: 50 },
    );
  });

  it('undoes the last tile, and takes back any', () => {
    const moves = [2, 0, 1].map((tile): TileMove => ({ type: 'toggle', tile }));
    const laid = moves.reduce(moveTileAnswer, start(112, 1));
    expect(moveTileAnswer(laid, { type: 'undo' }).tray).toEqual([2, 0]);
    expect(moveTileAnswer(laid, { type: 'toggle', tile: 2 }).tray).toEqual([0, 1]);
  });
});
