import type { Profile } from '@ayah-grove/core/contract';
import { isTimeZone, memoise } from '@ayah-grove/core/progress';
import { eq, sql } from 'drizzle-orm';
import type { Db } from '../database/database';
import { Refused } from '../http/refusal';
import { users, type User } from './tables';

/** An account can be deleted between the check of its token and its first query. */
function stillThere([user]: User[]): User {
  if (!user) throw new Refused('unauthorised');
  return user;
}

export const readUser = async (db: Db, userId: string): Promise<User> =>
  stillThere(await db.select().from(users).where(eq(users.id, userId)));

const lockStatement = memoise((tx: Db) =>
  tx
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .for('no key update')
    .prepare('lock_user'),
);

/**
 * Every transaction starts here, and only then locks a group. The lock lets others go on writing
 * rows that refer to the user; FOR UPDATE would not, and deadlocks when a group changes owner.
 */
export const lockUser = async (tx: Db, userId: string): Promise<User> =>
  stillThere(await lockStatement(tx).execute({ userId }));

export const updateUser = async (db: Db, userId: string, fields: Partial<User>): Promise<User> =>
  stillThere(await db.update(users).set(fields).where(eq(users.id, userId)).returning());

export const knownZone = (name: string | undefined): string | undefined =>
  name !== undefined && isTimeZone(name) ? name : undefined;

export async function findOrCreateUser(
  db: Db,
  fields: { authSubject: string; timezone: string | undefined },
  now: number,
): Promise<User> {
  return stillThere(
    await db
      .insert(users)
      .values({ ...fields, createdAt: now })
      .onConflictDoUpdate({ target: users.authSubject, set: fields })
      .returning(),
  );
}

export async function deleteUser(db: Db, userId: string): Promise<void> {
  await db.delete(users).where(eq(users.id, userId));
}

export const profileOf = (user: User): Profile => ({
  id: user.id,
  email: user.authSubject,
  displayName: user.displayName,
  level: user.level,
  dailyGoalMin: user.dailyGoalMin,
  leaderboardOptIn: user.leaderboardOptIn,
  premiumUntil: user.premiumUntil,
});
