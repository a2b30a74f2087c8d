import {
  inBoardOrder,
  joiningInstant,
  joinRefusal,
  nextOwner,
  ownershipBody,
  type Membership,
} from '@ayah-grove/core/community';
import type { BoardRow, Group } from '@ayah-grove/core/contract';
import { dayOn, localDate, streakOn, wholeMinutes } from '@ayah-grove/core/progress';
import { refuse, type Call } from './handlers';
import { deliver } from './messages';
import { userById, type GroupRecord } from './records';
import { progressOf, weeklyXpOf } from './study';

export const membershipIn = (group: GroupRecord, userId: string): Membership | undefined =>
  group.members.find(member => member.userId === userId);

export const roleIn = (group: GroupRecord, userId: string): BoardRow['role'] =>
  group.ownerId === userId ? 'owner' : 'member';

/** The caller's groups, in the order they were joined. */
export const groupsOf = ({ records, user }: Call): GroupRecord[] =>
  records.groups
    .flatMap(group => {
      const membership = membershipIn(group, user.profile.id);
      return membership ? { group, ...membership } : [];
    })
    .sort((a, b) => a.joinedAt - b.joinedAt)
    .map(({ group }) => group);

export function enter(group: GroupRecord, call: Call): void {
  const refusal = joinRefusal(group.members.length, groupsOf(call).length);
  if (refusal) refuse(refusal);
  const joinedAt = joiningInstant(group.members, call.now);
  group.members.push({ userId: call.user.profile.id, joinedAt });
}

export function dissolve(group: GroupRecord, { records }: Call): void {
  records.groups = records.groups.filter(other => other !== group);
}

export function leave(group: GroupRecord, call: Call, userId = call.user.profile.id): void {
  const heir = nextOwner(group.members, userId);
  group.members = group.members.filter(member => member.userId !== userId);
  if (!heir) dissolve(group, call);
  else if (group.ownerId === userId) {
    group.ownerId = heir.userId;
    deliver(call, heir.userId, ownershipBody(group.name));
  }
}

export function hasNudgedToday({ records, user, now }: Call, toId: string): boolean {
  const today = localDate(now, user.timezone);
  return records.nudges.some(
    nudge => nudge.fromId === user.profile.id && nudge.toId === toId && nudge.date === today,
  );
}

export function withBoard(group: GroupRecord, call: Call): Group {
  const rows = group.members.map(membership => {
    const member = userById(call.records, membership.userId);
    const progress = progressOf(member);
    const today = localDate(call.now, member.timezone);
    return {
      ...membership,
      displayName: member.profile.displayName,
      role: roleIn(group, membership.userId),
      minutesToday: wholeMinutes(dayOn(progress, today).seconds),
      streak: streakOn(progress.streak, today),
      weeklyXp: weeklyXpOf(member, call.now),
      nudgedToday: hasNudgedToday(call, membership.userId),
    };
  });
  return { ...group, members: inBoardOrder(rows) };
}
