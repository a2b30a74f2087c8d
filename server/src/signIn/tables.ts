import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { userRef } from '../accounts/tables';
import { instant } from '../database/columns';

export const signInCodes = pgTable('sign_in_codes', {
  addressKey: text().primaryKey(),
  codeHash: text().notNull(),
  issuedAt: instant().notNull(),
  wrongTries: integer().notNull(),
});

export const tokens = pgTable(
  'tokens',
  {
    tokenHash: text().primaryKey(),
    userId: userRef(),
    lastUsedAt: instant().notNull(),
  },
  table => [index('tokens_user').on(table.userId), index('tokens_last_use').on(table.lastUsedAt)],
);

/** The last hour's code requests and wrong invite codes, which every process counts alike. */
export const tries = pgTable(
  'tries',
  {
    id: uuid().primaryKey(),
    key: text().notNull(),
    triedAt: instant().notNull(),
  },
  table => [index('tries_key').on(table.key)],
);
