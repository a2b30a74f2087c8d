import { joiningInstant, nextOwner, ownershipBody } from '@ayah-grove/core/community';
import { and, eq, type SQL } from 'drizzle-orm';
import { lockUser } from '../accounts/queries';
import type { User } from '../accounts/tables';
import type { Db } from '../database/database';
import { Refused } from '../http/refusal';
import { sendNotice } from '../messages/queries';
import { deleteGroup, updateGroup } from './queries';
import { groupMembers, groups, type GroupMember, type StoredGroup } from './tables';

/** A group whose members cannot change until the transaction ends. */
export interface LockedGroup extends StoredGroup {
  members: GroupMember[];
}

/** The caller's own lock comes first. */
async function lockGroup(tx: Db, which: SQL): Promise<LockedGroup | undefined> {
  const [group] = await tx.select().from(groups).where(which).for('no key update');
  if (!group) return undefined;
  // A join in the same statement would give the members as they were before the wait for the lock.
  const members = await tx.select().from(groupMembers).where(eq(groupMembers.groupId, group.id));
  return { ...group, members };
}

export const lockGroupByCode = (tx: Db, code: string): Promise<LockedGroup | undefined> =>
  lockGroup(tx, eq(groups.inviteCode, code));

export const hasMember = (group: LockedGroup, userId: string): boolean =>
  group.members.some(member => member.userId === userId);

/** To anyone outside it, a group does not exist. */
export async function lockAsMember(
  tx: Db,
  groupId: string,
  userId: string,
): Promise<{ user: User; group: LockedGroup }> {
  const user = await lockUser(tx, userId);
  const group = await lockGroup(tx, eq(groups.id, groupId));
  if (!group || !hasMember(group, userId)) throw new Refused('not_found');
  return { user, group };
}

const membership = (groupId: string, userId: string) =>
  and(eq(groupMembers.groupId, groupId), eq(groupMembers.userId, userId));

export async function addMember(
  tx: Db,
  group: LockedGroup,
  userId: string,
  now: number,
): Promise<void> {
  const joinedAt = joiningInstant(group.members, now);
  await tx.insert(groupMembers).values({ groupId: group.id, userId, role: 'member', joinedAt });
}

/** An owner's place passes to the longest-standing member, and an empty group is deleted. */
export async function dropMember(
  tx: Db,
  group: LockedGroup,
  userId: string,
  now: number,
): Promise<void> {
  const heir = nextOwner(group.members, userId);
  if (!heir) return deleteGroup(tx, group.id);
  await tx.delete(groupMembers).where(membership(group.id, userId));
  if (group.ownerId !== userId) return;
  await updateGroup(tx, group.id, { ownerId: heir.userId });
  await tx.update(groupMembers).set({ role: 'owner' }).where(membership(group.id, heir.userId));
  await sendNotice(tx, heir.userId, ownershipBody(group.name), now);
}

export async function leaveEveryGroup(tx: Db, userId: string, now: number): Promise<void> {
  // By id, so that two people leaving the same groups lock them in the same order.
  const joined = await tx
    .select()
    .from(groupMembers)
    .where(eq(groupMembers.userId, userId))
    .orderBy(groupMembers.groupId);
  for (const { groupId } of joined) {
    const group = await lockGroup(tx, eq(groups.id, groupId));
    if (group) await dropMember(tx, group, userId, now);
  }
}
