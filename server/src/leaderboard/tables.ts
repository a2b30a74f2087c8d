import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { userRef } from '../accounts/tables';

/** Each user's XP on each board: all time, and every UTC week in which they earned any. */
export const scores = pgTable(
  'scores',
  {
    userId: userRef(),
    board: text().notNull(),
    xp: integer().notNull(),
    /** A copy of the user's opt-in, so that the index holds only those who are ranked. */
    ranked: boolean().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.board] }),
    index('scores_ranking')
      .on(table.board, table.xp)
      .where(sql`${table.ranked}`),
  ],
);

/** How many ranked scores lie in each band of XP. It changes in the transaction that they do. */
export const scoreBands = pgTable(
  'score_bands',
  {
    board: text().notNull(),
    band: integer().notNull(),
    size: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.board, table.band] })],
);

export type StoredScore = typeof scores.$inferSelect;
