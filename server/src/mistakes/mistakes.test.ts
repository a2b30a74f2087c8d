import { DAY, MINUTE, mistakesOf, newestFirst } from '@ayah-grove/core/progress';
import { expect, test } from 'vitest';
import { sessionOf, wrong } from '../../../core/test/study';
import { times, type Account } from '../../test/client';
import { receiptFor, verifier } from '../../test/receipts';
import { serverForTests } from '../../test/serverForTests';
import { NOON } from '../../test/testServer';

const server = await serverForTests({ verifier });

const missedAt = (at: number, words = [0]) => sessionOf({ at, outcomes: [wrong(112, 1, words)] });
const page = (account: Account, before?: number) =>
  account.call('listMistakes', { params: { surah: 112, ayah: 1 }, query: { before } });

test("pages give each of the user's mistakes on a verse once, newest first", async () => {
  const [account, other] = [await server.enrol(), await server.enrol()];
  const sessions = times(40, age => missedAt(NOON - age * MINUTE, [0, 1, 2]));
  await account.sync({
    sessions: [...sessions, sessionOf({ at: NOON, outcomes: [wrong(112, 2)] })],
  });
  await other.sync({ sessions });

  const first = await page(account);
  const second = await page(account, first.mistakes.at(-1).createdAt);
  const third = await page(account, second.mistakes.at(-1).createdAt);
  const pages = [first, second, third];
  expect(pages.map(({ mistakes, more }) => [mistakes.length, more])).toEqual([
    [51, true],
    [51, true],
    [18, false],
  ]);
  expect(pages.flatMap(({ mistakes }) => mistakes)).toEqual(
    newestFirst(mistakesOf(sessions.flatMap(session => session.answers))),
  );
});

test('a page that is exactly full promises no more', async () => {
  const account = await server.enrol();
  await account.sync({ sessions: times(50, age => missedAt(NOON - age * MINUTE)) });
  expect(await page(account)).toMatchObject({ mistakes: { length: 50 }, more: false });
});

test('mistakes older than seven days show only while premium lasts', async () => {
  const account = await server.enrol();
  await account.sync({ sessions: [0, 7 * DAY, 7 * DAY + 1].map(age => missedAt(NOON - age)) });
  expect((await page(account)).mistakes).toHaveLength(2);
  await account.call('redeemReceipt', receiptFor('a-day', NOON + DAY));
  expect((await page(account)).mistakes).toHaveLength(3);
  server.clock.now += DAY;
  expect((await page(account)).mistakes).toHaveLength(1);
});
