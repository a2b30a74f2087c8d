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
    /** A copy of the user's opt-in, so that a rank is counted from the index alone. */
    ranked: boolean().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.board] }),
    index('scores_ranking')
      .on(table.board, table.xp)
      .where(sql`${table.ranked}`),
  ],
);
