import { isRanked, rankBelow, topRows } from '@ayah-grove/core/community';
import type { Handlers } from './handlers';
import { progressOf, weeklyXpOf } from './study';

export const leaderboardHandlers = {
  getLeaderboard({ params }, { records, user, now }) {
    const scores = records.users
      .filter(other => isRanked(other.profile))
      .map(other => ({
        userId: other.profile.id,
        displayName: other.profile.displayName,
        xp: params.period === 'weekly' ? weeklyXpOf(other, now) : progressOf(other).totalXp,
      }));
    const rows = topRows(scores, user.profile.id);
    const own = scores.find(score => score.userId === user.profile.id);
    if (!own) return { rows, me: null };
    const rank = rankBelow(scores.filter(score => score.xp > own.xp).length);
    return { rows, me: { ...own, rank, isMe: true } };
  },
} satisfies Partial<Handlers>;
