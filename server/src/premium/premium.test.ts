import { DAY } from '@ayah-grove/core/progress';
import { expect, test } from 'vitest';
import { outcomeOf, tally, times, type Account } from '../../test/client';
import { receiptFor, verifier } from '../../test/receipts';
import { serverForTests } from '../../test/serverForTests';
import { NOON } from '../../test/testServer';

const server = await serverForTests({ verifier });

const NEXT_MONTH = NOON + 30 * DAY;
const premiumUntil = async (account: Account) => (await account.sync()).profile.premiumUntil;

test('a transaction makes one entitlement, which renewal extends and nothing shortens', async () => {
  const account = await server.enrol();
  for (const expiry of [NOON + DAY, NEXT_MONTH, NOON + DAY]) {
    await account.call('redeemReceipt', receiptFor('renewed', expiry));
  }
  expect(await premiumUntil(account)).toBe(NEXT_MONTH);
  expect(
    await server.rows('select * from entitlements where user_id = $1', account.id),
  ).toMatchObject([{ product_id: 'premium', source: 'test', expires_at: new Date(NEXT_MONTH) }]);
});

test('one receipt makes one of eight accounts premium, even when all send it at once', async () => {
  const accounts = await Promise.all(times(8, () => server.enrol()));
  const calls = accounts.map(account =>
    account.call('redeemReceipt', receiptFor('shared', NEXT_MONTH)),
  );
  expect(await tally(calls)).toEqual({ ok: 1, receipt_taken: 7 });
  expect((await Promise.all(accounts.map(premiumUntil))).filter(Boolean)).toEqual([NEXT_MONTH]);
});

test.each([
  [
    'a forged receipt',
    'redeemReceipt',
    { receipt: 'forged', expiresAt: NEXT_MONTH },
    'invalid_receipt',
  ],
  ['a lapsed purchase', 'redeemReceipt', receiptFor('lapsed', NOON).body, 'invalid_receipt'],
  ['a store that is down', 'redeemReceipt', { receipt: 'store is down' }, 'server_fault'],
  ['setting isPremium', 'updateProfile', { isPremium: true }, 'invalid_request'],
  ['setting premiumUntil', 'updateProfile', { premiumUntil: NEXT_MONTH }, 'invalid_request'],
])('%s gives no premium', async (_, route, body, outcome) => {
  const account = await server.enrol();
  expect(await outcomeOf(account.call(route, { body }))).toBe(outcome);
  expect(await premiumUntil(account)).toBeNull();
});
