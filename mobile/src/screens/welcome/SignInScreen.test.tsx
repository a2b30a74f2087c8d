import { HOUR } from '@ayah-grove/core/progress';
import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createMemoryBackend } from '../../../../dev/memoryApi';
import { newAccount, newBackend, press, renderApp, type } from '../../../test/renderApp';

const ADDRESS = 'amina@example.com';

async function askForCode(address = ADDRESS) {
  await press('Sign in');
  await type('Email address', address);
  await press('Send code');
}

it('names a malformed address and keeps it', async () => {
  await renderApp();
  await askForCode('amina@');
  expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('amina@');
});

it('says so when the server cannot be reached, and lets the learner try again', async () => {
  const { api } = newBackend();
  let online = false;
  await renderApp({
    api: { call: (...call) => (online ? api.call(...call) : Promise.reject(new Error())) },
  });
  await askForCode();
  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  online = true;
  await press('Send code');
  expect(screen.getByLabelText('Sign-in code')).toBeOnTheScreen();
});

it('keeps a wrong code, then takes a returning learner home on the right one', async () => {
  const { backend } = await newAccount();
  await renderApp({ backend });
  await askForCode(' Amina@Example.com ');
  const right = backend.codeFor(ADDRESS);
  const wrong = right.replace(/^./, digit => (digit === '1' ? '2' : '1'));
  await type('Sign-in code', wrong);
  await press('Continue');
  expect(screen.getByText(/That code is not right/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue(wrong);

  await type('Sign-in code', `${right.slice(0, 4)} ${right.slice(4)}`);
  await press('Continue');
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

it('replaces an expired code', async () => {
  let now = Date.parse('2027-03-10');
  const backend = createMemoryBackend({ now: () => now });
  await renderApp({ backend });
  await askForCode();
  now += HOUR;
  await type('Sign-in code', backend.codeFor(ADDRESS));
  await press('Continue');
  expect(screen.getByText(/That code has expired/)).toBeOnTheScreen();

  await press('Send a new code');
  await type('Sign-in code', backend.codeFor(ADDRESS));
  await press('Continue');
  expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
});

it('goes back from the code to the address as it was typed', async () => {
  await renderApp();
  await askForCode();
  await press('Back');
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(ADDRESS);
});

it('returns to Welcome, saying why, when the server has ended the session', async () => {
  const account = await newAccount();
  await account.call('signOut', {});
  await renderApp({ as: account });
  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
});
