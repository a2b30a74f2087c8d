import type { ReceiptVerifier } from '../src';

export const receiptFor = (transactionId: string, expiresAt: number) => ({
  body: { receipt: `paid ${transactionId} ${expiresAt}` },
});

export const verifier: ReceiptVerifier = {
  async verify(receipt) {
    if (receipt === 'store is down') throw new Error('The store did not answer');
    const [, transactionId, expiry] = /^paid (\S+) (\d+)$/.exec(receipt) ?? [];
    if (!transactionId) return undefined;
    return { source: 'test', transactionId, productId: 'premium', expiresAt: Number(expiry) };
  },
};
