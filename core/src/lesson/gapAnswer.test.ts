import { describe, expect, it } from 'vitest';
import { moveGapAnswer, startGapAnswer, type GapAnswer, type GapMove } from '.';
import { getVerse } from '../quran';

const WRONG = ['مَلِكِ', 'قَالَ', 'نَارٌ'];
const CHECK = { type: 'check' } as const;
const pick = (option: number): GapMove => ({ type: 'pick', option });
const type = (text: string): GapMove => ({ type: 'type', text });

/** The right option is always the first. */
function answer([surah, ayah]: number[], wordIndexes: number[], ...moves: GapMove[]): GapAnswer {
  const verse = getVerse(surah!, ayah!);
  const gaps = wordIndexes.map(wordIndex => ({
    wordIndex,
    options: [verse.words[wordIndex]!, ...WRONG],
    readings: [],
  }));
  const question = { ...verse, type: 'fill_gap', cue: undefined, isReplay: false, gaps } as const;
  return moves.reduce(moveGapAnswer, startGapAnswer(question));
}

describe('picking', () => {
  it('moves on to the next open gap, and round to one that was skipped', () => {
    expect(answer([1, 7], [0, 2, 4], pick(0)).active).toBe(1);
    expect(answer([1, 7], [0, 2, 4], { type: 'select', gap: 2 }, pick(0)).active).toBe(0);
  });

  it('marks nothing until every gap is filled', () => {
    expect(answer([1, 7], [0, 2], pick(0), CHECK).outcome).toBeUndefined();
  });

  it('logs one mistake for each wrong gap', () => {
    const { words } = getVerse(1, 7);
    expect(answer([1, 7], [0, 2, 4], pick(2), pick(0), pick(3), CHECK).outcome).toEqual({
      surah: 1,
      ayah: 7,
      type: 'fill_gap',
      correct: false,
      mistakes: [
        { wordIndex: 0, expected: words[0], given: WRONG[1] },
        { wordIndex: 4, expected: words[4], given: WRONG[2] },
      ],
    });
  });

  it('counts the vowels of an option, though the same letters may be typed', () => {
    expect(answer([1, 4], [0], pick(1), CHECK).outcome?.correct).toBe(false);
    expect(answer([1, 4], [0], type('ملك'), CHECK).outcome?.correct).toBe(true);
  });

  it('takes a change of mind before Check, and nothing after it', () => {
    const marked = answer([1, 2], [3], pick(1), pick(0), CHECK);
    expect(marked.outcome?.correct).toBe(true);
    expect([CHECK, pick(1), type('س')].reduce(moveGapAnswer, marked)).toBe(marked);
  });
});

describe('typing', () => {
  it.each([
    ['العالمين', [1, 2], 3, true],
    ['مالك', [1, 4], 0, true],
    ['الصلاة', [2, 3], 4, true],
    [' الرحمن ', [1, 3], 0, true],
    ['ذلك', [2, 2], 0, true],
    ['الکوثر', [108, 1], 2, true],
    ['یوم', [1, 4], 1, true],
    ['قال', [112, 1], 0, false],
    ['مالك', [114, 2], 0, false],
  ])('marks %s at %j word %i as %s', (text, ref, wordIndex, correct) => {
    expect(answer(ref, [wordIndex], type(text), CHECK).outcome?.correct).toBe(correct);
  });

  it.each([
    ['  ', 'empty'],
    ['qul', 'not_arabic'],
  ])('gives %j a hint and no mark, and then takes a pick', (text, hint) => {
    const hinted = answer([112, 1], [0], type(text), CHECK);
    expect([hinted.hint, hinted.outcome]).toEqual([hint, undefined]);
    expect([pick(0), CHECK].reduce(moveGapAnswer, hinted).outcome?.correct).toBe(true);
  });

  it('goes from gap to gap, and mixes with picks', () => {
    const halfway = answer([112, 1], [0, 3], type('قل'), CHECK);
    expect([halfway.active, halfway.hint]).toEqual([1, undefined]);
    expect([pick(0), CHECK].reduce(moveGapAnswer, halfway).outcome?.correct).toBe(true);
  });
});
