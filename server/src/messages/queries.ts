import { INBOX_SIZE } from '@ayah-grove/core/community';
import type { InAppMessage } from '@ayah-grove/core/contract';
import type { LocalDate } from '@ayah-grove/core/progress';
import { and, desc, eq, isNull, not } from 'drizzle-orm';
import type { Db } from '../database/database';
import { inAppMessages, nudges } from './tables';

export async function sendNotice(db: Db, userId: string, body: string, now: number): Promise<void> {
  await db.insert(inAppMessages).values({ userId, kind: 'notice', body, createdAt: now });
}

/** Says whether it went out, which the pair's second of a day does not. */
export async function deliverNudge(
  tx: Db,
  nudge: typeof nudges.$inferInsert,
  body: string,
): Promise<boolean> {
  const [sent] = await tx.insert(nudges).values(nudge).onConflictDoNothing().returning();
  if (!sent) return false;
  const { id: nudgeId, toUserId: userId, sentAt: createdAt } = sent;
  await tx.insert(inAppMessages).values({ userId, kind: 'nudge', body, createdAt, nudgeId });
  return true;
}

/** Whom a user nudged on one of their own dates. */
export async function nudgedOn(db: Db, userId: string, date: LocalDate): Promise<string[]> {
  const sent = await db
    .select({ to: nudges.toUserId })
    .from(nudges)
    .where(and(eq(nudges.fromUserId, userId), eq(nudges.sentOn, date)));
  return sent.map(nudge => nudge.to);
}

export function inboxOf(db: Db, userId: string): Promise<InAppMessage[]> {
  const { id, kind, body, createdAt } = inAppMessages;
  return db
    .select({ id, kind, body, createdAt })
    .from(inAppMessages)
    .where(and(eq(inAppMessages.userId, userId), not(inAppMessages.dismissed)))
    .orderBy(desc(createdAt), id)
    .limit(INBOX_SIZE);
}

/** Says whether the user has such a message. */
export async function dismiss(
  tx: Db,
  userId: string,
  messageId: string,
  now: number,
): Promise<boolean> {
  const own = and(eq(inAppMessages.id, messageId), eq(inAppMessages.userId, userId));
  const [message] = await tx.select().from(inAppMessages).where(own);
  if (!message) return false;
  // The nudge before its message: the order in which deleting the sender's account locks them.
  if (message.nudgeId) {
    const unread = and(eq(nudges.id, message.nudgeId), isNull(nudges.readAt));
    await tx.update(nudges).set({ readAt: now }).where(unread);
  }
  await tx.update(inAppMessages).set({ dismissed: true }).where(own);
  return true;
}
