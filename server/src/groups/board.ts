import { inBoardOrder } from '@ayah-grove/core/community';
import type { Group } from '@ayah-grove/core/contract';
import { localDate, streakOn, weekOf } from '@ayah-grove/core/progress';
import { and, eq, inArray } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Db } from '../database/database';
import { Refused } from '../http/refusal';
import { scores } from '../leaderboard/tables';
import { nudgedOn } from '../messages/queries';
import { dailyActivity } from '../sync/tables';
import { groupMembers, groups } from './tables';

async function membersOf(db: Db, groupId: string, now: number) {
  const { id, name, ownerId, inviteCode } = groups;
  const { userId, role, joinedAt } = groupMembers;
  const { displayName, timezone, currentStreak, longestStreak, lastActiveDate } = users;
  const members = await db
    .select({
      group: { id, name, ownerId, inviteCode },
      record: { currentStreak, longestStreak, lastActiveDate },
      userId,
      role,
      joinedAt,
      displayName,
      timezone,
      weeklyXp: scores.xp,
    })
    .from(groups)
    .innerJoin(groupMembers, eq(groupMembers.groupId, id))
    .innerJoin(users, eq(users.id, userId))
    .leftJoin(scores, and(eq(scores.userId, userId), eq(scores.board, weekOf(now))))
    .where(eq(id, groupId));
  return members.map(member => ({
    ...member,
    weeklyXp: member.weeklyXp ?? 0,
    today: localDate(now, member.timezone),
  }));
}

function activityOf(db: Db, members: readonly { userId: string; today: string }[]) {
  const { userId, date, minutes } = dailyActivity;
  const ids = members.map(member => member.userId);
  const dates = [...new Set(members.map(member => member.today))];
  return db
    .select({ userId, date, minutes })
    .from(dailyActivity)
    .where(and(inArray(userId, ids), inArray(date, dates)));
}

/** A group as one of its members sees it, in three queries at any size. Each has their own today. */
export async function readBoard(
  db: Db,
  groupId: string,
  callerId: string,
  now: number,
): Promise<Group> {
  const members = inBoardOrder(await membersOf(db, groupId, now));
  const caller = members.find(member => member.userId === callerId);
  if (!caller) throw new Refused('not_found');
  const days = await activityOf(db, members);
  const nudged = await nudgedOn(db, callerId, caller.today);
  return {
    ...caller.group,
    members: members.map(({ userId, displayName, role, weeklyXp, record, today }) => ({
      userId,
      displayName,
      role,
      weeklyXp,
      minutesToday: days.find(day => day.userId === userId && day.date === today)?.minutes ?? 0,
      streak: streakOn(record, today),
      nudgedToday: nudged.includes(userId),
    })),
  };
}
