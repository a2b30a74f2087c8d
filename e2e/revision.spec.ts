import { DAY, dayOn, MINUTE, type Outcome } from '@ayah-grove/core/progress';
import { refOf, VERSE_COUNT } from '@ayah-grove/core/structure';
import type { Locator, Page } from '@playwright/test';
import { missed, times, wordAt } from '../core/test/mistakes';
import { right, sessionOf } from '../core/test/study';
import { addHistory, expect, onboard, signIn, test, type Account, type World } from './support';
import {
  answer,
  button,
  feedbackOn,
  goOn,
  openSurah,
  playToSummary,
  questionOn,
} from './support/play';

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const control = (page: Page, name: RegExp): Locator => page.getByRole('button', { name });
const tickBox = (page: Page, name: RegExp): Locator => page.getByRole('checkbox', { name });
const rankedCards = (page: Page): Locator => control(page, /Weakness \d/);
const shown = (page: Page, text: string): Locator =>
  page.getByText(text, { exact: true }).filter({ visible: true });

const answered = (account: Account, daysAgo: number, outcomes: Outcome[]) =>
  account.sync({ sessions: [sessionOf({ at: account.backend.now() - daysAgo * DAY, outcomes })] });

async function leaveExercise(page: Page): Promise<void> {
  await button(page, 'Close').click();
  await button(page, 'Leave').click();
}

/** Reads a lesson for some minutes, touching the screen in each, and ends on Home. */
async function study(page: Page, world: World, minutes: number): Promise<void> {
  await openSurah(page, 1);
  for (let minute = 0; minute < minutes; minute++) {
    await world.pass(MINUTE);
    await page.getByRole('switch', { name: 'Translation' }).tap();
  }
  await button(page, 'Close').click();
  await openTab(page, 'Home');
}

const goalsMet = (account: Account, ...days: number[]) =>
  addHistory(account, ...days.map(daysAgo => ({ daysAgo, minutes: 10 })));

test.describe('streaks', () => {
  test('acceptance 5: ten minutes today make the streak 2 and add 30 XP', async ({ world }) => {
    const amina = await world.account();
    const { totalXp } = await goalsMet(amina, 1);
    const page = await world.open({ hasTouch: true, as: amina });
    await expect(shown(page, '1-day streak')).toBeVisible();

    await study(page, world, 10);
    await expect(shown(page, '2-day streak')).toBeVisible();
    await expect(shown(page, `${totalXp + 30} XP`)).toBeVisible();
    await expect.poll(async () => (await amina.sync()).totalXp).toBe(totalXp + 30);
  });

  test('acceptance 6: a day without study takes a streak of 5 to 0', async ({ world }) => {
    const amina = await world.account();
    await goalsMet(amina, 5, 4, 3, 2, 1);
    const page = await world.open({ hasTouch: true, as: amina });
    await expect(shown(page, '5-day streak')).toBeVisible();

    await world.setTime(world.server.now() + DAY);
    await page.reload();
    await expect(shown(page, '0-day streak')).toBeVisible();
  });

  test('the short night when London’s clocks go forward breaks no streak', async ({ world }) => {
    const page = await world.open({
      hasTouch: true,
      as: await world.account({ timezone: 'Europe/London', dailyGoalMin: 5 }),
    });
    for (const time of ['2027-03-27T23:30Z', '2027-03-28T12:00+01:00', '2027-03-29T00:15+01:00']) {
      await world.setTime(time);
      await study(page, world, 5);
    }
    await expect(shown(page, '3-day streak')).toBeVisible();
    await expect(shown(page, '90 XP')).toBeVisible();
  });

  test('minutes before and after a night’s sleep stay on their own dates', async ({ world }) => {
    const amina = await world.account();
    const page = await world.open({ hasTouch: true, as: amina });
    await world.setTime('2027-03-10T23:50Z');
    await study(page, world, 3);
    await world.pass(427 * MINUTE);
    await study(page, world, 2);

    await expect(page.getByLabel("Today's goal: 2 of 10 minutes")).toBeVisible();
    await expect(page.getByLabel('Wednesday: 3 min')).toBeVisible();
    await expect(shown(page, '0-day streak')).toBeVisible();
    expect(dayOn(await amina.sync(), '2027-03-10').metAt).toBeNull();
  });
});

