/** A purchase that a store has vouched for. */
export interface Purchase {
  /** Names the store. */
  source: string;
  /** Stays the same when a subscription renews, so that it stays with one account. */
  transactionId: string;
  productId: string;
  expiresAt: number;
}

export interface ReceiptVerifier {
  /** Gives nothing for a false receipt, and rejects when the store cannot be asked. */
  verify(receipt: string): Promise<Purchase | undefined>;
}
