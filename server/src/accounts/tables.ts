import { GOAL_MINUTES } from '@ayah-grove/core/input';
import { LEVELS } from '@ayah-grove/core/progress';
import { sql, type NotNull } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';

export const level = pgEnum('level', LEVELS);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The e-mail address. */
    authSubject: text().notNull().unique('users_auth_subject'),
    /** Empty until onboarding is done. */
    displayName: text().notNull().default(''),
    level: level().notNull().default('beginner'),
    dailyGoalMin: integer().notNull().default(GOAL_MINUTES.usual),
    totalXp: integer().notNull().default(0),
    currentStreak: integer().notNull().default(0),
    longestStreak: integer().notNull().default(0),
    lastActiveDate: date(),
    timezone: text().notNull().default('UTC'),
    leaderboardOptIn: boolean().notNull().default(false),
    /** For reports, and up to an hour late. The rules compare `premiumUntil` with the clock. */
    isPremium: boolean().notNull().default(false),
    /** When the last of the user's entitlements ends. */
    premiumUntil: instant(),
    /** Counts the syncs that changed anything. A phone's cursor is the last value it saw. */
    revision: integer().notNull().default(1),
    createdAt: instant().notNull(),
  },
  table => [
    index('users_premium')
      .on(table.premiumUntil)
      .where(sql`${table.isPremium}`),
  ],
);

export type User = typeof users.$inferSelect;

/** A column whose row goes when its user does. */
export const userRef = (): NotNull<PgUUIDBuilderInitial<''>> =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