test('killed after four answers, the app keeps them all and opens the fifth', async ({ world }) => {
  const amina = await world.account();
  const page = await world.open({ as: amina });
  await openSurah(page, 1);
  await button(page, 'Start exercises').click();
  await world.pass(MINUTE);
  for (const wrongly of [false, true, false, false]) {
    await answer(page, { wrongly });
    await goOn(page);
  }
  const fifth = await questionOn(page);

  await page.reload();
  await expect(shown(page, '30 XP')).toBeVisible();
  await expect(page.getByLabel("Today's goal: 1 of 10 minutes")).toBeVisible();
  await openTab(page, 'Insights');
  await expect(rankedCards(page)).toHaveText([/Weak.*1 mistake/]);
  await openTab(page, 'Home');
  await control(page, /^Continue/).click();
  expect(await answer(page)).toEqual(fifth);
  await leaveExercise(page);
  await expect.poll(async () => (await amina.sync()).days).toMatchObject([{ xp: 40, lessons: 1 }]);
});

test.describe('Insights', () => {
  test('"Revise these" aims at the missed word and recovers the verse', async ({ world }) => {
    const amina = await world.account();
    await answered(amina, 0, [missed(1, 2, 3), ...times(2, missed(1, 5, 1))]);
    const page = await world.open({ as: amina });
    await openTab(page, 'Insights');
    await expect(rankedCards(page)).toHaveText([/1:5.*2 mistakes/, /1:2.*1 mistake/]);

    await button(page, 'Revise these').click();
    const asked = (await playToSummary(page)).filter(({ verse }) => verse.ayah === 5);
    expect(asked.map(({ type }) => type)).toEqual(['fill_gap', 'fill_gap', 'complete_verse']);
    expect(asked[0]!.indexes).toEqual([1]);

    await button(page, 'Back to Home').click();
    await openTab(page, 'Insights');
    await expect(rankedCards(page)).toHaveText([/1:5.*Recovered/, /1:2.*Recovered/]);
  });

  test('the last word of 81:6, given in 82:3, is traced to its verse', async ({ world }) => {
    const amina = await world.account();
    await answered(amina, 1, [missed(82, 3, 2)]);
    const page = await world.open({ as: amina });
    await openTab(page, 'Insights');
    await rankedCards(page).click();
    await button(page, 'Revise this verse').click();
    await page.getByRole('radio', { name: wordAt(81, 6, 2) }).click();
    await button(page, 'Check').click();

    const markedIn = (part: Locator) => part.getByTestId(/^tint-/).locator('..');
    await expect(page.getByTestId('feedback-wrong')).toContainText('At-Takwir 81:6');
    await expect(markedIn(feedbackOn(page))).toHaveText([/sujjirat/]);

    await leaveExercise(page);
    await expect(page.getByTestId('mistake')).toHaveText([
      /Fill in the Gap.*Today.*Expected.*fujjirat.*You gave.*sujjirat.*At-Takwir 81:6/,
      /Yesterday/,
    ]);
    await expect(markedIn(page.getByTestId('look-alike'))).toHaveText([/sujjirat/, /fujjirat/]);
  });

  test('a faded weak verse is revised before a recovered one that ranks', async ({ world }) => {
    const amina = await world.account();
    await amina.buyPremium();
    await answered(amina, 15, [
      ...times(5, missed(93, 3)),
      ...times(3, right(93, 3)),
      missed(93, 4),
    ]);
    const page = await world.open({ as: amina });
    await openTab(page, 'Insights');
    await expect(rankedCards(page)).toHaveText([/93:3.*Recovered.*Weakness 2.38/]);

    await button(page, 'Revise these').click();
    expect((await questionOn(page)).verse).toMatchObject({ surah: 93, ayah: 4 });
  });

  test('seven days are free, and Premium brings back the rest', async ({ world }) => {
    const amina = await world.account();
    await answered(amina, 8, [...times(3, missed(1, 2)), missed(1, 4)]);
    await answered(amina, 0, [missed(1, 2)]);
    const page = await world.open({ as: amina });
    await openTab(page, 'Insights');
    await expect(rankedCards(page)).toHaveText([/1:2.*Weakness 4.00.*1 mistake in 7 days/]);

    await control(page, /4 older mistakes are kept/).click();
    await control(page, /^Buy Premium/).click();
    await expect(rankedCards(page)).toHaveText([/1:2.*4 mistakes/, /1:4.*Last missed: 2 Mar/]);
  });

  test('5,000 missed verses load after a restart, a few cards at a time', async ({ world }) => {
    const hafiz = await world.account({ level: 'maintaining' });
    const outcomes = [...Array(VERSE_COUNT).keys()].map(id =>
      (id < 5000 ? missed : right)(refOf(id).surah, refOf(id).ayah),
    );
    while (outcomes.length > 0) await answered(hafiz, 1, outcomes.splice(0, 1000));
    const page = await world.open({ as: hafiz });
    await expect(control(page, /5,000 verses need another look/)).toBeVisible();

    await page.context().setOffline(true);
    await page.reload();
    await openTab(page, 'Insights');
    await expect(shown(page, '5,000 verses, weakest first')).toBeVisible();
    expect(await rankedCards(page).count()).toBeLessThan(30);
    const sizes = await page.evaluate(() =>
      Object.values(localStorage).map(value => new Blob([value]).size),
    );
    expect(Math.max(...sizes)).toBeLessThan(1_000_000);
  });
});

