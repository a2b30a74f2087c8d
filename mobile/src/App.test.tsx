import { describe, expect, it, jest } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import * as ExpoLinking from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, Linking, StatusBar } from 'react-native';
import { memoryStorage } from '../../dev/standIns/storage';
import { newAccount, press, renderApp, settle, type } from '../test/renderApp';
import { palettes } from './theme/palette';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual<object>('expo-linking'),
  getLinkingURL: jest.fn(),
}));
jest.mock('./screens/settings/CreditsScreen', () => ({
  CreditsScreen() {
    throw new Error('A broken screen');
  },
}));

const heading = (name: string | RegExp) => screen.findByRole('heading', { name });
const failing = () => Promise.reject(new Error('The disk failed'));

describe('starting', () => {
  it('holds the splash until the theme is read, then draws in that theme', async () => {
    const storage = memoryStorage();
    let release = () => {};
    const slow = new Promise<void>(resolve => (release = resolve));
    const getItem = (key: string) => slow.then(() => storage.getItem(key));
    const appearance = jest.spyOn(Appearance, 'setColorScheme');
    jest.mocked(SplashScreen.hide).mockClear();

    await renderApp({ storage: { ...storage, getItem }, preferences: { theme: 'dark' } });
    expect(screen.toJSON()).toBeNull();
    expect(SplashScreen.hide).not.toHaveBeenCalled();

    release();
    await settle();
    expect(await heading('Ayah Grove')).toHaveStyle({ color: palettes.dark.onBrand });
    expect(SplashScreen.hide).toHaveBeenCalled();
    expect(appearance).toHaveBeenLastCalledWith('dark');
  });

  it('keeps the status bar legible on brand screens in the light theme', async () => {
    const topmost = () => screen.UNSAFE_getAllByType(StatusBar).at(-1)!.props.barStyle;
    await renderApp({ preferences: { theme: 'light' } });
    expect(topmost()).toBe('light-content');
    await press('Sign in');
    expect(topmost()).toBe('dark-content');
  });

  it('mounts every tab, starting on Home', async () => {
    await renderApp({ as: await newAccount() });
    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
    for (const name of ['Learn', 'Insights', 'Groups', 'Leaderboard']) {
      await press(name, 'tab');
      expect(screen.getByRole('tab', { name })).toBeSelected();
    }
  });
});

describe('an invite link', () => {
  async function invitation() {
    const owner = await newAccount({ displayName: 'Bilal' });
    const { inviteCode } = await owner.call('createGroup', { body: { name: 'Family Circle' } });
    return { backend: owner.backend, url: `ayahgrove://join/${inviteCode}` };
  }

  it('waits through sign-in and onboarding', async () => {
    const { backend, url } = await invitation();
    jest.mocked(ExpoLinking.getLinkingURL).mockReturnValueOnce(url);
    await renderApp({ backend });
    await press('Sign in');
    await type('Email address', 'new@example.com');
    await press('Send code');
    await type('Sign-in code', backend.codeFor('new@example.com'));
    for (let step = 0; step < 3; step++) await press('Continue');
    await type('Display name', 'Noor');
    await press('Start learning');
    expect(await screen.findByText(/Family Circle/)).toBeOnTheScreen();
  });

  it('opens while the app is running', async () => {
    const { backend, url } = await invitation();
    const listen = jest.mocked(Linking.addEventListener);
    listen.mockClear();
    await renderApp({ as: await newAccount({}, backend) });
    act(() => listen.mock.calls.forEach(([, hear]) => hear({ url })));
    expect(await screen.findByText(/Family Circle/)).toBeOnTheScreen();
  });
});

describe('faults', () => {
  it('offers a retry when a screen throws, and stays signed in', async () => {
    const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
    await renderApp({ as: await newAccount() });
    await press('Settings');
    await press(/^Credits/);
    expect(await heading('Something went wrong')).toBeOnTheScreen();
    logged.mockRestore();
    await press('Try again');
    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('shows a failed save until a retry stores it', async () => {
    const storage = memoryStorage();
    const { setItem } = storage;
    await renderApp({ as: await newAccount(), storage });
    await press('Settings');
    storage.setItem = failing;
    await press('Dark', 'radio');
    expect(screen.getByText(/Could not save on this phone/)).toBeOnTheScreen();
    storage.setItem = setItem;
    await press('Try again');
    expect(screen.queryByText(/Could not save on this phone/)).toBeNull();
  });

  it('offers a retry when storage cannot be read', async () => {
    const storage = memoryStorage();
    const { getItem } = storage;
    storage.getItem = failing;
    await renderApp({ storage });
    expect(await heading('Your saved data would not open')).toBeOnTheScreen();
    storage.getItem = getItem;
    await press('Try again');
    expect(await heading('Ayah Grove')).toBeOnTheScreen();
  });
});
