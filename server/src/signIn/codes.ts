import { judgeCode, SIGN_IN_CODE } from '@ayah-grove/core/community';
import { eq, lte, sql } from 'drizzle-orm';
import type { Db } from '../database/database';
import { signInCodes } from './tables';

interface HashedCode {
  addressKey: string;
  codeHash: string;
}

export async function replaceCode(db: Db, code: HashedCode, now: number): Promise<void> {
  const row = { ...code, issuedAt: now, wrongTries: 0 };
  await db
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.addressKey, set: row });
}

export async function deleteCode(db: Db, addressKey: string): Promise<void> {
  await db.delete(signInCodes).where(eq(signInCodes.addressKey, addressKey));
}

/** Uses up a right code, and counts a wrong one. */
export async function spendCode(
  tx: Db,
  { addressKey, codeHash }: HashedCode,
  now: number,
): Promise<ReturnType<typeof judgeCode>> {
  const ofAddress = eq(signInCodes.addressKey, addressKey);
  const [issued] = await tx.select().from(signInCodes).where(ofAddress).for('update');
  // Both sides are keyed hashes, so the time this comparison takes tells a guesser nothing.
  const verdict = judgeCode(issued, issued?.codeHash === codeHash, now);
  if (verdict === 'accepted') await deleteCode(tx, addressKey);
  if (verdict === 'wrong_code') {
    const wrongTries = sql`${signInCodes.wrongTries} + 1`;
    await tx.update(signInCodes).set({ wrongTries }).where(ofAddress);
  }
  return verdict;
}

export async function deleteExpiredCodes(db: Db, now: number): Promise<void> {
  await db.delete(signInCodes).where(lte(signInCodes.issuedAt, now - SIGN_IN_CODE.lifetime));
}