test.describe('"I already know this"', () => {
  test('a hafiz is revising four taps after onboarding', async ({ world }) => {
    const page = await world.open();
    await signIn(page, world);
    await onboard(page, { level: 'maintaining' });
    await button(page, 'I already know this').click();
    await tickBox(page, /^The whole Quran/).click();
    await button(page, 'Mark 6,236 verses as known').click();
    await control(page, /^Revise now/).click();
    expect(await answer(page)).toMatchObject({
      type: 'complete_verse',
      verse: { surah: 1, ayah: 1 },
    });
    await goOn(page);

    await leaveExercise(page);
    await openTab(page, 'Home');
    await expect(shown(page, '10 XP')).toBeVisible();
    await expect(page.getByText('207 verses are due')).toBeVisible();
    await button(page, 'Revise for 2 minutes').click();
    const { length } = await playToSummary(page);
    await button(page, 'Back to Home').click();
    await expect(page.getByText(`${207 - length} verses are due`)).toBeVisible();
  });

  test('it reaches another phone, where unticking spares what was answered', async ({ world }) => {
    const amina = await world.account({ level: 'intermediate' });
    const first = await world.open({ as: amina });
    await openTab(first, 'Learn');
    await button(first, 'I already know this').click();
    await tickBox(first, /^Al-Fatihah/).click();
    await button(first, 'Mark 7 verses as known').click();
    await expect.poll(async () => (await amina.sync()).marks).toHaveLength(1);
    await world.pass(MINUTE);
    await answered(amina, 0, [right(1, 1)]);

    const second = await world.open({ as: amina });
    await openTab(second, 'Learn');
    await expect(control(second, /^Al-Fatihah.*100% memorised/)).toBeVisible();
    await button(second, 'I already know this').click();
    await tickBox(second, /^Al-Fatihah/).uncheck();
    await button(second, 'Unmark 6 verses').click();
    await expect(control(second, /^Al-Fatihah.*14% memorised/)).toBeVisible();
    await button(second, 'Undo').click();
    await expect(control(second, /^Al-Fatihah.*100% memorised/)).toBeVisible();
  });

  test('the path opens at the first lesson past what is known, and none is locked', async ({
    world,
  }) => {
    const page = await world.open({ as: await world.account({ level: 'intermediate' }) });
    await openTab(page, 'Learn');
    await button(page, 'I already know this').click();
    await page.getByRole('radio', { name: 'Juz' }).click();
    await tickBox(page, /^Juz 1,/).click();
    await button(page, 'Mark 148 verses as known').click();
    await page.getByRole('radio', { name: 'Surah' }).click();
    await openSurah(page, 2);
    await page.getByRole('link', { name: /See all lessons/ }).click();

    await expect(control(page, /^Verses 142–\d+\. About \d+ min\. Up next/)).toBeInViewport();
    await control(page, /–141\. .*Finished/).click();
    await expect(page.getByRole('link', { name: /^Al-Baqarah, Verses \d+–141/ })).toBeVisible();
  });
});
