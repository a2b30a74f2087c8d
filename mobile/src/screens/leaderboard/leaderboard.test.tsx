import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { addHistory } from '../../../../dev/accounts/history';
import { newAccount, press, renderApp } from '../../../test/renderApp';

test('opting in pins the own rank, also from beyond the top hundred', async () => {
  const amina = await newAccount();
  await addHistory(amina, { surah: 108 });
  for (let place = 0; place < 101; place++) {
    const person = { displayName: `Rival ${place}`, leaderboardOptIn: true };
    await addHistory(await newAccount(person, amina.backend), { surah: 112 });
  }
  await renderApp({ as: amina });
  await press('Leaderboard', 'tab');
  await screen.findAllByRole('img', { name: /^Rank 1: Rival \d+, 140 XP/ });
  expect(screen.queryByRole('img', { name: /Amina/ })).toBeNull();

  await press('Join the leaderboard');
  await screen.findByRole('img', { name: 'Your rank is 102: Amina, 110 XP' });
  expect(screen.queryByRole('button', { name: 'Join the leaderboard' })).toBeNull();
});
