import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { LOCAL_PRICE, localBilling, type StoreMode } from '../../../../dev/standIns/billing';
import { newAccount, press, renderApp } from '../../../test/renderApp';

async function openPaywall(mode: () => StoreMode) {
  const account = await newAccount();
  await renderApp({ as: account, billing: localBilling(mode, account.backend.now) });
  await press('Settings');
  await press(/^Ayah Grove Premium/);
  return account;
}

it("shows the store's price, and closes once Premium is bought", async () => {
  await openPaywall(() => 'grants');
  expect(await screen.findByText(LOCAL_PRICE)).toBeOnTheScreen();
  await press('Buy Premium');
  expect(await screen.findByText(/^Active/)).toBeOnTheScreen();
});

it('invents no price while the store is unreachable', async () => {
  let mode: StoreMode = 'unreachable';
  await openPaywall(() => mode);
  expect(await screen.findByText(/The store is unavailable/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Buy Premium' })).toBeNull();
  mode = 'grants';
  await press('Try again');
  expect(await screen.findByText(LOCAL_PRICE)).toBeOnTheScreen();
});

it.each<[StoreMode, string, RegExp]>([
  ['declines', 'Buy Premium', /refused the purchase/],
  ['forged', 'Buy Premium', /could not confirm this purchase/],
  ['empty', 'Restore purchase', /no current purchase/],
])('stays locked and says why when the store answers "%s"', async (mode, button, message) => {
  const account = await openPaywall(() => mode);
  await screen.findByText(LOCAL_PRICE);
  await press(button);
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect((await account.call('getProfile', {})).premiumUntil).toBeNull();
});
