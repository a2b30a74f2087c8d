import { expect } from 'vitest';
import type { Account } from '../accounts/account';
import { addHistory } from '../accounts/history';
import type { Cases } from './stage';

const IN = { leaderboardOptIn: true };

const board = (account: Account, period: 'weekly' | 'all-time') =>
  account.call('getLeaderboard', { params: { period } });

export const leaderboardCases: Cases = {
  async 'the week starts on Monday UTC, and ties share a rank'({ person, clock }) {
    const amina = await person('Amina', IN);
    await addHistory(amina, { daysAgo: 3 }, { daysAgo: 4 }, { surah: 108 });
    await addHistory(await person('Bilal', IN), { minutes: 10 });
    await addHistory(await person('Dawud', IN), { daysAgo: 2, minutes: 10 });

    const me = { rank: 3, displayName: 'Amina', xp: 110, isMe: true };
    const tied = { rank: 1, displayName: expect.any(String), xp: 170, isMe: false };
    expect(await board(amina, 'weekly')).toEqual({ rows: [tied, tied, me], me });
    expect((await board(amina, 'all-time')).me).toEqual({ ...me, rank: 1, xp: 390 });
    clock.now = Date.UTC(2027, 2, 15);
    expect(await board(amina, 'weekly')).toEqual({ rows: [], me: { ...me, rank: 1, xp: 0 } });
  },

  async 'only those who opt in are listed, with all they had earned'({ person }) {
    const amina = await person('Amina');
    await addHistory(amina, {});
    for (const leaderboardOptIn of [false, true, false]) {
      await amina.call('updateProfile', { body: { leaderboardOptIn } });
      const me = leaderboardOptIn ? { rank: 1, displayName: 'Amina', xp: 140, isMe: true } : null;
      expect(await board(amina, 'weekly')).toEqual({ rows: me ? [me] : [], me });
      expect(await board(amina, 'all-time')).toEqual({ rows: me ? [me] : [], me });
    }
  },
};
