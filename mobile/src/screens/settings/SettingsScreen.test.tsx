import { getVerse, TANZIL_NOTICE } from '@ayah-grove/core/quran';
import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { newAccount, press, pushWith, renderApp, type } from '../../../test/renderApp';
import { palettes } from '../../theme/palette';

async function openSettings(options: Parameters<typeof renderApp>[0] = {}) {
  const account = options.as ?? (await newAccount());
  const phone = await renderApp({ ...options, as: account });
  await press('Settings');
  return { account, phone };
}

it('keeps the theme over a sign-out and a restart', async () => {
  const { phone } = await openSettings();
  await press('Dark', 'radio');
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: palettes.dark.ink,
  });
  await press('Sign out');
  await press('Sign out');
  screen.unmount();

  await renderApp(phone);
  await press('Sign in');
  expect(screen.getByLabelText('Email address').props).toMatchObject({
    keyboardAppearance: 'dark',
    cursorColor: palettes.dark.action,
  });
});

it('shows the reading choices in the sample at once', async () => {
  const { words, translation } = getVerse(1, 2);
  await openSettings();
  expect(screen.getByText(words[0]!)).toHaveStyle({ fontSize: 28, lineHeight: 69 });
  await press('Huge', 'radio');
  expect(screen.getByText(words[0]!)).toHaveStyle({ fontSize: 40, lineHeight: 98 });
  await press('Translation', 'switch');
  expect(screen.queryByText(translation)).toBeNull();
});

it('turns off both aids even after a lesson has hidden the Arabic', async () => {
  await openSettings({ preferences: { showArabic: false, showTranslation: false } });
  await press('Transliteration', 'switch');
  expect(screen.getByRole('switch', { name: 'Transliteration' })).not.toBeChecked();
});

it('sends changes of name, goal, level and opt-in to the server', async () => {
  const { account } = await openSettings();
  await press(/^Display name/);
  await type('Display name', 'A');
  await press('Save');
  expect(screen.getByText('Use 2 to 24 characters.')).toBeOnTheScreen();
  await type('Display name', 'Amina K');
  await press('Save');
  await press(/^Daily goal/);
  await press('30 minutes', 'radio');
  await press('Save');
  await press(/^Level/);
  await press(/^Intermediate/, 'radio');
  await press('Show me on the leaderboard', 'switch');
  expect(await account.call('getProfile', {})).toMatchObject({
    displayName: 'Amina K',
    dailyGoalMin: 30,
    level: 'intermediate',
    leaderboardOptIn: true,
  });
});

it('asks for notification permission, and hints when it is denied', async () => {
  await openSettings({ push: pushWith('undetermined', 'denied') });
  expect(screen.queryByText(/Notifications are turned off/)).toBeNull();
  await press(/^Allow notifications/);
  expect(screen.getByText(/Notifications are turned off/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
});

it('keeps the account when deleting fails, and wipes the phone when it works', async () => {
  const account = await newAccount();
  const { api } = account.backend;
  let online = false;
  const { phone } = await openSettings({
    as: account,
    api: { call: (...call) => (online ? api.call(...call) : Promise.reject(new Error())) },
  });
  await press('Delete account');
  await press('Delete for good');
  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();

  online = true;
  await press('Delete for good');
  expect(await screen.findByRole('heading', { name: 'Ayah Grove' })).toBeOnTheScreen();
  expect(await phone.storage.getAllKeys()).toEqual([]);
});

it('credits Tanzil with its link and every word of its notice', async () => {
  await openSettings();
  await press(/^Credits/);
  expect(screen.getByRole('button', { name: 'tanzil.net' })).toBeOnTheScreen();
  for (const line of TANZIL_NOTICE.match(/\w.*\S/g)!) {
    expect(screen.getAllByText(line, { exact: false })).not.toHaveLength(0);
  }
});
