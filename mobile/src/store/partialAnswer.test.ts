import { nextQuestion } from '@ayah-grove/core/lesson';
import { DAY, verseProgress } from '@ayah-grove/core/progress';
import { expect, test } from 'vitest';
import { wrong } from '../../../core/test/study';
import { startWorld } from '../../test/world';

const VERSE = { surah: 103, ayah: 3 };
const createOutcome = (wordIndexes: number[]) => ({
  ...wrong(VERSE.surah, VERSE.ayah, wordIndexes),
  type: 'complete_verse',
});

/** Answers Al-'Asr up to Complete the Verse on 103:3, and misses its first phrase at word 1. */
async function startWithPartialAnswer() {
  const world = await startWorld();
  world.phone.beginLesson(103);
  world.phone.answer('+'.repeat(8));
  world.phone.study.savePartialAnswer(createOutcome([1]));
  await world.phone.ledger.save();
  return world;
}

test('leaving the question records its mistakes', async () => {
  const { phone } = await startWithPartialAnswer();
  phone.study.commitPartialAnswer();
  expect(verseProgress(phone.learner.progress, VERSE)).toMatchObject({
    state: 'weak',
    mistakeCount: 1,
  });
});

test('after a kill, the mistakes reach the server once, with their original time', async () => {
  const { phone, time } = await startWithPartialAnswer();
  const markedAt = time.now;
  time.now += DAY;
  await phone.launch();
  await phone.launch();
  await phone.sync();
  expect(phone.ledger.ledger.snapshot.mistakes).toMatchObject([
    { ...VERSE, wordIndex: 1, createdAt: markedAt },
  ]);
});

test('after a kill, the lesson resumes with the missed word', async () => {
  const { phone } = await startWithPartialAnswer();
  await phone.launch();
  phone.beginLesson(103);
  expect(nextQuestion(phone.study.current.run)).toMatchObject({
    ...VERSE,
    isReplay: true,
    gaps: [{ wordIndex: 1 }],
  });
});

test('finishing the question counts each mistake once', async () => {
  const { phone } = await startWithPartialAnswer();
  phone.study.answer(createOutcome([1, 7]), 8);
  await phone.ledger.save();
  await phone.launch();
  expect(verseProgress(phone.learner.progress, VERSE).mistakeCount).toBe(2);
});
