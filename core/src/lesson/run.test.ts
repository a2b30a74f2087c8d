import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { lessonAt, lessonQuestions, nextQuestion, runShare, type Run } from '.';
import { getVerse } from '../quran';
import { wordCount, type VerseRef } from '../quran/structure';
import { anySetting, anyVerse, askedWords, play, revisionOf } from './test/runs';

const lessonRun = (ref: VerseRef, setting: Pick<Run, 'level' | 'seed'>): Run => ({
  id: 'run',
  kind: 'lesson',
  lesson: lessonAt(ref),
  outcomes: [],
  ...setting,
});
const IKHLAS = lessonRun({ surah: 112, ayah: 1 }, { level: 'beginner', seed: 9 });
const questionsOf = (...args: Parameters<typeof play>) => play(...args).map(turn => turn.question);

describe('a lesson run', () => {
  it('asks the lesson’s questions with other verses between, and survives being stored', () => {
    fc.assert(
      fc.property(anyVerse, anySetting, (ref, setting) => {
        const turns = play(lessonRun(ref, setting));
        const questions = turns.map(turn => turn.question);
        expect(questions).toEqual(lessonQuestions(lessonAt(ref), setting));
        expect(questions.filter(({ ayah }, at) => ayah === questions[at - 1]?.ayah)).toEqual([]);
        expect(nextQuestion(JSON.parse(JSON.stringify(turns[3]!.run)))).toEqual(questions[4]);
      }),
      { seed: 4, numRuns: 50 },
    );
  });

  it('brings a missed word back at the end, with other wrong options', () => {
    const questions = questionsOf(IKHLAS, (_, position) => position === 0);
    const [missed, replay] = [questions[0]!, questions.at(-1)!];
    expect(questions).toHaveLength(13);
    expect(replay).toMatchObject({ type: 'fill_gap', ayah: 1, isReplay: true });
    expect(askedWords(replay)).toEqual(askedWords(missed));
    const options = [missed, replay].flatMap(q =>
      q.type === 'fill_gap' ? q.gaps[0]!.options : [],
    );
    expect(new Set(options).size).toBe(7);
  });

  it('asks a verse at most twice more, so a lesson ends at any accuracy', () => {
    expect(questionsOf(IKHLAS, () => true)).toHaveLength(4 * 5);
  });

  it.each([
    [2, 1],
    [42, 2],
    [55, 64],
    [103, 1],
  ])('never runs out of options when %i:%i is missed every time', (surah, ayah) => {
    const run = lessonRun({ surah, ayah }, { level: 'maintaining', seed: 2 });
    const gaps = questionsOf(run, () => true).flatMap(q => (q.type === 'fill_gap' ? q.gaps : []));
    expect(gaps.filter(({ options }) => new Set(options).size !== 4)).toEqual([]);
  });

  it('has a bar that never retreats and ends full', () => {
    fc.assert(
      fc.property(anyVerse, anySetting, fc.func(fc.boolean()), (ref, setting, misses) => {
        const turns = play(lessonRun(ref, setting), (_, position) => misses(position));
        const shares = turns.map(({ run }) => runShare(run));
        expect(shares).toEqual([...new Set(shares)].sort((a, b) => a - b));
        expect(shares.at(-1)).toBe(1);
      }),
      { seed: 5, numRuns: 50 },
    );
  });
});

describe('a revision run', () => {
  const anyTarget = fc
    .tuple(anyVerse, fc.integer({ min: 1, max: 3 }), fc.nat())
    .map(([ref, asks, word]) => ({
      ...ref,
      asks,
      missedWords: [word % wordCount(ref.surah, ref.ayah)],
    }));

  it('asks the missed word every time, and the whole verse last', () => {
    fc.assert(
      fc.property(anyTarget, anySetting, (target, { seed, level }) => {
        const questions = questionsOf(revisionOf([target], seed, level));
        expect(questions).toHaveLength(target.asks);
        expect(questions.at(-1)!.type).toBe('complete_verse');
        for (const question of questions) {
          expect(askedWords(question)).toContain(target.missedWords[0]);
        }
      }),
      { seed: 6, numRuns: 300 },
    );
  });

  it('still ends on Complete the Verse after a miss', () => {
    const run = revisionOf([{ surah: 2, ayah: 255, asks: 3, missedWords: [20] }]);
    const replay = questionsOf(run, (_, position) => position === 0).at(-1)!;
    expect(replay).toMatchObject({ type: 'complete_verse', isReplay: true, phrases: [{}] });
    expect(askedWords(replay)).toContain(20);
  });

  it('offers the word that a look-alike verse has in the same place', () => {
    const twin = getVerse(81, 6).words[2];
    for (const missedWords of [[], [2]]) {
      const [first, , last] = questionsOf(
        revisionOf([{ surah: 82, ayah: 3, asks: 3, missedWords }]),
      );
      expect(last).toMatchObject({ phrases: [{ tiles: expect.arrayContaining([twin]) }] });
      if (missedWords.length === 0) continue;
      expect(first).toMatchObject({ gaps: [{ options: expect.arrayContaining([twin]) }] });
    }
  });

  it('starts with the first target and spreads a verse’s turns between the others', () => {
    const targets = [3, 1, 1, 1].map((asks, at) => ({
      surah: 93,
      ayah: at + 1,
      asks,
      missedWords: [],
    }));
    expect(questionsOf(revisionOf(targets)).map(({ ayah }) => ayah)).toEqual([1, 2, 1, 3, 1, 4]);
  });
});
