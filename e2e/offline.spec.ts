import { expect, signIn, test } from './support';
import { answer, button, goOn, openSurah, playToSummary, questionOn } from './support/play';

const home = page => page.getByRole('tab', { name: 'Home' });
const xp = (page, amount: number) => page.getByText(`${amount} XP`, { exact: true });
const unsentSign = page => page.getByText(/waiting to sync/);

test('acceptance 9: a lesson done in airplane mode syncs once', async ({ world }) => {
  const account = await world.account();
  const page = await world.open({ as: account });
  await expect(button(page, 'Start your first surah')).toBeVisible();

  await page.context().setOffline(true);
  await page.reload();
  await openSurah(page, 103);
  await button(page, 'Start exercises').click();
  await playToSummary(page);
  await button(page, 'Back to Home').click();
  await expect(unsentSign(page)).toBeVisible();
  await page.reload();
  await expect(xp(page, 110)).toBeVisible();
  expect((await account.sync()).totalXp).toBe(0);

  // The first upload reaches the server, but its reply is lost.
  await page.route(
    '**/sync',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await page.context().setOffline(false);
  await expect.poll(async () => (await account.sync()).totalXp).toBe(110);
  await expect(async () => {
    await world.pass(5 * 60_000);
    await expect(unsentSign(page)).toBeHidden({ timeout: 1000 });
  }).toPass();
  await expect(xp(page, 110)).toBeVisible();
  expect(await account.sync()).toMatchObject({ totalXp: 110, days: [{ lessons: 1 }] });
});

test('after a kill, Continue opens the next question with everything kept', async ({ world }) => {
  const account = await world.account();
  const page = await world.open({ as: account });
  await openSurah(page, 1);
  await world.pass(70_000);
  await button(page, 'Start exercises').click();
  for (const wrongly of [false, true, false, false]) {
    await answer(page, { wrongly });
    await goOn(page);
  }
  const fifth = await questionOn(page);

  await page.reload();
  await expect(xp(page, 30)).toBeVisible();
  await expect(page.getByRole('img', { name: /Today's goal: [12] of 10 minutes/ })).toBeVisible();
  await expect(page.getByText('1 verse needs another look')).toBeVisible();
  await page.getByRole('button', { name: /^Continue: Al-Fatihah/ }).click();
  expect(await questionOn(page)).toEqual(fifth);

  await answer(page);
  await page.reload();
  await expect.poll(() => account.sync()).toMatchObject({ totalXp: 40, days: [{ lessons: 1 }] });
});

test('a 401 returns to Welcome, and unsent work waits for its owner alone', async ({ world }) => {
  const amina = await world.account();
  await world.account({ displayName: 'Bilal' });
  const page = await world.open({ as: amina });
  await openSurah(page, 112);
  await button(page, 'Start exercises').click();
  await answer(page);
  await amina.call('signOut', {});
  await page.reload();

  await signIn(page, world, 'bilal@example.com');
  await expect(button(page, 'Start your first surah')).toBeVisible();
  await expect(xp(page, 0)).toBeVisible();
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await signIn(page, world, 'amina@example.com');
  await home(page).click();
  await expect(xp(page, 10)).toBeVisible();
});

test('a failed save is shown, and a retry keeps the answer', async ({ world }) => {
  const page = await world.open({ as: await world.account() });
  await openSurah(page, 112);
  await button(page, 'Start exercises').click();
  await page.context().setOffline(true);
  const makeRoom = await page.evaluateHandle(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
    return () => (Storage.prototype.setItem = setItem);
  });
  await answer(page);
  const warning = page.getByRole('alert').filter({ hasText: /could not save/i });
  await expect(warning).toBeVisible();

  await makeRoom.evaluate(restore => void restore());
  await goOn(page);
  await expect(warning).toBeHidden();
  await page.reload();
  await expect(xp(page, 10)).toBeVisible();
});
