import { DAY } from '@ayah-grove/core/progress';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { right, sessionOf } from '../../../core/test/study';
import { times, type Account } from '../../test/client';
import { serverForTests } from '../../test/serverForTests';
import { NOON } from '../../test/testServer';
import { countHigher } from './queries';

const server = await serverForTests();
beforeEach(async () => void (await server.rows('delete from users; delete from score_bands')));

const optIn = (account: Account, leaderboardOptIn = true) =>
  account.call('updateProfile', { body: { leaderboardOptIn } });
const earn = (account: Account, xp: number, at = NOON) =>
  account.sync({ sessions: [sessionOf({ at, outcomes: times(xp / 10, () => right(1, 1)) })] });
const look = (account: Account, period = 'weekly') =>
  account.call('getLeaderboard', { params: { period } });

async function entrant(name: string, xp: number) {
  const account = await server.enrol(name);
  await optIn(account);
  await earn(account, xp);
  return account;
}

test('ties share a rank, and a row holds nothing but rank, name and XP', async () => {
  const me = await entrant('Dawud', 10);
  await Promise.all([entrant('Amina', 30), entrant('Twin', 20), entrant('Twin', 20)]);
  const own = { rank: 4, displayName: 'Dawud', xp: 10, isMe: true };
  const twin = { rank: 2, displayName: 'Twin', xp: 20, isMe: false };
  expect(await look(me)).toEqual({
    rows: [{ rank: 1, displayName: 'Amina', xp: 30, isMe: false }, twin, twin, own],
    me: own,
  });
});

test.each(['weekly', 'all-time'])('the %s board lists a user only while opted in', async period => {
  const account = await server.enrol('Amina');
  await earn(account, 20);
  expect(await look(account, period)).toEqual({ rows: [], me: null });
  await optIn(account);
  expect((await look(account, period)).rows).toMatchObject([{ displayName: 'Amina', xp: 20 }]);
  await optIn(account, false);
  await earn(account, 10);
  expect(await look(account, period)).toEqual({ rows: [], me: null });
});

test('someone without a name is listed once they have one', async () => {
  const account = await entrant('', 10);
  expect((await look(account)).rows).toEqual([]);
  await account.call('updateProfile', { body: { displayName: 'Amina' } });
  expect((await look(account)).rows).toHaveLength(1);
});

test('XP belongs to the UTC week in which it was earned, not uploaded', async () => {
  const monday = Date.UTC(2027, 2, 8);
  const account = await entrant('Amina', 0);
  await earn(account, 50, monday - 1);
  await earn(account, 20, monday);
  expect((await look(account)).me.xp).toBe(20);
  expect((await look(account, 'all-time')).me.xp).toBe(70);
  server.clock.now = Date.UTC(2027, 2, 15);
  expect(await look(account)).toMatchObject({ rows: [], me: { rank: 1, xp: 0 } });
});

test('a caller below the top 100 is ranked among those who opted in', async () => {
  for (const xp of [...times(102, () => 20), 10]) await entrant('Other', xp);
  await earn(await server.enrol('Hidden'), 90);
  const { rows, me } = await look(await entrant('Dawud', 10));
  expect(rows).toEqual(times(100, () => ({ rank: 1, displayName: 'Other', xp: 20, isMe: false })));
  expect(me).toMatchObject({ rank: 103, xp: 10 });
});

test('ranks stay exact while people earn, opt in and out and delete accounts at once', async () => {
  const anyStep = fc.record({
    listed: fc.constantFrom(true, true, false),
    xp: fc.nat(15).map(answers => 10 * answers),
    at: fc.constantFrom(NOON, NOON - 7 * DAY),
  });
  const stories = fc.sample(fc.array(anyStep, { minLength: 3, maxLength: 6 }), {
    seed: 2,
    numRuns: 24,
    unbiased: true,
  });
  await Promise.all(
    stories.map(async (steps, place) => {
      const account = await server.enrol();
      for (const { listed, xp, at } of steps) {
        await Promise.all([optIn(account, listed), earn(account, xp, at)]);
      }
      if (place % 4 === 0) await account.call('deleteAccount', {});
    }),
  );

  const ranked = await server.rows(
    'select board, xp from scores join users on id = user_id where leaderboard_opt_in',
  );
  expect(ranked.length).toBeGreaterThan(20);
  for (const board of ['all-time', '2027-03-01', '2027-03-08']) {
    for (const xp of times(60, step => 10 * step)) {
      const higher = ranked.filter(score => score.board === board && score.xp > xp);
      expect(await countHigher(server.database, board, xp)).toBe(higher.length);
    }
  }
});
