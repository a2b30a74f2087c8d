export const leaderboard = {
  period: 'Period',
  periods: { weekly: 'Weekly', 'all-time': 'All-time' },
  about: {
    weekly: 'XP earned since Monday, 00:00 UTC',
    'all-time': 'All XP ever earned',
  },
  row: 'Rank {{rank, number}}: {{name}}, {{xp, number}} XP',
  ownRow: 'Your rank is {{rank, number}}: {{name}}, {{xp, number}} XP',
  own: 'Your rank',
  emptyTitle: 'Nobody is ranked yet',
  emptyBody: 'Learners who have joined appear here as they earn XP.',
  optIn: {
    title: 'See where you stand',
    body: 'Only your display name, {{name}}, and your XP are shown. You can leave again in Settings.',
    action: 'Join the leaderboard',
  },
} as const;
