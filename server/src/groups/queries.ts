import { randomInt, randomUUID } from 'node:crypto';
import { longestStandingFirst, NAMES_ON_A_CARD, newInviteCode } from '@ayah-grove/core/community';
import type { GroupSummary } from '@ayah-grove/core/contract';
import { eq, inArray } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Db } from '../database/database';
import { groupMembers, groups, type StoredGroup } from './tables';

export async function unusedInviteCode(db: Db): Promise<string> {
  const code = newInviteCode(randomInt);
  return (await db.$count(groups, eq(groups.inviteCode, code))) ? unusedInviteCode(db) : code;
}

export async function insertGroup(
  tx: Db,
  fields: Pick<StoredGroup, 'name' | 'ownerId'>,
  now: number,
): Promise<string> {
  const id = randomUUID();
  const inviteCode = await unusedInviteCode(tx);
  await tx.insert(groups).values({ ...fields, id, inviteCode, createdAt: now });
  await tx
    .insert(groupMembers)
    .values({ groupId: id, userId: fields.ownerId, role: 'owner', joinedAt: now });
  return id;
}

export async function updateGroup(db: Db, id: string, fields: Partial<StoredGroup>): Promise<void> {
  await db.update(groups).set(fields).where(eq(groups.id, id));
}

export async function deleteGroup(db: Db, id: string): Promise<void> {
  await db.delete(groups).where(eq(groups.id, id));
}

export const countGroupsOf = async (db: Db, userId: string): Promise<number> =>
  db.$count(groupMembers, eq(groupMembers.userId, userId));

/** In the order the user joined them. */
export async function summariesOf(db: Db, callerId: string): Promise<GroupSummary[]> {
  const { groupId, userId, role, joinedAt } = groupMembers;
  const own = await db
    .select({ id: groups.id, name: groups.name, role })
    .from(groupMembers)
    .innerJoin(groups, eq(groups.id, groupId))
    .where(eq(userId, callerId))
    .orderBy(joinedAt, groups.name);
  const ids = own.map(group => group.id);
  const everyone = await db
    .select({ groupId, userId, joinedAt, name: users.displayName })
    .from(groupMembers)
    .innerJoin(users, eq(users.id, userId))
    .where(inArray(groupId, ids));
  return own.map(group => {
    const members = longestStandingFirst(everyone.filter(member => member.groupId === group.id));
    const memberNames = members.slice(0, NAMES_ON_A_CARD).map(member => member.name);
    return { ...group, memberCount: members.length, memberNames };
  });
}
