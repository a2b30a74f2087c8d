import { and, eq, lte, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Db } from '../database/database';
import { entitlements } from './tables';
import type { Purchase } from './verifier';

/** Records or renews a purchase, and says whether it is this user's. An old receipt shortens nothing. */
export async function claimPurchase(db: Db, userId: string, purchase: Purchase): Promise<boolean> {
  const claimed = await db
    .insert(entitlements)
    .values({ ...purchase, userId })
    .onConflictDoUpdate({
      target: [entitlements.source, entitlements.transactionId],
      set: {
        productId: purchase.productId,
        expiresAt: sql`greatest(${entitlements.expiresAt}, excluded.expires_at)`,
      },
      setWhere: eq(entitlements.userId, userId),
    })
    .returning();
  return claimed.length > 0;
}

export async function clearLapsedPremium(db: Db, now: number): Promise<void> {
  await db
    .update(users)
    .set({ isPremium: false })
    .where(and(sql`${users.isPremium}`, lte(users.premiumUntil, now)));
}
