import { DAY, verseProgress } from '@ayah-grove/core/progress';
import { getVerse } from '@ayah-grove/core/quran';
import type { Page } from '@playwright/test';
import { expect, onboard, signIn, test } from './support';
import { answer, button, openSurah, playToSummary } from './support/play';
import { reviseWord } from './support/weakWord';

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const insightCard = (page: Page, verse: string) => page.getByRole('button', { name: `${verse}. ` });

test('acceptance 1: a first sign-in ends on an empty Home', async ({ world }) => {
  const page = await world.open();
  await signIn(page, world);
  await onboard(page, { goal: 10 });
  await openTab(page, 'Home');
  await expect(page.getByText('0-day streak')).toBeVisible();
  await expect(page.getByText('0 XP', { exact: true })).toBeVisible();
  await expect(page.getByRole('img', { name: '0 of 10 minutes' })).toBeVisible();
  await expect(button(page, 'Start your first surah')).toBeVisible();
});

test('acceptance 2: a lesson shows three lines of a verse, and hides the translation', async ({
  world,
}) => {
  const page = await world.open({ as: await world.account() });
  await openSurah(page, 1);
  await button(page, 'Reveal verse 2').click();
  const { words, transliteration, translation } = getVerse(1, 2);
  const card = page.getByTestId('verse-2');
  for (const line of [words.join(''), transliteration, translation]) {
    await expect(card).toContainText(line);
  }

  await page.getByRole('switch', { name: 'Translation' }).click();
  await expect(card).not.toContainText(translation);
  await expect(card).toContainText(transliteration);
});

test('acceptance 3: a wrong answer is stored, makes its verse weak and reaches Insights', async ({
  world,
}) => {
  const amina = await world.account();
  const page = await world.open({ as: amina });
  await openSurah(page, 1);
  await button(page, 'Start exercises').click();
  const { verse, type, indexes } = await answer(page, { wrongly: true });
  expect(type).toBe('fill_gap');
  await button(page, 'Close').click();
  await button(page, 'Leave').click();

  await openTab(page, 'Insights');
  await expect(insightCard(page, 'Al-Fatihah 1:1')).toHaveAccessibleName(/\. Weak\. .*1 mistake/);
  await expect.poll(async () => verseProgress(await amina.sync(), verse).state).toBe('weak');
  const [wordIndex] = indexes;
  expect((await amina.sync()).mistakes).toMatchObject([
    { surah: 1, ayah: 1, wordIndex, expected: verse.words[wordIndex!], type },
  ]);
});

test('acceptance 4: three right answers recover a weak verse, and its score falls', async ({
  world,
}) => {
  const page = await reviseWord(world, [1, 2, 3]);
  expect(await playToSummary(page)).toHaveLength(3);
  await expect(page.getByRole('img', { name: '1:2: was Weak, now Memorised' })).toBeVisible();
  await expect(page.getByRole('img', { name: '+30 XP' })).toBeVisible();

  await button(page, 'Back to Home').click();
  await openTab(page, 'Insights');
  await expect(insightCard(page, 'Al-Fatihah 1:2')).toContainText(/Weakness 1/);
  await world.setTime(world.server.now() + 6 * DAY);
  await page.reload();
  await openTab(page, 'Insights');
  await expect(insightCard(page, 'Al-Fatihah 1:2')).toContainText('Weakness 0.7');
});

test('a lesson of Al-Baqarah with a mistake shows the same on a second phone', async ({
  world,
}) => {
  const page = await world.open({ as: await world.account() });
  await openSurah(page, 2);
  await button(page, 'Start exercises').click();
  const asked = await playToSummary(page, { misses: (_, position) => position === 1 });
  expect(asked.at(-1)).toEqual(asked[1]);

  const right = asked.length - 1;
  const xp = `${right * 10 + 20} XP`;
  await expect(page.getByTestId('score')).toContainText(`${right} of ${asked.length} right`);
  await expect(page.getByRole('img', { name: `+${xp}` })).toBeVisible();
  await expect(page.getByTestId('missed-words')).toContainText(
    getVerse(2, 2).words[asked[1]!.indexes[0]!]!,
  );
  await page.getByRole('button', { name: 'Next lesson' }).click();
  await expect(page.getByTestId(`verse-${right / 3 + 1}`)).toBeVisible();

  const other = await world.open();
  await signIn(other, world);
  await expect(other.getByText(xp, { exact: true })).toBeVisible();
  await openTab(other, 'Insights');
  await expect(insightCard(other, 'Al-Baqarah 2:2')).toBeVisible();
});
