import { DAY, MINUTE, RECENT_MISTAKES, type Outcome } from '@ayah-grove/core/progress';
import { expect, it } from '@jest/globals';
import { screen, waitFor, within } from '@testing-library/react-native';
import { missed, times } from '../../../../core/test/mistakes';
import { sessionOf } from '../../../../core/test/study';
import type { Account } from '../../../../dev/accounts/account';
import { newAccount, press, renderApp } from '../../../test/renderApp';
import { ApiError, type Api } from '../../api/api';

const answered = (account: Account, ago: number, outcomes: Outcome[]) =>
  sessionOf({ at: account.backend.now() - ago, outcomes });

it('says that there are no mistakes only when there were never any', async () => {
  const account = await newAccount();
  const phone = await renderApp({ as: account });
  await press('Insights', 'tab');
  expect(await screen.findByText('No mistakes logged yet')).toBeOnTheScreen();
  screen.unmount();

  await account.sync({ sessions: [answered(account, 8 * DAY, [missed(1, 2)])] });
  await renderApp(phone);
  await press('Insights', 'tab');
  expect(await screen.findByText(/1 older mistake is kept/)).toBeOnTheScreen();
  expect(screen.queryByText('No mistakes logged yet')).toBeNull();
});

it('traces a typed word to its look-alike verse, and marks one word in each', async () => {
  const account = await newAccount();
  await account.sync({ sessions: [answered(account, DAY, times(2, missed(82, 3, 2, 'سجرت')))] });
  await renderApp({ as: account });
  await press('Insights', 'tab');
  await press(/^Al-Infitar 82:3. Weak. Weakness 1.90. 2 mistakes. Last missed: Yesterday/);
  expect(screen.getByText('2 misses')).toBeOnTheScreen();
  expect(screen.getAllByText('That word belongs to At-Takwir 81:6.')).toHaveLength(2);
  const lookAlike = within(screen.getByTestId('look-alike'));
  expect(lookAlike.getByText('Mixed up 2 times')).toBeOnTheScreen();
  expect(lookAlike.getAllByTestId(/^tint-/)).toHaveLength(2);
});

it('pages in the mistakes that the phone no longer holds, and retries when offline', async () => {
  const account = await newAccount();
  await account.buyPremium();
  const old = Array.from({ length: 55 }, (_, place) =>
    answered(account, 2 * DAY + place * MINUTE, [missed(1, 2)]),
  );
  const crowd = [1, 2].map(() => answered(account, DAY, times(RECENT_MISTAKES / 2, missed(1, 3))));
  await account.sync({
    sessions: [...old, ...crowd, answered(account, MINUTE, times(6, missed(1, 2)))],
  });
  let online = false;
  const api: Api = {
    call: (name, ...rest) =>
      name === 'listMistakes' && !online
        ? Promise.reject(new ApiError('offline', 'No network'))
        : account.backend.api.call(name, ...rest),
  };
  await renderApp({ as: account, api });
  await press('Insights', 'tab');
  await press(/^Al-Fatihah 1:2.*61 mistakes/);
  expect(screen.getAllByTestId('mistake')).toHaveLength(5);

  await press('Show older mistakes');
  expect(await screen.findByText(/Older mistakes need a connection/)).toBeOnTheScreen();
  expect(screen.getAllByTestId('mistake')).toHaveLength(6);

  online = true;
  await press('Try again');
  await press('Show older mistakes');
  await press('Show older mistakes');
  await waitFor(() => expect(screen.getAllByTestId('mistake')).toHaveLength(61));
  expect(screen.queryByText('Show older mistakes')).toBeNull();
});
