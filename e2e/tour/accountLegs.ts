import { addHistory } from '../../dev/accounts/history';
import { answer, openSurah } from '../support/play';
import { fill, tap, type Leg } from './leg';

const arrival: Leg = {
  name: 'arriving',
  routes: ['Welcome', 'SignIn', 'Onboarding', 'Learn', 'Home', 'Insights'],
  async walk({ world, see }) {
    const page = await world.open();
    await see(page, 'Welcome', 'first run', 'New here?');
    await tap(page, 'Sign in');
    await see(page, 'SignIn', 'address', 'What is your email?');
    await fill(page, 'Email address', 'amina@example.com');
    await tap(page, 'Send code');
    await tap(page, 'Send a new code');
    await see(page, 'SignIn', 'code sent again', 'A new code is on its way');
    await fill(page, 'Sign-in code', '1234');
    await tap(page, 'Continue');
    await see(page, 'SignIn', 'code refused', 'Enter the 8 digits');
    await fill(page, 'Sign-in code', world.server.codeFor('amina@example.com'));
    await tap(page, 'Continue');

    await see(page, 'Onboarding', 'level', 'Step 1 of 3');
    await tap(page, 'Continue');
    await fill(page, 'Daily goal in minutes', '4');
    await tap(page, 'Continue');
    await see(page, 'Onboarding', 'goal refused', 'Choose a goal');
    await tap(page, '5 minutes', 'radio');
    await see(page, 'Onboarding', 'least goal', 'Step 2 of 3');
    await tap(page, 'Continue');
    await fill(page, 'Display name', 'Amina bint Abdurrahman');
    await see(page, 'Onboarding', 'name', 'Step 3 of 3');
    await tap(page, 'Start learning');

    await see(page, 'Learn', 'for a beginner', 'Good first surahs');
    await tap(page, 'Home', 'tab');
    await see(page, 'Home', 'empty', 'Start your first surah');
    await tap(page, 'Insights', 'tab');
    await see(page, 'Insights', 'empty', 'No mistakes logged yet');
  },
};

const settings: Leg = {
  name: 'settings',
  routes: ['Settings', 'Credits', 'Welcome'],
  async walk({ world, see }) {
    const amina = await world.account();
    const page = await world.open({ as: amina, permissions: ['local-network-access'] });
    const dialog = page.getByRole('dialog');
    await tap(page, 'Settings');
    await see(page, 'Settings', 'notifications denied', 'Notifications are turned off');
    for (const row of ['Display name', 'Daily goal', 'Level', 'Sign out']) {
      await tap(page, new RegExp(`^${row}`));
      await see(page, 'Settings', row, dialog);
      await page.keyboard.press('Escape');
      await dialog.waitFor({ state: 'detached' });
    }
    await tap(page, /^Credits/);
    await see(page, 'Credits', 'whole', 'Quran text');
    await tap(page, 'Back');

    await page.context().setOffline(true);
    await tap(page, 'Delete account');
    await tap(page, 'Delete for good');
    await see(page, 'Settings', 'deletion failed', "You're offline");
    await amina.call('signOut', {});
    await page.context().setOffline(false);
    await page.getByRole('button', { name: 'Sign in' }).waitFor();
    await see(page, 'Welcome', 'session ended', 'You were signed out');
  },
};

const premium: Leg = {
  name: 'premium',
  routes: ['Home', 'Paywall'],
  async walk({ world, see }) {
    const amina = await world.account();
    await addHistory(amina, ...[112, 113, 114].map(surah => ({ surah, minutes: 4 })));
    const page = await world.open({ as: amina });
    await see(page, 'Home', 'goal met', 'Your streak is safe');
    await tap(page, 'Learn', 'tab');
    await tap(page, /^Al-Fatihah, surah 1/);
    await see(page, 'Paywall', 'over the limit', 'a month');
    await page.context().setOffline(true);
    await tap(page, 'Buy Premium');
    await see(page, 'Paywall', 'failed', page.getByRole('alert'));
  },
};

const setAside: Leg = {
  name: 'a session set aside',
  routes: ['Settings', 'Home'],
  async walk({ world, see }) {
    const page = await world.open({ as: await world.account() });
    // On its way, the answer is moved to a verse that does not exist.
    await page.route('**/sync', route =>
      route.continue({ postData: route.request().postData()?.replace('"ayah":1', '"ayah":9') }),
    );
    await openSurah(page, 112);
    await tap(page, 'Start exercises');
    await answer(page);
    await tap(page, 'Close');
    await tap(page, 'Leave');
    await tap(page, 'Home', 'tab');
    await tap(page, 'Settings');
    await see(page, 'Settings', 'a session set aside', 'Today, 1 answer');
    await page.unroute('**/sync');
    await tap(page, 'Send again');
    await tap(page, 'Back');
    await see(page, 'Home', 'a lesson left half-way', /^10 XP$/);
  },
};

const storage: Leg = {
  name: 'failing storage',
  routes: ['Settings'],
  async walk({ world, see }) {
    const breakStorage = (method: 'getItem' | 'setItem') => {
      const working = Storage.prototype.getItem;
      Storage.prototype[method] = (key: string) => {
        if (method === 'getItem' && key.endsWith('preferences'))
          return working.call(localStorage, key);
        throw new Error('The disk failed');
      };
    };
    const page = await world.open({ as: await world.account() });
    await tap(page, 'Settings');
    await page.evaluate(breakStorage, 'setItem' as const);
    await tap(page, 'Large', 'radio');
    await see(page, 'Settings', 'a save failed', 'Could not save');
    await page.addInitScript(breakStorage, 'getItem' as const);
    await page.reload();
    await see(page, null, 'storage unreadable', 'Your saved data would not open');
  },
};

export const ACCOUNT_LEGS = [arrival, settings, premium, setAside, storage];
