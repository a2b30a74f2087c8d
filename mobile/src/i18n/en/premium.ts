export const premium = {
  name: 'Ayah Grove Premium',
  title: 'Learn without limits',
  limitReached: "You have used today's {{count}} free lessons.\nMore open tomorrow.",
  lessons: {
    title: 'Unlimited lessons',
    detail: 'Go past {{count}} lessons a day',
  },
  history: {
    title: 'Full Insights history',
    detail: 'See mistakes older than {{count}} days',
  },
  alwaysFree: 'Revision and groups are always free.',
  buy: 'Buy Premium',
  restore: 'Restore purchase',
  storeFailed: 'The store is unavailable, or it refused the purchase. Try again in a moment.',
  noPrice: 'The store is unavailable right now, so there is no price to show.',
  unconfirmed:
    "You're offline, so the purchase is not confirmed yet. Restore it once you are connected.",
  nothingToRestore: 'The store has no current purchase to restore.',
} as const;
