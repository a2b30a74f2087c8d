import { scopeStanding } from '@ayah-grove/core/progress';
import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import type { Account } from '../../../../dev/accounts/account';
import { addHistory } from '../../../../dev/accounts/history';
import { newAccount, press, renderApp, type } from '../../../test/renderApp';

async function openLearn(account: Account): Promise<void> {
  await renderApp({ as: account });
  await press('Learn', 'tab');
}

const button = (name: string | RegExp) => screen.queryByRole('button', { name });

it('suggests the first surahs that a beginner has not finished', async () => {
  const account = await newAccount({ level: 'beginner' });
  await addHistory(account, { surah: 112 });
  await openLearn(account);
  expect(screen.getAllByRole('button', { name: /^Start with/ })).toHaveLength(3);
  expect(button(/^Start with Al-Ikhlas/)).toBeNull();
  await type('Search', 'الاخلاص');
  expect(button(/^Al-Ikhlas, surah 112.*100% memorised/)).toBeOnTheScreen();
});

it('gives each juz its verses, and says when a search finds nothing', async () => {
  await openLearn(await newAccount());
  await press('Juz', 'radio');
  expect(screen.getByText('Al-Fatihah 1 – Al-Baqarah 141')).toBeOnTheScreen();
  await type('Search', '31');
  expect(screen.getByText('No juz found')).toBeOnTheScreen();
  await press('Clear search');
  expect(button(/^Juz 1,/)).toBeOnTheScreen();
});

it('marks a surah as known, offers its revision, and takes it back', async () => {
  const account = await newAccount({ level: 'maintaining' });
  const memorised = async () =>
    scopeStanding(await account.sync(), { type: 'surah', number: 1 }).memorised;
  await openLearn(account);
  expect(screen.getByText('Start from what you know')).toBeOnTheScreen();
  await press('I already know this');
  await press(/^Al-Fatihah/, 'checkbox');
  await press('Mark 7 verses as known');
  expect(button(/^Revise now/)).toBeOnTheScreen();
  expect(await memorised()).toBe(7);
  await press('Undo');
  expect(await memorised()).toBe(0);
});

it("shows a plan's lessons as finished, weak or next on its path", async () => {
  const account = await newAccount();
  await addHistory(account, { surah: 114, misses: { 2: 5 } });
  await openLearn(account);
  await press('Juz', 'radio');
  await type('Search', 'juz 30');
  await press(/^Juz 30,/);
  await press(/See all lessons/, 'link');
  expect(screen.getByText('5 of 564 verses memorised')).toBeOnTheScreen();
  expect(button(/^An-Nas 1–6\. About \d+ min\. Finished\. 1 weak verse$/)).toBeOnTheScreen();
  expect(button(/^Al-Falaq 1–5\. About \d+ min\. Up next$/)).toBeOnTheScreen();
});
