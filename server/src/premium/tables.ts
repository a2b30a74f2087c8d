import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { userRef } from '../accounts/tables';
import { instant } from '../database/columns';

export const entitlements = pgTable(
  'entitlements',
  {
    userId: userRef(),
    productId: text().notNull(),
    expiresAt: instant().notNull(),
    source: text().notNull(),
    transactionId: text().notNull(),
  },
  table => [
    primaryKey({ columns: [table.source, table.transactionId] }),
    index('entitlements_user').on(table.userId),
  ],
);
