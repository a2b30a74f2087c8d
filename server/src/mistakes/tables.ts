import { index, integer, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { userRef } from '../accounts/tables';
import { instant } from '../database/columns';
import { exerciseType } from '../sync/tables';

export const mistakes = pgTable(
  'mistakes',
  {
    id: uuid().primaryKey(),
    userId: userRef(),
    surah: smallint().notNull(),
    ayah: smallint().notNull(),
    wordIndex: smallint().notNull(),
    expected: text().notNull(),
    given: text().notNull(),
    type: exerciseType().notNull(),
    /** When it was made, not when it was uploaded. */
    createdAt: instant().notNull(),
    revision: integer().notNull(),
  },
  table => [
    index('mistakes_revision').on(table.userId, table.revision),
    index('mistakes_verse').on(table.userId, table.surah, table.ayah, table.createdAt),
  ],
);
