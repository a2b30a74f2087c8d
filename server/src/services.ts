import type { Database } from './database/database';
import type { ReceiptVerifier } from './premium/verifier';
import type { Mailer } from './signIn/mailer';

/** Everything the server reaches outside itself. */
export interface Services {
  database: Database;
  mailer: Mailer;
  /** Without one, every receipt is refused. */
  verifier?: ReceiptVerifier;
  /** Epoch milliseconds. */
  now: () => number;
  /** Keys the hashes of sign-in codes. Every process on one database needs the same. */
  secret: string;
}
