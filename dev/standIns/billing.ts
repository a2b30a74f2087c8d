import type { Billing } from '../../mobile/src/services/services';
import { localReceipt } from './receipts';

/** How the local store answers, each with its name in the panel. */
export const STORE_MODES = {
  grants: 'Grants',
  empty: 'Nothing bought',
  forged: 'Bad receipt',
  declines: 'Declines',
  unreachable: 'Unreachable',
} as const;

export type StoreMode = keyof typeof STORE_MODES;

export const LOCAL_PRICE = '£2.99 a month';

/** A store with a fixed price. It takes no money, and asks `mode` how to answer each call. */
export function localBilling(
  mode: () => StoreMode = () => 'grants',
  now: () => number = () => Date.now(),
): Billing {
  let held: string | null = null;

  function reach(): void {
    if (mode() === 'unreachable') throw new Error('The local store is set to be unreachable.');
  }

  function settle(receipt: string): string | null {
    reach();
    if (mode() === 'declines') throw new Error('The local store is set to decline.');
    if (mode() === 'empty') return null;
    if (mode() === 'forged') return 'forged';
    held = receipt;
    return held;
  }

  return {
    async getPrice() {
      reach();
      return LOCAL_PRICE;
    },
    buy: async () => settle(localReceipt(now())),
    restore: async () => settle(held ?? localReceipt(now())),
    async entitlement() {
      reach();
      return held;
    },
  };
}
