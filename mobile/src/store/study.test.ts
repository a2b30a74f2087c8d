import { nextQuestion } from '@ayah-grove/core/lesson';
import { DAY, dayOn, HOUR, MINUTE, revisionCounts } from '@ayah-grove/core/progress';
import { describe, expect, test } from 'vitest';
import { startWorld } from '../../test/world';
import { continuationOf } from './nextLesson';
import { summaryOf } from './summary';

const TODAY = '2027-01-04';

describe('a lesson', () => {
  test('killed after four answers goes on with the fifth, and counts once', async () => {
    const { phone } = await startWorld();
    phone.beginLesson(112);
    const leave = phone.study.attend();
    phone.answer('+-++');
    await phone.ledger.save();
    const fifth = nextQuestion(phone.study.current.run);
    await phone.launch();
    leave();

    expect(phone.learner.progress.mistakes).toMatchObject([{ surah: 112, ayah: 2 }]);
    expect(dayOn(phone.learner.progress, TODAY)).toMatchObject({ xp: 30, seconds: 20, lessons: 1 });
    const { lesson, scope } = continuationOf(phone.learner);
    phone.study.beginLesson(lesson, scope);
    expect(nextQuestion(phone.study.current.run)).toEqual(fifth);

    await phone.sit(() => phone.answer('+'.repeat(9)));
    await phone.sync();
    expect(summaryOf(phone.study.current, phone.learner.progress)).toMatchObject({
      right: 12,
      answered: 13,
      seconds: 65,
      xp: { answers: 120, lesson: 20, goal: 0, total: 140 },
      moved: [1, 2, 3, 4].map(ayah => ({ ayah, from: 'new', to: 'memorised' })),
    });
    expect(dayOn(phone.learner.progress, TODAY)).toMatchObject({ xp: 140, lessons: 1 });
    expect(continuationOf(phone.learner)).toBeUndefined();
  });

  test('records a doubled Check once', async () => {
    const { phone } = await startWorld();
    phone.beginLesson(112);
    phone.answer('+');
    phone.study.answer(phone.study.current.run.outcomes[0], 0);
    expect(phone.learner.progress.totalXp).toBe(10);
  });

  test('shows the goal bonus in the Summary of the run that earned it', async () => {
    const { phone } = await startWorld();
    phone.beginLesson(103);
    await phone.sit(() => {
      phone.read(580);
      phone.answer('+'.repeat(9));
    });
    const { xp } = summaryOf(phone.study.current, phone.learner.progress);
    expect(xp).toEqual({ answers: 90, lesson: 20, goal: 30, total: 140 });
  });
});

describe('the free limit', () => {
  test('stops a fourth lesson, but not an unfinished one, revision or the next day', async () => {
    const { phone, time } = await startWorld();
    for (const surah of [112, 113, 114]) {
      phone.beginLesson(surah);
      await phone.sit(() => phone.answer('-'));
    }
    expect(phone.beginLesson(1)).toBe(false);
    expect(phone.beginLesson(112)).toBe(true);
    expect(phone.study.beginWeakRevision()).toBe(true);
    time.now += 12 * HOUR;
    expect(phone.beginLesson(1)).toBe(true);
  });

  test('is lifted by a purchase, offline too, until that runs out', async () => {
    const { phone, time } = await startWorld();
    for (const surah of [112, 113, 114]) await phone.playLesson(surah);
    expect(await phone.stores.purchases.buy()).toBe('unlocked');
    await phone.sync();
    phone.network = 'down';
    await phone.launch();
    expect(phone.beginLesson(1)).toBe(true);
    time.now += 400 * DAY;
    phone.learner.refreshTime();
    expect(phone.learner.premium).toBe(false);
  });
});

describe('active time', () => {
  test('is not counted through a night left on the lesson', async () => {
    const { phone, time } = await startWorld(Date.parse(`${TODAY}T23:50Z`));
    phone.beginLesson(1);
    await phone.sit(() => phone.read(180));
    time.now = Date.parse('2027-01-05T07:00Z');
    await phone.sit(() => phone.read(120));
    await phone.sync();
    expect(phone.learner.progress.days).toMatchObject([
      { date: TODAY, seconds: 180, metAt: null },
      { date: '2027-01-05', seconds: 120, metAt: null },
    ]);
  });

  test('stops two minutes after the last touch, on the date it was spent', async () => {
    const { phone, time } = await startWorld(Date.parse(`${TODAY}T23:50Z`));
    phone.beginLesson(1);
    await phone.sit(() => {
      time.now += HOUR;
      phone.answer('++');
    });
    await phone.sync();
    expect(phone.learner.progress.days).toMatchObject([
      { seconds: 120, xp: 0 },
      { seconds: 5, xp: 20 },
    ]);
  });

  test.each([365 * DAY, -365 * DAY, 3 * MINUTE, -3 * MINUTE])(
    'and answers survive the clock jumping by %i ms in a lesson',
    async jump => {
      const { phone } = await startWorld();
      phone.beginLesson(103);
      await phone.sit(() => {
        phone.answer('++++');
        phone.skew = jump;
        phone.answer('+++++');
      });
      await phone.sync();
      const { days, totalXp } = phone.ledger.ledger.snapshot;
      expect(totalXp).toBe(110);
      expect(days.reduce((sum, day) => sum + day.seconds, 0)).toBe(45);
      expect(days.at(-1).date).toBe(TODAY);
    },
  );
});

test('a hafiz is revising as soon as the Quran is marked as known, and can undo the rest', async () => {
  const { phone, time } = await startWorld();
  const quran = Array.from({ length: 30 }, (_, place) => ({ type: 'juz', number: place + 1 }));
  expect(phone.study.beginTimedRevision(2)).toBe(false);
  phone.learner.markKnown(quran, true);
  expect(phone.study.beginTimedRevision(2)).toBe(true);
  expect(nextQuestion(phone.study.current.run)).toMatchObject({
    type: 'complete_verse',
    surah: 1,
    ayah: 1,
  });
  phone.learner.markKnown(quran, false);
  await phone.sync();
  expect(revisionCounts(phone.learner.progress, time.now + 40 * DAY).due).toBe(0);
});
