import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { handOver } from '../../../../dev/accounts/handOver';
import { memoryStorage } from '../../../../dev/standIns/storage';
import { storedTokens } from '../../../../dev/standIns/tokens';
import { newBackend, press, renderApp, settle, type } from '../../../test/renderApp';

const GOAL = 'Daily goal in minutes';

async function beginOnboarding() {
  const backend = newBackend();
  const email = 'new@example.com';
  await backend.api.call('requestCode', { body: { email } });
  const session = await backend.api.call('signIn', {
    body: { email, code: backend.codeFor(email) },
  });
  const storage = memoryStorage();
  await handOver(session, { storage, tokens: storedTokens(storage) });
  await renderApp({ backend, storage });
  return () => backend.api.call('getProfile', {}, session.token);
}

it('saves level, goal and name, and ends on Learn', async () => {
  const storedProfile = await beginOnboarding();
  await press(/^Maintaining/, 'radio');
  await press('Continue');
  expect(screen.getByLabelText(GOAL)).toHaveDisplayValue('10');
  await type(GOAL, '۱۵');
  await press('Continue');
  await type('Display name', '  عمر  ');
  await press('Start learning');
  await settle();
  expect(screen.getByRole('tab', { name: 'Learn' })).toBeSelected();
  expect(await storedProfile()).toMatchObject({
    level: 'maintaining',
    dailyGoalMin: 15,
    displayName: 'عمر',
  });
});

it.each(['٤', '121', '', 'ten'])('refuses the goal "%s" and keeps it', async goal => {
  await beginOnboarding();
  await press('Continue');
  await type(GOAL, goal);
  await press('Continue');
  expect(screen.getByText('Choose a goal from 5 to 120 minutes.')).toBeOnTheScreen();
  expect(screen.getByLabelText(GOAL)).toHaveDisplayValue(goal);
});

it('steps the goal by fives within its range', async () => {
  await beginOnboarding();
  await press('Continue');
  await type(GOAL, '12');
  await press('5 minutes less');
  await press('5 minutes less');
  expect(screen.getByRole('radio', { name: '5 minutes' })).toBeChecked();
  expect(screen.getByRole('button', { name: '5 minutes less' })).toBeDisabled();
  await type(GOAL, '500');
  await press('5 minutes more');
  expect(screen.getByLabelText(GOAL)).toHaveDisplayValue('120');
});

it.each(['A', 'A'.repeat(25)])(
  'refuses the name "%s" and keeps it over a step back',
  async name => {
    await beginOnboarding();
    await press('Continue');
    await press('Continue');
    await type('Display name', name);
    await press('Start learning');
    expect(screen.getByText('Use 2 to 24 characters.')).toBeOnTheScreen();
    await press('Back');
    await press('Continue');
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue(name);
  },
);
