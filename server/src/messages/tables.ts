import { MESSAGE_KINDS } from '@ayah-grove/core/endpoints';
import { boolean, date, index, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { userRef } from '../accounts/tables';
import { instant } from '../database/columns';
import { groups } from '../groups/tables';

export const messageKind = pgEnum('message_kind', MESSAGE_KINDS);

export const nudges = pgTable(
  'nudges',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** A nudge outlives its group, or deleting one would allow a second nudge that day. */
    groupId: uuid().references(() => groups.id, { onDelete: 'set null' }),
    fromUserId: userRef(),
    toUserId: userRef(),
    sentAt: instant().notNull(),
    /** The sender's local date. */
    sentOn: date().notNull(),
    readAt: instant(),
  },
  table => [
    unique('nudges_one_a_day').on(table.fromUserId, table.sentOn, table.toUserId),
    index('nudges_recipient').on(table.toUserId),
    index('nudges_group').on(table.groupId),
  ],
);

export const inAppMessages = pgTable(
  'in_app_messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userRef(),
    kind: messageKind().notNull(),
    body: text().notNull(),
    createdAt: instant().notNull(),
    dismissed: boolean().notNull().default(false),
    /** A nudge's message names its sender, so it goes when their account does. */
    nudgeId: uuid().references(() => nudges.id, { onDelete: 'cascade' }),
  },
  table => [
    index('in_app_messages_inbox').on(table.userId, table.dismissed, table.createdAt),
    index('in_app_messages_nudge').on(table.nudgeId),
  ],
);
