import {
  mayTry,
  NAMES_ON_A_CARD,
  newInviteCode,
  nudgeBody,
  removalBody,
  TRY_LIMITS,
} from '@ayah-grove/core/community';
import { localDate } from '@ayah-grove/core/progress';
import { randomBelow, randomId } from '../standIns/random';
import { refuse, type Call, type Handlers } from './handlers';
import {
  dissolve,
  enter,
  groupsOf,
  hasNudgedToday,
  leave,
  membershipIn,
  roleIn,
  withBoard,
} from './membership';
import { deliver } from './messages';
import { userById, type GroupRecord } from './records';

const asMember = ({ groupId }: { groupId: string }, call: Call): GroupRecord =>
  groupsOf(call).find(group => group.id === groupId) ?? refuse('not_found');

function asOwner(params: { groupId: string }, call: Call): GroupRecord {
  const group = asMember(params, call);
  return group.ownerId === call.user.profile.id ? group : refuse('owner_only');
}

function invitedTo(code: string, { records, user, now }: Call): GroupRecord {
  if (!mayTry(user.wrongInvitesAt, TRY_LIMITS.wrongInvites, now)) refuse('too_many_tries');
  const group = records.groups.find(({ inviteCode }) => inviteCode === code);
  if (!group) user.wrongInvitesAt.push(now);
  return group ?? refuse('invite_not_found');
}

export const groupHandlers = {
  listGroups: (_, call) => ({
    groups: groupsOf(call).map(group => ({
      ...group,
      role: roleIn(group, call.user.profile.id),
      memberCount: group.members.length,
      memberNames: group.members
        .slice(0, NAMES_ON_A_CARD)
        .map(({ userId }) => userById(call.records, userId).profile.displayName),
    })),
  }),

  createGroup({ body: { name } }, call) {
    const inviteCode = newInviteCode(randomBelow);
    const group = { id: randomId(), name, ownerId: call.user.profile.id, inviteCode, members: [] };
    enter(group, call);
    call.records.groups.push(group);
    return withBoard(group, call);
  },

  getGroup: ({ params }, call) => withBoard(asMember(params, call), call),

  renameGroup: ({ params, body }, call) =>
    withBoard(Object.assign(asOwner(params, call), body), call),

  regenerateCode({ params }, call) {
    const group = asOwner(params, call);
    group.inviteCode = newInviteCode(randomBelow);
    return withBoard(group, call);
  },

  deleteGroup({ params }, call) {
    dissolve(asOwner(params, call), call);
    return {};
  },

  leaveGroup({ params }, call) {
    leave(asMember(params, call), call);
    return {};
  },

  removeMember({ params }, call) {
    const group = asOwner(params, call);
    if (params.userId === group.ownerId) refuse('invalid_request');
    if (!membershipIn(group, params.userId)) refuse('not_found');
    leave(group, call, params.userId);
    deliver(call, params.userId, removalBody(group.name));
    return withBoard(group, call);
  },

  sendNudge({ params }, call) {
    const group = asMember(params, call);
    const { profile, timezone } = call.user;
    const toId = params.userId;
    if (toId === profile.id) refuse('self_nudge');
    if (!membershipIn(group, toId)) refuse('not_found');
    if (hasNudgedToday(call, toId)) refuse('already_nudged');
    call.records.nudges.push({ fromId: profile.id, toId, date: localDate(call.now, timezone) });
    deliver(call, toId, nudgeBody(profile.displayName, group.name), profile.id);
    return {};
  },

  previewInvite({ body }, call) {
    const group = invitedTo(body.code, call);
    const alreadyMember = membershipIn(group, call.user.profile.id) !== undefined;
    return { name: group.name, memberCount: group.members.length, alreadyMember };
  },

  joinGroup({ body }, call) {
    const group = invitedTo(body.code, call);
    if (!membershipIn(group, call.user.profile.id)) enter(group, call);
    return withBoard(group, call);
  },
} satisfies Partial<Handlers>;
