import { randomUUID } from 'node:crypto';
import { mayTry, TRY_WINDOW } from '@ayah-grove/core/community';
import { eq, inArray, lte, sql } from 'drizzle-orm';
import type { Db } from '../database/database';
import { Refused } from '../http/refusal';
import { tries } from './tables';

/** Refuses once a key's tries are used up. Other calls with that key wait for the transaction. */
export async function requireTryLeft(
  tx: Db,
  key: string,
  limit: number,
  now: number,
): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
  const earlier = await tx.select({ at: tries.triedAt }).from(tries).where(eq(tries.key, key));
  const instants = earlier.map(({ at }) => at);
  if (!mayTry(instants, limit, now)) throw new Refused('too_many_tries');
}

/** Gives the try's id. */
export async function countTry(db: Db, key: string, now: number): Promise<string> {
  const id = randomUUID();
  await db.insert(tries).values({ id, key, triedAt: now });
  return id;
}

export async function refundTry(db: Db, id: string): Promise<void> {
  await db.delete(tries).where(eq(tries.id, id));
}

export async function forgetTries(db: Db, keys: string[]): Promise<void> {
  await db.delete(tries).where(inArray(tries.key, keys));
}

export async function deleteOldTries(db: Db, now: number): Promise<void> {
  await db.delete(tries).where(lte(tries.triedAt, now - TRY_WINDOW));
}
