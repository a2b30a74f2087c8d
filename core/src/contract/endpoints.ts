// The part of the contract that the app needs at run time. It is free of zod, which is large.

export const ENDPOINTS = {
  requestCode: { method: 'POST', url: '/auth/code' },
  signIn: { method: 'POST', url: '/auth/session' },
  signOut: { method: 'DELETE', url: '/auth/session' },
  getProfile: { method: 'GET', url: '/me' },
  updateProfile: { method: 'PATCH', url: '/me' },
  deleteAccount: { method: 'DELETE', url: '/me' },
  sync: { method: 'POST', url: '/sync' },
  listMistakes: { method: 'GET', url: '/mistakes/:surah/:ayah' },
  listGroups: { method: 'GET', url: '/groups' },
  createGroup: { method: 'POST', url: '/groups' },
  getGroup: { method: 'GET', url: '/groups/:groupId' },
  renameGroup: { method: 'PATCH', url: '/groups/:groupId' },
  deleteGroup: { method: 'DELETE', url: '/groups/:groupId' },
  regenerateCode: { method: 'POST', url: '/groups/:groupId/code' },
  leaveGroup: { method: 'DELETE', url: '/groups/:groupId/membership' },
  removeMember: { method: 'DELETE', url: '/groups/:groupId/members/:userId' },
  sendNudge: { method: 'POST', url: '/groups/:groupId/members/:userId/nudge' },
  previewInvite: { method: 'POST', url: '/invites/preview' },
  joinGroup: { method: 'POST', url: '/invites/join' },
  listMessages: { method: 'GET', url: '/messages' },
  dismissMessage: { method: 'DELETE', url: '/messages/:messageId' },
  getLeaderboard: { method: 'GET', url: '/leaderboard/:period' },
  redeemReceipt: { method: 'POST', url: '/entitlements' },
} as const;

export type RouteName = keyof typeof ENDPOINTS;

/** Every refusal the server can give, with its HTTP status. */
export const REFUSALS = {
  invalid_request: 400,
  wrong_code: 400,
  expired_code: 400,
  self_nudge: 400,
  invalid_receipt: 400,
  unauthorised: 401,
  owner_only: 403,
  not_found: 404,
  invite_not_found: 404,
  group_full: 409,
  too_many_groups: 409,
  already_nudged: 409,
  receipt_taken: 409,
  too_large: 413,
  too_many_tries: 429,
  server_fault: 500,
  mail_unavailable: 503,
} as const;

export type RefusalCode = keyof typeof REFUSALS;

/** What one sync call may carry. */
export const SYNC_LIMITS = { sessions: 50, marks: 50, bytes: 8 * 1024 * 1024 } as const;

export const MISTAKES_A_PAGE = 50;
export const LEADERBOARD_ROWS = 100;
export const LEADERBOARD_PERIODS = ['weekly', 'all-time'] as const;
export const MESSAGE_KINDS = ['nudge', 'notice'] as const;
