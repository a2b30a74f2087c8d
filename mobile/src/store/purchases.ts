import type { StoreApi } from 'zustand/vanilla';
import { failureOf, type FailureCode } from '../api/api';
import type { Billing } from '../services/services';
import type { AccountState } from './accountStore';
import type { LearnerState } from './learnerStore';
import type { LedgerState } from './ledgerStore';
import type { SyncState } from './syncStore';

/** `nothing`: the buyer backed out, or there is no running purchase to restore. */
export type PurchaseResult = 'unlocked' | 'nothing' | 'store_failed' | FailureCode;

/** Carries the store's receipts to the server, which alone grants premium. */
export interface Purchases {
  /** Rejects if the store is unavailable. */
  price(): Promise<string>;
  buy(): Promise<PurchaseResult>;
  restore(): Promise<PurchaseResult>;
  /** Picks up a renewal, for a user whose premium has run out. */
  renew(): Promise<void>;
}

export function createPurchases(
  billing: Billing,
  ledger: StoreApi<LedgerState>,
  account: StoreApi<AccountState>,
  learner: StoreApi<LearnerState>,
  sync: StoreApi<SyncState>,
): Purchases {
  async function redeem(fromStore: Promise<string | null>): Promise<PurchaseResult> {
    const receipt = await fromStore.catch(() => undefined);
    if (receipt === undefined) return 'store_failed';
    if (receipt === null) return 'nothing';
    try {
      const profile = await account.getState().call('redeemReceipt', { body: { receipt } });
      ledger.getState().update(() => ({ profile }));
    } catch (error) {
      return failureOf(error);
    }
    // A sync already under way would bring back the profile from before the purchase.
    void sync.getState().run();
    return learner.getState().premium ? 'unlocked' : 'nothing';
  }

  return {
    price: () => billing.getPrice(),
    buy: () => redeem(billing.buy()),
    restore: () => redeem(billing.restore()),
    async renew() {
      const { premium, profile } = learner.getState();
      if (!premium && profile.premiumUntil !== null) await redeem(billing.entitlement());
    },
  };
}
