import { DAY } from '@ayah-grove/core/progress';
import { randomId } from './random';

const SUBSCRIPTION = 30 * DAY;

interface Purchase {
  source: string;
  transactionId: string;
  productId: string;
  expiresAt: number;
}

/** The local store's receipt for a month of premium. Anyone can write one. */
export const localReceipt = (boughtAt: number): string =>
  `local:${randomId()}:${boughtAt + SUBSCRIPTION}`;

export function readLocalReceipt(receipt: string): Purchase | undefined {
  const [, transactionId, expiry] = /^local:([\w-]{36}):(\d{1,14})$/.exec(receipt) ?? [];
  return transactionId === undefined
    ? undefined
    : { source: 'local', transactionId, productId: 'premium_monthly', expiresAt: Number(expiry) };
}
