import { GROUP_ROLES } from '@ayah-grove/core/contract';
import { INVITE_CODE_LENGTH } from '@ayah-grove/core/input';
import { index, pgEnum, pgTable, primaryKey, text, uuid, varchar } from 'drizzle-orm/pg-core';
import { userRef, users } from '../accounts/tables';
import { instant } from '../database/columns';

export const groupRole = pgEnum('group_role', GROUP_ROLES);

export const groups = pgTable(
  'groups',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    /** No cascade: an owner hands the group on before their account goes. */
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    inviteCode: varchar({ length: INVITE_CODE_LENGTH }).notNull().unique('groups_invite_code'),
    createdAt: instant().notNull(),
  },
  table => [index('groups_owner').on(table.ownerId)],
);

export const groupMembers = pgTable(
  'group_members',
  {
    groupId: uuid()
      .notNull()
      .references(() => groups.id, { onDelete: 'cascade' }),
    userId: userRef(),
    role: groupRole().notNull(),
    joinedAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.groupId, table.userId] }),
    index('group_members_user').on(table.userId),
  ],
);

export type StoredGroup = typeof groups.$inferSelect;
export type GroupMember = typeof groupMembers.$inferSelect;
