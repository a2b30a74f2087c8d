import { nextQuestion } from '@ayah-grove/core/lesson';
import { verseProgress } from '@ayah-grove/core/progress';
import { expect, onTestFinished, test } from 'vitest';
import { NOON } from '../../../core/test/study';
import releasedPartialAnswer from '../../test/fixtures/storage-v1-partial-answer.json' with { type: 'json' };
import released from '../../test/fixtures/storage-v1.json' with { type: 'json' };
import { Phone } from '../../test/phone';

// Each fixture is what version 1.0.0 wrote. None is ever regenerated: a new format adds its own.
function launchFromFixture({ disk, keychain }) {
  const phone = Object.assign(new Phone(undefined, { now: NOON }), {
    network: 'down',
    disk: new Map(Object.entries(disk)),
    keychain: new Map(Object.entries(keychain)),
  });
  onTestFinished(() => phone.kill());
  return phone.launch();
}

test('a partial answer stored by version 1.0.0 is recorded at launch', async () => {
  const phone = await launchFromFixture(releasedPartialAnswer);
  expect(phone.learner.progress.mistakes).toMatchObject([{ surah: 103, ayah: 3, wordIndex: 1 }]);
});

test('what version 1.0.0 stored on a phone opens whole, with no network', async () => {
  const phone = await launchFromFixture(released);
  expect(phone.ledger.damaged).toBe(false);
  expect(phone.stores.preferences.getState().preferences).toMatchObject({
    theme: 'dark',
    arabicSize: 'large',
  });
  expect(phone.learner).toMatchObject({
    profile: { email: 'amina@example.org', dailyGoalMin: 20 },
    premium: true,
    unsent: 2,
    rejected: [{ reason: 'Word index 4 is past the end of verse 1:1' }],
    progress: {
      totalXp: 180,
      streak: { currentStreak: 1 },
      days: [{ date: '2027-01-04', seconds: 675, lessons: 2 }],
      plans: [{ scope: { number: 103 } }, { scope: { number: 112 } }],
      mistakes: [
        { surah: 103, ayah: 2, given: 'قَالَ' },
        { surah: 112, ayah: 1, expected: 'قُلْ', type: 'fill_gap' },
      ],
    },
  });
  const verses = [103, 108, 112, 114].map(surah =>
    verseProgress(phone.learner.progress, { surah, ayah: 1 }),
  );
  expect(verses).toMatchObject([
    { state: 'learning' },
    { state: 'memorised' },
    { state: 'memorised', correctStreak: 3, wordMisses: [1] },
    { state: 'memorised' },
  ]);
  phone.beginLesson(103);
  expect(nextQuestion(phone.study.current.run)).toMatchObject({ surah: 103, ayah: 3 });
});
