import { isPremium } from '@ayah-grove/core/progress';
import { lockUser, profileOf, updateUser } from '../accounts/queries';
import { transaction } from '../database/database';
import type { Handlers } from '../http/contract';
import { Refused } from '../http/refusal';
import type { Services } from '../services';
import { claimPurchase } from './queries';

export const premiumRoutes = ({ database, verifier }: Services): Handlers<'redeemReceipt'> => ({
  async redeemReceipt({ userId, body, now }) {
    const purchase = await verifier?.verify(body.receipt);
    if (!purchase || !isPremium(purchase.expiresAt, now)) throw new Refused('invalid_receipt');
    return transaction(database, async tx => {
      const user = await lockUser(tx, userId);
      if (!(await claimPurchase(tx, userId, purchase))) throw new Refused('receipt_taken');
      const premiumUntil = Math.max(user.premiumUntil ?? 0, purchase.expiresAt);
      return profileOf(await updateUser(tx, userId, { premiumUntil, isPremium: true }));
    });
  },
});
