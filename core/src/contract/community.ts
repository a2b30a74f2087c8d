import { z } from 'zod';
import { LEADERBOARD_PERIODS, MESSAGE_KINDS } from './endpoints';
import { count, done, groupName, id, instant, inviteCode } from './fields';

export const GROUP_ROLES = ['owner', 'member'] as const;

const groupSummary = z.object({
  id,
  name: z.string(),
  role: z.enum(GROUP_ROLES),
  memberCount: count,
  memberNames: z.array(z.string()).describe('The four longest-standing members'),
});

const boardRow = z.object({
  userId: id,
  displayName: z.string(),
  role: z.enum(GROUP_ROLES),
  minutesToday: count,
  streak: count,
  weeklyXp: count,
  nudgedToday: z.boolean().describe('Whether the caller has nudged this member today'),
});

const group = z.object({
  id,
  name: z.string(),
  ownerId: id,
  inviteCode: z.string(),
  members: z.array(boardRow).describe('Most weekly XP first, then longest-standing'),
});

const invitePreview = z.object({
  name: z.string(),
  memberCount: count,
  alreadyMember: z.boolean(),
});

const message = z.object({ id, kind: z.enum(MESSAGE_KINDS), body: z.string(), createdAt: instant });

const leaderboardRow = z.object({
  rank: count,
  displayName: z.string(),
  xp: count,
  isMe: z.boolean(),
});

export type GroupSummary = z.infer<typeof groupSummary>;
export type BoardRow = z.infer<typeof boardRow>;
export type Group = z.infer<typeof group>;
export type InvitePreview = z.infer<typeof invitePreview>;
export type InAppMessage = z.infer<typeof message>;
export type LeaderboardRow = z.infer<typeof leaderboardRow>;

const ofGroup = z.object({ groupId: id });
const ofMember = z.object({ groupId: id, userId: id });
const named = z.object({ name: groupName });
const invite = z.object({ code: inviteCode });

export const communityRoutes = {
  listGroups: {
    summary: "The caller's groups",
    reply: z.object({ groups: z.array(groupSummary) }),
  },
  createGroup: { summary: 'Create a group', body: named, reply: group },
  getGroup: { summary: 'A group and its board', params: ofGroup, reply: group },
  renameGroup: { summary: 'Rename a group, as owner', params: ofGroup, body: named, reply: group },
  deleteGroup: { summary: 'Delete a group, as owner', params: ofGroup, reply: done },
  regenerateCode: { summary: 'Replace the invite code, as owner', params: ofGroup, reply: group },
  leaveGroup: { summary: 'Leave a group', params: ofGroup, reply: done },
  removeMember: { summary: 'Remove another member, as owner', params: ofMember, reply: group },
  sendNudge: { summary: 'Nudge a member, once a day', params: ofMember, reply: done },
  previewInvite: { summary: 'The group behind a code', body: invite, reply: invitePreview },
  joinGroup: { summary: 'Join by code', body: invite, reply: group },
  listMessages: {
    summary: 'The newest messages not yet dismissed',
    reply: z.object({ messages: z.array(message) }),
  },
  dismissMessage: {
    summary: 'Dismiss a message',
    params: z.object({ messageId: id }),
    reply: done,
  },
  getLeaderboard: {
    summary: "The top of the leaderboard, and the caller's row if opted in",
    params: z.object({ period: z.enum(LEADERBOARD_PERIODS) }),
    reply: z.object({ rows: z.array(leaderboardRow), me: leaderboardRow.nullable() }),
  },
} as const;
