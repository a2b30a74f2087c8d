import { DAY } from '@ayah-grove/core/progress';
import type { Page } from '@playwright/test';
import { LOCAL_PRICE } from '../dev/standIns/billing';
import { addHistory, expect, setStore, test, type World } from './support';
import { answer, button, openSurah, playToSummary } from './support/play';

const paywall = (page: Page) => page.getByRole('heading', { name: 'Learn without limits' });

async function pickAlFatihah(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Learn' }).click();
  await page.getByRole('textbox', { name: 'Search' }).fill('fatiha');
  await page.getByRole('button', { name: 'Al-Fatihah, surah 1' }).click();
}

async function afterThreeLessons(world: World) {
  const amina = await world.account();
  await addHistory(amina, { surah: 112, misses: { 2: 5 } }, { surah: 113 }, { surah: 114 });
  const page = await world.open({ as: amina, panel: true });
  await expect(page.getByRole('button', { name: 'Revise weak verses' })).toBeVisible();
  return { amina, page };
}

test('a fourth lesson shows the Paywall, and restoring a purchase unlocks it', async ({
  world,
}) => {
  const amina = await world.account();
  await addHistory(amina, { surah: 113 }, { surah: 114 });
  const page = await world.open({ as: amina });
  await openSurah(page, 108);
  await button(page, 'Start exercises').click();
  await playToSummary(page);
  await button(page, 'Back to Home').click();

  await pickAlFatihah(page);
  await expect(paywall(page)).toBeVisible();
  await expect(page.getByText(LOCAL_PRICE)).toBeVisible();
  await button(page, 'Restore purchase').click();
  await expect(page.getByRole('heading', { name: 'Al-Fatihah' })).toBeVisible();
  await expect(button(page, 'Start exercises')).toBeVisible();
  expect((await amina.call('getProfile', {})).premiumUntil).toBeGreaterThan(world.server.now());
});

test('a failed purchase shows why, and the lesson stays locked', async ({ world }) => {
  const { amina, page } = await afterThreeLessons(world);
  await pickAlFatihah(page);
  for (const [mode, control, message] of [
    ['declines', 'Buy Premium', 'refused the purchase'],
    ['forged', 'Buy Premium', 'could not confirm this purchase'],
    ['empty', 'Restore purchase', 'no current purchase'],
  ] as const) {
    await setStore(page, mode);
    await button(page, control).click();
    await expect(page.getByRole('alert')).toContainText(message);
  }

  await button(page, 'Close').click();
  await setStore(page, 'unreachable');
  await pickAlFatihah(page);
  await expect(page.getByRole('alert')).toContainText('store is unavailable');
  await expect(page.getByText(LOCAL_PRICE)).toBeHidden();
  expect((await amina.call('getProfile', {})).premiumUntil).toBeNull();
});

test('a purchase made offline is restored later, and then holds offline', async ({ world }) => {
  const { page } = await afterThreeLessons(world);
  await page.context().setOffline(true);
  await pickAlFatihah(page);
  await button(page, 'Buy Premium').click();
  await expect(page.getByRole('alert')).toContainText('not confirmed yet');
  await page.context().setOffline(false);
  await button(page, 'Restore purchase').click();
  await expect(button(page, 'Start exercises')).toBeVisible();

  await page.context().setOffline(true);
  await page.reload();
  await openSurah(page, 103);
  await expect(paywall(page)).toBeHidden();
});

test('at the limit revision is free, and lessons open again the next day', async ({ world }) => {
  const { page } = await afterThreeLessons(world);
  await page.getByRole('button', { name: 'Revise weak verses' }).click();
  expect((await answer(page)).verse).toMatchObject({ surah: 112, ayah: 2 });

  await world.setTime(world.server.now() + DAY);
  await page.reload();
  await pickAlFatihah(page);
  await expect(button(page, 'Start exercises')).toBeVisible();
});
